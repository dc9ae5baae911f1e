import * as v from 'valibot';
import type { Stored } from '../../records/catalog';
import { type AnnexDetails, annexDetails } from '../records';
import { ATP_3_57_60 } from './atp-3-57-60';
import { FM_5_0 } from './fm-5-0';
import type { Outline, Template } from './template';

export type Format = AnnexDetails['format'];

export const TEMPLATES: Record<Format, Template> = { fm: FM_5_0, atp: ATP_3_57_60 };

/** A template's paragraph, in its place. */
export interface AnnexParagraph extends Outline {
  area: 'front' | 'body' | 'appendixes';
  level: number;
  /** As printed before it: `(2)`. Empty for References and its neighbours. */
  label: string;
  /** As cited: `1f(2) Structures`. */
  name: string;
  children: AnnexParagraph[];
}

const letters = (index: number): string =>
  (index >= 26 ? letters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(97 + (index % 26));

/** Levels run 1., a., (1), (a), and then 1. and a. again, underlined. */
export function labelAt(level: number, index: number): string {
  const mark = level % 2 === 0 ? String(index + 1) : letters(index);
  return level === 2 || level === 3 ? `(${mark})` : `${mark}.`;
}

function place(outlines: Outline[], area: AnnexParagraph['area'], level = 0, parent = ''): AnnexParagraph[] {
  return outlines.map((outline, index) => {
    const top = { front: '', body: labelAt(0, index), appendixes: `Appendix ${index + 1}` }[area];
    const label = level === 0 ? top : labelAt(level, index);
    const number = area === 'front' ? '' : parent + label.replace('.', '');
    const children = place(outline.children ?? [], area, level + 1, number);
    return { ...outline, area, level, label, name: `${number} ${outline.title}`.trim(), children };
  });
}

export const withDescendants = (paragraph: AnnexParagraph): AnnexParagraph[] => [
  paragraph,
  ...paragraph.children.flatMap(withDescendants),
];

const flatten = (template: Template) =>
  (['front', 'body', 'appendixes'] as const).flatMap((area) => place(template[area], area).flatMap(withDescendants));

/** Every paragraph of each format, in reading order. */
export const PARAGRAPHS: Record<Format, AnnexParagraph[]> = { fm: flatten(FM_5_0), atp: flatten(ATP_3_57_60) };

const BLANK_DETAILS = v.parse(annexDetails, {});

export const detailsOf = (annex: Pick<Stored<'document'>, 'annex'> | undefined) => annex?.annex ?? BLANK_DETAILS;

/** With no annex, those of the default format. */
export const paragraphsOf = (annex?: Stored<'document'>) => PARAGRAPHS[detailsOf(annex).format];

export const findParagraph = (annex: Stored<'document'> | undefined, key: string | undefined) =>
  paragraphsOf(annex).find((paragraph) => paragraph.key === key);

export function annexTitle({ orderType, orderNumber, codeName }: AnnexDetails): string {
  if (!orderNumber && !codeName) return 'Annex K';
  return ['Annex K to', orderType, orderNumber, codeName && `(${codeName})`].filter(Boolean).join(' ');
}
