import { SECOND } from '@ca/core/clock';
import { purgeExpired } from '@ca/core/store/actions';
import { type PropsWithChildren, useEffect } from 'react';
import { useCommit } from '../../state/action';
import { useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { DraftsNotice } from './Drafts';

/** Empties old trash once per unlock, late enough not to hold up the first screen. */
export function Upkeep({ children }: PropsWithChildren) {
  const commit = useCommit();
  useEffect(() => {
    const timer = setTimeout(() => commit(purgeExpired), 20 * SECOND);
    return () => clearTimeout(timer);
  }, [commit]);
  return children;
}

export function StoreNotices() {
  const damaged = useSelect((store) => store.damaged > 0);
  return (
    <>
      {damaged && (
        <Banner
          tone="danger"
          text="Part of this device’s storage is damaged, so some records are missing. Restore a backup or sync to get them back."
        />
      )}
      <DraftsNotice />
    </>
  );
}
