import type { FighterInstruments } from '@/core/instruments/fighter';
import { screw } from '@/ui/draw/dial';

import type { Design, Part, Placement } from './design';
import { fighterGround, fighterInk, fighterLamps, panelSwitch } from './fighter-analog';
import { type Page, PAGES, PICTURES } from './fighter-pages';

export interface DisplayControls {
  page: Page;
  choose(page: Page): Part['action'];
  toggle: Part['action'];
}

/** A frame that is taller than its keys has room for screws. */
const KEYS_HEIGHT = 200;

/** The multifunction display, with a bezel key for each page. */
export function fighterGlassDesign(
  panel: FighterInstruments,
  night: boolean,
  { page, choose, toggle }: DisplayControls,
): Design {
  const ink = night ? '#22B845' : '#3DFF6A';
  const { rpm, ftit, fuelFlow, nozzle } = panel.gauges;
  const frame = (width: number, height: number): Part => ({
    width,
    height,
    face(pen) {
      const [x, y] = [-width / 2, -height / 2];
      const colors = night ? ['#171918', '#0A0B0A'] : ['#3B3E42', '#17181A'];
      pen.rect(x, y, width, height, { colors, from: [0, y], to: [0, -y] }, 16);
      if (height > KEYS_HEIGHT) for (const side of [-1, 1]) screw(pen, x + 15, side * (y + 15), 5, night);
    },
  });
  const screen = (width: number, height: number): Part => {
    const picture = PICTURES[page](panel, ink, width > height);
    return {
      width,
      height,
      topic: 'display',
      spoken: () =>
        `N2 ${rpm.digits} %, FTIT ${ftit.digits} °C, ${fuelFlow.digits} lb/h, NOZ ${nozzle.digits} %`,
      face(pen) {
        pen.rect(
          -width / 2,
          -height / 2,
          width,
          height,
          { colors: ['#03140A', '#010402'], from: [0, 0], to: 0.72 * width },
          10,
        );
        picture.face(pen);
      },
      live: picture.live,
    };
  };
  const keys = PAGES.map((name): Part => ({
    width: 46,
    height: 56,
    action: choose(name),
    face(pen) {
      pen.rect(-21, -21, 42, 42, '#050506', 6);
      pen.rect(
        -19,
        -19,
        38,
        37,
        { colors: night ? ['#252826', '#121312'] : ['#5A5E64', '#2B2D30'], from: [0, -19], to: [0, 19] },
        5,
      );
      pen.text(name, 0, -3, 11, fighterInk(night), { font: 'cockpitBold' });
      pen.rect(-11, 8, 22, 3.5, name === page ? ink : '#0B0C0D', 1.5);
    },
  }));
  const [lamps, chooser] = [fighterLamps(panel), panelSwitch(true, night, toggle)];
  return {
    signature: () => panel.signature(),
    ground: fighterGround(night),
    arrangements: [
      {
        width: 406,
        height: 290,
        parts: [
          [frame(316, 282), 162, 145],
          [screen(250, 258), 184, 145],
          ...keys.map((key, i): Placement => [key, 32, 75 + 70 * i]),
          [lamps, 363, 90],
          [chooser, 363, 240, 0.76],
        ],
      },
      {
        width: 612,
        height: 194,
        parts: [
          [frame(506, 186), 257, 97],
          [screen(436, 170), 283, 97],
          ...keys.map((key, i): Placement => [key, 35, 39 + 58 * i]),
          [lamps, 561, 76, 0.9],
          [chooser, 561, 170, 0.8],
        ],
      },
    ],
  };
}
