import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import pg from 'pg';

/** Times are whole milliseconds, and speeds hundredths of a km/h, so that both databases keep them exactly. */
interface Result {
  player: string;
  board: string;
  gearbox: string;
  elapsed_ms: number;
  trap: number | null;
}

export interface Tables {
  sessions: { token_hash: string; player: string; expires_at: string };
  runs: Result & { id: string; reaction_ms: number; started_at: string };
  /** Each player's quickest run on each board. `set_at` settles ties: the first to post a time keeps its place. */
  bests: Result & { set_at: string };
}

export type Database = Kysely<Tables>;

export const POSTGRES_ADDRESS = /^postgres(ql)?:\/\//;

const MIGRATIONS: Record<string, Migration> = {
  '001-boards': {
    async up({ schema }) {
      const results = (name: string): ReturnType<typeof schema.createTable> =>
        schema
          .createTable(name)
          .addColumn('player', 'text', (column) => column.notNull())
          .addColumn('board', 'text', (column) => column.notNull())
          .addColumn('gearbox', 'text', (column) => column.notNull())
          .addColumn('elapsed_ms', 'integer', (column) => column.notNull())
          .addColumn('trap', 'integer');
      await schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('player', 'text', (column) => column.notNull())
        .addColumn('expires_at', 'text', (column) => column.notNull())
        .execute();
      await schema.createIndex('sessions_by_expiry').on('sessions').column('expires_at').execute();
      await results('runs')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('reaction_ms', 'integer', (column) => column.notNull())
        .addColumn('started_at', 'text', (column) => column.notNull())
        .execute();
      await results('bests')
        .addColumn('set_at', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('bests_key', ['board', 'player'] as never)
        .execute();
      await schema
        .createIndex('bests_by_time')
        .on('bests')
        .columns(['board', 'elapsed_ms', 'set_at', 'player'])
        .execute();
    },
  },
};

function sqlite(file: string): SqliteDialect {
  const database = new Sqlite(file);
  try {
    database.pragma('journal_mode = WAL');
  } catch (error) {
    // This does not wait for another copy that is making the same change, which then holds for both.
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
  }
  // A run is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
}

function postgres(connectionString: string): PostgresDialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // The pool replaces an idle connection that breaks, but would end the process if nobody listened.
  pool.on('error', ({ message }) => console.error(`A database connection was lost: ${message}`));
  return new PostgresDialect({ pool });
}

/** Opens a PostgreSQL address or a SQLite file, and brings it up to date. */
export async function openDatabase(location: string): Promise<Database> {
  const isFile = !POSTGRES_ADDRESS.test(location);
  const db = new Kysely<Tables>({ dialect: isFile ? sqlite(location) : postgres(location) });
  // Kysely gives migrations a lock and a transaction on PostgreSQL, and neither on SQLite.
  if (isFile) await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  if (isFile) await sql`commit`.execute(db);
  return db;
}
