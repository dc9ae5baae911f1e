import { randomUUID } from 'node:crypto';
import { keyOf } from '@ca/core/sync/parts';
import { EMPTY_LOG, fileKey } from '@ca/core/sync/protocol';
import type { Serving, TeamLog } from '@ca/core/sync/serve';
import type { TeamRecord } from '@ca/core/sync/team-record';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import { dropParcels } from './parcels';

/** Both databases limit the parameters of one statement. */
const ROWS_AT_A_TIME = 500;

function* chunks<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += ROWS_AT_A_TIME) yield items.slice(at, at + ROWS_AT_A_TIME);
}

export const parseRecord = ({ state }: { state: string }) => JSON.parse(state) as TeamRecord;

const recordsOf = (db: Db, teamId: string) => db.selectFrom('records').where('teamId', '=', teamId);
const commitsOf = (db: Db, teamId: string) =>
  db.selectFrom('commits').select(['seq', 'tag']).where('teamId', '=', teamId);

// Limits are literal, because SQLite plans a statement again whenever a bound limit is set.
const lastCommit = prepared((db, teamId: string) => commitsOf(db, teamId).orderBy('seq', 'desc').limit(sql.lit(1)));
const commitAt = prepared((db, teamId: string, seq: number) => commitsOf(db, teamId).where('seq', '=', seq));
const recordsNamed = prepared((db, teamId: string, keys: string[]) =>
  recordsOf(db, teamId).select('state').where('key', 'in', keys),
);
const recordsAfter = prepared((db, teamId: string, cursor: number) =>
  recordsOf(db, teamId).select('state').where('seq', '>', cursor).orderBy('seq').limit(sql.lit(ROWS_AT_A_TIME)),
);
const addCommit = prepared((db, teamId: string, seq: number, tag: string) =>
  db.insertInto('commits').values({ teamId, seq, tag }),
);

type Row = [key: string, seq: number, deletedAt: number | null, state: string];
const rowOf = (record: TeamRecord): Row => [keyOf(record), record.seq, record.deletedAt, JSON.stringify(record)];

const putRecords = prepared((db, teamId: string, rows: Row[]) =>
  db
    .insertInto('records')
    .values(rows.map(([key, seq, deletedAt, state]) => ({ teamId, key, seq, deletedAt, state })))
    .onConflict((conflict) =>
      conflict.columns(['teamId', 'key']).doUpdateSet(({ ref }) => ({
        seq: ref('excluded.seq'),
        deletedAt: ref('excluded.deletedAt'),
        state: ref('excluded.state'),
      })),
    ),
);

export function teamLog(db: Db, teamId: string): TeamLog {
  return {
    async end() {
      const [last] = await lastCommit(db, teamId);
      return last ? [last.seq, last.tag] : EMPTY_LOG;
    },
    has: async ([seq, tag]) => (await commitAt(db, teamId, seq))[0]?.tag === tag,
    async get(wanted) {
      const found: TeamRecord[] = [];
      for (const keys of chunks(wanted.map(keyOf)))
        found.push(...(await recordsNamed(db, teamId, keys)).map(parseRecord));
      return found;
    },
    after: async (cursor) => (await recordsAfter(db, teamId, cursor)).map(parseRecord),
    async countAfter(cursor) {
      const query = recordsOf(db, teamId).select(({ fn }) => fn.countAll<number>().as('count'));
      return (await query.where('seq', '>', cursor).executeTakeFirstOrThrow()).count;
    },
    async commit(written, [seq, tag]) {
      for (const some of chunks(written)) await putRecords(db, teamId, some.map(rowOf));
      await addCommit(db, teamId, seq, tag);
      if (written.some((record) => record.clearedSeq === record.seq)) await dropParcels(db, teamId);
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
  tag: randomUUID().slice(-12),
});
