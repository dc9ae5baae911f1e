import { contains, distance } from '@ca/core/geo/measure';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { readPosition } from '@ca/core/geo/position';
import { WORLD_ENDS } from '@ca/core/map/base-style';
import { MAPPED_KINDS } from '@ca/core/map/legend';
import { ownPlaceSearch } from '@ca/core/map/own-places';
import type { Pack } from '@ca/core/map/tile-source';
import { STREET_ZOOM } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { useQuery } from '../../../state/store';
import { Rows } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useGazetteer, useNearestPlace } from '../places';

const TOWN_ZOOM = 12;
const MOST = 8;
const SAME_PLACE = 1000;

/** Without a pack there, it stops while the world layer still shows what is around the town. */
const townZoom = (packs: readonly Pack[], town: Position) =>
  packs.some(({ bounds }) => contains(bounds, town)) ? TOWN_ZOOM : WORLD_ENDS - 2;

interface Props {
  packs: readonly Pack[];
  onGo(position: Position, zoom: number): void;
  onClose(): void;
}

export function GoToSheet({ packs, onGo, onClose }: Props) {
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const gazetteer = useGazetteer();
  const search = useMemo(() => gazetteer?.placeSearch(), [gazetteer]);
  const { position, problem } = readPosition(text);
  const nearest = useNearestPlace(position);
  const own = useQuery(MAPPED_KINDS, ownPlaceSearch)(position ? '' : text, MOST / 2);
  const towns = (position ? [] : (search?.(text, MOST) ?? []))
    .filter(
      (town) => !own.some((place) => place.title === town.name && distance(place.position, town.position) < SAME_PLACE),
    )
    .map((town) => ({
      title: town.name,
      detail: town.country,
      position: town.position,
      zoom: townZoom(packs, town.position),
    }));
  const exact = position ? [{ title: formatMgrs(position), detail: nearest, position }] : own;
  const results = [...exact.map((place) => ({ ...place, zoom: STREET_ZOOM })), ...towns].slice(0, MOST);
  const missing = /\d/.test(text) ? problem : 'No place of that name is known. Try another spelling, or a grid.';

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
            key={`${title} ${detail} ${position}`}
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
