import { distance, formatDistance } from '@ca/core/geo/measure';
import { packTitle, type Unfinished } from '@ca/core/map/install';
import { PACK_FORMATS, type PackDetails } from '@ca/core/map/tile-source';
import { formatSize } from '@ca/core/sizes';
import { joinPresent } from '@ca/core/text';
import MapIcon from 'lucide-react-native/icons/map';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useGo } from '../../../navigation/go';
import { Button, IconButton } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { useNearestPlace } from '../places';
import { useMapSession } from '../session';
import type { Kept } from './packs';

export function UnfinishedRow({
  part,
  onResume,
  onDiscard,
}: {
  part: Unfinished;
  onResume(): void;
  onDiscard(): void;
}) {
  const title = packTitle(part.name);
  return (
    <Row
      title={title}
      detail={`Stopped at ${Math.floor((100 * part.held) / part.size)}% of ${formatSize(part.size)}`}
      control={
        <>
          <Button kind="quiet" label="Resume" name={`Resume ${title}`} onPress={onResume} />
          <IconButton label={`Discard the part of ${title}`} icon={Trash2} onPress={onDiscard} />
        </>
      }
    />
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

export function PackRow({ pack: { file, details, problem }, onRemove }: { pack: Kept; onRemove(): void }) {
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
      title={packTitle(file.name)}
      aside={formatSize(file.size)}
      detail={useCoverage(details) ?? problem}
      onPress={details && (() => showOnMap(details))}
      control={<IconButton label={`Remove ${packTitle(file.name)}`} icon={Trash2} onPress={onRemove} />}
    />
  );
}
