import { formatDate } from '@ca/core/dates';
import { highestTotal, TESTS, type TestName } from '@ca/core/fitness/events';
import { ownOrSample } from '@ca/core/sample/own';
import type { Store } from '@ca/core/store/store';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo, useState } from 'react';
import { useGo } from '../../../navigation/go';
import { useQuery } from '../../../state/store';
import { Card } from '../../../ui/Card';
import { Chip, Chips } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { Stack } from '../../../ui/Layout';
import { List } from '../../../ui/List';
import { RecordRow } from '../../records';
import { NoTableBanner } from '../tables/tables';
import { EventScores, Headline, ResultBadge } from './Scores';
import { Trend } from './Trend';

const history = (store: Store) => ownOrSample(store.list('fitnessTest'));

export function TestHistory() {
  const go = useGo();
  const all = useQuery(['fitnessTest'], history);
  const [chosen, setChosen] = useState<{ test: TestName; among: unknown }>();
  // The choice lapses when the tests change, so one that was just saved is not hidden behind it.
  const shown = (chosen?.among === all ? chosen.test : all[0]?.test) ?? 'acft';
  const tests = useMemo(() => all.filter(({ test }) => test === shown), [all, shown]);
  const [latest] = tests;
  const add = { label: 'New test', onPress: () => go.to('editFitnessTest') };

  const header = (
    <Stack gap="m">
      {tests.length < all.length && (
        <Chips radioGroup="Test shown">
          {(Object.entries(TESTS) as [TestName, string][]).map(([test, label]) => (
            <Chip
              key={test}
              role="radio"
              label={label}
              selected={test === shown}
              onPress={() => setChosen({ test, among: all })}
            />
          ))}
        </Chips>
      )}
      <NoTableBanner test={shown} />
      {latest && (
        <>
          <Card>
            <Headline test={latest} />
            <Trend key={shown} test={shown} tests={tests} />
          </Card>
          <EventScores test={latest} />
        </>
      )}
    </Stack>
  );

  return (
    <List
      items={tests}
      action={add}
      header={header}
      headingOf={() => 'History'}
      render={(test) => (
        <RecordRow
          record={test}
          icon={undefined}
          title={formatDate(test.date)}
          detail={test.score ? `${test.score.total} of ${highestTotal(shown)}` : 'Results only'}
          trailing={<ResultBadge score={test.score} />}
        />
      )}
      empty={
        <EmptyState
          icon={Activity}
          title="No tests yet"
          text="Enter an ACFT or AFT and see its points as you type. Results stay on this device."
          action={add}
        />
      }
    />
  );
}
