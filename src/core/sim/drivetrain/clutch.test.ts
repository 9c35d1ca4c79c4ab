import { Shaft } from '../shaft';
import { Clutch } from './clutch';

test('a slipping clutch keeps the momentum, and turns the lost energy into heat', () => {
  const input = Object.assign(new Shaft(), { inertiaKgM2: 0.2, speedRadS: 400 });
  const output = Object.assign(new Shaft(), { inertiaKgM2: 120 });
  const clutch = Object.assign(new Clutch(), { capacityNm: 60 });
  for (let step = 0; step < 6000; step++) clutch.grip(input, output, 12);
  const reflectedKgM2 = 120 / 144;
  expect(input.speedRadS).toBeCloseTo((0.2 * 400) / (0.2 + reflectedKgM2), 6);
  expect(clutch.slipRadS).toBe(0);
  const lostJ = 0.5 * 0.2 * 400 ** 2 - 0.5 * (0.2 + reflectedKgM2) * input.speedRadS ** 2;
  expect(clutch.heatJ / lostJ).toBeCloseTo(1, 2);
});
