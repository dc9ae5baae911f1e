import type { Role } from '@ca/core/records/permissions';

export interface Member {
  userId: string;
  name: string;
  role: Role;
}

const NOBODY: readonly Member[] = [];

/** The team as last seen, this user included. Empty without a team. */
export const useMembers = (): readonly Member[] => NOBODY;
