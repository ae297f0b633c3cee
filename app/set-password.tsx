import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CallProblem } from '@/components/account/CallProblem';
import { LinkSent } from '@/components/account/LinkSent';
import { PasswordField } from '@/components/account/PasswordField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAccount } from '@/contexts/AccountContext';
import { newPasswordSchema } from '@/core/account/credentials';
import { useLinkRequest, usePasswordChange } from '@/hooks/account';
import { FIRST_SCREEN, useStage } from '@/hooks/stage';

export default function SetPassword(): ReactElement {
  const { email } = useAccount();
  const stage = useStage();
  const [password, setPassword] = useState('');
  const [fault, setFault] = useState<string>();
  const change = usePasswordChange();
  const link = useLinkRequest();
  const goOn = (): void => (router.canGoBack() ? router.back() : router.replace(FIRST_SCREEN[stage]));

  function save(): void {
    const parsed = newPasswordSchema.safeParse({ password });
    setFault(parsed.error?.issues[0]?.message);
    if (parsed.success && !change.isPending) change.mutate(parsed.data.password);
  }

  if (change.isSuccess) {
    return (
      <Screen footer={<Button label="Continue" onPress={goOn} />}>
        <Banner
          icon="check"
          title="Password saved"
          text="Your other devices will ask you to sign in again."
        />
      </Screen>
    );
  }
  return (
    <Screen header={<TopBar title="Set a password" onBack={goOn} />}>
      <AppText tone="muted">{`You can set one for ${email} soon after signing in with an e-mail link.`}</AppText>
      <PasswordField
        label="New password"
        choosing
        value={password}
        error={fault}
        onChangeText={setPassword}
        onSubmitEditing={save}
      />
      <CallProblem error={link.error ?? change.error} />
      <Button label="Save password" busy={change.isPending} onPress={save} />
      {link.isSuccess && <LinkSent email={email} delivery={link.data.delivery} />}
      <Button kind="link" label="Send me a link" busy={link.isPending} onPress={() => link.mutate(email)} />
    </Screen>
  );
}
