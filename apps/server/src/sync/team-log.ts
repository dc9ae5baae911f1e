import { randomBytes } from 'node:crypto';
import { keyOf } from '@ca/core/sync/parts';
import { EMPTY_LOG, fileKey } from '@ca/core/sync/protocol';
import type { Serving, TeamLog } from '@ca/core/sync/serve';
import type { TeamRecord } from '@ca/core/sync/team-record';
import type { Db } from '../db/tables';

/** Both databases limit the parameters of one statement. */
const ROWS_AT_A_TIME = 500;

function* chunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += ROWS_AT_A_TIME) yield items.slice(at, at + ROWS_AT_A_TIME);
}

export const parseRecord = ({ state }: { state: string }) => JSON.parse(state) as TeamRecord;

export function teamLog(db: Db, teamId: string): TeamLog {
  const records = db.selectFrom('records').where('teamId', '=', teamId);
  const commits = db.selectFrom('commits').select(['seq', 'tag']).where('teamId', '=', teamId);
  return {
    async end() {
      const last = await commits.orderBy('seq', 'desc').limit(1).executeTakeFirst();
      return last ? [last.seq, last.tag] : EMPTY_LOG;
    },
    has: async ([seq, tag]) => (await commits.where('seq', '=', seq).executeTakeFirst())?.tag === tag,
    async get(wanted) {
      const found: TeamRecord[] = [];
      for (const keys of chunks(wanted.map(keyOf))) {
        found.push(...(await records.select('state').where('key', 'in', keys).execute()).map(parseRecord));
      }
      return found;
    },
    async after(cursor, limit) {
      return (await records.select('state').where('seq', '>', cursor).orderBy('seq').limit(limit).execute()).map(
        parseRecord,
      );
    },
    async countAfter(cursor) {
      const query = records.select(({ fn }) => fn.countAll<number>().as('count')).where('seq', '>', cursor);
      return (await query.executeTakeFirstOrThrow()).count;
    },
    async commit(written, [seq, tag]) {
      for (const some of chunks(written)) {
        const rows = some.map((record) => {
          const { seq, deletedAt } = record;
          return { teamId, key: keyOf(record), seq, deletedAt, state: JSON.stringify(record) };
        });
        await db
          .insertInto('records')
          .values(rows)
          .onConflict((conflict) =>
            conflict.columns(['teamId', 'key']).doUpdateSet(({ ref }) => ({
              seq: ref('excluded.seq'),
              deletedAt: ref('excluded.deletedAt'),
              state: ref('excluded.state'),
            })),
          )
          .execute();
      }
      await db.insertInto('commits').values({ teamId, seq, tag }).execute();
    },
    async removeFiles(record, files) {
      for (const keys of chunks(files.map((file) => fileKey({ ...record, file })))) {
        await db.deleteFrom('filePieces').where('teamId', '=', teamId).where('key', 'in', keys).execute();
      }
    },
  };
}

/** `trx` must hold the team's lock. */
export const servingOf = (trx: Db, teamId: string, now: number): Serving => ({
  log: teamLog(trx, teamId),
  now,
  tag: randomBytes(6).toString('base64url'),
});
