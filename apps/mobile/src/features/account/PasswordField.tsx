import { PASSWORD_MINIMUM } from '@ca/core/accounts/schemas';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../../ui/Button';
import { TextField, type TextFieldProps } from '../../ui/TextField';

/** A long password is easier to check by eye than to type twice. */
export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  const toggle = `${shown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`;
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      importantForAutofill="yes"
      hint={isNew ? `${PASSWORD_MINIMUM} characters or more. A few unrelated words work well.` : undefined}
      trailing={<IconButton label={toggle} icon={shown ? EyeOff : Eye} onPress={() => setShown(!shown)} />}
      {...field}
    />
  );
}
