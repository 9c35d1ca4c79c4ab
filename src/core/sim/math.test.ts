import * as fc from 'fast-check';

import { cos, exp, log, pow, sin, wrap } from './math';
import { Random } from './random';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const holds = <T>(property: fc.IProperty<T>) => fc.assert(property, { seed: 1, numRuns: 2000 });

test('sine and cosine match the platform’s', () => {
  holds(
    fc.property(between(-1000, 1000), (x) => {
      expect(sin(x)).toBeCloseTo(Math.sin(x), 10);
      expect(cos(x)).toBeCloseTo(Math.cos(x), 10);
    }),
  );
});

test('exponentials, logarithms and powers match the platform’s', () => {
  holds(fc.property(between(-600, 600), (x) => expect(exp(x) / Math.exp(x)).toBeCloseTo(1, 10)));
  holds(fc.property(between(1e-200, 1e200), (x) => expect(log(x)).toBeCloseTo(Math.log(x), 10)));
  holds(
    fc.property(between(1e-3, 1e7), between(-4, 4), (x, y) => expect(pow(x, y) / x ** y).toBeCloseTo(1, 9)),
  );
});

test('wrap stays below its period', () => {
  holds(fc.property(between(-1e6, 1e6), (x) => wrap(x, 720) >= 0 && wrap(x, 720) < 720));
});

test('bell has zero mean and unit variance, and streams are uncorrelated', () => {
  const [a, b] = [new Random(7, 0), new Random(7, 1)];
  const pairs = Array.from({ length: 100_000 }, () => [a.bell(), b.bell()]);
  const mean = (term: (pair: number[]) => number) =>
    pairs.reduce((sum, pair) => sum + term(pair), 0) / pairs.length;
  expect(Math.abs(mean(([x]) => x))).toBeLessThan(0.01);
  expect(mean(([x]) => x * x)).toBeCloseTo(1, 1);
  expect(Math.abs(mean(([x, y]) => x * y))).toBeLessThan(0.01);
});
