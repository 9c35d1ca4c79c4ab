import { AMBIENT_K } from '../atmosphere';

/**
 * Whatever lies between the atmosphere and the plenum. The engine always passes its air through the
 * throttle's area; a supply sets the pressure that drives it. This one is the open air.
 */
export class AirSupply {
  /** The plenum's pressure over the pressure just after the throttle: a supercharger's ratio. */
  pressureRatio: f64 = 1.0;
  /** The temperature of the air as it enters the plenum. */
  deliveryK: f64 = AMBIENT_K;
  /** What the supply takes from the crank. */
  shaftTorqueNm: f64 = 0.0;

  /** Sets the three fields above. It is called once a tick, with the smoothed flow through the throttle. */
  update(_airKgS: f64, _crankRadS: f64, _plenumPa: f64): void {}
}
