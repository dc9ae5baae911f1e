import { sessionOf } from '@ca/core/accounts/session';
import type { Parcel } from '@ca/core/backup/parcel';
import type { ImportPreview } from '@ca/core/backup/preview';
import { teamIn } from '@ca/core/sync/tables';
import { count, joinPresent } from '@ca/core/text';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { type PickedFile, pickFiles } from '../../platform/files';
import { useAction } from '../../state/action';
import { useSelect, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { ProgressBar } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PasswordField } from '../account';
import { loadParcels } from './load';
import { Origin, Preview } from './Preview';

interface Outcome {
  done: string;
  warning: string;
}

/** Whichever way the user came, the file itself says whether it is restored or imported. */
function OpenFile({ title, text }: { title: string; text: string }) {
  const go = useGo();
  const store = useStore();
  const { run, busy, error } = useAction();
  const [file, setFile] = useState<PickedFile>();
  const [passphrase, setPassphrase] = useState('');
  const [opened, setOpened] = useState<{ parcel: Parcel; summary?: ImportPreview }>();
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();
  const mustSignIn = useSelect((of) => teamIn(of) !== undefined && !sessionOf(of));
  useEffect(() => () => file?.release(), [file]);

  async function choose() {
    const [picked] = await pickFiles();
    if (!picked) return;
    try {
      await (await loadParcels()).checkContainer(picked);
    } catch (refusal) {
      picked.release();
      throw refusal;
    }
    setFile(picked);
  }

  async function open(source: PickedFile) {
    const { openParcel, previewParcel } = await loadParcels();
    const parcel = await openParcel(source, passphrase);
    setOpened({ parcel, summary: parcel.purpose === 'backup' ? undefined : await previewParcel(store, parcel) });
  }

  async function merge(parcel: Parcel) {
    const { importHandover, importTeamFile, restoreBackup } = await loadParcels();
    const lost = (files: number) => files > 0 && `${count(files, 'photo is', 'photos are')} damaged in this file.`;
    setProgress(0);
    if (parcel.purpose === 'backup') {
      const { result, unreadable } = await restoreBackup(store, parcel, { onProgress: setProgress });
      const skipped = `Left out: ${count(result.skipped, 'shared record')} of another team, or not readable.`;
      const warning = joinPresent([result.skipped > 0 && skipped, lost(unreadable)], ' ');
      return setOutcome({ done: `${count(result.restored, 'record')} restored.`, warning });
    }
    const importFile = parcel.purpose === 'team' ? importTeamFile : importHandover;
    const { result, unreadable } = await importFile(store, parcel, { onProgress: setProgress });
    const changed = result.added.length + result.updated.length + result.removed.length;
    setOutcome({ done: `${count(changed, 'record')} imported.`, warning: lost(unreadable) || '' });
  }

  const step = (label: string, work: () => Promise<unknown>, disabled = false) => ({
    title,
    error,
    footer: <Button kind="primary" label={label} busy={busy} disabled={disabled} onPress={() => run(work)} />,
  });

  if (opened && outcome) {
    return (
      <Screen {...step('Done', async () => go.pane('engagements'))}>
        <Origin parcel={opened.parcel} />
        <Banner tone="accent" text={outcome.done} />
        <Banner tone="warning" text={outcome.warning} />
        {mustSignIn && (
          <Banner
            text={`Sign in as ${opened.parcel.madeBy ?? 'before'} to sync with your team again.`}
            action={{ label: 'Sign in', onPress: () => go.to('signIn') }}
          />
        )}
      </Screen>
    );
  }
  if (opened) {
    return (
      <Screen {...step(opened.summary ? 'Import' : 'Restore', () => merge(opened.parcel))}>
        {busy && <ProgressBar label="Reading the file" fraction={progress} />}
        <Preview {...opened} />
      </Screen>
    );
  }
  if (file) {
    const change = <Button kind="quiet" label="Change" name="Change file" onPress={() => run(choose)} />;
    return (
      <Screen {...step('Open', () => open(file), passphrase === '')}>
        <Rows>
          <Row unclipped icon={FileLock} title={file.name} control={change} />
        </Rows>
        <PasswordField
          autoFocus
          autoComplete="off"
          importantForAutofill="no"
          label="Passphrase"
          hint="The one chosen when the file was made."
          value={passphrase}
          onChange={setPassphrase}
          onSubmitEditing={() => run(() => open(file))}
        />
      </Screen>
    );
  }
  return (
    <Screen {...step('Choose file', choose)}>
      <Text>{text}</Text>
      <Text variant="small" ink="muted">
        Its name ends in .caplan. You will need its passphrase, and nothing changes until you confirm.
      </Text>
    </Screen>
  );
}

export const Restore = () => (
  <OpenFile title="Restore a backup" text="Choose a backup made on any phone or laptop. It merges with what is here." />
);

export const ReceiveFile = () => (
  <OpenFile title="Open a file" text="Choose a team file from a teammate, or a handover file from anyone." />
);
