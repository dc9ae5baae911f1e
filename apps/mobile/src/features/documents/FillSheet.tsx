import {
  allMaterial,
  applyFills,
  type Candidate,
  candidatesFor,
  composeFills,
  isTyped,
  rewritable,
  type WhenTyped,
} from '@ca/core/documents/annex/fill';
import { FILLED_FROM } from '@ca/core/documents/annex/writers';
import type { Stored } from '@ca/core/records/catalog';
import { count, joinPresent } from '@ca/core/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useAction } from '../../state/action';
import { useQuery, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Layout';
import { List } from '../../ui/List';
import { usePrompts } from '../../ui/Prompts';
import { Sheet } from '../../ui/Sheet';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { RecordRow } from '../records';
import type { Doc } from './hooks';

const WHEN_TYPED = { keep: 'Leave as it is', append: 'Add after it', replace: 'Replace it' };

const namesOf = (paragraphs: readonly { name: string }[]) =>
  paragraphs.length > 2 ? count(paragraphs.length, 'paragraph') : paragraphs.map(({ name }) => name).join(' and ');

/** Chooses the records for one paragraph, or for every one. Each question starts at the answer that risks nothing. */
export function FillSheet({ annex, section, onClose }: { annex: Doc; section?: string; onClose(): void }) {
  const store = useStore();
  const { toast } = usePrompts();
  const { run, busy, error } = useAction();
  const material = useQuery(FILLED_FROM, allMaterial);
  const [withSample, setWithSample] = useState(annex.sample);
  const [withPrivate, setWithPrivate] = useState(false);
  const [whenTyped, setWhenTyped] = useState<WhenTyped>(section ? 'append' : 'keep');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const records = useMemo(() => material.filter(({ sample }) => withSample || !sample), [material, withSample]);
  const offered = useMemo(() => candidatesFor(annex, records, section), [annex, records, section]);
  const isPrivate = (record: Stored) => annex.shared && !record.shared && !record.sample;
  const allows = (record: Stored) => (record.sample ? withSample : withPrivate || !isPrivate(record));
  const isTicked = ({ id, ticked }: Candidate) => ticks[id] ?? ticked;
  const listed = offered.filter(({ record }) => allows(record));
  const ticked = listed.filter(isTicked);
  const chosenFor = new Set(ticked.map(({ paragraph }) => paragraph));
  const typed = [...chosenFor].filter(({ key }) => isTyped(store, annex, key));
  const emptied = rewritable(store, annex, allows, section).filter((paragraph) => !chosenFor.has(paragraph));
  const tickAll = (value: boolean) => setTicks(Object.fromEntries(listed.map(({ id }) => [id, value])));

  const fill = () =>
    run(async () => {
      const chosen = offered.map((candidate) => ({ ...candidate, ticked: isTicked(candidate) }));
      const fills = composeFills(chosen, { from: store, records, allows }, emptied);
      const written = await store.transact((tx) => applyFills(tx, annex.id, fills, whenTyped));
      onClose();
      const filled = written - emptied.length;
      toast({
        text: joinPresent(
          [`${count(filled, 'paragraph')} filled`, emptied.length > 0 && `${emptied.length} emptied`],
          ', ',
        ),
      });
    });

  const questions = (
    <Stack gap="s">
      {emptied.length > 0 && (
        <Banner tone="warning" text={`No record is left for ${namesOf(emptied)}, so the old text will be removed.`} />
      )}
      {typed.length > 0 && (
        <ChoiceField
          label={`Typed text in ${namesOf(typed)}`}
          options={WHEN_TYPED}
          value={whenTyped}
          onChange={setWhenTyped}
        />
      )}
      {material.some(isPrivate) && (
        <SwitchField
          label="Use private records"
          hint="This annex is shared, so your team could read their text"
          value={withPrivate}
          onChange={setWithPrivate}
        />
      )}
      {!annex.sample && material.some(({ sample }) => sample) && (
        <SwitchField
          label="Use sample records"
          hint="They are fictional, and every page will say so"
          value={withSample}
          onChange={setWithSample}
        />
      )}
      {listed.length > 0 && (
        <Inline>
          <Text variant="small" ink="muted" grow>{`${ticked.length} of ${listed.length} ticked`}</Text>
          <Button kind="quiet" label="Tick all" onPress={() => tickAll(true)} />
          <Button kind="quiet" label="Tick none" onPress={() => tickAll(false)} />
        </Inline>
      )}
    </Stack>
  );

  return (
    <Sheet
      fill
      title="Fill from records"
      onClose={onClose}
      footer={
        <>
          <Banner tone="danger" text={error} />
          <Button
            kind="primary"
            label="Fill"
            busy={busy}
            disabled={ticked.length + emptied.length === 0}
            onPress={fill}
          />
        </>
      }
    >
      <List
        items={listed}
        header={questions}
        headingOf={({ paragraph }) => paragraph.name}
        empty={
          <Text ink="muted">
            {offered.some(({ record }) => isPrivate(record))
              ? 'Only private records fit. Share them, or turn on “Use private records”.'
              : 'Nothing to write from yet. Add the mission, findings or tasks under Plan.'}
          </Text>
        }
        render={(candidate) => {
          const checked = isTicked(candidate);
          return (
            <RecordRow
              record={candidate.record}
              checked={checked}
              current={false}
              trailing={<Icon glyph={checked ? CircleCheck : Circle} ink={checked ? 'accent' : 'muted'} />}
              onPress={() => setTicks({ ...ticks, [candidate.id]: !checked })}
            />
          );
        }}
      />
    </Sheet>
  );
}
