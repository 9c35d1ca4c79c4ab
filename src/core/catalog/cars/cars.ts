import type { CarEngineId, GearboxType } from '../ids';
import type { Car, Gearbox } from './schema';

const gearbox = (type: GearboxType, finalDrive: number, ratios: number[]): Gearbox => ({
  id: type,
  type,
  ratios,
  finalDrive,
});

const EIGHT_SPEED = [4.714, 3.143, 2.106, 1.667, 1.285, 1, 0.839, 0.667];

/** The four types that a car was not sold with: usual ratios, and a final drive to suit that car. */
const alternatives = (manual5: number, dct7: number, auto8: number, seq6: number): Gearbox[] => [
  gearbox('manual5', manual5, [3.2, 1.93, 1.33, 1, 0.79]),
  gearbox('dct7', dct7, [3.3, 2.19, 1.6, 1.25, 1.02, 0.84, 0.68]),
  gearbox('auto8', auto8, EIGHT_SPEED),
  gearbox('seq6', seq6, [2.92, 2.06, 1.58, 1.29, 1.1, 0.95]),
];

/**
 * Masses, ratios and tyres are those of the cars named in ../piston/reference.ts. Weight distribution
 * and grip are estimates within the range of road tyres.
 */
export const CARS: Record<CarEngineId, Car> = {
  vtwin45: {
    id: 'vtwin45',
    massKg: 640,
    drive: 'RWD',
    drivenShare: 0.45,
    heightShare: 0.17,
    tyre: [175, 65, 15],
    grip: 1.05,
    dragAreaM2: 0.75,
    launchRpm: 3000,
    gearboxes: [gearbox('manual5', 3.7, [3.136, 1.888, 1.33, 1, 0.814])],
  },
  inline3: {
    id: 'inline3',
    massKg: 915,
    drive: 'FWD',
    drivenShare: 0.62,
    heightShare: 0.22,
    tyre: [165, 60, 15],
    grip: 1,
    dragAreaM2: 0.58,
    launchRpm: 4000,
    gearboxes: [gearbox('manual5', 3.55, [3.545, 1.913, 1.31, 1.027, 0.85])],
  },
  inline4: {
    id: 'inline4',
    massKg: 1335,
    drive: 'RWD',
    drivenShare: 0.51,
    heightShare: 0.19,
    tyre: [225, 50, 16],
    grip: 1.04,
    dragAreaM2: 0.68,
    launchRpm: 6500,
    gearboxes: [
      gearbox('manual6', 4.756, [3.133, 2.045, 1.481, 1.161, 0.97, 0.81]),
      ...alternatives(4.6, 4.6, 3.5, 4.9),
    ],
  },
  inline5: {
    id: 'inline5',
    massKg: 1421,
    drive: 'FWD',
    drivenShare: 0.61,
    heightShare: 0.21,
    tyre: [195, 65, 15],
    grip: 1,
    dragAreaM2: 0.71,
    launchRpm: 3500,
    gearboxes: [gearbox('manual5', 3.65, [3.78, 2.12, 1.36, 1.03, 0.84])],
  },
  inline6: {
    id: 'inline6',
    massKg: 1565,
    drive: 'RWD',
    drivenShare: 0.5,
    heightShare: 0.18,
    tyre: [255, 40, 18],
    grip: 1.2,
    dragAreaM2: 0.68,
    launchRpm: 4500,
    gearboxes: [
      gearbox('manual6', 3.62, [4.23, 2.53, 1.67, 1.23, 1, 0.83]),
      ...alternatives(4.2, 4.1, 3.15, 4.4),
    ],
  },
  flat4: {
    id: 'flat4',
    massKg: 1328,
    drive: 'RWD',
    drivenShare: 0.47,
    heightShare: 0.18,
    tyre: [215, 45, 17],
    grip: 1.2,
    dragAreaM2: 0.58,
    launchRpm: 5800,
    gearboxes: [gearbox('manual6', 4.1, [3.626, 2.188, 1.541, 1.213, 1, 0.767])],
  },
  v8cross: {
    id: 'v8cross',
    massKg: 1534,
    drive: 'RWD',
    drivenShare: 0.49,
    heightShare: 0.17,
    tyre: [285, 35, 19],
    grip: 1.06,
    dragAreaM2: 0.59,
    launchRpm: 3500,
    gearboxes: [
      gearbox('manual6', 3.42, [2.66, 1.78, 1.3, 1, 0.74, 0.5]),
      ...alternatives(3.0, 2.9, 2.41, 3.15),
    ],
  },
  v8flat: {
    id: 'v8flat',
    massKg: 1560,
    drive: 'RWD',
    drivenShare: 0.58,
    heightShare: 0.17,
    tyre: [295, 35, 20],
    grip: 1.24,
    dragAreaM2: 0.72,
    launchRpm: 5000,
    gearboxes: [gearbox('dct7', 5.14, [3.077, 2.185, 1.626, 1.286, 1.028, 0.839, 0.693])],
  },
  v10: {
    id: 'v10',
    massKg: 1640,
    drive: 'RWD',
    drivenShare: 0.52,
    heightShare: 0.17,
    tyre: [305, 30, 20],
    grip: 1.17,
    dragAreaM2: 0.8,
    launchRpm: 5000,
    gearboxes: [gearbox('seq6', 3.42, [3.231, 2.188, 1.609, 1.233, 0.97, 0.795])],
  },
  v12: {
    id: 'v12',
    massKg: 1925,
    drive: 'AWD',
    drivenShare: 1,
    heightShare: 0.17,
    tyre: [335, 30, 20],
    grip: 1.1,
    dragAreaM2: 0.95,
    launchRpm: 5500,
    gearboxes: [gearbox('dct7', 3.55, [3.909, 2.438, 1.81, 1.458, 1.185, 0.967, 0.844])],
  },
  v16: {
    id: 'v16',
    massKg: 1775,
    drive: 'RWD',
    drivenShare: 0.6,
    heightShare: 0.17,
    tyre: [335, 35, 17],
    grip: 1.15,
    dragAreaM2: 0.8,
    launchRpm: 3500,
    gearboxes: [gearbox('auto8', 3.3, EIGHT_SPEED)],
  },
};

/** A car's gearbox of this type, or the one it comes with if it has none such. */
export function gearboxOf(carId: CarEngineId, type?: GearboxType): Gearbox {
  const { gearboxes } = CARS[carId];
  return gearboxes.find((box) => box.type === type) ?? gearboxes[0];
}

/** A loaded tyre rolls about 3% less far than its size says. */
export function wheelRadiusM({ tyre: [widthMm, profile, rimIn] }: Car): number {
  return (0.97 * (12.7 * rimIn + (widthMm * profile) / 100)) / 1000;
}

/** The DCT and the automatic have no gears to select by hand, and no clutch pedal. */
export const shiftsItself = (type: GearboxType): boolean => type === 'dct7' || type === 'auto8';

export const hasGate = (type: GearboxType): boolean => type === 'manual5' || type === 'manual6';

/** The last slot of the gear lever: drive, or the top gear. */
export const highestSlot = ({ type, ratios }: Gearbox): number => (shiftsItself(type) ? 1 : ratios.length);
