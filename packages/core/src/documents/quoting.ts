import type { Stored } from '../records/catalog';
import { type Ref, refsTo } from '../records/fields';
import type { Store } from '../store/store';
import { type Section, SOURCE_LIMIT, type Source } from './records';
import { distinctSources, sourceOf, sourcesOf } from './sections';

/** Whom or what a text about this record names. */
function namedWith(record: Stored): Ref[] {
  if (record.kind === 'engagement') return refsTo('contact', ...record.contactIds);
  if (record.kind === 'promise') return refsTo('contact', record.contactId);
  return record.kind === 'assessment' ? refsTo('site', record.siteId) : [];
}

/** The sources of a text that was written from these records. Past the limit, the private ones are kept. */
export function cite(store: Store, records: readonly Stored[]): Source[] {
  const named = records.flatMap(namedWith).flatMap((link) => store.find(link) ?? []);
  const all = [...new Set([...records, ...named.filter(({ deleted }) => !deleted)])];
  if (all.length > SOURCE_LIMIT) all.sort((a, b) => Number(a.shared) - Number(b.shared));
  return distinctSources(all.slice(0, SOURCE_LIMIT).map(sourceOf));
}

const isPrivate = (store: Store, source: Source) => !source.sample && !store.find(source)?.shared;

/** What a section keeps about the records that it is now written from. */
export const writtenFrom = (store: Store, sources: Source[], before?: Section) => ({
  sources,
  fromPrivate: before?.fromPrivate || sources.some((source) => isPrivate(store, source)),
});

const privateDocuments = (records: readonly Stored[]) =>
  records.filter((record) => record.kind === 'document' && !record.shared) as Stored<'document'>[];

/** A record may be cleaned before it is shared, or lose its citation, while the copy still says what it said. */
export const wereWrittenFromPrivate = (sharing: readonly Stored[]) =>
  privateDocuments(sharing).some(({ sections }) => Object.values(sections).some(({ fromPrivate }) => fromPrivate));

/** How many records that stay private would have their text shown by sharing these. A copy outlives a deleted source. */
export function countPrivateSources(store: Store, sharing: readonly Stored[]): number {
  const going = new Set(sharing.map(({ id }) => id));
  const quoted = privateDocuments(sharing)
    .flatMap(sourcesOf)
    .filter((source) => isPrivate(store, source));
  return new Set(quoted.map(({ id }) => id).filter((id) => !going.has(id))).size;
}
