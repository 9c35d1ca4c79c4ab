import { aRun, standIn } from '@test/leaderboard';

import type { Run } from '@/core/drag/run';

import { LeaderboardClient } from './client';
import { Outbox } from './outbox';

let server: Awaited<ReturnType<typeof standIn>>;
afterEach(() => server.close());

async function setUp() {
  server = await standIn();
  const address = await server.server.listen({ host: '127.0.0.1', port: 0 });
  const state = {
    online: true,
    token: await server.signIn('one'),
    refusals: [] as number[],
    runs: [aRun({ posted: 'pending' }) as Run],
  };
  const client = new LeaderboardClient(address, () => state.token, 300);
  const outbox = new Outbox({
    pending: () => state.runs.filter(({ posted }) => posted === 'pending'),
    canSend: () => state.online,
    send: (run) => client.post(run),
    mark: async (id, posted) =>
      void Object.assign(
        state.runs.find((run) => run.id === id)!,
        { posted },
      ),
    onRefused: (status) => state.refusals.push(status),
  });
  const flushed = async () => (await outbox.flush(), state.runs[0]?.posted);
  return {
    state,
    flushed,
    stored: async () => (await server.db.selectFrom('runs').select('id').execute()).length,
  };
}

test.each(['fail', 'delay'] as const)(
  'when the server is set to %s the run stays pending, and is then counted once',
  async (mode) => {
    const { flushed, stored } = await setUp();
    server.switches.mode = mode;
    expect(await flushed()).toBe('pending');
    server.switches.mode = 'work';
    expect([await flushed(), await stored()]).toEqual(['posted', 1]);
  },
);

test('a refusal or a lapsed session marks the run failed, and says which', async () => {
  const { state, flushed } = await setUp();
  server.switches.mode = 'refuse';
  expect(await flushed()).toBe('failed');
  server.switches.mode = 'work';
  Object.assign(state, { token: 'lapsed' }).runs[0].posted = 'pending';
  expect([await flushed(), state.refusals]).toEqual(['failed', [422, 401]]);
});

test('offline nothing is sent, and a run deleted meanwhile never is', async () => {
  const { state, flushed, stored } = await setUp();
  state.online = false;
  expect(await flushed()).toBe('pending');
  Object.assign(state, { online: true, runs: [] });
  expect([await flushed(), await stored()]).toEqual([undefined, 0]);
});
