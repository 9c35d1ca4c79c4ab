import { PistonField } from '../blocks/definition/piston';
import { cos, lerp, PI, pow, RAD_PER_DEG, sin, toInt, TWO_PI } from '../math';

export const CYCLE_DEG: f64 = 720.0;
/** The table covers a cycle from firing top centre, with room for the earliest and latest valve closing. */
export const FIRST_ROW_DEG: f64 = -240.0;
export const ROW_DEG: f64 = 2.0;
export const ROW_RAD: f64 = ROW_DEG * RAD_PER_DEG;
export const ROWS_PER_TURN: i32 = 180;
const ROWS: i32 = 480;

export enum Column {
  VolumeM3,
  /** The volume's rate of change with crank angle, in m³/rad. */
  Slope,
  /** The wall area times V^−0.86: the part of Hohenberg's heat loss that depends on the angle alone. */
  Wall,
}
export const COLUMNS: i32 = 3;

/** A pent roof and a piston crown have more area than the bore. */
const CHAMBER_AREA_RATIO: f64 = 2.2;

/**
 * How far the piston pin is from the crank's axis. A link rod hangs from a pin on the master rod's big
 * end, `axisRad` round from the master cylinder; with no such offset this is the plain slider-crank.
 */
function pinHeightM(definition: Float64Array, axisRad: f64, angleRad: f64): f64 {
  const throwM: f64 = 0.5 * definition[PistonField.StrokeM];
  const masterM: f64 = definition[PistonField.RodM];
  const offsetM: f64 = definition[PistonField.LinkPinM];
  const leanSin: f64 = (-throwM * sin(angleRad + axisRad)) / masterM;
  const alongM: f64 = throwM * cos(angleRad) + offsetM * Math.sqrt(1.0 - leanSin * leanSin);
  const acrossM: f64 = throwM * sin(angleRad) + offsetM * leanSin;
  const linkM: f64 = masterM - offsetM;
  return alongM + Math.sqrt(linkM * linkM - acrossM * acrossM);
}

export function boreAreaM2(definition: Float64Array): f64 {
  return 0.25 * PI * definition[PistonField.BoreM] * definition[PistonField.BoreM];
}

/** One cylinder's volume through the cycle. Every cylinder is shimmed to the stated compression ratio. */
export function tabulateChamber(definition: Float64Array, axisRad: f64): Float64Array {
  const table = new Float64Array(ROWS * COLUMNS);
  const areaM2: f64 = boreAreaM2(definition);
  const nudgeRad: f64 = 1e-3;
  let volumeM3: f64 = 0.0;
  let least: f64 = 0.0;
  let most: f64 = 0.0;
  for (let row: i32 = 0; row < ROWS_PER_TURN; row++) {
    const angleRad: f64 = FIRST_ROW_DEG * RAD_PER_DEG + (TWO_PI * (row as f64)) / (ROWS_PER_TURN as f64);
    const fallM: f64 =
      pinHeightM(definition, axisRad, angleRad - nudgeRad) -
      pinHeightM(definition, axisRad, angleRad + nudgeRad);
    const slope: f64 = (areaM2 * fallM) / (2.0 * nudgeRad);
    // Summing the slopes makes the volume between rows a curve with no steps, which would be heard.
    if (row > 0) volumeM3 += 0.5 * ROW_RAD * (slope + table[(row - 1) * COLUMNS + Column.Slope]);
    table[row * COLUMNS + Column.Slope] = slope;
    table[row * COLUMNS + Column.VolumeM3] = volumeM3;
    least = Math.min(least, volumeM3);
    most = Math.max(most, volumeM3);
  }
  const clearanceM3: f64 = (most - least) / (definition[PistonField.CompressionRatio] - 1.0);
  for (let row: i32 = 0; row < ROWS_PER_TURN; row++) {
    const sweptM3: f64 = table[row * COLUMNS + Column.VolumeM3] - least;
    const wallM2: f64 = CHAMBER_AREA_RATIO * areaM2 + (4.0 * sweptM3) / definition[PistonField.BoreM];
    table[row * COLUMNS + Column.VolumeM3] = clearanceM3 + sweptM3;
    table[row * COLUMNS + Column.Wall] = wallM2 * pow(clearanceM3 + sweptM3, -0.86);
  }
  for (let i: i32 = ROWS_PER_TURN * COLUMNS; i < table.length; i++)
    table[i] = table[i - ROWS_PER_TURN * COLUMNS];
  return table;
}

/** Reads a column between rows. The cylinder's inner loops do the same by hand, for all three at once. */
export function chamberAt(table: Float64Array, column: i32, angleDeg: f64): f64 {
  const position: f64 = (angleDeg - FIRST_ROW_DEG) / ROW_DEG;
  const row: f64 = Math.floor(position);
  const at: i32 = toInt(row) * COLUMNS + column;
  return lerp(table[at], table[at + COLUMNS], position - row);
}
