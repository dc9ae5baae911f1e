import { openArchive } from '@ca/core/map/packs';
import type { MapData } from '@ca/core/map/record-layers';
import { type Camera, MAX_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { addProtocol, type GeoJSONSource, Map as MapLibre, type StyleSpecification, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapViewProps } from './MapView';

const HOLD = 550;
const WOBBLE = 8;

const archives = new Protocol();
addProtocol('pmtiles', archives.tile);
setWorkerUrl('/maplibre-gl-worker.mjs');

const cameraOf = (map: MapLibre): Camera => ({ centre: map.getCenter().toArray(), zoom: map.getZoom() });

/** Browsers have no long press. Holding a finger or the mouse still is one, and so is a right click. */
function watchPresses(map: MapLibre, onPress: (at: Position, long: boolean) => void) {
  const canvas = map.getCanvas();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let down: PointerEvent | undefined;
  let held = false;
  const cancel = () => clearTimeout(timer);
  canvas.addEventListener('pointerdown', (event) => {
    cancel();
    [down, held] = [event, false];
    if (!event.isPrimary) return;
    const at = map.unproject([event.offsetX, event.offsetY]).toArray();
    const hold = () => {
      held = true;
      onPress(at, true);
    };
    timer = setTimeout(hold, event.button === 2 ? 0 : HOLD);
  });
  canvas.addEventListener('pointermove', ({ x, y }) => down && Math.hypot(x - down.x, y - down.y) > WOBBLE && cancel());
  canvas.addEventListener('pointerup', ({ button }) => button !== 2 && cancel());
  canvas.addEventListener('pointercancel', cancel);
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());
  map.on('remove', cancel);
  map.on('click', ({ lngLat }) => held || onPress(lngLat.toArray(), false));
}

export function MapView({ style, files, layers, data, camera, drawing, ...on }: MapViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre>();
  const sent = useRef<Partial<MapData>>({});

  const sendData = useEffectEvent((to: MapLibre) => {
    for (const id of Object.keys(data) as (keyof MapData)[]) {
      const source = to.getSource<GeoJSONSource>(id);
      if (!source || sent.current[id] === data[id]) continue;
      sent.current[id] = data[id];
      void source.setData(data[id]);
    }
  });
  const moved = useEffectEvent((to: Camera, settled: boolean) => (settled ? on.onSettle(to) : on.onMove(to)));
  const gestured = useEffectEvent(on.onGesture);
  const pressed = useEffectEvent((at: Position, long: boolean) => (long ? on.onLongPress(at) : on.onPress(at)));

  const create = useEffectEvent(() => {
    const created = new MapLibre({
      container: container.current as HTMLDivElement,
      center: camera.centre,
      zoom: camera.zoom,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      locale: { 'Map.Title': 'Map view' },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // All that the map needs of MapLibre's style sheet, which would otherwise load with the first screen.
    Object.assign(created.getCanvas().style, { position: 'absolute', touchAction: 'none', outlineOffset: '-2px' });
    created.on('style.load', () => sendData(created));
    created.on('movestart', ({ originalEvent }) => originalEvent && gestured());
    created.on('wheel', () => gestured());
    created.on('move', () => moved(cameraOf(created), false));
    created.on('moveend', () => moved(cameraOf(created), true));
    watchPresses(created, pressed);
    return created;
  });
  useEffect(() => {
    const created = create();
    setMap(created);
    return () => created.remove();
  }, []);

  const restyle = useEffectEvent((to: MapLibre) => {
    for (const file of files) archives.add(openArchive({ ...file, name: file.uri }));
    const sources = Object.fromEntries(
      Object.entries(data).map(([id, features]) => [id, { type: 'geojson', data: features }]),
    );
    sent.current = { ...data };
    to.setStyle(
      {
        ...style,
        sources: { ...style.sources, ...sources },
        layers: [...style.layers, ...layers],
      } as StyleSpecification,
      { diff: false },
    );
  });
  // biome-ignore lint/correctness/useExhaustiveDependencies: restyle reads them
  useEffect(() => map && restyle(map), [map, style, layers]);
  useEffect(() => map && sendData(map));
  useEffect(() => void map?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: 250 }), [map, camera]);
  useEffect(() => map?.doubleClickZoom[drawing ? 'disable' : 'enable'](), [map, drawing]);

  return (
    <div
      ref={container}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden', cursor: drawing ? 'crosshair' : 'grab' }}
    />
  );
}
