import type { Opened } from '@ca/core/store/actions';
import { draftKey } from '@ca/core/store/drafts';
import type { Parts } from '@ca/core/store/entry';
import type { Transaction } from '@ca/core/store/transaction';
import type * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { useDraftForm } from '../../state/draft-form';
import { useRecord, useStore } from '../../state/store';
import { useAskToQuote } from '../records';
import type { Doc } from './hooks';

interface Options<Values> {
  id?: string;
  /** What a new one is called. */
  noun: string;
  schema: v.GenericSchema;
  open(doc?: Doc): { values: Values; base?: Parts };
  save(tx: Transaction, values: Values, opened?: Opened): string;
}

/** What `Editor` needs, for a form whose values are not the record's own fields. A new document opens once saved. */
export function useDocumentEditor<Values extends { shared: boolean }>({
  id,
  noun,
  schema,
  ...options
}: Options<Values>) {
  const store = useStore();
  const go = useGo();
  const mayQuote = useAskToQuote();
  const record = useRecord('document', id);
  const form = useDraftForm<Values>({
    key: draftKey('document', id, id ? '' : noun),
    label: record?.title ?? `new ${noun}`,
    schema,
    open: () => options.open(record),
  });

  const save = () =>
    form.submit(async (values) => {
      if (record && values.shared && !(await mayQuote([record]))) return;
      const opened = record && { id: record.id, base: form.opened.base, shared: form.opened.values.shared };
      const savedId = await form.commit((tx) => options.save(tx, values, opened));
      if (record) go.back();
      else go.replace('document', { id: savedId });
    });
  const sharing = {
    value: form.values.shared,
    onChange: (shared: boolean) => form.set('shared', shared),
    disabled: record?.shared && record.ownerId !== store.identity.userId,
  };
  return {
    ...form,
    save,
    record,
    title: record?.title ?? `New ${noun}`,
    sharing: record?.sample ? undefined : sharing,
  };
}
