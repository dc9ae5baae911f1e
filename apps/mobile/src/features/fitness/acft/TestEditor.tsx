import { plainDate } from '@ca/core/dates';
import { saveTest, scoreToKeep } from '@ca/core/fitness/actions';
import {
  AEROBIC,
  type Aerobic,
  age,
  EVENTS,
  type EventName,
  eventsOf,
  highestTotal,
  isAerobic,
  rawSchema,
  SEXES,
  STANDARDS,
  TESTS,
} from '@ca/core/fitness/events';
import type { Attempt } from '@ca/core/fitness/scoring';
import type { ScoringTable } from '@ca/core/fitness/table';
import type { Input, Stored } from '@ca/core/records/catalog';
import { Fragment } from 'react';
import * as v from 'valibot';
import { Screen } from '../../../navigation/Screen';
import { useStore } from '../../../state/store';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ChoiceField, SelectField } from '../../../ui/ChoiceField';
import { DateField } from '../../../ui/DateField';
import { Inline, Stack } from '../../../ui/Layout';
import { NumberField } from '../../../ui/NumberField';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { DraftBanner, useRecordEditor } from '../../records';
import { NoTableBanner, useTable } from '../tables/tables';
import { ResultField } from './ResultField';
import { ResultBadge } from './Scores';

const AEROBIC_LABELS = Object.fromEntries(AEROBIC.map((event) => [event, EVENTS[event].label])) as Record<
  Aerobic,
  string
>;

function problemWith(schema: v.GenericSchema, value: number | null | undefined): string | undefined {
  return value === null || value === undefined ? undefined : v.safeParse(schema, value).issues?.[0].message;
}

/** The age is not carried over: a birthday since the last test can change the band. */
function blankAfter(last: Stored<'fitnessTest'> | undefined, now: number) {
  const { test = 'acft', standard = 'general', sex, aerobic = 'run2mi' } = last ?? {};
  return { date: plainDate(now), test, standard, sex, aerobic, age: null, raw: {} } as unknown as Input<'fitnessTest'>;
}

export function TestEditor({ id }: { id?: string }) {
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'fitnessTest',
    id,
    blank: () =>
      blankAfter(
        store.list('fitnessTest').find(({ sample }) => !sample),
        store.clock.now(),
      ),
    save: (tx, values, opened) => saveTest(tx, values, table ?? null, opened),
  });
  const { field, set, values } = editor;
  const { test, standard = 'general', aerobic = 'run2mi' } = values;
  const table: ScoringTable | null | undefined = useTable(test);
  const events = eventsOf(test, aerobic);
  const problemOf = (event: EventName) => problemWith(rawSchema(event), values.raw[event]);

  const readable = Object.fromEntries(events.map((event) => [event, problemOf(event) ? null : values.raw[event]]));
  const known = v.is(age, values.age) && Boolean(values.sex);
  const attempt: Attempt = { test, standard, aerobic, age: values.age, sex: values.sex, raw: readable };
  const score = known ? scoreToKeep(attempt, table ?? null, editor.record as Stored<'fitnessTest'> | undefined) : null;

  /** A faulty result would go on blocking the save from a field that is no longer shown. */
  function switchTo(name: 'test' | 'aerobic', choice: Attempt[typeof name]) {
    const shown = name === 'test' ? eventsOf(choice as Attempt['test'], aerobic) : eventsOf(test, choice as Aerobic);
    const dropped = events.filter((event) => !shown.includes(event) && problemOf(event));
    set('raw', { ...values.raw, ...Object.fromEntries(dropped.map((event) => [event, null])) });
    set(name, choice);
  }

  const faulty = editor.hasError('raw') && events.find(problemOf);
  const error = faulty ? `Not saved. Check the result under ${EVENTS[faulty].label}.` : editor.error;

  const footer = (
    <Inline gap="m">
      <Inline grow wrap role="status" aria-label="Total">
        <Text ink="muted">
          <Text variant="title">{score?.total ?? '–'}</Text> of {highestTotal(test)}
        </Text>
        {score && <ResultBadge score={score} />}
      </Inline>
      <Button kind="primary" label="Save" busy={editor.busy} disabled={table === undefined} onPress={editor.save} />
    </Inline>
  );

  return (
    <Screen title={`${editor.record ? 'Edit' : 'New'} ${TESTS[test]}`} error={error} footer={footer}>
      <DraftBanner form={editor} />
      <NoTableBanner test={test} />
      <Inline top wrap gap="l">
        <ChoiceField label="Test" options={TESTS} value={test} onChange={(choice) => switchTo('test', choice)} />
        <ChoiceField label="Sex category" options={SEXES} {...field('sex')} />
        {test === 'aft' && <ChoiceField label="Standard" options={STANDARDS} {...field('standard')} />}
      </Inline>
      <Inline top gap="m">
        <Stack style={{ flex: 2 }}>
          <DateField label="Date" {...field('date')} />
        </Stack>
        <Stack grow>
          <NumberField label="Age" hint="On that day" {...field('age')} />
        </Stack>
      </Inline>
      {table && !known && (
        <Text variant="small" ink="muted">
          Points appear once you give the age and sex category.
        </Text>
      )}
      {table && known && !score && (
        <Banner tone="warning" text={`“${table.version}” has no figures for this age and sex category.`} />
      )}
      {events.map((event) => (
        <Fragment key={event}>
          {isAerobic(event) && (
            <SelectField
              label="Aerobic event"
              options={AEROBIC_LABELS}
              value={aerobic}
              onChange={(choice) => switchTo('aerobic', choice)}
            />
          )}
          <ResultField
            event={event}
            value={values.raw[event] ?? null}
            onChange={(raw) => set('raw', { ...values.raw, [event]: raw })}
            error={problemOf(event)}
            scored={score?.events[event]}
          />
        </Fragment>
      ))}
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Screen>
  );
}
