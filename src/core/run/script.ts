import { z } from 'zod';

import { Control } from '@/core/sim/blocks/controls';

import type { BlockListener, Rig } from './rig';

export const scriptSchema = z
  .array(
    z.strictObject({
      t: z.number().min(0),
      press: z.literal('start').optional(),
      throttle: z.number().min(0).max(1).optional(),
      holdRpm: z.number().min(0).max(20_000).optional(),
    }),
  )
  .superRefine((steps, context) => {
    const early = steps.findIndex(({ t }, i) => i > 0 && t < steps[i - 1].t);
    if (early > 0)
      context.addIssue({ code: 'custom', path: [early, 't'], message: 'is before the previous step' });
  });

export type Script = z.infer<typeof scriptSchema>;

const ROW_MS = 10;

/** Plays a script to the nearest millisecond. `onRow` is called every 10 ms. */
export function playScript(
  rig: Rig,
  script: Script,
  seconds: number,
  onBlock?: BlockListener,
  onRow?: () => void,
): void {
  let next = 0;
  for (let ms = 0; ms < Math.round(seconds * 1000); ms++) {
    for (; next < script.length && Math.round(script[next].t * 1000) <= ms; next++) {
      const { press, throttle, holdRpm } = script[next];
      if (press) rig.press(Control.StartPresses);
      if (throttle !== undefined) rig.set(Control.Throttle, throttle);
      if (holdRpm !== undefined) rig.set(Control.HoldRpm, holdRpm);
    }
    rig.advance(0.001, onBlock);
    if ((ms + 1) % ROW_MS === 0) onRow?.();
  }
}
