import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { outcome, type Run, type Times } from '@/core/drag/run';
import { formatFigure, formatQuantity, unitSymbol, type UnitSystem } from '@/core/units';

import { eventName } from './names';

/** What a slip says, for printing and for speaking. */
export interface SlipLines {
  heading: string[];
  /** A name and then each lane's figure. The first row names the lanes, and the last is the time. */
  splits: string[][];
  verdicts: string[];
  shifts: string[][];
}

export const slipDate = ({ startedAt }: Run): string => dayjs(startedAt).format('YYYY-MM-DD HH:mm');

export function slipLines(t: TFunction, run: Run, isBest: boolean, units: UnitSystem): SlipLines {
  const lanes: (Times | undefined)[] = [run, run.opponent];
  const row = (
    name: string,
    read: (times: Times) => number | null | undefined,
    format = (seconds: number): string => seconds.toFixed(3),
  ): string[] => [
    name,
    ...lanes.map((times) => {
      const value = times && read(times);
      return typeof value === 'number' ? format(value) : '--';
    }),
  ];
  const speed = (kmh: number): string => formatFigure('speedKmh', kmh, units, 2);
  const perHour = unitSymbol('speedKmh', units);
  const mark = (metres: number): string => formatQuantity('distanceM', metres, units);
  const between =
    run.event === 'quarter'
      ? [
          row(mark(18.288), (times) => times.sixtyFtS),
          row(mark(100.584), ({ splits }) => splits.threeThirtyFtS),
          row('1/8', ({ splits }) => splits.eighthS),
          row(`1/8 ${perHour}`, ({ splits }) => splits.eighthSpeedKmh, speed),
          row(mark(304.8), ({ splits }) => splits.thousandFtS),
          row(`${t('slips.trap')} ${perHour}`, (times) => times.trapSpeedKmh, speed),
        ]
      : ([20, 40, 60, 80] as const).map((kmh) =>
          row(formatQuantity('speedKmh', kmh, units), ({ splits }) => splits[`to${kmh}KmhS`]),
        );
  const race = outcome(run);
  return {
    heading: [
      eventName(t, run.event, units, ' / '),
      `${t(`engines.name.${run.engineId}`)} / ${t(`engines.gearbox.${run.gearboxId}`)}`,
      slipDate(run),
    ],
    splits: [
      ['', t('strip.lane.you'), t(`strip.lane.${run.opponent?.kind ?? 'none'}`)],
      row(t('slips.reaction'), (times) => times.reactionS),
      ...between,
      row(t('slips.elapsed'), (times) => times.elapsedS),
    ],
    verdicts: [
      run.foul && t('slips.foul'),
      race &&
        (race.marginS === null
          ? t('slips.lostByFoul')
          : t(`slips.${race.result}`, { margin: race.marginS.toFixed(3) })),
      isBest && t('slips.best'),
    ].filter((verdict) => typeof verdict === 'string'),
    shifts: [
      [t('slips.shift'), 'RPM', t('slips.optimal'), t('slips.gradeLabel')],
      ...run.shifts.map(({ gear, rpm, optimalRpm, grade }) => [
        `${gear}>${gear + 1}`,
        String(rpm),
        String(optimalRpm),
        t(`strip.grade.${grade}`),
      ]),
    ],
  };
}

export const spokenSlip = ({ heading, splits, verdicts, shifts }: SlipLines): string =>
  [...heading, ...verdicts, ...[...splits, ...shifts].map((cells) => cells.join(' '))].join('. ');
