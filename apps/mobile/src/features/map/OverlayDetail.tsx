import { formatMgrs } from '@ca/core/geo/mgrs';
import { describeShape } from '@ca/core/map/shapes';
import { currentMission } from '@ca/core/mission/picture';
import { refOf, type Stored, titleOf } from '@ca/core/records/catalog';
import { SHAPES } from '@ca/core/records/overlay';
import { shareRecords } from '@ca/core/store/actions';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useSelect, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Prose, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { Detail, SyncBadge, useAskToShare } from '../records';
import { useNearestPlace } from './places';
import { Swatch } from './Swatch';

type Overlay = Stored<'overlay'>;

const LISTED_POINTS = 50;

export function OverlayDetail({ id }: { id: string }) {
  const go = useGo();
  return (
    <Detail kind="overlay" id={id} onEdit={() => go.to('editOverlay', { id })}>
      {(overlay) => (
        <>
          <Heading overlay={overlay} />
          <Button icon={MapIcon} label="Show on the map" onPress={() => go.to('showOnMap', refOf(overlay))} />
          {overlay.shape === 'polygon' && !overlay.deleted && <AreaSwitch overlay={overlay} />}
          <Prose title="Notes" text={overlay.notes} />
          {overlay.coords.length <= LISTED_POINTS && (
            <Section title={overlay.shape === 'point' ? 'Grid' : 'Grids'}>
              <Card>
                <Text selectable figures>
                  {overlay.coords.map(formatMgrs).join('\n')}
                </Text>
              </Card>
            </Section>
          )}
        </>
      )}
    </Detail>
  );
}

function Heading({ overlay }: { overlay: Overlay }) {
  return (
    <Stack gap="s">
      <Inline gap="m">
        <Swatch colour={overlay.colour} />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {titleOf(overlay)}
        </Text>
      </Inline>
      <Fact
        icon={Ruler}
        text={overlay.shape === 'point' ? null : `${SHAPES[overlay.shape]} · ${describeShape(overlay)}`}
      />
      <Fact icon={MapPin} text={useNearestPlace(overlay.coords[0])} />
      <SyncBadge record={overlay} />
    </Stack>
  );
}

function AreaSwitch({ overlay }: { overlay: Overlay }) {
  const go = useGo();
  const store = useStore();
  const commit = useCommit();
  const askToShare = useAskToShare();
  const mission = useSelect(currentMission);
  if (!mission) {
    return (
      <Banner
        text="To make this the area of operations, set up the mission first."
        action={{ label: 'Set up', name: 'Set up the mission', onPress: () => go.to('editMission') }}
      />
    );
  }
  const choose = async (chosen: boolean) => {
    const shareToo = await askToShare(chosen && mission.shared ? [refOf(overlay)] : []);
    if (!shareToo) return;
    await commit((tx) => {
      shareRecords(tx, shareToo);
      tx.update('mission', mission.id, { areaId: chosen ? overlay.id : null });
    });
  };
  return (
    <SwitchField
      label="Area of operations"
      hint={`Of the mission with ${titleOf(mission)}`}
      value={mission.areaId === overlay.id}
      disabled={!store.mayEdit(mission)}
      onChange={choose}
    />
  );
}
