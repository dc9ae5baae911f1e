import { type Kind, linksOf, type Stored, typeOf } from '../records/catalog';
import { assemble, type Entry } from './entry';

/** Past this many changes, sorting again is cheaper than inserting one by one. */
const BULK_CHANGE = 100;
const NONE: readonly never[] = [];

/**
 * The indexes of one kind of record, each built on first use and then kept up to date.
 * What it returns keeps its identity until it changes, which is what lets React skip work.
 */
export class Collection<K extends Kind> {
  private readonly records = new Map<string, Stored<K> | undefined>();
  private live?: readonly Stored<K>[];
  private trashed?: readonly Stored<K>[];
  private byTarget?: Map<string, readonly Stored<K>[]>;

  constructor(
    private readonly kind: K,
    private readonly entries: ReadonlyMap<string, Entry>,
  ) {}

  get(id: string): Stored<K> | undefined {
    if (!this.records.has(id)) this.records.set(id, assemble(this.kind, id, this.entries.get(id)));
    return this.records.get(id);
  }

  list(): readonly Stored<K>[] {
    this.live ??= this.sorted(false);
    return this.live;
  }

  trash(): readonly Stored<K>[] {
    this.trashed ??= this.sorted(true);
    return this.trashed;
  }

  linkedTo(targetId: string): readonly Stored<K>[] {
    if (!this.byTarget) {
      const byTarget = new Map<string, Stored<K>[]>();
      for (const record of this.list()) {
        for (const target of targetsOf(record)) {
          const linked = byTarget.get(target);
          if (linked) linked.push(record);
          else byTarget.set(target, [record]);
        }
      }
      this.byTarget = byTarget;
    }
    return this.byTarget.get(targetId) ?? NONE;
  }

  /** Call after these entries were written. */
  refresh(ids: readonly string[]): void {
    if (ids.length > BULK_CHANGE) this.live = this.trashed = this.byTarget = undefined;
    for (const id of ids) {
      const before = this.records.get(id);
      this.records.delete(id);
      if (!this.live && !this.trashed) continue;
      const after = this.get(id);
      if (before?.deleted || after?.deleted) this.trashed = undefined;
      if (before && !before.deleted) this.reindex(before, (list, at) => list.splice(at, 1));
      if (after && !after.deleted) this.reindex(after, (list, at) => list.splice(at, 0, after));
    }
  }

  private reindex(record: Stored<K>, change: (list: Stored<K>[], at: number) => void): void {
    const changed = (list: readonly Stored<K>[]) => {
      const copy = list.slice();
      change(copy, this.placeOf(record, list));
      return copy;
    };
    this.live &&= changed(this.live);
    for (const target of targetsOf(record)) this.byTarget?.set(target, changed(this.byTarget.get(target) ?? NONE));
  }

  private placeOf(record: Stored<K>, list: readonly Stored<K>[]): number {
    const key = this.keyOf(record);
    let low = 0;
    let high = list.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.compare(this.keyOf(list[middle] as Stored<K>), key) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private sorted(deleted: boolean): Stored<K>[] {
    const keyed: [key: string, record: Stored<K>][] = [];
    for (const id of this.entries.keys()) {
      const record = this.get(id);
      if (record?.deleted === deleted) keyed.push([this.keyOf(record), record]);
    }
    return keyed.sort((a, b) => this.compare(a[0], b[0])).map(([, record]) => record);
  }

  /** The id breaks ties, so that every device shows the same order. */
  private keyOf(record: Stored<K>): string {
    return `${typeOf(this.kind).sortKey(record)}\0${record.id}`;
  }

  private compare(a: string, b: string): number {
    if (a === b) return 0;
    return a < b === !typeOf(this.kind).descending ? -1 : 1;
  }
}

const targetsOf = (record: unknown) => new Set(linksOf(record as Stored).map((link) => link.id));
