import type { Device } from '@ca/core/accounts/schemas';
import { formatDate, formatDateTime } from '@ca/core/dates';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback, useEffect, useState } from 'react';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { useSession } from '../../state/team';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Spinner } from '../../ui/Progress';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';
import { NeedsAccount } from './SignInPrompt';

export function Devices() {
  const session = useSession();
  const account = useAccount();
  const { ask, toast } = usePrompts();
  const { run, busy, error } = useAction();
  const [devices, setDevices] = useState<Device[]>();
  const load = useCallback(() => run(async () => setDevices(await account.devices())), [account, run]);
  const signedIn = Boolean(session?.tokens);
  useEffect(() => {
    if (signedIn) void load();
  }, [signedIn, load]);
  if (!session?.tokens) return <NeedsAccount title="Devices" />;

  async function revoke({ id, name }: Device) {
    const text =
      'It stops syncing at once. Records already on it are not erased: they stay encrypted behind its PIN. If it was lost, its owner should change their password too.';
    if (!(await ask({ title: `Revoke ${name}?`, text, answers: { revoke: 'Revoke' }, destructive: true }))) return;
    await run(async () => {
      await account.revokeDevice(id);
      setDevices((listed) => listed?.filter((device) => device.id !== id));
      toast({ text: 'Device revoked' });
    });
  }

  const ownerOf = (userId: string) => session.team?.members.find((member) => member.userId === userId)?.name;
  const owners = new Set([session.user.id, ...(devices ?? []).map(({ userId }) => userId)]);
  const rowsOf = (userId: string, owner: string) =>
    devices
      ?.filter((device) => device.userId === userId)
      .map((device) => {
        const current = device.id === session.deviceId;
        const name = `Revoke ${device.name}, ${owner}`;
        return (
          <Row
            key={device.id}
            icon={Smartphone}
            title={device.name}
            detail={`Signed in ${formatDate(device.signedInAt)}\nSeen ${formatDateTime(device.lastSeenAt)}`}
            unclipped
            trailing={current && <Badge label="This device" tone="accent" />}
            control={!current && <Button kind="quiet" label="Revoke" name={name} onPress={() => revoke(device)} />}
          />
        );
      });

  return (
    <Screen title="Devices">
      <Banner tone="danger" text={error} action={{ label: 'Reload', onPress: load }} />
      {busy && !devices && <Spinner />}
      {devices &&
        [...owners].map((userId) => {
          const owner = userId === session.user.id ? 'Yours' : (ownerOf(userId) ?? 'A new member');
          return (
            <Section key={userId} title={owner}>
              <Rows>{rowsOf(userId, owner)}</Rows>
            </Section>
          );
        })}
      {devices && session.team?.role === 'member' && (
        <Text variant="small" ink="muted">
          A lead can revoke your devices too, if you have none at hand.
        </Text>
      )}
    </Screen>
  );
}
