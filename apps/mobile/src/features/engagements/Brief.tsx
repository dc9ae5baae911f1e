import { formatDate } from '@ca/core/dates';
import { type Brief as BriefData, briefFor } from '@ca/core/engagements/brief';
import { briefDocument, gistOf } from '@ca/core/engagements/brief-document';
import { cellName } from '@ca/core/records/finding';
import type { Store } from '@ca/core/store/store';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useCallback, useMemo } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useQuery, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Prose, Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ContactHeader } from '../contacts';
import { DocumentPreview } from '../documents';
import { PromiseRow } from '../promises';
import { Missing, RecordRow, RecordsSection } from '../records';
import { AssessmentRow } from '../sites';
import { WhenAndWhere } from './WhenAndWhere';

function useBrief(id: string) {
  const build = useCallback(
    (store: Store) => {
      const engagement = store.get('engagement', id);
      return engagement && briefFor(store, engagement);
    },
    [id],
  );
  return useQuery(['engagement', 'contact', 'promise', 'finding', 'objective', 'site', 'assessment'], build);
}

export function Brief({ id }: { id: string }) {
  const go = useGo();
  const store = useStore();
  const brief = useBrief(id);
  if (!brief) return <Missing kind="engagement" id={id} />;
  const start = () => go.replace('editEngagement', { id, step: 'notes' });
  return (
    <Screen
      title="Meeting brief"
      actions={<IconButton label="Print" icon={Printer} onPress={() => go.to('printBrief', { id })} />}
      footer={
        store.mayEdit(brief.engagement) && (
          <Button kind="primary" icon={PencilLine} label="Start notes" onPress={start} />
        )
      }
    >
      <Content brief={brief} />
    </Screen>
  );
}

export function PrintBrief({ id }: { id: string }) {
  const store = useStore();
  const brief = useBrief(id);
  const model = useMemo(() => brief && briefDocument(store, brief), [store, brief]);
  if (!model) return <Missing kind="engagement" id={id} />;
  return (
    <Screen fill title="Print the brief">
      <DocumentPreview model={model} />
    </Screen>
  );
}

function Content({ brief }: { brief: BriefData }) {
  const go = useGo();
  const { engagement, people, questions } = brief;
  const mayEdit = useStore().mayEdit(engagement);
  return (
    <>
      {people.map((contact) => (
        <ContactHeader key={contact.id} contact={contact} />
      ))}
      <WhenAndWhere engagement={engagement} />
      <Banner tone="warning" text={engagement.doNotPromise && `Do not promise: ${engagement.doNotPromise}`} />
      <Prose title="Objectives" text={engagement.objectives} />
      <Prose title="Talking points" text={engagement.talkingPoints} />
      {mayEdit && !engagement.talkingPoints && (
        <Button
          icon={Plus}
          label="Add talking points"
          onPress={() => go.to('editEngagement', { id: engagement.id, step: 'prepare' })}
        />
      )}
      <RecordsSection
        title="Open promises"
        records={brief.promises}
        row={(promise) => <PromiseRow promise={promise} />}
        whenEmpty="Nothing is owed either way."
      />
      <RecordsSection
        title="Requests, not promised"
        records={brief.requests}
        row={(promise) => <PromiseRow promise={promise} />}
      />
      <RecordsSection
        title="Last meetings"
        records={brief.meetings}
        row={(meeting) => (
          <RecordRow record={meeting} title={gistOf(meeting)} detail={formatDate(meeting.startAt)} unclipped />
        )}
        whenEmpty="This is the first meeting on record."
      />
      <RecordsSection title="Sites" records={brief.visits} row={(visit) => <AssessmentRow assessment={visit} />} />
      <RecordsSection title="What we learned" records={brief.findings} />
      {people.map(({ id, name, notes }) => (
        <Prose key={id} title={`About ${name}`} text={notes} />
      ))}
      <RecordsSection title="Supports" records={brief.supports} />
      {questions.length > 0 && (
        <Section title="Worth asking">
          <Rows>
            {questions.map(({ cell, question, stale }) => (
              <Row
                key={question}
                icon={CircleQuestionMark}
                title={question}
                detail={`${cellName(cell)} is ${stale ? 'stale' : 'empty'}`}
                onPress={() => go.to('cell', cell)}
              />
            ))}
          </Rows>
        </Section>
      )}
    </>
  );
}
