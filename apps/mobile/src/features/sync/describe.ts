import { formatDate, formatDateTime } from '@ca/core/dates';
import { findParagraph } from '@ca/core/documents/annex/paragraphs';
import { ANNEX_FORMATS, DOCUMENT_STATUSES, SIGNERS } from '@ca/core/documents/records';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { OVERLAY_COLOURS } from '@ca/core/map/legend';
import { isKind, KINDS, titleOf, typeOf } from '@ca/core/records/catalog';
import { RATINGS } from '@ca/core/records/contact';
import { ENGAGEMENT_STATUSES, ENGAGEMENT_TYPES } from '@ca/core/records/engagement';
import { type Position, position } from '@ca/core/records/fields';
import { ACCURACY, ASCOPE, PMESII, RELIABILITY } from '@ca/core/records/finding';
import { ORGANISATION_KINDS } from '@ca/core/records/organisation';
import { SHAPES } from '@ca/core/records/overlay';
import { PROMISE_STATUSES, SIDES } from '@ca/core/records/promise';
import { TASK_LEVELS, TASK_STATUSES } from '@ca/core/records/task';
import { CONDITIONS, photo } from '@ca/core/sites/records';
import { SITE_TYPES } from '@ca/core/sites/templates';
import type { Store } from '@ca/core/store/store';
import { type Listed, recordWith } from '@ca/core/sync/conflicts';
import { count, joinPresent } from '@ca/core/text';
import * as v from 'valibot';

export const REASONS = {
  lost: { label: 'Overwritten', text: 'Two edits were made without seeing each other, and the later one stands.' },
  final: { label: 'Not in the final', text: 'The document was marked final without this version.' },
  rejected: { label: 'Rejected', text: 'The team did not accept this change, so it was undone.' },
  removed: { label: 'Not kept', text: 'The record was taken away or replaced before the team had this change.' },
} as const;

export function conflictTitle(store: Store, conflict: Listed): string {
  const type = typeOf(conflict.kind);
  const record = store.find(conflict);
  if (record) return titleOf(record);
  const fields = recordWith(store, conflict);
  return fields ? type.title(fields) : type.noun;
}

/** The paragraph's name, when the conflict is in one paragraph of a document. */
export function paragraphName(store: Store, { kind, id, part }: Listed): string | undefined {
  const [field, key] = part.split(/\.(.*)/);
  const doc = kind === 'document' && field === 'sections' ? store.get(kind, id) : undefined;
  if (!doc || !key) return undefined;
  return doc.annex ? findParagraph(doc, key)?.name : doc.sections[key]?.heading || undefined;
}

/** Fields that the app keeps for itself, which mean nothing to a reader. */
export const UNSHOWN = new Set(['final', 'adopted', 'whenFinal', 'fromPrivate', 'filled']);

const LABELS: Record<string, string> = {
  asOf: 'As of',
  coords: 'Points',
  dueOn: 'Due',
  level: 'Priority',
  rating: 'Relationship',
  side: 'Who delivers',
  deleted: 'In the trash',
  pmesii: 'PMESII-PT',
  ascope: 'ASCOPE',
  objectiveIds: 'Supported objectives',
  startAt: 'Date and time',
};

/** `otherNames` reads "Other names", and `contactIds` "Contacts". */
export function fieldLabel(field: string): string {
  const words = field.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** The words for stored choices. Kinds that share a field's name share no key with another meaning. */
const CHOICES: Record<string, Record<string, string>> = {
  accuracy: ACCURACY,
  ascope: ASCOPE,
  colour: OVERLAY_COLOURS,
  condition: CONDITIONS,
  format: ANNEX_FORMATS,
  level: TASK_LEVELS,
  organisationKind: ORGANISATION_KINDS,
  pmesii: PMESII,
  rating: Object.fromEntries(RATINGS.map((word, place) => [place + 1, `${place + 1} ${word}`])),
  reliability: RELIABILITY,
  shape: SHAPES,
  side: SIDES,
  signer: SIGNERS,
  status: { ...DOCUMENT_STATUSES, ...ENGAGEMENT_STATUSES, ...PROMISE_STATUSES, ...TASK_STATUSES },
  template: SITE_TYPES,
  type: { ...ENGAGEMENT_TYPES, ...SITE_TYPES },
};

const LISTED_POINTS = 12;

function describePoints(points: Position[]): string {
  const more = points.length - LISTED_POINTS;
  return joinPresent(
    [...points.slice(0, LISTED_POINTS).map(formatMgrs), more > 0 && `and ${count(more, 'more point')}`],
    '\n',
  );
}

const PEOPLE = ['ownerId', 'assigneeId', 'reviewerId'];

function titleById(store: Store, id: string, kinds = KINDS): string {
  const [record] = kinds.flatMap((kind) => store.find({ kind, id }) ?? []);
  return record ? titleOf(record) : 'Not on this device';
}

/** Any field of any record in words, with names in place of ids. */
export function describeValue(store: Store, nameOf: (userId: string) => string, field: string, value: unknown): string {
  const describe = (inner: string, each: unknown) => describeValue(store, nameOf, inner, each);
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'position' && v.is(position, value)) return formatMgrs(value);
  if (['coords', 'holes'].includes(field) && v.is(v.array(position), value)) return describePoints(value);
  if (field === 'photos' && v.is(photo, value)) return value.caption || 'Photo with no caption';
  if (Array.isArray(value)) return value.map((each) => describe(field, each)).join(', ');
  if (typeof value === 'object') {
    const { kind, id } = value as Record<string, unknown>;
    if (typeof kind === 'string' && isKind(kind) && typeof id === 'string') return titleById(store, id, [kind]);
    const lines = Object.entries(value).map(([inner, each]) => [fieldLabel(inner), describe(inner, each)]);
    return lines.flatMap(([label, text]) => (text ? `${label}: ${text}` : [])).join('\n');
  }
  const text = String(value);
  const words = Object.hasOwn(CHOICES, field) ? CHOICES[field] : undefined;
  if (words && Object.hasOwn(words, text)) return words[text] as string;
  if (PEOPLE.includes(field)) return nameOf(text);
  if (/Ids?$/.test(field)) return titleById(store, text);
  if (!/^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/.test(text) || !new Date(text).toJSON()?.startsWith(text.slice(0, 10)))
    return text;
  return text.includes('T') ? formatDateTime(text) : formatDate(text);
}
