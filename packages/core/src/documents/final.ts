import type { Stored } from '../records/catalog';
import type { Transaction } from '../store/transaction';
import { draftDocument } from './actions';
import { drawnFrom, sourceOf } from './sections';

export function markFinal(tx: Transaction, id: string): void {
  const document = draftDocument(tx, id);
  const whenFinal = { keys: Object.keys(document.sections), drawn: drawnFrom(tx.store, document).map(sourceOf) };
  tx.freeze('document', id, { status: 'final', whenFinal, marking: document.marking });
}

export const reopen = (tx: Transaction, id: string) => tx.update('document', id, { status: 'draft', whenFinal: null });

export const hasLateSections = ({ whenFinal, sections }: Stored<'document'>) =>
  whenFinal !== null && Object.keys(sections).length > whenFinal.keys.length;
