import { GROUPS, groupOf, inLedgerOrder } from '@ca/core/promises/ledger';
import type { Side } from '@ca/core/records/promise';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList, useToday } from '../../state/store';
import { RadioChips } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { PromiseRow } from './PromiseRow';

const WHOSE = { all: 'All', ours: 'Ours', theirs: 'Theirs' };

export function PromiseList() {
  const go = useGo();
  const today = useToday();
  const all = useList('promise');
  const [whose, setWhose] = useState<Side | 'all'>('all');
  const shown = useMemo(
    () =>
      inLedgerOrder(
        all.filter(({ side }) => whose === 'all' || side === whose),
        today,
      ),
    [all, whose, today],
  );
  const add = { label: 'New', name: 'New promise', icon: Plus, onPress: () => go.to('editPromise') };
  return (
    <List
      items={shown}
      action={add}
      header={
        all.length > 0 ? <RadioChips label="Whose" options={WHOSE} value={whose} onChange={setWhose} /> : undefined
      }
      headingOf={(promise) => GROUPS[groupOf(promise, today)]}
      render={(promise) => <PromiseRow promise={promise} />}
      empty={
        <EmptyState
          icon={HeartHandshake}
          title="No promises yet"
          text="Who owes what to whom, and by when. What was only asked for is kept apart."
          action={add}
        />
      }
    />
  );
}
