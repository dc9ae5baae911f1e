import { SECOND } from '@ca/core/clock';
import { sweepPhotos } from '@ca/core/sites/photos';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useStore } from '../../state/store';

/** Once per unlock. Only photos stored before it are looked at, since a newer one may not be in its draft yet. */
export function PhotoUpkeep({ children }: PropsWithChildren) {
  const store = useStore();
  const [stored] = useState(() => store.fileIds());
  useEffect(() => {
    // If it fails, the photos stay until the next unlock.
    const timer = setTimeout(() => stored.then((ids) => sweepPhotos(store, ids)).catch(console.error), 30 * SECOND);
    return () => clearTimeout(timer);
  }, [store, stored]);
  return children;
}
