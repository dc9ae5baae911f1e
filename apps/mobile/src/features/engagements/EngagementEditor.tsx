import { ENGAGEMENT_STATUSES, ENGAGEMENT_TYPES } from '@ca/core/records/engagement';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { TextField } from '../../ui/TextField';
import { PositionField } from '../map';
import { ObjectivesField } from '../mission';
import { Editor } from '../records';
import { Additions } from './Additions';
import { ContactsField } from './ContactsField';
import { useEngagementForm } from './form';
import { NoteLines } from './NoteLines';

export function EngagementEditor({ id, contactId, step }: { id?: string; contactId?: string; step?: 'notes' }) {
  const editor = useEngagementForm(id, contactId);
  const { field, hasError } = editor;
  const takeNotes = (notes: string) => {
    // Notes begun from the brief mean that the meeting is taking place.
    if (step === 'notes' && editor.values.status === 'planned' && editor.values.notes === editor.opened.values.notes)
      editor.set('status', 'conducted');
    editor.set('notes', notes);
  };
  return (
    <Editor editor={editor}>
      <ChoiceField label="Type" options={ENGAGEMENT_TYPES} {...field('type')} />
      <ContactsField form={editor} />
      <DateField label="Date and time" withTime {...field('startAt')} />
      <TextField label="Objectives" lines={1} placeholder="What this meeting is for" {...field('objectives')} />
      <TextField
        label="Discussion notes"
        lines={4}
        autoFocus={step === 'notes'}
        {...field('notes')}
        onChange={takeNotes}
      />
      <NoteLines form={editor} />
      <Additions form={editor} />
      <TextField label="Outcome" lines={1} placeholder="What was agreed" {...field('outcome')} />
      <ChoiceField label="Status" options={ENGAGEMENT_STATUSES} {...field('status')} />
      <Disclosure label="Location and mission objectives" forceOpen={hasError('place', 'position')}>
        <TextField label="Place" placeholder="District office" {...field('place')} />
        <PositionField label="Position" {...field('position')} />
        <ObjectivesField {...field('objectiveIds')} />
      </Disclosure>
      <Disclosure
        label="Preparation and attendees"
        forceOpen={hasError('talkingPoints', 'doNotPromise', 'interpreter', 'attendees')}
      >
        <TextField label="Talking points" lines={2} {...field('talkingPoints')} />
        <TextField label="Do not promise" lines={1} {...field('doNotPromise')} />
        <TextField label="Interpreter" autoCapitalize="words" {...field('interpreter')} />
        <TextField label="Other attendees" lines={1} {...field('attendees')} />
      </Disclosure>
    </Editor>
  );
}
