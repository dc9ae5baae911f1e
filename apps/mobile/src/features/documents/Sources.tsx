import type { Source } from '@ca/core/documents/records';
import { hasChanged } from '@ca/core/documents/sections';
import { KINDS } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { useCallback, useState } from 'react';
import { useQuery } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { LinkRow } from '../records';

const AT_A_TIME = 8;

export const useChangedSources = (sources: Source[]) =>
  useQuery(
    KINDS,
    useCallback((store: Store) => sources.filter((source) => hasChanged(store, source)), [sources]),
  );

/** The records that a text was written from, the changed ones first. */
export function Sources({ sources }: { sources: Source[] }) {
  const changed = new Set(useChangedSources(sources));
  const [shown, setShown] = useState(AT_A_TIME);
  if (sources.length === 0) return null;
  const ordered = [...changed, ...sources.filter((source) => !changed.has(source))];
  const badgeOf = (source: Source) =>
    changed.has(source) ? <Badge tone="warning" label="Changed" /> : source.sample && <Badge label="Sample" />;
  return (
    <Section title="Written from">
      <Rows>
        {ordered.slice(0, shown).map((source) => (
          <LinkRow key={source.id} link={source} trailing={badgeOf(source)} />
        ))}
      </Rows>
      {ordered.length > shown && (
        <Button kind="quiet" label={`Show more (${ordered.length - shown})`} onPress={() => setShown(shown * 4)} />
      )}
    </Section>
  );
}
