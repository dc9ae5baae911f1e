import { PROMISE_STATUSES, SIDES } from '@ca/core/records/promise';
import { useStore } from '../../state/store';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { TextField } from '../../ui/TextField';
import { Editor, LinkField, useRecordEditor } from '../records';

export function PromiseEditor({
  id,
  contactId,
  engagementId,
}: {
  id?: string;
  contactId?: string;
  engagementId?: string;
}) {
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'promise',
    id,
    context: engagementId ?? contactId,
    blank() {
      const meeting = store.get('engagement', engagementId ?? '');
      const onlyContact = meeting?.contactIds.length === 1 ? meeting.contactIds[0] : undefined;
      // It starts as a request: the user has to say that anything was promised.
      return {
        text: '',
        side: 'ours' as const,
        status: 'requested' as const,
        contactId: contactId ?? onlyContact,
        engagementId,
        shared: meeting?.shared ?? false,
      };
    },
  });
  const { field } = editor;
  return (
    <Editor editor={editor}>
      <TextField label="What" lines={2} autoFocus={!id} {...field('text')} />
      <ChoiceField label="Who delivers" options={SIDES} {...field('side')} />
      <ChoiceField
        label="Status"
        hint="Keep Requested until someone has actually agreed"
        options={PROMISE_STATUSES}
        {...field('status')}
      />
      <DateField label="Due" optional {...field('dueOn')} />
      <LinkField label="With" kind="contact" {...field('contactId')} />
      <LinkField label="From the meeting" kind="engagement" {...field('engagementId')} />
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Editor>
  );
}
