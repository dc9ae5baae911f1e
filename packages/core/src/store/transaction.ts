import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import { UserError } from '../errors';
import { type Input, type Kind, type Stored, typeOf } from '../records/catalog';
import type { Fields, RecordType } from '../records/declare';
import { type Access, canWrite } from '../records/permissions';
import { editBase, merge, type Stamp, successor, winner } from '../sync/version';
import type { Bytes } from '../vault/ports';
import { draftKey, draftTable } from './drafts';
import { accessOf, assemble, type Entry, entryTable, joinFields, type Parts, splitFields } from './entry';
import { IDENTITY_KEY, type Identity, identityTable } from './identity';
import type { Store } from './store';
import type { RowChanges, Table } from './table';

export const FILE_PREFIX = 'file/';

export interface CreateOptions {
  id?: string;
  shared?: boolean;
  sample?: boolean;
}

function validate(type: RecordType, input: unknown): Fields {
  const parsed = v.safeParse(type.schema, input);
  if (!parsed.success) throw new UserError(parsed.issues[0].message);
  return parsed.output;
}

function changedFields(before: Fields = {}, after: Fields): Fields {
  return Object.fromEntries(Object.entries(after).filter(([field, value]) => !deepEqual(before[field], value)));
}

/** Changes that reach the disk together or not at all. Its own reads see them; the store's do not yet. */
export class Transaction {
  readonly rowChanges: RowChanges = new Map();
  readonly fileChanges = new Map<string, Bytes | null>();

  constructor(readonly store: Store) {}

  get identity(): Identity {
    return this.read(identityTable, IDENTITY_KEY) as Identity;
  }

  setIdentity(changes: Partial<Identity>): void {
    this.put(identityTable, IDENTITY_KEY, { ...this.identity, ...changes });
  }

  read<Row>(table: Table<Row>, key: string): Row | undefined {
    const staged = this.rowChanges.get(table.name);
    return staged?.has(key) ? (staged.get(key) as Row | undefined) : this.store.rows(table).get(key);
  }

  put<Row>(table: Table<Row>, key: string, row: Row | undefined): void {
    const staged = this.rowChanges.get(table.name) ?? new Map();
    this.rowChanges.set(table.name, staged.set(key, row));
  }

  remove(table: Table<unknown>, key: string): void {
    if (this.read(table, key) !== undefined) this.put(table, key, undefined);
  }

  putFile(id: string, bytes: Bytes): void {
    this.fileChanges.set(FILE_PREFIX + id, bytes);
  }

  removeFile(id: string): void {
    this.fileChanges.set(FILE_PREFIX + id, null);
  }

  get<K extends Kind>(kind: K, id: string): Stored<K> | undefined {
    return assemble(kind, id, this.read(entryTable(kind), id));
  }

  /** Returns the new record's id. */
  create<K extends Kind>(kind: K, input: Input<K>, options: CreateOptions = {}): string {
    const { id = this.store.newId(), sample = false } = options;
    const type = typeOf(kind);
    if (this.read(entryTable(kind), id)) throw new UserError(`This ${type.noun.toLowerCase()} already exists.`);
    const { access, ...bodies } = splitFields(type, validate(type, input));
    const shared = options.shared === true && type.shareable && !sample;
    // A part with nothing in it, such as a review, belongs to whoever first fills it.
    const filled = Object.entries(bodies).filter(
      ([part, body]) => part === 'main' || Object.values(body).some((value) => value !== null),
    );
    this.put(entryTable(kind), id, { parts: {}, ...(shared && { shared }), ...(sample && { sample }) });
    this.writeParts(kind, id, { access: { ...access, ownerId: this.identity.userId }, ...Object.fromEntries(filled) });
    return id;
  }

  /**
   * Writes the fields that differ from `base`, the record's parts when its editor opened; by default, as they are now.
   * A keyed field is changed key by key. An unchanged save writes nothing.
   */
  update<K extends Kind>(kind: K, id: string, changes: Partial<Input<K>>, base?: Parts): void {
    const type = typeOf(kind);
    const opened = base ?? this.entry(kind, id).parts;
    const before = validate(type, joinFields(type, opened));
    const after: Fields = { ...before, ...changes };
    if (type.keyed) after[type.keyed] = { ...(before[type.keyed] as Fields), ...(after[type.keyed] as Fields) };
    const bodiesBefore = splitFields(type, before);
    const patches = Object.entries(splitFields(type, validate(type, after)))
      .map(([part, body]) => [part, changedFields(bodiesBefore[part], body)] as const)
      .filter(([, patch]) => Object.keys(patch).length > 0);
    this.writeParts(kind, id, Object.fromEntries(patches), opened);
  }

  trash(kind: Kind, id: string): void {
    this.writeParts(kind, id, { main: { deleted: true } });
  }

  restore(kind: Kind, id: string): void {
    this.writeParts(kind, id, { main: { deleted: false } });
  }

  setOwner(kind: Kind, id: string, ownerId: string): void {
    this.writeParts(kind, id, { access: { ownerId } });
  }

  setShared(kind: Kind, id: string, shared: boolean): void {
    const entry = this.entry(kind, id);
    if (Boolean(entry.shared) === shared || entry.sample || !typeOf(kind).shareable) return;
    this.put(entryTable(kind), id, { ...entry, shared });
  }

  /** Removes the content for good. The tombstone stays, so that a backup or a teammate brings nothing back. */
  purge(kind: Kind, id: string): void {
    const entry = this.entry(kind, id);
    this.erase(kind, id);
    const tombstone = successor(entry.parts.main ?? [], this.nextStamp(), null);
    this.put(entryTable(kind), id, { ...entry, parts: { main: [tombstone] } });
  }

  /** Leaves no trace at all. Only for records that no other device can hold. */
  erase(kind: Kind, id: string): void {
    const record = this.get(kind, id);
    for (const file of (record && typeOf(kind).files?.(record)) ?? []) this.removeFile(file);
    for (const key of this.store.rows(draftTable).keys()) {
      if (key.startsWith(draftKey(kind, id))) this.remove(draftTable, key);
    }
    this.remove(entryTable(kind), id);
  }

  private entry(kind: Kind, id: string): Entry {
    const entry = this.read(entryTable(kind), id);
    if (!entry || winner(entry.parts.main)?.body === null) {
      throw new UserError(`This ${typeOf(kind).noun.toLowerCase()} no longer exists.`);
    }
    return entry;
  }

  /** Patches are laid over the stored body, so fields that a newer app added survive. */
  private writeParts(kind: Kind, id: string, patches: Record<string, Fields>, opened?: Parts): void {
    const entry = this.entry(kind, id);
    const parts = { ...entry.parts };
    for (const [part, patch] of Object.entries(patches)) {
      const current = parts[part] ?? [];
      const base = opened ? editBase(opened[part] ?? [], current, this.identity.device) : current;
      const body = { ...winner(base)?.body, ...patch };
      const nextAccess = part === 'access' ? (body as unknown as Access) : undefined;
      const write = { part, access: accessOf(parts), first: current.length === 0, nextAccess };
      if (entry.shared && !canWrite(this.identity, write)) {
        throw new UserError(`You may not make this change to a shared ${typeOf(kind).noun.toLowerCase()}.`);
      }
      parts[part] = merge(current, successor(base, this.nextStamp(), body));
    }
    if (Object.keys(patches).length > 0) this.put(entryTable(kind), id, { ...entry, parts });
  }

  private nextStamp(): Stamp {
    const { device, counter, userId, clockOffset } = this.identity;
    this.setIdentity({ counter: counter + 1 });
    return { device, counter: counter + 1, author: userId, at: this.store.clock.now() + clockOffset };
  }
}
