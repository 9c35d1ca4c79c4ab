import { AMBIENT_K } from '../atmosphere';
import { Control } from '../blocks/controls';
import { TurbofanField } from '../blocks/definition/turbofan';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { EventKind } from '../blocks/snapshot/events';
import { TurbofanSnap } from '../blocks/snapshot/turbofan';
import { Context } from '../context';
import { Machine } from '../machine';
import { approach, exp, lerp } from '../math';
import { TICK_S } from '../timing';
import { Afterburner } from './afterburner';
import { Cycle } from './cycle';
import { FuelControl } from './fuel-control';
import { JetSound } from './jet-sound';
import { OilSystem } from './oil-system';
import { publishCycle } from './readings';

const LIGHT_OFF_S: f64 = 2.2;
/** The flame takes this long to spread round the burner. */
const SPREADING_S: f64 = 0.5;
const STARTER_VALVE_S: f64 = 1.2;
/** The starter's turbine would run away at this share of the core's full speed. */
const STARTER_FREE_N2: f64 = 0.62;
/** Bearings, seals and the accessory gearbox. */
const LOW_FRICTION_NM: f64 = 14.0;
const HIGH_FRICTION_NM: f64 = 9.0;
const HIGH_DRAG_NMS: f64 = 0.05;
const COOLING_AT_REST_S: f64 = 900.0;
const GATE: f64 = 0.995;

/** A two-spool turbofan on a test stand, with its automatic start. */
export class Turbofan extends Machine {
  private readonly context: Context;
  private readonly cycle: Cycle;
  private readonly control: FuelControl;
  private readonly afterburner: Afterburner;
  private readonly oil: OilSystem = new OilSystem();
  private readonly sound: JetSound;
  private phase: RunPhase = RunPhase.Stopped;
  private starterOn: boolean = false;
  private starterAir: f64 = 0.0;
  private fuelledS: f64 = 0.0;
  /** The share of the burner's fuel that is alight. */
  private flame: f64 = 0.0;
  private fuelUsedKg: f64 = 0.0;

  constructor(context: Context) {
    super();
    const cycle = new Cycle(context.definition);
    this.context = context;
    this.cycle = cycle;
    this.control = new FuelControl(context.definition, cycle);
    this.afterburner = new Afterburner(context.definition, cycle);
    this.sound = new JetSound(context, cycle);
    this.control.command(0.0);
  }

  tick(): void {
    const controls = this.context.controls;
    const cycle: Cycle = this.cycle;
    const afterburner: Afterburner = this.afterburner;
    const lever: f64 = controls.travel(Control.Throttle);
    if (controls.toggled(Control.StartPresses))
      this.phase = this.isOn() ? RunPhase.RunningDown : RunPhase.Cranking;
    this.control.command(lever);
    this.sequence(lever);

    if (cycle.mixed) {
      const wasLit: boolean = afterburner.segments > 0.0;
      const running: boolean = this.phase === RunPhase.Running;
      afterburner.tick(running && lever > GATE ? controls.travel(Control.Afterburner) : 0.0, this.isOn());
      if (!wasLit && afterburner.segments > 0.0) this.context.emit(EventKind.AfterburnerLight, 1.0);
    }
    const burningKgS: f64 = this.flame * this.control.fuelKgS;
    cycle.tick(burningKgS, afterburner.fuelKgS, afterburner.heatW);
    this.turnSpools();
    this.coolInStillAir(TICK_S / COOLING_AT_REST_S);
    this.oil.tick(cycle.high.pace(), cycle.compressorK);
    this.fuelUsedKg += (this.control.fuelKgS + afterburner.fuelKgS) * TICK_S;
    this.sound.tick(burningKgS, afterburner.heatW, this.starterAir);
  }

  publish(snapshot: Float64Array): void {
    const controls = this.context.controls;
    const afterburner: Afterburner = this.afterburner;
    const mixed: boolean = this.cycle.mixed;
    publishCycle(snapshot, this.cycle, afterburner.heat);
    this.oil.publish(snapshot, this.cycle.high.pace());
    snapshot[Snap.Phase] = this.phase as f64;
    snapshot[Snap.EngineOn] = this.isOn() ? 1.0 : 0.0;
    snapshot[Snap.Throttle] = controls.travel(Control.Throttle);
    snapshot[Snap.FuelKgS] = this.control.fuelKgS + afterburner.fuelKgS;
    snapshot[Snap.FuelUsedKg] = this.fuelUsedKg;
    snapshot[TurbofanSnap.N1CommandPct] = 100.0 * this.control.commandedN1;
    snapshot[TurbofanSnap.N1RatedPct] = 100.0 * this.context.definition[TurbofanField.RatedN1];
    snapshot[TurbofanSnap.StarterOn] = this.starterOn ? 1.0 : 0.0;
    snapshot[TurbofanSnap.FuelOn] = this.control.fuelKgS > 0.0 ? 1.0 : 0.0;
    snapshot[TurbofanSnap.Lit] = this.flame > 0.0 ? 1.0 : 0.0;
    snapshot[TurbofanSnap.NozzleOpen] = mixed ? afterburner.nozzleOpen() : 0.0;
    snapshot[TurbofanSnap.AfterburnerLever] = mixed ? controls.travel(Control.Afterburner) : 0.0;
    snapshot[TurbofanSnap.AbLit] = afterburner.segments > 0.0 ? 1.0 : 0.0;
    snapshot[TurbofanSnap.AbSegments] = afterburner.segments;
    snapshot[TurbofanSnap.AbSegmentCount] = mixed
      ? this.context.definition[TurbofanField.AfterburnerSegments]
      : 0.0;
    snapshot[TurbofanSnap.AbHeat] = afterburner.heat;
  }

  sleep(seconds: f64): void {
    this.coolInStillAir(1.0 - exp(-seconds / COOLING_AT_REST_S));
    this.oil.sleep(seconds);
  }

  isAtRest(): boolean {
    return this.phase === RunPhase.Stopped;
  }

  isStarting(): boolean {
    return this.phase === RunPhase.Cranking || this.phase === RunPhase.Catching;
  }

  private isOn(): boolean {
    return this.isStarting() || this.phase === RunPhase.Running;
  }

  private coolInStillAir(share: f64): void {
    this.cycle.metalK = lerp(this.cycle.metalK, AMBIENT_K, share);
  }

  private sequence(lever: f64): void {
    const definition: Float64Array = this.context.definition;
    const n2: f64 = this.cycle.high.share();
    this.starterOn = this.isStarting() && n2 < definition[TurbofanField.StarterCutOutN2];
    if (this.phase === RunPhase.Running) {
      this.control.govern(lever);
    } else if (this.phase === RunPhase.Catching) {
      if (this.flame < 1.0) this.control.prime();
      else this.control.start();
      if (this.flame === 1.0 && n2 > definition[TurbofanField.IdleN2] - 0.008) this.phase = RunPhase.Running;
    } else if (
      this.phase === RunPhase.Cranking &&
      (this.fuelledS > 0.0 || n2 >= definition[TurbofanField.FuelOnN2])
    ) {
      this.control.prime();
      this.fuelledS += TICK_S;
      if (this.fuelledS > LIGHT_OFF_S) {
        this.phase = RunPhase.Catching;
        this.context.emit(EventKind.LightOff, 1.0);
      }
    } else {
      this.control.shut();
      this.fuelledS = 0.0;
      if (this.phase === RunPhase.RunningDown && n2 + this.cycle.low.speedRadS === 0.0)
        this.phase = RunPhase.Stopped;
    }
    const alight: boolean = this.phase === RunPhase.Catching || this.phase === RunPhase.Running;
    this.flame = alight ? approach(this.flame, 1.0, TICK_S / SPREADING_S) : 0.0;
  }

  private turnSpools(): void {
    const cycle: Cycle = this.cycle;
    this.starterAir = approach(this.starterAir, this.starterOn ? 1.0 : 0.0, TICK_S / STARTER_VALVE_S);
    const push: f64 = this.starterAir * Math.max(1.0 - cycle.high.share() / STARTER_FREE_N2, 0.0);
    const highNm: f64 = cycle.highTurbine.torqueNm + push * this.context.definition[TurbofanField.StarterNm];
    cycle.high.turn(highNm, cycle.highW, HIGH_FRICTION_NM + HIGH_DRAG_NMS * cycle.high.speedRadS);
    cycle.low.turn(cycle.lowTurbine.torqueNm, cycle.lowW, LOW_FRICTION_NM);
  }
}
