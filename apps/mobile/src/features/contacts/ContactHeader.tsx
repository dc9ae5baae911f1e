import { type Stored, summaryOf } from '@ca/core/records/catalog';
import { RATINGS } from '@ca/core/records/contact';
import { wasHeld } from '@ca/core/records/engagement';
import { count, joinPresent } from '@ca/core/text';
import { View } from 'react-native';
import { useLinkedTo, useStore } from '../../state/store';
import { Avatar } from '../../ui/Avatar';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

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
        <Inline wrap style={{ rowGap: 0 }}>
          {rating && <Dots rating={rating} />}
          <Text variant="small" ink={rating ? 'accent' : 'muted'}>
            {joinPresent([rating ? RATINGS[rating - 1] : 'Not rated', count(meetings, 'meeting')])}
          </Text>
        </Inline>
      </Stack>
    </Inline>
  );
}

function Dots({ rating }: { rating: number }) {
  const { accent, line } = useTheme();
  return (
    <Inline
      accessible
      role="img"
      aria-label={`Relationship ${rating} of ${RATINGS.length}`}
      gap="none"
      style={{ gap: 3 }}
    >
      {RATINGS.map((word, index) => (
        <View
          key={word}
          style={{ width: 9, height: 9, borderRadius: 5, backgroundColor: index < rating ? accent : line }}
        />
      ))}
    </Inline>
  );
}
