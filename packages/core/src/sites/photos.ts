import type { Store } from '../store/store';
import { tableNamed } from '../store/table';
import type { Bytes } from '../vault/ports';
import type { SitePhoto } from './records';

const PREFIX = 'photo-';

/** Seals a photo at once, so that the draft that names it survives a kill. Returns its id. */
export async function keepPhoto(store: Store, bytes: Bytes): Promise<string> {
  const id = PREFIX + store.newId();
  await store.transact((tx) => tx.putFile(id, bytes));
  return id;
}

/** The photo in a file of its own, since a file is purged with its record. Undefined if it is not on this device. */
export async function copyPhoto(store: Store, photo: SitePhoto): Promise<SitePhoto | undefined> {
  const bytes = await store.readFile(photo.id);
  return bytes ? { ...photo, id: await keepPhoto(store, bytes) } : undefined;
}

/** Removes photos that nothing names any more: those taken out of an assessment, or left by a discarded draft. */
export async function sweepPhotos(store: Store, fileIds: readonly string[]): Promise<void> {
  const unused = new Set(fileIds.filter((id) => id.startsWith(PREFIX)));
  if (unused.size === 0) return;
  await store.transact((tx) => {
    for (const { photos } of [...store.list('assessment'), ...store.trash('assessment')])
      for (const { id } of photos) unused.delete(id);
    if (unused.size === 0) return;
    // Drafts, conflicts and reports name photos too.
    for (const name of store.tableNames()) {
      const stored = JSON.stringify([...store.rows(tableNamed(name)).values()]);
      for (const id of unused) if (stored.includes(id)) unused.delete(id);
    }
    for (const id of unused) tx.removeFile(id);
  });
}
