import { collection } from '@ca/core/map/geojson';
import { MAPPED_KINDS, PIN_READS } from '@ca/core/map/legend';
import { PinIndex } from '@ca/core/map/pins';
import { extentOf, shapeFeatures } from '@ca/core/map/shapes';
import { currentMission } from '@ca/core/mission/picture';
import type { Stored } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { useCallback, useRef } from 'react';
import { useQuery } from '../../../state/store';
import { useMapSettings } from '../session';

const READS = [...PIN_READS, 'mission' as const];

/** The records of the layers that are on. While `paused` there are none, so saves elsewhere cost nothing. */
export function useMapContent(paused: boolean, exceptId?: string) {
  const hidden = useMapSettings().hiddenKinds.join();
  const lastShown = useRef<PinIndex>(undefined);
  const compute = useCallback(
    (store: Store) => {
      const kinds = paused ? [] : MAPPED_KINDS.filter((kind) => !hidden.split(',').includes(kind));
      const records = kinds.flatMap((kind): readonly Stored[] => store.list(kind)).filter(({ id }) => id !== exceptId);
      const overlays = records.filter((record) => record.kind === 'overlay');
      const area = overlays.filter(({ id }) => id === currentMission(store)?.areaId);
      const own = records.filter(({ sample }) => !sample);
      const index = new PinIndex(store, records, lastShown.current);
      if (!paused) lastShown.current = index;
      return {
        overlays,
        index,
        shapes: collection(overlays.flatMap((overlay) => shapeFeatures(overlay, overlay.colour, overlay.label))),
        extent: () => extentOf(records),
        home: extentOf(area) ?? extentOf(own) ?? extentOf(records),
      };
    },
    [paused, hidden, exceptId],
  );
  return useQuery(paused ? [] : READS, compute);
}
