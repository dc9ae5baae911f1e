import { groupOf, inLedgerOrder, trackRecord } from '@ca/core/promises/ledger';
import { type Stored, summaryOf } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { PROMISE_STATUSES } from '@ca/core/records/promise';
import { joinPresent } from '@ca/core/text';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useLinkedTo, useToday } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RecordRow, RecordsSection, SyncBadge, useLinkTitles } from '../records';

type Pledge = Stored<'promise'>;

const TONES = {
  requested: 'neutral',
  promised: 'info',
  kept: 'accent',
  broken: 'danger',
  declined: 'neutral',
} as const;

export function PromiseBadge({ promise }: { promise: Pledge }) {
  const overdue = groupOf(promise, useToday()) === 'overdue';
  return overdue ? (
    <Badge tone="danger" label="Overdue" />
  ) : (
    <Badge tone={TONES[promise.status]} label={PROMISE_STATUSES[promise.status]} />
  );
}

export function PromiseRow({ promise }: { promise: Pledge }) {
  const name = useLinkTitles(refsTo('contact', promise.contactId));
  return (
    <RecordRow
      record={promise}
      icon={promise.side === 'ours' ? ArrowUpRight : ArrowDownLeft}
      detail={joinPresent([name, summaryOf(promise)])}
      footer={
        <>
          <PromiseBadge promise={promise} />
          <SyncBadge record={promise} />
        </>
      }
    />
  );
}

/** The promises of one contact, with how both sides have kept theirs, or of one engagement. */
export function PromisesSection(of: { contactId: string } | { engagementId: string }) {
  const go = useGo();
  const promises = useLinkedTo('promise', 'contactId' in of ? of.contactId : of.engagementId);
  return (
    <RecordsSection
      title="Promises and requests"
      note={
        'contactId' in of ? joinPresent([trackRecord(promises, 'theirs'), trackRecord(promises, 'ours')]) : undefined
      }
      records={inLedgerOrder(promises, useToday())}
      row={(promise) => <PromiseRow promise={promise} />}
      whenEmpty="Nothing asked or promised yet."
      action={<Button kind="quiet" icon={Plus} label="Add promise" onPress={() => go.to('editPromise', of)} />}
    />
  );
}
