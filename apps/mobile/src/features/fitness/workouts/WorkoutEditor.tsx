import { plainDate } from '@ca/core/dates';
import type { Exercise } from '@ca/core/fitness/workout';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useGo } from '../../../navigation/go';
import { linesOf } from '../../../state/lines';
import { useStore } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { ChoiceField } from '../../../ui/ChoiceField';
import { DateField } from '../../../ui/DateField';
import { Inline, Stack } from '../../../ui/Layout';
import { TextField } from '../../../ui/TextField';
import { Editor, useRecordEditor } from '../../records';
import { ExerciseFields } from './ExerciseFields';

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

  const faulty = lines.find(({ number }) => editor.errorAt(`exercises.${number - 1}`));
  const error = faulty && `Not saved. Exercise ${faulty.number}: ${editor.errorAt(`exercises.${faulty.number - 1}`)}`;

  return (
    <Editor editor={{ ...editor, error: error ?? editor.error }}>
      <Inline top wrap gap="m">
        <Stack style={styles.date}>
          <DateField label="Date" {...field('date')} onChange={changeDate} />
        </Stack>
        <ChoiceField
          label="Status"
          options={{ logged: 'Logged', planned: 'Planned' }}
          value={values.planned ? 'planned' : 'logged'}
          onChange={(status) => set('planned', status === 'planned')}
        />
      </Inline>
      {lines.map(({ number, item, field: of, remove }) => (
        <ExerciseFields
          key={number}
          number={number}
          exercise={item as Exercise}
          errorOf={(name) => of(name).error}
          onChange={(changed) =>
            set(
              'exercises',
              values.exercises.map((each, at) => (at === number - 1 ? changed : each)),
            )
          }
          onRemove={lines.length > 1 ? remove : undefined}
        />
      ))}
      <Button icon={Plus} label="Add exercise" onPress={() => add(blankExercise(lines.at(-1)?.item.unit))} />
      <TextField label="Title" placeholder="Optional, such as Strength A" {...field('title')} />
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Editor>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 160 } });
