import type { Coverage } from '@ca/core/map/coverage';
import type { Pack } from '@ca/core/map/tile-source';
import { MAX_ZOOM, type View as MapTarget, STREET_ZOOM, type Viewport } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import Layers from 'lucide-react-native/icons/layers';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../ui/Banner';
import { Button, IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Inline, Stack } from '../../../ui/Layout';
import { space } from '../../../ui/theme';
import { useOnline } from '../../account';
import { Floating } from '../Floating';
import { useFix } from '../fix';
import { GoToSheet } from './GoToSheet';
import { LayersSheet } from './LayersSheet';

interface Props extends PropsWithChildren {
  viewport: Viewport;
  coverage: Coverage;
  packs: readonly Pack[];
  look(at: MapTarget): void;
  onMark(position: Position): void;
  onShowAll(): void;
  onList?(): void;
  onAddPack?(): void;
}

/** Everything that lies on the map. The children go along its bottom edge. */
export function Controls({ viewport, coverage, packs, look, onMark, onShowAll, onList, onAddPack, children }: Props) {
  const [sheet, setSheet] = useState<'goTo' | 'layers'>();
  const gps = useFix();
  const online = useOnline();
  const close = () => setSheet(undefined);
  const zoomBy = (steps: number) =>
    look({ centre: viewport.centre, zoom: Math.max(0, Math.min(MAX_ZOOM, viewport.zoom + steps)) });

  function goTo(centre: Position, zoom: number) {
    close();
    onMark(centre);
    look({ centre, zoom });
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.through]}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        <Icon glyph={Plus} size={26} />
      </View>
      <Inline top grow style={[styles.top, styles.through]}>
        <Stack gap="s" grow style={[styles.left, styles.through]}>
          <Floating row>
            <Button kind="quiet" icon={Search} label="Go to" onPress={() => setSheet('goTo')} />
            <IconButton label="Layers" icon={Layers} onPress={() => setSheet('layers')} />
            {onList && <IconButton label="List what is in view" icon={ListIcon} onPress={onList} />}
          </Floating>
          <Stack gap="s" style={[styles.notices, onAddPack && styles.through]}>
            {(coverage.blank || (coverage.outside && !online)) && (
              <Banner
                tone="warning"
                text="Map tiles unavailable offline – showing cached area"
                action={onAddPack && { label: 'Add', name: 'Add a map pack', onPress: onAddPack }}
              />
            )}
            <Banner
              tone={gps.error ? 'danger' : 'info'}
              text={gps.busy ? 'Finding your position…' : (gps.error ?? gps.quality)}
            />
          </Stack>
        </Stack>
        <Floating>
          <IconButton label="Zoom in" icon={Plus} onPress={() => zoomBy(1)} />
          <IconButton label="Zoom out" icon={Minus} onPress={() => zoomBy(-1)} />
          {gps.allowed && (
            <IconButton
              label="My position"
              icon={LocateFixed}
              disabled={gps.busy}
              onPress={() => gps.locate(({ position }) => goTo(position, Math.max(viewport.zoom, STREET_ZOOM)))}
            />
          )}
        </Floating>
      </Inline>
      {children}
      {sheet === 'goTo' && <GoToSheet packs={packs} onGo={goTo} onClose={close} />}
      {sheet === 'layers' && (
        <LayersSheet
          onClose={close}
          onShowAll={() => {
            close();
            onShowAll();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  through: { pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  top: { padding: space.m },
  left: { alignItems: 'flex-start' },
  notices: { width: '100%', maxWidth: 420, pointerEvents: 'none' },
});
