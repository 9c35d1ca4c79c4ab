import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Command, Option } from 'commander';

import { loadRigFactory } from '@/api/engine/node';
import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS, GEARBOX_TYPES } from '@/core/catalog/ids';
import { displacementL } from '@/core/catalog/piston/size';
import { CLUTCH_MODES, DRAG_EVENTS, DRIVE_MODES, LISTEN_POSITIONS } from '@/core/choices';
import { FIGURES } from '@/core/figures';
import { pistonDyno } from '@/core/run/piston-dyno';
import { WillNotStart } from '@/core/run/rig';
import { turbofanDyno } from '@/core/run/turbofan-dyno';

import { bench } from './bench';
import { drag, type DragOptions } from './drag';
import { chooseMachine, gearboxTypesOf, InputError, type MachineOptions, numberOption } from './input';
import { type RunOptions, runScript } from './run';

type Options = MachineOptions & { json?: boolean };

const BAD_INPUT = 2;
const createRig = loadRigFactory(new URL('kernel.wasm', import.meta.url));
const program = new Command('engine-physics')
  .showSuggestionAfterError(false)
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : BAD_INPUT));

function print({ json }: Options, result: object, ...tables: object[]): void {
  const tidy = (key: string, value: unknown): unknown =>
    typeof value === 'number'
      ? Number(value.toPrecision(5))
      : key === 'gearboxes'
        ? String(value)
        : (value ?? undefined);
  if (json) console.log(JSON.stringify(result));
  else
    for (const table of tables.length > 0 ? tables : [result])
      console.table(JSON.parse(JSON.stringify(table, tidy)));
}

const verb = (usage: string, description: string): Command =>
  program.command(usage).description(description).option('--json', 'print JSON');

const engineVerb = (usage: string, description: string): Command =>
  verb(usage, description)
    .option('--set <field=json>', 'override a field of the engine', (next, all: string[] = []) => [
      ...all,
      next,
    ])
    .option('--seed <n>', 'the seed of all randomness', '1')
    .addOption(new Option('--gearbox <type>', "one of the car's gearboxes").choices(GEARBOX_TYPES))
    .addOption(new Option('--clutch-mode <mode>', 'what the auto clutch does').choices(CLUTCH_MODES))
    .addOption(new Option('--drive-mode <mode>', 'the pedal curve and shift points').choices(DRIVE_MODES))
    .addOption(new Option('--listen <position>', 'where the sound is heard').choices(LISTEN_POSITIONS));

function specs(engine: EngineDef): object {
  const { id, kind, tier } = engine;
  const { peakPowerKw, peakTorqueNm, maxThrustKn } = FIGURES[id];
  const piston = engine.kind === 'turbofan' ? undefined : engine;
  return {
    id,
    kind,
    tier,
    cylinders: piston?.cylinders ?? null,
    displacementL: piston ? displacementL(piston) : null,
    idleRpm: piston?.idleRpm ?? null,
    redlineRpm: piston?.redlineRpm ?? null,
    peakPowerKw,
    peakTorqueNm,
    maxThrustKn,
    gearboxes: kind === 'car' ? gearboxTypesOf(engine) : null,
  };
}

verb('engines', 'list the engines, as measured on the dynamometer').action((options: Options) =>
  print(
    options,
    ENGINE_IDS.map((id) => specs(ENGINES[id])),
  ),
);

engineVerb('dyno <engine>', "measure the full-throttle curve, or a turbofan's settled points").action(
  (name: string, options: Options) => {
    const { engine, seed } = chooseMachine(name, options);
    const curve =
      engine.kind === 'turbofan'
        ? turbofanDyno(createRig, engine, seed)
        : pistonDyno(createRig, engine, { seed });
    print(options, curve, curve.points);
  },
);

engineVerb('run <engine>', 'play a script of timed controls')
  .requiredOption('--script <file>', 'a JSON array of steps')
  .requiredOption('--seconds <n>', 'how long to run')
  .option('--csv <file>', 'write the readings every 10 ms')
  .option('--wav <file>', 'write the sound')
  .action((name: string, options: Options & RunOptions) =>
    print(options, runScript(createRig, chooseMachine(name, options), options)),
  );

engineVerb('drag <engine>', 'send the factory driver down the strip')
  .addOption(new Option('--event <event>', 'what is timed').choices(DRAG_EVENTS).default('quarter'))
  .option('--shift-rpm <n>', 'shift up at this speed in every gear')
  .option('--reaction <s>', 'let go of LAUNCH this long after green')
  .action((name: string, options: Options & DragOptions) => {
    const run = drag(createRig, chooseMachine(name, options), options);
    const { reactionS, sixtyFtS, splits, elapsedS, trapSpeedKmh, foul, shifts } = run;
    print(options, run, { reactionS, sixtyFtS, ...splits, elapsedS, trapSpeedKmh, foul }, shifts);
  });

engineVerb('bench [engine]', 'time the kernel').action((name: string | undefined, options: Options) =>
  print(
    options,
    (name ? [name] : ENGINE_IDS).map((id) => bench(createRig, chooseMachine(id, options))),
  ),
);

program
  .command('serve')
  .description('serve the app on this machine; this is what happens with no verb')
  .option('--port <n>', 'the port', process.env.PORT ?? '8080')
  .action(async ({ port }: { port: string }) => {
    const { serveWebApp } = await import('@/api/server/web-app');
    const folder = fileURLToPath(new URL('web', import.meta.url));
    if (!existsSync(folder)) throw new InputError('the app is not built here: use npm start, or name a verb');
    const address = await serveWebApp(folder, numberOption('--port', port, 0, 65_535)).catch(
      (error: Error) => {
        throw new InputError(error.message);
      },
    );
    console.log(`Engine Physics Simulator is at ${address}`);
  });

program
  .parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve'])
  .catch((error: unknown) => {
    if (!(error instanceof InputError || error instanceof WillNotStart)) throw error;
    console.error(`error: ${error.message}`);
    process.exitCode = BAD_INPUT;
  });
