import { boundsOf } from '@ca/core/geo/measure';
import { OVERLAY_COLOURS } from '@ca/core/map/legend';
import { describeShape, type Shape } from '@ca/core/map/shapes';
import { type Camera, type View as MapTarget, STREET_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { SHAPES } from '@ca/core/records/overlay';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { Button } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/Layout';
import { Scroll } from '../../../ui/Page';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { Touchable } from '../../../ui/Touchable';
import { radius, space, TOUCH, themedStyles, useStyles, useWide } from '../../../ui/theme';
import { DraftBanner, ShareSwitch, useRecordEditor } from '../../records';
import { PositionField } from '../PositionField';
import { Swatch } from '../Swatch';
import { useMapSession, useMapSettings } from '../session';
import { DrawingMap } from './DrawingMap';
import { useDrawing } from './drawing';

export interface OverlayEditorProps {
  id?: string;
  shape?: Shape['shape'];
  /** Names one long press, so that each has its own draft. */
  press?: string;
}

const NO_HOLES: Shape['holes'] = [];
const FIRST_COLOUR = Object.keys(OVERLAY_COLOURS)[0] as string;

export function OverlayEditor({ id, shape: asked = 'polygon', press }: OverlayEditorProps) {
  const go = useGo();
  const styles = useStyles(sheets);
  const wide = useWide();
  const { recent, show } = useMapSession();
  const settings = useMapSettings();
  const camera = useRef<Camera>(null);
  const editor = useRecordEditor({
    kind: 'overlay',
    id,
    context: press ?? asked,
    blank: () => ({
      shape: Object.hasOwn(SHAPES, asked) ? asked : 'polygon',
      colour: FIRST_COLOUR,
      coords: press && recent.pressed ? [recent.pressed] : [],
    }),
    onSaved() {
      // What was just drawn must not seem to vanish.
      if (camera.current) show(camera.current);
      void settings.change({ hiddenKinds: settings.hiddenKinds.filter((kind) => kind !== 'overlay') });
      go.back();
    },
  });
  const { values, field, set } = editor;
  const { shape, holes = NO_HOLES, colour = FIRST_COLOUR } = values;
  // A point's position field holds unreadable text until it is corrected.
  const coords = useMemo(() => values.coords.filter(Array.isArray) as Position[], [values.coords]);
  const drawing = useDrawing(shape, coords, (next) => set('coords', next));
  const [view, setView] = useState((): MapTarget | undefined => {
    if (!coords[0]) return undefined;
    return shape === 'point' ? { centre: coords[0], zoom: recent.camera?.zoom ?? STREET_ZOOM } : boundsOf(coords);
  });

  function typePosition(position: Position | null) {
    set('coords', position ? [position] : []);
    if (Array.isArray(position)) setView({ centre: position, zoom: camera.current?.zoom ?? STREET_ZOOM });
  }

  return (
    <Screen
      fill
      title={`${editor.record ? 'Edit' : 'New'} ${SHAPES[shape].toLowerCase()}`}
      error={editor.error}
      footer={<Button kind="primary" label="Save" busy={editor.busy} onPress={editor.save} />}
    >
      <View style={[styles.fill, wide && styles.beside]}>
        <DrawingMap
          {...{ drawing, holes, colour, view }}
          exceptId={id}
          onSettle={({ centre, zoom }) => {
            camera.current = { centre, zoom };
          }}
        />
        <View style={wide ? styles.side : styles.below}>
          <Scroll>
            <DraftBanner form={editor} />
            <Stack gap="s">
              {shape !== 'point' && (
                <Text role="status" variant="label" figures>
                  {coords.length > 0
                    ? describeShape({ shape, coords: drawing.shown, holes })
                    : 'Tap the map to add points'}
                </Text>
              )}
              <TextField label="Label" placeholder="Label" hideLabel={!wide} {...field('label')} />
              <ColourField value={colour} onChange={(chosen) => set('colour', chosen)} />
              {editor.sharing && <ShareSwitch {...editor.sharing} />}
            </Stack>
            {shape === 'point' && (
              <PositionField
                label="Position"
                value={values.coords[0]}
                error={field('coords').error}
                onChange={typePosition}
              />
            )}
            <TextField label="Notes" lines={2} {...field('notes')} />
            {shape !== 'point' && (
              <Text variant="small" ink="muted">
                Drag a point to move it, or tap it to remove it. Drag the small dot on an edge to add one there. If no
                points show, zoom in.
              </Text>
            )}
          </Scroll>
        </View>
      </View>
    </Screen>
  );
}

function ColourField({ value, onChange }: { value: string; onChange(colour: string): void }) {
  const styles = useStyles(sheets);
  return (
    <Inline wrap gap="none" role="radiogroup" aria-label="Colour">
      {Object.entries(OVERLAY_COLOURS).map(([colour, name]) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={name}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={[styles.colour, colour === value && styles.chosen]}
        >
          <Swatch colour={colour} size={32} />
        </Touchable>
      ))}
    </Inline>
  );
}

const sheets = themedStyles((theme) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  side: { width: 380, borderLeftWidth: 1, borderColor: theme.line },
  // Fixed, so that the map does not shift under a finger as the text changes.
  below: { height: 196, maxHeight: '60%', paddingTop: space.xs, borderTopWidth: 1, borderColor: theme.line },
  colour: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  chosen: { borderWidth: 2, borderColor: theme.text },
}));
