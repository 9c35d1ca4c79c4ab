import { AMBIENT_K } from '../atmosphere';
import { Control, Magnetos } from '../blocks/controls';
import { RadialField } from '../blocks/definition/radial';
import { Snap } from '../blocks/snapshot/common';
import { PistonSnap } from '../blocks/snapshot/piston';
import { RadialSnap } from '../blocks/snapshot/radial';
import { Context } from '../context';
import { Machine } from '../machine';
import { lerp, smoothstep } from '../math';
import { PistonEngine } from '../piston/engine';
import { Propeller } from './propeller';
import { CARBURETTOR_DROP_K, Supercharger } from './supercharger';

const CUT_OFF_TRAVEL: f64 = 0.05;
const SOUND_M_S: f64 = 340.3;
const FUEL_RELIEF_KPA: f64 = 26.0;

/** The piston engine with a carburettor, a supercharger and a constant-speed propeller. */
export class Radial extends Machine {
  private readonly context: Context;
  private readonly engine: PistonEngine;
  private readonly propeller: Propeller = new Propeller();
  private readonly supercharger: Supercharger = new Supercharger();

  constructor(context: Context) {
    super();
    this.context = context;
    this.engine = new PistonEngine(context);
    this.propeller.diameterM = context.definition[RadialField.PropellerDiameterM];
    this.supercharger.armM = context.definition[RadialField.ImpellerArmM];
    this.engine.airSupply = this.supercharger;
  }

  tick(): void {
    const engine: PistonEngine = this.engine;
    const controls = this.context.controls;
    if (controls.presses(Control.StartPresses) % 2 === 1) {
      if (engine.isOn()) engine.stop();
      else engine.start();
    }
    const mixture: f64 = controls.travel(Control.Mixture);
    this.propeller.govern(controls.travel(Control.Prop), engine.shaft.speedRadS);
    engine.inputs.throttle = controls.travel(Control.Throttle);
    engine.inputs.equivalenceRatio = mixture < CUT_OFF_TRAVEL ? 0.0 : lerp(0.6, 1.3, mixture);
    engine.inputs.magnetos = controls.choice(Control.Magnetos, Magnetos.Both);
    engine.inputs.coolingAirMS = this.propeller.slipstreamMS;
    engine.tick(this.propeller);
  }

  publish(snapshot: Float64Array): void {
    const speedRadS: f64 = Math.abs(this.engine.shaft.speedRadS);
    const turning: f64 = smoothstep(0.0, 60.0, speedRadS);
    this.engine.publish(snapshot);
    snapshot[Snap.Throttle] = this.engine.inputs.throttle;
    snapshot[Snap.ThrustN] = this.propeller.thrustN;
    snapshot[RadialSnap.BladeAngleDeg] = this.propeller.bladeDeg;
    snapshot[RadialSnap.GovernedRpm] = this.propeller.governedRpm;
    snapshot[RadialSnap.TipMach] = (0.5 * this.propeller.diameterM * speedRadS) / SOUND_M_S;
    snapshot[RadialSnap.FuelPressureKpa] = FUEL_RELIEF_KPA * turning;
    snapshot[RadialSnap.CarburettorC] = AMBIENT_K - 273.15 - CARBURETTOR_DROP_K * turning;
    snapshot[RadialSnap.CarburettorKpa] = snapshot[PistonSnap.ManifoldKpa] / this.supercharger.pressureRatio;
    snapshot[RadialSnap.SuperchargerPressureRatio] = this.supercharger.pressureRatio;
  }

  sleep(seconds: f64): void {
    this.engine.sleep(seconds);
  }

  isAtRest(): boolean {
    return this.engine.isAtRest();
  }

  isStarting(): boolean {
    return false;
  }
}
