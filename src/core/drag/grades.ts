import { wheelRadiusM } from '@/core/catalog/cars/cars';
import type { Car, Gearbox } from '@/core/catalog/cars/schema';
import { along, type Pairs } from '@/core/curves';

export const GRADES = ['early', 'good', 'late'] as const;
export type Grade = (typeof GRADES)[number];

/** A shift is good within this share of the optimal speed. */
export const GOOD_WITHIN = 0.03;
const SEARCH_STEP_RPM = 10;

export function gradeShift(rpm: number, optimalRpm: number): Grade {
  const error = rpm - optimalRpm;
  if (Math.abs(error) <= GOOD_WITHIN * optimalRpm + 1e-9) return 'good';
  return error < 0 ? 'early' : 'late';
}

/**
 * For each gear but the top, the engine speed from which the next gear gives more force at the wheels,
 * or the redline if it never does. `torque` is the full-throttle curve, which ends at the redline.
 */
export function optimalShiftRpms(torque: Pairs, ratios: readonly number[]): number[] {
  const [redlineRpm] = torque[torque.length - 1];
  return ratios.slice(1).map((nextRatio, i) => {
    const step = nextRatio / ratios[i];
    const nextIsBetter = (rpm: number): boolean => step * along(torque, step * rpm) > along(torque, rpm);
    let rpm = redlineRpm;
    while (rpm > 0 && nextIsBetter(rpm - SEARCH_STEP_RPM)) rpm -= SEARCH_STEP_RPM;
    return rpm;
  });
}

/** For each gear, the force at the wheels in newtons, before losses, against the road speed in km/h. */
export function wheelForces(torque: Pairs, car: Car, gearbox: Gearbox): Pairs[] {
  return gearbox.ratios.map((ratio) => {
    const perM = (ratio * gearbox.finalDrive) / wheelRadiusM(car);
    return torque.map(([rpm, torqueNm]) => [(0.12 * Math.PI * rpm) / perM, torqueNm * perM]);
  });
}
