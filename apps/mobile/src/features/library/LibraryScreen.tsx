import { HEADING_SEPARATOR, type Passage } from '@ca/core/library/passage';
import { count } from '@ca/core/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { Spinner } from '../../ui/Progress';
import { ResultList } from '../../ui/ResultList';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { PassageRow } from './PassageRow';
import { useOpenLibrary } from './shelf';

const RESULTS = 12;
const NO_PASSAGES: readonly Passage[] = [];

const topicOf = ({ heading }: Passage) => `Primer: ${heading.split(HEADING_SEPARATOR)[0]}`;

/** Until something is typed, it lists the primer. */
export function LibraryScreen() {
  const go = useGo();
  const { value: library, error } = useOpenLibrary();
  const [typed, setTyped] = useState('');
  const question = useDeferredValue(typed.trim());
  const answer = useMemo(
    () => (question.length > 1 ? library?.search.find(question, { typing: true, limit: RESULTS }) : undefined),
    [library, question],
  );
  const render = useCallback(
    (passage: Passage) => <PassageRow passage={passage} runs={answer?.excerpt(passage.text)} />,
    [answer],
  );
  const { waiting = 0, damaged = [], primer = NO_PASSAGES } = library ?? {};
  const readAs = answer?.readAs.map(([word, meant]) => `${word} as “${meant}”`).join(', ');
  const toPublications = () => go.to('publications');
  const header = (
    <Stack gap="s">
      <SearchField
        autoFocus
        label="Search the library"
        placeholder="A question, term or acronym"
        value={typed}
        onChange={setTyped}
      />
      {Boolean(readAs) && <Text variant="small" ink="muted">{`Reading ${readAs}`}</Text>}
      <Banner text={waiting > 0 ? `Still indexing ${count(waiting, 'publication')}.` : null} />
      <Banner tone="danger" text={damaged.length > 0 ? `Could not read ${damaged.join(', ')}. Add it again.` : null} />
    </Stack>
  );
  const nothingFits = (
    <EmptyState
      icon={BookOpen}
      title={waiting > 0 ? 'Nothing fits so far' : 'Nothing in the library fits'}
      text="Try other words, or add the publication that covers it."
      action={{ label: 'Add publications', onPress: toPublications }}
    />
  );
  return (
    <Screen
      title="Library"
      fill
      error={error}
      actions={<Button kind="quiet" label="Publications" onPress={toPublications} />}
    >
      <ResultList
        screenful={answer ? 5 : primer.length}
        header={header}
        items={answer?.passages ?? primer}
        headingOf={answer ? undefined : topicOf}
        render={render}
        empty={library || error ? nothingFits : <Spinner />}
      />
    </Screen>
  );
}
