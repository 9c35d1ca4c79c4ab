import { inflow, outflow } from './orifice';

const AREA_M2 = 5e-4;
const RT = 287 * 900;
const GAMMA = 1.33;

/** St Venant and Wantzel's isentropic nozzle. */
function nozzleKgS(upstreamPa: number, downstreamPa: number) {
  const ratio = Math.max(downstreamPa / upstreamPa, (2 / (GAMMA + 1)) ** (GAMMA / (GAMMA - 1)));
  const flux = ((2 * GAMMA) / (GAMMA - 1)) * (ratio ** (2 / GAMMA) - ratio ** ((GAMMA + 1) / GAMMA));
  return AREA_M2 * upstreamPa * Math.sqrt(flux / RT);
}

describe.each([0, 5e5, 1e7])('with a pipe of impedance %d', (impedance) => {
  test.each([1.01, 1.3, 1.8, 2.5, 8])(
    'flow at a pressure ratio of %f obeys the nozzle and the pipe at once',
    (ratio) => {
      const drivePa = (ratio - 1) * 1e5;
      const out = outflow(AREA_M2, RT, ratio * 1e5, drivePa, impedance);
      expect(Math.abs(out / nozzleKgS(ratio * 1e5, 1e5 + impedance * out) - 1)).toBeLessThan(0.01);
      const into = inflow(AREA_M2, RT, 1e5, drivePa, impedance);
      expect(Math.abs(into / nozzleKgS(ratio * 1e5 - impedance * into, 1e5) - 1)).toBeLessThan(0.01);
    },
  );
});

test('a shut valve passes nothing', () => {
  expect(outflow(0, RT, 5e5, 4e5, 5e5)).toBe(0);
  expect(inflow(0, RT, 1e5, 1e4, 5e5)).toBe(0);
});
