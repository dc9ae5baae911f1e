import { noteLines } from '@ca/core/engagements/notes';
import { ASCOPE, PMESII } from '@ca/core/records/finding';
import { taskFromText } from '@ca/core/tasks/actions';
import Check from 'lucide-react-native/icons/check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { linesOf } from '../../state/lines';
import { Card } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { EngagementForm } from './form';

const CLIP = 26;

const PLEDGES = [
  { label: 'We promised', side: 'ours', status: 'promised' },
  { label: 'They promised', side: 'theirs', status: 'promised' },
  { label: 'They asked us', side: 'ours', status: 'requested' },
  { label: 'We asked them', side: 'theirs', status: 'requested' },
] as const;

const keysOf = <Key extends string>(labels: Record<Key, string>) => Object.keys(labels) as Key[];

/** Each line of the notes, the latest first. One tap picks a line, and a second makes a record of it. */
export function NoteLines({ form }: { form: EngagementForm }) {
  const [picked, setPicked] = useState<string>();
  const { notes = '', newFindings = [], newPromises = [], newTasks = [] } = form.values;
  const lines = noteLines(notes).reverse();
  if (lines.length === 0) return null;
  const used = new Set([
    ...[...newFindings, ...newPromises].map(({ text }) => text),
    ...newTasks.map((task) => task.description || task.title),
  ]);
  return (
    <Field hint="Tap a line to make it a finding, promise or task">
      <FlatList
        horizontal
        data={lines}
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: space.s }}
        renderItem={({ item: line }) => (
          <Chip
            icon={used.has(line) ? Check : CornerDownRight}
            selected={used.has(line)}
            label={line.length > CLIP ? `${line.slice(0, CLIP).trim()}…` : line}
            name={`Use line: ${line}`}
            onPress={() => setPicked(line)}
          />
        )}
      />
      {picked && <LineSheet form={form} text={picked} onClose={() => setPicked(undefined)} />}
    </Field>
  );
}

function LineSheet({ form, text, onClose }: { form: EngagementForm; text: string; onClose(): void }) {
  const choice = (label: string, add: () => void) => (
    <Chip
      key={label}
      label={label}
      onPress={() => {
        add();
        onClose();
      }}
    />
  );
  const findings = linesOf(form, 'newFindings');
  return (
    <Sheet title="Make a record of this line" onClose={onClose}>
      <Card>
        <Text numberOfLines={4}>{text}</Text>
      </Card>
      <Field label="A promise, request or task">
        <Chips>
          {PLEDGES.map(({ label, ...pledge }) =>
            choice(label, () => linesOf(form, 'newPromises').add({ text, ...pledge })),
          )}
          {choice('Follow-up task', () => linesOf(form, 'newTasks').add(taskFromText(text)))}
        </Chips>
      </Field>
      <Field label="A finding, by ASCOPE category">
        <Chips>{keysOf(ASCOPE).map((ascope) => choice(ASCOPE[ascope], () => findings.add({ text, ascope })))}</Chips>
      </Field>
      <Field label="Or by PMESII-PT variable">
        <Chips>{keysOf(PMESII).map((pmesii) => choice(PMESII[pmesii], () => findings.add({ text, pmesii })))}</Chips>
      </Field>
    </Sheet>
  );
}
