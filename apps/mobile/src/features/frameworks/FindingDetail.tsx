import { formatDate } from '@ca/core/dates';
import { refsTo } from '@ca/core/records/fields';
import { ACCURACY, cellName, RELIABILITY } from '@ca/core/records/finding';
import { joinPresent } from '@ca/core/text';
import Calendar from 'lucide-react-native/icons/calendar';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Scale from 'lucide-react-native/icons/scale';
import { useGo } from '../../navigation/go';
import { Card, Prose, Rows } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { PositionFact } from '../map';
import { Detail, LinksSection } from '../records';
import { toParams } from './cell-params';
import { FindingBadges } from './FindingBadges';

export function FindingDetail({ id }: { id: string }) {
  const go = useGo();
  return (
    <Detail kind="finding" id={id} onEdit={() => go.to('editFinding', { id })}>
      {(finding) => (
        <>
          <Card>
            <Text selectable>{finding.text}</Text>
            <Inline wrap>
              <FindingBadges finding={finding} />
            </Inline>
          </Card>
          <Stack gap="s">
            <Fact icon={Calendar} text={`As of ${formatDate(finding.asOf)}`} />
            <PositionFact record={finding} place={finding.place} />
            <Fact
              icon={Scale}
              text={joinPresent([
                finding.reliability && `Reliability: ${RELIABILITY[finding.reliability]}`,
                finding.accuracy && `Accuracy: ${ACCURACY[finding.accuracy]}`,
              ])}
            />
          </Stack>
          <Prose title="So what" text={finding.implication} />
          <Rows>
            <Row
              icon={Grid3x3}
              title={cellName(finding)}
              detail="All findings in this cell"
              onPress={() => go.to('cell', toParams(finding))}
            />
          </Rows>
          <LinksSection title="Learned from" links={finding.sources} />
          <LinksSection title="Supports" links={refsTo('objective', ...finding.objectiveIds)} />
        </>
      )}
    </Detail>
  );
}
