import { CarField, OVERALL_RATIOS } from '../blocks/definition/car';
import { RunPhase } from '../blocks/snapshot/common';
import { EventKind } from '../blocks/snapshot/events';
import { Context } from '../context';
import { PI, RAD_S_PER_RPM, toInt } from '../math';
import { PistonEngine } from '../piston/engine';
import { Load, Shaft } from '../shaft';
import { Chassis } from './chassis';
import { Driver } from './driver';

/** A clutch is sized for about 1.6 times the torque of a good unboosted engine. */
const CLUTCH_MEAN_PRESSURE_PA: f64 = 21.0e5;
const IMMOVABLE_KG_M2: f64 = 1e9;

/** What joins the crank to the chassis. */
export abstract class Gearbox extends Load {
  /** The gear that is engaged; 0 is neutral. */
  gear: i32 = 0;
  lever: i32 = 0;
  /** The clutch pedal, whether a foot or the auto clutch presses it. */
  pedal: f64 = 0.0;
  inputRadS: f64 = 0.0;
  slipRadS: f64 = 0.0;
  /** What the crank passes to the gearbox. */
  torqueNm: f64 = 0.0;
  grinds: f64 = 0.0;
  /** The speed at which dog teeth are skating over each other; 0 when they are not. */
  grindRadS: f64 = 0.0;
  /** The strength of an engagement in this tick. */
  knock: f64 = 0.0;
  manualHold: boolean = false;
  /** Set by a drag pass: it is staged, and no drive may reach the wheels. */
  held: boolean = false;
  /** Set by a drag pass: the speed from which launch control is letting the clutch in; otherwise 0. */
  launchRpm: f64 = 0.0;
  /** On the strip, only the driver shifts up. */
  onStrip: boolean = false;
  readonly gearCount: i32;
  readonly chassis: Chassis;
  readonly engine: PistonEngine;
  readonly fullNm: f64;
  protected readonly context: Context;
  private readonly flywheel: Shaft = new Shaft();

  constructor(context: Context, engine: PistonEngine, chassis: Chassis) {
    super();
    this.context = context;
    this.engine = engine;
    this.chassis = chassis;
    this.gearCount = toInt(context.definition[CarField.GearCount]);
    this.fullNm = (CLUTCH_MEAN_PRESSURE_PA * engine.displacementM3) / (4.0 * PI);
  }

  /** Works the selector and sets each clutch's capacity. It may also cut or blip the engine. */
  abstract tick(driver: Driver): void;

  /** Puts a car that has been set down at rest into first gear. */
  abstract stage(): void;

  /** All the heat that its clutches have made. */
  abstract heatJ(): f64;

  /** Acts for one coupling interval, and returns the torque taken from the flywheel. */
  protected abstract transmit(flywheel: Shaft): f64;

  couple(crank: Shaft): void {
    // The crank has already felt the last interval's load. That is given back, and solved for anew.
    // A crank that its own friction holds still is solid ground until the load overcomes that friction.
    const stuck: boolean = crank.speedRadS === 0.0;
    const flywheel: Shaft = this.flywheel;
    flywheel.inertiaKgM2 = stuck ? IMMOVABLE_KG_M2 : crank.inertiaKgM2;
    flywheel.speedRadS = crank.speedRadS;
    flywheel.accelerate(crank.loadTorqueNm);
    this.chassis.pull();
    this.torqueNm = this.transmit(flywheel);
    this.chassis.roll();
    crank.loadTorqueNm = this.torqueNm;
    if (!stuck) crank.speedRadS = flywheel.speedRadS;
  }

  ratio(gear: i32): f64 {
    return gear > 0 ? this.context.definition[OVERALL_RATIOS + gear - 1] : 0.0;
  }

  /** The speed that the input would have in a gear, with no wheelspin. */
  roadRpm(gear: i32): f64 {
    return (this.ratio(gear) * this.chassis.speedMS) / (this.chassis.radiusM * RAD_S_PER_RPM);
  }

  isStarting(): boolean {
    return this.engine.phase === RunPhase.Cranking || this.engine.phase === RunPhase.Catching;
  }

  /** Refuses a gear that would drag the engine past its limiter. */
  protected refuses(gear: i32): boolean {
    const overRevs: boolean = this.roadRpm(gear) > this.engine.limiterRpm;
    if (overRevs) this.context.emit(EventKind.ShiftRefused, 1.0);
    return overRevs;
  }

  protected announce(strength: f64): void {
    this.knock = strength;
    this.context.emit(EventKind.GearEngaged, strength);
  }

  /** Sheds `cut` of the torque while the engine is above a speed, and blips it while it is well below. */
  protected matchRevs(targetRpm: f64, cut: f64): void {
    const engine: PistonEngine = this.engine;
    if (engine.meanRpm > Math.max(1.03 * targetRpm, 2.5 * engine.idleRpm)) engine.inputs.torqueCut = cut;
    else if (engine.meanRpm < 0.92 * targetRpm)
      engine.inputs.throttle = Math.max(engine.inputs.throttle, 0.6);
  }
}
