/** The output end of a crankshaft. */
export class Shaft {
  speedRadS: f64 = 0.0;
  /** The crank and flywheel, with the mean share of the pistons. */
  inertiaKgM2: f64 = 1.0;
  /** The engine's net torque over the coupling interval that has just ended. */
  engineTorqueNm: f64 = 0.0;
  /** What the load takes from the shaft through the next interval; positive slows it. */
  loadTorqueNm: f64 = 0.0;
}

/** What a piston engine drives: a clutch, a torque converter or a propeller. */
export abstract class Load {
  /**
   * Advances the load by COUPLING_S, just after the engine has. It sets `loadTorqueNm`, and may
   * also change `speedRadS` by an impulse, as a clutch does when it sticks.
   */
  abstract couple(shaft: Shaft): void;
}
