import { HEADING_SEPARATOR, type Passage, PRIMER_ID, passageId } from '../passage';
import civilAffairs from './civil-affairs.json';
import planning from './planning.json';
import stability from './stability.json';

/** Summaries of single paragraphs. An entry's id comes from what it cites, so saved citations outlive new entries. */
export const PRIMER: readonly Passage[] = [civilAffairs, stability, planning].flatMap(({ topic, pub, year, entries }) =>
  entries.map(({ para, title, text }) => ({
    id: passageId(PRIMER_ID, `${pub.replace(' ', '')}_${para}`),
    pub,
    year,
    para,
    heading: topic + HEADING_SEPARATOR + title,
    text,
    summary: true as const,
  })),
);
