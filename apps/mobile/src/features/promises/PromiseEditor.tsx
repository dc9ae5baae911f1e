import { learnedOn } from '@ca/core/engagements/actions';
import { withStatus } from '@ca/core/promises/actions';
import { isRequest, isSettled, PROMISE_STATUSES, type PromiseStatus, SIDES } from '@ca/core/records/promise';
import { useStore, useToday } from '../../state/store';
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
        madeOn: learnedOn(meeting?.startAt, store.clock.now()),
        contactId: contactId ?? onlyContact,
        engagementId,
        shared: meeting?.shared ?? false,
      };
    },
  });
  const { field, set, values, opened } = editor;
  const today = useToday();
  function choose(status: PromiseStatus) {
    const { madeOn, settledOn } = withStatus(opened.values, status, today);
    set('status', status);
    set('settledOn', settledOn);
    // A new one is being described, not moved on, so it keeps the day of its meeting.
    if (id) set('madeOn', madeOn);
  }
  return (
    <Editor editor={editor}>
      <TextField label="What" lines={2} autoFocus={!id} {...field('text')} />
      <ChoiceField label="Who delivers" options={SIDES} {...field('side')} />
      <ChoiceField
        label="Status"
        hint={values.status === 'requested' ? 'It stays a request until someone has actually agreed' : undefined}
        options={PROMISE_STATUSES}
        {...field('status')}
        onChange={choose}
      />
      {values.status && isSettled(values) && (
        <DateField label={`${PROMISE_STATUSES[values.status]} on`} {...field('settledOn')} />
      )}
      <DateField label="Due" optional {...field('dueOn')} />
      <LinkField label="With" kind="contact" {...field('contactId')} />
      <LinkField label="From the meeting" kind="engagement" {...field('engagementId')} />
      <DateField label={isRequest(values) ? 'Asked on' : 'Promised on'} {...field('madeOn')} />
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Editor>
  );
}
