import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction, useCommit } from '../../state/action';
import { useSession } from '../../state/team';
import { Avatar } from '../../ui/Avatar';
import { Card, Rows, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';
import { LOCAL_SERVER, networkTable, useLocalServer } from './online';
import { NeedsAccount, SessionNotice } from './SignInPrompt';

export function AccountScreen() {
  const go = useGo();
  const session = useSession();
  const { auth } = useAccount();
  const { ask, toast } = usePrompts();
  const { run, error } = useAction();
  const commit = useCommit();
  const localServer = useLocalServer();
  if (!session) return <NeedsAccount title="Account" />;

  const signOut = () =>
    run(async () => {
      const text = session.team
        ? 'Sync stops until you sign in again, and all records stay on this device. Signing in to another account then removes your teammates’ records, and your waiting changes are never sent.'
        : 'Your records stay on this device.';
      if (!(await ask({ title: 'Sign out?', text, answers: { signOut: 'Sign out' } }))) return;
      await auth.signOut();
      go.back();
      toast({ text: 'Signed out' });
    });

  return (
    <Screen title="Account" error={error}>
      <Inline gap="m">
        <Avatar of={session.user.name} large />
        <Stack gap="none" grow>
          <Text variant="heading">{session.user.name}</Text>
          <Text ink="muted" selectable>
            {session.user.email}
          </Text>
        </Stack>
      </Inline>
      <SessionNotice />
      <Rows>
        <Row icon={Smartphone} title="Devices" detail="Sign out a lost phone" onPress={() => go.to('devices')} />
        <Row icon={KeyRound} title="Change password" onPress={() => go.to('changePassword')} />
      </Rows>
      <Section title="Server">
        <Card>
          <Fact icon={Server} text={session.server} />
          <SwitchField
            label="It is on a local network"
            hint="Try it even when this device says it is offline"
            value={localServer}
            onChange={(on) => commit((tx) => tx.put(networkTable, LOCAL_SERVER, on))}
          />
        </Card>
      </Section>
      <Rows>
        <Row icon={LogOut} title="Sign out" onPress={signOut} />
        <Row icon={UserRoundX} title="Delete account" onPress={() => go.to('deleteAccount')} />
      </Rows>
    </Screen>
  );
}
