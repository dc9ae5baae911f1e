import { point } from '@ca/core/map/geojson';
import { type Shape, sketchFeatures } from '@ca/core/map/shapes';
import type { View, Viewport } from '@ca/core/map/viewport';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../ui/Button';
import { Inline } from '../../../ui/Layout';
import { space } from '../../../ui/theme';
import { Floating } from '../Floating';
import { MapCanvas } from '../lazy';
import type { Drawing } from './drawing';
import { Handles, handlesOf } from './Handles';

interface Props {
  drawing: Drawing;
  holes: Shape['holes'];
  colour: string;
  view?: View;
  exceptId?: string;
  onSettle(viewport: Viewport): void;
}

export function DrawingMap({ drawing, holes, colour, onSettle, ...canvas }: Props) {
  const { shape, coords, shown, selected } = drawing;
  const [viewport, setViewport] = useState<Viewport>();
  const handles = useMemo(
    () => viewport && handlesOf(coords, shape === 'polygon', viewport),
    [coords, shape, viewport],
  );
  const sketch = useMemo(() => {
    const now = shown === coords ? handles : viewport && handlesOf(shown, shape === 'polygon', viewport);
    const corners = now?.corners.map(({ index }) => index) ?? [];
    const middles = now?.middles.map(({ position }) => point(position, { colour, middle: true })) ?? [];
    return [...sketchFeatures({ shape, coords: shown, holes }, colour, corners, selected), ...middles];
  }, [shape, coords, shown, holes, colour, selected, handles, viewport]);

  const moves = selected !== undefined || (shape === 'point' && coords.length > 0);
  const tools = (
    <Inline style={styles.tools}>
      <Floating row>
        <IconButton label="Undo" icon={Undo2} disabled={!drawing.canUndo} onPress={drawing.undo} />
        <Button
          kind="quiet"
          icon={Crosshair}
          label={moves ? 'Move to the cross' : 'Add at the cross'}
          disabled={!viewport}
          onPress={() => viewport && drawing.place(viewport.centre)}
        />
        {selected !== undefined && (
          <IconButton label="Remove this point" icon={Trash2} ink="danger" onPress={drawing.remove} />
        )}
      </Floating>
    </Inline>
  );

  return (
    <MapCanvas
      {...canvas}
      sketch={sketch}
      tools={tools}
      onPress={drawing.place}
      onSettle={(settled) => {
        setViewport(settled);
        onSettle(settled);
      }}
    >
      {(current) => handles && <Handles drawing={drawing} handles={handles} viewport={current} />}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({ tools: { padding: space.m, justifyContent: 'center', pointerEvents: 'box-none' } });
