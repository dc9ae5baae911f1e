import { TEST_NAMES, TESTS } from '@ca/core/fitness/events';
import Table from 'lucide-react-native/icons/table';
import { useGo } from '../../../navigation/go';
import { useList } from '../../../state/store';
import { Rows, Section } from '../../../ui/Card';
import { Row } from '../../../ui/Row';

export function TableSettings() {
  const go = useGo();
  const own = useList('scoringTable');
  return (
    <Section title="Scoring tables">
      <Rows>
        {TEST_NAMES.map((test) => (
          <Row
            key={test}
            icon={Table}
            title={`${TESTS[test]} scoring table`}
            detail={own.find((table) => table.test === test)?.version ?? 'The official figures, built in'}
            onPress={() => go.to('scoringTable', { id: test })}
          />
        ))}
      </Rows>
    </Section>
  );
}
