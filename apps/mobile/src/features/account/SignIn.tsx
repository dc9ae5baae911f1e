import { parseAddress, serverAddress } from '@ca/core/accounts/address';
import { REFUSALS } from '@ca/core/accounts/refusals';
import { credentials, formatCode, registration } from '@ca/core/accounts/schemas';
import { sessionOf } from '@ca/core/accounts/session';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { homeAddress } from '../../platform/network';
import { useForm } from '../../state/form';
import { useStore } from '../../state/store';
import { useSession } from '../../state/team';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Fact } from '../../ui/Fact';
import { usePrompts } from '../../ui/Prompts';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useAccount } from './AccountProvider';
import { PasswordField } from './PasswordField';

const MODES = { signIn: 'Sign in', signUp: 'Create account' };
type Mode = keyof typeof MODES;

const SCHEMAS = {
  signIn: v.object({ server: serverAddress, ...credentials.entries }),
  signUp: v.object({ server: serverAddress, ...registration.entries }),
};

function codeIn(address: string): string {
  return v.is(serverAddress, address) ? formatCode(parseAddress(address).code) : '';
}

export function SignIn() {
  const go = useGo();
  const store = useStore();
  const { auth } = useAccount();
  const { ask, toast } = usePrompts();
  const session = useSession();
  const offeredCode = session ? '' : codeIn(homeAddress ?? '');
  const [mode, setMode] = useState<Mode>(offeredCode ? 'signUp' : 'signIn');
  const form = useForm(SCHEMAS[mode], {
    server: homeAddress ?? session?.server ?? '',
    name: '',
    email: session?.user.email ?? '',
    password: '',
    code: offeredCode,
  });

  function chooseMode(next: Mode) {
    setMode(next);
    form.hookForm.reset(form.values);
    form.setError(undefined);
  }

  function enterServer(address: string) {
    form.set('server', address);
    if (codeIn(address)) form.set('code', codeIn(address));
  }

  async function mayLeaveTeam(server: string, email: string) {
    if (!session?.team) return true;
    if (session.server === parseAddress(server).server && session.user.email === email.trim().toLowerCase())
      return true;
    return ask({
      title: 'Use another account?',
      text: `Your teammates’ records from ${session.team.name} leave this device, and changes not yet synced are not sent to them. Your own records stay, as private.`,
      answers: { change: 'Use another account' },
      destructive: true,
    });
  }

  const submit = () =>
    form.submit(async ({ server, name, email, password, code }) => {
      if (!(await mayLeaveTeam(server, email))) return;
      if (mode === 'signUp') await auth.signUp(server, { name, email, password, code });
      else await auth.signIn(server, { email, password });
      go.back();
      const team = sessionOf(store)?.team;
      if (team) toast({ text: `Signed in to ${team.name}` });
      else toast({ text: 'Signed in', action: { label: 'Set up a team', onPress: () => go.to('team') } });
    });

  return (
    <Screen
      title={MODES[mode]}
      error={form.hasError('server', 'name', 'email', 'password', 'code') ? undefined : form.error}
      footer={
        <>
          <Button kind="primary" label={MODES[mode]} busy={form.busy} onPress={submit} />
          <Button kind="quiet" label="Continue offline" onPress={go.back} />
        </>
      }
    >
      <Segments labels={MODES} value={mode} onChange={chooseMode} />
      {session?.ended ? (
        <Banner tone="warning" text={`${REFUSALS[session.ended][1]} Your records are still on this device.`} />
      ) : (
        <Text ink="muted">
          An account is for team sync and the assistant. Records stay private until you share them.
        </Text>
      )}
      {homeAddress ? (
        <>
          <Fact icon={Server} text={new URL(homeAddress).host} />
          <Banner tone="danger" text={form.field('server').error} />
        </>
      ) : (
        <TextField
          label="Server address"
          hint="Paste the address that your lead or the server gave you"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('server')}
          onChange={enterServer}
        />
      )}
      {mode === 'signUp' && (
        <TextField label="Name" placeholder="As your team knows you" autoCapitalize="words" {...form.field('name')} />
      )}
      <TextField
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        importantForAutofill="yes"
        {...form.field('email')}
      />
      <PasswordField label="Password" isNew={mode === 'signUp'} {...form.field('password')} onSubmitEditing={submit} />
      {mode === 'signUp' ? (
        <TextField
          label="Invite or enrolment code"
          hint="An invite code also joins you to its team"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('code')}
          onSubmitEditing={submit}
        />
      ) : (
        <Text variant="small" ink="muted">
          Forgot your password? Whoever runs the server can reset it.
        </Text>
      )}
    </Screen>
  );
}
