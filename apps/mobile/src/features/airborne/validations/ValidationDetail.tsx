import { formatDate } from '@ca/core/dates';
import { count } from '@ca/core/text';
import Calendar from 'lucide-react-native/icons/calendar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useGo } from '../../../navigation/go';
import { Button } from '../../../ui/Button';
import { Prose } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { Inline, Stack } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { Detail } from '../../records';
import { Standing, useLatestAttempts } from './ValidationLog';

export function ValidationDetail({ id }: { id: string }) {
  const go = useGo();
  const latest = useLatestAttempts();
  return (
    <Detail
      kind="validation"
      id={id}
      onEdit={() => go.to('editValidation', { id })}
      footer={
        <Button
          kind="primary"
          label="Log another attempt"
          onPress={() => go.replace('editValidation', { afterId: id })}
        />
      }
    >
      {(attempt) => (
        <>
          <Stack gap="s">
            <Text variant="heading">{attempt.subject}</Text>
            <Inline wrap>
              <Standing attempt={attempt} latest={latest.has(attempt)} />
            </Inline>
            <Fact icon={Calendar} text={formatDate(attempt.date)} />
            <Fact
              icon={Hourglass}
              text={
                attempt.validDays ? `A go lasts ${count(attempt.validDays, 'day')}, as you set it` : 'No expiry set'
              }
            />
          </Stack>
          <Prose title="Notes" text={attempt.notes} />
        </>
      )}
    </Detail>
  );
}
