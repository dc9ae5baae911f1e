import { formatDate } from '@ca/core/dates';
import { KINDS, type Stored, titleOf, typeOf } from '@ca/core/records/catalog';
import { purgeTime, TRASH_DAYS, trashed } from '@ca/core/store/actions';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useQuery, useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Inline } from '../../ui/Layout';
import { List } from '../../ui/List';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { iconOf } from './icons';

export function Trash() {
  return (
    <Screen fill title="Trash">
      <List
        items={useQuery(KINDS, trashed)}
        render={(record) => <TrashRow record={record} />}
        empty={
          <EmptyState
            icon={Trash2}
            title="The trash is empty"
            text={`Deleted records wait here for ${TRASH_DAYS} days.`}
          />
        }
      />
    </Screen>
  );
}

function TrashRow({ record }: { record: Stored }) {
  const store = useStore();
  const commit = useCommit();
  const { ask } = usePrompts();
  const { kind, id } = record;
  const title = titleOf(record);
  async function purge() {
    const question = { title: 'Erase for good?', text: `“${title}” cannot be restored afterwards.` };
    if (await ask({ ...question, answers: { erase: 'Erase' }, destructive: true }))
      await commit((tx) => tx.purge(kind, id));
  }
  const controls = (
    <Inline gap="none">
      <Button
        kind="quiet"
        label="Restore"
        name={`Restore ${title}`}
        onPress={() => commit((tx) => tx.restore(kind, id))}
      />
      {!record.shared && <IconButton label={`Erase ${title} now`} icon={Trash2} ink="danger" onPress={purge} />}
    </Inline>
  );
  return (
    <Row
      icon={iconOf(kind)}
      title={title}
      detail={`${typeOf(kind).noun} · erased on ${formatDate(purgeTime(record))}`}
      control={store.mayEdit(record) && controls}
    />
  );
}
