import { summaryOf, typeOf } from '@ca/core/records/catalog';
import { matchingLine } from '@ca/core/search/record-index';
import { joinPresent } from '@ca/core/text';
import SearchIcon from 'lucide-react-native/icons/search';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { column } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';
import { ResultList } from '../../ui/ResultList';
import { SearchField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { RecordRow } from '../records';
import { useIndex } from './IndexProvider';

export function SearchButton() {
  const go = useGo();
  return <IconButton label="Search" icon={SearchIcon} onPress={() => go.to('search')} />;
}

export function Search() {
  return (
    <Screen fill title="Search">
      <QueryAndResults />
    </Screen>
  );
}

/** Apart from the screen, so that a keystroke does not redraw that. */
function QueryAndResults() {
  const [query, setQuery] = useState('');
  const state = useIndex();
  return (
    <>
      <Stack gap="s" style={[column, { paddingHorizontal: space.l, paddingVertical: space.xs }]}>
        <SearchField label="Search all records" autoFocus value={query} onChange={setQuery} />
        {state.done < 1 && <ProgressBar label="Reading the records" fraction={state.done} />}
      </Stack>
      <Results query={useDeferredValue(/^\w$/.test(query.trim()) ? '' : query.trim())} state={state} />
    </>
  );
}

const Results = memo(function Results({ query, state }: { query: string; state: ReturnType<typeof useIndex> }) {
  const results = useMemo(() => state.index.search(query), [state, query]);
  const nothing = query !== '' && state.done === 1;
  return (
    <ResultList
      items={results}
      screenful={8}
      render={(record) => {
        // A promise's own line says whether it is only a request.
        const noun = record.kind !== 'promise' && typeOf(record.kind).noun;
        return (
          <RecordRow record={record} detail={joinPresent([noun, summaryOf(record), matchingLine(record, query)])} />
        );
      }}
      empty={
        <EmptyState
          icon={SearchIcon}
          title={nothing ? 'Nothing found' : 'Find any record'}
          text={
            nothing
              ? 'Try fewer words, or the start of a name.'
              : 'Names in any spelling or script, places, notes, findings and documents.'
          }
        />
      }
    />
  );
});
