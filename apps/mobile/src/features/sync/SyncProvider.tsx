import { SECOND } from '@ca/core/clock';
import { expireConflicts } from '@ca/core/sync/conflicts';
import { SyncService } from '@ca/core/sync/service';
import { count } from '@ca/core/text';
import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useGo } from '../../navigation/go';
import { watchPresence } from '../../platform/foreground';
import { useCommit } from '../../state/action';
import { useStore } from '../../state/store';
import { usePrompts } from '../../ui/Prompts';
import { useAccount, useOnline } from '../account';

const SyncContext = createContext<SyncService | null>(null);

export const useSync = () => useContext(SyncContext) as SyncService;

export function useSyncStatus() {
  const sync = useSync();
  return useSyncExternalStore(sync.subscribe, () => sync.status);
}

export function SyncProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const account = useAccount();
  const online = useOnline();
  const commit = useCommit();
  const go = useGo();
  const { toast } = usePrompts();

  const sync = useMemo(() => {
    const onRejected = ({ length }: readonly unknown[]) =>
      toast({
        text: `The team did not accept your change to ${count(length, 'record')}. Your text is kept.`,
        failed: true,
        action: { label: 'Conflicts', onPress: () => go.to('conflicts') },
      });
    return new SyncService({ store, account, onRejected, openSocket: (url) => new WebSocket(url) });
  }, [store, account, toast, go]);

  useEffect(() => sync.start(), [sync]);
  useEffect(() => sync.setOnline(online), [sync, online]);
  // A phone that slept has lost its socket without being told.
  useEffect(() => watchPresence(({ active }) => active && sync.syncNow()), [sync]);
  useEffect(() => {
    const timer = setTimeout(() => commit(expireConflicts), 20 * SECOND);
    return () => clearTimeout(timer);
  }, [commit]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
