import type { Role } from '@ca/core/records/permissions';
import type { Kysely } from 'kysely';

/**
 * Every table. Sync adds its own by declaration merging. Instants are milliseconds since 1970. Columns are text,
 * integers or bytes only, which mean the same in both databases.
 */
export interface Tables {
  settings: { name: string; value: string };
  teams: { id: string; name: string; inviteCode: string; inviteExpiresAt: number; createdBy: string };
  users: {
    id: string;
    email: string;
    name: string;
    passwordHash: string;
    teamId: string | null;
    role: Role;
    createdAt: number;
    disabledAt: number | null;
  };
  /** One row for each sign-in. Revoking deletes it. */
  devices: { id: string; userId: string; name: string; tokenHash: string; signedInAt: number; lastSeenAt: number };
  /** Everyone who is or has been in a team, so that what they wrote keeps its author's name. */
  memberships: { teamId: string; userId: string };
  attempts: { key: string; count: number; resetAt: number };
}

/** The database, or a transaction on it. SQLite has one connection, so inside a transaction use only the latter. */
export type Db = Kysely<Tables>;
