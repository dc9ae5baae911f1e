import type { Parcel } from '@ca/core/backup/parcel';
import type { ImportPreview } from '@ca/core/backup/preview';
import { formatDateTime } from '@ca/core/dates';
import { isKind, typeOf } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { count, joinPresent } from '@ca/core/text';
import FileLock from 'lucide-react-native/icons/file-lock';
import { Banner } from '../../ui/Banner';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { iconOf } from '../records';

const PURPOSES = {
  backup: {
    title: 'Backup',
    effect:
      'It merges with what is here. The later version of a record stands, and an edit that loses is kept under Conflicts.',
  },
  team: {
    title: 'Team file',
    effect: 'Where two people changed the same record, the earlier edit is kept under Conflicts.',
  },
  handover: { title: 'Handover file', effect: 'These records arrive private, and you own them.' },
};

export function Origin({ parcel: { purpose, madeAt, madeBy, records, files } }: { parcel: Parcel }) {
  const detail = joinPresent([
    formatDateTime(madeAt),
    madeBy,
    records !== undefined && count(records, 'record'),
    files.length > 0 && count(files.length, 'photo'),
  ]);
  return (
    <Rows>
      <Row unclipped icon={FileLock} title={PURPOSES[purpose].title} detail={detail} />
    </Rows>
  );
}

const NAMED = 5;

function Changes({ title, records, titleFor }: { title: string; records: Ref[] } & Pick<ImportPreview, 'titleFor'>) {
  const byKind = new Map<string, Ref[]>();
  for (const record of records) {
    const kind = isKind(record.kind) ? record.kind : '';
    if (!byKind.get(kind)?.push(record)) byKind.set(kind, [record]);
  }
  if (byKind.size === 0) return null;
  const named = (group: Ref[]) =>
    joinPresent([...group.slice(0, NAMED).map(titleFor), group.length > NAMED && 'and others'], '; ');
  return (
    <Section title={title}>
      <Rows>
        {[...byKind].map(([kind, group]) => (
          <Row
            key={kind}
            icon={iconOf(kind)}
            title={isKind(kind) ? typeOf(kind).noun : 'From a newer app'}
            detail={named(group)}
            aside={group.length.toLocaleString('en-US')}
          />
        ))}
      </Rows>
    </Section>
  );
}

function Summary({ added, updated, removed, unconfirmed, refused, unchanged, titleFor }: ImportPreview) {
  const waiting = `Only the owner or a lead can send ${count(unconfirmed.length, 'record')} to the server`;
  return (
    <>
      <Changes titleFor={titleFor} title="New" records={added} />
      <Changes titleFor={titleFor} title="Changed" records={updated} />
      <Changes titleFor={titleFor} title="Removed" records={removed} />
      <Changes titleFor={titleFor} title="Left out: not allowed, or not readable" records={refused} />
      {unchanged > 0 && (
        <Text ink="muted">{`${count(unchanged, 'record is', 'records are')} already up to date.`}</Text>
      )}
      {unconfirmed.length > 0 && <Banner text={`${waiting}. Until then you see “Unconfirmed”.`} />}
      <Banner
        tone="warning"
        text="The file is not signed: anyone with its passphrase could have written it. Import only what you trust."
      />
    </>
  );
}

export function Preview({ parcel, summary }: { parcel: Parcel; summary?: ImportPreview }) {
  return (
    <>
      <Origin parcel={parcel} />
      <Text>{PURPOSES[parcel.purpose].effect}</Text>
      {summary && <Summary {...summary} />}
    </>
  );
}
