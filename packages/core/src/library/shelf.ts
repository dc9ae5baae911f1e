import { hex } from '@scure/base';
import * as v from 'valibot';
import { UserError } from '../errors';
import { runInSlices, stopIfCancelled, type Watch } from '../steps';
import type { Store } from '../store/store';
import { fromUtf8, utf8 } from '../vault/sealing';
import { type Passage, PRIMER_ID } from './passage';
import { PRIMER } from './primer/primer';
import { type Publication, publicationFile, publicationTable } from './publications';
import { type PdfReader, type PublicationFile, passagesOf, readPublication } from './reading';
import { LibrarySearch } from './search';
import { buildIndex, type TextIndex } from './text-index';

const storedPassages = v.array(
  v.object({ para: v.string(), heading: v.string(), text: v.string(), page: v.optional(v.number()) }),
);

export interface OpenLibrary {
  search: LibrarySearch;
  primer: readonly Passage[];
  /** How many publications are still to be indexed. */
  waiting: number;
  /** The names of those that could not be read. */
  damaged: string[];
}

/** The device's library. Nothing is read or indexed until it is asked for, so unlocking never waits for it. */
export class Shelf {
  private readonly texts = new Map<string, Promise<readonly Passage[]>>();
  private readonly indexes = new Map<string, Promise<TextIndex<Passage>>>();
  private whole?: { revision: number; library: OpenLibrary };

  constructor(private readonly store: Store) {}

  /** Resolves to the publication, and whether the library lacked it until now. */
  async add(file: PublicationFile, readPdf: PdfReader, watch: Watch = {}): Promise<[Publication, isNew: boolean]> {
    const { passages, ...about } = await readPublication(file, readPdf, watch);
    const bytes = utf8(JSON.stringify(passages));
    const id = hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes), 0, 8));
    stopIfCancelled(watch.signal);
    return this.store.transact((tx) => {
      const held = tx.read(publicationTable, id);
      const publication = { ...about, id, fileName: file.name, passages: passages.length };
      // Written even when held, which mends a damaged copy.
      tx.put(publicationTable, id, held ?? publication);
      tx.putFile(publicationFile(id), bytes);
      return [held ?? publication, !held];
    });
  }

  /** A publication's passages in order. Empty once it has been removed. */
  async passages(id: string): Promise<readonly Passage[]> {
    if (id === PRIMER_ID) return PRIMER;
    const publication = this.store.rows(publicationTable).get(id);
    if (!publication) return [];
    return remember(this.texts, id, async () => {
      const bytes = await this.store.readFile(publicationFile(id));
      if (!bytes) throw new UserError('This publication is missing. Add it again.');
      return passagesOf(id, { ...publication, passages: v.parse(storedPassages, JSON.parse(fromUtf8(bytes))) });
    });
  }

  /** The paragraph that one of the primer's entries cites, if that edition is here. */
  async original({ pub, year, para }: Passage): Promise<Passage | undefined> {
    const held = [...this.store.rows(publicationTable).values()].find((row) => row.pub === pub && row.year === year);
    return held && (await this.passages(held.id)).find((passage) => passage.para === para);
  }

  /** Indexes what is new. `onReady` gets a search over what is done so far, the primer first. */
  async open(onReady?: (library: OpenLibrary) => void): Promise<OpenLibrary> {
    const revision = this.store.revision(publicationTable);
    if (this.whole?.revision === revision) return this.whole.library;
    const held = new Map(this.store.rows(publicationTable));
    for (const cache of [this.texts, this.indexes]) {
      for (const id of cache.keys()) if (id !== PRIMER_ID && !held.has(id)) cache.delete(id);
    }
    const ids = [PRIMER_ID, ...held.keys()];
    const ready: TextIndex<Passage>[] = [];
    const damaged: string[] = [];
    const soFar = (waiting: number) => ({ search: new LibrarySearch([...ready]), primer: PRIMER, waiting, damaged });
    for (const [at, id] of ids.entries()) {
      if (at > 0 && !this.indexes.has(id)) onReady?.(soFar(ids.length - at));
      try {
        ready.push(await remember(this.indexes, id, async () => runInSlices(buildIndex(await this.passages(id)))));
      } catch {
        damaged.push(held.get(id)?.pub ?? id);
      }
    }
    this.whole = { revision, library: soFar(0) };
    return this.whole.library;
  }
}

/** Keeps a result, but not a failure. */
function remember<Value>(cache: Map<string, Promise<Value>>, key: string, make: () => Promise<Value>): Promise<Value> {
  const value = cache.get(key) ?? make();
  cache.set(key, value);
  value.catch(() => cache.delete(key));
  return value;
}
