import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { MIN_PASSWORD_LENGTH } from '@/core/account/credentials';

interface PasswordFieldProps extends ComponentProps<typeof Field> {
  /** Whether the password is being chosen, so that a password manager offers a new one. */
  readonly choosing: boolean;
}

export function PasswordField({ choosing, ...field }: PasswordFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      icon="lock"
      placeholder={choosing ? `${MIN_PASSWORD_LENGTH} or more characters` : undefined}
      secureTextEntry={!shown}
      autoComplete={choosing ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <Tap
          aria-label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
          style={styles.eye}
        >
          <Icon name={shown ? 'eye-off' : 'eye'} tone="muted" />
        </Tap>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  eye: { alignItems: 'center', justifyContent: 'center' },
});
