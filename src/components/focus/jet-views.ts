import type { Layers } from '@/components/frames/drawing';
import { STATION_NAMES } from '@/core/instruments/data';
import { ZERO_CELSIUS_K } from '@/core/sim/atmosphere';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { STATION_READINGS, TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { formatQuantity } from '@/core/units';
import { series } from '@/ui/draw/dial';
import { color } from '@/ui/tokens';

import { TITLE, type ViewContext } from './piston-views';

const FIGURE = { font: 'bold', align: 1 } as const;
const MOST_KPA = 3400;
const MOST_K = 2200;
const SHOWN_M = 6;

/** Pressure and temperature at each station, from the inlet to the nozzle. */
export function stations({ t, size: { width, height }, units }: ViewContext<unknown>): Layers {
  const y = (i: number): number => ((i + 0.5) * height) / STATION_NAMES.length;
  const bar = width - 200;
  return {
    face: (pen) =>
      STATION_NAMES.forEach((name, i) => pen.text(t(`data.${name}`), 12, y(i), 12, color.dim, TITLE)),
    live: (pen, { snapshot }) =>
      STATION_NAMES.forEach((_, i) => {
        const [kpa, kelvin] = snapshot.subarray(STATION_READINGS + 2 * i);
        pen.rect(112, y(i) - 11, (bar * kpa) / MOST_KPA, 9, color.data, 2);
        pen.rect(112, y(i) + 2, (bar * kelvin) / MOST_K, 9, color.accent, 2);
        pen.text(formatQuantity('pressureKpa', kpa, units), width - 12, y(i) - 7, 12, color.data, FIGURE);
        pen.text(
          formatQuantity('temperatureC', kelvin - ZERO_CELSIUS_K, units),
          width - 12,
          y(i) + 7,
          12,
          color.accent,
          FIGURE,
        );
      }),
    signature: ({ snapshot }) =>
      `${snapshot[TurbofanSnap.N2Pct].toFixed(2)},${snapshot[TurbofanSnap.JetTemperatureK].toFixed()}`,
  };
}

/** The jet to scale, with a diamond for each shock cell. */
export function jet({ t, size: { width, height }, units }: ViewContext<unknown>): Layers {
  const perM = (width - 50) / SHOWN_M;
  const axisY = 0.3 * height;
  const rows: [string, (snapshot: Float64Array) => string][] = [
    [
      t('focus.velocity'),
      (snapshot) => formatQuantity('velocityMS', snapshot[TurbofanSnap.JetVelocityMS], units),
    ],
    [
      t('data.exhaust'),
      (snapshot) =>
        formatQuantity('temperatureC', snapshot[TurbofanSnap.JetTemperatureK] - ZERO_CELSIUS_K, units),
    ],
    [t('data.nozzleRatio'), (snapshot) => snapshot[TurbofanSnap.NozzlePR].toFixed(2)],
    [
      t('focus.shockCells'),
      (snapshot) =>
        snapshot[TurbofanSnap.ShockCellM] > 0
          ? formatQuantity('distanceM', snapshot[TurbofanSnap.ShockCellM], units, 2)
          : t('focus.noShocks'),
    ],
    [t('data.thrust'), (snapshot) => formatQuantity('forceN', snapshot[Snap.ThrustN], units)],
  ];
  const rowY = (i: number): number => height * (0.6 + 0.085 * i);
  return {
    face: (pen) => rows.forEach(([name], i) => pen.text(name, 12, rowY(i), 14, color.dim, TITLE)),
    live(pen, { snapshot }) {
      const radius = (perM * snapshot[TurbofanSnap.NozzleDiameterM]) / 2;
      const cell = perM * snapshot[TurbofanSnap.ShockCellM];
      const reach = Math.min(snapshot[TurbofanSnap.JetVelocityMS] / 700, 1) * SHOWN_M * perM;
      const ink = snapshot[TurbofanSnap.AbLit] === 1 ? color.accent : color.data;
      for (const share of series(0.1, 1, 0.1))
        pen.rect(40, axisY - radius, share * reach, 2 * radius, `${ink}14`, radius / 2);
      for (const side of [-1, 1]) {
        pen.line(4, axisY + side * 0.5 * perM, 40, axisY + side * radius, '#A9B0B9', 4);
        if (cell > 2)
          pen.polyline(
            series(0, Math.floor((2 * reach) / cell), 1).map((half) => ({
              x: 40 + (half * cell) / 2,
              y: axisY + (half % 2 === 0 ? side * radius * (1 - (half * cell) / (3 * reach)) : 0),
            })),
            color.text,
            1.4,
          );
      }
      rows.forEach(([, read], i) => pen.text(read(snapshot), width - 12, rowY(i), 14, color.text, FIGURE));
    },
    signature: ({ snapshot }) => snapshot[TurbofanSnap.JetVelocityMS].toFixed(1),
  };
}
