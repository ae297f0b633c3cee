import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { usePresence } from '@/contexts/AccountContext';
import { useWelcomeForm } from '@/hooks/welcomeForm';

import { CallProblem } from './CallProblem';
import { LinkSent } from './LinkSent';
import { PasswordField } from './PasswordField';
import { PrivacyLink } from './PrivacyLink';

interface SignInFormProps {
  /** Whether it makes an account or signs in to one. */
  readonly creating: boolean;
  readonly onSwitch: () => void;
  /** Another way in, shown under the main button. */
  readonly children?: ReactNode;
}

export function SignInForm({ creating, onSwitch, children }: SignInFormProps): ReactElement {
  const form = useWelcomeForm(usePresence().lastEmail ?? '', creating);
  const passwordInput = useRef<TextInput>(null);
  return (
    <>
      <Field
        label="E-mail"
        icon="mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={form.typed.email}
        error={form.faults.email}
        onChangeText={(text) => form.type('email', text)}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label="Password"
        choosing={creating}
        value={form.typed.password}
        error={form.faults.password}
        onChangeText={(text) => form.type('password', text)}
        onSubmitEditing={form.submit}
      />
      <CallProblem error={form.entry.error ?? form.link.error} />
      <Button
        label={creating ? 'Create account' : 'Sign in'}
        busy={form.entry.isPending}
        onPress={form.submit}
      />
      {form.link.isSuccess && <LinkSent email={form.link.variables} delivery={form.link.data.delivery} />}
      {children}
      <View>
        <Button
          kind="link"
          label={creating ? 'I already have an account' : 'I’m new here'}
          onPress={() => {
            form.clearMessages();
            onSwitch();
          }}
        />
        <Button
          kind="link"
          label={creating ? 'Send me a link instead' : 'Forgot password? Get a link'}
          busy={form.link.isPending}
          onPress={form.askForLink}
        />
        <PrivacyLink />
      </View>
    </>
  );
}
