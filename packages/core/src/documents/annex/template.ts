import { SUBJECTS } from './subjects';

/** One paragraph of a format. Formats use the same key for the same subject, so its text carries over. */
export interface Outline {
  key: string;
  title: string;
  hint: string;
  children?: Outline[];
  /** The check before export lists it while it and all its subparagraphs are empty. */
  required?: boolean;
  /** What prints while it is empty, in place of "None." */
  otherwise?: string;
  /** The format gives it no heading, so the title appears in the editor only. */
  untitled?: boolean;
  /** Left out of an operation order, unless it has text. */
  planOnly?: boolean;
  /** The key of the appendix that it refers the reader to. */
  refersTo?: string;
}

export interface Template {
  /** Unnumbered paragraphs between the title and paragraph 1. */
  front: Outline[];
  body: Outline[];
  appendixes: Outline[];
  subject: string;
  attachmentsLabel: string;
  /** The title spells out "operation order". */
  spellsOutOrder: boolean;
}

/** A subject's paragraph, with whatever this format says differently. */
export const subject = (key: keyof typeof SUBJECTS, own?: Partial<Outline>): Outline => ({
  key,
  ...SUBJECTS[key],
  ...own,
});

type Entry = keyof typeof SUBJECTS | Outline;

export const outlines = (...entries: Entry[]) =>
  entries.map((entry) => (typeof entry === 'string' ? subject(entry) : entry));

export const group = (key: keyof typeof SUBJECTS, children: Entry[], own?: Partial<Outline>) =>
  subject(key, { children: outlines(...children), ...own });

// What both formats arrange alike.
export const CIVIL = group('civil', ['areas', 'structures', 'capabilities', 'organizations', 'people', 'events']);
export const APPENDIXES = outlines('matrix', 'prcPlan', 'cimPlan');
