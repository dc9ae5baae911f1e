import { boundsOf } from '@ca/core/geo/measure';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { extentOf } from '@ca/core/map/shapes';
import type { Stored } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { mapPositionOf } from '@ca/core/records/place';
import { joinPresent } from '@ca/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useLinkTarget, useSelect } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { useLinkTitles } from '../records';
import { MapCanvas } from './lazy';
import { useOpening } from './opening';

const usePositionOf = (record?: Stored) => useSelect((store) => record && mapPositionOf(store, record));

export function RecordOnMap({ kind, id }: Ref) {
  const record = useLinkTarget({ kind, id });
  const position = usePositionOf(record);
  const view = useMemo(() => (position ? boundsOf([position]) : record && extentOf([record])), [record, position]);
  const { open, chooser } = useOpening();
  return (
    <Screen fill title={useLinkTitles([{ kind, id }])}>
      {record && view ? (
        <MapCanvas view={view} highlight={position} onOpen={open} />
      ) : (
        <EmptyState icon={MapPin} title="Not on the map" text="Give the record a position to see it here." />
      )}
      {chooser}
    </Screen>
  );
}

/** The line of a detail screen that says where the record is, with the way to the map. */
export function PositionFact({ record, place }: { record: Stored; place?: string }) {
  const go = useGo();
  const position = usePositionOf(record);
  const fact = <Fact icon={MapPin} text={joinPresent([place, position && formatMgrs(position)], '\n')} />;
  if (!position) return fact;
  return (
    <Inline>
      <Stack grow>{fact}</Stack>
      <Button
        kind="quiet"
        label="Map"
        name="Show on the map"
        onPress={() => go.to('showOnMap', { kind: record.kind, id: record.id })}
      />
    </Inline>
  );
}
