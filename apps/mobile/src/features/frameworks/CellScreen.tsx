import { findingsIn } from '@ca/core/frameworks/coverage';
import { guideTo } from '@ca/core/frameworks/guide';
import { cellName } from '@ca/core/records/finding';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useList } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Stack } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { RecordRow } from '../records';
import { toCell, toParams } from './cell-params';
import { FindingBadges } from './FindingBadges';

export function CellScreen({ pmesii, ascope }: { pmesii?: string; ascope?: string }) {
  const go = useGo();
  const all = useList('finding');
  const cell = useMemo(() => toCell({ pmesii, ascope }), [pmesii, ascope]);
  const findings = useMemo(() => findingsIn(all, cell), [all, cell]);
  const { belongs, questions } = guideTo(cell);
  const guide = (
    <Stack>
      <Text ink="muted">{belongs}</Text>
      <Section title="Worth asking">
        <Rows>
          {questions.map((question) => (
            <Row key={question} icon={CircleQuestionMark} title={question} unclipped />
          ))}
        </Rows>
      </Section>
    </Stack>
  );
  return (
    <Screen
      fill
      title={cellName(cell) || 'All findings'}
      footer={
        <Button kind="primary" icon={Plus} label="Add finding" onPress={() => go.to('editFinding', toParams(cell))} />
      }
    >
      <List
        items={findings}
        header={belongs ? guide : undefined}
        headingOf={() => 'Findings'}
        render={(finding) => (
          <RecordRow record={finding} icon={undefined} footer={<FindingBadges finding={finding} />} />
        )}
        empty={<Text ink="muted">This is a gap: nothing is recorded here yet.</Text>}
      />
    </Screen>
  );
}
