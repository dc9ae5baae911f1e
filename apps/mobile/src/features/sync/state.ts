import { UserError } from '@ca/core/errors';
import { identityTable } from '@ca/core/store/identity';
import { conflictsOf } from '@ca/core/sync/conflicts';
import { outboxOf } from '@ca/core/sync/outbox';
import type { Idle, SyncStatus } from '@ca/core/sync/service';
import { conflictTable, outboxTable, TEAM_KEY, teamTable } from '@ca/core/sync/tables';
import { useTeammateName } from '../../state/names';
import { useQuery, useRow, useStore } from '../../state/store';

export const useTeamState = () => useRow(teamTable, TEAM_KEY);
export const useOutbox = () => useQuery([outboxTable, teamTable, identityTable], outboxOf);
export const useConflicts = () => useQuery([conflictTable], conflictsOf);

export function useNameOf() {
  const { userId } = useStore().identity;
  const nameOf = useTeammateName();
  return (id: string) => (id === userId ? 'you' : nameOf(id));
}

const IDLE: Record<Idle, string> = {
  'signed-out': 'Sign in to sync',
  'no-team': 'Join a team to sync',
  paused: 'Sync is off',
  offline: 'Offline',
};

export function describeStatus({ idle, failure, live }: SyncStatus): string {
  if (failure) return failure instanceof UserError ? failure.message : 'Sync failed, and will be tried again.';
  if (idle) return IDLE[idle];
  return live ? 'Live: changes arrive as they are made' : 'Checking every 15 seconds';
}
