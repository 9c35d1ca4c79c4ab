import { accessSync, constants, existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { gearboxOf, highestSlot } from '@/core/catalog/cars/cars';
import type { RigFactory, RigOptions } from '@/core/run/rig';
import { playScript, scriptSchema } from '@/core/run/script';
import { FRAMES_PER_TICK } from '@/core/sim/timing';

import { about, check, InputError, numberOption } from './input';
import { CsvRecorder, WavRecorder } from './recorders';
import { COLUMN_NAMES, rowOf, stateOf } from './state';

export interface RunOptions {
  script: string;
  seconds: string;
  csv?: string;
  wav?: string;
}

const LONGEST_S = 7200;
const LARGEST_SCRIPT_BYTES = 20e6;

function readScript(file: string): unknown {
  if (statSync(file).size > LARGEST_SCRIPT_BYTES) throw new Error('is larger than 20 MB');
  return JSON.parse(new TextDecoder().decode(readFileSync(file)));
}

function checkOutputs(script: string, outputs: string[]): void {
  if (new Set([script, ...outputs].map((file) => path.resolve(file))).size <= outputs.length) {
    throw new InputError('--script, --csv and --wav must be different files');
  }
  for (const file of outputs) {
    about(file, () => accessSync(existsSync(file) ? file : path.dirname(file), constants.W_OK));
    if (statSync(file, { throwIfNoEntry: false })?.isDirectory())
      throw new InputError(`${file}: is a folder`);
  }
}

/** Plays a script, writes the files asked for, and returns the last state. */
export function runScript(
  createRig: RigFactory,
  machine: RigOptions,
  { script: file, seconds: asked, csv, wav }: RunOptions,
): object {
  const { engine, gearbox } = machine;
  const seconds = numberOption('--seconds', asked, 0.01, LONGEST_S);
  const slots = engine.kind === 'car' ? highestSlot(gearboxOf(engine.carId, gearbox)) : 0;
  const script = check(
    file,
    scriptSchema(slots),
    about(file, () => readScript(file)),
  );
  checkOutputs(
    file,
    [csv, wav].filter((output) => output !== undefined),
  );

  const rig = createRig(machine);
  const table = csv === undefined ? undefined : new CsvRecorder(csv, COLUMN_NAMES);
  const sound =
    wav === undefined ? undefined : new WavRecorder(wav, Math.round(seconds * 1000) * FRAMES_PER_TICK);
  playScript(rig, script, seconds, sound?.add.bind(sound), () => table?.add(rowOf(rig)));
  table?.flush();
  sound?.flush();
  return stateOf(rig);
}
