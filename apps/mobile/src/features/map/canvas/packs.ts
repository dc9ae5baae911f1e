import { unfinishedPacks } from '@ca/core/map/install';
import { inspectPack } from '@ca/core/map/packs';
import type { KeptFile, Pack, PackDetails, RenderedFile } from '@ca/core/map/tile-source';
import { useEffect, useMemo, useState } from 'react';
import { bundledGlyphs, bundledPack } from '../../../platform/map-assets';
import { tileSource } from '../../../platform/map-packs';
import { messageOf } from '../../../state/action';
import { useSelect } from '../../../state/store';
import glyphsZip from '../assets/glyphs.zip';
import islandArchive from '../assets/island.pmtiles';
import worldArchive from '../assets/world.pmtiles';
import { useMapSession } from '../session';

/** One that can no longer be read is listed with its reason, so that it can be removed. */
export type Kept = { file: KeptFile; details?: PackDetails; problem?: string };

function useLoaded<Value>(load: () => Promise<Value>, revision = 0) {
  const [state, setState] = useState<{ value?: Value; error?: string }>({});
  // biome-ignore lint/correctness/useExhaustiveDependencies: the revision stands for what load reads
  useEffect(() => {
    let current = true;
    load().then(
      (value) => current && setState({ value }),
      (error) => current && setState({ error: messageOf(error) }),
    );
    return () => {
      current = false;
    };
  }, [load, revision]);
  return state;
}

const inspected = (file: KeptFile): Promise<Kept> =>
  inspectPack(file).then(
    (details) => ({ file, details }),
    (error) => ({ file, problem: messageOf(error) }),
  );

const loadKept = async () => Promise.all((await tileSource.list()).map(inspected));

export const useKeptPacks = () => useLoaded(loadKept, useMapSession().packsRevision);

const loadUnfinished = () => unfinishedPacks(tileSource);

export const useUnfinishedPacks = () => useLoaded(loadUnfinished, useMapSession().packsRevision).value ?? [];

async function loadBundled(): Promise<{ world: RenderedFile; island: Pack; glyphs: string }> {
  const [world, island, glyphs] = await Promise.all([
    bundledPack(worldArchive),
    bundledPack(islandArchive),
    bundledGlyphs(glyphsZip),
  ]);
  return { world, glyphs, island: { ...island, ...(await inspectPack(island)) } };
}

/** Everything under the records. The invented island is there only while the sample is. */
export function useBaseMap() {
  const { value: bundled, error } = useLoaded(loadBundled);
  const kept = useKeptPacks();
  const withIsland = useSelect((store) => store.list('mission').some(({ sample }) => sample));
  const base = useMemo(() => {
    if (!bundled || !(kept.value || kept.error)) return undefined;
    const packs: Pack[] = (kept.value ?? []).flatMap(({ file, details }) => (details ? { ...file, ...details } : []));
    if (withIsland) packs.push(bundled.island);
    return { worldUri: bundled.world.uri, glyphs: bundled.glyphs, packs, files: [bundled.world, ...packs] };
  }, [bundled, kept, withIsland]);
  return { base, error };
}
