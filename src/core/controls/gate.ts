/** A place in an H gate: `column` counts from the left, and `row` runs from −1 (forward) to 1. */
export interface Knob {
  column: number;
  row: number;
}

const NEUTRAL_ROWS = 0.3;
const ENGAGED_ROWS = 0.6;
export const COLUMNS = 3;

export const knobOf = (slot: number): Knob =>
  slot === 0 ? { column: 1, row: 0 } : { column: Math.floor((slot - 1) / 2), row: slot % 2 === 1 ? -1 : 1 };

/** The nearest place to a finger that the gate lets the lever reach. */
export function followFinger(finger: Knob, gears: number): Knob {
  const column = Math.min(Math.max(finger.column, 0), COLUMNS - 1);
  const row = Math.min(Math.max(finger.row, -1), 1);
  const lane = Math.round(column);
  const open = 2 * lane + (row < 0 ? 1 : 2) <= gears;
  return open && Math.abs(row) > NEUTRAL_ROWS ? { column: lane, row } : { column, row: 0 };
}

export const slotOf = ({ column, row }: Knob): number =>
  Math.abs(row) < ENGAGED_ROWS ? 0 : 2 * column + (row < 0 ? 1 : 2);
