import { useDeferredValue, useMemo, useState } from 'react';
import { Screen } from '../../navigation/Screen';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { PassageRow } from './PassageRow';
import { useOpenLibrary } from './shelf';

export function LibraryScreen() {
  const { value: library, error } = useOpenLibrary();
  const [typed, setTyped] = useState('');
  const question = useDeferredValue(typed);
  const answer = useMemo(() => library?.search.find(question, { typing: true }), [library, question]);
  return (
    <Screen title="Library" fill error={error}>
      <List
        header={<SearchField label="Search the library" value={typed} onChange={setTyped} />}
        items={answer?.passages ?? []}
        render={(passage) => <PassageRow passage={passage} />}
        empty={<Text ink="muted">Nothing in the library fits.</Text>}
      />
    </Screen>
  );
}
