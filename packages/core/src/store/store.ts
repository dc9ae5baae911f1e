import pLimit from 'p-limit';
import type { Clock } from '../clock';
import { UserError } from '../errors';
import { isKind, type Kind, type Stored } from '../records/catalog';
import type { Ref } from '../records/fields';
import { canWrite } from '../records/permissions';
import { runAtOnce, runInSlices, type Steps, type Watch } from '../steps';
import { accessOf } from '../sync/parts';
import type { Bytes } from '../vault/ports';
import type { SealedStorage } from '../vault/sealed-storage';
import { Collection } from './collection';
import { ENTRY_TABLE_PREFIX, entryTable, type Parts } from './entry';
import { IDENTITY_KEY, type Identity, identityTable } from './identity';
import { Pages } from './pages';
import type { RowChanges, Table } from './table';
import { FILE_PREFIX, Transaction } from './transaction';

export interface StorePorts {
  storage: SealedStorage;
  clock: Clock;
  /** A random UUID. */
  newId(): string;
}

type Runner = <Result>(steps: Steps<Result>) => Result | Promise<Result>;

const COULD_NOT_SAVE = 'Could not save: this device’s storage is full or failing. Free some space and try again.';

/** Everything the user has written, decrypted and indexed. Reads are synchronous; writes go through `transact`. */
export class Store {
  readonly clock: Clock;
  readonly newId: () => string;
  private readonly storage: SealedStorage;
  private readonly collections = new Map<Kind, Collection<Kind>>();
  private readonly listeners = new Set<(changes: RowChanges) => void>();
  private readonly revisions = new Map<string, number>();
  private readonly oneAtATime = pLimit(1);
  private closed = false;

  private constructor(
    ports: StorePorts,
    private readonly pages: Pages,
  ) {
    this.clock = ports.clock;
    this.newId = ports.newId;
    this.storage = ports.storage;
  }

  static async open(ports: StorePorts): Promise<Store> {
    const store = new Store(ports, await Pages.open(ports.storage));
    if (!store.rows(identityTable).has(IDENTITY_KEY)) {
      // Short, because it is repeated in every version. A UUID's last twelve digits are all random.
      const device = ports.newId().slice(-12);
      const identity = { device, counter: 0, userId: ports.newId(), role: 'member', clockOffset: 0 } as const;
      await store.transact((tx) => tx.setIdentity(identity));
    }
    return store;
  }

  get identity(): Identity {
    return this.rows(identityTable).get(IDENTITY_KEY) as Identity;
  }

  /** How many stored pieces were found unreadable. They are left on disk untouched. */
  get damaged(): number {
    return this.pages.damaged;
  }

  /** Finds a record in the trash too. */
  get<K extends Kind>(kind: K, id: string): Stored<K> | undefined {
    return this.collection(kind).get(id);
  }

  find({ kind, id }: Ref): Stored | undefined {
    return isKind(kind) ? this.get(kind, id) : undefined;
  }

  /** The records that are not in the trash, in their declared order. */
  list<K extends Kind>(kind: K): readonly Stored<K>[] {
    return this.collection(kind).list();
  }

  trash<K extends Kind>(kind: K): readonly Stored<K>[] {
    return this.collection(kind).trash();
  }

  /** The records of one kind that link to the given record. */
  linkedTo<K extends Kind>(kind: K, targetId: string): readonly Stored<K>[] {
    return this.collection(kind).linkedTo(targetId);
  }

  /** What an editor keeps when it opens, and hands to `update` when it saves. */
  baseOf(kind: Kind, id: string): Parts | undefined {
    return this.rows(entryTable(kind)).get(id)?.parts;
  }

  mayEdit(record: Stored, part = 'main'): boolean {
    const access = accessOf(this.baseOf(record.kind, record.id) ?? {});
    return !record.shared || canWrite(this.identity, { part, access, first: false });
  }

  /** A live view: the map is the same object after a change. `revision` tells when to read it again. */
  rows<Row>(table: Table<Row>): ReadonlyMap<string, Row> {
    return this.pages.rows(table);
  }

  /** Rises with each commit to the table. */
  revision({ name }: Table<unknown>): number {
    return this.revisions.get(name) ?? 0;
  }

  tableNames(): string[] {
    return this.pages.tableNames();
  }

  /** Photos, attachments and other large values are sealed one by one and read on request. */
  async readFile(id: string): Promise<Bytes | undefined> {
    const bytes = await this.storage.get(FILE_PREFIX + id);
    if (bytes === null) throw new UserError('This file is damaged and cannot be opened.');
    return bytes;
  }

  async fileIds(): Promise<string[]> {
    return (await this.storage.keys(FILE_PREFIX)).map((key) => key.slice(FILE_PREFIX.length));
  }

  /** Runs `change` after all earlier transactions, and resolves once it is sealed and on disk. */
  transact<Result>(change: (tx: Transaction) => Result): Promise<Result> {
    return this.inTurn((tx) => this.commit(tx, change(tx), runAtOnce));
  }

  /** The same for a long change, which leaves the thread to the screen between its steps. Later transactions wait. */
  transactInSteps<Result>(change: (tx: Transaction) => Steps<Result>, watch?: Watch): Promise<Result> {
    return this.inTurn(async (tx) => this.commit(tx, await runInSlices(change(tx), watch), runInSlices));
  }

  /** An arrow, so that React can hold it unbound. */
  subscribe = (listener: (changes: RowChanges) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Waits for the writes already asked for, drafts among them, and refuses later ones. */
  close(): Promise<void> {
    return this.oneAtATime(() => {
      this.closed = true;
      this.listeners.clear();
    });
  }

  private inTurn<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.oneAtATime(async () => {
      if (this.closed) throw new UserError('The app is locked.');
      return work(new Transaction(this));
    });
  }

  private async commit<Result>(tx: Transaction, result: Result, run: Runner): Promise<Result> {
    if (tx.rowChanges.size + tx.fileChanges.size === 0) return result;
    try {
      const write = await run(this.pages.prepare(tx.rowChanges, tx.fileChanges));
      await write(() => this.reindex(tx.rowChanges));
    } catch (cause) {
      throw new UserError(COULD_NOT_SAVE, { cause });
    }
    for (const listener of [...this.listeners]) listener(tx.rowChanges);
    return result;
  }

  private reindex(changes: RowChanges): void {
    for (const [table, rows] of changes) {
      this.revisions.set(table, (this.revisions.get(table) ?? 0) + 1);
      if (!table.startsWith(ENTRY_TABLE_PREFIX)) continue;
      this.collections.get(table.slice(ENTRY_TABLE_PREFIX.length) as Kind)?.refresh([...rows.keys()]);
    }
  }

  private collection<K extends Kind>(kind: K): Collection<K> {
    if (!this.collections.has(kind)) this.collections.set(kind, new Collection(kind, this.rows(entryTable(kind))));
    return this.collections.get(kind) as unknown as Collection<K>;
  }
}
