import { Magnetos } from '../blocks/controls';

/** What a machine asks of its engine. It sets these before each tick. */
export class EngineInputs {
  /** 0–1, after any drive-mode map. At 0 the idle control holds the speed. */
  throttle: f64 = 0.0;
  /** 0–1: the share of torque to shed for a shift, by retarding the spark. 1 cuts the spark. */
  torqueCut: f64 = 0.0;
  /** Launch control cuts the spark above this speed; 0 is off. */
  launchRpm: f64 = 0.0;
  /**
   * The carburettor's fuel-air ratio over the stoichiometric one; 0 cuts the fuel. An engine with a
   * control unit sets its own, and ignores this.
   */
  equivalenceRatio: f64 = 1.0;
  magnetos: i32 = Magnetos.Both;
  /** The speed of the air over the heads of an air-cooled engine. */
  coolingAirMS: f64 = 0.0;
}
