import type { Stored } from '@ca/core/records/catalog';
import type { Checklist } from '@ca/core/study/inspection';
import { STARTER_CHECKLISTS } from '@ca/core/study/starters/all';
import { count } from '@ca/core/text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useGo, useIsOpen } from '../../../navigation/go';
import { useList } from '../../../state/store';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { groupOf } from '../material';
import { RunRow } from './Outcome';

type Run = Stored<'inspection'>;

export function ChecklistList({ header }: { header: ReactElement }) {
  const go = useGo();
  const runs = useList('inspection');
  const lists = [...useList('checklist'), ...STARTER_CHECKLISTS];
  return (
    <List<Checklist | Run>
      items={[...runs.filter((run) => !run.outcome), ...lists, ...runs.filter((run) => run.outcome)]}
      header={header}
      headingOf={(item) => ('steps' in item ? (item.outcome ? 'History' : 'Unfinished') : groupOf(item))}
      render={(item) => ('steps' in item ? <RunRow run={item} /> : <ChecklistRow list={item} />)}
      empty={header}
      action={{ label: 'New checklist', onPress: () => go.to('editChecklist') }}
    />
  );
}

function ChecklistRow({ list }: { list: Checklist }) {
  const go = useGo();
  return (
    <Row
      unclipped
      icon={ListChecks}
      title={list.title}
      detail={list.caveat ?? count(list.items.length, 'item')}
      current={useIsOpen(list.id)}
      onPress={() => go.to('checklist', { id: list.id })}
    />
  );
}
