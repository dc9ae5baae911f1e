import { assistantTypes } from '../assistant/records';
import { documentTypes } from '../documents/records';
import { fitnessTypes } from '../fitness/records';
import { siteTypes } from '../sites/records';
import { studyTypes } from '../study/records';
import { contact } from './contact';
import type { Fields, Meta, RecordType } from './declare';
import { engagement } from './engagement';
import { finding } from './finding';
import { mission, objective } from './mission';
import { overlay } from './overlay';
import { promise } from './promise';
import { task, taskOrder } from './task';

/** A key here is the name of a collection on disk and on the wire, so it never changes. */
const catalog = {
  contact,
  engagement,
  finding,
  mission,
  objective,
  overlay,
  promise,
  task,
  taskOrder,
  ...documentTypes,
  ...siteTypes,
  ...fitnessTypes,
  ...studyTypes,
  ...assistantTypes,
};

export type Kind = keyof typeof catalog;
type Types<K extends Kind> = NonNullable<(typeof catalog)[K]['schema']['~types']>;

/** What may be saved: fields with defaults can be left out. */
export type Input<K extends Kind> = Types<K>['input'];
/** A record's own fields. */
export type Values<K extends Kind> = Types<K>['output'];
/** A record as the store hands it out. With no argument, any record, told apart by `kind`. */
export type Stored<K extends Kind = Kind> = { [Each in K]: Values<Each> & Meta & { kind: Each } }[K];

export const KINDS = Object.keys(catalog) as Kind[];

export const isKind = (name: string): name is Kind => Object.hasOwn(catalog, name);

/** The declaration, for code that treats every kind alike. */
export const typeOf = (kind: Kind) => catalog[kind] as unknown as RecordType<unknown, Fields>;

export const titleOf = (record: Stored) => typeOf(record.kind).title(record);
export const summaryOf = (record: Stored) => typeOf(record.kind).summary?.(record) ?? '';
export const linksOf = (record: Stored) => typeOf(record.kind).links?.(record) ?? [];
export const positionOf = (record: Stored) => typeOf(record.kind).position?.(record) ?? null;
export const refOf = ({ kind, id }: Stored) => ({ kind, id });
