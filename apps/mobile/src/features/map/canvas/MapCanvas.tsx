import { baseStyle } from '@ca/core/map/base-style';
import { coverageAt } from '@ca/core/map/coverage';
import { collection, point } from '@ca/core/map/geojson';
import { gridFor } from '@ca/core/map/grid';
import { PALETTES } from '@ca/core/map/palette';
import { recordLayers } from '@ca/core/map/record-layers';
import { shapesAt, shapesIn } from '@ca/core/map/shapes';
import {
  type Camera,
  cameraFor,
  type View as MapTarget,
  type Size,
  type Viewport,
  WHOLE_WORLD,
  wrapped,
} from '@ca/core/map/viewport';
import type { Stored } from '@ca/core/records/catalog';
import type { Position } from '@ca/core/records/fields';
import type { Feature } from 'geojson';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '../../../platform/MapView';
import { Banner } from '../../../ui/Banner';
import { Spinner } from '../../../ui/Progress';
import { useTheme } from '../../../ui/theme';
import { useMapSession, useMapSettings } from '../session';
import { Controls } from './Controls';
import { useMapContent } from './content';
import { useBaseMap } from './packs';
import { Readout, type ReadoutHandle } from './Readout';

export interface MapCanvasProps {
  /** Where to look, each time it is a new object. Without one: where the map was left, or at the records. */
  view?: MapTarget;
  /** It is out of sight. */
  paused?: boolean;
  /** A record to leave out, because `sketch` stands for it. */
  exceptId?: string;
  sketch?: Feature[];
  /** A position to ring. */
  highlight?: Position | null;
  /** Takes every tap. Without it, taps open records through `onOpen`. */
  onPress?(position: Position): void;
  onOpen?(records: Stored[]): void;
  onLongPress?(position: Position): void;
  /** Offered where there is no map. */
  onAddPack?(): void;
  /** `chosen` is false while the map has only followed the records. */
  onSettle?(viewport: Viewport, chosen: boolean): void;
  /** Buttons above the read-out. */
  tools?: ReactNode;
  /** Drawn over the map. */
  children?(viewport: Viewport): ReactNode;
}

const NOTHING = collection([]);
const MARK_COLOUR = '#1F6FB2';

export function MapCanvas(props: MapCanvasProps) {
  const { base, error } = useBaseMap();
  const [size, setSize] = useState<Size>();
  return (
    // A hidden tab has no size, and the map keeps its last one.
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {base && size ? <Loaded {...props} base={base} size={size} /> : !error && <Spinner label="Loading the map" />}
      <Banner tone="danger" text={error} />
    </View>
  );
}

type LoadedProps = MapCanvasProps & { base: NonNullable<ReturnType<typeof useBaseMap>['base']>; size: Size };

function Loaded({ base, size, view, paused = false, sketch, highlight, ...props }: LoadedProps) {
  const palette = PALETTES[useTheme().night ? 'night' : 'day'];
  const settings = useMapSettings();
  const { recent } = useMapSession();
  const content = useMapContent(paused, props.exceptId);
  const readout = useRef<ReadoutHandle>(null);
  const [mark, setMark] = useState<Position>();

  const home = content.home ?? base.packs[0]?.bounds;
  const [start] = useState(view ?? recent.camera ?? settings.camera);
  const [target, setTarget] = useState(() => cameraFor(start ?? home ?? WHOLE_WORLD, size));
  const [settled, setSettled] = useState(target);
  const viewport = useMemo(() => ({ ...settled, ...size }), [settled, size]);
  const chosen = useRef(Boolean(start));

  function look(at: MapTarget) {
    chosen.current = true;
    setTarget({ ...cameraFor(at, size) });
  }
  const obey = useEffectEvent(look);
  useEffect(() => view && obey(view), [view]);

  // Until the user moves it, the map follows the records, so a first sync or the sample comes into view.
  const follow = useEffectEvent(() => !chosen.current && home && setTarget(cameraFor(home, size)));
  // biome-ignore lint/correctness/useExhaustiveDependencies: follow reads it
  useEffect(() => void follow(), [home?.join()]);

  const reportSettled = useEffectEvent(() => props.onSettle?.(viewport, chosen.current));
  // biome-ignore lint/correctness/useExhaustiveDependencies: reportSettled reads it
  useEffect(() => void reportSettled(), [viewport]);

  function settle({ centre, zoom }: Camera) {
    setSettled({ centre: wrapped(centre), zoom });
    readout.current?.follow(undefined);
  }

  function press(tapped: Position) {
    const position = wrapped(tapped);
    if (props.onPress) return props.onPress(position);
    const hit = content.index.hit(viewport, position) ?? { records: shapesAt(content.overlays, viewport, position) };
    if ('camera' in hit) look(hit.camera);
    else if (hit.records.length > 0) props.onOpen?.(hit.records);
  }

  const coverage = coverageAt(base.packs, viewport);
  const gridded = settings.grid || coverage.blank;
  const grid = useMemo(() => (gridded ? gridFor(viewport) : NOTHING), [gridded, viewport]);
  const pins = useMemo(() => content.index.pinsFor(viewport), [content, viewport]);
  const sketched = useMemo(() => collection(sketch ?? []), [sketch]);
  const marks = useMemo(
    () =>
      collection([
        ...(highlight ? [point(highlight, { colour: MARK_COLOUR })] : []),
        ...(mark ? [point(mark, { colour: MARK_COLOUR, dot: true })] : []),
      ]),
    [highlight, mark],
  );

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          style={useMemo(() => baseStyle(base, palette), [base, palette])}
          layers={useMemo(() => recordLayers(palette), [palette])}
          files={base.files}
          data={{ grid, shapes: content.shapes, pins, sketch: sketched, marks }}
          camera={target}
          drawing={Boolean(props.onPress)}
          onMove={(camera) => readout.current?.follow(camera)}
          onSettle={settle}
          onGesture={() => {
            chosen.current = true;
          }}
          onPress={press}
          onLongPress={(position) => props.onLongPress?.(wrapped(position))}
        />
      </View>
      {props.children?.(viewport)}
      <Controls
        viewport={viewport}
        coverage={coverage}
        packs={base.packs}
        onAddPack={props.onAddPack}
        look={look}
        onMark={setMark}
        onShowAll={() => look(content.extent() ?? home ?? WHOLE_WORLD)}
        onList={
          props.onOpen &&
          (() => props.onOpen?.([...content.index.recordsIn(viewport), ...shapesIn(content.overlays, viewport)]))
        }
      >
        {props.tools}
        <Readout ref={readout} camera={settled} attribution={coverage.attribution} />
      </Controls>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
