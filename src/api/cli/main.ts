import { fileURLToPath } from 'node:url';

import { Command, Option } from 'commander';

import { loadRigFactory } from '@/api/engine/node';
import { ENGINE_IDS, GEARBOX_TYPES } from '@/core/catalog/ids';
import { CLUTCH_MODES, DRAG_EVENTS, DRIVE_MODES, LISTEN_POSITIONS } from '@/core/choices';
import { pistonDyno } from '@/core/run/piston-dyno';
import { WillNotStart } from '@/core/run/rig';
import { turbofanDyno } from '@/core/run/turbofan-dyno';

import { version } from '../../../package.json';
import { bench } from './bench';
import { drag, type DragOptions } from './drag';
import { listEngines } from './engines';
import { warnIgnored, warnLacking } from './ignored';
import { chooseMachine, flagsOf, InputError, type MachineOptions, STANDARD_STREAM } from './input';
import { print, report, showProgress } from './print';
import { type RunOptions, runScript } from './run';
import { serve } from './serve';

type Options = MachineOptions & { json?: boolean };

const BAD_INPUT = 2;
/** What a shell reports for any program whose reader has gone. */
const PIPE_CLOSED = 141;

const createRig = loadRigFactory(new URL('kernel.wasm', import.meta.url));
const program = new Command('engine-physics')
  .version(version)
  .configureOutput({ outputError: report })
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : BAD_INPUT));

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
    .addOption(new Option('--listen <position>', 'where the sound is heard').choices(LISTEN_POSITIONS))
    .addHelpText('after', `\nEngines: ${ENGINE_IDS.join(', ')}`);

verb('engines', 'list the engines, as measured on the dynamometer').action((options: Options) =>
  print(options, listEngines()),
);

engineVerb('dyno <engine>', "measure the full-throttle curve, or a turbofan's settled points").action(
  (name: string, options: Options) => {
    const { engine, seed } = chooseMachine(name, options);
    const curve =
      engine.kind === 'turbofan'
        ? turbofanDyno(createRig, engine, seed)
        : pistonDyno(createRig, engine, { seed });
    warnIgnored('dyno', flagsOf(options));
    print(options, curve, [curve.points]);
  },
);

engineVerb('run <engine>', 'play a script of timed controls')
  .requiredOption(
    '--script <file>',
    'a JSON array of steps, such as [{"t":0,"press":"start"}]; - is standard input',
  )
  .requiredOption('--seconds <n>', 'how long to run')
  .option('--csv <file>', 'write the readings every 10 ms; - is standard output')
  .option('--wav <file>', 'write the sound; - is standard output')
  .action(async (name: string, options: Options & RunOptions) => {
    const state = await runScript(createRig, chooseMachine(name, options), options);
    if (![options.csv, options.wav].includes(STANDARD_STREAM)) print(options, state);
  });

engineVerb('drag <engine>', 'send the factory driver down the strip')
  .addOption(new Option('--event <event>', 'what is timed').choices(DRAG_EVENTS).default('quarter'))
  .option('--shift-rpm <n>', 'shift up at this speed in every gear')
  .option('--reaction <s>', 'let go of LAUNCH this long after green')
  .action((name: string, options: Options & DragOptions) => {
    const machine = chooseMachine(name, options);
    const run = drag(createRig, machine, options);
    const { reactionS, sixtyFtS, splits, elapsedS, trapSpeedKmh, foul, shifts } = run;
    warnLacking(machine, flagsOf(options));
    print(options, run, [{ reactionS, sixtyFtS, ...splits, elapsedS, trapSpeedKmh, foul }, shifts]);
  });

engineVerb('bench [engine]', 'time the kernel').action((name: string | undefined, options: Options) => {
  const machines = (name === undefined ? ENGINE_IDS : [name]).map((id) => chooseMachine(id, options));
  const timings = machines.map((machine) => {
    warnLacking(machine, flagsOf(options));
    showProgress(`Timing ${machine.engine.id}`);
    return bench(createRig, machine);
  });
  showProgress('');
  print(options, timings);
});

program
  .command('serve')
  .description('serve the app on this machine; this is what happens with no verb')
  .option('--port <n>', 'the port', process.env.PORT || '8080')
  .action(async ({ port }: { port: string }) => {
    const address = await serve(fileURLToPath(new URL('web', import.meta.url)), port);
    console.log(`Engine Physics Simulator is at ${address}`);
  });

program
  .parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve'])
  .catch((error: unknown) => {
    if (!(error instanceof InputError || error instanceof WillNotStart)) throw error;
    const readerLeft = (error.cause as NodeJS.ErrnoException | undefined)?.code === 'EPIPE';
    if (!readerLeft) report(`error: ${error.message}`);
    process.exitCode = readerLeft ? PIPE_CLOSED : BAD_INPUT;
  });
