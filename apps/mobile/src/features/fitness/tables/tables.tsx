import { scoreWaiting, tableInUse } from '@ca/core/fitness/actions';
import { TEST_NAMES, type TestName } from '@ca/core/fitness/events';
import type { Store } from '@ca/core/store/store';
import { type PropsWithChildren, useEffect } from 'react';
import { useGo } from '../../../navigation/go';
import { useLoaded } from '../../../state/loaded';
import { useQuery, useRecord, useStore } from '../../../state/store';
import { Banner } from '../../../ui/Banner';

export const loadOfficial = () => import('@ca/core/fitness/official').then((module) => module.OFFICIAL_TABLES);

/** Undefined while the built-in tables load; null when this test's has been removed. */
export function useTable(test: TestName) {
  const official = useLoaded(loadOfficial);
  const own = useRecord('scoringTable', test);
  return official && tableInUse(own, official[test]);
}

/** Nothing, while the test has a table. */
export function NoTableBanner({ test }: { test: TestName }) {
  const go = useGo();
  if (useRecord('scoringTable', test)?.scales.length !== 0) return null;
  const action = {
    label: 'Tables',
    name: 'Open the scoring table',
    onPress: () => go.to('scoringTable', { id: test }),
  };
  return (
    <Banner tone="warning" text="Load a scoring table. Until then, results are saved without points." action={action} />
  );
}

const unscored = (store: Store) => store.list('fitnessTest').filter(({ score }) => !score);

/** Tests can also arrive unscored beside a table that covers them: from a backup, or in the sample. */
export function ScoreWaitingTests({ children }: PropsWithChildren) {
  const store = useStore();
  const waiting = useQuery(['fitnessTest', 'scoringTable'], unscored);
  useEffect(() => {
    if (waiting.length === 0) return;
    const scoring = loadOfficial().then((official) =>
      store.transact((tx) => {
        const tables = TEST_NAMES.flatMap((test) => tableInUse(tx.get('scoringTable', test), official[test]) ?? []);
        for (const table of tables) scoreWaiting(tx, table);
      }),
    );
    // They stay marked as not scored, and are tried again at the next unlock.
    scoring.catch(console.error);
  }, [store, waiting]);
  return children;
}
