import { existsSync } from 'node:fs';
import { systemClock } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import { localBus } from '../bus';
import type { Context } from '../context';
import { openDatabase, type Storage, sqlitePath } from '../db/database';

/** Works on a server's database, running or not. Running nodes then check each of their sockets again. */
export async function administer<Result>(
  storage: Storage,
  work: (context: Context) => Promise<Result>,
  { create = false } = {},
): Promise<Result> {
  if (!create && !storage.databaseUrl && !existsSync(sqlitePath(storage.data))) {
    throw new UserError(`${storage.data} holds no server data. Give the server’s folder with --data.`);
  }
  const db = await openDatabase(storage);
  try {
    const result = await work({ db, bus: localBus(), clock: systemClock });
    if (storage.databaseUrl) {
      const { notifyNodes } = await import('../postgres-bus');
      // The work is done, so it must not be reported as failed. Nodes check each socket's access again by themselves.
      await notifyNodes(db, [{ type: 'anything' }]).catch(() => {});
    }
    return result;
  } finally {
    await db.destroy();
  }
}
