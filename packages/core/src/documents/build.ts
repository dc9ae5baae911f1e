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
function bodyBlocks(body: string): Block[] {
  return parseBody(body).flatMap((part): Block[] => {
    if (!isPassage(part)) return [part];
    const { text, items } = part;
    const bullets: Block[] = items.length > 0 ? [{ type: 'bullets', items }] : [];
    return text ? [paragraph(text, { keepWithNext: items.length > 0 }), ...bullets] : bullets;
  });
}

/** The bytes of a document's photos, by file id. */
export type PhotoFiles = ReadonlyMap<string, Uint8Array>;

function titledSections(document: Stored<'document'>, files: PhotoFiles): Block[] {
  const sections = orderedSections(document).flatMap((section) => [
    ...(section.heading ? [heading(section.heading)] : []),
    ...bodyBlocks(section.body || 'None.'),
  ]);
  const photos = document.photos.map(({ id, width, height, caption }, index): Block => {
    const bytes = files.get(id);
    const label = joinPresent([`Photo ${index + 1}`, caption], '. ');
    return bytes
      ? { type: 'image', format: 'jpg', bytes, width, height, caption: label }
      : paragraph(`${label} (not on this device)`);
  });
  return [title(document.title), ...sections, ...photos];
}

/** Any stored document, ready to preview or export. */
export function modelOf(store: Store, document: Stored<'document'>, files: PhotoFiles = new Map()): DocumentModel {
  const parts =
    document.form === 'annexK'
      ? annexParts(store, document)
      : [{ blocks: titledSections(document, files), runningTitle: document.title }];
  const draft = document.status === 'draft' && document.form !== 'note';
  return {
    title: document.title,
    marking: MARKINGS[highestMarking(document)],
    notice: joinPresent([draft && 'DRAFT', holdsSample(store, document) && SAMPLE_NOTICE], ' – '),
    parts,
  };
}
