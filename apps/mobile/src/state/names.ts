import { useStore } from './store';
import { useSession } from './team';

/** Names a teammate, past or present. Only someone who has deleted their account has no name left. */
export function useTeammateName() {
  const team = useSession()?.team;
  const { identity } = useStore();
  return (userId: string): string => {
    // Signed out, as after a restore, the device has no roster.
    if (!team) return userId === identity.userId ? 'You' : 'a teammate';
    const isThem = (person: { userId: string }) => person.userId === userId;
    const former = team.former.find(isThem);
    return team.members.find(isThem)?.name ?? (former ? `${former.name} (former member)` : 'a former teammate');
  };
}
