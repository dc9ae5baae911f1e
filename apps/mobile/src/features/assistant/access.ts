import { Unreachable } from '@ca/core/accounts/refusals';
import { OFFLINE } from '@ca/core/assistant/protocol';
import { consents, whereItRuns } from '@ca/core/assistant/threads';
import { SECOND } from '@ca/core/clock';
import { useEffect, useState } from 'react';
import { messageOf } from '../../state/action';
import { useStore } from '../../state/store';
import { usePrompts } from '../../ui/Prompts';
import { useOnline, useSession } from '../account';
import { useReplies } from './replies';

const RECHECK = 5 * SECOND;

export const failureText = (error: unknown) => (error instanceof Unreachable ? OFFLINE : messageOf(error));

export type Access = ReturnType<typeof useAccess>;

/** What stands between the user and Send: a connection, an account and their consent. */
export function useAccess() {
  const store = useStore();
  const session = useSession();
  const online = useOnline();
  const { client } = useReplies();
  const { ask } = usePrompts();
  const [unreachable, setUnreachable] = useState(false);

  // The server is watched only after the user has tried it, so nothing is sent unasked.
  useEffect(() => {
    if (!unreachable || !online) return;
    const recheck = () =>
      client.provider().then(
        () => setUnreachable(false),
        (error) => setUnreachable(error instanceof Unreachable),
      );
    const timer = setInterval(recheck, RECHECK);
    return () => clearInterval(timer);
  }, [unreachable, online, client]);

  /** Resolves to whether the user's text may go to this server now. */
  async function clear(): Promise<boolean> {
    const provider = await client.provider().catch((error) => {
      if (!(error instanceof Unreachable)) throw error;
      setUnreachable(true);
    });
    if (!provider || !session) return false;
    const where = whereItRuns(session.server, provider);
    if (store.rows(consents).get(session.server) === where) return true;
    const agreed = await ask({
      title: 'Before you send',
      text:
        `Your text and attachments go to the AI provider: ${where}.\n\n` +
        'No classified material may be entered.\n\nReplies are drafts and can be wrong. Threads stay on this device.',
      answers: { agree: 'Agree and send' },
    });
    if (agreed) await store.transact((tx) => tx.put(consents, session.server, where));
    return Boolean(agreed);
  }

  const offline = !online || unreachable;
  return { offline, ready: !offline && Boolean(session?.tokens), clear };
}
