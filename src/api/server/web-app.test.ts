import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveWebApp } from './web-app';

// npm's global folder is often under a hidden one, such as ~/.nvm.
const home = mkdtempSync(path.join(tmpdir(), '.engine-physics-'));
const folder = path.join(home, 'web');
const running = new AbortController();
let address: string;

beforeAll(async () => {
  mkdirSync(folder);
  writeFileSync(path.join(folder, 'index.html'), 'page');
  writeFileSync(path.join(folder, 'kernel.wasm'), 'kernel');
  writeFileSync(path.join(home, 'outside.txt'), 'outside');
  address = await serveWebApp(folder, 0, running.signal);
});
afterAll(() => {
  running.abort();
  rmSync(home, { recursive: true });
});

test.each([
  ['/', 'text/html', 200, 'page'],
  ['/slips/1?from=strip', 'text/html', 200, 'page'],
  ['/kernel.wasm', '*/*', 200, 'kernel'],
  ['/missing.js', '*/*', 404, 'Not found'],
  ['/..%2Foutside.txt', '*/*', 404, 'Not found'],
  ['/%E0%A4%A', '*/*', 404, 'Not found'],
])('%s, asked for as %s, gives %i and %j', async (url, accept, status, text) => {
  const response = await fetch(address + url, { headers: { accept } });
  expect([response.status, await response.text()]).toEqual([status, text]);
});

test('WebAssembly has the type that lets a browser compile it as it arrives', async () => {
  expect((await fetch(`${address}/kernel.wasm`)).headers.get('content-type')).toBe('application/wasm');
});

test('a port that is taken is an error', async () => {
  await expect(serveWebApp(folder, Number(new URL(address).port))).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
