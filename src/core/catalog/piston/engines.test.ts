import { createRig } from '@test/rig';

import { curvePeaks, heldAt, idleSettlingS, imbalance, torqueChange } from '@/core/run/piston-checks';
import { pistonDyno } from '@/core/run/piston-dyno';

import { CAR_ENGINE_IDS } from '../ids';
import { CAR_ENGINES } from './engines';
import { overrideEngine } from '../override';
import { ENGINE_REFERENCES } from './reference';
import { carEngineSchema } from './schema';
import { UNFITTED_ENGINES } from './unfitted';

const error = (value: number, reference: number) => Math.abs(value / reference - 1);

describe.each(CAR_ENGINE_IDS)('%s', (id) => {
  const engine = CAR_ENGINES[id];
  const { torqueNm, powerKw } = ENGINE_REFERENCES[id];

  test('is a valid definition', () => {
    expect(carEngineSchema.parse(engine)).toEqual(engine);
  });

  test("makes the real engine's torque and power, at a real pressure and fuel consumption", () => {
    const { points } = pistonDyno(createRig, engine);
    const { torque, power, leastFuelGKwh } = curvePeaks(points);
    expect(points[0].rpm).toBeLessThan(1.5 * engine.idleRpm);
    expect(points.at(-1)?.rpm).toBe(engine.redlineRpm);
    expect(error(torque.torqueNm, torqueNm.value)).toBeLessThan(0.05);
    expect(error(torque.rpm, torqueNm.rpm)).toBeLessThan(0.15);
    expect(error(power.powerKw, powerKw.value)).toBeLessThan(0.05);
    expect(error(power.rpm, powerKw.rpm)).toBeLessThan(0.1);
    expect(torque.peakPressureBar).toBeGreaterThan(45);
    expect(torque.peakPressureBar).toBeLessThan(115);
    expect(leastFuelGKwh).toBeGreaterThan(210);
    expect(leastFuelGKwh).toBeLessThan(310);
  });

  test.each([1, 2, 3])('idles within 5% of its target 4 s after START, with seed %i', (seed) => {
    expect(idleSettlingS(createRig, engine, seed)).toBeLessThan(4);
  });

  test.each([1, 0.4])('balances mass and energy at throttle %f', (throttle) => {
    const { mass, energy } = imbalance(heldAt(createRig, engine, torqueNm.rpm, throttle));
    expect(Math.abs(mass)).toBeLessThan(0.01);
    expect(Math.abs(energy)).toBeLessThan(0.01);
  });

  test('makes the same torque at its redline with half the step', () => {
    const change = torqueChange(createRig, engine, { substeps: 2 }, engine.redlineRpm);
    expect(change).not.toBe(0);
    expect(Math.abs(change)).toBeLessThan(0.01);
  });

  test('gains 1–4% of torque from one more point of compression', () => {
    const gain = torqueChange(
      createRig,
      engine,
      { compressionRatio: engine.compressionRatio + 1 },
      torqueNm.rpm,
    );
    expect(gain).toBeGreaterThan(0.01);
    expect(gain).toBeLessThan(0.04);
  });
});

test('predicts the peak torque of real engines that it was not calibrated to', () => {
  const errors = UNFITTED_ENGINES.map(({ nearest, changes, torqueNm }) => {
    const { points } = pistonDyno(createRig, overrideEngine(CAR_ENGINES[nearest], changes));
    return error(curvePeaks(points).torque.torqueNm, torqueNm);
  }).sort((a, b) => a - b);
  expect(errors.at(-1)).toBeLessThan(0.15);
  expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.07);
});
