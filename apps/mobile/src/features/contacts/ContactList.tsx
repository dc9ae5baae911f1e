import type { Stored } from '@ca/core/records/catalog';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList } from '../../state/store';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { RecordRow, SyncBadge, useMatches } from '../records';

const rowOf = (contact: Stored<'contact'>) => (
  <RecordRow record={contact} leading={<Avatar of={contact.name} />} trailing={<SyncBadge record={contact} />} />
);

export function ContactList() {
  const go = useGo();
  const contacts = useList('contact');
  const [query, setQuery] = useState('');
  const add = { label: 'New', name: 'New contact', icon: Plus, onPress: () => go.to('editContact') };
  const importButton = (
    <Button
      kind="quiet"
      icon={FileInput}
      label="Import contacts"
      onPress={() => go.to('importFile', { target: 'contact' })}
    />
  );
  return (
    <List
      items={useMatches(contacts, query)}
      action={add}
      footer={contacts.length > 0 ? importButton : undefined}
      header={
        contacts.length > 0 ? <SearchField label="Search contacts" value={query} onChange={setQuery} /> : undefined
      }
      render={rowOf}
      empty={
        contacts.length > 0 ? (
          <Text ink="muted">Nobody matches that search.</Text>
        ) : (
          <EmptyState
            icon={Users}
            title="No contacts yet"
            text="Leaders, officials and aid workers you meet belong here."
            action={add}
          >
            {importButton}
          </EmptyState>
        )
      }
    />
  );
}
