import type { Position } from '@ca/core/records/fields';
import { useEffect, useMemo, useState } from 'react';

type Gazetteer = typeof import('@ca/core/geo/gazetteer');

/** Undefined until it is wanted and has loaded. Positions work without it. */
export function useGazetteer(wanted = true): Gazetteer | undefined {
  const [gazetteer, setGazetteer] = useState<Gazetteer>();
  useEffect(() => {
    if (wanted) import('@ca/core/geo/gazetteer').then(setGazetteer, console.error);
  }, [wanted]);
  return gazetteer;
}

export function useNearestPlace(position: Position | null | undefined): string | undefined {
  const gazetteer = useGazetteer(Boolean(position));
  const [lon, lat] = position ?? [];
  return useMemo(
    () => (lon === undefined || lat === undefined ? undefined : gazetteer?.describeNearest([lon, lat])),
    [gazetteer, lon, lat],
  );
}
