import { formatDate } from '@ca/core/dates';
import { EVENTS, type EventName, eventsOf, type TestName } from '@ca/core/fitness/events';
import { type TrendPoint, trend } from '@ca/core/fitness/history';
import type { Stored } from '@ca/core/records/catalog';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useLoaded } from '../../../state/loaded';
import { Chips } from '../../../ui/Chip';
import { Stack } from '../../../ui/Layout';
import { PickerChip } from '../../../ui/PickerChip';
import { Text } from '../../../ui/Text';

const HEIGHT = 130;
const SPOKEN = 12;
const loadChart = () => import('./TrendChart');

/** The total, or one event's points, over tests of one kind. */
export function Trend({ test, tests }: { test: TestName; tests: readonly Stored<'fitnessTest'>[] }) {
  const [of, setOf] = useState<EventName | 'total'>('total');
  const points = useMemo(() => trend(tests, of), [tests, of]);
  const labels = Object.fromEntries([
    ['total', 'Total'],
    ...eventsOf(test).map((event) => [event, EVENTS[event].label]),
  ]);
  return (
    <Stack gap="none">
      {points.length < 2 ? (
        <Text ink="muted">Log another test to see trends</Text>
      ) : (
        <Plot name={labels[of]} points={points} />
      )}
      {tests.length > 1 && (
        <Chips>
          <PickerChip<typeof of> label="Trend" options={labels} value={of} onChange={setOf} />
        </Chips>
      )}
    </Stack>
  );
}

function Plot({ name, points }: { name: string; points: readonly TrendPoint[] }) {
  const chart = useLoaded(loadChart);
  const [width, setWidth] = useState(0);
  const spoken = points.slice(-SPOKEN).map((point) => `${point.points} on ${formatDate(point.date)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} trend chart, ${points.length} points: ${spoken.join(', ')}`}
      style={{ height: HEIGHT, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {chart && width > 0 && <chart.TrendChart points={points} width={width} height={HEIGHT} />}
    </View>
  );
}
