import { TurbofanField } from '../blocks/definition/turbofan';
import { approach, clamp, lerp, smoothstep } from '../math';
import { TICK_S } from '../timing';
import { Cycle } from './cycle';
import { GAS_J_KG_K, KEROSENE_J_KG } from './gas';

/** The share of the fuel's heat that warms the jet. The rest goes unburnt, or into the rising specific heat. */
const EFFECTIVENESS: f64 = 0.69;
const LIGHTING_S: f64 = 0.4;
const SEGMENT_S: f64 = 0.2;
/** A segment's spray ring fills, and the nozzle's rams follow it, at these rates. */
const FILLING_PER_S: f64 = 14.0;
const RAM_PER_S: f64 = 60.0;
/** The throat's area, over its area at rated dry thrust, when shut and when fully open. */
const SHUT_AREA: f64 = 0.92;
const OPEN_AREA: f64 = 1.76;
const IDLE_AREA: f64 = 1.67;

/** Staged afterburning, and the variable nozzle that keeps the fan from feeling it. */
export class Afterburner {
  segments: f64 = 0.0;
  /** 0–1 of the most heat. */
  heat: f64 = 0.0;
  fuelKgS: f64 = 0.0;
  heatW: f64 = 0.0;
  private readonly definition: Float64Array;
  private readonly cycle: Cycle;
  private waitS: f64 = LIGHTING_S;
  private dryArea: f64 = IDLE_AREA;

  constructor(definition: Float64Array, cycle: Cycle) {
    this.definition = definition;
    this.cycle = cycle;
    if (cycle.mixed) cycle.nozzle.areaM2 = IDLE_AREA * cycle.ratedAreaM2;
  }

  nozzleOpen(): f64 {
    return clamp(
      (this.cycle.nozzle.areaM2 / this.cycle.ratedAreaM2 - SHUT_AREA) / (OPEN_AREA - SHUT_AREA),
      0.0,
      1.0,
    );
  }

  /** `demand` is the lever's travel past the gate; 0 short of it, or when the engine is not running. */
  tick(demand: f64, fuelOn: boolean): void {
    const cycle: Cycle = this.cycle;
    const count: f64 = this.definition[TurbofanField.AfterburnerSegments];
    const atFullDryThrust: boolean = cycle.low.pace() > (this.segments > 0.0 ? 0.9 : 0.998);
    const wanted: f64 = atFullDryThrust ? Math.ceil(demand * count) : 0.0;
    this.waitS = wanted > this.segments ? this.waitS - TICK_S : this.segments > 0.0 ? SEGMENT_S : LIGHTING_S;
    if (wanted < this.segments) this.segments = wanted;
    else if (this.waitS <= 0.0) {
      this.segments += 1.0;
      this.waitS = SEGMENT_S;
    }
    this.heat += FILLING_PER_S * TICK_S * (this.segments / count - this.heat);
    if (this.segments === 0.0 && this.heat < 1e-4) this.heat = 0.0;

    const riseK: f64 = this.heat * Math.max(this.definition[TurbofanField.AfterburnerK] - cycle.pipeK, 0.0);
    const heatJKg: f64 = GAS_J_KG_K * riseK;
    this.fuelKgS = (cycle.pipeKgS * heatJKg) / (EFFECTIVENESS * KEROSENE_J_KG - heatJKg);
    this.heatW = EFFECTIVENESS * KEROSENE_J_KG * this.fuelKgS;

    // At idle the nozzle stands open, to spoil the thrust. A choked throat passes flow × √temperature.
    const closing: f64 = fuelOn
      ? smoothstep(0.02, 0.12, cycle.high.share() - this.definition[TurbofanField.IdleN2])
      : 0.0;
    this.dryArea = approach(this.dryArea, lerp(IDLE_AREA, 1.0, closing), 0.4 * TICK_S);
    const swelling: f64 =
      (1.0 + this.fuelKgS / Math.max(cycle.pipeKgS, 1.0)) * Math.sqrt(1.0 + riseK / cycle.pipeK);
    const areaM2: f64 = cycle.ratedAreaM2 * Math.min(this.dryArea * swelling, OPEN_AREA);
    cycle.nozzle.areaM2 += RAM_PER_S * TICK_S * (areaM2 - cycle.nozzle.areaM2);
  }
}
