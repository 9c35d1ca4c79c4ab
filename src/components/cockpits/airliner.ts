import type { AirlinerInstruments } from '@/core/instruments/airliner';

import { AirlinerParts } from './airliner-parts';
import type { Design, Part } from './design';

const display = (width: number, height: number, night: boolean): Part => ({
  width,
  height,
  face(pen) {
    const [x, y] = [-width / 2, -height / 2];
    pen.rect(
      x,
      y,
      width,
      height,
      { colors: night ? ['#202327', '#101113'] : ['#4A4F56', '#24272B'], from: [0, y], to: [0, -y] },
      9,
    );
    pen.rect(
      x + 3,
      y + 3,
      width - 6,
      height - 6,
      { colors: [night ? '#020306' : '#070A12', '#010102'], from: [0, 0], to: height },
      6,
    );
  },
});

/** A primary and a secondary engine display. */
export function airlinerDesign(panel: AirlinerInstruments, night: boolean): Design {
  const parts = new AirlinerParts(panel, night);
  const [n1, egt, n2, alerts, fuel, oil, vibration] = [
    parts.n1(),
    parts.egt(),
    parts.n2(),
    parts.alerts(),
    parts.fuel(),
    parts.oil(),
    parts.vibration(),
  ];
  const [upright, wide] = [display(198, 286, night), display(300, 186, night)];
  return {
    signature: () => panel.signature(),
    ground: (pen, { width, height }) => pen.rect(0, 0, width, height, night ? '#0C0D0F' : '#1C1F23'),
    arrangements: [
      {
        width: 408,
        height: 294,
        parts: [
          [upright, 103, 147],
          [upright, 305, 147],
          [alerts, 103, 27, 0.98],
          [n1, 103, 105, 1.06],
          [egt, 103, 222, 1.06],
          [n2, 305, 58, 0.94],
          [fuel, 305, 146],
          [oil, 283, 227],
          [vibration, 375, 227],
        ],
      },
      {
        width: 612,
        height: 194,
        parts: [
          [wide, 154, 97],
          [wide, 458, 97],
          [alerts, 154, 28, 1.1],
          [n1, 82, 116],
          [egt, 226, 116],
          [n2, 376, 68, 0.9],
          [fuel, 384, 162, 0.82],
          [oil, 503, 82, 0.92],
          [vibration, 582, 82, 0.92],
        ],
      },
    ],
  };
}
