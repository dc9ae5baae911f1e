import { formatDate, plainDate } from '@ca/core/dates';
import { logPlanned, plannedThenLogged } from '@ca/core/fitness/training';
import { describeExercise } from '@ca/core/fitness/workout';
import { type Stored, summaryOf } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import Check from 'lucide-react-native/icons/check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import { useGo } from '../../../navigation/go';
import { useCommit } from '../../../state/action';
import { useQuery, useStore } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Chip, Chips } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { usePrompts } from '../../../ui/Prompts';
import { RecordRow } from '../../records';

const ordered = (store: Store) => plannedThenLogged(store.list('workout'));

/** Without a title the row is headed by the exercises' names, so they are not given twice. */
const detailOf = (workout: Stored<'workout'>) =>
  workout.title ? summaryOf(workout) : workout.exercises.map(describeExercise).join('; ');

export function useLogPlanned() {
  const commit = useCommit();
  const { toast } = usePrompts();
  return async ({ id, date }: Stored<'workout'>) => {
    if (!(await commit((tx) => logPlanned(tx, id)))) return;
    const undo = () => commit((tx) => tx.update('workout', id, { planned: true, date }));
    toast({ text: 'Logged for today', action: { label: 'Undo', onPress: undo } });
  };
}

export function WorkoutList() {
  const go = useGo();
  const log = useLogPlanned();
  const today = plainDate(useStore().clock.now());
  const workouts = useQuery(['workout'], ordered);
  const add = { label: 'New', name: 'New workout', onPress: () => go.to('editWorkout') };
  const bests = (
    <Chips>
      <Chip icon={Trophy} label="Personal bests" onPress={() => go.to('personalBests')} />
    </Chips>
  );
  return (
    <List
      items={workouts}
      action={add}
      header={workouts.length > 0 ? bests : undefined}
      headingOf={({ planned }) => (planned ? 'Planned' : 'Logged')}
      render={(workout) => {
        const day = workout.date === today ? 'Today' : formatDate(workout.date);
        const row = { record: workout, icon: undefined, detail: detailOf(workout) };
        if (!workout.planned) return <RecordRow {...row} aside={day} />;
        const missed = workout.date < today;
        return (
          <RecordRow
            {...row}
            footer={<Badge tone={missed ? 'warning' : 'info'} label={missed ? `Was due ${day}` : day} />}
            control={
              <Button
                kind="quiet"
                icon={Check}
                label="Log"
                name={`Log the plan for ${day}`}
                onPress={() => log(workout)}
              />
            }
          />
        );
      }}
      empty={
        <EmptyState
          icon={Dumbbell}
          title="No workouts yet"
          text="Plan a session or log one you have done. They stay on this device."
          action={{ ...add, label: add.name }}
        />
      }
    />
  );
}
