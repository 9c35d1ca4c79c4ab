import type { Layers } from '@/components/frames/drawing';
import type { DragEventName } from '@/core/choices';
import { COURSES, readRace, SHIFT_LIGHT_PAIRS, shiftLights } from '@/core/drag/race';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';
import { formatFigure, unitSymbol, type UnitSystem } from '@/core/units';
import { color } from '@/ui/tokens';

import type { Opponent } from './use-opponent';

export const BOARD_HEIGHT = 104;

interface Board {
  width: number;
  event: DragEventName;
  opponent: Opponent | undefined;
  optimalRpms: number[];
  units: UnitSystem;
  /** The two lanes' names. */
  lanes: [string, string];
}

const LANES_Y = [36, 54];
const FIGURES_Y = 83;
const DIAMOND = 'M0-7L7 0L0 7L-7 0Z';
const LIGHT_COLORS = [color.good, color.good, color.caution, color.caution, color.warning, color.data];
const LEFT = { font: 'bold', align: 0 } as const;
const DIGITS = { font: 'segments', align: 1 } as const;

/** Shift lights that close in from both ends, the two lanes, and the clock, gap and speed. */
export function timingBoard({ width, event, opponent, optimalRpms, units, lanes }: Board): Layers {
  const { finish, splits } = COURSES[event];
  const x = (share: number): number => 76 + share * (width - 96);
  const lightX = (pair: number, side: number): number =>
    width / 2 + (side * (SHIFT_LIGHT_PAIRS - pair - 0.5) * (width - 24)) / (2 * SHIFT_LIGHT_PAIRS);
  const lightWidth = (width - 24) / (2 * SHIFT_LIGHT_PAIRS) - 5;
  const rival = opponent && { reactionS: opponent.lane.reactionS, trace: opponent.trace };
  const speedX = width - 48;
  return {
    face(pen) {
      pen.rect(0, 0, width, BOARD_HEIGHT, '#101317E6', 12);
      pen.rect(0.5, 0.5, width - 1, BOARD_HEIGHT - 1, color.hairline, 12, 1);
      LANES_Y.forEach((y, lane) => {
        pen.text(lanes[lane], 12, y, 11, lane === 0 ? color.accent : opponent ? color.data : color.dim, LEFT);
        pen.line(x(0), y, x(1), y, '#39414C', 2);
        for (const split of splits)
          pen.line(x(split / finish), y - 4, x(split / finish), y + 4, color.dim, 1);
      });
      for (let row = 0; row < 8; row++) pen.rect(x(1) + 4 * (row % 2), 29 + 4 * row, 4, 4, color.text);
      pen.text('88.888', 118, FIGURES_Y - 3, 22, '#FFB02014', DIGITS);
      pen.text('s', 123, FIGURES_Y + 4, 12, color.dim, LEFT);
      pen.text(unitSymbol('speedKmh', units), speedX + 5, FIGURES_Y + 4, 12, color.dim, LEFT);
    },
    live(pen, { snapshot }) {
      const { own, other, gapS } = readRace(snapshot, event, rival);
      const running = snapshot[PassSnap.Phase] === PassPhase.Run;
      const lit = running ? shiftLights(snapshot[Snap.Rpm], optimalRpms[snapshot[DriveSnap.Gear] - 1]) : 0;
      for (let pair = 0; pair < SHIFT_LIGHT_PAIRS; pair++) {
        const ink = pair >= lit ? '#20262E' : LIGHT_COLORS[lit === SHIFT_LIGHT_PAIRS ? lit - 1 : pair];
        for (const side of [-1, 1]) pen.rect(lightX(pair, side) - lightWidth / 2, 9, lightWidth, 11, ink, 4);
      }
      pen.line(x(0), LANES_Y[0], x(own), LANES_Y[0], color.accent, 3);
      pen.at(x(own), LANES_Y[0], () => pen.shape(DIAMOND, color.accent));
      if (rival) {
        pen.line(x(0), LANES_Y[1], x(other), LANES_Y[1], color.data, 3);
        pen.at(x(other), LANES_Y[1], () => pen.shape(DIAMOND, color.data, 2));
      }
      const elapsedS = snapshot[PassSnap.Phase] === PassPhase.Aborted ? 0 : snapshot[PassSnap.ElapsedS];
      pen.text(elapsedS.toFixed(3), 118, FIGURES_Y - 3, 22, color.caution, DIGITS);
      if (gapS !== null)
        pen.text(
          `${gapS < 0 ? '−' : '+'}${Math.abs(gapS).toFixed(3)}`,
          (speedX + 84) / 2,
          FIGURES_Y,
          19,
          gapS < 0 ? color.good : color.warning,
          { font: 'bold' },
        );
      pen.text(
        formatFigure('speedKmh', snapshot[DriveSnap.SpeedKmh], units),
        speedX,
        FIGURES_Y - 3,
        22,
        color.text,
        DIGITS,
      );
    },
    signature: ({ snapshot }) =>
      `${snapshot[PassSnap.Phase]},${snapshot[PassSnap.SinceGreenS]},${Math.round(snapshot[DriveSnap.SpeedKmh])}`,
  };
}
