import type * as v from 'valibot';
import type { Position, Ref } from './fields';

export type Fields = Record<string, unknown>;

/** What the store adds to a record's own fields. */
export type Meta = {
  id: string;
  ownerId: string;
  updatedAt: string;
  shared: boolean;
  deleted: boolean;
  /** Part of the fictional sample deployment, which never leaves the device. */
  sample: boolean;
};

/** All that storage, sync, search, backup, the map and the trash know about a kind of record. */
export interface RecordType<Input = unknown, Output = Fields> {
  noun: string;
  schema: v.GenericSchema<Input, Output>;
  shareable: boolean;
  /** Fields versioned apart from `main`, because other people write them. */
  parts?: { [field: string]: 'access' | 'status' | 'rank' | 'review' | 'final' | 'marking' };
  /** For a field with a part of its own: the value that stands if any concurrent edit chose it. */
  safest?: Fields;
  /** A field of objects by key, each its own part, so that two people can write different ones. */
  keyed?: string;
  /** What readers see, where that is not the latest fields. Edits are still made to those. */
  shown?(record: Output): Output;
  title(record: Output): string;
  /** The second line of its row. */
  summary?(record: Output): string;
  /** What a search looks at, besides the title. */
  text(record: Output): string[];
  /** A link is stored once, on the child; the store finds the way back. */
  links?(record: Output): Ref[];
  position?(record: Output): Position | null;
  /** For a kind with no position of its own: it lies where the first of these that has one does. */
  placedBy?(record: Output): Ref[];
  /** Ids of the sealed files that are purged with it. */
  files?(record: Output): string[];
  /** Lists are kept in the order of this key. */
  sortKey(record: Output & Meta): string;
  descending?: boolean;
}

export const declareRecord = <Input, Output extends Fields>(type: RecordType<Input, Output>) => type;
