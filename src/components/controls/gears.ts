import { liveRun } from '@/api/engine';
import { Control } from '@/core/sim/blocks/controls';

export function selectSlot(slot: number): void {
  liveRun.set(Control.Gear, slot);
  liveRun.press(Control.GearPresses);
}

export const shift = (direction: number): void =>
  liveRun.press(direction > 0 ? Control.ShiftUpPresses : Control.ShiftDownPresses);
