import type { Stored } from '../records/catalog';
import type { Store } from '../store/store';
import { joinPresent } from '../text';
import { annexParts } from './annex/build';
import { isPassage, parseBody } from './body';
import { type Block, type DocumentModel, heading, paragraph, title } from './model';
import { MARKINGS } from './records';
import { highestMarking, holdsSample, orderedSections } from './sections';

export const SAMPLE_NOTICE = 'CONTAINS FICTIONAL SAMPLE DATA';

/** A section's text as plain paragraphs, bullets and tables. */
export function bodyBlocks(body: string): Block[] {
  return parseBody(body).flatMap((part): Block[] => {
    if (!isPassage(part)) return [part];
    const bullets = part.items.map((item) => `• ${item}`).join('\n');
    return [paragraph(joinPresent([part.text, bullets], '\n'))];
  });
}

function titledSections(document: Stored<'document'>): Block[] {
  const sections = orderedSections(document).flatMap((section) => [
    ...(section.heading ? [heading(section.heading)] : []),
    ...bodyBlocks(section.body || 'None.'),
  ]);
  return [title(document.title), ...sections];
}

/** Any stored document, ready to preview or export. */
export function modelOf(store: Store, document: Stored<'document'>): DocumentModel {
  const parts =
    document.form === 'annexK'
      ? annexParts(store, document)
      : [{ blocks: titledSections(document), runningTitle: document.title }];
  const draft = document.status === 'draft' && document.form !== 'note';
  return {
    title: document.title,
    marking: MARKINGS[highestMarking(document)],
    notice: joinPresent([draft && 'DRAFT', holdsSample(store, document) && SAMPLE_NOTICE], ' – '),
    parts,
  };
}
