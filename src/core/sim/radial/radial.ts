import { AMBIENT_K, ZERO_CELSIUS_K } from '../atmosphere';
import { Control, Magnetos } from '../blocks/controls';
import { RadialField } from '../blocks/definition/radial';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { PistonSnap } from '../blocks/snapshot/piston';
import { RadialSnap } from '../blocks/snapshot/radial';
import { Context } from '../context';
import { Machine } from '../machine';
import { clamp, lerp, smoothstep } from '../math';
import { PistonEngine } from '../piston/engine';
import { TICK_S } from '../timing';
import { Propeller } from './propeller';
import { RadialSound } from './radial-sound';
import { CARBURETTOR_DROP_K, Supercharger } from './supercharger';

const CUT_OFF_TRAVEL: f64 = 0.05;
/** The starter's motor brings its flywheel to this share of its free speed, in ten seconds, and then meshes. */
const MESHING_SHARE: f64 = 0.865;
const SPIN_UP_S: f64 = 5.0;
/** The hand pump gives this share of the fuel pressure until the engine's own pump takes over. */
const HAND_PUMP: f64 = 0.9;
const STOP_GAIN_PER_PA_S: f64 = 1.2e-4;
const FUEL_RELIEF_KPA: f64 = 26.0;

/** The piston engine with a carburettor, a supercharger and a constant-speed propeller. */
export class Radial extends Machine {
  private readonly context: Context;
  private readonly engine: PistonEngine;
  private readonly propeller: Propeller = new Propeller();
  private readonly supercharger: Supercharger = new Supercharger();

  private readonly sound: RadialSound;
  private energising: boolean = false;
  /** The inertia starter's speed, 0–1. */
  private flywheel: f64 = 0.0;
  /** The furthest that the throttle may open without passing the manifold pressure's stop. */
  private throttleStop: f64 = 1.0;

  constructor(context: Context) {
    super();
    this.context = context;
    this.engine = new PistonEngine(context);
    this.sound = new RadialSound(context);
    this.propeller.blades = context.definition[RadialField.PropellerBlades];
    this.propeller.diameterM = context.definition[RadialField.PropellerDiameterM];
    this.supercharger.armM = context.definition[RadialField.ImpellerArmM];
    this.engine.airSupply = this.supercharger;
  }

  tick(): void {
    const engine: PistonEngine = this.engine;
    const controls = this.context.controls;
    if (controls.toggled(Control.StartPresses)) {
      this.energising = !this.energising && !engine.isOn();
      engine.stop();
    }
    this.spinStarter();
    const overPa: f64 = engine.manifoldPa() - this.context.definition[RadialField.ManifoldStopPa];
    this.throttleStop = clamp(this.throttleStop - STOP_GAIN_PER_PA_S * overPa * TICK_S, 0.3, 1.0);
    const mixture: f64 = controls.travel(Control.Mixture);
    this.propeller.govern(controls.travel(Control.Prop), engine.shaft.speedRadS);
    engine.inputs.throttle = Math.min(controls.travel(Control.Throttle), this.throttleStop);
    engine.inputs.equivalenceRatio = mixture < CUT_OFF_TRAVEL ? 0.0 : lerp(0.6, 1.3, mixture);
    engine.inputs.magnetos = controls.choice(Control.Magnetos, Magnetos.Both);
    engine.inputs.coolingAirMS = this.propeller.slipstreamMS;
    engine.tick(this.propeller);
    this.sound.tick(this.propeller, engine.shaft.speedRadS, this.flywheel);
  }

  publish(snapshot: Float64Array): void {
    const speedRadS: f64 = Math.abs(this.engine.shaft.speedRadS);
    const turning: f64 = smoothstep(0.0, 60.0, speedRadS);
    this.engine.publish(snapshot);
    if (this.energising) {
      snapshot[Snap.Phase] = RunPhase.Cranking as f64;
      snapshot[Snap.EngineOn] = 1.0;
      snapshot[Snap.Stalled] = 0.0;
      snapshot[Snap.StartFailure] = 0.0;
    }
    snapshot[Snap.Throttle] = this.context.controls.travel(Control.Throttle);
    snapshot[Snap.ThrustN] = this.propeller.thrustN;
    snapshot[RadialSnap.BladeAngleDeg] = this.propeller.bladeDeg;
    const pumped: f64 = this.isStarting()
      ? HAND_PUMP * Math.min(3.0 * this.flywheel + 4.0 * turning, 1.0)
      : 0.0;
    snapshot[RadialSnap.FuelPressureKpa] = FUEL_RELIEF_KPA * Math.max(turning, pumped);
    snapshot[RadialSnap.CarburettorC] = AMBIENT_K - ZERO_CELSIUS_K - CARBURETTOR_DROP_K * turning;
    snapshot[RadialSnap.CarburettorKpa] = snapshot[PistonSnap.ManifoldKpa] / this.supercharger.pressureRatio;
    snapshot[RadialSnap.SuperchargerPressureRatio] = this.supercharger.pressureRatio;
  }

  sleep(seconds: f64): void {
    this.engine.sleep(seconds);
  }

  isAtRest(): boolean {
    return this.engine.isAtRest() && this.flywheel === 0.0;
  }

  isStarting(): boolean {
    return this.energising || (this.engine.isOn() && this.engine.phase !== RunPhase.Running);
  }

  private spinStarter(): void {
    if (this.energising) this.flywheel += ((1.0 - this.flywheel) * TICK_S) / SPIN_UP_S;
    else this.flywheel = Math.max(this.flywheel - (0.03 + 0.3 * this.flywheel) * TICK_S, 0.0);
    if (this.energising && this.flywheel > MESHING_SHARE) {
      this.energising = false;
      this.engine.start();
    }
  }
}
