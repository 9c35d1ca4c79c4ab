import { AIR_DENSITY_KG_M3, AMBIENT_K, AMBIENT_PA } from '../atmosphere';
import { PistonField } from '../blocks/definition/piston';
import { approach, lerp, PI } from '../math';
import { TICK_S } from '../timing';
import { AirSupply } from './air-supply';
import { enthalpyJKg, GAS_R, STOICHIOMETRIC_FUEL_AIR } from './gas';
import { Interval } from './interval';
import { inflow, outflow } from './orifice';

/** The mass flux through a choked throttle, in kg/s for each m². */
const CHOKED_FLUX: f64 = 237.0;
/** The plate's motor takes 60 ms from shut to open. */
const PLATE_PER_S: f64 = 1.0 / 0.06;
const GLIDE_S: f64 = 0.002;
/** The boundary layer damps even a faint ringing in a runner, at this rate. */
export const RUNNER_DAMPING_PER_S: f64 = 60.0;
const RUNNER_FLAP_PER_S: f64 = 8.0;
/** The cooling of the air by a kilogram of fuel in each kilogram, where 60% evaporates before the valve shuts. */
const EVAPORATION_K: f64 = (0.6 * 350.0e3) / 1005.0;

/** The throttle, the plenum, and what the runners from it have in common. */
export class Intake {
  /** 0–1. */
  plate: f64 = 0.0;
  pressurePa: f64 = AMBIENT_PA;
  /** As a gauge or a sensor gives it, without the pulses. */
  meanPa: f64 = AMBIENT_PA;
  temperatureK: f64 = AMBIENT_K;
  /** The flow through the throttle: in each step, smoothed, and in all. */
  readonly throttleKgS: Float64Array;
  meanKgS: f64 = 0.0;
  totalKg: f64 = 0.0;
  /** A runner's length over its area, and its pressure loss over the square of its flow. */
  inertance: f64 = 0.0;
  drag: f64 = 0.0;
  /** The charge at the valve, once the port has warmed it and the fuel has cooled it. */
  chargeRT: f64 = GAS_R * AMBIENT_K;
  chargeJKg: f64 = enthalpyJKg(AMBIENT_K);
  private readonly definition: Float64Array;
  /** The throttle's area glides to its new value, since a step in each tick would buzz. */
  private areaM2: f64 = 0.0;
  private glidingM2: f64 = 0.0;
  private wantedM2: f64 = 0.0;
  private supplyRatio: f64 = 1.0;
  private shortRunner: f64 = 0.0;
  private risePa: f64 = 0.0;
  private foreseenPa: f64 = AMBIENT_PA;

  constructor(definition: Float64Array, steps: i32) {
    this.definition = definition;
    this.throttleKgS = new Float64Array(steps);
  }

  /** `idleAir` is the flow past the shut plate, as a share of what the engine sweeps at idle. */
  moveThrottle(demand: f64, idleAir: f64): void {
    const definition: Float64Array = this.definition;
    const plate: f64 = approach(this.plate, demand, PLATE_PER_S * TICK_S);
    const sweptKgS: f64 =
      (AIR_DENSITY_KG_M3 * definition[PistonField.DisplacementM3] * definition[PistonField.IdleRpm]) / 120.0;
    // A butterfly uncovers its bore slowly at first, and its linkage is made slower still.
    const opening: f64 = plate * (0.025 + 0.975 * plate * plate);
    this.plate = plate;
    this.wantedM2 = definition[PistonField.ThrottleM2] * opening + (idleAir * sweptKgS) / CHOKED_FLUX;
  }

  tick(supply: AirSupply, rpm: f64, headK: f64, equivalence: f64): void {
    const definition: Float64Array = this.definition;
    this.supplyRatio = Math.max(supply.pressureRatio, 0.1);
    const warming: f64 = 0.02 * (supply.deliveryK - this.temperatureK);
    this.pressurePa *= 1.0 + warming / this.temperatureK;
    this.temperatureK += warming;

    // Slow air has longer to take up the port's heat.
    const pace: f64 = (rpm * this.meanPa) / (definition[PistonField.RedlineRpm] * AMBIENT_PA);
    const heating: f64 = Math.min(definition[PistonField.PortHeating] / (0.4 + 0.6 * pace), 0.9);
    const chargeK: f64 =
      lerp(this.temperatureK, headK, heating) - EVAPORATION_K * STOICHIOMETRIC_FUEL_AIR * equivalence;
    this.chargeRT = GAS_R * chargeK;
    this.chargeJKg = enthalpyJKg(chargeK);

    const switchRpm: f64 = definition[PistonField.RunnerSwitchRpm];
    const short: f64 = switchRpm > 0.0 && rpm > switchRpm ? 1.0 : 0.0;
    this.shortRunner = approach(this.shortRunner, short, RUNNER_FLAP_PER_S * TICK_S);
    const lengthM: f64 = lerp(
      definition[PistonField.RunnerM],
      definition[PistonField.ShortRunnerM],
      this.shortRunner,
    );
    const runnerM2: f64 = definition[PistonField.RunnerM2];
    // A bellmouth's loss, and Darcy's friction along a smooth pipe.
    const loss: f64 = 0.05 + (0.018 * lengthM) / Math.sqrt((4.0 / PI) * runnerM2);
    this.inertance = lengthM / runnerM2;
    this.drag = (0.5 * loss * this.chargeRT) / (this.meanPa * runnerM2 * runnerM2);
  }

  /** Gives the cylinders the plenum's pressure through the coming interval, as an unbroken line. */
  foresee(interval: Interval): void {
    const endPa: f64 = this.pressurePa + this.risePa;
    const stepPa: f64 = (endPa - this.foreseenPa) / (interval.steps as f64);
    for (let i: i32 = 0; i < interval.steps; i++)
      interval.plenumPa[i] = this.foreseenPa + stepPa * ((i as f64) + 0.5);
    this.foreseenPa = endPa;
  }

  /** Takes out what the cylinders drew, and lets air in past the throttle. */
  refill(interval: Interval): void {
    const plenumRT: f64 = GAS_R * this.temperatureK;
    const stiffness: f64 = (plenumRT * interval.stepS) / this.definition[PistonField.PlenumM3];
    const perRatio: f64 = 1.0 / this.supplyRatio;
    const impedance: f64 = stiffness * perRatio;
    let pressurePa: f64 = this.pressurePa;
    let sumKgS: f64 = 0.0;
    const glide: f64 = interval.stepS / GLIDE_S;
    for (let i: i32 = 0; i < interval.steps; i++) {
      this.glidingM2 += glide * (this.wantedM2 - this.glidingM2);
      this.areaM2 += glide * (this.glidingM2 - this.areaM2);
      pressurePa -= stiffness * interval.drawKgS[i];
      const behindPa: f64 = pressurePa * perRatio;
      const drivePa: f64 = AMBIENT_PA - behindPa;
      const flowKgS: f64 =
        drivePa > 0.0
          ? inflow(this.areaM2, GAS_R * AMBIENT_K, behindPa, drivePa, impedance)
          : -outflow(this.areaM2, plenumRT, behindPa, -drivePa, impedance);
      pressurePa += stiffness * flowKgS;
      this.throttleKgS[i] = flowKgS;
      sumKgS += flowKgS;
    }
    this.risePa = pressurePa - this.pressurePa;
    this.pressurePa = pressurePa;
    this.meanPa += 0.02 * (pressurePa - this.meanPa);
    this.totalKg += sumKgS * interval.stepS;
    this.meanKgS += 0.015 * (sumKgS / (interval.steps as f64) - this.meanKgS);
  }
}

/** Gas that a cylinder has pushed back up its runner, which is the first that it draws in again. */
export class Backflow {
  massKg: f64 = 0.0;
  airKg: f64 = 0.0;
  enthalpyJ: f64 = 0.0;

  add(massKg: f64, airShare: f64, specificEnthalpyJKg: f64): void {
    this.massKg += massKg;
    this.airKg += massKg * airShare;
    this.enthalpyJ += massKg * specificEnthalpyJKg;
  }

  keep(share: f64): void {
    this.massKg *= share;
    this.airKg *= share;
    this.enthalpyJ *= share;
  }
}
