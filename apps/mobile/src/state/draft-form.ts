import { type Draft, draftTable } from '@ca/core/store/drafts';
import type { Parts } from '@ca/core/store/entry';
import type { Transaction } from '@ca/core/store/transaction';
import { useRoute } from '@react-navigation/native';
import { deepEqual } from 'fast-equals';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type * as v from 'valibot';
import { messageOf } from './action';
import { useForm } from './form';
import { useStore } from './store';

interface Options<Values> {
  /** From `draftKey`. */
  key: string;
  /** What the draft is called when it is offered back. */
  label: string;
  schema: v.GenericSchema;
  /** The values, and the edited record's heads, as they are now. */
  open(): { values: Values; base?: Parts };
}

export type DraftForm<Values extends FieldValues> = ReturnType<typeof useDraftForm<Values>>;

/** A form that seals a draft at every change, and starts from that draft after a lock, kill or reload. */
export function useDraftForm<Values extends FieldValues>({ key, label, schema, open }: Options<Values>) {
  const store = useStore();
  const { name, params } = useRoute();
  const [resumed, setResumed] = useState(() => store.rows(draftTable).get(key));
  const [opened, setOpened] = useState(() =>
    resumed ? { values: resumed.opened as Values, base: resumed.base } : open(),
  );
  const form = useForm(schema, (resumed?.values as Values) ?? opened.values);
  const queued = useRef(false);

  const currentDraft = (): Draft | undefined => {
    const values = form.hookForm.getValues();
    if (deepEqual(values, opened.values)) return undefined;
    const screen = { name, params: params as Draft['screen']['params'] };
    // A copy, because the form goes on changing its values in place.
    return JSON.parse(
      JSON.stringify({ values, opened: opened.values, base: opened.base, savedAt: store.clock.now(), label, screen }),
    );
  };

  // Keystrokes that arrive while a write waits its turn share that write.
  const keepDraft = useEffectEvent(() => {
    if (queued.current) return;
    queued.current = true;
    const write = store.transact((tx) => {
      queued.current = false;
      const draft = currentDraft();
      if (draft) tx.put(draftTable, key, draft);
      else tx.remove(draftTable, key);
    });
    write.catch((error) => form.setError(messageOf(error)));
  });
  const { watch } = form.hookForm;
  useEffect(() => watch((_, { name: changed }) => changed && keepDraft()).unsubscribe, [watch]);

  /** Starts again from what is stored. */
  function reopen() {
    const fresh = open();
    setOpened(fresh);
    setResumed(undefined);
    form.hookForm.reset(fresh.values);
  }

  return {
    ...form,
    opened,
    reopen,
    dirty: !deepEqual(form.values, opened.values),
    /** When the draft that this form started from was last typed in. */
    resumedFrom: resumed?.savedAt,
    /** Makes the change and drops the draft in one write. */
    commit: <Result>(change: (tx: Transaction) => Result) =>
      store.transact((tx) => {
        tx.remove(draftTable, key);
        return change(tx);
      }),
    async discard() {
      try {
        await store.transact((tx) => tx.remove(draftTable, key));
        reopen();
      } catch (error) {
        form.setError(messageOf(error));
      }
    },
  };
}
