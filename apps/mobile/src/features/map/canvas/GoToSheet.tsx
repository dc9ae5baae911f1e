import { formatMgrs } from '@ca/core/geo/mgrs';
import { readPosition } from '@ca/core/geo/position';
import { STREET_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { Rows } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useGazetteer, useNearestPlace } from '../places';

const TOWN_ZOOM = 12;

export function GoToSheet({ onGo, onClose }: { onGo(position: Position, zoom: number): void; onClose(): void }) {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const gazetteer = useGazetteer();
  const search = useMemo(() => gazetteer?.placeSearch(), [gazetteer]);
  const { position, problem } = readPosition(text);
  const nearest = useNearestPlace(position);
  const results = position
    ? [{ title: formatMgrs(position), detail: nearest, position, zoom: STREET_ZOOM }]
    : (search?.(text, 6) ?? []).map(({ name, country, position }) => ({
        title: name,
        detail: country,
        position,
        zoom: TOWN_ZOOM,
      }));
  const missing = /\d/.test(text) ? problem : 'No town of that name is known. Try another spelling, or a grid.';

  return (
    <Sheet title="Go to" onClose={onClose}>
      <TextField
        label="Grid, coordinates or place"
        placeholder="38S MB 44054 86254"
        autoFocus
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        onChange={(typed) => {
          setText(typed);
          setSubmitted(false);
        }}
        onSubmitEditing={() => (results[0] ? onGo(results[0].position, results[0].zoom) : setSubmitted(true))}
        hint={results.length === 0 && text.trim() && search ? missing : undefined}
        error={submitted && results.length === 0 ? missing : undefined}
      />
      <Rows>
        {results.map(({ title, detail, position, zoom }) => (
          <Row
            key={`${title} ${position}`}
            icon={MapPin}
            title={title}
            detail={detail}
            onPress={() => onGo(position, zoom)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
