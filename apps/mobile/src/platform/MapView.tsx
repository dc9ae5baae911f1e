import type { MapData } from '@ca/core/map/record-layers';
import type { RenderedFile } from '@ca/core/map/tile-source';
import { type Camera, MAX_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import * as MapLibre from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';

export interface MapViewProps {
  style: StyleSpecification;
  /** The archives that the style names. */
  files: readonly RenderedFile[];
  layers: readonly LayerSpecification[];
  data: MapData;
  /** Where it starts, and where it goes whenever this is a new object. */
  camera: Camera;
  /** Two quick taps are two taps, not a zoom. */
  drawing?: boolean;
  onMove(camera: Camera): void;
  onSettle(camera: Camera): void;
  /** The user has begun to move it. */
  onGesture(): void;
  onPress(position: Position): void;
  onLongPress(position: Position): void;
}

const cameraOf = ({ center, zoom }: MapLibre.ViewState): Camera => ({ centre: center, zoom });

export function MapView({
  style,
  layers,
  data,
  camera,
  drawing,
  onMove,
  onSettle,
  onGesture,
  onPress,
  onLongPress,
}: MapViewProps) {
  const control = useRef<MapLibre.CameraRef>(null);
  const [initial] = useState({ center: camera.centre, zoom: camera.zoom });
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) control.current?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: 250 });
  }, [ready, camera]);

  return (
    <MapLibre.Map
      mapStyle={style}
      touchRotate={false}
      touchPitch={false}
      doubleTapZoom={!drawing}
      attribution={false}
      logo={false}
      compass={false}
      // A surface view ignores clipping and shows through sheets.
      androidView="texture"
      onDidFinishLoadingStyle={() => setReady(true)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGesture()}
      onRegionIsChanging={({ nativeEvent }) => onMove(cameraOf(nativeEvent))}
      onRegionDidChange={({ nativeEvent }) => onSettle(cameraOf(nativeEvent))}
      onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
      onLongPress={({ nativeEvent }) => onLongPress(nativeEvent.lngLat)}
    >
      <MapLibre.Camera ref={control} initialViewState={initial} maxZoom={MAX_ZOOM} />
      {Object.entries(data).map(([id, features]) => (
        <MapLibre.GeoJSONSource key={id} id={id} data={features}>
          {layers
            .filter((layer) => 'source' in layer && layer.source === id)
            .map((layer) => (
              <MapLibre.Layer key={layer.id} {...(layer as MapLibre.LayerProps)} />
            ))}
        </MapLibre.GeoJSONSource>
      ))}
    </MapLibre.Map>
  );
}
