import { formatDateTime } from '@ca/core/dates';
import type { Ref } from '@ca/core/records/fields';
import { downloadAgain, leaveTeam } from '@ca/core/sync/membership';
import { discardUnconfirmed } from '@ca/core/sync/outbox';
import { keyOf } from '@ca/core/sync/parts';
import { PAUSED_KEY, syncSettingsTable } from '@ca/core/sync/tables';
import { count } from '@ca/core/text';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import type { PropsWithChildren } from 'react';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useRow } from '../../state/store';
import { useSession } from '../../state/team';
import { Button } from '../../ui/Button';
import { Card, Rows, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { usePrompts } from '../../ui/Prompts';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { LinkRow } from '../records';
import { useSync, useSyncStatus } from './SyncProvider';
import { SyncLinks } from './SyncSettings';
import { describeStatus, useOutbox, useTeamState } from './state';

const SHOWN = 20;

function Queue({ title, records, children }: PropsWithChildren<{ title: string; records: readonly Ref[] }>) {
  if (records.length === 0) return null;
  return (
    <Section title={`${title}: ${count(records.length, 'record')}`}>
      <Rows>
        {records.slice(0, SHOWN).map((record) => (
          <LinkRow key={keyOf(record)} link={record} />
        ))}
      </Rows>
      {children}
    </Section>
  );
}

export function SyncScreen() {
  const sync = useSync();
  const status = useSyncStatus();
  const team = useTeamState();
  const session = useSession();
  const commit = useCommit();
  const { ask } = usePrompts();
  const { pending, unconfirmed } = useOutbox();
  const paused = useRow(syncSettingsTable, PAUSED_KEY) ?? false;

  const confirm = async (title: string, text: string, answer: string, change: Parameters<typeof commit>[0]) => {
    if (await ask({ title, text, answers: { answer }, destructive: true })) await commit(change);
  };
  const discard = () =>
    confirm('Discard unconfirmed versions?', 'These records go back to the server’s copy.', 'Discard', (tx) => {
      for (const record of unconfirmed) discardUnconfirmed(tx, record);
    });
  const download = () =>
    confirm(
      'Download everything again?',
      'Nothing here is lost, but it takes as long as a first sync.',
      'Download',
      downloadAgain,
    );
  const forget = () =>
    confirm(
      'Remove the team’s records?',
      'Your own records stay, as private ones. Unsent edits to others’ go under Conflicts.',
      'Remove',
      leaveTeam,
    );

  return (
    <Screen
      title="Sync"
      footer={!status.idle && <Button kind="primary" label="Sync now" onPress={() => sync.syncNow()} />}
    >
      <Card>
        <Fact icon={Cloud} text={describeStatus(status)} />
        <Fact icon={Clock} text={team?.syncedAt ? `Last synced ${formatDateTime(team.syncedAt)}` : 'Not synced yet'} />
        <SwitchField
          label="Sync with team"
          hint="While it is off, nothing is sent or received and your changes wait"
          value={!paused}
          onChange={(on) => commit((tx) => tx.put(syncSettingsTable, PAUSED_KEY, !on))}
        />
      </Card>
      <Queue title="Waiting to be sent" records={pending} />
      <Queue title="Unconfirmed" records={unconfirmed}>
        <Text variant="small" ink="muted">
          The server does not have these versions yet, and only their authors or a lead can send them.
        </Text>
        {!team?.pullFirst && <Button label="Discard unconfirmed versions" onPress={discard} />}
      </Queue>
      <SyncLinks />
      {team && session && <Button kind="quiet" label="Download everything again" onPress={download} />}
      {team && !session && <Button kind="danger" label="Remove the team’s records" onPress={forget} />}
    </Screen>
  );
}
