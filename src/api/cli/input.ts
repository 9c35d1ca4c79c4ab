import type { z } from 'zod';

import { CARS } from '@/core/catalog/cars/cars';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS, type GearboxType } from '@/core/catalog/ids';
import { overrideEngine } from '@/core/catalog/override';
import { between, wholeBetween } from '@/core/catalog/ranges';
import type { ClutchModeName, DriveModeName, ListenPosition } from '@/core/choices';
import type { RigOptions } from '@/core/run/rig';

export interface MachineOptions {
  set?: string[];
  seed?: string;
  gearbox?: GearboxType;
  clutchMode?: ClutchModeName;
  driveMode?: DriveModeName;
  listen?: ListenPosition;
}

/** The file name that means standard input or output. */
export const STANDARD_STREAM = '-';

/** Bad input. Its message is the one line that the user sees. */
export class InputError extends Error {}

/** Runs something that reads the user's input, and names `subject` if it fails. */
export function about<Value>(subject: string, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    throw new InputError(`${subject}: ${(error as Error).message}`, { cause: error });
  }
}

export function check<Value>(subject: string, schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  const place = path.map((key) => (typeof key === 'number' ? `step ${key + 1}` : String(key)));
  throw new InputError([subject, ...place, message].join(': '));
}

const toNumber = (text: string): number => (text.trim() === '' ? NaN : Number(text));

export const numberOption = (name: string, text: string, least: number, most: number): number =>
  check(name, between(least, most), toNumber(text));

export const wholeOption = (name: string, text: string, least: number, most: number): number =>
  check(name, wholeBetween(least, most), toNumber(text));

/** Those of the options given that not every verb and machine has a use for. */
export const flagsOf = ({ gearbox, clutchMode, driveMode, listen }: MachineOptions): string[] =>
  [
    gearbox && '--gearbox',
    clutchMode && '--clutch-mode',
    driveMode && '--drive-mode',
    listen && '--listen',
  ].filter((flag) => flag !== undefined);

function parseAssignment(assignment: string): [field: string, value: unknown] {
  const [, field = '', json = ''] = /^([^=]+)=(.*)$/s.exec(assignment) ?? [];
  try {
    return [field.trim(), JSON.parse(json)];
  } catch {
    throw new InputError(`--set ${assignment}: must be FIELD=JSON, as in boreMm=92 or 'manifold="dual"'`);
  }
}

function chooseEngine(name: string, assignments: string[]): EngineDef {
  const id = ENGINE_IDS.find((known) => known === name);
  if (!id)
    throw new InputError(`unknown engine ${JSON.stringify(name)}: choose from ${ENGINE_IDS.join(', ')}`);
  const changes = Object.fromEntries(assignments.map(parseAssignment));
  return about('--set', () => overrideEngine(ENGINES[id], changes));
}

export const gearboxTypesOf = (engine: EngineDef): GearboxType[] =>
  engine.kind === 'car' ? CARS[engine.carId].gearboxes.map(({ type }) => type) : [];

export function chooseMachine(
  name: string,
  { set = [], seed = '1', gearbox, clutchMode, driveMode, listen }: MachineOptions,
): RigOptions {
  const engine = chooseEngine(name, set);
  const types = gearboxTypesOf(engine);
  if (gearbox && !types.includes(gearbox))
    throw new InputError(`--gearbox: ${name} has ${types.join(', ') || 'none'}, not ${gearbox}`);
  return {
    engine,
    gearbox,
    clutchMode,
    driveMode,
    listenPos: listen,
    seed: wholeOption('--seed', seed, 0, 2 ** 31 - 1),
  };
}
