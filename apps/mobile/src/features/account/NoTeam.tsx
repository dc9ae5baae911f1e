import { invitation, newTeam } from '@ca/core/accounts/schemas';
import { useForm } from '../../state/form';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAccount } from './AccountProvider';

export function NoTeam() {
  const account = useAccount();
  const joining = useForm(invitation, { code: '' });
  const creating = useForm(newTeam, { name: '' });
  const join = () => joining.submit(({ code }) => account.joinTeam(code));
  const create = () => creating.submit(({ name }) => account.createTeam(name));
  return (
    <>
      <Text ink="muted">A team works from one picture. Your records stay private until you share them.</Text>
      <Section title="Join your team">
        <Card>
          <TextField
            label="Invite code"
            hint="Eight characters, from your lead"
            autoCapitalize="characters"
            autoCorrect={false}
            {...joining.field('code')}
            error={joining.field('code').error ?? joining.error}
            onSubmitEditing={join}
          />
          <Button kind="primary" label="Join team" busy={joining.busy} onPress={join} />
        </Card>
      </Section>
      <Section title="Or start one, as its lead">
        <Card>
          <TextField
            label="Team name"
            {...creating.field('name')}
            error={creating.field('name').error ?? creating.error}
            onSubmitEditing={create}
          />
          <Button label="Create team" busy={creating.busy} onPress={create} />
        </Card>
      </Section>
    </>
  );
}
