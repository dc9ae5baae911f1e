import type { ServerFile } from '@ca/core/accounts/schemas';
import { listServerFiles } from '@ca/core/accounts/server-files';
import { UserError } from '@ca/core/errors';
import { copyOf, downloadPack, importPack, keptName, packTitle, type Unfinished } from '@ca/core/map/install';
import { formatSize } from '@ca/core/sizes';
import type { Watch } from '@ca/core/steps';
import Check from 'lucide-react-native/icons/check';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useRef } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { pickFiles } from '../../../platform/files';
import { tileSource } from '../../../platform/map-packs';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Rows, Section } from '../../../ui/Card';
import { usePrompts } from '../../../ui/Prompts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { WorkFooter } from '../../../ui/WorkFooter';
import { useConnection } from '../../account';
import { DownloadRow, ServerShelf } from '../../shelves';
import { useMapSession, usePackTransfer } from '../session';
import { PackRow, UnfinishedRow } from './PackRows';
import { type Kept, useKeptPacks, useUnfinishedPacks } from './packs';

export function PackManager() {
  const go = useGo();
  const { packsChanged } = useMapSession();
  const { ask, toast } = usePrompts();
  const kept = useKeptPacks();
  const unfinished = useUnfinishedPacks();
  const connection = useConnection();
  const transfer = usePackTransfer();
  const { run, busy } = transfer;
  const shown = useRef(false);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  async function install(name: string, work: (watch: Watch) => Promise<void>) {
    try {
      await transfer.watch(async (watch) => {
        await work(watch);
        toast({ text: `${packTitle(name)} is ready to use offline` });
      });
    } catch (failure) {
      // Someone who has left this screen would otherwise go offline believing that they have the pack.
      const action = { label: 'Map packs', onPress: () => go.to('mapPacks') };
      if (!shown.current) toast({ text: `${packTitle(name)} stopped before its end`, failed: true, action });
      throw failure;
    } finally {
      packsChanged();
    }
  }

  async function pickPack() {
    const [file] = await pickFiles();
    if (file) await run(() => install(file.name, (watch) => importPack(tileSource, file, watch))).finally(file.release);
  }

  const download = (file: ServerFile) =>
    install(file.name, (watch) => downloadPack(tileSource, connection, file, watch));

  async function resume({ copy }: Unfinished) {
    const file = (await listServerFiles(connection, 'maps')).find((offered) => copyOf(offered) === copy);
    if (!file) throw new UserError('The server does not have that version of the pack. Discard it and start again.');
    await download(file);
  }

  async function remove({ file }: Kept) {
    const question = {
      title: `Remove ${packTitle(file.name)}?`,
      text: 'Pins and overlays stay. To have this map again, import or download it.',
      answers: { remove: 'Remove pack' },
      destructive: true,
    };
    if (await ask(question)) await run(() => file.remove().finally(packsChanged));
  }

  function offer(file: ServerFile) {
    const title = packTitle(file.name);
    const held = kept.value?.some((pack) => pack.file.name === keptName(file.name) && pack.file.size === file.size);
    if (!held)
      return <DownloadRow file={file} title={title} disabled={busy} onPress={() => run(() => download(file))} />;
    return (
      <Row
        title={title}
        detail={formatSize(file.size)}
        trailing={<Badge tone="accent" icon={Check} label="Downloaded" />}
      />
    );
  }

  const footer = (
    <WorkFooter label="Copying the map pack" work={transfer}>
      <Button kind="primary" icon={FileUp} label="Import a map pack" disabled={busy} onPress={pickPack} />
    </WorkFooter>
  );
  return (
    <Screen title="Map packs" footer={footer} error={transfer.error ?? kept.error}>
      <Text ink="muted">
        {transfer.progress === undefined
          ? 'A pack is a PMTiles file that holds the streets or imagery of one area. Add yours before you lose the network.'
          : `${Math.floor(100 * transfer.progress)}% of the pack is here. It keeps coming while you use the rest of the app.`}
      </Text>
      <Section title="On this device">
        <Rows>
          {kept.value?.map((pack) => (
            <PackRow key={pack.file.uri} pack={pack} onRemove={() => remove(pack)} />
          ))}
          {(busy ? [] : unfinished).map((part) => (
            <UnfinishedRow
              key={part.copy}
              part={part}
              onResume={() => run(() => resume(part))}
              onDiscard={() => run(() => tileSource.discard(part.copy).finally(packsChanged))}
            />
          ))}
          <Row icon={Globe} title="World" detail="Built in: coasts, countries and towns" />
        </Rows>
      </Section>
      <ServerShelf shelf="maps" row={offer} />
    </Screen>
  );
}
