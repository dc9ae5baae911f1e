import { formatDistance } from '@ca/core/geo/measure';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { type Camera, scaleBar, wrapped } from '@ca/core/map/viewport';
import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Inline } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { space, themedStyles, useStyles } from '../../../ui/theme';

/** The read-out follows a moving map by itself, so that nothing else is drawn again at each frame. */
export interface ReadoutHandle {
  follow(camera: Camera | undefined): void;
}

export function Readout({
  camera,
  attribution,
  ref,
}: {
  camera: Camera;
  attribution: string;
  ref: Ref<ReadoutHandle>;
}) {
  const styles = useStyles(sheets);
  const [moving, follow] = useState<Camera>();
  useImperativeHandle(ref, () => ({ follow }), []);
  const shown = moving ?? camera;
  const { metres, pixels } = scaleBar(shown, 80);
  return (
    <Inline wrap style={styles.strip}>
      <Text variant="label" figures selectable>
        {formatMgrs(wrapped(shown.centre))}
      </Text>
      <Inline gap="xs" style={styles.scale}>
        <Text variant="caption" ink="muted" figures>
          {formatDistance(metres)}
        </Text>
        <View style={[styles.bar, { width: pixels }]} />
      </Inline>
      {attribution !== '' && (
        <Text variant="small" ink="muted" style={styles.credit}>
          {attribution}
        </Text>
      )}
    </Inline>
  );
}

const sheets = themedStyles((theme) => ({
  strip: {
    paddingHorizontal: space.l,
    paddingVertical: 6,
    rowGap: 0,
    // Not quite opaque: under an opaque strip, Chromium without a GPU crops the wrong edge of the map.
    backgroundColor: `${theme.surface}F2`,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  scale: { marginLeft: 'auto' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: theme.muted },
  credit: { width: '100%', fontSize: 11, lineHeight: 15 },
}));
