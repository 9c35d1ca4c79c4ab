import { along } from '@/core/curves';
import {
  AIRLINER_LIMITS as LIMITS,
  AIRLINER_SCALES,
  type AirlinerGauge,
  type AirlinerInstruments,
} from '@/core/instruments/airliner';
import { blinksOff, type Lamp } from '@/core/instruments/gauge';
import { band, numerals, type Scale, series, ticks } from '@/ui/draw/dial';
import type { Pen } from '@/ui/draw/pen';

import type { Part, Topic } from './design';

const DAY = {
  normal: '#FFFFFF',
  amber: '#FFB000',
  red: '#FF2A1F',
  label: '#2BD7F0',
  green: '#2FF04A',
  sector: '#4B4F58',
  off: '#2B2E33',
};
const NIGHT = {
  normal: '#BFC2C6',
  amber: '#D09000',
  red: '#DD2419',
  label: '#1E9BAE',
  green: '#22B336',
  sector: '#2F3238',
  off: '#1B1D20',
};
const RADIUS = 54;
const speed: Scale = (value) => along(AIRLINER_SCALES.speed, value);
const heat: Scale = (value) => along(AIRLINER_SCALES.egt, value);

/** The symbols of the engine displays. Each method makes one part. */
export class AirlinerParts {
  private readonly ink: typeof DAY;

  constructor(
    private readonly panel: AirlinerInstruments,
    night: boolean,
  ) {
    this.ink = night ? NIGHT : DAY;
  }

  n1(): Part {
    const { ink, panel } = this;
    const { n1, n1Command, n1Rated } = panel.gauges;
    return this.dial('n1', 'N1', speed, LIMITS.n1, () => true, {
      live: (pen) => {
        ticks(pen, speed, series(10, 100, 10), RADIUS - 6, RADIUS, ink.normal, 1.6);
        numerals(pen, speed, series(0, 100, 20), RADIUS - 15, 11, ink.normal, 10);
        if (!panel.powered) return;
        pen.text(n1Rated.digits, 62, -48, 14, ink.green, { align: 1 });
        pen.ray(RADIUS, RADIUS + 8, speed(n1Rated.value + 2.5), ink.amber, 2);
        pen.at(0, 0, () => pen.shape('M0-55V-60L-4.5-68M0-60L4.5-68', ink.green, 1.8), speed(n1Rated.value));
        if (!panel.running) return;
        band(pen, speed, [n1.value, n1Command.value], RADIUS + 5, ink.normal, 2);
        pen.ray(RADIUS, RADIUS + 6, speed(n1Command.value), ink.normal, 2);
      },
    });
  }

  egt(): Part {
    const { ink, panel } = this;
    return this.dial('egt', 'EGT', heat, LIMITS.egt, () => panel.powered, {
      face: (pen) => {
        band(pen, heat, [LIMITS.egtAmber, LIMITS.egt], RADIUS, ink.amber, 2.6);
        pen.ray(RADIUS, RADIUS + 7, heat(LIMITS.egtAmber), ink.amber, 2);
      },
      live: (pen) => {
        if (!panel.running) pen.ray(RADIUS, RADIUS + 9, heat(LIMITS.egtStart), ink.red, 2.4);
        if (panel.alerts.engineFail.on) pen.text('ENG FAIL', 0, 22, 14, ink.amber);
      },
    });
  }

  n2(): Part {
    return this.dial('n2', 'N2', speed, LIMITS.n2, () => true, {});
  }

  alerts(): Part {
    const { ink, panel } = this;
    const alerts: [Lamp, string, string][] = [
      [panel.alerts.startValve, 'START VALVE', 'OPEN'],
      [panel.alerts.filterBypass, 'OIL FILTER', 'BYPASS'],
      [panel.alerts.lowOilPressure, 'LOW OIL', 'PRESSURE'],
    ];
    return {
      width: 186,
      height: 28,
      topic: 'alerts',
      spoken: () =>
        alerts
          .filter(([lamp]) => lamp.on)
          .map(([, ...words]) => words.join(' '))
          .join(', '),
      live: (pen) =>
        alerts.forEach(([lamp, first, second], i) => {
          const x = 63 * (i - 1);
          const lit = lamp.on && !blinksOff(lamp.litAtS, panel.timeS);
          pen.rect(x - 30, -12, 60, 24, lit ? ink.amber : ink.off, 0, lit ? 0 : 1);
          if (!lit) return;
          pen.text(first, x, -5, 8.4, '#000', { font: 'cockpitBold' });
          pen.text(second, x, 5.5, 8.4, '#000', { font: 'cockpitBold' });
        }),
    };
  }

  fuel(): Part {
    const { ink, panel } = this;
    const { fuelFlow, fuelUsed } = panel.gauges;
    const flow = (): string => (!panel.powered ? '' : panel.metering ? fuelFlow.digits : '0.00');
    return {
      width: 180,
      height: 44,
      topic: 'fuelFlow',
      spoken: () => flow() && `${flow()} t/h, ${fuelUsed.digits} kg`,
      face: (pen) => {
        pen.text('FF KG/H X1000', -44, -15, 9.5, ink.label);
        pen.text('USED KG', 48, -15, 9.5, ink.label);
      },
      live: (pen) => {
        this.box(pen, 'fuelFlow', flow(), -44, 7, 62, 17);
        this.box(pen, 'fuelUsed', panel.powered ? fuelUsed.digits : '', 48, 7, 62, 17);
      },
    };
  }

  oil(): Part {
    const { ink, panel } = this;
    const { oilPressure, oilTemperature, oilQuantity, n2 } = panel.gauges;
    return {
      width: 138,
      height: 104,
      topic: 'jetOil',
      spoken: () =>
        (panel.powered ? `${oilPressure.digits} psi, ${oilTemperature.digits} °C, ` : '') +
        `${oilQuantity.digits} %`,
      face: (pen) => {
        ['PRESS', 'TEMP', 'QTY %'].forEach((label, i) => {
          pen.text('OIL', 46 * (i - 1), -46, 9.5, ink.label);
          pen.text(label, 46 * (i - 1), -35, 9.5, ink.label);
        });
      },
      live: (pen) => {
        const amber = n2.value > LIMITS.oilAmberN2 ? LIMITS.oilPsiAmber : undefined;
        this.bar(pen, 'oilPressure', -46, 100, panel.powered, LIMITS.oilPsi, amber);
        this.bar(pen, 'oilTemperature', 0, 180, panel.powered, LIMITS.oilC, LIMITS.oilCAmber);
        this.box(pen, 'oilQuantity', oilQuantity.digits, 46, 40, 38, 15);
        if (oilQuantity.level !== 'normal') pen.text('LO', 46, 16, 13, ink.normal);
      },
    };
  }

  vibration(): Part {
    return {
      width: 44,
      height: 104,
      topic: 'vibration',
      spoken: () => this.panel.gauges.vibration.digits,
      face: (pen) => pen.text('VIB', 0, -35, 9.5, this.ink.label),
      live: (pen) => this.bar(pen, 'vibration', 0, 5, true),
    };
  }

  private dial(
    name: AirlinerGauge & Topic,
    label: string,
    scale: Scale,
    limit: number,
    reads: () => boolean,
    extra: Pick<Part, 'face' | 'live'>,
  ): Part {
    const { ink } = this;
    const gauge = this.panel.gauges[name];
    return {
      width: 150,
      height: 116,
      topic: name,
      spoken: () => (reads() ? `${gauge.digits} ${name === 'egt' ? '°C' : '%'}` : ''),
      face: (pen) => {
        band(pen, scale, [0, limit], RADIUS, ink.normal, 2);
        pen.ray(RADIUS - 1, RADIUS + 10, scale(limit), ink.red, 2.6);
        pen.text(label, 58, 48, 14, ink.label);
        extra.face?.(pen);
      },
      live: (pen) => {
        if (reads())
          pen.arc(
            RADIUS - 1,
            scale(0),
            scale(gauge.value),
            gauge.level === 'normal' ? ink.sector : `${ink[gauge.level]}A0`,
          );
        extra.live?.(pen);
        if (reads()) pen.ray(0, RADIUS, scale(gauge.value), ink[gauge.level], 2.8);
        this.box(pen, name, reads() ? gauge.digits : '', 31, -23, 70, 21);
      },
    };
  }

  private bar(
    pen: Pen,
    name: AirlinerGauge,
    x: number,
    most: number,
    reads: boolean,
    red?: number,
    amber?: number,
  ): void {
    const { ink } = this;
    const gauge = this.panel.gauges[name];
    const y = (value: number): number =>
      along(
        [
          [0, 24],
          [most, -24],
        ],
        value,
      );
    pen.line(x + 4, y(0), x + 4, y(most), ink.normal, 2);
    if (amber !== undefined) pen.line(x + 4, y(amber), x + 12, y(amber), ink.amber, 2);
    if (red !== undefined) pen.line(x + 3, y(red), x + 15, y(red), ink.red, 2.4);
    if (reads) pen.at(x + 3, y(gauge.value), () => pen.shape('M0 0L-12-5V5Z', ink[gauge.level]));
    this.box(pen, name, reads ? gauge.digits : '', x, 40, 38, 15);
  }

  private box(
    pen: Pen,
    name: AirlinerGauge,
    digits: string,
    x: number,
    y: number,
    width: number,
    size: number,
  ): void {
    const { ink, panel } = this;
    const { level, exceededAtS } = panel.gauges[name];
    const height = size + 7;
    const inverse = level !== 'normal' && (name === 'vibration' || name === 'oilQuantity');
    const secondary = level !== 'normal' && name !== 'n1' && name !== 'egt';
    const dark = secondary
      ? blinksOff(exceededAtS, panel.timeS)
      : name === 'egt' && panel.nearStartLimit && level === 'normal' && blinksOff(0, panel.timeS % 8);
    if (!dark)
      pen.rect(
        x - width / 2,
        y - height / 2,
        width,
        height,
        inverse ? ink.normal : panel.showsLatch(name) ? ink.red : ink[level],
        0,
        inverse ? 0 : 1.5,
      );
    pen.text(
      digits,
      x + width / 2 - 4,
      y,
      size,
      inverse && !dark ? '#000' : ink[inverse ? 'normal' : level],
      { align: 1 },
    );
  }
}
