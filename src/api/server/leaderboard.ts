import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { boardQuery, runRequest, sessionRequest } from '@/api/leaderboard/contract';

import { Accounts, type Provider } from './accounts';
import { postRun, readBoard } from './boards';
import type { Database } from './database';
import { Refusal } from './refusal';

export interface ServerOptions {
  db: Database;
  /** Without one, nobody can sign in. */
  provider?: Provider;
  /** For each address. */
  requestsPerMinute?: number;
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
}

const LARGEST_BODY_BYTES = 16_384;

function parse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (error)
    throw new Refusal(400, `${error.issues[0].path.join('.') || 'body'}: ${error.issues[0].message}`);
  return data;
}

export async function buildServer({
  db,
  provider,
  requestsPerMinute = 120,
  trustProxy,
}: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({ bodyLimit: LARGEST_BODY_BYTES, requestTimeout: 15_000, trustProxy });
  const accounts = new Accounts(db, provider);
  // Any origin may call it, since a session is a bearer token and never a cookie.
  await server.register(cors);
  await server.register(rateLimit, { max: requestsPerMinute, timeWindow: 60_000 });
  server.setErrorHandler((error: FastifyError, _request, reply) => {
    if (!error.statusCode) console.error(error.stack);
    return reply
      .code(error.statusCode ?? 500)
      .send({ message: error.statusCode ? error.message : 'The server failed' });
  });

  server.post('/auth/session', ({ body }) => accounts.openSession(parse(sessionRequest, body).idToken));
  server.post('/runs', async ({ body, headers }, reply) => {
    const player = await accounts.playerOf(headers.authorization);
    if (!player) throw new Refusal(401, 'Sign in to post');
    const run = parse(runRequest, body);
    return reply.code((await postRun(db, player, run)) ? 201 : 200).send({ id: run.id });
  });
  server.get('/leaderboards', async ({ query, headers }) =>
    readBoard(db, parse(boardQuery, query), await accounts.playerOf(headers.authorization)),
  );
  return server;
}
