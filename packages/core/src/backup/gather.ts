import { sessionOf } from '../accounts/session';
import type { Store } from '../store/store';
import { type Contents, namedIn, type Purpose } from './parcel';

/** `body` with the photos and attachments that it names. Nothing names a publication, so none is among them. */
export async function gather(store: Store, purpose: Purpose, body: unknown, withFiles = true): Promise<Contents> {
  const madeAt = store.clock.now();
  const files = withFiles ? namedIn(body, await store.fileIds()) : [];
  return { purpose, madeAt, madeBy: sessionOf(store)?.user.name, files, body };
}
