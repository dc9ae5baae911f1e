import { accountDeletion } from '@ca/core/accounts/schemas';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useForm } from '../../state/form';
import { useSession } from '../../state/team';
import { Button } from '../../ui/Button';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';
import { PasswordField } from './PasswordField';
import { leavingEffect } from './Team';

export function DeleteAccount() {
  const go = useGo();
  const account = useAccount();
  const team = useSession()?.team;
  const { toast } = usePrompts();
  const form = useForm(accountDeletion, { password: '' });
  const submit = () =>
    form.submit(async ({ password }) => {
      await account.delete(password);
      go.pane('engagements');
      toast({ text: 'Account deleted' });
    });
  return (
    <Screen
      title="Delete account"
      error={form.hasError('password') ? undefined : form.error}
      footer={<Button kind="danger" label="Delete my account" busy={form.busy} onPress={submit} />}
    >
      <Text>
        This removes your name, e-mail address and password from the server and signs out all your devices. It cannot be
        undone.
      </Text>
      <Text>{team ? leavingEffect(team) : 'Your records stay on this device.'}</Text>
      <PasswordField label="Password" {...form.field('password')} />
    </Screen>
  );
}
