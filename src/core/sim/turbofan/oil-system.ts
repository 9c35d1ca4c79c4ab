import { AMBIENT_K, ZERO_CELSIUS_K } from '../atmosphere';
import { Snap } from '../blocks/snapshot/common';
import { TurbofanSnap } from '../blocks/snapshot/turbofan';
import { clamp, exp, lerp, smoothstep } from '../math';
import { TICK_S } from '../timing';

const WARM_K: f64 = 355.0;
const WARMING_S: f64 = 70.0;
const COOLING_AT_REST_S: f64 = 1800.0;
const RATED_KPA: f64 = 385.0;

/** A pump geared to the core, with no regulator. The bearings heat the oil, and the fuel cools it. */
export class OilSystem {
  private oilK: f64 = AMBIENT_K;
  /** The share of the tank that is out in the bearings' sumps. */
  private gulp: f64 = 0.0;

  tick(corePace: f64, compressorK: f64): void {
    const bearingsK: f64 = AMBIENT_K + 78.0 * corePace + 0.02 * (compressorK - AMBIENT_K);
    this.oilK += TICK_S * (bearingsK - this.oilK) * (1.0 / COOLING_AT_REST_S + corePace / WARMING_S);
    this.gulp += 0.15 * TICK_S * (0.2 * Math.sqrt(corePace) - this.gulp);
  }

  sleep(seconds: f64): void {
    this.oilK = lerp(AMBIENT_K, this.oilK, exp(-seconds / COOLING_AT_REST_S));
    this.gulp *= exp(-0.15 * seconds);
  }

  publish(snapshot: Float64Array, corePace: f64): void {
    const cold: f64 = clamp((WARM_K - this.oilK) / (WARM_K - AMBIENT_K), 0.0, 1.0);
    const pressureKpa: f64 = RATED_KPA * corePace * lerp(0.3, 1.0, corePace) * (1.0 + 0.45 * cold);
    snapshot[Snap.OilPressureKpa] = pressureKpa;
    snapshot[Snap.OilC] = this.oilK - ZERO_CELSIUS_K;
    snapshot[TurbofanSnap.OilQuantityPct] = 90.0 - 100.0 * this.gulp;
    snapshot[TurbofanSnap.OilFilterKpa] = 0.15 * pressureKpa * (1.0 + cold);
    snapshot[TurbofanSnap.FuelC] =
      lerp(AMBIENT_K, this.oilK, 0.4 * smoothstep(0.0, 0.5, corePace)) - ZERO_CELSIUS_K;
  }
}
