import { CompiledQuery } from 'kysely';
import { isPostgres } from './dialect';
import type { Db } from './tables';

/** Runs `work` all or nothing, and settles only once the outcome is on disk. */
export type Transact = <Result>(work: (trx: Db) => Promise<Result>) => Promise<Result>;

interface Job {
  /** Resolves to the way to tell its caller of success. */
  run(trx: Db): Promise<() => void>;
  reject(reason: unknown): void;
}

/** Node accepts one new connection in each turn of the event loop, so long turns would shut new devices out. */
const LARGEST_GROUP = 32;

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const UNDO = CompiledQuery.raw('rollback to job');
const RELEASE = CompiledQuery.raw('release job');

/** A job that fails undoes only its own writes. If SQLite gave up the whole transaction, this throws. */
async function inSavepoint(trx: Db, { run, reject }: Job): Promise<() => void> {
  await trx.executeQuery(SAVEPOINT);
  const settle = await run(trx).catch(async (reason) => {
    await trx.executeQuery(UNDO).catch(() => Promise.reject(reason));
    return () => reject(reason);
  });
  await trx.executeQuery(RELEASE);
  return settle;
}

/**
 * SQLite has one writer, which waits for the disk at each commit. So the work that arrives in one turn of the event
 * loop shares a commit, and a slower disk makes larger groups instead of a queue. PostgreSQL does this by itself.
 */
export function groupCommits(db: Db): Transact {
  if (isPostgres(db)) return (work) => db.transaction().execute(work);
  const waiting: Job[] = [];

  async function commitWaiting() {
    const group = waiting.splice(0, LARGEST_GROUP);
    if (waiting.length > 0) setImmediate(commitWaiting);
    const outcomes: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        for (const job of group) outcomes.push(await inSavepoint(trx, job));
      });
      for (const settle of outcomes) settle();
    } catch (reason) {
      for (const { reject } of group) reject(reason);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(trx: Db) {
        const result = await work(trx);
        return () => resolve(result);
      }
      if (waiting.push({ run, reject }) === 1) setImmediate(commitWaiting);
    });
}
