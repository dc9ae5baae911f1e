import { passwordChange } from '@ca/core/accounts/schemas';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useForm } from '../../state/form';
import { Button } from '../../ui/Button';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { useAccount } from './AccountProvider';
import { PasswordField } from './PasswordField';

export function ChangePassword() {
  const go = useGo();
  const account = useAccount();
  const { toast } = usePrompts();
  const form = useForm(passwordChange, { current: '', password: '' });
  const submit = () =>
    form.submit(async ({ current, password }) => {
      await account.changePassword(current, password);
      go.back();
      toast({ text: 'Password changed' });
    });
  return (
    <Screen
      title="Change password"
      error={form.error}
      footer={<Button kind="primary" label="Change password" busy={form.busy} onPress={submit} />}
    >
      <Text ink="muted">Your other devices will need to sign in again.</Text>
      <PasswordField label="Current password" {...form.field('current')} />
      <PasswordField label="New password" isNew {...form.field('password')} onSubmitEditing={submit} />
    </Screen>
  );
}
