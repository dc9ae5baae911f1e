import { formatDate } from '@ca/core/dates';
import { makeTask, withStatus } from '@ca/core/promises/actions';
import { summaryOf } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { isRequest, PROMISE_STATUSES } from '@ca/core/records/promise';
import Calendar from 'lucide-react-native/icons/calendar';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useLinkedTo, useRecord, useToday } from '../../state/store';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PositionFact } from '../map';
import { Detail, LinksSection, RecordsSection, SyncBadge } from '../records';
import { PromiseBadge } from './PromiseRow';

export function PromiseDetail({ id }: { id: string }) {
  const go = useGo();
  const commit = useCommit();
  const tasks = useLinkedTo('task', id);
  const today = useToday();
  const title = isRequest(useRecord('promise', id) ?? {}) ? 'Request' : 'Promise';
  return (
    <Detail kind="promise" id={id} title={title} onEdit={() => go.to('editPromise', { id })}>
      {(promise, mayEdit) => (
        <>
          <Stack gap="s">
            <Text variant="heading" selectable>
              {promise.text}
            </Text>
            <Text ink="muted">{summaryOf(promise)}</Text>
            <Inline wrap>
              <PromiseBadge promise={promise} />
              <SyncBadge record={promise} />
            </Inline>
            <Fact
              icon={Calendar}
              text={promise.madeOn && `${isRequest(promise) ? 'Asked' : 'Promised'} on ${formatDate(promise.madeOn)}`}
            />
            <PositionFact record={promise} />
          </Stack>
          <ChoiceField
            label="Status"
            options={PROMISE_STATUSES}
            value={promise.status}
            disabled={!mayEdit}
            onChange={(next) => commit((tx) => tx.update('promise', id, withStatus(promise, next, today)))}
          />
          <Prose title="Notes" text={promise.notes} />
          <LinksSection title="With" links={refsTo('contact', promise.contactId)} />
          <LinksSection title="From the meeting" links={refsTo('engagement', promise.engagementId)} />
          <RecordsSection title="Task" records={tasks} />
          {promise.side === 'ours' && promise.status === 'promised' && tasks.length === 0 && (
            <Button icon={SquareCheck} label="Make it a task" onPress={() => commit((tx) => makeTask(tx, promise))} />
          )}
        </>
      )}
    </Detail>
  );
}
