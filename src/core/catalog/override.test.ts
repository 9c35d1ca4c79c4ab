import { rig } from '@test/rig';

import { Snap } from '@/core/sim/blocks/snapshot/common';

import { ENGINES } from './engines';
import { overrideEngine, OverrideError } from './override';

const { inline4, v8cross, vtwin45 } = ENGINES;

test('a new firing order moves the firing angles with it', () => {
  const { crankAngles } = overrideEngine(v8cross, { firingOrder: [1, 5, 4, 8, 6, 3, 7, 2] });
  expect(crankAngles).toEqual([0, 630, 450, 180, 90, 360, 540, 270]);
});

test('new firing angles give the firing order', () => {
  expect(overrideEngine(inline4, { crankAngles: [0, 180, 540, 360] }).firingOrder).toEqual([1, 2, 4, 3]);
});

test('an uneven crank stays uneven when something else changes', () => {
  expect(overrideEngine(vtwin45, { boreMm: 100 })).toEqual({ ...vtwin45, boreMm: 100 });
});

test('a new stroke keeps the rod ratio, unless the rod is given too', () => {
  expect(overrideEngine(inline4, { strokeMm: 42 }).rodMm).toBeCloseTo(76.5);
  expect(overrideEngine(inline4, { strokeMm: 90, rodMm: 150 }).rodMm).toBe(150);
});

test('a new manifold regroups the primaries', () => {
  expect(overrideEngine(inline4, { manifold: 'dual' }).collectors).toEqual([
    [1, 4],
    [3, 2],
  ]);
  expect(overrideEngine(v8cross, { collectors: [] }).manifold).toBe('stacks');
});

test.each([
  [inline4, { cylinders: 6 }],
  [inline4, { cylinders: 2 }],
  [v8cross, { cylinders: 6, firingOrder: [1, 6, 5, 4, 3, 2] }],
  [v8cross, { cylinders: 12 }],
  [inline4, { idleRpm: 1200, redlineRpm: 6000 }],
  [inline4, { idleRpm: 600, boreMm: 70, strokeMm: 70 }],
])('an engine with other proportions still starts and idles (%#)', (engine, changes) => {
  const changed = overrideEngine(engine, changes);
  const rpm = rig(changed).start().advance(5).mean(Snap.Rpm, 1);
  expect(Math.abs(rpm / changed.idleRpm - 1)).toBeLessThan(0.05);
});

test.each([
  [{ boreMm: 5 }, 'boreMm: must be a number from 50 to 160'],
  [{ boreMm: 'wide' }, 'boreMm: must be a number from 50 to 160'],
  [{ cylinders: 2.5 }, 'cylinders: must be a whole number from 2 to 16'],
  [{ cylinders: 1e9 }, 'cylinders: must be a whole number from 2 to 16'],
  [{ bore: 90 }, 'bore: inline4 has no such field'],
  [{ kind: 'radial' }, 'kind: cannot be changed'],
  [{ firingOrder: [1, 2, 3] }, 'firingOrder: must name each cylinder from 1 to 4 once'],
  [{ firingOrder: [1, 2, 2, 4] }, 'firingOrder: must name each cylinder from 1 to 4 once'],
  [{ crankAngles: [0, 180] }, 'crankAngles: must give an angle for each of 4 cylinders'],
  [
    { firingOrder: [1, 3, 4, 2], crankAngles: [0, 180, 360, 540] },
    'crankAngles: must rise in the order that firingOrder gives',
  ],
  [{ collectors: [[1, 2], [3]] }, 'collectors: must name each cylinder from 1 to 4 once'],
  [{ rodMm: 90 }, 'rodMm: must be 1.3 to 2.6 times strokeMm'],
  [{ redlineRpm: 2000 }, 'redlineRpm: must be at least 3 times idleRpm'],
])('%j is refused in one line that names the field', (changes, message) => {
  expect(() => overrideEngine(inline4, changes)).toThrow(new OverrideError(message));
});
