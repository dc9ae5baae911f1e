import { KINDS, type Kind, type Stored, typeOf } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { count } from '@ca/core/text';
import { useState } from 'react';
import { useQuery, useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { iconOf, RecordPicker } from '../records';
import { SealScreen } from './SealScreen';

const candidates = (store: Store) =>
  KINDS.filter((kind) => typeOf(kind).shareable)
    .map((kind) => ({ kind, records: (store.list(kind) as readonly Stored[]).filter(({ sample }) => !sample) }))
    .filter(({ records }) => records.length > 0);

export function MakeHandover() {
  const store = useStore();
  const groups = useQuery(KINDS, candidates);
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const [picking, setPicking] = useState<Kind>();
  const [photos, setPhotos] = useState(true);
  const all = groups.flatMap(({ records }) => records);
  const shared = all.filter((record) => record.shared);
  const among = (records: readonly Stored[]) => records.filter(({ id }) => ids.has(id));
  const choose = (records: readonly Stored[]) => setIds(new Set(records.map(({ id }) => id)));
  /** Takes them all, or drops them all if they were all taken. */
  function toggle(records: readonly Stored[]) {
    const next = new Set(ids);
    const change = among(records).length === records.length ? 'delete' : 'add';
    for (const { id } of records) next[change](id);
    setIds(next);
  }
  const chosen = among(all);
  const open = groups.find(({ kind }) => kind === picking);
  return (
    <SealScreen
      title="Handover file"
      action={chosen.length > 0 ? `Save ${count(chosen.length, 'record')}` : 'Choose records to save'}
      advice="Tell it to the receiver apart from the file."
      disabled={chosen.length === 0}
      gather={({ gatherHandover }) => gatherHandover(store, chosen, photos)}
    >
      <Text>Pass records to the next team, or anyone else with this app. They get private copies of their own.</Text>
      <Section title="Records">
        {all.length === 0 ? (
          <Text ink="muted">You have nothing to hand over yet. The sample never leaves this device.</Text>
        ) : (
          <Chips>
            {shared.length > 0 && <Chip label="All shared" onPress={() => choose(shared)} />}
            <Chip label="Everything" onPress={() => choose(all)} />
            <Chip label="Nothing" onPress={() => choose([])} />
          </Chips>
        )}
        <Rows>
          {groups.map(({ kind, records }) => {
            const { noun } = typeOf(kind);
            const taken = among(records).length;
            const label = taken === records.length ? 'None' : 'All';
            return (
              <Row
                key={kind}
                icon={iconOf(kind)}
                title={noun}
                detail={`${taken.toLocaleString('en-US')} of ${records.length.toLocaleString('en-US')} chosen`}
                control={
                  <Button kind="quiet" label={label} name={`${label}: ${noun}`} onPress={() => toggle(records)} />
                }
                onPress={() => setPicking(kind)}
              />
            );
          })}
        </Rows>
      </Section>
      <SwitchField label="Include photos" value={photos} onChange={setPhotos} />
      {open && (
        <RecordPicker
          title={typeOf(open.kind).noun}
          records={open.records}
          chosen={[...ids]}
          onPick={(record) => toggle([record])}
          onClose={() => setPicking(undefined)}
        />
      )}
    </SealScreen>
  );
}
