import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { type Stored, typeOf } from '../records/catalog';
import { joinFields, splitFields } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { setAside } from '../sync/losses';
import { draftDocument } from './actions';
import { freezeSketch } from './annex/sketch';
import { BLANK_WORDING, wording } from './records';
import { holdsSample } from './sections';

export function markFinal(tx: Transaction, id: string): void {
  const document = draftDocument(tx, id);
  const frozen = {
    wording: v.parse(wording, document),
    sketch: freezeSketch(tx.store, document),
    fictional: holdsSample(tx.store, document),
  };
  tx.update('document', id, { status: 'final', frozen });
}

/** The final wording of each part that was edited by someone who had not seen that it was final. */
export function overtakenParts(store: Store, { id, frozen }: Stored<'document'>) {
  const parts = store.baseOf('document', id);
  if (!frozen || !parts?.main) return [];
  const type = typeOf('document');
  const sent = splitFields(type, frozen.wording);
  return Object.entries(splitFields(type, v.parse(wording, joinFields(type, parts)))).flatMap(([part, latest]) => {
    const body = sent[part] ?? BLANK_WORDING;
    return deepEqual(body, latest) ? [] : { part, body };
  });
}

/** Late edits now show, and the final wording that they replace goes under Conflicts. */
export function reopen(tx: Transaction, id: string): void {
  const document = tx.get('document', id);
  if (!document) return;
  for (const { part, body } of overtakenParts(tx.store, document)) setAside(tx, document, part, body, 'reopened');
  tx.update('document', id, { status: 'draft', frozen: null });
}
