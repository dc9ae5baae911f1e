import { addressWithCode, isLoopback } from '@ca/core/accounts/address';
import { formatCode } from '@ca/core/accounts/schemas';
import { formatDateTime } from '@ca/core/dates';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';

export function Invite({ server, code, expiresAt }: { server: string; code: string; expiresAt: number }) {
  const account = useAccount();
  const { clock, identity } = useStore();
  const { toast } = usePrompts();
  const { run, busy, error } = useAction();
  const valid = expiresAt > clock.now() + identity.clockOffset;

  async function copy() {
    const copied = await setStringAsync(addressWithCode(server, code));
    toast(copied ? { text: 'Invite link copied' } : { text: 'Could not copy. Read out the code.', failed: true });
  }

  return (
    <Section title="Invite code">
      <Card>
        {valid ? (
          <Stack gap="xs">
            <Text variant="title" figures selectable>
              {formatCode(code)}
            </Text>
            <Text variant="small" ink="muted">
              Until {formatDateTime(expiresAt)}, anyone with it can join and read the team’s records.
            </Text>
          </Stack>
        ) : (
          <Text ink="muted">The last code has expired. Make a new one to invite someone.</Text>
        )}
        {isLoopback(new URL(server).hostname) ? (
          <Banner text="Teammates cannot reach this address from their own devices. To serve your network, start the server with --lan." />
        ) : (
          <Fact icon={Server} text={server} />
        )}
        <Banner tone="danger" text={error} />
        <Inline wrap>
          {valid && <Button icon={Copy} label="Copy link" onPress={copy} />}
          <Button icon={RefreshCw} label="New code" busy={busy} onPress={() => run(() => account.renewInvite())} />
        </Inline>
      </Card>
    </Section>
  );
}
