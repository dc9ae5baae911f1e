import { sharedSince } from '@ca/core/backup/since';
import { DAY } from '@ca/core/clock';
import { plainDate, toDate } from '@ca/core/dates';
import { KINDS } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { count } from '@ca/core/text';
import { useCallback, useState } from 'react';
import { useQuery, useStore } from '../../state/store';
import { DateField } from '../../ui/DateField';
import { Segments } from '../../ui/Segments';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { SealScreen } from './SealScreen';

const SCOPES = { all: 'Everything shared', since: 'Changes since a date' };

export function MakeTeamFile() {
  const store = useStore();
  const [scope, setScope] = useState<keyof typeof SCOPES>('all');
  const [date, setDate] = useState<string | null>(() => plainDate(store.clock.now() - 7 * DAY));
  const [photos, setPhotos] = useState(true);
  const since = scope === 'since' && date ? toDate(date).getTime() : undefined;
  const total = useQuery(
    KINDS,
    useCallback((of: Store) => sharedSince(of, since).length, [since]),
  );
  return (
    <SealScreen
      title="Team file"
      action={`Save ${count(total, 'record')}`}
      advice="Tell it to your teammates apart from the file."
      disabled={total === 0}
      gather={({ gatherTeamFile }) => gatherTeamFile(store, { since, photos })}
    >
      <Text>Pass shared records to a teammate with no server. Nothing private goes in the file.</Text>
      <Segments<keyof typeof SCOPES> labels={SCOPES} value={scope} onChange={setScope} />
      {scope === 'since' && <DateField label="Changed on or after" value={date} onChange={setDate} />}
      <SwitchField label="Include photos" value={photos} onChange={setPhotos} />
    </SealScreen>
  );
}
