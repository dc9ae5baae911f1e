import { formatMgrs } from '@ca/core/geo/mgrs';
import { readPosition } from '@ca/core/geo/position';
import type { Position } from '@ca/core/records/fields';
import { joinPresent } from '@ca/core/text';
import { deepEqual } from 'fast-equals';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import type { FieldProps } from '../../ui/Field';
import { Inline, Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { useFix } from './fix';
import { PositionPicker } from './PositionPicker';
import { useNearestPlace } from './places';

type Props = Omit<FieldProps<Position | null | undefined>, 'onChange'> & { onChange(value: Position | null): void };

/** Unreadable text becomes the form's value as it is: the draft then keeps it, and the schema refuses the save. */
function valueFor(text: string): Position | string | null {
  return text.trim() ? (readPosition(text).position ?? text) : null;
}

export function PositionField({ label, value, onChange, error, hint }: Props) {
  const held = (value ?? null) as Position | string | null;
  const position = typeof held === 'string' ? null : held;
  const [typed, setTyped] = useState('');
  const [typing, setTyping] = useState(false);
  const [picking, setPicking] = useState(false);
  const gps = useFix();
  const nearest = useNearestPlace(position);

  const grid = position ? formatMgrs(position) : '';
  const shown = typeof held === 'string' ? held : deepEqual(valueFor(typed), held) ? typed : grid;
  // Half a grid is not yet a mistake.
  const problem = typeof held === 'string' && (error || !typing) ? readPosition(held).problem : undefined;
  const reading = joinPresent([shown !== grid && grid, nearest, deepEqual(gps.fix?.position, position) && gps.quality]);

  function type(text: string) {
    setTyped(text);
    gps.clearError();
    onChange(valueFor(text) as Position | null);
  }

  return (
    <Stack gap="s">
      <TextField
        label={label}
        placeholder="MGRS, or latitude and longitude"
        autoCapitalize="characters"
        autoCorrect={false}
        value={shown}
        onChange={type}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        error={problem ?? error ?? gps.error}
        hint={reading || hint}
      />
      <Inline wrap>
        {gps.allowed && (
          <Button
            label="Use my position"
            icon={LocateFixed}
            busy={gps.busy}
            onPress={() => gps.locate((fix) => onChange(fix.position))}
          />
        )}
        <Button label="Pick on map" icon={MapIcon} onPress={() => setPicking(true)} />
      </Inline>
      {picking && (
        <PositionPicker
          position={position}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            gps.clearError();
            onChange(picked);
          }}
        />
      )}
    </Stack>
  );
}
