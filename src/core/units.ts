export type UnitSystem = 'metric' | 'imperial';

interface Unit {
  symbol: string;
  /** How many of this unit make one of the unit named in the quantity's key. */
  factor: number;
  offset?: number;
  decimals: number;
}

const unit = (symbol: string, factor: number, decimals: number, offset?: number): Unit => ({
  symbol,
  factor,
  decimals,
  offset,
});

const FOOT_M = 0.3048;
const MILE_KM = 1.609344;
const POUND_KG = 0.45359237;
const POUND_FORCE_N = 4.4482216152605;
const PSI_KPA = 6.894757293168;
export const INCH_OF_MERCURY_KPA = 3.386389;

const QUANTITIES = {
  speedKmh: { metric: unit('km/h', 1, 0), imperial: unit('mph', 1 / MILE_KM, 0) },
  lengthMm: { metric: unit('mm', 1, 1), imperial: unit('in', 1 / 25.4, 2) },
  distanceM: { metric: unit('m', 1, 0), imperial: unit('ft', 1 / FOOT_M, 0) },
  journeyKm: { metric: unit('km', 1, 1), imperial: unit('mi', 1 / MILE_KM, 1) },
  velocityMS: { metric: unit('m/s', 1, 0), imperial: unit('ft/s', 1 / FOOT_M, 0) },
  displacementL: { metric: unit('L', 1, 1), imperial: unit('cu in', 1 / 0.016387064, 0) },
  torqueNm: { metric: unit('N·m', 1, 0), imperial: unit('lb·ft', 1 / (POUND_FORCE_N * FOOT_M), 0) },
  powerKw: { metric: unit('kW', 1, 0), imperial: unit('hp', 1 / 0.745699872, 0) },
  forceN: { metric: unit('kN', 0.001, 1), imperial: unit('lbf', 1 / POUND_FORCE_N, 0) },
  pressureKpa: { metric: unit('kPa', 1, 0), imperial: unit('psi', 1 / PSI_KPA, 1) },
  pressureBar: { metric: unit('bar', 1, 1), imperial: unit('psi', 100 / PSI_KPA, 0) },
  temperatureC: { metric: unit('°C', 1, 0), imperial: unit('°F', 1.8, 0, 32) },
  flowKgS: { metric: unit('kg/h', 3600, 1), imperial: unit('lb/h', 3600 / POUND_KG, 1) },
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof QUANTITIES;

export function convert(quantity: Quantity, value: number, system: UnitSystem): number {
  const { factor, offset = 0 } = QUANTITIES[quantity][system];
  return value * factor + offset;
}

export function unitSymbol(quantity: Quantity, system: UnitSystem): string {
  return QUANTITIES[quantity][system].symbol;
}

/** The converted figure alone, never as "-0". */
export function formatFigure(
  quantity: Quantity,
  value: number,
  system: UnitSystem,
  decimals = QUANTITIES[quantity][system].decimals,
): string {
  return Number(convert(quantity, value, system).toFixed(decimals)).toFixed(decimals);
}

export function formatQuantity(
  quantity: Quantity,
  value: number,
  system: UnitSystem,
  decimals?: number,
): string {
  return `${formatFigure(quantity, value, system, decimals)} ${unitSymbol(quantity, system)}`;
}
