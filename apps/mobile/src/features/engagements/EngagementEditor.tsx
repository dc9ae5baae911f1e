import { ENGAGEMENT_STATUSES, ENGAGEMENT_TYPES } from '@ca/core/records/engagement';
import { refsTo } from '@ca/core/records/fields';
import { joinPresent } from '@ca/core/text';
import { useLinkedTo, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Prose } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { Stack } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { PositionField } from '../map';
import { ObjectivesField } from '../mission';
import { Editor, RecordsSection, useLinkTitles } from '../records';
import { Additions } from './Additions';
import { ContactsField } from './ContactsField';
import { useEngagementForm } from './form';
import { NoteLines } from './NoteLines';

interface Props {
  id?: string;
  contactId?: string;
  /** What the brief sent the user here to do. */
  step?: 'prepare' | 'notes';
}

export function EngagementEditor({ id, contactId, step }: Props) {
  const editor = useEngagementForm(id, contactId);
  const { field, hasError, values, record } = editor;
  const { clock } = useStore();
  const people = useLinkTitles(refsTo('contact', ...(values.contactIds ?? [])));
  const inMeeting = step === 'notes';

  /** The first words written about a meeting mean that it is taking place, unless it still lies ahead. */
  const writeUp = (name: 'notes' | 'outcome') => (text: string) => {
    const begun = inMeeting || Date.parse(values.startAt) <= clock.now();
    const { notes, outcome } = editor.opened.values;
    if (begun && values.status === 'planned' && values.notes === notes && values.outcome === outcome) {
      editor.set('status', 'conducted');
    }
    editor.set(name, text);
  };

  const basics = (
    <>
      <ChoiceField label="Type" options={ENGAGEMENT_TYPES} {...field('type')} />
      <ContactsField form={editor} />
      <DateField label="Date and time" withTime {...field('startAt')} />
      <TextField label="Objectives" lines={1} placeholder="What this meeting is for" {...field('objectives')} />
    </>
  );
  const preparation = (
    <>
      <TextField label="Talking points" lines={2} autoFocus={step === 'prepare'} {...field('talkingPoints')} />
      <TextField label="Do not promise" lines={1} {...field('doNotPromise')} />
      <TextField label="Interpreter" autoCapitalize="words" {...field('interpreter')} />
      <TextField label="Other attendees" lines={1} {...field('attendees')} />
    </>
  );
  return (
    <Editor editor={editor} title={inMeeting ? joinPresent(['Notes', people], ': ') : undefined}>
      {inMeeting ? (
        <Banner tone="warning" text={values.doNotPromise && `Do not promise: ${values.doNotPromise}`} />
      ) : (
        basics
      )}
      {step === 'prepare' && preparation}
      <TextField
        label="Discussion notes"
        placeholder="One point a line"
        lines={inMeeting ? 6 : 4}
        autoFocus={inMeeting}
        {...field('notes')}
        onChange={writeUp('notes')}
      />
      <NoteLines form={editor} />
      <Additions form={editor} />
      {inMeeting && <Prose title="Talking points" text={values.talkingPoints ?? ''} />}
      {record && <AlreadyLinked id={record.id} />}
      <TextField
        label="Outcome"
        lines={1}
        placeholder="What was agreed"
        {...field('outcome')}
        onChange={writeUp('outcome')}
      />
      <ChoiceField label="Status" options={ENGAGEMENT_STATUSES} {...field('status')} />
      <Stack gap="none">
        {inMeeting && (
          <Disclosure label="Who, when and why" forceOpen={hasError('typedContact', 'startAt', 'objectives')}>
            {basics}
          </Disclosure>
        )}
        <Disclosure label="Location and mission objectives" forceOpen={hasError('place', 'position')}>
          <TextField label="Place" placeholder="District office" {...field('place')} />
          <PositionField label="Position" {...field('position')} />
          <ObjectivesField {...field('objectiveIds')} />
        </Disclosure>
        {step !== 'prepare' && (
          <Disclosure
            label="Preparation and attendees"
            forceOpen={hasError('talkingPoints', 'doNotPromise', 'interpreter', 'attendees')}
          >
            {preparation}
          </Disclosure>
        )}
      </Stack>
    </Editor>
  );
}

/** What was made of this meeting earlier, so that it is not written down twice. */
function AlreadyLinked({ id }: { id: string }) {
  const linked = [...useLinkedTo('finding', id), ...useLinkedTo('promise', id), ...useLinkedTo('task', id)];
  return <RecordsSection title="Already linked" records={linked} />;
}
