import type { Camera } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { SHAPES } from '@ca/core/records/overlay';
import { useNavigationState } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/go';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { type Glyph, Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Layout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { space } from '../../ui/theme';
import { Floating } from './Floating';
import { MapCanvas } from './lazy';
import { useOpening } from './opening';
import { useMapSession, useMapSettings } from './session';

const DRAWINGS = [
  { shape: 'point', icon: MapPin, detail: 'A place. Pressing and holding the map adds one too' },
  { shape: 'line', icon: Waypoints, detail: 'A route or a boundary, with its length' },
  { shape: 'polygon', icon: Pentagon, detail: 'An area, such as the area of operations' },
] as const;

/** Long enough that a run of pans is one write. */
const REST = 1000;

export function MapPane() {
  const go = useGo();
  const store = useStore();
  const { recent, wanted } = useMapSession();
  const { change } = useMapSettings();
  const { open, chooser } = useOpening();
  const [choosing, setChoosing] = useState(false);
  const [camera, setCamera] = useState<Camera>();
  const shown = useNavigationState((state) => state.routes[state.index]?.name === 'Map');

  const keep = useEffectEvent(() => void change({ camera }));
  useEffect(() => {
    const timer = camera && setTimeout(keep, REST);
    return () => clearTimeout(timer);
  }, [camera]);

  function addPoint(position: Position) {
    recent.pressed = position;
    go.to('editOverlay', { shape: 'point', press: store.newId() });
  }

  const tools = (
    <Inline style={styles.tools}>
      <Floating row>
        <Tool label="Import" icon={FileUp} onPress={() => go.to('importFile', {})} />
        <Tool label="Export" icon={FileDown} onPress={() => go.to('exportLayers')} />
        <Tool label="Packs" name="Map packs" icon={MapIcon} onPress={() => go.to('mapPacks')} />
      </Floating>
      <Button kind="primary" icon={Plus} label="Draw" onPress={() => setChoosing(true)} />
    </Inline>
  );

  return (
    <>
      <MapCanvas
        view={wanted}
        paused={!shown}
        tools={tools}
        onAddPack={() => go.to('mapPacks')}
        onOpen={open}
        onLongPress={addPoint}
        onSettle={({ centre, zoom }, chosen) => {
          recent.camera = chosen ? { centre, zoom } : undefined;
          setCamera(recent.camera);
        }}
      />
      {chooser}
      {choosing && (
        <Sheet title="Draw" onClose={() => setChoosing(false)}>
          <Rows>
            {DRAWINGS.map(({ shape, icon, detail }) => (
              <Row
                key={shape}
                icon={icon}
                title={SHAPES[shape]}
                detail={detail}
                onPress={() => {
                  setChoosing(false);
                  go.to('editOverlay', { shape });
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}

/** These three icons look too alike to go without their words. */
function Tool({ label, name = label, icon, onPress }: { label: string; name?: string; icon: Glyph; onPress(): void }) {
  return (
    <Touchable aria-label={name} onPress={() => onPress()} style={styles.tool}>
      <Icon glyph={icon} />
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { minWidth: 56, minHeight: 50, alignItems: 'center', justifyContent: 'center' },
  tools: { padding: space.m, justifyContent: 'space-between', pointerEvents: 'box-none' },
});
