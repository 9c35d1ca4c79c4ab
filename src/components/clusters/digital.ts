import type { Part } from '@/components/cockpits/design';
import { unitSymbol } from '@/core/units';
import { band, numerals, series, ticks } from '@/ui/draw/dial';
import { color } from '@/ui/tokens';

import { BOLD, type ClusterContext, fullRpm, sweep, warningLamps } from './analog';

const BARS = 48;
const SEGMENTS = { font: 'segments', align: 1 } as const;

/** A race car's liquid-crystal dash: dark on pale by day, and backlit by night. */
export function raceDash({ car, redlineRpm, night }: ClusterContext): Part {
  const [ground, ink] = night ? ['#0B0703', '#FFA32B'] : ['#B4C0AE', '#10150F'];
  const most = fullRpm(redlineRpm);
  const { rpm, speed, coolant, oilPressure } = car.gauges;
  const [degrees, pressure] = [unitSymbol('temperatureC', car.units), unitSymbol('pressureKpa', car.units)];
  const x = (atRpm: number): number => -168 + (336 * atRpm) / most;
  return {
    width: 380,
    height: 170,
    face(pen) {
      pen.rect(-190, -85, 380, 170, { colors: ['#2B2F35', '#101215'], from: [0, -85], to: [0, 85] }, 18);
      pen.rect(-180, -60, 360, 136, ground, 9);
      for (const mark of series(0, most, 1000)) pen.text(String(mark / 1000), x(mark), -14, 10, ink, BOLD);
      pen.text('RPM', -168, 6, 10, ink, { ...BOLD, align: 0 });
      pen.text(unitSymbol('speedKmh', car.units).toUpperCase(), 168, 6, 10, ink, { ...BOLD, align: 1 });
    },
    live(pen) {
      for (const i of series(0, 9, 1)) {
        const lit = rpm.value > redlineRpm * (0.72 + 0.03 * i);
        pen.circle(
          26 * (i - 4.5),
          -72,
          6,
          !lit ? '#08090B' : i < 4 ? color.good : i < 7 ? color.caution : color.warning,
        );
      }
      for (let i = 0; i < BARS; i++) {
        const height = 12 + (18 * i) / BARS;
        pen.line(
          x(((i + 0.5) * most) / BARS),
          -23,
          x(((i + 0.5) * most) / BARS),
          -23 - height,
          (i * most) / BARS < rpm.value ? ink : `${ink}1A`,
          5,
        );
      }
      pen.text(rpm.digits, -66, 30, 22, ink, SEGMENTS);
      pen.text(car.gear, 0, 32, 64, ink, BOLD);
      pen.text(speed.digits, 168, 32, 24, ink, SEGMENTS);
      pen.text(`H2O ${coolant.digits} ${degrees}`, -168, 63, 12, ink, { ...BOLD, align: 0 });
      pen.text(`OIL ${oilPressure.digits} ${pressure}`, 168, 63, 12, ink, { ...BOLD, align: 1 });
    },
  };
}

/** A 12.3-inch colour screen. */
export function tft({ car, redlineRpm, night }: ClusterContext): Part {
  const [ink, dim, track, accent] = night
    ? [color.text, color.dim, '#1B2634', color.data]
    : ['#10151C', '#4A5563', '#B9C4D2', '#0A6BD8'];
  const most = fullRpm(redlineRpm);
  const scale = sweep(most);
  const { rpm, speed, power, throttle, coolant, oilTemperature } = car.gauges;
  const degrees = unitSymbol('temperatureC', car.units);
  return {
    width: 392,
    height: 170,
    face(pen) {
      pen.rect(-196, -85, 392, 170, '#050607', 24);
      pen.rect(
        -191,
        -80,
        382,
        160,
        { colors: night ? ['#12233A', '#05080D'] : ['#FBFCFE', '#CBD5E1'], from: [0, 10], to: 220 },
        20,
      );
      pen.at(0, 8, () => {
        band(pen, scale, [0, most], 76, track, 9);
        band(pen, scale, [redlineRpm, most], 76, color.warning, 9);
        ticks(pen, scale, series(0, most, 500), 66, 70, dim, 1.2);
        numerals(pen, scale, series(0, most, 1000), 57, 12, ink, 1000, 'bold');
      });
      pen.text(unitSymbol('speedKmh', car.units), -136, 6, 12, dim, BOLD);
      pen.text(unitSymbol('powerKw', car.units), 136, 6, 12, dim, BOLD);
      pen.rect(100, 26, 72, 5, track, 2.5);
    },
    live(pen) {
      pen.at(0, 8, () => {
        band(pen, scale, [0, rpm.value], 76, rpm.value > redlineRpm ? color.warning : accent, 9);
        pen.ray(64, 83, scale(rpm.value), ink, 3);
      });
      pen.text(car.gear, 0, 2, 44, ink, BOLD);
      pen.text(rpm.digits, 0, 36, 14, dim, BOLD);
      warningLamps(pen, car, 68);
      pen.text(speed.digits, -136, -24, 42, ink, BOLD);
      pen.text(power.digits, 136, -24, 42, ink, BOLD);
      pen.rect(100, 26, 0.72 * throttle.value, 5, accent, 2.5);
      pen.text(`H2O ${coolant.digits} ${degrees}`, -136, 54, 11, dim, BOLD);
      pen.text(`OIL ${oilTemperature.digits} ${degrees}`, 136, 54, 11, dim, BOLD);
    },
  };
}
