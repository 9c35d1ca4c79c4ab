import { accessSync, constants, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';
import wavefile from 'wavefile';
import { z } from 'zod';

import type { Rig } from '@/core/run/rig';
import { playScript, scriptSchema } from '@/core/run/script';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { SAMPLE_RATE_HZ } from '@/core/sim/timing';

import { about, check, InputError } from './input';

export interface RunOptions {
  script: string;
  seconds: string;
  csv?: string;
  wav?: string;
}

const LONGEST_S = 600;
const FULL_SCALE = 32767;
const COLUMNS = {
  t: Snap.TimeS,
  rpm: Snap.Rpm,
  throttle: Snap.Throttle,
  engineOn: Snap.EngineOn,
  stalled: Snap.Stalled,
  torqueNm: PistonSnap.TorqueNm,
  manifoldKpa: PistonSnap.ManifoldKpa,
  fuelKgS: Snap.FuelKgS,
  egtC: Snap.EgtC,
};

const stateOf = (rig: Rig): Record<string, number> =>
  Object.fromEntries(
    Object.entries(COLUMNS).map(([name, field]) => [name, Number(rig.read(field).toPrecision(7))]),
  );

function checkOutputs(script: string, outputs: string[]): void {
  if (new Set([script, ...outputs].map((file) => path.resolve(file))).size <= outputs.length) {
    throw new InputError('--script, --csv and --wav must be different files');
  }
  for (const file of outputs) {
    about(file, () => accessSync(path.dirname(file), constants.W_OK));
    if (statSync(file, { throwIfNoEntry: false })?.isDirectory())
      throw new InputError(`${file}: is a folder`);
  }
}

/** Plays a script, writes the files asked for, and returns the last state. */
export function runScript(rig: Rig, { script: file, seconds: asked, csv, wav }: RunOptions): object {
  const seconds = check('--seconds', z.coerce.number().min(0.01).max(LONGEST_S), asked);
  const json = about(file, () => JSON.parse(new TextDecoder().decode(readFileSync(file))) as unknown);
  const script = check(file, scriptSchema, json);
  checkOutputs(
    file,
    [csv, wav].filter((output) => output !== undefined),
  );

  const rows: object[] = [];
  const samples = new Int16Array(wav ? (2 * Math.round(seconds * 1000) * SAMPLE_RATE_HZ) / 1000 : 0);
  let at = 0;
  const record = (left: Float32Array, right: Float32Array): void => {
    for (let i = 0; i < left.length; i++) {
      samples[at++] = Math.round(left[i] * FULL_SCALE);
      samples[at++] = Math.round(right[i] * FULL_SCALE);
    }
  };
  playScript(rig, script, seconds, wav ? record : undefined, csv ? () => rows.push(stateOf(rig)) : undefined);
  if (csv) about(csv, () => writeFileSync(csv, stringify(rows, { header: true })));
  if (wav) {
    const sound = new wavefile.WaveFile();
    sound.fromScratch(2, SAMPLE_RATE_HZ, '16', samples);
    about(wav, () => writeFileSync(wav, sound.toBuffer()));
  }
  const state = stateOf(rig);
  return { ...state, engineOn: state.engineOn === 1, stalled: state.stalled === 1 };
}
