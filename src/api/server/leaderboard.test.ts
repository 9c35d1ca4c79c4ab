import { aRun, standIn } from '@test/leaderboard';
import * as fc from 'fast-check';
import { generateKeyPair } from 'jose';

const LOCATIONS = [
  ['SQLite', ':memory:'],
  ...(process.env.TEST_DATABASE_URL ? [['PostgreSQL', process.env.TEST_DATABASE_URL]] : []),
];

describe.each(LOCATIONS)('on %s', (_name, location) => {
  let it: Awaited<ReturnType<typeof standIn>>;
  beforeEach(async () => {
    it = await standIn(location);
    for (const table of ['runs', 'bests', 'sessions'] as const) await it.db.deleteFrom(table).execute();
  });
  afterEach(() => it.close());

  test("a board ranks each player's best, and gives the caller's place past its limit", async () => {
    const [one, two, three] = await Promise.all(['one', 'two', 'three'].map(it.signIn));
    for (const [token, elapsedS] of [
      [one, 14.9],
      [one, 14.3],
      [one, 14.7],
      [two, 14.1],
      [three, 15],
    ] as const)
      expect((await it.post('/runs', aRun({ elapsedS }), token)).statusCode).toBe(201);
    const { entries, own } = await it.board(three, '&limit=2');
    expect(entries).toMatchObject([
      { rank: 1, elapsedS: 14.1, gearboxId: 'manual6', trapSpeedKmh: 158.25 },
      { rank: 2, elapsedS: 14.3 },
    ]);
    expect(own).toMatchObject({ rank: 3, elapsedS: 15, alias: expect.stringMatching(/^\w+ \w+ \d{4}$/) });
    expect((await it.board()).own).toBeNull();
  });

  test('a run is stored once, even when requests race, and its id is no use for another', async () => {
    const [one, two, run] = [await it.signIn('one'), await it.signIn('two'), aRun()];
    const replies = await Promise.all(Array.from({ length: 8 }, () => it.post('/runs', run, one)));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([
      200, 200, 200, 200, 200, 200, 200, 201,
    ]);
    expect((await it.post('/runs', { ...run, elapsedS: 14.2 }, one)).statusCode).toBe(409);
    expect((await it.post('/runs', run, two)).statusCode).toBe(409);
    expect((await it.board()).entries).toMatchObject([{ elapsedS: 14.5 }]);
  });

  test.each([
    [{ engineId: 'fighter' }, 'engineId'],
    [{ engineId: 'v12' }, 'gearbox'],
    [{ reactionS: -0.1 }, 'foul'],
    [{ foul: true }, 'foul'],
    [{ elapsedS: 11 }, 'elapsedS'],
    [{ trapSpeedKmh: 300 }, 'trapSpeedKmh'],
    [{ id: 'x' }, 'id'],
  ])('a run with %j is refused for its %s', async (changes, cause) => {
    const reply = await it.post('/runs', aRun(changes), await it.signIn('one'));
    expect([Math.floor(reply.statusCode / 100), reply.json().message]).toEqual([
      4,
      expect.stringContaining(cause),
    ]);
  });

  test('forged, expired and misdirected ID tokens, and expired sessions, are refused', async () => {
    const tokens = [
      it.idToken({}, (await generateKeyPair('ES256')).privateKey),
      it.idToken({ exp: 1 }),
      it.idToken({ aud: 'other' }),
      it.idToken({ iss: 'https://other.example' }),
      'a.b.c',
    ];
    for (const idToken of await Promise.all(tokens))
      expect((await it.post('/auth/session', { idToken })).statusCode).toBe(401);
    const token = await it.signIn('one');
    await it.db.updateTable('sessions').set({ expires_at: '2020-01-01' }).execute();
    expect((await it.post('/runs', aRun(), token)).statusCode).toBe(401);
  });

  test('no token, name or address is stored', async () => {
    const token = await it.signIn('somebody');
    const stored = JSON.stringify(await it.db.selectFrom('sessions').selectAll().execute());
    expect([token, 'somebody', 'example.com'].filter((secret) => stored.includes(secret))).toEqual([]);
  });

  test('malformed input never gives a 500', async () => {
    const token = await it.signIn('one');
    const body = fc.oneof(
      fc.string(),
      fc.json(),
      fc
        .tuple(fc.constantFrom(...Object.keys(aRun())), fc.jsonValue())
        .map(([field, value]) => aRun({ [field]: value })),
    );
    const property = fc.asyncProperty(
      fc.constantFrom('/runs', '/auth/session'),
      body,
      async (url, payload) => {
        expect((await it.post(url, payload, token)).statusCode).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 200 });
    expect((await it.post('/runs', { padding: 'x'.repeat(20_000) }, token)).statusCode).toBe(413);
  });
});

test('with no provider nobody can sign in, and a flood is told to slow down', async () => {
  const { post, idToken, close } = await standIn(':memory:', { provider: undefined, requestsPerMinute: 1 });
  const ask = async () => (await post('/auth/session', { idToken: await idToken() })).statusCode;
  expect([await ask(), await ask()]).toEqual([403, 429]);
  await close();
});
