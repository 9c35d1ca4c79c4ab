import type { CarEngineId } from '@/core/catalog/ids';

/** Magazine tests of the cars that these are modelled on, with 0.3 s of rollout added back. They are second-hand. */
export const QUARTER_MILES: Partial<Record<CarEngineId, { elapsedS: number; trapSpeedKmh: number }>> = {
  inline4: { elapsedS: 14.7, trapSpeedKmh: 158 },
  inline6: { elapsedS: 13.4, trapSpeedKmh: 172 },
  flat4: { elapsedS: 15.1, trapSpeedKmh: 151 },
  v8cross: { elapsedS: 13.1, trapSpeedKmh: 187 },
  v8flat: { elapsedS: 11.3, trapSpeedKmh: 216 },
  v10: { elapsedS: 12.1, trapSpeedKmh: 200 },
  v12: { elapsedS: 10.9, trapSpeedKmh: 216 },
};

/** Ranges round the makers' claims, in seconds. */
export const TIMES_TO_100: Partial<Record<CarEngineId, [least: number, most: number]>> = {
  inline3: [11.5, 15.5],
  inline5: [7.3, 9.3],
};
