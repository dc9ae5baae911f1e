import { dateTimeGroup, formatDateTime } from '@ca/core/dates';
import { currentMission } from '@ca/core/mission/picture';
import type { Stored } from '@ca/core/records/catalog';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import Users from 'lucide-react-native/icons/users';
import { useSelect } from '../../state/store';
import { Fact } from '../../ui/Fact';
import { Stack } from '../../ui/Layout';
import { PositionFact } from '../map';

export function WhenAndWhere({ engagement }: { engagement: Stored<'engagement'> }) {
  const zone = useSelect((store) => currentMission(store)?.zone);
  const { startAt, interpreter, attendees } = engagement;
  return (
    <Stack gap="s">
      <Fact icon={Clock} text={`${formatDateTime(startAt)} · ${dateTimeGroup(startAt, zone)}`} />
      <PositionFact record={engagement} place={engagement.place} />
      <Fact icon={Languages} text={interpreter && `Interpreter: ${interpreter}`} />
      <Fact icon={Users} text={attendees && `Also attending: ${attendees}`} />
    </Stack>
  );
}
