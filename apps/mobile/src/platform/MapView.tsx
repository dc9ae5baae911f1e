import type { MapData } from '@ca/core/map/record-layers';
import type { RenderedFile } from '@ca/core/map/tile-source';
import { type Camera, MAX_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import * as MapLibre from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { memo, useEffect, useRef, useState } from 'react';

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
const viewOf = ({ centre, zoom }: Camera) => ({ center: centre, zoom });

/** A new style gets a new map: on Android, an old one puts the layers back in the order of a hash table. */
export function MapView({ style, camera, onSettle, ...rest }: MapViewProps) {
  const [map, setMap] = useState({ style, count: 0 });
  if (map.style !== style) setMap({ style, count: map.count + 1 });
  // Where the user has moved it since it was last sent somewhere.
  const moved = useRef<{ from: Camera; to: Camera }>(null);
  return (
    <StyledMap
      key={map.count}
      {...rest}
      style={style}
      camera={camera}
      start={moved.current?.from === camera ? moved.current.to : camera}
      onSettle={(to) => {
        moved.current = { from: camera, to };
        onSettle(to);
      }}
    />
  );
}

function StyledMap({ style, layers, data, camera, start, drawing, ...on }: MapViewProps & { start: Camera }) {
  const control = useRef<MapLibre.CameraRef>(null);
  const [first] = useState({ camera, start });
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) control.current?.easeTo({ ...viewOf(camera === first.camera ? first.start : camera), duration: 250 });
  }, [ready, camera, first]);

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
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && on.onGesture()}
      // Before it is ready it may not have been moved to the start yet.
      onRegionIsChanging={({ nativeEvent }) => ready && on.onMove(cameraOf(nativeEvent))}
      onRegionDidChange={({ nativeEvent }) => ready && on.onSettle(cameraOf(nativeEvent))}
      onPress={({ nativeEvent }) => on.onPress(nativeEvent.lngLat)}
      onLongPress={({ nativeEvent }) => on.onLongPress(nativeEvent.lngLat)}
    >
      <MapLibre.Camera ref={control} initialViewState={viewOf(first.start)} maxZoom={MAX_ZOOM} />
      {Object.entries(data).map(([id, features]) => (
        <Source key={id} id={id} features={features} layers={layers} />
      ))}
    </MapLibre.Map>
  );
}

type SourceProps = Pick<MapViewProps, 'layers'> & { id: string; features: FeatureCollection };

/** Each render turns all of the features into text, so a pan must not render the sources that it leaves alone. */
const Source = memo(function Source({ id, features, layers }: SourceProps) {
  return (
    <MapLibre.GeoJSONSource id={id} data={features}>
      {layers
        .filter((layer) => 'source' in layer && layer.source === id)
        .map((layer) => (
          <MapLibre.Layer key={layer.id} {...(layer as MapLibre.LayerProps)} />
        ))}
    </MapLibre.GeoJSONSource>
  );
});
