import { formatDate, plainDate } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { ownOrSample } from '@ca/core/sample/own';
import type { Store } from '@ca/core/store/store';
import { VALIDATION_RESULTS } from '@ca/core/study/records';
import { latestAttempts, VALIDITY, validityOf } from '@ca/core/study/validity';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useMemo } from 'react';
import { useGo } from '../../../navigation/go';
import { useList, useQuery, useStore } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { RecordRow } from '../../records';

const TONES = { inDate: 'neutral', dueSoon: 'warning', expired: 'danger' } as const;

const standing = (store: Store) => new Set(latestAttempts(ownOrSample(store.list('validation'))));
export const useLatestAttempts = () => useQuery(['validation'], standing);

export function ValidationLog({ header }: { header: ReactElement }) {
  const go = useGo();
  const all = useList('validation');
  const latest = useLatestAttempts();
  const add = { label: 'Log attempt', onPress: () => go.to('editValidation') };
  return (
    <List
      items={useMemo(() => [...latest, ...ownOrSample(all).filter((attempt) => !latest.has(attempt))], [all, latest])}
      header={header}
      headingOf={(attempt) => (latest.has(attempt) ? 'Latest' : 'Earlier attempts')}
      action={add}
      render={(attempt) => (
        <RecordRow
          record={attempt}
          icon={undefined}
          detail=""
          aside={formatDate(attempt.date)}
          footer={<Standing attempt={attempt} latest={latest.has(attempt)} />}
        />
      )}
      empty={
        <EmptyState
          icon={BadgeCheck}
          title="No validations yet"
          text="Record each attempt, go or no-go, and see when it falls due again."
          action={add}
        />
      }
    />
  );
}

/** Only the latest attempt at a subject can fall due. */
export function Standing({ attempt, latest }: { attempt: Stored<'validation'>; latest: boolean }) {
  const today = plainDate(useStore().clock.now());
  const validity = latest && validityOf(attempt, today);
  return (
    <>
      <Badge tone={attempt.result === 'go' ? 'accent' : 'danger'} label={VALIDATION_RESULTS[attempt.result]} />
      {validity && (
        <Badge
          tone={TONES[validity.state]}
          label={`${VALIDITY[validity.state]} · last day ${formatDate(validity.lastDay)}`}
        />
      )}
    </>
  );
}
