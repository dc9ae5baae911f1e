import { type Kind, type Stored, summaryOf, titleOf } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { entryTable, wasPurged } from '@ca/core/store/entry';
import type { Store } from '@ca/core/store/store';
import { Fragment, type ReactNode, useState } from 'react';
import { useGo, useIsOpen } from '../../navigation/go';
import { useLinkedTo, useLinkTarget, useSelect, useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row, type RowProps } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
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
  return record || wasPurged(store.rows(entryTable(link.kind)).get(link.id)) ? 'Deleted' : 'Not shared';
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

interface SectionProps {
  title: string;
  action?: ReactNode;
  /** Shown when there are none. Without it, the whole section is left out. */
  whenEmpty?: string;
}

interface RecordsSectionProps<Record> extends SectionProps {
  records: readonly Record[];
  /** A line above the rows. */
  note?: string;
  row?(record: Record): ReactNode;
}

/** Some records under a title, a few at first. */
export function RecordsSection<Record extends Stored>({
  title,
  records,
  action,
  whenEmpty,
  note,
  row,
}: RecordsSectionProps<Record>) {
  const [shown, setShown] = useState(AT_A_TIME);
  if (records.length === 0 && !whenEmpty) return null;
  const line = records.length === 0 ? whenEmpty : note;
  return (
    <Section title={title} action={action}>
      {Boolean(line) && (
        <Text variant="small" ink="muted" style={{ paddingLeft: space.xs }}>
          {line}
        </Text>
      )}
      <Rows>
        {records.slice(0, shown).map((record) => (
          <Fragment key={record.id}>{row ? row(record) : <RecordRow record={record} />}</Fragment>
        ))}
      </Rows>
      {records.length > shown && (
        <Button kind="quiet" label={`Show more (${records.length - shown})`} onPress={() => setShown(shown * 3)} />
      )}
    </Section>
  );
}

/** The way back along a link: the records of one kind that point at the record with id `to`. */
export function LinkedSection({ kind, to, ...section }: SectionProps & { kind: Kind; to: string }) {
  return <RecordsSection records={useLinkedTo(kind, to)} {...section} />;
}

/** The records that this one points at. Nothing, when there are none. */
export function LinksSection({ title, links }: { title: string; links: readonly Ref[] }) {
  if (links.length === 0) return null;
  return (
    <Section title={title}>
      <Rows>
        {links.map((link) => (
          <LinkRow key={link.id} link={link} />
        ))}
      </Rows>
    </Section>
  );
}
