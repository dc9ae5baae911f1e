import { createDuplicateFinder } from '@ca/core/records/duplicates';
import { useDeferredValue, useMemo, useState } from 'react';
import { useList } from '../../state/store';

/** Known contacts who may be the person being typed in. */
export function useLikelyDuplicates(typed: { name: string; otherNames?: string[]; phones?: string[]; email?: string }) {
  const [find] = useState(createDuplicateFinder);
  const contacts = useList('contact');
  const { name, otherNames, phones, email } = typed;
  const candidate = useDeferredValue(
    useMemo(() => ({ name, otherNames, phones, email }), [name, otherNames, phones, email]),
  );
  return useMemo(() => (candidate.name ? find(contacts, candidate) : []), [find, contacts, candidate]);
}
