import { Control, CONTROL_COUNT } from './controls';
import { EVENTS_SECTION, FOCUS_SECTION, PASS_TRACE_SECTION, Snap, SNAPSHOT_LENGTH } from './snapshot/common';
import { DriveSnap } from './snapshot/drive';
import { EVENT_SLOTS, EVENT_STRIDE } from './snapshot/events';
import * as pass from './snapshot/pass';
import * as piston from './snapshot/piston';
import { RadialSnap } from './snapshot/radial';
import { Station, STATION_READINGS, TurbofanSnap } from './snapshot/turbofan';

const members = (fields: object) => Object.values(fields).filter((value) => typeof value === 'number');
const span = (start: number, length: number) => Array.from({ length }, (_, i) => start + i);

test('no two readings share a place in the snapshot', () => {
  const fixed = [
    ...[Snap, piston.PistonSnap, DriveSnap, TurbofanSnap, RadialSnap, pass.PassSnap].flatMap(members),
    ...span(EVENTS_SECTION, EVENT_SLOTS * EVENT_STRIDE),
    ...span(piston.CYLINDER_READINGS, piston.MAX_CYLINDERS * piston.CYLINDER_STRIDE),
    ...span(STATION_READINGS, 2 * members(Station).length),
    ...span(pass.SPEED_SPLITS, pass.SPEED_SPLIT_COUNT),
    ...span(pass.PASS_SHIFTS, pass.MAX_SHIFTS * pass.SHIFT_STRIDE),
  ];
  const all = [
    ...fixed,
    ...span(piston.PistonTrace.PressureBar, piston.CYCLE_BINS),
    ...span(piston.PistonTrace.BurntFraction, piston.CYCLE_BINS),
    ...span(piston.PistonTrace.HeaderKpa, piston.HEADER_BINS * piston.HEADER_POINTS),
    ...span(PASS_TRACE_SECTION, pass.MAX_TRACE_SAMPLES * pass.TRACE_STRIDE),
  ];
  expect(new Set(all).size).toBe(all.length);
  expect(Math.max(...fixed)).toBeLessThan(FOCUS_SECTION);
  expect(Math.max(...all)).toBeLessThan(SNAPSHOT_LENGTH);
});

test('every control fits in the controls block', () => {
  expect(Math.max(...members(Control), Control.FactoryShiftRpm + 7)).toBeLessThan(CONTROL_COUNT);
});
