import * as v from 'valibot';
import { UserError } from '../errors';
import type { Stored } from '../records/catalog';
import { LINE_LIMIT } from '../records/fields';
import type { Store } from '../store/store';
import { type CreateOptions, IS_FINAL, type Transaction } from '../store/transaction';
import { annexTitle, findParagraph } from './annex/paragraphs';
import { cite, writtenFrom } from './quoting';
import { type AnnexDetails, annexDetails, type Section } from './records';
import { distinctSources, joinTexts, sectionOf } from './sections';

export interface NewSection {
  heading?: string;
  body: string;
  sources?: readonly Stored[];
}

/** Creates a note or report of titled sections, private unless the options say otherwise. Returns its id. */
export function createDocument(
  tx: Transaction,
  { form, title, sections }: { form: 'note' | 'report'; title: string; sections: readonly NewSection[] },
  options?: CreateOptions,
): string {
  const keyed = sections.map(({ heading, body, sources = [] }, order) => [
    `s${order}`,
    { heading, body, order, ...writtenFrom(tx.store, cite(tx.store, sources)) },
  ]);
  const fitted = title.trim().slice(0, LINE_LIMIT);
  return tx.create('document', { form, title: fitted, sections: Object.fromEntries(keyed) }, options);
}

export function saveNote(tx: Transaction, note: { title: string; text: string; sources?: readonly Stored[] }): string {
  const sections = [{ body: note.text, sources: note.sources }];
  return createDocument(tx, { form: 'note', title: note.title.trim() || 'Note', sections });
}

/** A new annex's details, as far as the real mission gives them. */
export function startingDetails(store: Store): AnnexDetails {
  const mission = store.list('mission').find(({ sample }) => !sample);
  return v.parse(annexDetails, { headquarters: mission?.supportedUnit.slice(0, 120), zone: mission?.zone });
}

export function createAnnex(tx: Transaction, annex = startingDetails(tx.store), options?: CreateOptions): string {
  return tx.create('document', { form: 'annexK', title: annexTitle(annex), annex }, options);
}

/** The annexes that this user can add to, the latest first. The sample is left out: removing it would lose the text. */
export const openAnnexes = (store: Store) =>
  store.list('document').filter((d) => d.form === 'annexK' && d.status === 'draft' && !d.sample && store.mayEdit(d));

export function draftDocument(tx: Transaction, id: string): Stored<'document'> {
  const document = tx.get('document', id);
  if (!document) throw new UserError('This document no longer exists.');
  if (document.status === 'final') throw new UserError(IS_FINAL);
  return document;
}

export function changeSection(tx: Transaction, id: string, key: string, change: (now: Section) => Partial<Section>) {
  const now = sectionOf(draftDocument(tx, id), key);
  tx.update('document', id, { sections: { [key]: { ...now, ...change(now) } } });
}

interface Addition {
  /** By default the latest open annex, or a new one. */
  documentId?: string;
  /** The paragraph's key. */
  section: string;
  text: string;
  sources?: readonly Stored[];
}

/** Adds text after what an annex paragraph already says. Returns the annex's id. */
export function appendToAnnex(tx: Transaction, { documentId, section, text, sources = [] }: Addition): string {
  const id = documentId ?? openAnnexes(tx.store)[0]?.id ?? createAnnex(tx);
  if (!findParagraph(draftDocument(tx, id), section)) throw new UserError('This annex has no such paragraph.');
  changeSection(tx, id, section, (now) => ({
    body: joinTexts([now.body, text.trim()]),
    // The older citation stays, since the older text still rests on it.
    ...writtenFrom(tx.store, distinctSources([...cite(tx.store, sources), ...now.sources]), now),
    filled: false,
  }));
  return id;
}
