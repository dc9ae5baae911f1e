import * as v from 'valibot';
import type { Stored } from '../records/catalog';
import { refsTo } from '../records/fields';
import type { Store } from '../store/store';
import { type Marking, type Section, type Source, section } from './records';

type Document = Stored<'document'>;

export const EMPTY_SECTION = v.parse(section, {});

export const sectionOf = (document: Pick<Document, 'sections'>, key: string): Section =>
  document.sections[key] ?? EMPTY_SECTION;

/** A note's or report's sections in order. A part is never deleted, so a removed section is an empty one. */
export function orderedSections(document: Pick<Document, 'sections'>): (Section & { key: string })[] {
  return Object.entries(document.sections)
    .map(([key, value]) => ({ ...value, key }))
    .filter(({ heading, body }) => heading || body)
    .sort((a, b) => a.order - b.order || (a.key < b.key ? -1 : 1));
}

export const sourceOf = ({ kind, id, updatedAt, sample }: Stored): Source => ({
  kind,
  id,
  updatedAt,
  ...(sample && { sample }),
});

/** Later citations of a record replace earlier ones. */
export const distinctSources = (sources: Source[]) => [...new Map(sources.map((s) => [s.id, s])).values()];

/** A record that this device never had, such as a teammate's private one, is not known to have changed. */
export function hasChanged(store: Store, source: Source): boolean {
  const record = store.find(source);
  if (record) return record.updatedAt !== source.updatedAt;
  return store.baseOf(source.kind as Stored['kind'], source.id) !== undefined;
}

export const sourcesOf = (document: Document) => Object.values(document.sections).flatMap(({ sources }) => sources);

/** The records chosen for its sketch that this device has. */
export function drawnFrom(store: Store, document: Document): Stored[] {
  const { areaId = null, pins = [] } = document.annex ?? {};
  return [...refsTo('overlay', areaId), ...pins].flatMap((link) => store.find(link) ?? []);
}

export const holdsSample = (store: Store, document: Document): boolean =>
  [document, ...sourcesOf(document), ...drawnFrom(store, document)].some(({ sample }) => sample);

export const highestMarking = (document: Document): Marking =>
  Object.values(document.sections).some(({ body, marking }) => body && marking === 'CUI') ? 'CUI' : document.marking;

export const joinTexts = (texts: string[]) => texts.filter(Boolean).join('\n\n');
