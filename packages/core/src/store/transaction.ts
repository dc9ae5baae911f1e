import * as v from 'valibot';
import { UserError } from '../errors';
import { type Input, isKind, type Kind, type Stored, typeOf } from '../records/catalog';
import type { Fields, RecordType } from '../records/declare';
import type { Ref } from '../records/fields';
import { canWrite } from '../records/permissions';
import { isFrozen, keyOf, writeOf } from '../sync/parts';
import { SHARED_PART_CHARACTERS } from '../sync/protocol';
import { saveEntry } from '../sync/replica';
import { purgeForTeam, share, unshare } from '../sync/sharing';
import { conflictTable, teamOf } from '../sync/tables';
import {
  changedFields,
  editBase,
  type Heads,
  markOf,
  merge,
  successor,
  type Version,
  winner,
  wroteText,
} from '../sync/version';
import type { Bytes } from '../vault/ports';
import { draftTable } from './drafts';
import { assemble, type Entry, entryTable, filesOf, joinFields, type Parts, splitFields } from './entry';
import { IDENTITY_KEY, type Identity, identityTable } from './identity';
import type { Store } from './store';
import type { RowChanges, Table } from './table';

export const FILE_PREFIX = 'file/';
export const IS_FINAL = 'This document is final. Reopen it as a draft to change it.';

export interface CreateOptions {
  id?: string;
  shared?: boolean;
  sample?: boolean;
}

interface Writing {
  opened?: Parts;
  keepsFinal?: boolean;
}

function validate(type: RecordType, input: unknown): Fields {
  const parsed = v.safeParse(type.schema, input);
  if (!parsed.success) throw new UserError(parsed.issues[0].message);
  return parsed.output;
}

/** Changes that reach the disk together or not at all. Its own reads see them; the store's do not yet. */
export class Transaction {
  readonly rowChanges: RowChanges = new Map();
  readonly fileChanges = new Map<string, Bytes | null>();

  constructor(readonly store: Store) {}

  get identity(): Identity {
    return this.read(identityTable, IDENTITY_KEY) as Identity;
  }

  /** By the server's clock, as far as it is known. */
  get now(): number {
    return Math.round(this.store.clock.now() + this.identity.clockOffset);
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
    const earlier = this.read(entryTable(kind), id);
    if (earlier?.parts.main) throw new UserError(`This ${type.noun.toLowerCase()} already exists.`);
    const { access, ...bodies } = splitFields(type, validate(type, input));
    const shared = options.shared === true && type.shareable && !sample;
    // A part with nothing in it, such as a review, belongs to whoever first fills it.
    const filled = Object.entries(bodies).filter(
      ([part, body]) => part === 'main' || Object.values(body).some((value) => value !== null),
    );
    const patches = { access: { ...access, ownerId: this.identity.userId }, ...Object.fromEntries(filled) };
    // An id that the team has seen before is shared the long way, which lifts its tombstone.
    const tombstone = earlier?.tombstone;
    const flags = tombstone ? { tombstone } : { ...(shared && { shared }), ...(sample && { sample }) };
    this.write(kind, id, { parts: {}, ...flags }, patches);
    if (tombstone) this.setShared(kind, id, shared);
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
    this.write(kind, id, this.entry(kind, id), { main: { deleted: true } }, { keepsFinal: true });
  }

  restore(kind: Kind, id: string): void {
    this.write(kind, id, this.entry(kind, id), { main: { deleted: false } }, { keepsFinal: true });
  }

  /** Writes these fields, and all other content again unchanged, so that it beats any edit that has not seen this. */
  freeze<K extends Kind>(kind: K, id: string, fields: Partial<Input<K>>): void {
    const entry = this.entry(kind, id);
    const { access, presence, ...content } = entry.parts;
    const { userId } = this.identity;
    // Even on a slow clock it must outrank the marks that it follows.
    const final = Math.max(this.now, markOf(winner(content.final)) + 1);
    const changed = splitFields(typeOf(kind), fields);
    const patches = Object.keys({ ...content, ...changed }).map((part) => [
      part,
      { ...changed[part], final, adopted: !wroteText(userId, winner(content[part])) },
    ]);
    this.write(kind, id, entry, Object.fromEntries(patches), { keepsFinal: true });
  }

  setOwner(kind: Kind, id: string, ownerId: string): void {
    this.writeParts(kind, id, { access: { ownerId } });
  }

  setShared(kind: Kind, id: string, shared: boolean): void {
    const entry = this.entry(kind, id);
    if (Boolean(entry.shared) === shared || entry.sample || !typeOf(kind).shareable) return;
    (shared ? share : unshare)(this, { kind, id }, entry);
  }

  /** Removes the content for good. A tombstone stays, so that a backup or a teammate brings nothing back. */
  purge(kind: Kind, id: string): void {
    const entry = this.entry(kind, id);
    if (entry.shared && teamOf(this)) purgeForTeam(this, { kind, id }, entry);
    else this.purgePrivate({ kind, id });
  }

  purgePrivate({ kind, id }: Ref): void {
    const { tombstone, sample } = this.read(entryTable(kind), id) ?? {};
    this.erase(kind, id);
    this.put(entryTable(kind), id, { parts: {}, purged: true, tombstone, sample });
  }

  /** Leaves no trace at all. Only for records that no other device can hold. */
  erase(kind: string, id: string): void {
    for (const file of filesOf(kind, this.read(entryTable(kind), id)?.parts ?? {})) this.removeFile(file);
    for (const table of [draftTable, conflictTable]) {
      for (const [key] of this.rowsOf<unknown>(table, { kind, id })) this.remove(table, key);
    }
    this.remove(entryTable(kind), id);
  }

  /** A record's rows in a table whose keys start with `kind/id/`. */
  rowsOf<Row>(table: Table<Row>, record: Ref): [key: string, row: Row][] {
    const prefix = `${keyOf(record)}/`;
    const keys = new Set([...this.store.rows(table).keys(), ...(this.rowChanges.get(table.name)?.keys() ?? [])]);
    return [...keys].flatMap((key) => {
      const row = key.startsWith(prefix) && this.read(table, key);
      return row ? [[key, row]] : [];
    });
  }

  /** This device's next version, following all of `heads`. */
  nextVersion(heads: Heads, body: Fields): Version {
    const { device, userId } = this.identity;
    // A head that claims to follow a counter not yet issued would otherwise swallow this edit.
    const counter = Math.max(this.identity.counter, ...heads.map((head) => head.vv[device] ?? 0)) + 1;
    this.setIdentity({ counter });
    return successor(heads, { device, counter, author: userId, at: this.now }, body);
  }

  /** Throws unless the team would accept this version of a shared record. */
  checkShared(kind: string, of: Parts, part: string, body: Fields): void {
    const noun = isKind(kind) ? typeOf(kind).noun.toLowerCase() : 'record';
    if (!canWrite(this.identity, writeOf(of, part, body))) {
      throw new UserError(`You may not make this change to a shared ${noun}.`);
    }
    if (JSON.stringify(body).length > SHARED_PART_CHARACTERS) {
      throw new UserError(`This ${noun} is too large to share. Split it, or keep it private.`);
    }
  }

  /** Patches are laid over the stored body, so fields that a newer app added survive. */
  writeParts(kind: Kind, id: string, patches: Record<string, Fields>, opened?: Parts): void {
    if (Object.keys(patches).length === 0) return;
    const entry = this.entry(kind, id);
    if (Object.keys(patches).some((part) => isFrozen(entry.parts, part))) throw new UserError(IS_FINAL);
    this.write(kind, id, entry, patches, { opened });
  }

  private write(kind: Kind, id: string, entry: Entry, patches: Record<string, Fields>, how: Writing = {}): void {
    const { opened, keepsFinal } = how;
    const parts = { ...entry.parts };
    for (const [part, patch] of Object.entries(patches)) {
      const current = parts[part] ?? [];
      const base = opened ? editBase(opened[part] ?? [], current, this.identity.device) : current;
      const body = { ...winner(base)?.body, ...patch };
      // Reopening keeps the mark, or a rival's status could stand over this one's text.
      if (body.final && !keepsFinal && part !== 'final') body.final = 0;
      if (entry.shared) this.checkShared(kind, parts, part, body);
      parts[part] = merge(current, this.nextVersion(base, body));
    }
    saveEntry(this, { kind, id }, { ...entry, parts });
  }

  private entry(kind: Kind, id: string): Entry {
    const entry = this.read(entryTable(kind), id);
    if (!entry?.parts.main) throw new UserError(`This ${typeOf(kind).noun.toLowerCase()} no longer exists.`);
    return entry;
  }
}
