import { plainDate } from '@ca/core/dates';
import { type Exercise, LOAD_UNITS } from '@ca/core/fitness/workout';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useGo } from '../../../navigation/go';
import { linesOf } from '../../../state/lines';
import { useStore } from '../../../state/store';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChoiceField } from '../../../ui/ChoiceField';
import { DateField } from '../../../ui/DateField';
import { DurationField } from '../../../ui/DurationField';
import { Inline, Stack } from '../../../ui/Layout';
import { NumberField } from '../../../ui/NumberField';
import { TextField } from '../../../ui/TextField';
import { Editor, useRecordEditor } from '../../records';

const blankExercise = (unit: Exercise['unit'] = 'lb') => ({
  name: '',
  sets: 1,
  reps: null,
  load: null,
  unit,
  seconds: null,
});

export function WorkoutEditor({ id, repeatId }: { id?: string; repeatId?: string }) {
  const go = useGo();
  const store = useStore();
  const today = plainDate(store.clock.now());
  function blank() {
    const earlier = repeatId ? store.get('workout', repeatId) : undefined;
    const exercises = earlier?.exercises ?? [blankExercise(store.list('workout')[0]?.exercises[0]?.unit)];
    return { title: earlier?.title ?? '', date: today, planned: false, exercises };
  }
  const editor = useRecordEditor({
    kind: 'workout',
    id,
    blank,
    context: repeatId,
    onSaved: repeatId ? () => go.pane('workouts') : undefined,
  });
  const { field, set, values } = editor;
  const { lines, add } = linesOf(editor, 'exercises');

  function changeDate(date: string | null) {
    set('date', date);
    if (date && date > today) set('planned', true);
  }

  return (
    <Editor editor={editor}>
      <TextField label="Title" placeholder="Optional, such as Strength A" {...field('title')} />
      <DateField label="Date" {...field('date')} onChange={changeDate} />
      <ChoiceField
        label="Status"
        options={{ logged: 'Logged', planned: 'Planned' }}
        value={values.planned ? 'planned' : 'logged'}
        onChange={(status) => set('planned', status === 'planned')}
      />
      {lines.map((line) => (
        <Stack key={line.number} role="group" aria-label={`Details of exercise ${line.number}`}>
          <Card>
            <TextField
              label={`Exercise ${line.number}`}
              trailing={
                lines.length > 1 && (
                  <IconButton label={`Remove exercise ${line.number}`} icon={X} onPress={line.remove} />
                )
              }
              {...line.field('name')}
            />
            <Inline top>
              <Stack grow>
                <NumberField label="Sets" {...line.field('sets')} />
              </Stack>
              <Stack grow>
                <NumberField label="Reps" {...line.field('reps')} />
              </Stack>
            </Inline>
            <Inline top>
              <Stack grow>
                <NumberField label="Load" decimal {...line.field('load')} />
              </Stack>
              <Stack grow>
                <ChoiceField label="Unit" options={LOAD_UNITS} {...line.field('unit')} />
              </Stack>
            </Inline>
            <DurationField label="Time" {...line.field('seconds')} />
          </Card>
        </Stack>
      ))}
      <Button icon={Plus} label="Add exercise" onPress={() => add(blankExercise(lines.at(-1)?.item.unit))} />
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Editor>
  );
}
