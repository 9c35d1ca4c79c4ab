import { formatQuantity } from './units';

test.each([
  ['speedKmh', 100, '62 mph'],
  ['distanceM', 402.336, '1320 ft'],
  ['lengthMm', 101.6, '4.00 in'],
  ['displacementL', 6.162, '376 cu in'],
  ['torqueNm', 574.9, '424 lb·ft'],
  ['powerKw', 320.7, '430 hp'],
  ['forceN', 116_990, '26300 lbf'],
  ['pressureKpa', 101.325, '14.7 psi'],
  ['temperatureC', 100, '212 °F'],
] as const)('%s %d reads %s in imperial units', (quantity, value, text) => {
  expect(formatQuantity(quantity, value, 'imperial')).toBe(text);
});

test('a small negative value reads as zero', () => {
  expect(formatQuantity('torqueNm', -0.2, 'metric')).toBe('0 N·m');
});
