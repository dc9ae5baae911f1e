import type { Shelf } from '@ca/core/library/shelf';
import { type PropsWithChildren, useMemo } from 'react';
import { useStore } from '../../state/store';
import { ShelfContext } from './shelf';

/** Sits inside the lock, so locking drops the indexes. */
export function LibraryProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const shelf = useMemo(() => {
    let opened: Shelf | undefined;
    return async () => {
      const { Shelf } = await import('@ca/core/library/shelf');
      opened ??= new Shelf(store);
      return opened;
    };
  }, [store]);
  return <ShelfContext value={shelf}>{children}</ShelfContext>;
}
