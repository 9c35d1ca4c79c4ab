export enum RadialField {
  PropellerDiameterM = 1792,
  PropellerBlades,
  /** The impeller's tip speed for each rad/s of the crank. */
  ImpellerArmM,
  ManifoldStopPa,
}
