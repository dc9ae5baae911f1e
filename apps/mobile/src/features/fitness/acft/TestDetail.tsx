import { SEXES, TESTS } from '@ca/core/fitness/events';
import { scoreSheet } from '@ca/core/fitness/score-sheet';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import User from 'lucide-react-native/icons/user';
import { useMemo } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useRecord } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { Card, Prose } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { DocumentPreview } from '../../documents';
import { Detail } from '../../records';
import { NoTableBanner } from '../tables/tables';
import { EventScores, Headline } from './Scores';

export function TestDetail({ id }: { id: string }) {
  const go = useGo();
  const found = useRecord('fitnessTest', id);
  return (
    <Detail
      kind="fitnessTest"
      id={id}
      title={found && `${TESTS[found.test]} result`}
      onEdit={() => go.to('editFitnessTest', { id })}
      footer={<Button kind="primary" icon={FileText} label="Score sheet" onPress={() => go.to('scoreSheet', { id })} />}
    >
      {(test) => (
        <>
          {!test.score && <NoTableBanner test={test.test} />}
          <Card>
            <Headline test={test} />
            <Fact icon={User} text={`${SEXES[test.sex]}, age ${test.age}`} />
            <Fact icon={Table} text={test.score && `Scored by ${test.score.tableVersion}`} />
          </Card>
          <EventScores test={test} />
          <Prose title="Notes" text={test.notes} />
        </>
      )}
    </Detail>
  );
}

export function TestSheet({ id }: { id: string }) {
  const test = useRecord('fitnessTest', id);
  const model = useMemo(() => test && scoreSheet(test), [test]);
  if (!model) return <TestDetail id={id} />;
  return (
    <Screen title="Score sheet" fill>
      <DocumentPreview model={model} />
    </Screen>
  );
}
