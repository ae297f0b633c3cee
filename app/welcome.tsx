import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { CallProblem } from '@/components/account/CallProblem';
import { LinkSent } from '@/components/account/LinkSent';
import { Masthead } from '@/components/account/Masthead';
import { PasswordField } from '@/components/account/PasswordField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';
import { useWelcomeForm } from '@/hooks/welcomeForm';

const DEPARTURES = {
  signedOut: undefined,
  expired: 'You were signed out. Your training is still on this phone, and syncs once you sign in again.',
  deleted: 'Your account and its data have been deleted.',
};

export default function Welcome(): ReactElement {
  const { lastEmail, departure } = usePresence();
  const [creating, setCreating] = useState(lastEmail === undefined);
  const form = useWelcomeForm(lastEmail ?? '', creating);
  const passwordInput = useRef<TextInput>(null);
  const news = departure && DEPARTURES[departure];

  return (
    <Screen backdrop="fade">
      <Masthead
        title={creating ? 'Train around your shifts' : 'Good to see you'}
        text={creating ? 'A plan with no fixed days that never resets.' : 'Your plan is where you left it.'}
      />
      {news && <Notice text={news} />}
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
      <View>
        <Button
          small
          kind="quiet"
          icon="send"
          label="Send me a link instead"
          busy={form.link.isPending}
          onPress={form.askForLink}
        />
        <Button
          kind="link"
          label={creating ? 'I already have an account' : 'I’m new here'}
          onPress={() => {
            form.clearMessages();
            setCreating(!creating);
          }}
        />
      </View>
    </Screen>
  );
}
