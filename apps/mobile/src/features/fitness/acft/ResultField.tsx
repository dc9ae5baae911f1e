import { EVENTS, type EventName, formatRaw, isAlternate } from '@ca/core/fitness/events';
import { type EventScore, nextStep, PASS_MARK } from '@ca/core/fitness/scoring';
import { joinPresent } from '@ca/core/text';
import { StyleSheet } from 'react-native';
import { DurationField } from '../../../ui/DurationField';
import { Inline, Stack } from '../../../ui/Layout';
import { NumberField } from '../../../ui/NumberField';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';

interface Props {
  event: EventName;
  value: number | null;
  onChange(value: number | null): void;
  error?: string;
  /** Absent until the age and sex category pick a column of the table. */
  scored?: EventScore;
}

function limitsOf(event: EventName, { minimum, maximum }: EventScore): string {
  if (isAlternate(event)) return minimum === null ? '' : `Go in ${formatRaw(event, minimum)} or less`;
  return joinPresent([
    minimum !== null && `Pass at ${formatRaw(event, minimum)}`,
    maximum !== null && `max at ${formatRaw(event, maximum)}`,
  ]);
}

/** One event's result, with its points beside it. */
export function ResultField({ event, scored, ...field }: Props) {
  const { label, unit } = EVENTS[event];
  const points = scored?.points ?? null;
  const failed = points !== null && points < PASS_MARK;
  const next = scored && field.value !== null && nextStep(event, field.value, scored);
  const hint = scored && joinPresent([limitsOf(event, scored), next], '\n');
  return (
    <Inline top gap="m">
      <Stack grow>
        {unit === 's' ? (
          <DurationField label={label} hint={hint} {...field} />
        ) : (
          <NumberField label={`${label} (${unit})`} decimal={unit === 'm'} hint={hint} {...field} />
        )}
      </Stack>
      <Stack
        gap="none"
        accessible
        role="status"
        aria-label={`${label}: ${points === null ? 'not scored' : `${points} points`}`}
        style={styles.points}
      >
        <Text variant="heading" ink={failed ? 'danger' : points === null ? 'muted' : 'accent'} figures centred>
          {points ?? '–'}
        </Text>
        <Text variant="caption" ink={failed ? 'danger' : 'muted'} centred>
          {failed ? 'fails' : 'points'}
        </Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ points: { minWidth: 52, paddingTop: space.xl + 2 } });
