import * as v from 'valibot';
import type { Steps } from '../steps';
import type { Batch, Bytes } from '../vault/ports';
import type { SealedStorage } from '../vault/sealed-storage';
import { fromUtf8, utf8 } from '../vault/sealing';
import { ANY_ROW, isCarried, type RowChanges, type Table } from './table';

const PREFIX = 'page/';
const NEWLINE = 10;

/**
 * Rows are sealed a page at a time: unlocking then costs hundreds of decryptions instead of tens of thousands,
 * and a save rewrites one page however large the store is. Unlike a log, pages keep no trace of purged text.
 */
const PAGE_CHARACTERS = 48_000;

interface Page {
  name: string;
  rows: Map<string, unknown>;
}

interface OpenTable {
  rows: Map<string, unknown>;
  pageOf: Map<string, Page>;
  /** The page that takes new rows, and its size so far. */
  last?: { page: Page; size: number };
}

/** Sealed tables held in memory. A page is its table's name, a newline, and its rows as JSON. */
export class Pages {
  /** Pages and rows that could not be read. They stay on disk as they are. */
  damaged = 0;
  private readonly unparsed = new Map<string, [name: string, json: Bytes][]>();
  private readonly tables = new Map<string, OpenTable>();
  /** The schema that each table was checked against, once a reader has brought one. */
  private readonly checked = new Map<string, v.GenericSchema>();
  private nextPage = 0;

  private constructor(private readonly storage: SealedStorage) {}

  static async open(storage: SealedStorage): Promise<Pages> {
    const pages = new Pages(storage);
    for (const [name, clear] of await storage.entries(PREFIX)) {
      pages.nextPage = Math.max(pages.nextPage, Number(name.slice(PREFIX.length)) + 1);
      if (!clear) {
        pages.damaged += 1;
        continue;
      }
      const split = clear.indexOf(NEWLINE);
      const table = fromUtf8(clear.subarray(0, split));
      const waiting = pages.unparsed.get(table) ?? [];
      waiting.push([name, clear.subarray(split + 1)]);
      pages.unparsed.set(table, waiting);
    }
    return pages;
  }

  tableNames(): string[] {
    return [...new Set([...this.unparsed.keys(), ...this.tables.keys()])];
  }

  rows<Row>({ name, schema }: Table<Row>): ReadonlyMap<string, Row> {
    const { rows } = this.table(name);
    if (schema !== ANY_ROW && this.checked.get(name) !== schema) {
      this.checked.set(name, schema);
      for (const [key, row] of rows) {
        if (v.is(schema, row)) continue;
        // Hidden from readers, but still in its page, so rewriting the page keeps it.
        rows.delete(key);
        this.damaged += 1;
      }
    }
    return rows as Map<string, Row>;
  }

  /** Lays rows and files out as one batch, and returns the way to write it. One at a time, until that resolves. */
  *prepare(changes: RowChanges, files: Batch): Steps<(committed: () => void) => Promise<void>> {
    const batch = new Map(files);
    const applies: (() => void)[] = [];
    for (const [name, rows] of changes) applies.push(yield* this.stage(name, rows, batch));
    return async (committed) => {
      await this.storage.write(batch);
      // Memory changes only after the disk has.
      for (const apply of applies) apply();
      committed();
    };
  }

  private *stage(name: string, changes: Map<string, unknown>, batch: Map<string, Bytes | null>): Steps<() => void> {
    const table = this.table(name);
    const rewritten = new Map<Page, Map<string, unknown>>();
    let last = table.last && { ...table.last };
    for (const [key, row] of changes) {
      let page = table.pageOf.get(key);
      if (!page) {
        if (row === undefined) continue;
        const size = JSON.stringify(row).length;
        if (!last || last.size + size > PAGE_CHARACTERS) {
          yield 1;
          last = { page: { name: PREFIX + String(this.nextPage++).padStart(8, '0'), rows: new Map() }, size: 0 };
        }
        last.size += size;
        page = last.page;
      }
      const rows = rewritten.get(page) ?? new Map(page.rows);
      rewritten.set(page, rows);
      if (row === undefined) rows.delete(key);
      else rows.set(key, row);
    }
    for (const [page, rows] of rewritten) {
      yield 1;
      const json = JSON.stringify([...rows]);
      batch.set(page.name, rows.size > 0 ? utf8(`${name}\n${json}`) : null);
      if (page === last?.page) last.size = json.length;
    }
    return () => {
      table.last = last;
      for (const [page, rows] of rewritten) {
        page.rows = rows;
        for (const key of rows.keys()) table.pageOf.set(key, page);
      }
      // A restore writes these tables by name, without knowing their schemas.
      const schema = (isCarried(name) && this.checked.get(name)) || ANY_ROW;
      for (const [key, row] of changes) {
        if (row === undefined) for (const index of [table.rows, table.pageOf]) index.delete(key);
        else if (v.is(schema, row)) table.rows.set(key, row);
        else this.damaged += 1;
      }
    };
  }

  /** Parsed on first use, so the first screen does not wait for tables that it does not show. */
  private table(name: string): OpenTable {
    const known = this.tables.get(name);
    if (known) return known;
    const table: OpenTable = { rows: new Map(), pageOf: new Map() };
    for (const [pageName, json] of this.unparsed.get(name) ?? []) {
      const page: Page = { name: pageName, rows: new Map(JSON.parse(fromUtf8(json))) };
      for (const [key, row] of page.rows) {
        table.rows.set(key, row);
        table.pageOf.set(key, page);
      }
      table.last = { page, size: json.length };
    }
    this.unparsed.delete(name);
    this.tables.set(name, table);
    return table;
  }
}
