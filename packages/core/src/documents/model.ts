import type { Position } from '../records/fields';

/** What a document says and how it is arranged. The preview, PDF, Word and plain text are all made from this. */
export interface DocumentModel {
  /** Names the file. It is printed only where a block says it. */
  title: string;
  /** The banner at the top and bottom of every page, such as UNCLASSIFIED. */
  marking?: string;
  /** A line under the top banner of every page, such as DRAFT. */
  notice?: string;
  parts: Part[];
}

/** Starts on a new page, numbered 1. */
export interface Part {
  blocks: Block[];
  /** Repeated at the top of each page after its first. */
  runningTitle?: string;
  /** `K-` numbers the pages K-1, K-2. */
  pagePrefix?: string;
}

export type Block = Heading | Paragraph | Bullets | Table | Picture | Sketch;

export interface Heading {
  type: 'heading';
  text: string;
  /** The document's own title, larger than a section's heading. */
  main?: boolean;
}

export interface Span {
  text: string;
  bold?: boolean;
  underline?: boolean;
}

export type Align = 'left' | 'centre' | 'right';

export interface Paragraph {
  type: 'paragraph';
  /** A line break in it is kept. */
  text: string | Span[];
  /** Quarter-inch steps by which the first line is indented. Later lines return to the margin, as in an order. */
  level?: number;
  /** Every line starts at the middle of the page, as a signature block does. */
  signature?: boolean;
  align?: Align;
  /** It stays on the same page as the start of the next block. */
  keepWithNext?: boolean;
  /** The name by which the preview finds its page. */
  anchor?: string;
}

export interface Bullets {
  type: 'bullets';
  items: string[];
}

export interface Column {
  /** With no titles at all, the table has no header row. */
  title: string;
  /** Its share of the width, against the other columns'. 1 by default. */
  width?: number;
  align?: Align;
}

export interface Table {
  type: 'table';
  columns: Column[];
  rows: string[][];
}

export interface Picture {
  type: 'image';
  format: 'jpg' | 'png';
  bytes: Uint8Array;
  /** In pixels. It is scaled to fit the page. */
  width: number;
  height: number;
  caption?: string;
}

/** A north-up drawing of an area. Its pins are numbered from 1, in order. */
export interface Sketch {
  type: 'sketch';
  /** The boundary, then any holes. */
  rings: Position[][];
  pins: Position[];
  caption?: string;
}

export const title = (text: string): Heading => ({ type: 'heading', text, main: true });
export const heading = (text: string): Heading => ({ type: 'heading', text });

export function paragraph(text: Paragraph['text'], options?: Omit<Paragraph, 'type' | 'text'>): Paragraph {
  return { type: 'paragraph', text, ...options };
}

export function table(columns: (Column | string)[], rows: string[][]): Table {
  return { type: 'table', columns: columns.map((c) => (typeof c === 'string' ? { title: c } : c)), rows };
}

/** Labels beside their values. Those with no value are left out. */
export function facts(values: Record<string, string | null | undefined>): Table {
  const rows = Object.entries(values).flatMap(([label, value]) => (value ? [[label, value]] : []));
  return table([{ title: '' }, { title: '', width: 3 }], rows);
}

export const spansOf = ({ text }: Paragraph): Span[] => (typeof text === 'string' ? [{ text }] : text);
export const hasHeader = ({ columns }: Table) => columns.some((column) => column.title);
