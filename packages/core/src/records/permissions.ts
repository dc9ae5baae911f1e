export type Role = 'member' | 'lead';

export interface Actor {
  userId: string;
  role: Role;
}

/** The body of a record's `access` part. */
export interface Access {
  ownerId: string;
  assigneeId?: string | null;
}

export interface Write {
  part: string;
  /** The record's winning `access`, or null while the record is being created. */
  access: Access | null;
  /** The part has no earlier version. */
  first: boolean;
  /** The new body, when the part is `access`. */
  nextAccess?: Access;
}

/** The one rule for shared records. Screens, file import and the server all ask it. */
export function canWrite({ userId, role }: Actor, { part, access, first, nextAccess }: Write): boolean {
  if (role === 'lead') return true;
  const owns = access?.ownerId === userId;
  switch (part) {
    case 'access': {
      if (nextAccess?.ownerId !== userId || (access && !owns)) return false;
      const before = access?.assigneeId ?? null;
      const after = nextAccess.assigneeId ?? null;
      return after === before || after === userId || (after === null && before === userId);
    }
    case 'status':
      return owns || access?.assigneeId === userId;
    case 'rank':
      return owns && first;
    case 'review':
      return false;
    default:
      return owns;
  }
}
