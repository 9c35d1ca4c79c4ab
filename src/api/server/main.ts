import { openDatabase } from './database';
import { buildServer } from './leaderboard';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const db = await openDatabase(settings.DATABASE_URL ?? settings.DATABASE_FILE).catch(
    ({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`${settings.DATABASE_URL ? 'DATABASE_URL' : 'DATABASE_FILE'}: ${message || code}`);
    },
  );
  const server = await buildServer({
    db,
    provider: settings.OIDC_ISSUER
      ? { issuer: settings.OIDC_ISSUER, audience: settings.OIDC_AUDIENCE! }
      : undefined,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
  });
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(
      signal,
      () =>
        void server
          .close()
          .then(() => db.destroy())
          .then(() => process.exit()),
    );
  console.log(`The leaderboard is at ${address}`);
  if (!settings.OIDC_ISSUER) console.error('warning: OIDC_ISSUER is not set, so nobody can sign in');
}

serve().catch((error: Error) => {
  console.error(`error: ${error.message || error.name}`);
  process.exit(2);
});
