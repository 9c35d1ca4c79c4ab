import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const sim = (words: string[], input?: string) =>
  spawnSync(process.execPath, ['dist/cli.mjs', ...words], { encoding: 'utf8', input });

function run(script: string, ...options: string[]) {
  const folder = mkdtempSync(path.join(tmpdir(), 'engine-physics-'));
  const [file, csv, wav] = ['script.json', 'out.csv', 'out.wav'].map((name) => path.join(folder, name));
  writeFileSync(file, script);
  const words = [
    'run',
    'inline4',
    '--script',
    file,
    '--seconds',
    '4',
    '--csv',
    csv,
    '--wav',
    wav,
    '--json',
    ...options,
  ];
  return { csv, wav, ...sim(words) };
}

test('a script saved on Windows runs, and its readings and sound are written', () => {
  const { stdout, csv, wav } = run('\uFEFF[{"t":0,"press":"start"},\r\n{"t":2,"throttle":1,"holdRpm":4000}]');
  expect(JSON.parse(stdout).rpm).toBeCloseTo(4000, -1);
  expect(readFileSync(csv, 'utf8').trim().split('\n')).toHaveLength(401);
  expect(statSync(wav).size).toBe(44 + 4 * 48000 * 2 * 2);
});

test.each([
  ['[{"t":0,"throttle":2}]', [], 'step 1: throttle'],
  ['[{"t":0,"thrust":1}]', [], 'thrust'],
  ['[{"t":2},{"t":1}]', [], 'step 2: t'],
  ['[{\n', [], 'script.json'],
  ['[{"t":0,"holdRpm":19000}]', [], 'step 1: holdRpm'],
  ['[]', ['--wav', '/no/such/folder/out.wav'], 'out.wav'],
  ['[]', ['--seconds', '1e9'], '--seconds'],
  ['[]', ['--set', 'boreMm=9000'], 'boreMm'],
  ['[]', ['--listen', 'roof'], '--listen'],
])('%j %j is refused in one line that names %s', (script, options, cause) => {
  const { status, stderr, csv, wav } = run(script, ...options);
  expect(status).toBe(2);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect([csv, wav].some(existsSync)).toBe(false);
});

test('a script can come from a pipe, and the readings go to one', () => {
  const { stdout } = sim(
    'run inline4 --script - --seconds 1 --csv -'.split(' '),
    '[{"t":0,"press":"start"}]',
  );
  expect(stdout).toMatch(/^t,rpm,/);
  expect(stdout.trim().split('\n')).toHaveLength(101);
});

test('the size limit holds for a pipe too', () => {
  const { status, stderr } = sim('run inline4 --script - --seconds 1'.split(' '), '[]'.padEnd(20e6 + 1));
  expect([status, stderr]).toEqual([2, 'error: -: is larger than 20 MB\n']);
});

test('a control that the machine lacks is named, and the script still runs', () => {
  const { status, stderr } = run('[{"t":0,"mixture":0.5}]');
  expect([status, stderr]).toEqual([0, expect.stringMatching(/^warning: .* ignores mixture/)]);
});
