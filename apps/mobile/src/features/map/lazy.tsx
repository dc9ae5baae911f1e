import { lazy, Suspense } from 'react';
import { Spinner } from '../../ui/Progress';
import type { MapCanvasProps } from './canvas/MapCanvas';

/** The only way to MapLibre, the pack reader and the cluster index, which keeps them out of the first load. */
const engine = () => import('./canvas/engine');

const Canvas = lazy(async () => ({ default: (await engine()).MapCanvas }));

export const PackManager = lazy(async () => ({ default: (await engine()).PackManager }));

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense fallback={<Spinner label="Loading the map" />}>
      <Canvas {...props} />
    </Suspense>
  );
}
