import { pinName } from '@ca/core/documents/annex/sketch';
import type { DetailsValues } from '@ca/core/documents/editing';
import { KINDS, positionOf, type Stored, typeOf } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import type { Store } from '@ca/core/store/store';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { Form } from '../../state/form';
import { useList, useQuery, useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { LinksField, RecordPicker } from '../records';

const PLACED = KINDS.filter((kind) => typeOf(kind).position);

const withPositions = (store: Store) =>
  PLACED.flatMap((kind): readonly Stored[] => store.list(kind)).filter(positionOf);

export function SketchFields({
  form: { values, set, field },
}: {
  form: Pick<Form<DetailsValues>, 'values' | 'set' | 'field'>;
}) {
  const store = useStore();
  const polygons = useList('overlay').filter(({ shape }) => shape === 'polygon');
  const missions = useList('mission');
  const missionArea = (missions.find(({ sample }) => !sample) ?? missions[0])?.areaId;
  const placed = useQuery(PLACED, withPositions);
  const [picking, setPicking] = useState(false);
  const { areaId, pins } = values;

  function toggle({ kind, id }: Ref) {
    const others = pins.filter((pin) => pin.id !== id);
    set('pins', others.length < pins.length ? others : [...pins, { kind, id }]);
  }
  return (
    <>
      <LinksField
        single
        kind="overlay"
        label="Boundary"
        hint="A polygon from the map. The sketch prints in paragraph 1b."
        among={polygons}
        value={areaId ? [areaId] : []}
        onChange={([chosen]) => set('areaId', chosen ?? null)}
      />
      {missionArea && !areaId && <Button label="Use the mission’s area" onPress={() => set('areaId', missionArea)} />}
      <Field label="Pins" error={field('pins').error}>
        <Chips>
          {pins.map((pin) => {
            const record = store.find(pin);
            const name = record ? pinName(record) : 'Not on this device';
            return (
              <Chip
                key={pin.id}
                selected
                label={name}
                name={`Remove ${name}`}
                trailingIcon={X}
                onPress={() => toggle(pin)}
              />
            );
          })}
          <Chip icon={Plus} label="Choose pins" onPress={() => setPicking(true)} />
        </Chips>
      </Field>
      {picking && (
        <RecordPicker
          title="Pins"
          records={placed}
          chosen={pins.map(({ id }) => id)}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
