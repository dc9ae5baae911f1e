import { deepEqual } from 'fast-equals';
import type { Stored } from '../../records/catalog';
import type { Store } from '../../store/store';
import { count } from '../../text';
import { ANNEX_FORMATS } from '../records';
import { drawnFrom, hasChanged, highestMarking, sectionOf, sourceOf } from '../sections';
import { isWritten, standingText } from './build';
import { hasDraft } from './fill';
import { type AnnexParagraph, detailsOf, findParagraph, PARAGRAPHS, paragraphsOf } from './paragraphs';
import { sketchRecords } from './sketch';

type Annex = Stored<'document'>;

export interface Problem {
  title: string;
  detail: string;
  /** The key of the paragraph to open. Without one, it is mended in the annex's details. */
  section?: string;
}

function missingDetails(annex: Annex): string[] {
  const details = detailsOf(annex);
  const { separate, signer } = details;
  const controlled = highestMarking(annex) === 'CUI';
  const missing = {
    'order number': !details.orderNumber,
    'issuing headquarters': !details.headquarters,
    'place of issue': separate && !details.place,
    'date and time of signature': separate && !details.signedAt,
    'commander’s name and rank': signer !== 'representative' && !(details.commanderName && details.commanderRank),
    'name of the person who signs': signer !== 'commander' && !details.signerName,
    distribution: separate && !details.distribution,
    'CUI designation': controlled && !(details.controlledBy && details.cuiCategories && details.pointOfContact),
  };
  return Object.entries(missing).flatMap(([name, absent]) => (absent ? [name] : []));
}

/** What a reviewer would send back. None of it stops an export. */
export function checkAnnex(store: Store, annex: Annex): Problem[] {
  const problems: Problem[] = [];
  const missing = missingDetails(annex);
  if (missing.length > 0) problems.push({ title: 'Heading and ending', detail: `Missing: ${missing.join(', ')}.` });

  for (const paragraph of paragraphsOf(annex)) {
    const add = (detail: string) => problems.push({ title: paragraph.name, detail, section: paragraph.key });
    const { sources } = sectionOf(annex, paragraph.key);
    const changed = sources.filter((source) => hasChanged(store, source)).length;
    if (paragraph.required && !isWritten(annex, paragraph)) add('Required, and still empty.');
    if (changed > 0) add(`${count(changed, 'source')} changed after this was written.`);
    if (hasDraft(store, annex.id, paragraph.key)) add('Has unsaved text, which will not print.');
    if (!annex.sample && sources.some((source) => source.sample)) add('Written from fictional sample records.');
  }

  const other = detailsOf(annex).format === 'fm' ? 'atp' : 'fm';
  for (const { key, name } of PARAGRAPHS[other]) {
    if (!sectionOf(annex, key).body || findParagraph(annex, key)) continue;
    problems.push({ title: name, detail: `Has text, but prints only in the ${ANNEX_FORMATS[other]} format.` });
  }

  const { area, pins, missing: undrawn } = sketchRecords(store, detailsOf(annex));
  if (undrawn > 0) {
    const detail = `Leaves out ${count(undrawn, 'chosen record')}: deleted, not shared or without a position.`;
    problems.push({ title: 'Sketch', detail });
  }
  if (annex.whenFinal && !deepEqual(annex.whenFinal.drawn, drawnFrom(store, annex).map(sourceOf))) {
    problems.push({ title: 'Sketch', detail: 'Its records are not as they were when the annex was marked final.' });
  }
  if (!annex.sample && (area?.sample || pins.some(({ record }) => record.sample))) {
    problems.push({ title: 'Sketch', detail: 'Drawn from fictional sample records.' });
  }
  return problems;
}

export type ParagraphState = 'empty' | 'partly' | 'written' | 'changed';

/** How far each paragraph has come, for the outline. */
export function paragraphStates(store: Store, annex: Annex) {
  const hasText = (of: AnnexParagraph) => Boolean(sectionOf(annex, of.key).body || standingText(annex, of));
  const complete = (of: AnnexParagraph): boolean =>
    of.children.length > 0 ? of.children.every(complete) : hasText(of);
  function stateOf(of: AnnexParagraph): ParagraphState {
    if (sectionOf(annex, of.key).sources.some((source) => hasChanged(store, source))) return 'changed';
    if (complete(of) && (isWritten(annex, of) || !(of.required || of.refersTo))) return 'written';
    if (of.refersTo && sectionOf(annex, of.refersTo).body) return 'written';
    return isWritten(annex, of) ? 'partly' : 'empty';
  }
  return paragraphsOf(annex).map((paragraph) => ({ paragraph, state: stateOf(paragraph) }));
}
