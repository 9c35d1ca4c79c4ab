import type { z } from 'zod';

import { ENGINES } from '@/core/catalog/engines';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import { overrideEngine } from '@/core/catalog/piston/override';
import type { CarEngineDef } from '@/core/catalog/piston/schema';

/** Bad input. Its message is the one line that the user sees. */
export class InputError extends Error {}

/** Runs something that reads the user's input, and names `subject` if it fails. */
export function about<Value>(subject: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new InputError(`${subject}: ${(error as Error).message.replace(/\s+/g, ' ')}`);
  }
}

export function check<Value>(subject: string, schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const place = path.map((key) => (typeof key === 'number' ? `step ${key + 1}` : String(key)));
  throw new InputError([subject, ...place, message].join(': '));
}

export function chooseEngine(name: string, assignments: string[] = []): CarEngineDef {
  const id = CAR_ENGINE_IDS.find((known) => known === name);
  if (!id) throw new InputError(`unknown engine "${name}": choose from ${CAR_ENGINE_IDS.join(', ')}`);
  const changes = assignments.map((assignment) => {
    const [field, ...value] = assignment.split('=');
    return [field, about(`--set ${field} needs a JSON value`, () => JSON.parse(value.join('=')) as unknown)];
  });
  return about('--set', () => overrideEngine(ENGINES[id], Object.fromEntries(changes)));
}
