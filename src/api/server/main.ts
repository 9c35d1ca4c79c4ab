import { z } from 'zod';

import { openDatabase } from './database';
import { buildServer } from './leaderboard';

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8791),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    DATABASE_FILE: z.string().default('leaderboard.sqlite'),
    OIDC_ISSUER: z.url().optional(),
    OIDC_AUDIENCE: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().positive().optional(),
    TRUST_PROXY: z.string().optional(),
  })
  .refine((settings) => !settings.OIDC_ISSUER || settings.OIDC_AUDIENCE, {
    path: ['OIDC_AUDIENCE'],
    error: 'is needed with OIDC_ISSUER',
  });

async function serve(): Promise<void> {
  // A setting that is empty is one that is not set.
  const { data: settings, error } = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== '')),
  );
  if (error) throw new Error(`${error.issues[0].path.join('.')}: ${error.issues[0].message}`);
  const db = await openDatabase(settings.DATABASE_URL ?? settings.DATABASE_FILE);
  const server = await buildServer({
    db,
    provider: settings.OIDC_ISSUER
      ? { issuer: settings.OIDC_ISSUER, audience: settings.OIDC_AUDIENCE! }
      : undefined,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
  });
  console.log(`The leaderboard is at ${await server.listen({ host: settings.HOST, port: settings.PORT })}`);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(
      signal,
      () =>
        void server
          .close()
          .then(() => db.destroy())
          .then(() => process.exit()),
    );
}

serve().catch((error: Error) => {
  console.error(`error: ${error.message || error.name}`);
  process.exit(2);
});
