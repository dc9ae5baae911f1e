import type { Stored } from '@ca/core/records/catalog';
import { useSelect } from '../../state/store';

export type Doc = Stored<'document'>;

/** Whether this user may change the document, and whether its text can be changed right now. */
export function useAccess(doc: Doc) {
  const mayWrite = useSelect((store) => store.mayEdit(doc)) && !doc.deleted;
  return { mayWrite, editable: mayWrite && doc.status === 'draft' };
}
