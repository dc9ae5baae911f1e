import { type Kind, type Stored, typeOf } from '@ca/core/records/catalog';
import { TRASH_DAYS } from '@ca/core/store/actions';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useTeammateName } from '../../state/names';
import { useRecord, useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { usePrompts } from '../../ui/Prompts';
import { iconOf } from './icons';
import { LinkedSection, useLinkTitles } from './RecordRow';

interface Props<K extends Kind> {
  kind: K;
  id: string;
  title?: string;
  onEdit?(): void;
  /** More icon buttons for the header. */
  actions?: ReactNode;
  /** A main action other than Edit, which then moves to the header. */
  footer?: ReactNode;
  children(record: Stored<K>, mayEdit: boolean): ReactNode;
}

/** The screen around one record: edit, delete, restore, whose it is, and what to say when it is gone. */
export function Detail<K extends Kind>({ kind, id, title, onEdit, actions, footer, children }: Props<K>) {
  const go = useGo();
  const commit = useCommit();
  const { ask, toast } = usePrompts();
  const record = useRecord(kind, id);
  const mayWrite = useSelect((store) => Boolean(record && store.mayEdit(record as Stored)));
  const { noun } = typeOf(kind);

  if (!record) return <Missing kind={kind} id={id} />;

  const restore = () => commit((tx) => tx.restore(kind, id));
  async function remove() {
    const confirmed = await ask({
      title: `Delete this ${noun.toLowerCase()}?`,
      text: `It stays in the trash for ${TRASH_DAYS} days. Records linked to it are kept.`,
      answers: { delete: 'Move to trash' },
      destructive: true,
    });
    if (!confirmed || !(await commit((tx) => tx.trash(kind, id)))) return;
    go.back();
    toast({ text: `${noun} moved to the trash`, action: { label: 'Undo', onPress: restore } });
  }

  const mayEdit = mayWrite && !record.deleted;
  const edit = mayEdit && onEdit;
  return (
    <Screen
      title={title ?? noun}
      actions={
        <>
          {actions}
          {edit && Boolean(footer) && <IconButton label="Edit" icon={Pencil} onPress={edit} />}
          {mayEdit && <IconButton label="Delete" icon={Trash2} onPress={remove} />}
        </>
      }
      footer={footer || (edit && <Button kind="primary" icon={Pencil} label="Edit" onPress={edit} />)}
    >
      {record.deleted && (
        <Banner
          tone="warning"
          text="In the trash."
          action={mayWrite ? { label: 'Restore', onPress: restore } : undefined}
        />
      )}
      <Ownership record={record as Stored} readOnly={!mayWrite} />
      {children(record, mayEdit)}
      <LinkedSection title="Cited in" kind="document" to={id} />
    </Screen>
  );
}

/** The screen for an address whose record is not here. */
export function Missing({ kind, id }: { kind: Kind; id: string }) {
  const { noun } = typeOf(kind);
  return (
    <Screen title={noun}>
      <EmptyState
        icon={iconOf(kind)}
        title={useLinkTitles([{ kind, id }])}
        text={`This ${noun.toLowerCase()} is not on this device.`}
      />
    </Screen>
  );
}

export function Ownership({ record, readOnly }: { record: Stored; readOnly: boolean }) {
  const mine = useSelect((store) => !record.shared || store.identity.userId === record.ownerId);
  const owner = useTeammateName()(record.ownerId);
  return mine ? null : <Banner text={`Belongs to ${owner}.${readOnly ? ' Only they or a lead can edit it.' : ''}`} />;
}
