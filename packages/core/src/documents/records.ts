import * as v from 'valibot';
import { ZONE_LETTERS } from '../dates';
import { declareRecord } from '../records/declare';
import { id, instant, line, listOf, maybe, oneOf, prose, ref, refsTo, required } from '../records/fields';
import { PHOTO_LIMIT, photo } from '../sites/records';
import { joinPresent } from '../text';

export const DOCUMENT_FORMS = { annexK: 'Annex K', note: 'Note', report: 'Report' } as const;
export const DOCUMENT_STATUSES = { draft: 'Draft', final: 'Final' } as const;
export const ANNEX_FORMATS = { fm: 'FM 5-0', atp: 'ATP 3-57.60' } as const;
export const ORDER_TYPES = { OPORD: 'Operation Order', OPLAN: 'Operation Plan' } as const;
export const SIGNERS = { commander: 'Commander', representative: 'Representative', staff: 'Staff officer' } as const;

/** Banners by portion marking. There are no higher ones, because the app must not hold classified information. */
export const MARKINGS = { U: 'UNCLASSIFIED', CUI: 'CUI' } as const;
export type Marking = keyof typeof MARKINGS;

export const SECTION_LIMIT = 300_000;
export const SOURCE_LIMIT = 2000;
const PIN_LIMIT = 99;

/** A record that a section was written from, as it stood then. */
const source = v.object({ ...ref.entries, updatedAt: v.string(), sample: v.optional(v.boolean()) });
export type Source = v.InferOutput<typeof source>;

export const section = v.object({
  /** An annex takes its headings and their order from its template instead. */
  heading: line(),
  order: v.optional(v.number(), 0),
  body: line(SECTION_LIMIT),
  /** Null follows the document's marking. */
  marking: maybe(oneOf(MARKINGS)),
  sources: listOf(source, SOURCE_LIMIT),
  /** It was written from a private record. Never cleared, since the text may have been moved within the document. */
  fromPrivate: v.optional(v.boolean(), false),
  /** The body is just as "Fill from records" wrote it, so writing it again loses nothing. */
  filled: v.optional(v.boolean(), false),
  /** Records that the user unticked, which the next fill must not bring back. */
  leftOut: listOf(id, SOURCE_LIMIT),
});
export type Section = v.InferOutput<typeof section>;

const copyNumber = v.optional(v.pipe(v.string(), v.trim(), v.regex(/^\d{0,4}$/, 'Enter a whole number')), '');

/** An annex's heading and ending blocks. */
export const annexDetails = v.object({
  format: v.optional(oneOf(ANNEX_FORMATS), 'fm'),
  orderType: v.optional(oneOf(ORDER_TYPES), 'OPORD'),
  orderNumber: line(40),
  codeName: line(80),
  headquarters: line(120),
  zone: v.optional(v.picklist(ZONE_LETTERS), 'Z'),
  /** Only an annex issued apart from its order has the heading block, ACKNOWLEDGE and DISTRIBUTION. */
  separate: v.optional(v.boolean(), true),
  copy: copyNumber,
  copies: copyNumber,
  place: line(),
  signedAt: maybe(instant),
  messageReference: line(),
  commanderName: line(),
  commanderRank: line(),
  signer: v.optional(oneOf(SIGNERS), 'commander'),
  signerName: line(),
  signerPosition: line(),
  distribution: prose(),
  controlledBy: line(),
  cuiCategories: line(),
  disseminationControl: line(),
  pointOfContact: line(),
  /** The sketch of the area of operations is drawn when it has an area or a pin. */
  areaId: maybe(id),
  pins: listOf(ref, PIN_LIMIT),
});
export type AnnexDetails = v.InferOutput<typeof annexDetails>;

const document = declareRecord({
  noun: 'Document',
  shareable: true,
  schema: v.object({
    form: oneOf(DOCUMENT_FORMS),
    title: required('Enter a title'),
    status: v.optional(oneOf(DOCUMENT_STATUSES), 'draft'),
    /** The sections that it had when it was marked final, and the records that its sketch was drawn from. */
    whenFinal: maybe(v.object({ keys: v.array(id), drawn: listOf(source) })),
    marking: v.optional(oneOf(MARKINGS), 'U'),
    annex: maybe(annexDetails),
    /** A report's own copies, printed after its sections. */
    photos: listOf(photo, PHOTO_LIMIT),
    sections: v.optional(v.record(id, section), () => ({})),
  }),
  parts: { status: 'final', whenFinal: 'final', marking: 'marking' },
  safest: { marking: 'CUI' },
  keyed: 'sections',
  // A section added offline has no final version to lose to, so it waits unseen until the document is reopened.
  shown(d) {
    if (!d.whenFinal) return d;
    const sent = new Set(d.whenFinal.keys);
    const sections = Object.entries(d.sections).map(([key, each]) => [
      key,
      sent.has(key) ? each : v.parse(section, { fromPrivate: each.fromPrivate }),
    ]);
    return { ...d, sections: Object.fromEntries(sections) };
  },
  title: (d) => d.title,
  summary: (d) => joinPresent([DOCUMENT_FORMS[d.form], DOCUMENT_STATUSES[d.status], d.annex?.headquarters]),
  text: (d) => Object.values(d.sections).flatMap(({ heading, body }) => [heading, body]),
  links: (d) => [
    ...Object.values(d.sections).flatMap(({ sources }) => sources.map(({ kind, id }) => ({ kind, id }))),
    ...refsTo('overlay', d.annex?.areaId ?? null),
    ...(d.annex?.pins ?? []),
  ],
  files: (d) => d.photos.map((each) => each.id),
  sortKey: (d) => d.updatedAt,
  descending: true,
});

export const documentTypes = { document };
