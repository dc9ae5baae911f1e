import { useSession } from './team';

/** Names a teammate, past or present. Only someone who has deleted their account has no name left. */
export function useTeammateName() {
  const team = useSession()?.team;
  return (userId: string): string => {
    const isThem = (person: { userId: string }) => person.userId === userId;
    const former = team?.former.find(isThem);
    return team?.members.find(isThem)?.name ?? (former ? `${former.name} (former member)` : 'a former teammate');
  };
}
