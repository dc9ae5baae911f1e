import { type Camera, STREET_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { MapCanvas } from './lazy';

interface Props {
  position: Position | null;
  onPick(position: Position): void;
  onClose(): void;
}

/** The cross is the position. A tap brings that spot under it. */
export function PositionPicker({ position, onPick, onClose }: Props) {
  const [view, setView] = useState<Camera | undefined>(position ? { centre: position, zoom: STREET_ZOOM } : undefined);
  const [camera, setCamera] = useState(view);
  function centreOn(centre: Position) {
    const next = camera && { centre, zoom: camera.zoom };
    setView(next);
    setCamera(next);
  }
  const footer = (
    <>
      <Text variant="small" ink="muted" centred>
        Tap the spot, or drag it under the cross.
      </Text>
      <Button
        kind="primary"
        label="Use this position"
        disabled={!camera}
        onPress={() => camera && onPick(camera.centre)}
      />
    </>
  );
  return (
    <Sheet fill title="Pick on the map" onClose={onClose} footer={footer}>
      <MapCanvas view={view} onPress={centreOn} onSettle={setCamera} />
    </Sheet>
  );
}
