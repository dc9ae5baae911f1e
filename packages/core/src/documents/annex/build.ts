import { dateTimeGroup, zoneName } from '../../dates';
import type { Stored } from '../../records/catalog';
import type { Store } from '../../store/store';
import { joinPresent } from '../../text';
import { type Block, type Part, paragraph, type Span } from '../model';
import { type AnnexDetails, ORDER_TYPES } from '../records';
import { highestMarking, sectionOf } from '../sections';
import { type AnnexParagraph, detailsOf, findParagraph, paragraphsOf, TEMPLATES, withDescendants } from './paragraphs';
import { sketchBlocks } from './sketch';
import { labelSpans, subparagraphs } from './subparagraphs';

type Annex = Stored<'document'>;

const bold = (text: string): Span => ({ text, bold: true });
const lines = (...texts: (string | false | null)[]) => joinPresent(texts, '\n');

export const isWritten = (annex: Annex, of: AnnexParagraph) =>
  withDescendants(of).some(({ key }) => sectionOf(annex, key).body);

function titleOf(details: AnnexDetails): string {
  const { subject, spellsOutOrder } = TEMPLATES[details.format];
  const { orderType, orderNumber, codeName, headquarters } = details;
  const order = spellsOutOrder ? ORDER_TYPES[orderType] : orderType;
  const name = joinPresent([`Annex K (${subject}) to ${order}`, orderNumber, codeName && `(${codeName})`], ' ');
  return `${joinPresent([name.toUpperCase(), headquarters], '—')} (U)`;
}

/** What an empty paragraph says, when that is more than "None." */
export function standingText(annex: Annex, { key, refersTo, otherwise }: AnnexParagraph): string | undefined {
  if (key === 'zone') return `${zoneName(detailsOf(annex).zone)}.`;
  const appendix = findParagraph(annex, refersTo);
  if (!appendix) return otherwise;
  if (!isWritten(annex, appendix)) return 'Omitted.';
  return `Refer to ${appendix.label} (${appendix.title}) to Annex K (Civil Affairs Operations).`;
}

function paragraphBlocks(store: Store, annex: Annex, of: AnnexParagraph): Block[] {
  const { key, level, area, label, title } = of;
  const details = detailsOf(annex);
  const section = sectionOf(annex, key);
  if (of.planOnly && details.orderType === 'OPORD' && !section.body) return [];
  // A list of untitled "None." would tell the reader nothing.
  const children = of.children.some((child) => !child.untitled || isWritten(annex, child)) ? of.children : [];
  const marking = section.body ? (section.marking ?? annex.marking) : 'U';
  const unnumbered = area === 'front' && level === 0;
  const heading = [
    { text: title, bold: level === 0, underline: true },
    { text: unnumbered ? ': ' : '. ', bold: level === 0 },
  ];
  // A bare "None." would not say of what.
  const opening = [...labelSpans(level, label, marking, level === 0), ...(of.untitled && section.body ? [] : heading)];
  const body = section.body || standingText(annex, of) || (children.length > 0 ? '' : 'None.');
  return [
    ...subparagraphs(body, { opening, level, marking, anchor: key, hasChildren: children.length > 0 }),
    ...(key === 'area' ? sketchBlocks(store, details, section.marking ?? annex.marking) : []),
    ...children.flatMap((child) => paragraphBlocks(store, annex, child)),
  ];
}

function headingBlock(details: AnnexDetails): Block[] {
  const { separate, copy, copies, headquarters, place, signedAt, zone, messageReference } = details;
  if (!separate) return [];
  // Blanks, because copies are often numbered by hand after printing.
  const copyLine = `Copy ${copy || '___'} of ${copies || '___'} copies`;
  const text = lines(copyLine, headquarters, place, signedAt && dateTimeGroup(signedAt, zone), messageReference);
  return [paragraph([bold(text)], { align: 'right' })];
}

function controlBlock(annex: Annex): Block[] {
  if (highestMarking(annex) !== 'CUI') return [];
  const details = detailsOf(annex);
  const text = lines(
    `Controlled by: ${details.controlledBy}`,
    `CUI categories: ${details.cuiCategories}`,
    `Limited dissemination control: ${details.disseminationControl}`,
    `Point of contact: ${details.pointOfContact}`,
  );
  return [paragraph(text)];
}

function endingBlock(annex: Annex, appendixes: AnnexParagraph[]): Block[] {
  const { separate, signer, commanderName, commanderRank, distribution, ...details } = detailsOf(annex);
  const roomToSign = '\n\n';
  const commander = lines(commanderName.toUpperCase(), commanderRank);
  const deputy = lines(details.signerName.toUpperCase(), details.signerPosition);
  const signature = signer === 'representative' ? `For the Commander\n${roomToSign}${deputy}` : roomToSign + commander;
  const attached = appendixes.map(
    (each) => `\n${each.label}–${each.title}${isWritten(annex, each) ? '' : ' (omitted)'}`,
  );
  const together = { keepWithNext: true };
  return [
    ...(separate ? [paragraph([bold('ACKNOWLEDGE:')], together)] : []),
    paragraph(signature, { ...together, signature: true }),
    ...(signer === 'staff' ? [paragraph([bold('OFFICIAL:'), { text: `\n${roomToSign}${deputy}` }], together)] : []),
    paragraph([bold(`${TEMPLATES[details.format].attachmentsLabel}:`), { text: attached.join('') }]),
    ...(separate ? [paragraph([bold('DISTRIBUTION:'), { text: distribution && `\n${distribution}` }])] : []),
  ];
}

function appendixPart(annex: Annex, { key, label, title }: AnnexParagraph, index: number): Part {
  const name = `${`${label} (${title}) to`.toUpperCase()} ${titleOf(detailsOf(annex))}`;
  const section = sectionOf(annex, key);
  const marking = section.marking ?? annex.marking;
  const body = subparagraphs(section.body, { level: -1, marking, anchor: key, hasChildren: false });
  const caption = paragraph([bold(`Table K-${index + 1}-1. (${marking}) ${title}`)], { keepWithNext: true });
  return {
    runningTitle: name,
    pagePrefix: `K-${index + 1}-`,
    blocks: [paragraph([bold(name)], { anchor: key }), ...(body[0]?.type === 'table' ? [caption] : []), ...body],
  };
}

/** The annex and each appendix that has been written. */
export function annexParts(store: Store, annex: Annex): Part[] {
  const details = detailsOf(annex);
  const top = paragraphsOf(annex).filter((each) => each.level === 0);
  const appendixes = top.filter((each) => each.area === 'appendixes');
  const blocks = [
    ...headingBlock(details),
    ...controlBlock(annex),
    paragraph([bold(titleOf(details))]),
    ...top.flatMap((each) => (each.area === 'appendixes' ? [] : paragraphBlocks(store, annex, each))),
    ...endingBlock(annex, appendixes),
  ];
  return [
    { blocks, runningTitle: titleOf(details), pagePrefix: 'K-' },
    ...appendixes.flatMap((each, index) => (isWritten(annex, each) ? [appendixPart(annex, each, index)] : [])),
  ];
}
