import { joinPresent } from '../text';

/** A paragraph, a glossary term, or one piece of a long paragraph. */
export interface Passage {
  /** Its publication's id and its place there. Opens the `passage` screen. */
  id: string;
  /** "FM 3-57", or the title of a publication that has no number. */
  pub: string;
  /** The year of its edition. Paragraph numbers change from one to the next. */
  year?: number;
  /** "2-54". A glossary entry has its term; unnumbered text has its page or heading. */
  para: string;
  /** The headings above it, outermost first. */
  heading: string;
  text: string;
  /** The page of a PDF on which it starts. */
  page?: number;
  /** An entry of the primer: our own words about the paragraph that `pub` and `para` name. */
  summary?: true;
}

export const HEADING_SEPARATOR = ' › ';

export const ownHeading = (heading: string) => heading.split(HEADING_SEPARATOR).at(-1) ?? '';

/** A glossary's entry, which opens with its term. */
export const isEntry = ({ para, text }: Passage) => text[para.length] === ':' && text.startsWith(para);

export function citation({ pub, para, summary }: Pick<Passage, 'pub' | 'para' | 'summary'>): string {
  return (summary ? 'Summary of ' : '') + joinPresent([pub, para], ', ');
}

export const passageId = (publicationId: string, place: number | string) => `${publicationId}.${place}`;

export const publicationIdOf = (id: string) => id.slice(0, id.lastIndexOf('.'));

export const PRIMER_ID = 'primer';
