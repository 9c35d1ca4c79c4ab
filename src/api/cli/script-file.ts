import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { gearboxOf, highestSlot } from '@/core/catalog/cars/cars';
import type { RigOptions } from '@/core/run/rig';
import { type playScript, scriptSchema } from '@/core/run/script';

import { about, check, InputError, STANDARD_STREAM } from './input';

type Script = Parameters<typeof playScript>[1];

const LARGEST_BYTES = 20e6;
/** The kernel lets no crank turn faster than this share of its redline. */
const MOST_OVERSPEED = 1.6;

/** Reading stops at the limit, since a pipe has no size to ask for. */
function readBytes(file: string): Promise<Buffer> {
  const piped = file === STANDARD_STREAM && { fd: 0, autoClose: false };
  return buffer(createReadStream(file, { ...piped, end: LARGEST_BYTES })).catch(({ message }: Error) => {
    throw new InputError(`${file}: ${message}`);
  });
}

function parseJson(bytes: Buffer): unknown {
  if (bytes.length > LARGEST_BYTES) throw new Error('is larger than 20 MB');
  return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

/** Reads a script, and checks it against the machine that is to play it. */
export async function readScript(file: string, { engine, gearbox }: RigOptions): Promise<Script> {
  const bytes = await readBytes(file);
  const slots = engine.kind === 'car' ? highestSlot(gearboxOf(engine.carId, gearbox)) : 0;
  const script = check(
    file,
    scriptSchema(slots),
    about(file, () => parseJson(bytes)),
  );
  const fastestRpm = engine.kind === 'turbofan' ? Infinity : Math.floor(MOST_OVERSPEED * engine.redlineRpm);
  const tooFast = script.findIndex(({ holdRpm = 0 }) => holdRpm > fastestRpm);
  if (tooFast >= 0)
    throw new InputError(
      `${file}: step ${tooFast + 1}: holdRpm: must be at most ${fastestRpm} on this engine`,
    );
  return script;
}
