import { HttpAssistantClient } from '@ca/core/assistant/client';
import { Replies } from '@ca/core/assistant/replies';
import { createContext, type PropsWithChildren, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from '../../state/store';
import { useConnection } from '../account';

const RepliesContext = createContext<Replies | null>(null);

export const useReplies = () => useContext(RepliesContext) as Replies;

/** Locking unmounts this, which stops every reply. */
export function RepliesProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const connection = useConnection();
  const replies = useMemo(() => new Replies(store, new HttpAssistantClient(connection)), [store, connection]);
  useEffect(() => () => replies.stopAll(), [replies]);
  return <RepliesContext value={replies}>{children}</RepliesContext>;
}

export function usePending(threadId: string) {
  const replies = useReplies();
  return useSyncExternalStore(replies.subscribe, () => replies.of(threadId));
}
