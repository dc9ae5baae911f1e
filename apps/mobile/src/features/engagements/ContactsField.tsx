import type { Stored } from '@ca/core/records/catalog';
import { fold } from '@ca/core/text';
import BookUser from 'lucide-react-native/icons/book-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { linesOf } from '../../state/lines';
import { useList } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { Stack } from '../../ui/Layout';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { useLikelyDuplicates } from '../contacts';
import { LinkChip, RecordPicker, RecordRow, useMatches } from '../records';
import type { EngagementForm } from './form';

const SUGGESTED = 3;

/** One box both finds a known contact and names a new one, so that neither takes the user out of the meeting. */
export function ContactsField({ form }: { form: EngagementForm }) {
  const [browsing, setBrowsing] = useState(false);
  const contacts = useList('contact');
  const chosen = form.values.contactIds ?? [];
  const name = form.values.typedContact.trim();
  const newContacts = linesOf(form, 'newContacts');
  const duplicates = useLikelyDuplicates({ name }).filter(({ id }) => !chosen.includes(id));
  const matches = useMatches(contacts, name);
  const suggestions = new Set([...duplicates, ...matches.filter(({ id }) => !chosen.includes(id)).slice(0, SUGGESTED)]);

  const toggle = (id: string) =>
    form.set('contactIds', chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  function pick(contact: Stored) {
    toggle(contact.id);
    form.set('typedContact', '');
  }
  function addNew() {
    if (!name) return;
    newContacts.add({ name });
    form.set('typedContact', '');
  }
  const known = duplicates.find((contact) => fold(contact.name) === fold(name));

  return (
    <Stack gap="xs">
      <TextField
        label="Contacts"
        placeholder="Type a name, known or new"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.field('typedContact')}
        onSubmitEditing={() => (known ? pick(known) : addNew())}
        trailing={
          contacts.length > 0 && (
            <IconButton
              label="Choose from the directory"
              icon={BookUser}
              ink="accent"
              onPress={() => setBrowsing(true)}
            />
          )
        }
      />
      {name !== '' && (
        <>
          {duplicates.length > 0 && <Banner tone="warning" text="This may be someone already in the directory." />}
          <Rows>
            {[...suggestions].slice(0, SUGGESTED).map((contact) => (
              <RecordRow key={contact.id} record={contact} onPress={() => pick(contact)} />
            ))}
            <Row icon={UserPlus} title={`Add “${name}” as a new contact`} onPress={addNew} />
          </Rows>
        </>
      )}
      <Chips>
        {chosen.map((id) => (
          <LinkChip key={id} kind="contact" id={id} onRemove={() => toggle(id)} />
        ))}
        {newContacts.lines.map(({ item, number, remove }) => (
          <Chip
            key={number}
            selected
            icon={UserPlus}
            label={item.name}
            name={`Remove ${item.name}`}
            trailingIcon={X}
            onPress={remove}
          />
        ))}
      </Chips>
      {browsing && (
        <RecordPicker
          title="Contacts"
          records={contacts}
          chosen={chosen}
          onPick={pick}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Stack>
  );
}
