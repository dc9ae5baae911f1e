import { type Input, type Kind, type Stored, titleOf, typeOf } from '@ca/core/records/catalog';
import type { Fields } from '@ca/core/records/declare';
import { type Edited, type Opened, saveRecord } from '@ca/core/store/actions';
import { draftKey } from '@ca/core/store/drafts';
import type { Transaction } from '@ca/core/store/transaction';
import type { PropsWithChildren } from 'react';
import * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useDraftForm } from '../../state/draft-form';
import { useRecord, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DraftBanner } from './Drafts';
import { ShareSwitch, useAskToShare, useAskToUnshare } from './Sharing';

interface Options<K extends Kind, Extra> {
  kind: K;
  /** Absent for a new record. */
  id?: string;
  /** A new record's starting values. */
  blank(): Input<K> & { shared?: boolean };
  /** Keeps apart the drafts of new records begun in different places, such as two cells. */
  context?: string;
  /** Values that the form edits besides the record's own, with their rules. */
  extra?: { values(record?: Stored<K>): Extra; schema: v.GenericSchema };
  /** The named action that saves, when it is more than `saveRecord`. Returns the record's id. */
  save?(tx: Transaction, values: Edited<K> & Extra, opened?: Opened): string;
  /** Records made inside this one. The user is asked whether they follow a change of its share switch. */
  followers?(id: string): readonly Stored[];
  /** By default the editor closes. */
  onSaved?(id: string): void;
}

/** The form behind a record's editor: draft, validation, the share question and the save. */
export function useRecordEditor<K extends Kind, Extra extends Fields = Record<never, never>>(
  options: Options<K, Extra>,
) {
  const { kind, id, blank, context, extra } = options;
  type Values = Edited<K> & Extra & Fields;
  const store = useStore();
  const go = useGo();
  const askToShare = useAskToShare();
  const askToUnshare = useAskToUnshare();
  const record = useRecord(kind, id) as Stored | undefined;
  const type = typeOf(kind);
  const noun = type.noun.toLowerCase();

  const form = useDraftForm<Values>({
    key: draftKey(kind, id, id ? '' : context),
    label: record ? titleOf(record) : `new ${noun}`,
    schema: extra ? v.intersect([type.schema, extra.schema]) : type.schema,
    open: () => ({
      values: { shared: false, ...(record ?? blank()), ...extra?.values(record as Stored<K> | undefined) } as Values,
      base: id ? store.baseOf(kind, id) : undefined,
    }),
  });

  /** Asked once for each link: when the record is first shared, or when the link is added. Null on Cancel. */
  function askWhatFollows(values: Values) {
    const wasShared = record !== undefined && form.opened.values.shared;
    const followers = record && wasShared !== values.shared ? (options.followers?.(record.id) ?? []) : [];
    if (!values.shared) return askToUnshare(followers);
    const linksIn = (of: Values) => type.links?.(v.parse(type.schema, of)) ?? [];
    const known = new Set(wasShared ? linksIn(form.opened.values).map((link) => link.id) : []);
    return askToShare([...linksIn(values).filter((link) => !known.has(link.id)), ...followers]);
  }

  const save = () =>
    form.submit(async (values) => {
      const following = await askWhatFollows(values);
      if (!following) return;
      // If the record has been purged or withdrawn meanwhile, the text is saved as a new one.
      const opened = record && { id: record.id, base: form.opened.base, shared: form.opened.values.shared };
      const savedId = await form.commit((tx) => {
        for (const other of following) tx.setShared(other.kind, other.id, values.shared);
        return options.save ? options.save(tx, values, opened) : saveRecord(tx, kind, values, opened);
      });
      if (options.onSaved) options.onSaved(savedId);
      else go.back();
    });

  return {
    ...form,
    save,
    record,
    title: `${record ? 'Edit' : 'New'} ${noun}`,
    sharing:
      type.shareable && !record?.sample
        ? {
            value: form.values.shared,
            onChange: (shared: boolean) => form.set('shared', shared as Values['shared']),
            disabled: record?.shared && record.ownerId !== store.identity.userId,
          }
        : undefined,
  };
}

interface EditorProps extends PropsWithChildren {
  editor: Pick<
    ReturnType<typeof useRecordEditor>,
    'title' | 'record' | 'save' | 'busy' | 'error' | 'sharing' | 'resumedFrom' | 'discard'
  >;
  /** In place of “New …” or “Edit …”. */
  title?: string;
  /** For an editor that asks about sharing in its own words. */
  withoutShareSwitch?: boolean;
}

/** The screen around a record's fields. */
export function Editor({ editor, title, withoutShareSwitch, children }: EditorProps) {
  return (
    <Screen
      title={title ?? editor.title}
      error={editor.error}
      footer={<Button kind="primary" label="Save" busy={editor.busy} onPress={editor.save} />}
    >
      <DraftBanner form={editor} />
      {editor.record?.deleted && (
        <Banner tone="warning" text="This record is in the trash. Restore it there to see it in lists again." />
      )}
      {children}
      {editor.sharing && !withoutShareSwitch && <ShareSwitch {...editor.sharing} />}
    </Screen>
  );
}
