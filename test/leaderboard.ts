import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

import { openDatabase } from '@/api/server/database';
import { buildServer, type ServerOptions } from '@/api/server/leaderboard';

const PROVIDER = { issuer: 'https://issuer.example', audience: 'engine-physics' };

export const aRun = (changes = {}) => ({
  id: randomUUID(),
  engineId: 'inline4' as const,
  gearboxId: 'manual6' as const,
  event: 'quarter' as const,
  elapsedS: 14.5,
  reactionS: 0.2,
  trapSpeedKmh: 158.25,
  startedAt: '2027-01-02T03:04:05.000Z',
  ...changes,
});

/** The real server, by default on an in-memory database, with a switch to misbehave. */
export async function standIn(location = ':memory:', options: Partial<ServerOptions> = {}) {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const db = await openDatabase(location);
  const keys = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
  const server = await buildServer({
    db,
    provider: { ...PROVIDER, keys },
    requestsPerMinute: 10_000,
    ...options,
  });
  const switches = { mode: 'work' as 'work' | 'fail' | 'refuse' | 'delay' };
  server.addHook('onRequest', async (_request, reply) => {
    if (switches.mode === 'fail' || switches.mode === 'refuse')
      await reply.code(switches.mode === 'fail' ? 503 : 422).send({});
  });
  server.addHook('onSend', async () => void (switches.mode === 'delay' && (await setTimeout(400))));
  const idToken = (claims = {}, key = privateKey) =>
    new SignJWT({
      iss: PROVIDER.issuer,
      aud: PROVIDER.audience,
      sub: 'one',
      exp: Date.now() / 1000 + 60,
      ...claims,
    })
      .setProtectedHeader({ alg: 'ES256' })
      .sign(key);
  const post = (url: string, payload: object | string, token = '') =>
    server.inject({
      method: 'POST',
      url,
      payload,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    });
  return {
    db,
    server,
    switches,
    idToken,
    post,
    signIn: async (sub: string): Promise<string> =>
      (await post('/auth/session', { idToken: await idToken({ sub, email: 'driver@example.com' }) })).json()
        .token,
    board: async (token = '', more = '') =>
      (
        await server.inject({
          url: `/leaderboards?engineId=inline4&event=quarter${more}`,
          headers: { authorization: `Bearer ${token}` },
        })
      ).json(),
    close: () => server.close().then(() => db.destroy()),
  };
}
