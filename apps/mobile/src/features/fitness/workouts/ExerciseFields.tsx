import { recentExercises } from '@ca/core/fitness/recent-exercises';
import { type Exercise, LOAD_UNITS } from '@ca/core/fitness/workout';
import { ownOrSample } from '@ca/core/sample/own';
import type { Store } from '@ca/core/store/store';
import { fold } from '@ca/core/text';
import X from 'lucide-react-native/icons/x';
import { useQuery } from '../../../state/store';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip, Chips } from '../../../ui/Chip';
import { ChoiceField } from '../../../ui/ChoiceField';
import { DurationField } from '../../../ui/DurationField';
import { Inline, Stack } from '../../../ui/Layout';
import { NumberField } from '../../../ui/NumberField';
import { TextField } from '../../../ui/TextField';

const SUGGESTED = 4;

const recent = (store: Store) => recentExercises(ownOrSample(store.list('workout')));

interface Props {
  number: number;
  exercise: Exercise;
  errorOf(field: keyof Exercise): string | undefined;
  onChange(exercise: Exercise): void;
  onRemove?(): void;
}

export function ExerciseFields({ number, exercise, errorOf, onChange, onRemove }: Props) {
  const field = <Key extends keyof Exercise>(key: Key) => ({
    value: exercise[key],
    error: errorOf(key),
    onChange: (value: Exercise[Key] | null) => onChange({ ...exercise, [key]: value }),
  });
  const known = useQuery(['workout'], recent);
  const typed = fold(exercise.name);
  const suggested = known.has(typed) ? [] : [...known].filter(([name]) => name.includes(typed)).slice(0, SUGGESTED);
  return (
    <Stack role="group" aria-label={`Details of exercise ${number}`}>
      <Card>
        <Stack gap="xs">
          <TextField
            label={`Exercise ${number}`}
            placeholder="Such as Squat"
            trailing={onRemove && <IconButton label={`Remove exercise ${number}`} icon={X} onPress={onRemove} />}
            {...field('name')}
          />
          {suggested.length > 0 && (
            <Chips>
              {suggested.map(([key, last]) => (
                <Chip key={key} label={last.name} name={`${last.name}, as last time`} onPress={() => onChange(last)} />
              ))}
            </Chips>
          )}
        </Stack>
        <Inline top>
          <Stack grow>
            <NumberField label="Sets" {...field('sets')} />
          </Stack>
          <Stack grow>
            <NumberField label="Reps" {...field('reps')} />
          </Stack>
        </Inline>
        <Inline top>
          <Stack grow>
            <NumberField label="Load" decimal {...field('load')} />
          </Stack>
          <Stack grow>
            <ChoiceField label="Unit" options={LOAD_UNITS} {...field('unit')} />
          </Stack>
        </Inline>
        <DurationField label="Time" {...field('seconds')} />
      </Card>
    </Stack>
  );
}
