import { systemClock } from '@ca/core/clock';
import { Store } from '@ca/core/store/store';
import type { Preferences } from '@ca/core/vault/ports';
import type { SealedStorage } from '@ca/core/vault/sealed-storage';
import { Vault, type VaultState } from '@ca/core/vault/vault';
import { useEffect, useMemo, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { ScreenName } from '../navigation/feature';
import { eraseClearCopies } from '../platform/files';
import { becomeOnlyInstance } from '../platform/instance';
import { openKeystore } from '../platform/keystore';
import { eraseMapPacks } from '../platform/map-packs';
import { protectScreen } from '../platform/screen-privacy';
import { openStorage } from '../platform/storage';
import { messageOf } from '../state/action';

/** Where the app opens after onboarding: on a screen, or on Engage. */
export type Start = ScreenName | 'Engage';

/** Only `open` holds the key and the records, so leaving it drops them. */
export type Session =
  | { phase: 'starting' | 'waiting' }
  | { phase: 'failed'; message: string }
  | { phase: VaultState; vault: Vault }
  | { phase: 'open'; vault: Vault; store: Store; start?: Start };

async function eraseFiles() {
  try {
    eraseClearCopies();
  } finally {
    await eraseMapPacks();
  }
}

async function launch(preferences: Preferences, onWaiting: () => void): Promise<Session> {
  await becomeOnlyInstance(onWaiting);
  const [storage, keystore] = await Promise.all([openStorage(), openKeystore(), protectScreen()]);
  eraseClearCopies();
  const vault = new Vault({ storage, keystore, preferences, clock: systemClock, eraseFiles });
  return { phase: await vault.inspect(), vault };
}

export function useSession(preferences: Preferences) {
  const [session, setSession] = useState<Session>({ phase: 'starting' });

  useEffect(() => {
    launch(preferences, () => setSession({ phase: 'waiting' })).then(setSession, (error) =>
      setSession({ phase: 'failed', message: messageOf(error) }),
    );
  }, [preferences]);

  const actions = useMemo(() => {
    if (!('vault' in session)) return undefined;
    const { vault } = session;
    const store = session.phase === 'open' ? session.store : undefined;
    return {
      vault,
      async open(storage: SealedStorage, start?: Start) {
        try {
          const opened = await Store.open({ storage, clock: systemClock, newId: uuid });
          setSession({ phase: 'open', vault, start, store: opened });
        } catch (error) {
          // The PIN is set by now, so onboarding cannot be tried again but unlocking can.
          setSession({ phase: 'ready', vault });
          throw error;
        }
      },
      async lock() {
        if (!store) return;
        setSession({ phase: 'ready', vault });
        eraseClearCopies();
        await store.close();
      },
      async wipe() {
        setSession({ phase: 'starting' });
        try {
          await store?.close();
          await vault.wipe();
          setSession({ phase: 'empty', vault });
        } catch (error) {
          setSession({ phase: 'failed', message: messageOf(error) });
        }
      },
    };
  }, [session]);

  return { session, actions };
}
