import { SECOND } from '@ca/core/clock';
import { KINDS } from '@ca/core/records/catalog';
import { RecordIndex } from '@ca/core/search/record-index';
import type { Store } from '@ca/core/store/store';
import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useState } from 'react';
import { useSlot } from '../../navigation/features';
import { useStore } from '../../state/store';

const IndexContext = createContext<(() => RecordIndex) | null>(null);

/** Works in slices with pauses between them, and again after each change. Returns how to stop. */
function keepIndexing(store: Store, index: RecordIndex, slice: number, pause: number, report?: (done: number) => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const schedule = () => {
    timer ??= setTimeout(() => {
      timer = undefined;
      const done = index.work(slice);
      report?.(done);
      if (done < 1) schedule();
    }, pause);
  };
  schedule();
  const unsubscribe = store.subscribe(schedule);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Builds the index gently once the first screen is up, so that it is usually ready before anyone searches. */
export function IndexProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const [screens] = useState(useSlot('screens'));
  const getIndex = useMemo(() => {
    const openable = KINDS.filter((kind) => screens.some(([, own]) => kind in own));
    let index: RecordIndex | undefined;
    return () => (index ??= new RecordIndex(store, openable));
  }, [store, screens]);

  useEffect(() => {
    let stop: (() => void) | undefined;
    const timer = setTimeout(() => {
      stop = keepIndexing(store, getIndex(), 8, 16);
    }, 3 * SECOND);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [store, getIndex]);

  return <IndexContext value={getIndex}>{children}</IndexContext>;
}

/** Hurries the indexing along while a search is open. The result is a new object whenever the index has moved on. */
export function useIndex(): { index: RecordIndex; done: number } {
  const store = useStore();
  const index = (useContext(IndexContext) as () => RecordIndex)();
  const [state, setState] = useState({ index, done: 1 });
  useEffect(() => keepIndexing(store, index, 50, 0, (done) => setState({ index, done })), [store, index]);
  return state;
}
