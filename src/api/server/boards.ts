import { sql } from 'kysely';

import type { Board, BoardQuery, Entry, PostedRun } from '@/api/leaderboard/contract';
import { factoryPassOf } from '@/core/figures';

import { aliasOf } from './accounts';
import type { Database, Tables } from './database';
import { Refusal } from './refusal';

/** Perfect launches and shifts gain a few per cent on the factory driver. Nothing gains this much. */
const FLOOR_SHARE = 0.85;
const FASTEST_TRAP_SHARE = 1.1;

const boardOf = ({ engineId, event }: Pick<BoardQuery, 'engineId' | 'event'>): string =>
  `${engineId}/${event}`;

function checkPossible(run: PostedRun): void {
  const factory = factoryPassOf(run)?.times;
  if (!factory) throw new Refusal(422, `${run.engineId} has no ${run.gearboxId} gearbox`);
  if (run.elapsedS < FLOOR_SHARE * factory.elapsedS)
    throw new Refusal(422, 'elapsedS: that car cannot run so quick a time');
  if ((run.trapSpeedKmh === null) !== (factory.trapSpeedKmh === null))
    throw new Refusal(422, 'trapSpeedKmh: the quarter mile has one, and 0-100 has none');
  if (run.trapSpeedKmh! > FASTEST_TRAP_SHARE * factory.trapSpeedKmh!)
    throw new Refusal(422, 'trapSpeedKmh: that car cannot go so fast');
}

/** Stores a run once, however often it is sent. Returns whether it was new. */
export async function postRun(db: Database, player: string, run: PostedRun): Promise<boolean> {
  checkPossible(run);
  const result = {
    player,
    board: boardOf(run),
    gearbox: run.gearboxId,
    elapsed_ms: Math.round(1000 * run.elapsedS),
    trap: run.trapSpeedKmh === null ? null : Math.round(100 * run.trapSpeedKmh),
  };
  const row: Tables['runs'] = {
    ...result,
    id: run.id,
    reaction_ms: Math.round(1000 * run.reactionS),
    started_at: new Date(run.startedAt).toISOString(),
  };
  return db.transaction().execute(async (transaction) => {
    const added = await transaction
      .insertInto('runs')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) {
      const stored = await transaction
        .selectFrom('runs')
        .selectAll()
        .where('id', '=', run.id)
        .executeTakeFirstOrThrow();
      if (Object.entries(row).some(([column, value]) => stored[column as keyof typeof row] !== value))
        throw new Refusal(409, 'Another run has this id');
      return false;
    }
    const best = { ...result, set_at: new Date().toISOString() };
    await transaction
      .insertInto('bests')
      .values(best)
      .onConflict((conflict) =>
        conflict
          .columns(['board', 'player'])
          .doUpdateSet(best)
          .where('bests.elapsed_ms', '>', best.elapsed_ms),
      )
      .execute();
    return true;
  });
}

const entryOf = (best: Tables['bests'], rank: number): Entry => ({
  rank,
  alias: aliasOf(best.player),
  gearboxId: best.gearbox as Entry['gearboxId'],
  elapsedS: best.elapsed_ms / 1000,
  trapSpeedKmh: best.trap === null ? null : best.trap / 100,
});

export async function readBoard(
  db: Database,
  query: BoardQuery & { limit: number },
  player: string | undefined,
): Promise<Board> {
  const board = db.selectFrom('bests').where('board', '=', boardOf(query));
  const leaders = await board
    .selectAll()
    .orderBy('elapsed_ms')
    .orderBy('set_at')
    .orderBy('player')
    .limit(query.limit)
    .execute();
  const entries = leaders.map((best, i) => entryOf(best, i + 1));
  const own = player && (await board.selectAll().where('player', '=', player).executeTakeFirst());
  if (!own) return { entries, own: null };
  const { ahead } = await board
    .select(db.fn.countAll().as('ahead'))
    .where(sql<boolean>`(elapsed_ms, set_at, player) < (${own.elapsed_ms}, ${own.set_at}, ${own.player})`)
    .executeTakeFirstOrThrow();
  return { entries, own: entryOf(own, Number(ahead) + 1) };
}
