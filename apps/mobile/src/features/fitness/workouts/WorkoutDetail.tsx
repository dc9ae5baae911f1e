import { formatDate } from '@ca/core/dates';
import { describeExercise } from '@ca/core/fitness/workout';
import { titleOf } from '@ca/core/records/catalog';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useGo } from '../../../navigation/go';
import { useRecord } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { Prose, Rows, Section } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { Stack } from '../../../ui/Layout';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Detail } from '../../records';
import { useLogPlanned } from './WorkoutList';

export function WorkoutDetail({ id }: { id: string }) {
  const go = useGo();
  const log = useLogPlanned();
  const found = useRecord('workout', id);
  const footer =
    found?.planned && !found.deleted ? (
      <Button kind="primary" icon={Check} label="Log as done today" onPress={() => log(found)} />
    ) : (
      <Button kind="primary" icon={Repeat} label="Repeat" onPress={() => go.to('editWorkout', { repeatId: id })} />
    );
  return (
    <Detail kind="workout" id={id} onEdit={() => go.to('editWorkout', { id })} footer={footer}>
      {(workout) => (
        <>
          <Stack gap="s">
            <Text variant="heading">{titleOf(workout)}</Text>
            <Fact icon={Calendar} text={`${workout.planned ? 'Planned for' : 'Logged'} ${formatDate(workout.date)}`} />
          </Stack>
          <Section title="Exercises">
            <Rows>
              {[...workout.exercises.entries()].map(([place, exercise]) => (
                <Row key={place} title={exercise.name} detail={describeExercise(exercise)} />
              ))}
            </Rows>
          </Section>
          <Prose title="Notes" text={workout.notes} />
        </>
      )}
    </Detail>
  );
}
