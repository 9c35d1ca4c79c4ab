import { AMBIENT_PA, ZERO_CELSIUS_K } from '../atmosphere';
import { Control } from '../blocks/controls';
import { PistonField } from '../blocks/definition/piston';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { EventKind } from '../blocks/snapshot/events';
import { PistonSnap, PistonTrace } from '../blocks/snapshot/piston';
import { Context } from '../context';
import { ExhaustSystem } from '../exhaust/system';
import { approach, clamp, PI, RAD_PER_DEG, RAD_S_PER_RPM, toInt } from '../math';
import { PistonSound } from '../piston-sound/piston-sound';
import { Load, Shaft } from '../shaft';
import { COUPLING_S, COUPLINGS_PER_TICK, TICK_S } from '../timing';
import { AirSupply } from './air-supply';
import { ControlUnit, LIMITER_RATIO } from './control-unit';
import { Crank } from './crank';
import { GasPath } from './gas-path';
import { Heat } from './heat';
import { EngineInputs } from './inputs';
import { BLOCK_STEPS } from './interval';
import { publishGasPath } from './readings';
import { RunSequence } from './run-sequence';
import { Starter } from './starter';
import { Tachometer } from './tachometer';
import { speedFactor } from './wall-loss';

/** Engines stop part of the way up a compression stroke. */
const RESTING_DEG: f64 = 630.0;
/** How fast the dynamometer brings the crank to the speed asked of it. */
const DYNO_RAD_S2: f64 = 3000.0;
/** The plenum has refilled and the pipes have stopped ringing this long after the crank stops. */
const SETTLING_S: f64 = 1.5;
/** The ripple of torque, as a mean effective pressure, that shakes the mounts hardest in normal use. */
const ROUGHEST_RIPPLE_PA: f64 = 14.0e5;

/** A four-stroke spark-ignition engine, from its air supply to its tailpipes. */
export class PistonEngine {
  readonly shaft: Shaft;
  readonly inputs: EngineInputs = new EngineInputs();
  /** Replace it while building to add a supercharger. */
  airSupply: AirSupply = new AirSupply();
  readonly idleRpm: f64;
  readonly redlineRpm: f64;
  /** The limiter cuts above this speed. */
  readonly limiterRpm: f64;
  readonly displacementM3: f64;
  /** The speed and the flywheel torque, without their ripple from firing to firing. */
  meanRpm: f64 = 0.0;
  meanTorqueNm: f64 = 0.0;

  private readonly context: Context;
  private readonly sequence: RunSequence;
  private readonly crank: Crank;
  private readonly path: GasPath;
  private readonly heat: Heat;
  private readonly control: ControlUnit;
  private readonly starter: Starter;
  private readonly tachometer: Tachometer;
  private readonly exhaust: ExhaustSystem;
  private readonly sound: PistonSound;
  private stillS: f64 = SETTLING_S;
  private rippleNm: f64 = 0.0;
  private countedHeatJ: f64 = 0.0;
  private countedWallJ: f64 = 0.0;

  constructor(context: Context) {
    const definition: Float64Array = context.definition;
    const shaft = new Shaft();
    const crank = new Crank(definition, shaft, RESTING_DEG);
    const heat = new Heat(definition);
    const path = new GasPath(context, crank, heat.surfaceK);
    this.context = context;
    this.shaft = shaft;
    this.crank = crank;
    this.heat = heat;
    this.path = path;
    this.idleRpm = definition[PistonField.IdleRpm];
    this.redlineRpm = definition[PistonField.RedlineRpm];
    this.limiterRpm = LIMITER_RATIO * definition[PistonField.RedlineRpm];
    this.displacementM3 = definition[PistonField.DisplacementM3];
    this.sequence = new RunSequence(context);
    this.control = new ControlUnit(definition, path.around.ignition);
    this.starter = new Starter(definition);
    this.tachometer = new Tachometer(toInt(definition[PistonField.Cylinders]));
    this.exhaust = new ExhaustSystem(context, path.ports);
    this.sound = new PistonSound(context);
    path.tick(0.0);
  }

  get phase(): RunPhase {
    return this.sequence.phase;
  }

  /** It was dragged below 60% of idle. The next start clears this. */
  get stalled(): boolean {
    return this.sequence.stalled;
  }

  /** The limiter or launch control is cutting. */
  get limiting(): boolean {
    return this.control.limiting;
  }

  manifoldPa(): f64 {
    return this.path.around.intake.meanPa;
  }

  /** True from `start` until it is stopped, stalls or fails to catch. */
  isOn(): boolean {
    return this.sequence.isOn();
  }

  /** Switches on and engages the starter, which lets go when the engine catches or after its time limit. */
  start(): void {
    this.sequence.start();
  }

  stop(): void {
    this.sequence.stop();
  }

  /** Advances one tick, and couples `load` twice. While `Control.HoldRpm` is set, a dynamometer takes its place. */
  tick(load: Load): void {
    const controls = this.context.controls;
    const heldRadS: f64 = Math.max(controls.value(Control.HoldRpm), 0.0) * RAD_S_PER_RPM;
    const tracing: boolean = controls.isOn(Control.Traces);
    const shaft: Shaft = this.shaft;
    this.regulate();
    for (let block: i32 = 0; block < COUPLINGS_PER_TICK; block++) {
      const beforeRadS: f64 = shaft.speedRadS;
      this.runInterval(block * BLOCK_STEPS, tracing);
      if (heldRadS > 0.0) {
        shaft.loadTorqueNm = 0.0;
        shaft.speedRadS = approach(beforeRadS, heldRadS, DYNO_RAD_S2 * COUPLING_S);
      } else {
        load.couple(shaft);
      }
    }
    this.measure();
  }

  /** Writes every piston reading, and the common ones but for Throttle and ThrustN. */
  publish(snapshot: Float64Array): void {
    const rpm: f64 = this.meanRpm;
    const roughestNm: f64 = (ROUGHEST_RIPPLE_PA * this.displacementM3) / (4.0 * PI);
    snapshot[Snap.Phase] = this.phase as f64;
    snapshot[Snap.StartFailure] = this.sequence.failure as f64;
    snapshot[Snap.EngineOn] = this.isOn() ? 1.0 : 0.0;
    snapshot[Snap.Stalled] = this.stalled ? 1.0 : 0.0;
    snapshot[Snap.Rpm] = rpm;
    snapshot[Snap.OilPressureKpa] = this.heat.oilPressureKpa(rpm);
    snapshot[Snap.OilC] = this.heat.oilK - ZERO_CELSIUS_K;
    snapshot[Snap.Vibration] = this.rippleNm / (this.rippleNm + 0.5 * roughestNm);
    snapshot[PistonSnap.CrankAngleRad] = this.crank.angleDeg * RAD_PER_DEG;
    snapshot[PistonSnap.CrankRadS] = this.shaft.speedRadS;
    snapshot[PistonSnap.TorqueNm] = this.meanTorqueNm;
    snapshot[PistonSnap.PowerKw] = this.meanTorqueNm * rpm * RAD_S_PER_RPM * 1e-3;
    snapshot[PistonSnap.CoolantC] = this.heat.headK - ZERO_CELSIUS_K;
    publishGasPath(snapshot, this.path, rpm);
    if (this.context.controls.isOn(Control.Traces)) {
      this.path.traces.publish(snapshot);
      this.context.useSnapshotUpTo(PistonTrace.End);
    }
  }

  sleep(seconds: f64): void {
    this.heat.sleep(seconds);
    this.path.sleep(seconds, this.heat.surfaceK);
  }

  isAtRest(): boolean {
    return this.phase === RunPhase.Stopped && this.stillS >= SETTLING_S;
  }

  /** The controllers and the slow states. */
  private regulate(): void {
    const inputs: EngineInputs = this.inputs;
    const around = this.path.around;
    const intake = around.intake;
    const heat: Heat = this.heat;
    const rpm: f64 = this.meanRpm;
    const load: f64 = intake.meanPa / AMBIENT_PA;

    this.sequence.tick(inputs, rpm, this.stillS < 0.05, around.ledger.heatReleasedJ > this.countedHeatJ);
    this.countedHeatJ = around.ledger.heatReleasedJ;
    this.starter.engaged = this.sequence.starterOn;
    const wasLimiting: boolean = this.control.limiting;
    this.control.tick(inputs, this.phase, this.sequence.firing, rpm, load);
    if (this.control.limiting && !wasLimiting) this.context.emit(EventKind.Limiter, 1.0);

    this.airSupply.update(Math.max(intake.meanKgS, 0.0), this.shaft.speedRadS, intake.meanPa);
    intake.moveThrottle(clamp(inputs.throttle, 0.0, 1.0), this.control.idleAir);
    intake.tick(this.airSupply, rpm, heat.headK, around.ignition.equivalence);
    around.valvetrain.tick(rpm, load);
    this.path.tick(rpm);

    const wallW: f64 = (around.ledger.wallLossJ - this.countedWallJ) / TICK_S;
    this.countedWallJ = around.ledger.wallLossJ;
    heat.tick(wallW, this.crank.frictionNm * Math.abs(this.shaft.speedRadS), inputs.coolingAirMS);
    around.wallK = heat.surfaceK;
    around.wallFactor = speedFactor(this.crank.pistonSpeedMS()) * around.interval.stepS;
    around.ignition.vaporised = heat.vaporised();
    this.crank.rub(this.path.meanPeakPa(), heat.viscosity());
  }

  private runInterval(firstStep: i32, tracing: boolean): void {
    const interval = this.path.around.interval;
    const intake = this.path.around.intake;
    this.crank.sweep(interval);
    const gasNm: f64 = this.path.advance(tracing);
    const starterNm: f64 = this.starter.drive(this.shaft.speedRadS);
    this.crank.turn(interval, gasNm + starterNm - this.airSupply.shaftTorqueNm);
    this.rippleNm += 0.01 * (Math.abs(this.shaft.engineTorqueNm - this.meanTorqueNm) - this.rippleNm);

    const feed = this.sound.feed;
    interval.resample(intake.throttleKgS, feed.throttleKgS);
    interval.resample(interval.pressurePa, feed.cylindersPa);
    interval.resample(interval.seatingMS, feed.seatingMS);
    feed.manifoldPa = intake.pressurePa;
    this.sound.radiate(this.starter, firstStep);
    this.exhaust.advance(firstStep);
  }

  private measure(): void {
    this.tachometer.tick(this.crank.turnedDeg);
    this.stillS = this.shaft.speedRadS === 0.0 ? this.stillS + TICK_S : 0.0;
    this.meanRpm = this.stillS > 0.05 ? 0.0 : this.tachometer.rpm;
    const lossNm: f64 = this.crank.frictionNm + this.airSupply.shaftTorqueNm;
    this.meanTorqueNm = this.meanRpm > 0.0 ? this.path.cycleWorkJ() / (4.0 * PI) - lossNm : 0.0;
  }
}
