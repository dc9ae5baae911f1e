import { ownOrSample } from '@ca/core/sample/own';
import { type Checklist, mostFailed } from '@ca/core/study/inspection';
import { sourceLine } from '@ca/core/study/provenance';
import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import { useMemo, useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useLinkedTo } from '../../../state/store';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Rows, Section } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Detail } from '../../records';
import { isBuiltIn, SourceNote, useChecklist } from '../material';
import { CRITICAL, RunRow } from './Outcome';
import { StartRun } from './StartRun';

const FEW = 5;

export function ChecklistDetail({ id }: { id: string }) {
  const go = useGo();
  const list = useChecklist(id);
  const [starting, setStarting] = useState(false);
  const footer = list && (
    <>
      <Button kind="primary" icon={Play} label="Start a run" onPress={() => setStarting(true)} />
      {starting && <StartRun list={list} onClose={() => setStarting(false)} />}
    </>
  );
  if (list && isBuiltIn(list)) {
    return (
      <Screen title={list.title} footer={footer}>
        <Contents list={list} />
        <SourceNote text="Every station is marked critical for practice. Which faults are major is for your school to say." />
        <Button icon={Copy} label="Make a copy to edit" onPress={() => go.to('editChecklist', { copyId: id })} />
      </Screen>
    );
  }
  return (
    <Detail kind="checklist" id={id} title={list?.title} footer={footer} onEdit={() => go.to('editChecklist', { id })}>
      {(own) => <Contents list={own} />}
    </Detail>
  );
}

function Contents({ list }: { list: Checklist }) {
  const runs = useLinkedTo('inspection', list.id);
  const failures = useMemo(() => mostFailed(ownOrSample(runs)).slice(0, FEW), [runs]);
  return (
    <>
      <Banner tone={list.caveat ? 'warning' : 'info'} text={sourceLine(list)} />
      {runs.length > 0 && (
        <Section title="Latest runs">
          <Rows>
            {runs.slice(0, FEW).map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
          </Rows>
        </Section>
      )}
      {failures.length > 0 && (
        <Section title="Most often failed">
          <Rows>
            {failures.map(({ text, failed, checked }) => (
              <Row key={text} title={text} aside={`${failed} of ${checked}`} />
            ))}
          </Rows>
        </Section>
      )}
      <Section title="Items">
        <Rows>
          {[...list.items.entries()].map(([place, { text, critical }]) => (
            <Row key={place} unclipped title={`${place + 1}. ${text}`} trailing={critical && CRITICAL} />
          ))}
        </Rows>
      </Section>
    </>
  );
}
