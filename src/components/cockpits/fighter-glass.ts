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

/** The multifunction display, with a bezel key for each page. */
export function fighterGlassDesign(
  panel: FighterInstruments,
  night: boolean,
  { page, choose, toggle }: DisplayControls,
): Design {
  const ink = night ? '#22B845' : '#3DFF6A';
  const picture = PICTURES[page](panel, ink);
  const { rpm, ftit, fuelFlow, nozzle } = panel.gauges;
  const frame: Part = {
    width: 316,
    height: 282,
    face(pen) {
      pen.rect(
        -158,
        -141,
        316,
        282,
        { colors: night ? ['#171918', '#0A0B0A'] : ['#3B3E42', '#17181A'], from: [0, -141], to: [0, 141] },
        16,
      );
      for (const y of [-126, 126]) screw(pen, -143, y, 5, night);
    },
  };
  const screen: Part = {
    width: 250,
    height: 258,
    topic: 'display',
    spoken: () =>
      `N2 ${rpm.digits} %, FTIT ${ftit.digits} °C, ${fuelFlow.digits} lb/h, NOZ ${nozzle.digits} %`,
    face(pen) {
      pen.rect(-125, -129, 250, 258, { colors: ['#03140A', '#010402'], from: [0, 0], to: 180 }, 10);
      picture.face?.(pen);
    },
    live: picture.live,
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
          [frame, 162, 145],
          [screen, 184, 145],
          ...keys.map((key, i): Placement => [key, 32, 75 + 70 * i]),
          [lamps, 363, 90],
          [chooser, 363, 240, 0.76],
        ],
      },
    ],
  };
}
