import { PistonField } from '../blocks/definition/piston';
import { chamberAt, Column, tabulateChamber } from './geometry';

const [BORE_M, STROKE_M, ROD_M, COMPRESSION] = [0.146, 0.146, 0.3, 6];
const AREA_M2 = (Math.PI / 4) * BORE_M ** 2;
const DEGREES = Array.from({ length: 180 }, (_, i) => 2 * i - 180);

function volumes(linkPinM: number, axisDeg: number) {
  const definition = new Float64Array(128);
  definition[PistonField.BoreM] = BORE_M;
  definition[PistonField.StrokeM] = STROKE_M;
  definition[PistonField.RodM] = ROD_M;
  definition[PistonField.CompressionRatio] = COMPRESSION;
  definition[PistonField.LinkPinM] = linkPinM;
  const table = tabulateChamber(definition, (axisDeg * Math.PI) / 180);
  return DEGREES.map((angleDeg) => chamberAt(table, Column.VolumeM3, angleDeg));
}

test("a plain rod follows the slider-crank's closed form", () => {
  volumes(0, 0).forEach((volumeM3, i) => {
    const angle = (DEGREES[i] * Math.PI) / 180;
    const dropM =
      (STROKE_M / 2) * (1 - Math.cos(angle)) +
      ROD_M -
      Math.sqrt(ROD_M ** 2 - ((STROKE_M / 2) * Math.sin(angle)) ** 2);
    expect(volumeM3 / (AREA_M2 * (STROKE_M / (COMPRESSION - 1) + dropM))).toBeCloseTo(1, 3);
  });
});

test('link rods either side of the master reach top centre early and late, at the same compression', () => {
  const [right, left] = [volumes(0.065, 80), volumes(0.065, 280)];
  const topDeg = (curve: number[]) => DEGREES[curve.indexOf(Math.min(...curve))];
  expect(Math.abs(topDeg(right))).toBeGreaterThanOrEqual(2);
  expect(topDeg(left)).toBe(-topDeg(right));
  expect(Math.max(...right) / Math.min(...right)).toBeCloseTo(COMPRESSION, 6);
});
