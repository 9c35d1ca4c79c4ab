import { randomUUID } from 'node:crypto';

import type { DragEventName } from '@/core/choices';
import type { Run } from '@/core/drag/run';
import { FIGURES } from '@/core/figures';
import { factoryPass } from '@/core/run/factory-pass';
import { pistonDyno, torqueCurve } from '@/core/run/piston-dyno';
import type { RigFactory, RigOptions } from '@/core/run/rig';

import { InputError, numberOption } from './input';

export interface DragOptions {
  event: DragEventName;
  set?: string[];
  shiftRpm?: string;
  reaction?: string;
}

/** The factory driver's pass. */
export function drag(
  createRig: RigFactory,
  machine: RigOptions,
  { event, set, shiftRpm, reaction }: DragOptions,
): Run {
  const { engine } = machine;
  if (engine.kind !== 'car')
    throw new InputError(`${engine.id} is an aircraft engine, and has no car to race`);
  const atRpm =
    shiftRpm === undefined ? undefined : numberOption('--shift-rpm', shiftRpm, 2 * engine.idleRpm, 20_000);
  const pass = factoryPass(createRig, {
    ...machine,
    engine,
    event,
    reactionS: reaction === undefined ? undefined : numberOption('--reaction', reaction, -2, 10),
    shiftAt: atRpm === undefined ? undefined : (): number => atRpm,
    torque: set ? torqueCurve(pistonDyno(createRig, engine).points) : FIGURES[engine.id].torque,
  });
  if (!pass) throw new InputError(`${engine.id} stalled or did not finish within 60 s with these options`);
  return { ...pass.run, id: randomUUID(), startedAt: new Date().toISOString() };
}
