import { formatDate } from '@ca/core/dates';
import { personalBests } from '@ca/core/fitness/training';
import { ownOrSample } from '@ca/core/sample/own';
import type { Store } from '@ca/core/store/store';
import Trophy from 'lucide-react-native/icons/trophy';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useQuery } from '../../../state/store';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

const allBests = (store: Store) =>
  personalBests(ownOrSample(store.list('workout'))).flatMap(({ name, bests }) =>
    bests.map((best) => ({ ...best, name })),
  );

export function PersonalBests() {
  const go = useGo();
  return (
    <Screen title="Personal bests" fill>
      <List
        items={useQuery(['workout'], allBests)}
        keyOf={({ name, label }) => `${name}/${label}`}
        headingOf={({ name }) => name}
        render={({ label, value, workout }) => (
          <Row
            title={label}
            detail={formatDate(workout.date)}
            trailing={
              <Text variant="strong" figures>
                {value}
              </Text>
            }
            onPress={() => go.record(workout)}
          />
        )}
        empty={
          <EmptyState
            icon={Trophy}
            title="No bests yet"
            text="Log a workout with a load, reps or a time, and its bests appear here."
            action={{ label: 'New workout', onPress: () => go.to('editWorkout') }}
          />
        }
      />
    </Screen>
  );
}
