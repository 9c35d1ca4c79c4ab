import type { TFunction } from 'i18next';

import { CARS, gearboxOf } from '@/core/catalog/cars/cars';
import { along } from '@/core/curves';
import { optimalShiftRpms, wheelForces } from '@/core/drag/grades';
import type { Run } from '@/core/drag/run';
import type { TraceSample } from '@/core/drag/trace';
import { FIGURES } from '@/core/figures';
import { convert, unitSymbol, type UnitSystem } from '@/core/units';
import { Chart, roundAxis } from '@/ui/draw/chart';
import { series } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';
import type { Size } from '@/ui/layout';

import type { SlipLines } from './slip-lines';

export interface Ticket extends Size {
  draw(pen: Pen): void;
}

const WIDTH = 320;
const [PAPER, INK, FAINT, RULE, RED] = ['#F3EFE4', '#1D1B18', '#5F5A50', '#CFC9BA', '#B3260F'];
const LINE = 19;
const CHART_HEIGHT = 140;
const CAPTION = { font: 'bold', align: 0 } as const;

function passChart(pen: Pen, t: TFunction, run: Run, trace: TraceSample[], units: UnitSystem): void {
  const speeds = trace.map(
    ({ t: seconds, speedKmh }) => [seconds, convert('speedKmh', speedKmh, units)] as const,
  );
  const time = {
    most: run.elapsedS,
    marks: series(0, run.elapsedS, run.elapsedS > 20 ? 10 : run.elapsedS > 7 ? 2 : 1),
  };
  const chart = new Chart([44, 20, 242, 96], time, roundAxis(Math.max(...speeds.map(([, speed]) => speed))));
  const revs = roundAxis(Math.max(...trace.map(({ rpm }) => rpm)));
  const revChart = new Chart([44, 20, 242, 96], time, revs);
  pen.text(t('slips.speedChart', { unit: unitSymbol('speedKmh', units) }), 18, 6, 10, INK, CAPTION);
  pen.text('rpm ×1000', WIDTH - 18, 6, 10, RED, { ...CAPTION, align: 1 });
  chart.grid(pen, RULE, FAINT);
  for (const mark of revs.marks) pen.text(String(mark / 1000), 290, revChart.y(mark), 9, RED, CAPTION);
  revChart.plot(
    pen,
    trace.map(({ t: seconds, rpm }) => [seconds, rpm]),
    RED,
    1,
  );
  chart.plot(pen, speeds, INK, 2);
}

/** Each gear's force at the wheels. A gear is worth holding for as long as its line is the highest. */
function forceChart(pen: Pen, t: TFunction, run: Run, units: UnitSystem): void {
  const { torque } = FIGURES[run.engineId];
  const gearbox = gearboxOf(run.engineId, run.gearboxId);
  const shown = Math.max(...run.shifts.map(({ gear }) => gear + 1), 2);
  const gears = wheelForces(torque, CARS[run.engineId], gearbox)
    .slice(0, shown)
    .map((points) =>
      points.map(
        ([kmh, forceN]) => [convert('speedKmh', kmh, units), convert('forceN', forceN, units)] as const,
      ),
    );
  const chart = new Chart(
    [44, 20, 242, 96],
    roundAxis(gears[shown - 1].at(-1)![0]),
    roundAxis(Math.max(...gears[0].map(([, force]) => force))),
  );
  const mark = (gear: number, rpm: number): [number, number] => {
    const speed = (gears[gear - 1][0][0] * rpm) / torque[0][0];
    return [chart.x(speed), chart.y(along(gears[gear - 1], speed))];
  };
  pen.text(
    t('slips.forceChart', { force: unitSymbol('forceN', units), speed: unitSymbol('speedKmh', units) }),
    18,
    6,
    10,
    INK,
    CAPTION,
  );
  chart.grid(pen, RULE, FAINT);
  gears.forEach((points, i) => {
    const [x, y] = mark(i + 1, 0.72 * torque.at(-1)![0]);
    chart.plot(pen, points, INK, 1.3);
    pen.text(String(i + 1), x, y - 7, 9, INK, { font: 'bold' });
  });
  optimalShiftRpms(torque, gearbox.ratios)
    .slice(0, shown - 1)
    .forEach((rpm, i) => pen.circle(...mark(i + 1, rpm), 4.5, INK, 1));
  for (const { gear, rpm } of run.shifts) pen.circle(...mark(gear, rpm), 2.6, RED);
  pen.circle(50, 141, 4.5, INK, 1);
  pen.text(t('slips.optimalShift'), 59, 141, 10, FAINT, CAPTION);
  pen.circle(170, 141, 2.6, RED);
  pen.text(t('slips.yourShift'), 178, 141, 10, FAINT, CAPTION);
}

/** The printed slip, as a stack of blocks. */
export function ticket(
  t: TFunction,
  run: Run,
  lines: SlipLines,
  trace: TraceSample[] | undefined,
  units: UnitSystem,
): Ticket {
  type Block = [height: number, draw: (pen: Pen) => void];
  const centred = (text: string, size: number, ink = INK): Block => [
    size + 7,
    (pen) => pen.text(text, WIDTH / 2, size / 2, size, ink, { font: size > 11 ? 'monoBold' : 'mono' }),
  ];
  const cells = (edges: number[], texts: string[], strong: boolean): Block => [
    LINE,
    (pen) =>
      texts.forEach((text, i) =>
        pen.text(text, edges[i], 6, 13, INK, { font: strong ? 'monoBold' : 'mono', align: i === 0 ? 0 : 1 }),
      ),
  ];
  const rule: Block = [
    14,
    (pen) => series(18, WIDTH - 22, 7).forEach((x) => pen.line(x, 3, x + 4, 3, FAINT, 1)),
  ];
  const [event, ...details] = lines.heading;
  const blocks: Block[] = [
    centred(event, 16),
    ...details.map((text) => centred(text, 11, FAINT)),
    rule,
    ...lines.splits.map((texts, i) => cells([18, 214, 302], texts, i === 0 || i === lines.splits.length - 1)),
    rule,
    ...lines.verdicts.map((text) => centred(text, 15, run.foul ? RED : INK)),
    ...(lines.verdicts.length > 0 ? [rule] : []),
    ...(run.shifts.length > 0
      ? [...lines.shifts.map((texts, i) => cells([18, 140, 226, 302], texts, i === 0)), rule]
      : []),
    ...(trace ? [[CHART_HEIGHT, (pen) => passChart(pen, t, run, trace, units)] satisfies Block] : []),
    [CHART_HEIGHT + 14, (pen) => forceChart(pen, t, run, units)],
  ];
  const height = blocks.reduce((sum, [blockHeight]) => sum + blockHeight, 38);
  return {
    width: WIDTH,
    height,
    draw(pen) {
      pen.rect(0, 4, WIDTH, height - 8, PAPER);
      for (const x of series(4, WIDTH, 8))
        for (const y of [4, height - 4]) pen.at(x, y, () => pen.shape('M-4 0L0-4L4 0L0 4Z', PAPER));
      let y = 24;
      for (const [blockHeight, draw] of blocks) {
        pen.at(0, y, () => draw(pen));
        y += blockHeight;
      }
    },
  };
}
