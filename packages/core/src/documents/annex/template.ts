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

type Options = Omit<Outline, 'key' | 'title' | 'hint'>;

export const outline = (key: string, title: string, hint: string, options?: Options): Outline => ({
  key,
  title,
  hint,
  ...options,
});

export const group = (key: string, title: string, hint: string, children: Outline[], options?: Options) =>
  outline(key, title, hint, { children, ...options });

export const REQUIRED = { required: true };
