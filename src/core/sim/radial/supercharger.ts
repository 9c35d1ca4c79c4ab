import { AMBIENT_K } from '../atmosphere';
import { pow } from '../math';
import { AirSupply } from '../piston/air-supply';

const AIR_J_KG_K: f64 = 1005.0;
const SLIP: f64 = 0.9;
const EFFICIENCY: f64 = 0.7;
/** Evaporating fuel chills the carburettor's air. */
export const CARBURETTOR_DROP_K: f64 = 10.0;

/** A geared centrifugal impeller after the carburettor. Its work follows Euler's turbine equation. */
export class Supercharger extends AirSupply {
  armM: f64 = 0.0;

  update(airKgS: f64, crankRadS: f64, _plenumPa: f64): void {
    const inletK: f64 = AMBIENT_K - CARBURETTOR_DROP_K;
    const nmPerKgS: f64 = SLIP * this.armM * this.armM * crankRadS;
    const riseK: f64 = (nmPerKgS * crankRadS) / AIR_J_KG_K;
    this.pressureRatio = pow(1.0 + (EFFICIENCY * riseK) / inletK, 3.5);
    this.deliveryK = inletK + riseK;
    this.shaftTorqueNm = Math.max(airKgS, 0.0) * nmPerKgS;
  }
}
