import { openParcel, parcelFile } from '../src/backup/parcel';
import { concatBytes, utf8 } from '../src/vault/sealing';

export const PASSPHRASE = 'seven goats cross the ford';

export async function collect(chunks) {
  const pieces = [];
  for await (const chunk of chunks) pieces.push(chunk);
  return concatBytes(...pieces);
}

export const sourceOf = (bytes) => ({ size: bytes.length, read: async (start, end) => bytes.slice(start, end) });

export const sealed = async (store, contents) =>
  collect(parcelFile(store, await contents, { passphrase: PASSPHRASE, rounds: 1 }).content);

export const opened = (bytes, passphrase = PASSPHRASE) => openParcel(sourceOf(bytes), passphrase);

/** Gathered contents as the receiver has them, after being written to a file and read back. */
export const carried = async (store, contents) => opened(await sealed(store, contents));

/** An assessment with one photo, `photo-<id>`. */
export function addVisit(tx, id, { bytes = utf8(`picture of ${id}`), ...options } = {}) {
  const photos = [{ id: `photo-${id}`, width: 4, height: 3 }];
  const visit = { siteId: 'site', template: 'general', visitedAt: '2027-01-05T09:00:00.000Z', photos };
  tx.putFile(`photo-${id}`, bytes);
  tx.create('assessment', visit, { id, ...options });
}
