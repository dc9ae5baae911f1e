import { UserError } from '@ca/core/errors';
import { day } from '@ca/core/records/fields';
import { saveReport } from '@ca/core/reports/actions';
import { continuityBook, crosswalk, runningEstimate } from '@ca/core/reports/picture';
import { sitrep } from '@ca/core/reports/sitrep';
import { assessmentReport, engagementReport } from '@ca/core/reports/visits';
import { scopeOf } from '@ca/core/reports/writing';
import type { Store } from '@ca/core/store/store';
import { useState } from 'react';
import * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useForm } from '../../state/form';
import { useStore, useToday } from '../../state/store';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { LinkField } from '../records';

const TYPES = {
  sitrep: 'SITREP',
  engagement: 'Engagement',
  assessment: 'Assessment',
  estimate: 'Running estimate',
  crosswalk: 'Crosswalk',
  continuity: 'Continuity book',
};
export type ReportType = keyof typeof TYPES;

const ABOUT: Record<ReportType, string> = {
  sitrep: 'What was done, planned, learned and promised in a period, and the issues.',
  engagement: 'One meeting, with its findings, promises and follow-ups.',
  assessment: 'One site visit, with what changed and its photos.',
  estimate: 'The civil situation by ASCOPE, against the mission’s objectives.',
  crosswalk: 'The PMESII-PT and ASCOPE matrix as tables.',
  continuity: 'For the next team: mission, key contacts, open promises, sites, findings and gaps.',
};

const schema = v.pipe(
  v.object({ from: day, to: day }),
  v.forward(
    v.check(({ from, to }) => from <= to, 'The period cannot end before it starts'),
    ['to'],
  ),
);

interface Choices {
  type: ReportType;
  about: string | null;
  from: string;
  to: string;
  sample: boolean;
}

function build(store: Store, { type, about, sample, ...period }: Choices): Promise<string> {
  if (type === 'engagement' || type === 'assessment') {
    const record = store.find({ kind: type, id: about ?? '' });
    if (record?.kind === 'engagement') return saveReport(store, engagementReport(store, record));
    if (record?.kind === 'assessment') return saveReport(store, assessmentReport(store, record), record.photos);
    throw new UserError(`Choose the ${type} to report on.`);
  }
  const write = { sitrep, estimate: runningEstimate, crosswalk, continuity: continuityBook }[type];
  return saveReport(store, write(scopeOf(store, sample), period));
}

export function NewReport({ type = 'sitrep', about }: { type?: ReportType; about?: string }) {
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const [work] = useState(() => [...store.list('engagement'), ...store.list('finding'), ...store.list('assessment')]);
  const onlySample = work.length > 0 && work.every(({ sample }) => sample);
  const form = useForm<Choices>(schema, {
    type: Object.hasOwn(TYPES, type) ? type : 'sitrep',
    about: about ?? null,
    from: today,
    to: today,
    sample: onlySample,
  });
  const { field, values } = form;
  const subject = values.type === 'engagement' || values.type === 'assessment' ? values.type : undefined;
  const submit = () => form.submit(async (choices) => go.replace('document', { id: await build(store, choices) }));
  function choose(chosen: ReportType) {
    form.set('type', chosen);
    form.set('about', null);
  }
  return (
    <Screen
      title="New report"
      error={form.error}
      footer={<Button kind="primary" label="Build report" busy={form.busy} onPress={submit} />}
    >
      <ChoiceField label="Report" options={TYPES} hint={ABOUT[values.type]} value={values.type} onChange={choose} />
      {values.type === 'sitrep' && (
        <>
          <DateField label="From" {...field('from')} />
          <DateField label="To" {...field('to')} />
        </>
      )}
      {subject && <LinkField label="About" kind={subject} {...field('about')} />}
      {!subject && work.some(({ sample }) => sample) && (
        <SwitchField label="Use the sample data" hint="In place of your own records" {...field('sample')} />
      )}
      <Text variant="small" ink="muted">
        It is built from the records on this device, private ones included, and you can edit it before sending. These
        are unit formats, not official ones.
      </Text>
    </Screen>
  );
}
