import { dateTimeGroup, formatDateTime } from '@ca/core/dates';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { currentMission } from '@ca/core/mission/picture';
import type { Stored } from '@ca/core/records/catalog';
import { joinPresent } from '@ca/core/text';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useSelect } from '../../state/store';
import { Fact } from '../../ui/Fact';
import { Stack } from '../../ui/Layout';

export function WhenAndWhere({ engagement }: { engagement: Stored<'engagement'> }) {
  const zone = useSelect((store) => currentMission(store)?.zone);
  const { startAt, interpreter, attendees } = engagement;
  return (
    <Stack gap="s">
      <Fact icon={Clock} text={`${formatDateTime(startAt)} · ${dateTimeGroup(startAt, zone)}`} />
      <Fact
        icon={MapPin}
        text={joinPresent([engagement.place, engagement.position && formatMgrs(engagement.position)])}
      />
      <Fact icon={Languages} text={interpreter && `Interpreter: ${interpreter}`} />
      <Fact icon={Users} text={attendees && `Also attending: ${attendees}`} />
    </Stack>
  );
}
