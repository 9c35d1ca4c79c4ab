import { BLOCK_STEPS } from '../piston/interval';
import { MidPipe } from './mid-pipe';

const PERIOD_STEPS = 120;

/** The amplitudes of a 200 Hz wave and of its second harmonic, after two metres. */
function harmonics(amplitudePa: number) {
  const pipe = new MidPipe(2);
  const samples: number[] = [];
  while (samples.length < 3 * PERIOD_STEPS) {
    const block = Float64Array.from(
      { length: BLOCK_STEPS },
      (_, i) => amplitudePa * Math.sin((2 * Math.PI * (samples.length + i)) / PERIOD_STEPS),
    );
    pipe.steepen(block);
    samples.push(...block);
  }
  const part = (order: number, wave: typeof Math.sin) =>
    samples
      .slice(-PERIOD_STEPS)
      .reduce((sum, sample, i) => sum + sample * wave((2 * Math.PI * order * i) / PERIOD_STEPS), 0);
  return [1, 2].map((order) => (2 * Math.hypot(part(order, Math.sin), part(order, Math.cos))) / PERIOD_STEPS);
}

test.each([100, 1000])(
  "a weak wave of %i Pa gains the second harmonic of Fubini's solution",
  (amplitudePa) => {
    const [first, second] = harmonics(amplitudePa);
    const shockM = (101325 * 590) / (0.87 * 2 * Math.PI * 200 * amplitudePa);
    expect(first / amplitudePa).toBeCloseTo(1, 1);
    expect(second / amplitudePa / (0.5 * (2 / shockM))).toBeCloseTo(1, 1);
  },
);

test('the catalyst holds back a wave of any strength', () => {
  expect(harmonics(1e7)[0]).toBeLessThan(25_000);
});
