import type { Passage } from '@ca/core/library/passage';
import { publicationTable } from '@ca/core/library/publications';
import type { OpenLibrary, Shelf } from '@ca/core/library/shelf';
import { createContext, useContext, useEffect, useState } from 'react';
import { messageOf } from '../../state/action';
import { useSelect } from '../../state/store';

/** Loads the library's code on first use. */
export const ShelfContext = createContext<(() => Promise<Shelf>) | null>(null);

export const useShelf = () => useContext(ShelfContext) as () => Promise<Shelf>;

/** Searches the primer and every added publication. Resolves to nothing when nothing fits. */
export function useLibrarySearch() {
  const shelf = useShelf();
  const open = async () => (await shelf()).open();
  return {
    search: async (question: string): Promise<Passage[]> => (await open()).search.find(question).passages,
    /** Starts indexing, so that the first search need not wait for it. That search shows any failure. */
    prepare: () => void open().catch(() => {}),
  };
}

/** What `read` gives, read again when it or the library changes. It may `show` something sooner. */
export function useFromShelf<Value>(read: (shelf: Shelf, show: (value: Value) => void) => Promise<Value>) {
  const shelf = useShelf();
  const revision = useSelect((store) => store.revision(publicationTable));
  const [state, setState] = useState<{ value?: Value; error?: string }>({});
  // biome-ignore lint/correctness/useExhaustiveDependencies: the revision stands for what read reads
  useEffect(() => {
    let current = true;
    const show = (value: Value) => current && setState({ value });
    shelf()
      .then((opened) => read(opened, show))
      .then(show, (failure) => current && setState({ error: messageOf(failure) }));
    return () => {
      current = false;
    };
  }, [shelf, read, revision]);
  return state;
}

const openShelf = (shelf: Shelf, show: (library: OpenLibrary) => void) => shelf.open(show);

/** A search that works at once, and takes in each publication as it is indexed. */
export const useOpenLibrary = () => useFromShelf(openShelf);
