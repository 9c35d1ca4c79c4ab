import { Control } from '../blocks/controls';
import { CarField, GearboxKind } from '../blocks/definition/car';
import { Snap } from '../blocks/snapshot/common';
import { DriveSnap } from '../blocks/snapshot/drive';
import { Context } from '../context';
import { Machine } from '../machine';
import { RAD_S_PER_RPM, toInt } from '../math';
import { PistonEngine } from '../piston/engine';
import { Pass } from '../strip/pass';
import { COUPLINGS_PER_TICK } from '../timing';
import { Automatic } from './automatic';
import { Chassis } from './chassis';
import { DriveSound } from './drive-sound';
import { Driver } from './driver';
import { DualClutch } from './dual-clutch';
import { Gearbox } from './gearbox';
import { Manual } from './manual';
import { Sequential } from './sequential';

function buildGearbox(context: Context, engine: PistonEngine): Gearbox {
  const chassis = new Chassis(context.definition);
  const kind: i32 = toInt(context.definition[CarField.GearboxKind]);
  if (kind === GearboxKind.Sequential) return new Sequential(context, engine, chassis);
  if (kind === GearboxKind.DualClutch) return new DualClutch(context, engine, chassis);
  if (kind === GearboxKind.Automatic) return new Automatic(context, engine, chassis);
  return new Manual(context, engine, chassis);
}

/** A piston engine in a car on a level road. */
export class Car extends Machine {
  private readonly context: Context;
  private readonly engine: PistonEngine;
  private readonly box: Gearbox;
  private readonly driver: Driver = new Driver();
  private readonly sound: DriveSound;
  private readonly pass: Pass;

  constructor(context: Context) {
    super();
    const engine = new PistonEngine(context);
    const box: Gearbox = buildGearbox(context, engine);
    this.context = context;
    this.engine = engine;
    this.box = box;
    this.sound = new DriveSound(context);
    this.pass = new Pass(context, box);
  }

  tick(): void {
    const engine: PistonEngine = this.engine;
    const box: Gearbox = this.box;
    const driver: Driver = this.driver;
    const controls = this.context.controls;
    if (controls.toggled(Control.StartPresses)) {
      if (engine.isOn()) engine.stop();
      else engine.start();
    }
    driver.read(controls);
    this.pass.prepare(driver);
    engine.inputs.throttle = driver.plate();
    engine.inputs.torqueCut = 0.0;
    box.chassis.brake = driver.brake;
    box.knock = 0.0;
    box.tick(driver);
    engine.tick(box);
    if (controls.value(Control.HoldRpm) > 0.0) this.coast();
    this.pass.measure();
    this.sound.tick(box);
  }

  publish(snapshot: Float64Array): void {
    const box: Gearbox = this.box;
    const chassis: Chassis = box.chassis;
    this.engine.publish(snapshot);
    this.pass.publish();
    snapshot[Snap.Throttle] = this.driver.throttle;
    snapshot[DriveSnap.Gear] = box.gear as f64;
    snapshot[DriveSnap.LeverGear] = box.lever as f64;
    snapshot[DriveSnap.Clutch] = box.pedal;
    snapshot[DriveSnap.SpeedKmh] = 3.6 * chassis.speedMS;
    snapshot[DriveSnap.DistanceM] = chassis.distanceM;
    snapshot[DriveSnap.InputRpm] = box.inputRadS / RAD_S_PER_RPM;
    snapshot[DriveSnap.ClutchSlipRpm] = box.slipRadS / RAD_S_PER_RPM;
    snapshot[DriveSnap.WheelSlip] = chassis.slip;
    snapshot[DriveSnap.Grinds] = box.grinds;
    snapshot[DriveSnap.ManualHold] = box.manualHold ? 1.0 : 0.0;
    snapshot[DriveSnap.ClutchHeatJ] = box.heatJ();
    snapshot[DriveSnap.KineticJ] = chassis.kineticJ();
  }

  sleep(seconds: f64): void {
    this.engine.sleep(seconds);
  }

  isAtRest(): boolean {
    const box: Gearbox = this.box;
    return this.engine.isAtRest() && box.chassis.isAtRest() && box.gear > 0 === box.lever > 0;
  }

  isStarting(): boolean {
    return false;
  }

  /** While the dynamometer has the engine, the car rolls on without it. */
  private coast(): void {
    for (let i: i32 = 0; i < COUPLINGS_PER_TICK; i++) {
      this.box.chassis.pull();
      this.box.chassis.roll();
    }
  }
}
