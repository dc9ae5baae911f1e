import { type Kind, type Stored, summaryOf, titleOf } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { entryTable } from '@ca/core/store/entry';
import type { Store } from '@ca/core/store/store';
import { type ReactNode, useState } from 'react';
import { useGo, useIsOpen } from '../../navigation/go';
import { useLinkedTo, useLinkTarget, useSelect, useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row, type RowProps } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { iconOf } from './icons';

/** Any record as a row that opens it. */
export function RecordRow({ record, ...row }: { record: Stored } & Partial<RowProps>) {
  const go = useGo();
  return (
    <Row
      icon={row.leading ? undefined : iconOf(record.kind)}
      title={titleOf(record)}
      detail={summaryOf(record)}
      current={useIsOpen(record.id)}
      onPress={() => go.record(record)}
      {...row}
    />
  );
}

/** A name is never copied into a link, so a reader who lacks the record learns nothing about it. */
export function linkTitle(store: Store, link: Ref): string {
  const record = store.find(link);
  if (record && !record.deleted) return titleOf(record);
  return store.rows(entryTable(link.kind)).has(link.id) ? 'Deleted' : 'Not shared';
}

/** The linked records' titles, joined with commas. */
export const useLinkTitles = (links: readonly Ref[]) =>
  useSelect((store) => links.map((link) => linkTitle(store, link)).join(', '));

export function LinkRow({ link, ...row }: { link: Ref } & Partial<RowProps>) {
  const store = useStore();
  const record = useLinkTarget(link);
  if (record && !record.deleted) return <RecordRow record={record} {...row} />;
  return <Row icon={iconOf(link.kind)} title={linkTitle(store, link)} control={row.control} />;
}

const AT_A_TIME = 10;

interface LinkedSectionProps<K extends Kind> {
  title: string;
  kind: K;
  /** The id of the record that they link to. */
  to: string;
  action?: ReactNode;
  /** Shown when there are none. Without it, the whole section is left out. */
  whenEmpty?: string;
  only?(record: Stored<K>): boolean;
}

/** The way back along a link: the records of one kind that point at this one. */
export function LinkedSection<K extends Kind>({ title, kind, to, action, whenEmpty, only }: LinkedSectionProps<K>) {
  const all = useLinkedTo(kind, to);
  const records = (only ? all.filter(only) : all) as readonly unknown[] as Stored[];
  const [shown, setShown] = useState(AT_A_TIME);
  if (records.length === 0 && !whenEmpty) return null;
  return (
    <Section title={title} action={action}>
      <Rows>
        {records.slice(0, shown).map((record) => (
          <RecordRow key={record.id} record={record} />
        ))}
      </Rows>
      {records.length === 0 && (
        <Text variant="small" ink="muted" style={{ paddingLeft: 4 }}>
          {whenEmpty}
        </Text>
      )}
      {records.length > shown && (
        <Button kind="quiet" label={`Show more (${records.length - shown})`} onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}
