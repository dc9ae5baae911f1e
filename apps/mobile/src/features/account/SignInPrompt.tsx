import { REFUSALS } from '@ca/core/accounts/refusals';
import UserRound from 'lucide-react-native/icons/user-round';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useSession } from '../../state/team';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';

/** Shown for as long as the server has ended the session. */
export function SessionNotice() {
  const go = useGo();
  const ended = useSession()?.ended;
  if (!ended) return null;
  const action = { label: 'Sign in', name: 'Sign in again', onPress: () => go.to('signIn') };
  return <Banner tone="warning" text={REFUSALS[ended][1]} action={action} />;
}

/** Stands in for a screen that needs an account, when it is opened by its address. */
export function NeedsAccount({ title }: { title: string }) {
  const go = useGo();
  return (
    <Screen title={title}>
      <EmptyState
        icon={UserRound}
        title="You are not signed in"
        text="Sign in to share records with a team and to use the assistant."
        action={{ label: 'Sign in', onPress: () => go.to('signIn') }}
      />
    </Screen>
  );
}
