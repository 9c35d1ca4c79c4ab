import type { RigFactory, RigOptions } from '@/core/run/rig';
import { playScript } from '@/core/run/script';
import { FRAMES_PER_TICK } from '@/core/sim/timing';

import { warnLacking } from './ignored';
import { flagsOf, type MachineOptions, numberOption } from './input';
import { withOutputs } from './outputs';
import { showProgress } from './print';
import { CsvRecorder, ROWS_PER_S, WavRecorder } from './recorders';
import { readScript } from './script-file';
import { COLUMN_NAMES, rowOf, stateOf } from './state';

export interface RunOptions extends MachineOptions {
  script: string;
  seconds: string;
  csv?: string;
  wav?: string;
}

const LONGEST_S = 7200;

/** Plays a script, writes the files asked for, and returns the last state. */
export async function runScript(
  createRig: RigFactory,
  machine: RigOptions,
  options: RunOptions,
): Promise<object> {
  const seconds = numberOption('--seconds', options.seconds, 0.01, LONGEST_S);
  const script = await readScript(options.script, machine);
  const rig = createRig(machine);
  withOutputs(options.script, [options.csv, options.wav], ([csv, wav]) => {
    const table = csv && new CsvRecorder(csv, COLUMN_NAMES);
    const sound = wav && new WavRecorder(wav, Math.round(seconds * 1000) * FRAMES_PER_TICK);
    let rows = 0;
    playScript(rig, script, seconds, sound?.add.bind(sound), () => {
      table?.add(rowOf(rig));
      if (++rows % ROWS_PER_S === 0) showProgress(`${rows / ROWS_PER_S} of ${seconds} s`);
    });
    showProgress('');
    table?.flush();
    sound?.flush();
  });
  warnLacking(machine, [
    ...flagsOf(options),
    ...script.flatMap((step) => Object.keys(step).concat(step.press ?? [])),
  ]);
  return stateOf(rig);
}
