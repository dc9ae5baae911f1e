import type { Member } from '@ca/core/accounts/schemas';
import { SESSION_KEY, type Session, sessionTable } from '@ca/core/accounts/session';
import { useRow } from './store';

export type { Member };

const NOBODY: readonly Member[] = [];

/** The account as last seen, or nothing in local mode. Its `tokens` are null once the server has ended it. */
export const useSession = (): Session | undefined => useRow(sessionTable, SESSION_KEY);

/** The team as last seen, this user included. Empty without a team. */
export const useMembers = (): readonly Member[] => useSession()?.team?.members ?? NOBODY;
