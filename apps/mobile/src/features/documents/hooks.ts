import { setStatus } from '@ca/core/documents/actions';
import type { Stored } from '@ca/core/records/catalog';
import { privateLinksOf } from '@ca/core/store/actions';
import { count } from '@ca/core/text';
import { useCommit } from '../../state/action';
import { useSelect, useStore } from '../../state/store';
import { usePrompts } from '../../ui/Prompts';

export type Doc = Stored<'document'>;

/** Whether this user may change the document, and whether its text can be changed right now. */
export function useAccess(doc: Doc) {
  const mayWrite = useSelect((store) => store.mayEdit(doc)) && !doc.deleted;
  return { mayWrite, editable: mayWrite && doc.status === 'draft' };
}

export function useSetStatus(doc: Doc) {
  const commit = useCommit();
  return (status: Doc['status']) => commit((tx) => setStatus(tx, doc.id, status));
}

/** A document holds copies of its sources' text, so sharing it shows that text though they stay private. */
export function useAskBeforeSharing() {
  const store = useStore();
  const { ask } = usePrompts();
  return async (doc: Doc | undefined, shared: boolean): Promise<boolean> => {
    const cited = doc && shared && !doc.shared ? privateLinksOf(store, doc) : [];
    if (cited.length === 0) return true;
    const answer = await ask({
      title: 'Share text from private records?',
      text: `This document was written from ${count(cited.length, 'private record')}. Your team will be able to read that text.`,
      answers: { share: 'Share the document' },
    });
    return answer !== null;
  };
}
