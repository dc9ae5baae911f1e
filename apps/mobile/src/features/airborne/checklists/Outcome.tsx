import { formatDateTime } from '@ca/core/dates';
import { formatSeconds } from '@ca/core/fitness/events';
import type { Stored } from '@ca/core/records/catalog';
import { jumpersIn, type Step } from '@ca/core/study/inspection';
import { STUDY_AID } from '@ca/core/study/provenance';
import { OUTCOMES } from '@ca/core/study/records';
import { count, joinPresent } from '@ca/core/text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useGo } from '../../../navigation/go';
import { Badge } from '../../../ui/Badge';
import { Card, Rows, Section } from '../../../ui/Card';
import { Stack } from '../../../ui/Layout';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { RecordRow } from '../../records';
import { SourceNote, useChecklist } from '../material';

type Run = Stored<'inspection'>;

export const CRITICAL = <Badge tone="warning" label="Critical" />;

function timeOf({ seconds, limitSeconds, ...run }: Run): string {
  if (seconds === null) return '';
  const over =
    limitSeconds !== null && seconds > limitSeconds && `${formatSeconds(seconds - limitSeconds)} over the limit`;
  return joinPresent([`${count(jumpersIn(run), 'jumper')} in ${formatSeconds(seconds)}`, over], ', ');
}

function failuresOf(failed: Step[]): string {
  const critical = failed.filter((step) => step.critical).length;
  const minor = failed.length - critical;
  const kinds = [critical > 0 && count(critical, 'critical item'), minor > 0 && count(minor, 'minor item')];
  return `${joinPresent(kinds, ' and ') || 'No item'} failed`;
}

export function RunRow({ run }: { run: Run }) {
  const badge = run.outcome ? (
    <Badge tone={run.outcome === 'pass' ? 'accent' : 'danger'} label={OUTCOMES[run.outcome]} />
  ) : (
    <Badge tone="info" label="Resume" />
  );
  return (
    <RecordRow
      record={run}
      icon={undefined}
      detail={joinPresent([formatDateTime(run.startedAt), timeOf(run)])}
      trailing={badge}
    />
  );
}

/** A finished run. */
export function Outcome({ run }: { run: Run }) {
  const go = useGo();
  const list = useChecklist(run.checklistId);
  const failed = run.steps.filter((step) => !step.pass);
  const passed = run.outcome === 'pass';
  const steps = (title: string, chosen: Step[]) =>
    chosen.length > 0 && (
      <Section title={title}>
        <Rows>
          {[...chosen.entries()].map(([place, step]) => (
            <Row
              key={place}
              unclipped
              title={step.text}
              detail={joinPresent([jumpersIn(run) > 1 && `Jumper ${step.jumper}`, step.note])}
              trailing={step.critical && CRITICAL}
            />
          ))}
        </Rows>
      </Section>
    );
  return (
    <>
      <Card>
        <Text role="heading" aria-level={2} variant="title" ink={passed ? 'accent' : 'danger'}>
          Outcome: {OUTCOMES[passed ? 'pass' : 'fail']}
        </Text>
        <Stack gap="none">
          <Text>{failuresOf(failed)}</Text>
          <Text>{timeOf(run)}</Text>
        </Stack>
        <SourceNote text={`Practice on ${formatDateTime(run.startedAt)}. ${STUDY_AID}`} />
      </Card>
      {steps('Failed', failed)}
      {steps(
        'Passed, with a note',
        run.steps.filter((step) => step.pass && step.note),
      )}
      <Rows>
        <Row
          icon={ListChecks}
          unclipped
          title={run.title}
          detail={run.source}
          onPress={list && (() => go.to('checklist', { id: list.id }))}
        />
      </Rows>
    </>
  );
}
