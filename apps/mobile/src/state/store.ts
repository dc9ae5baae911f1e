import { plainDate } from '@ca/core/dates';
import type { Kind, Stored } from '@ca/core/records/catalog';
import type { Ref } from '@ca/core/records/fields';
import { entryTable } from '@ca/core/store/entry';
import type { Store } from '@ca/core/store/store';
import type { Table } from '@ca/core/store/table';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

export const StoreContext = createContext<Store | null>(null);

export const useStore = () => useContext(StoreContext) as Store;

export type Subscribe = (listener: () => void) => () => void;

/** Lets a part of the screen hold back the store's news from its children. */
export const SubscribeContext = createContext<Subscribe | null>(null);

export function useSubscribe(): Subscribe {
  const store = useStore();
  return useContext(SubscribeContext) ?? store.subscribe;
}

/** `select` must return the same value until something changes, as the store's own readers do. */
export function useSelect<Value>(select: (store: Store) => Value): Value {
  const store = useStore();
  return useSyncExternalStore(useSubscribe(), () => select(store));
}

export function useRecord<K extends Kind>(kind: K, id: string | null | undefined): Stored<K> | undefined {
  return useSelect((store) => (id ? store.get(kind, id) : undefined));
}

export const useToday = () => plainDate(useStore().clock.now());

export const useLinkTarget = (link: Ref) => useSelect((store) => store.find(link));

export const useList = <K extends Kind>(kind: K) => useSelect((store) => store.list(kind));

export const useLinkedTo = <K extends Kind>(kind: K, id: string) => useSelect((store) => store.linkedTo(kind, id));

export const useRow = <Row>(table: Table<Row>, key: string) => useSelect((store) => store.rows(table).get(key));

/** A value derived from some kinds of record or tables. It is computed again when they or `compute` change. */
export function useQuery<Value>(reads: readonly (Kind | Table<unknown>)[], compute: (store: Store) => Value): Value {
  const store = useStore();
  const revision = useSelect(() =>
    reads.reduce((sum, read) => sum + store.revision(typeof read === 'string' ? entryTable(read) : read), 0),
  );
  // biome-ignore lint/correctness/useExhaustiveDependencies: the revision stands for what compute reads
  return useMemo(() => compute(store), [store, compute, revision]);
}
