import { count, joinPresent } from '@ca/core/text';
import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useGo } from '../../navigation/go';
import { useSession } from '../../state/team';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ROLE_LABELS } from './Members';
import { SessionNotice } from './SignInPrompt';

export function AccountSettings() {
  const go = useGo();
  const session = useSession();
  const team = session?.team;
  const teamDetail = team && joinPresent([team.name, ROLE_LABELS[team.role], count(team.members.length, 'member')]);
  return (
    <Section title="Account and team">
      <SessionNotice />
      {session ? (
        <Rows>
          <Row icon={UserRound} title="Account" detail={session.user.email} onPress={() => go.to('account')} />
          <Row icon={Users} title="Team" detail={teamDetail ?? 'Create or join one'} onPress={() => go.to('team')} />
        </Rows>
      ) : (
        <Rows>
          <Row
            icon={LogIn}
            title="Sign in or create an account"
            detail="For team sync and the assistant"
            onPress={() => go.to('signIn')}
          />
        </Rows>
      )}
    </Section>
  );
}
