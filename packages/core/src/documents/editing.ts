import * as v from 'valibot';
import type { Stored } from '../records/catalog';
import { id, required } from '../records/fields';
import type { Opened } from '../store/actions';
import type { Parts } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { covers, pointwiseMax, winner } from '../sync/version';
import { changeSection, createAnnex, draftDocument } from './actions';
import { annexTitle } from './annex/paragraphs';
import { type AnnexDetails, annexDetails, type Marking, type Section, section } from './records';
import { EMPTY_SECTION, hasChanged, orderedSections, sectionOf } from './sections';

// What each of the three editors holds, and the action that saves it.

const partOf = (key: string) => `sections.${key}`;

/** The heads that one editor needs. Its draft is rewritten at each keystroke, so it must not hold the whole annex. */
export function baseFor(store: Store, documentId: string, key?: string): Parts {
  const parts = Object.entries(store.baseOf('document', documentId) ?? {});
  return Object.fromEntries(
    parts.filter(([part]) => part === 'main' || part === 'marking' || (key && part === partOf(key))),
  );
}

const sectionIn = (base: Parts | undefined, key: string): Section =>
  v.parse(section, winner(base?.[partOf(key)])?.body ?? {});

export const paragraphForm = v.pick(section, ['body', 'marking']);
export type ParagraphValues = v.InferOutput<typeof paragraphForm>;

function edited(before: Section, typed: Partial<Section> & { body: string }): Section {
  const body = typed.body.trim();
  return { ...before, ...typed, filled: before.filled && body === before.body, sources: body ? before.sources : [] };
}

/** Whether another device has written the paragraph since `base`. Saving over that is a conflict, which keeps both texts. */
function writtenElsewhere(tx: Transaction, documentId: string, key: string, base: Parts | undefined): boolean {
  if (!base) return false;
  const vectorOf = (parts: Parts | undefined) => pointwiseMax((parts?.[partOf(key)] ?? []).map(({ vv }) => vv));
  const { [tx.identity.device]: _, ...others } = vectorOf(tx.store.baseOf('document', documentId));
  return !covers(vectorOf(base), others);
}

export function saveParagraph(tx: Transaction, documentId: string, key: string, typed: ParagraphValues, base?: Parts) {
  const now = sectionOf(draftDocument(tx, documentId), key);
  const opened = base ? sectionIn(base, key) : now;
  if (now.body.startsWith(opened.body) && !writtenElsewhere(tx, documentId, key, base)) {
    // Text that this device appended while the editor was open, such as the assistant's, stays after what was typed.
    const appended = now.body.slice(opened.body.length);
    const body = typed.body.trim() + (appended && !opened.body ? '\n\n' : '') + appended;
    const marking = typed.marking === opened.marking ? now.marking : typed.marking;
    tx.update('document', documentId, { sections: { [key]: edited(now, { body, marking }) } });
  } else {
    tx.update('document', documentId, { sections: { [key]: edited(opened, typed) } }, base);
  }
}

/** The user has read the changed sources and stands by the text. */
export function acceptSources(tx: Transaction, documentId: string, key: string): void {
  changeSection(tx, documentId, key, ({ sources }) => ({
    sources: sources.flatMap((source) => {
      const record = tx.store.find(source);
      if (record) return { ...source, updatedAt: record.updatedAt };
      return hasChanged(tx.store, source) && !source.sample ? [] : source;
    }),
  }));
}

export type DetailsValues = AnnexDetails & { marking: Marking; shared: boolean };

export function saveDetails(tx: Transaction, { marking, shared, ...typed }: DetailsValues, opened?: Opened): string {
  const annex = v.parse(annexDetails, typed);
  const documentId = opened ? draftDocument(tx, opened.id).id : createAnnex(tx, annex, { shared });
  tx.update('document', documentId, { annex, marking, title: annexTitle(annex) }, opened?.base);
  if (shared !== opened?.shared) tx.setShared('document', documentId, shared);
  return documentId;
}

export const titledForm = v.object({
  title: required('Enter a title'),
  sections: v.array(v.object({ key: id, ...v.pick(section, ['heading', 'body']).entries })),
});
export type TitledValues = v.InferOutput<typeof titledForm> & { marking: Marking; shared: boolean };

export const titledValues = (of: Stored<'document'>): TitledValues => ({
  title: of.title,
  marking: of.marking,
  shared: of.shared,
  sections: orderedSections(of).map(({ key, heading, body }) => ({ key, heading, body })),
});

/** Saves a note or report. Without `opened` it is a new note. Returns its id. */
export function saveTitled(tx: Transaction, { title, marking, shared, ...typed }: TitledValues, opened?: Opened) {
  const documentId = opened
    ? draftDocument(tx, opened.id).id
    : tx.create('document', { form: 'note', title }, { shared });
  const base = opened?.base;
  const known = Object.keys(base ?? {}).flatMap(
    (part) => (part.startsWith(partOf('')) ? part.split('.')[1] : []) ?? [],
  );
  const kept = new Set(typed.sections.map(({ key }) => key));
  const sections: Record<string, Section> = Object.fromEntries(
    known
      .filter((key) => !kept.has(key))
      .map((key) => [key, { ...EMPTY_SECTION, fromPrivate: sectionIn(base, key).fromPrivate }]),
  );
  const listed = typed.sections.map((each) => ({ ...each, before: sectionIn(base, each.key) }));
  // The old numbers are dealt out again, since renumbering a section would conflict with a teammate's edit of it.
  const places = listed.flatMap(({ key, before }) => (base?.[partOf(key)] ? before.order : [])).sort((a, b) => a - b);
  let order = -1;
  for (const [index, { key, heading, body, before }] of listed.entries()) {
    order = Math.max(order + 1, places[index] ?? 0);
    sections[key] = edited(before, { heading, body, order });
  }
  tx.update('document', documentId, { title, marking, sections }, base);
  if (shared !== opened?.shared) tx.setShared('document', documentId, shared);
  return documentId;
}
