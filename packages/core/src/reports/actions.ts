import { createDocument } from '../documents/actions';
import { UserError } from '../errors';
import { KINDS, type Stored, typeOf } from '../records/catalog';
import { copyPhoto } from '../sites/photos';
import type { SitePhoto } from '../sites/records';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import type { Report } from './writing';

/**
 * Saves a report as a private draft, and returns its id. It holds copies of the text and photos,
 * so what was sent stays as it was whatever becomes of the records.
 */
export async function saveReport(store: Store, report: Report, photos: readonly SitePhoto[] = []): Promise<string> {
  const copies: SitePhoto[] = [];
  for (const photo of photos) {
    const copy = await copyPhoto(store, photo);
    if (!copy) throw new UserError('A photo is not on this device yet. Fetch it in the assessment first.');
    copies.push(copy);
  }
  return store.transact((tx) => {
    const id = createDocument(tx, { form: 'report', ...report });
    tx.update('document', id, { photos: copies });
    return id;
  });
}

/** The team's records, the trash included. */
export function teamRecords(store: Store): Stored[] {
  const kinds = KINDS.filter((kind) => typeOf(kind).shareable);
  return kinds
    .flatMap((kind): Stored[] => [...store.list(kind), ...store.trash(kind)])
    .filter((record) => record.shared);
}

export function transferRecords(tx: Transaction, records: readonly Stored[], ownerId: string): void {
  for (const { kind, id } of records) tx.setOwner(kind, id, ownerId);
}
