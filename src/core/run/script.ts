import { z } from 'zod';

import { between, wholeBetween } from '@/core/catalog/ranges';
import { DRIVE_MODES, MAGNETO_POSITIONS } from '@/core/choices';
import { Control } from '@/core/sim/blocks/controls';

import type { BlockListener, Rig } from './rig';

const PRESSES = {
  start: Control.StartPresses,
  shiftUp: Control.ShiftUpPresses,
  shiftDown: Control.ShiftDownPresses,
  skip: Control.SkipPresses,
};
const LEVELS = {
  throttle: Control.Throttle,
  brake: Control.Brake,
  clutch: Control.Clutch,
  holdRpm: Control.HoldRpm,
  afterburner: Control.Afterburner,
  prop: Control.Prop,
  mixture: Control.Mixture,
};
const travel = between(0, 1).optional();

const stepSchema = z.strictObject({
  t: z.number().min(0),
  press: z.enum(['start', 'shiftUp', 'shiftDown', 'skip']).optional(),
  throttle: travel,
  brake: travel,
  clutch: travel,
  gear: wholeBetween(0, 8).optional(),
  driveMode: z.enum(DRIVE_MODES).optional(),
  holdRpm: between(0, 20_000).optional(),
  afterburner: travel,
  prop: travel,
  mixture: travel,
  magnetos: z.enum(MAGNETO_POSITIONS).optional(),
});
type Step = z.infer<typeof stepSchema>;

/** `highestSlot` is the last place that this machine's gear lever has. */
export const scriptSchema = (highestSlot: number): z.ZodType<Step[]> =>
  z.array(stepSchema).superRefine((steps, context) =>
    steps.forEach(({ t, gear = 0 }, i) => {
      const refuse = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [i, field], message });
      if (i > 0 && t < steps[i - 1].t) refuse('t', 'is before the previous step');
      if (gear > highestSlot) refuse('gear', `must be at most ${highestSlot} on this engine and gearbox`);
    }),
  );

function apply(rig: Rig, step: Step): void {
  if (step.press) rig.press(PRESSES[step.press]);
  if (step.gear !== undefined) rig.selectGear(step.gear);
  if (step.driveMode) rig.set(Control.DriveMode, DRIVE_MODES.indexOf(step.driveMode));
  if (step.magnetos) rig.set(Control.Magnetos, MAGNETO_POSITIONS.indexOf(step.magnetos));
  for (const [key, control] of Object.entries(LEVELS)) {
    const level = step[key as keyof typeof LEVELS];
    if (level !== undefined) rig.set(control, level);
  }
}

const ROW_MS = 10;

/** Plays a script to the nearest millisecond. `onRow` is called every 10 ms. */
export function playScript(
  rig: Rig,
  script: Step[],
  seconds: number,
  onBlock?: BlockListener,
  onRow?: () => void,
): void {
  let next = 0;
  for (let ms = 0; ms < Math.round(seconds * 1000); ms++) {
    for (; next < script.length && Math.round(script[next].t * 1000) <= ms; next++) apply(rig, script[next]);
    rig.advance(0.001, onBlock);
    if ((ms + 1) % ROW_MS === 0) onRow?.();
  }
}
