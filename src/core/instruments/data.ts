import type { EngineDef } from '@/core/catalog/engines';
import { ZERO_CELSIUS_K } from '@/core/sim/atmosphere';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RadialSnap } from '@/core/sim/blocks/snapshot/radial';
import { STATION_READINGS, TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { formatFigure, formatQuantity, type Quantity, unitSymbol, type UnitSystem } from '@/core/units';

/** In the order of `Station`. */
export const STATION_NAMES = [
  'inlet',
  'fan',
  'booster',
  'compressor',
  'burner',
  'highTurbine',
  'lowTurbine',
  'nozzle',
] as const;

type DataName =
  | (typeof STATION_NAMES)[number]
  | 'torque'
  | 'power'
  | 'thrust'
  | 'manifold'
  | 'fuel'
  | 'peakPressure'
  | 'airFuel'
  | 'exhaust'
  | 'sound'
  | 'frameRate'
  | 'overallRatio'
  | 'nozzleRatio'
  | 'boostRatio'
  | 'carburettor'
  | 'intake'
  | 'cylinder'
  | 'stacks';

export interface DataReading {
  name: DataName;
  read(snapshot: Float64Array): string;
}

/** The readings that a display level adds to the instruments. */
export function dataReadings(
  kind: EngineDef['kind'],
  level: 'Engineer' | 'Lab',
  units: UnitSystem,
): DataReading[] {
  const measure = (name: DataName, quantity: Quantity, field: number): DataReading => ({
    name,
    read: (snapshot) => formatQuantity(quantity, snapshot[field], units),
  });
  const plain = (name: DataName, field: number, decimals: number, unit = ''): DataReading => ({
    name,
    read: (snapshot) => snapshot[field].toFixed(decimals) + unit,
  });
  const station = (
    name: DataName,
    pressure: number,
    temperature: number,
    offsetC = 0,
    toKpa = 1,
  ): DataReading => ({
    name,
    read: (snapshot) =>
      `${formatQuantity('pressureKpa', toKpa * snapshot[pressure], units, 0)} ${formatFigure('temperatureC', snapshot[temperature] + offsetC, units)}${unitSymbol('temperatureC', units)}`,
  });
  const [power, thrust, fuel] = [
    measure('power', 'powerKw', PistonSnap.PowerKw),
    measure('thrust', 'forceN', Snap.ThrustN),
    measure('fuel', 'flowKgS', Snap.FuelKgS),
  ];
  const [engineer, lab] = {
    car: [
      [
        measure('torque', 'torqueNm', PistonSnap.TorqueNm),
        power,
        measure('manifold', 'pressureKpa', PistonSnap.ManifoldKpa),
        fuel,
      ],
      [
        measure('peakPressure', 'pressureBar', PistonSnap.PeakPressureBar),
        plain('airFuel', PistonSnap.AirFuelRatio, 1),
        measure('exhaust', 'temperatureC', Snap.EgtC),
      ],
    ],
    radial: [
      [power, thrust, fuel, plain('boostRatio', RadialSnap.SuperchargerPressureRatio, 2)],
      [
        station('carburettor', RadialSnap.CarburettorKpa, RadialSnap.CarburettorC),
        station('intake', PistonSnap.ManifoldKpa, PistonSnap.ManifoldC),
        station('cylinder', PistonSnap.PeakPressureBar, PistonSnap.PeakTemperatureK, -ZERO_CELSIUS_K, 100),
        station('stacks', PistonSnap.ExhaustKpa, Snap.EgtC),
      ],
    ],
    turbofan: [
      [
        thrust,
        fuel,
        plain('overallRatio', TurbofanSnap.OverallPressureRatio, 1),
        plain('nozzleRatio', TurbofanSnap.NozzlePR, 2),
      ],
      STATION_NAMES.map((name, i) =>
        station(name, STATION_READINGS + 2 * i, STATION_READINGS + 2 * i + 1, -ZERO_CELSIUS_K),
      ),
    ],
  }[kind];
  return level === 'Lab' ? [...engineer, ...lab, plain('sound', Snap.SoundDbA, 0, ' dB(A)')] : engineer;
}
