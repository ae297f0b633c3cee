import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CallProblem } from '@/components/account/CallProblem';
import { LinkSent } from '@/components/account/LinkSent';
import { PasswordField } from '@/components/account/PasswordField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAccount } from '@/contexts/AccountContext';
import { newPasswordSchema } from '@/core/account/credentials';
import { failedWith, useLinkRequest, usePasswordChange } from '@/hooks/account';
import { useGoBack } from '@/hooks/stage';

export default function SetPassword(): ReactElement {
  const { email = '' } = useAccount();
  const afterLink = useLocalSearchParams<{ after?: 'link' }>().after === 'link';
  const [current, setCurrent] = useState('');
  const [password, setPassword] = useState('');
  const [fault, setFault] = useState<string>();
  const change = usePasswordChange();
  const link = useLinkRequest();
  const goBack = useGoBack();
  const atCurrent = failedWith(change.error, 'wrong_password') || failedWith(change.error, 'link_required');
  const needsCurrent = !afterLink || atCurrent || current !== '';

  function save(): void {
    const parsed = newPasswordSchema.safeParse({ password, currentPassword: current || undefined });
    setFault(parsed.error?.issues[0]?.message);
    if (parsed.success && !change.isPending) change.mutate(parsed.data);
  }

  if (change.isSuccess) {
    return (
      <Screen footer={<Button label="Continue" onPress={goBack} />}>
        <Banner
          icon="check"
          title="Password saved"
          text="Your other devices will ask you to sign in again."
        />
      </Screen>
    );
  }
  return (
    <Screen header={<TopBar title={afterLink ? 'Set a password' : 'Change password'} onBack={goBack} />}>
      {needsCurrent && (
        <PasswordField
          label="Current password"
          choosing={false}
          value={current}
          error={atCurrent ? change.error?.message : undefined}
          onChangeText={setCurrent}
        />
      )}
      <PasswordField
        label="New password"
        choosing
        value={password}
        error={fault}
        onChangeText={setPassword}
        onSubmitEditing={save}
      />
      <CallProblem error={link.error ?? (atCurrent ? null : change.error)} />
      <Button label="Save password" busy={change.isPending} onPress={save} />
      {link.isSuccess && <LinkSent email={email} delivery={link.data.delivery} />}
      {needsCurrent && (
        <Button
          kind="link"
          label="Forgot it, or never had one? Get a link"
          busy={link.isPending}
          onPress={() => link.mutate(email)}
        />
      )}
    </Screen>
  );
}
