import { count } from '@ca/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useDeferredValue, useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Spinner } from '../../ui/Progress';
import { SearchField } from '../../ui/TextField';
import { PassageRow } from './PassageRow';
import { useOpenLibrary } from './shelf';

const UNASKED = {
  title: 'Look up doctrine',
  text: 'Ask in plain words or by acronym. A primer is built in, and you can add whole publications.',
};
const UNANSWERED = {
  title: 'Nothing in the library fits',
  text: 'Try other words, or add the publication that covers it.',
};

export function LibraryScreen() {
  const go = useGo();
  const { value: library, error } = useOpenLibrary();
  const [typed, setTyped] = useState('');
  const question = useDeferredValue(typed.trim());
  const answer = useMemo(() => library?.search.find(question, { typing: true }), [library, question]);
  const { waiting = 0, damaged = [] } = library ?? {};
  const header = (
    <Stack gap="s">
      <SearchField label="Search the library" value={typed} onChange={setTyped} />
      <Banner text={waiting > 0 ? `Still indexing ${count(waiting, 'publication')}.` : null} />
      <Banner tone="danger" text={damaged.length > 0 ? `Could not read ${damaged.join(', ')}. Add it again.` : null} />
    </Stack>
  );
  return (
    <Screen
      title="Library"
      fill
      error={error}
      actions={<Button kind="quiet" label="Publications" onPress={() => go.to('publications')} />}
    >
      <List
        header={header}
        items={answer?.passages ?? []}
        render={(passage) => <PassageRow passage={passage} />}
        empty={library || error ? <EmptyState icon={BookOpen} {...(question ? UNANSWERED : UNASKED)} /> : <Spinner />}
      />
    </Screen>
  );
}
