import { KINDS } from '@ca/core/records/catalog';
import { draftTable } from '@ca/core/store/drafts';
import { progressTable } from '@ca/core/study/decks';
import { HttpSyncStore } from '@ca/core/sync/http-sync-store';
import { WebSocket } from 'ws';

export function remoteOf({ connection, session }) {
  const openSocket = (url) => new WebSocket(url);
  return new HttpSyncStore({ connection, server: session.server, teamId: session.team.id, openSocket });
}

/** All that a user can see of a store, as JSON. */
export async function visibleIn(store) {
  const records = KINDS.flatMap((kind) => [...store.list(kind), ...store.trash(kind)]);
  const files = {};
  for (const id of await store.fileIds()) files[id] = Buffer.from(await store.readFile(id)).toString('base64');
  return {
    records: Object.fromEntries(records.map((record) => [`${record.kind}/${record.id}`, record])),
    files,
    drafts: [...store.rows(draftTable)],
    progress: [...store.rows(progressTable)],
  };
}
