import { Command, Option } from 'commander';
import { z } from 'zod';

import { loadRigFactory } from '@/api/engine/node';
import { ENGINES } from '@/core/catalog/engines';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { displacementL } from '@/core/catalog/piston/size';
import { LISTEN_POSITIONS, type ListenPosition } from '@/core/choices';
import { pistonDyno } from '@/core/run/piston-dyno';

import { bench } from './bench';
import { check, chooseEngine, InputError } from './input';
import { type RunOptions, runScript } from './run';

interface Options {
  json?: boolean;
  set?: string[];
  seed: string;
  listen?: ListenPosition;
}

const BAD_INPUT = 2;
const createRig = loadRigFactory(new URL('kernel.wasm', import.meta.url));
const program = new Command('engine-physics')
  .showSuggestionAfterError(false)
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : BAD_INPUT));

function print({ json }: Options, result: object, rows = result): void {
  const round = (_key: string, value: unknown): unknown =>
    typeof value === 'number' ? Number(value.toPrecision(4)) : value;
  if (json) console.log(JSON.stringify(result));
  else console.table(JSON.parse(JSON.stringify(rows, round)));
}

const verb = (usage: string, description: string): Command =>
  program.command(usage).description(description).option('--json', 'print JSON');

const engineVerb = (usage: string, description: string): Command =>
  verb(usage, description)
    .option('--set <field=json>', 'override a field of the engine', (next, all: string[] = []) => [
      ...all,
      next,
    ])
    .option('--seed <n>', 'the seed of all randomness', '1');

const seedOf = ({ seed }: Options): number =>
  check(
    '--seed',
    z.coerce
      .number()
      .int()
      .min(0)
      .max(2 ** 31 - 1),
    seed,
  );

function specs(engine: CarEngineDef): object {
  const { id, kind, tier, cylinders, idleRpm, redlineRpm } = engine;
  const { points } = pistonDyno(createRig, engine);
  const peakPowerKw = Math.max(...points.map(({ powerKw }) => powerKw));
  const peakTorqueNm = Math.max(...points.map(({ torqueNm }) => torqueNm));
  return {
    id,
    kind,
    tier,
    cylinders,
    displacementL: displacementL(engine),
    idleRpm,
    redlineRpm,
    peakPowerKw,
    peakTorqueNm,
  };
}

verb('engines', 'list the engines, each measured on the dynamometer').action((options: Options) =>
  print(
    options,
    CAR_ENGINE_IDS.map((id) => specs(ENGINES[id])),
  ),
);

engineVerb('dyno <engine>', 'measure the full-throttle curve').action((name: string, options: Options) => {
  const curve = pistonDyno(createRig, chooseEngine(name, options.set), { seed: seedOf(options) });
  print(options, curve, curve.points);
});

engineVerb('run <engine>', 'play a script of timed controls')
  .requiredOption('--script <file>', 'a JSON array of steps')
  .requiredOption('--seconds <n>', 'how long to run')
  .option('--csv <file>', 'write the readings every 10 ms')
  .option('--wav <file>', 'write the sound')
  .addOption(new Option('--listen <position>', 'where the sound is heard').choices(LISTEN_POSITIONS))
  .action((name: string, options: Options & RunOptions) => {
    const rig = createRig({
      engine: chooseEngine(name, options.set),
      seed: seedOf(options),
      listenPos: options.listen,
    });
    print(options, runScript(rig, options));
  });

verb('bench [engine]', 'time the kernel').action((name: string | undefined, options: Options) =>
  print(
    options,
    (name ? [name] : CAR_ENGINE_IDS).map((id) => bench(createRig, chooseEngine(id))),
  ),
);

try {
  program.parse();
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = BAD_INPUT;
}
