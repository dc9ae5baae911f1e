import { UserError } from '../../errors';
import type { Kind, Stored } from '../../records/catalog';
import { draftKey, draftTable } from '../../store/drafts';
import type { Store } from '../../store/store';
import type { Transaction } from '../../store/transaction';
import { draftDocument } from '../actions';
import { writtenFrom } from '../quoting';
import { SECTION_LIMIT, SOURCE_LIMIT, type Source } from '../records';
import { distinctSources, hasChanged, joinTexts, sectionOf, sourceOf } from '../sections';
import { type AnnexParagraph, detailsOf, paragraphsOf } from './paragraphs';
import { FILLED_FROM, type Material, WRITERS, type Writer } from './writers';

type Annex = Stored<'document'>;

/** A record that a paragraph could be written from. */
export interface Candidate {
  /** Unique in the list, where a record can appear under several paragraphs. */
  id: string;
  paragraph: AnnexParagraph;
  record: Stored;
  ticked: boolean;
}

export interface Fill {
  paragraph: AnnexParagraph;
  body: string;
  sources: Stored[];
  leftOut: string[];
}

export const canFill = (key: string) => Object.hasOwn(WRITERS, key);

export const allMaterial = (store: Store) => FILLED_FROM.flatMap((kind): readonly Stored[] => store.list(kind));

/** The real mission comes before the sample's. */
function missionIn(records: readonly Stored[]) {
  const missions = records.filter((record) => record.kind === 'mission');
  return missions.find((mission) => !mission.sample) ?? missions[0];
}

/** What could go into one paragraph, or into every one. The user's last choice for each is kept. */
export function candidatesFor(annex: Annex, records: readonly Stored[], only?: string): Candidate[] {
  const mission = missionIn(records);
  const areaId = detailsOf(annex).areaId ?? mission?.areaId;
  const isCurrent = (record: Stored) => {
    if (record.kind === 'mission') return record === mission;
    if (record.kind === 'objective') return record.missionId === mission?.id;
    return record.kind !== 'overlay' || record.id === areaId;
  };
  return paragraphsOf(annex).flatMap((paragraph) => {
    const writer = WRITERS[paragraph.key];
    if (!writer || (only && paragraph.key !== only)) return [];
    const section = sectionOf(annex, paragraph.key);
    const cited = new Set(section.sources.map((source) => source.id));
    const leftOut = new Set(section.leftOut);
    return records.filter(writer.takes).map((record) => {
      const usual = isCurrent(record) && !writer.optional?.(record);
      const chosenBefore = record.kind === 'contact' && cited.has(record.id);
      const ticked = (usual || chosenBefore) && !leftOut.has(record.id);
      return { id: `${paragraph.key}/${record.id}`, paragraph, record, ticked };
    });
  });
}

interface Reading {
  /** The store, or a transaction that holds records not yet committed. */
  from: { get<K extends Kind>(kind: K, id: string): Stored<K> | undefined };
  /** Those that `candidatesFor` was given. */
  records: readonly Stored[];
  /** Whether a record's text may be used at all, whether chosen or linked to. */
  allows(record: Stored): boolean;
}

function write(writer: Writer, chosen: Stored[], { from, records, allows }: Reading) {
  const sources = new Map(chosen.map((record) => [record.id, record]));
  const mission = missionIn(records);
  function linked<K extends Kind>(kind: K, id: string | null) {
    const record = (id ? from.get(kind, id) : undefined) as Stored | undefined;
    if (!record || record.deleted || !allows(record)) return undefined;
    sources.set(record.id, record);
    return record as unknown as Stored<K>;
  }
  const material: Material = {
    chosen: <K extends Kind>(kind: K) => chosen.filter((record) => record.kind === kind) as unknown as Stored<K>[],
    linked,
    team: () => (mission?.team && linked('mission', mission.id)?.team) || 'Civil Affairs team',
  };
  return { body: joinTexts(writer.write(material)), sources: [...sources.values()] };
}

/**
 * The paragraphs that hold nothing but a fill's text, less those that cite a record which `usable` is false for or this
 * device never had, such as a teammate's private one: their text could not be written again here.
 */
export function rewritable(store: Store, annex: Annex, usable: (record: Stored) => boolean, only?: string) {
  const isKnown = (source: Source) => {
    const record = store.find(source);
    return record ? record.deleted || usable(record) : source.sample || hasChanged(store, source);
  };
  return paragraphsOf(annex).filter(({ key }) => {
    const { body, sources } = sectionOf(annex, key);
    return (!only || key === only) && body !== '' && !isTyped(store, annex, key) && sources.every(isKnown);
  });
}

/**
 * The text for each paragraph that has a ticked record. Those of `rewritable` that have none are emptied, or the annex would
 * go on stating what has been deleted. Nothing is saved yet.
 */
export function composeFills(
  candidates: readonly Candidate[],
  reading: Reading,
  rewritable: readonly AnnexParagraph[] = [],
): Fill[] {
  return [...new Set([...candidates.map((candidate) => candidate.paragraph), ...rewritable])].flatMap((paragraph) => {
    const writer = WRITERS[paragraph.key];
    const own = candidates.filter((candidate) => candidate.paragraph === paragraph);
    const chosen = own.filter(({ ticked, record }) => ticked && reading.allows(record)).map(({ record }) => record);
    if (!writer || (chosen.length === 0 && !rewritable.includes(paragraph))) return [];
    const { body, sources } = chosen.length > 0 ? write(writer, chosen, reading) : { body: '', sources: [] };
    if (body.length > SECTION_LIMIT || sources.length > SOURCE_LIMIT) {
      throw new UserError(`That is too much for one paragraph. Tick fewer records under ${paragraph.name}.`);
    }
    const unticked = own.filter(({ ticked, record }) => !ticked && !writer.optional?.(record));
    return [{ paragraph, body, sources, leftOut: unticked.slice(0, SOURCE_LIMIT).map(({ record }) => record.id) }];
  });
}

export const hasDraft = (store: Store, annexId: string, key: string) =>
  store.rows(draftTable).has(draftKey('document', annexId, key));

/** Whether writing the paragraph again would lose something that a person wrote. */
export function isTyped(store: Store, annex: Annex, key: string): boolean {
  const { body, filled } = sectionOf(annex, key);
  return (body !== '' && !filled) || hasDraft(store, annex.id, key);
}

/** What becomes of a paragraph that holds typed text. */
export type WhenTyped = 'keep' | 'append' | 'replace';

/** Returns how many paragraphs were written. */
export function applyFills(tx: Transaction, annexId: string, fills: readonly Fill[], whenTyped: WhenTyped): number {
  const annex = draftDocument(tx, annexId);
  const sections: Annex['sections'] = {};
  for (const { paragraph, body, leftOut, ...fill } of fills) {
    const { key } = paragraph;
    const now = sectionOf(annex, key);
    const sources = fill.sources.map(sourceOf);
    if (!isTyped(tx.store, annex, key) || whenTyped === 'replace') {
      sections[key] = { ...now, body, ...writtenFrom(tx.store, sources, now), leftOut, filled: true };
      tx.remove(draftTable, draftKey('document', annexId, key));
    } else if (whenTyped === 'append') {
      const all = distinctSources([...sources, ...now.sources]);
      const added = body.split('\n\n').filter((passage) => !now.body.includes(passage));
      sections[key] = {
        ...now,
        body: joinTexts([now.body, ...added]),
        ...writtenFrom(tx.store, all, now),
        leftOut,
        filled: false,
      };
    }
  }
  tx.update('document', annexId, { sections });
  return Object.keys(sections).length;
}
