import type { ServerFile } from '@ca/core/accounts/schemas';
import { listServerFiles } from '@ca/core/accounts/server-files';
import { distance, formatDistance } from '@ca/core/geo/measure';
import { installPack } from '@ca/core/map/packs';
import { serverPack } from '@ca/core/map/server-packs';
import { PACK_FORMATS, type PackDetails, type PackFile } from '@ca/core/map/tile-source';
import { joinPresent } from '@ca/core/text';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { pickFiles } from '../../../platform/files';
import { tileSource } from '../../../platform/map-packs';
import { useAction } from '../../../state/action';
import { useLongWork } from '../../../state/long-work';
import { Button, IconButton } from '../../../ui/Button';
import { Rows, Section } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/Progress';
import { usePrompts } from '../../../ui/Prompts';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useConnection, useSession } from '../../account';
import { useNearestPlace } from '../places';
import { useMapSession } from '../session';
import { type Kept, useKeptPacks } from './packs';

const titleOf = (name: string) => name.replace(/\.pmtiles$/i, '');
const sizeOf = (bytes: number) =>
  bytes < 1e9 ? `${Math.max(0.1, bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;

export function PackManager() {
  const { packsChanged } = useMapSession();
  const { ask, toast } = usePrompts();
  const kept = useKeptPacks();
  const connection = useConnection();
  const signedIn = Boolean(useSession()?.tokens);
  const { run, busy, error } = useAction();
  const [offered, setOffered] = useState<ServerFile[]>();
  const { progress, watch, cancel } = useLongWork();

  const install = (open: (signal: AbortSignal) => PackFile) =>
    watch(async (watched) => {
      const file = open(watched.signal);
      await installPack(tileSource, file, watched);
      toast({ text: `${titleOf(file.name)} is ready to use offline` });
    }).finally(packsChanged);

  async function importPack() {
    const [file] = await pickFiles();
    if (file) await run(() => install(() => file)).finally(file.release);
  }

  async function remove({ file }: Kept) {
    const text = 'Pins and overlays stay. To have this map again, import or download it.';
    if (
      !(await ask({
        title: `Remove ${titleOf(file.name)}?`,
        text,
        answers: { remove: 'Remove pack' },
        destructive: true,
      }))
    )
      return;
    await run(() => file.remove().finally(packsChanged));
  }

  const footer =
    progress === undefined ? (
      <Button kind="primary" icon={FileUp} label="Import a map pack" disabled={busy} onPress={importPack} />
    ) : (
      <>
        <ProgressBar label="Copying the map pack" fraction={progress} />
        <Button label="Cancel" onPress={cancel} />
      </>
    );

  return (
    <Screen title="Map packs" footer={footer} error={error ?? kept.error}>
      <Text ink="muted">
        A pack is a PMTiles file that holds the streets or imagery of one area. Add yours before you lose the network.
      </Text>
      <Section title="On this device">
        <Rows>
          {kept.value?.map((pack) => (
            <PackRow key={pack.file.uri} pack={pack} onRemove={() => remove(pack)} />
          ))}
          <Row icon={Globe} title="World" detail="Built in: coasts, countries and towns" />
        </Rows>
      </Section>
      <Section title="On your server">
        <Rows>
          {offered?.map((file) => (
            <Row
              key={file.name}
              title={titleOf(file.name)}
              detail={sizeOf(file.size)}
              control={
                <IconButton
                  label={`Download ${titleOf(file.name)}`}
                  icon={Download}
                  disabled={busy}
                  onPress={() => run(() => install((signal) => serverPack(connection, file, signal)))}
                />
              }
            />
          ))}
        </Rows>
        {offered?.length === 0 && (
          <Text ink="muted">None yet. The server’s operator puts them in its maps folder.</Text>
        )}
        {signedIn ? (
          <Button
            label="Check the server"
            disabled={busy}
            onPress={() => run(async () => setOffered(await listServerFiles(connection, 'maps')))}
          />
        ) : (
          <Text ink="muted">Sign in to download the packs that your server offers.</Text>
        )}
      </Section>
    </Screen>
  );
}

function useCoverage(details?: PackDetails) {
  const [west, south, east, north] = details?.bounds ?? [0, 0, 0, 0];
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  const nearest = useNearestPlace(details && [lon, lat]);
  const across = `${formatDistance(2 * distance([west, lat], [lon, lat]))} by ${formatDistance(distance([lon, south], [lon, north]))}`;
  return (
    details &&
    `${joinPresent([across, nearest])}\n${PACK_FORMATS[details.format]}, zoom ${details.minZoom} to ${details.maxZoom}`
  );
}

function PackRow({ pack: { file, details, problem }, onRemove }: { pack: Kept; onRemove(): void }) {
  const go = useGo();
  const { show } = useMapSession();
  const showOnMap = ({ bounds }: PackDetails) => {
    show([...bounds]);
    go.pane('map');
  };
  return (
    <Row
      unclipped
      icon={MapIcon}
      title={titleOf(file.name)}
      aside={sizeOf(file.size)}
      detail={useCoverage(details) ?? problem}
      onPress={details && (() => showOnMap(details))}
      control={<IconButton label={`Remove ${titleOf(file.name)}`} icon={Trash2} onPress={onRemove} />}
    />
  );
}
