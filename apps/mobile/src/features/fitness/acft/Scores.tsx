import { formatDate } from '@ca/core/dates';
import { EVENTS, type EventName, eventsOf, formatRaw, highestTotal, isAlternate, TESTS } from '@ca/core/fitness/events';
import { changeSinceLast } from '@ca/core/fitness/history';
import {
  COMBAT_TOTAL,
  isCombat,
  nextStep,
  PASS_MARK,
  RESULTS,
  type Score,
  weakestEvent,
} from '@ca/core/fitness/scoring';
import type { Stored } from '@ca/core/records/catalog';
import { joinPresent } from '@ca/core/text';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useList } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { Rows, Section } from '../../../ui/Card';
import { Inline, Stack } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { space, themedStyles, useStyles } from '../../../ui/theme';

type Test = Stored<'fitnessTest'>;

const LOOKS = { pass: { tone: 'accent', icon: Check }, fail: { tone: 'danger', icon: X }, incomplete: {} } as const;

export function ResultBadge({ score }: { score: Score | null }) {
  return score ? (
    <Badge label={RESULTS[score.result]} {...LOOKS[score.result]} />
  ) : (
    <Badge label="Not scored" tone="warning" />
  );
}

export function Headline({ test }: { test: Test }) {
  const change = changeSinceLast(test, useList('fitnessTest'));
  return (
    <Stack gap="none">
      <Inline>
        <Text grow ink="muted">
          <Text variant="display">{test.score?.total ?? '–'}</Text> of {highestTotal(test.test)}
        </Text>
        <ResultBadge score={test.score} />
      </Inline>
      <Text variant="small" ink="muted">
        {joinPresent([
          TESTS[test.test],
          formatDate(test.date),
          change,
          isCombat(test) && `combat standard, ${COMBAT_TOTAL} to pass`,
        ])}
      </Text>
    </Stack>
  );
}

export function EventScores({ test }: { test: Test }) {
  const weakest = test.score && weakestEvent(test.score);
  return (
    <Section title="Events">
      <Rows>
        {eventsOf(test.test, test.aerobic).map((event) => (
          <EventRow key={event} test={test} event={event} weakest={event === weakest} />
        ))}
      </Rows>
    </Section>
  );
}

function EventRow({ test, event, weakest }: { test: Test; event: EventName; weakest: boolean }) {
  const styles = useStyles(sheets);
  const { label } = EVENTS[event];
  const raw = test.raw[event];
  const scored = test.score?.events[event];
  const points = scored?.points ?? null;
  const failed = points !== null && points < PASS_MARK;
  return (
    <Stack
      gap="xs"
      role="group"
      aria-label={`${label}: ${points === null ? 'not scored' : `${points} points`}`}
      style={styles.row}
    >
      <Inline>
        <Inline grow wrap>
          <Text>{label}</Text>
          {failed && <Badge tone="danger" label={isAlternate(event) ? 'No-go' : `Under ${PASS_MARK}`} />}
          {weakest && <Badge tone="warning" label="Weakest" />}
        </Inline>
        <Text variant="strong" figures>
          {points ?? '–'}
        </Text>
      </Inline>
      {points !== null && (
        <View>
          <ProgressBar label={`${label} out of 100`} fraction={points / 100} />
          <View style={styles.passMark} />
        </View>
      )}
      <Text variant="small" ink="muted">
        {raw === null ? 'No result' : joinPresent([formatRaw(event, raw), scored && nextStep(event, raw, scored)])}
      </Text>
    </Stack>
  );
}

const sheets = themedStyles((theme) => ({
  row: { paddingHorizontal: 14, paddingVertical: space.m },
  passMark: { position: 'absolute', left: `${PASS_MARK}%`, width: 2, height: '100%', backgroundColor: theme.surface },
}));
