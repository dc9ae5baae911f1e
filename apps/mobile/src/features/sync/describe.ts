import { formatDate, formatDateTime } from '@ca/core/dates';
import { isKind, KINDS, titleOf, typeOf } from '@ca/core/records/catalog';
import type { Store } from '@ca/core/store/store';
import { type Listed, recordWith } from '@ca/core/sync/conflicts';

export const REASONS = {
  lost: { label: 'Overwritten', text: 'Two edits were made without seeing each other, and the later one stands.' },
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

const LABELS: Record<string, string> = {
  deleted: 'In the trash',
  pmesii: 'PMESII-PT',
  ascope: 'ASCOPE',
  objectiveIds: 'Supported objectives',
  startAt: 'Date and time',
};

/** `dueOn` reads "Due on", and `contactIds` "Contacts". */
export function fieldLabel(field: string): string {
  const words = field.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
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
  if (Array.isArray(value)) return value.map((each) => describe(field, each)).join(', ');
  if (typeof value === 'object') {
    const { kind, id } = value as Record<string, unknown>;
    if (typeof kind === 'string' && isKind(kind) && typeof id === 'string') return titleById(store, id, [kind]);
    const lines = Object.entries(value).map(([inner, each]) => [fieldLabel(inner), describe(inner, each)]);
    return lines.flatMap(([label, text]) => (text ? `${label}: ${text}` : [])).join('\n');
  }
  const text = String(value);
  if (PEOPLE.includes(field)) return nameOf(text);
  if (/Ids?$/.test(field)) return titleById(store, text);
  if (!/^\d{4}-\d\d-\d\d(T[\d:.]+Z)?$/.test(text) || !new Date(text).toJSON()?.startsWith(text.slice(0, 10)))
    return text;
  return text.includes('T') ? formatDateTime(text) : formatDate(text);
}
