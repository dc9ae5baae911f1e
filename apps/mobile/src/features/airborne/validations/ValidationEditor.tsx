import { plainDate } from '@ca/core/dates';
import type { Input } from '@ca/core/records/catalog';
import { VALIDATION_RESULTS } from '@ca/core/study/records';
import { useStore } from '../../../state/store';
import { Chip, Chips } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/ChoiceField';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Layout';
import { NumberField } from '../../../ui/NumberField';
import { TextField } from '../../../ui/TextField';
import { Editor, useRecordEditor } from '../../records';
import { useLatestAttempts } from './ValidationLog';

const SUGGESTED = 6;

export function ValidationEditor({ id, afterId }: { id?: string; afterId?: string }) {
  const store = useStore();
  const earlier = [...useLatestAttempts()].filter(({ sample }) => !sample).slice(0, SUGGESTED);
  function blank() {
    const now = store.clock.now();
    const { subject = '', validDays = null } = (afterId && store.get('validation', afterId)) || {};
    // The result starts unchosen, so that a go is never recorded by default.
    const result = null as unknown as Input<'validation'>['result'];
    return { subject, validDays, result, date: plainDate(now), loggedAt: new Date(now).toISOString() };
  }
  const editor = useRecordEditor({ kind: 'validation', id, blank, context: afterId });
  const { field, set, values } = editor;
  return (
    <Editor editor={editor}>
      <Stack gap="xs">
        <TextField label="What was validated" placeholder="JMPI, pre-jump, jumpmaster duty" {...field('subject')} />
        {!values.subject && (
          <Chips>
            {earlier.map(({ subject, validDays }) => (
              <Chip
                key={subject}
                label={subject}
                onPress={() => {
                  set('subject', subject);
                  set('validDays', validDays);
                }}
              />
            ))}
          </Chips>
        )}
      </Stack>
      <ChoiceField label="Result" options={VALIDATION_RESULTS} {...field('result')} />
      <DateField label="Date" {...field('date')} />
      <NumberField
        label="Days until a go expires"
        hint="Use your unit’s interval, or leave it blank for none"
        {...field('validDays')}
      />
      <TextField label="Notes" lines={3} {...field('notes')} />
    </Editor>
  );
}
