import { KINDS, linksOf, type Stored, summaryOf, titleOf, typeOf } from '@ca/core/records/catalog';
import { shareRecords } from '@ca/core/store/actions';
import type { Store } from '@ca/core/store/store';
import { keyOf } from '@ca/core/sync/parts';
import { count, fold } from '@ca/core/text';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { useQuery, useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { SearchField } from '../../ui/TextField';
import { useAskToShare } from '../records';

const SHAREABLE = KINDS.filter((kind) => typeOf(kind).shareable);

const privateRecords = (store: Store) =>
  SHAREABLE.flatMap((kind): readonly Stored[] => store.list(kind)).filter(({ shared, sample }) => !shared && !sample);

export function ShareRecords() {
  const store = useStore();
  const go = useGo();
  const askToShare = useAskToShare();
  const { toast } = usePrompts();
  const { run, busy, error } = useAction();
  const all = useQuery(SHAREABLE, privateRecords);
  const [query, setQuery] = useState('');
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const shown = useMemo(
    () => (query ? all.filter((record) => fold(titleOf(record)).includes(fold(query))) : all),
    [all, query],
  );
  const chosen = all.filter((record) => keys.has(keyOf(record)));
  const everyShown = shown.every((record) => keys.has(keyOf(record)));

  function choose(records: readonly Stored[], on: boolean) {
    const next = new Set(keys);
    for (const record of records) next[on ? 'add' : 'delete'](keyOf(record));
    setKeys(next);
  }
  const share = () =>
    run(async () => {
      const linked = await askToShare(
        chosen.flatMap(linksOf).filter((link) => !keys.has(keyOf(link))),
        chosen,
      );
      if (!linked) return;
      await store.transact((tx) => shareRecords(tx, [...chosen, ...linked]));
      go.back();
      toast({ text: `${count(chosen.length + linked.length, 'record')} shared with your team` });
    });

  const label = `Share ${count(chosen.length, 'record')}`;
  const selectAll = (
    <Button kind="quiet" label={everyShown ? 'Select none' : 'Select all'} onPress={() => choose(shown, !everyShown)} />
  );
  return (
    <Screen
      fill
      title="Share records"
      error={error}
      actions={shown.length > 0 && selectAll}
      footer={
        all.length > 0 && (
          <Button kind="primary" label={label} disabled={chosen.length === 0} busy={busy} onPress={share} />
        )
      }
    >
      <List<Stored>
        items={shown}
        keyOf={keyOf}
        headingOf={({ kind }) => typeOf(kind).noun}
        header={
          all.length > 0 ? <SearchField label="Search private records" value={query} onChange={setQuery} /> : undefined
        }
        render={(record) => {
          const checked = keys.has(keyOf(record));
          const icon = checked ? SquareCheck : Square;
          return (
            <Row
              {...{ icon, checked }}
              title={titleOf(record)}
              detail={summaryOf(record)}
              onPress={() => choose([record], !checked)}
            />
          );
        }}
        empty={
          <EmptyState
            icon={Users}
            title="Nothing to share"
            text="Private records that your team could read appear here."
          />
        }
      />
    </Screen>
  );
}
