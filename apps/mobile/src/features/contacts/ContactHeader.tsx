import { type Stored, summaryOf } from '@ca/core/records/catalog';
import { RATINGS } from '@ca/core/records/contact';
import { wasHeld } from '@ca/core/records/engagement';
import { count, joinPresent } from '@ca/core/text';
import { useLinkedTo, useStore } from '../../state/store';
import { Avatar } from '../../ui/Avatar';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';

/** Who someone is, and how the team stands with them. */
export function ContactHeader({ contact }: { contact: Stored<'contact'> }) {
  const now = useStore().clock.now();
  const meetings = useLinkedTo('engagement', contact.id).filter((meeting) => wasHeld(meeting, now)).length;
  const { name, rating } = contact;
  const summary = summaryOf(contact);
  return (
    <Inline gap="m">
      <Avatar of={name} large />
      <Stack gap="none" grow>
        <Text variant="heading" selectable>
          {name}
        </Text>
        {summary !== '' && <Text ink="muted">{summary}</Text>}
        <Text variant="small" ink="accent">
          {joinPresent([rating ? `${RATINGS[rating - 1]}, ${rating} of 5` : 'Not rated', count(meetings, 'meeting')])}
        </Text>
      </Stack>
    </Inline>
  );
}
