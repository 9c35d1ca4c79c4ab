import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { aRun } from '@test/leaderboard';

import { LeaderboardClient } from '@/api/leaderboard/client';

import { openDatabase } from './database';

test('a run that was acknowledged is still there after the server is killed', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'engine-physics-'));
  const file = path.join(folder, 'boards.sqlite');
  const db = await openDatabase(file);
  await db
    .insertInto('sessions')
    .values({
      token_hash: createHash('sha256').update('token').digest('hex'),
      player: 'abcdef01',
      expires_at: '9999',
    })
    .execute();
  await db.destroy();
  const session = async <Result>(ask: (client: LeaderboardClient) => Promise<Result>) => {
    const server = spawn(process.execPath, ['--import', 'tsx', 'src/api/server/main.ts'], {
      env: { PORT: '0', DATABASE_FILE: file, NODE_ENV: 'test' },
    });
    const [greeting] = await once(server.stdout, 'data');
    return ask(new LeaderboardClient(/http\S+/.exec(String(greeting))![0], () => 'token')).finally(
      () => server.kill('SIGKILL') && once(server, 'exit'),
    );
  };
  await session((client) => client.post(aRun()));
  expect((await session((client) => client.board(aRun()))).own?.elapsedS).toBe(14.5);
  rmSync(folder, { recursive: true });
});
