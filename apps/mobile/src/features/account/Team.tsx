import { Unreachable } from '@ca/core/accounts/refusals';
import type { Team as TeamInfo } from '@ca/core/accounts/schemas';
import LogOut from 'lucide-react-native/icons/log-out';
import { useCallback, useEffect, useState } from 'react';
import { Screen } from '../../navigation/Screen';
import { messageOf, useAction } from '../../state/action';
import { useSession } from '../../state/team';
import { Banner } from '../../ui/Banner';
import { Rows } from '../../ui/Card';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';
import { Invite } from './Invite';
import { Members } from './Members';
import { NoTeam } from './NoTeam';
import { NeedsAccount, SessionNotice } from './SignInPrompt';

export const leavingEffect = ({ name, members }: TeamInfo) =>
  members.length > 1
    ? `Your own records stay on this device, as private, and ${name} keeps what you have synced. Your teammates’ records leave this device.`
    : `You are the last member, so ${name} and all its records are deleted from the server. Your own stay on this device, as private.`;

/** The roster is kept on the device, so it shows offline. Opening the screen fetches the current one. */
function Freshness() {
  const account = useAccount();
  const [problem, setProblem] = useState<string>();
  const reload = useCallback(() => {
    setProblem(undefined);
    account.reload().catch((error) => {
      setProblem(
        error instanceof Unreachable ? 'The server cannot be reached. This is as last seen.' : messageOf(error),
      );
    });
  }, [account]);
  useEffect(reload, [reload]);
  return <Banner tone="warning" text={problem} action={{ label: 'Retry', onPress: reload }} />;
}

export function Team() {
  const session = useSession();
  const account = useAccount();
  const { ask } = usePrompts();
  const { run, error } = useAction();
  if (!session) return <NeedsAccount title="Team" />;
  const { team } = session;

  const leave = (from: TeamInfo) =>
    run(async () => {
      const question = { title: `Leave ${from.name}?`, text: leavingEffect(from), destructive: true };
      if (await ask({ ...question, answers: { leave: 'Leave' } })) await account.leaveTeam();
    });

  return (
    <Screen title="Team" error={error}>
      {session.ended ? <SessionNotice /> : <Freshness />}
      {team ? (
        <>
          <Text role="heading" aria-level={2} variant="title">
            {team.name}
          </Text>
          {team.invite && <Invite server={session.server} {...team.invite} />}
          <Members team={team} selfId={session.user.id} />
          <Rows>
            <Row icon={LogOut} title="Leave team" onPress={() => leave(team)} />
          </Rows>
        </>
      ) : (
        <NoTeam />
      )}
    </Screen>
  );
}
