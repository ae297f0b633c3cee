import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkEntry } from '@/components/account/LinkEntry';
import { Masthead } from '@/components/account/Masthead';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';
import { useLinkEntry } from '@/hooks/account';
import { useGoOn, useStage } from '@/hooks/stage';

export default function SignInLink(): ReactElement {
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? /token=([\w-]+)/.exec(params['#'] ?? '')?.[1];
  const { account } = usePresence();
  const stage = useStage();
  const entry = useLinkEntry();
  const goOn = useGoOn();
  const back = <Button small kind="quiet" label={account ? 'Not now' : 'Back to sign-in'} onPress={goOn} />;

  if (!token) {
    return (
      <Screen backdrop="fade" footer={back}>
        <Masthead
          title="This link is incomplete"
          text="Open it again from the e-mail, or ask for a new one."
        />
      </Screen>
    );
  }
  if (!entry.isSuccess || entry.variables.token !== token || !account || stage === 'opening') {
    return <LinkEntry key={token} token={token} entry={entry} back={back} />;
  }
  const { email, hasPassword } = entry.data;
  const footer = (
    <>
      <Button label="Continue" onPress={goOn} />
      <Button
        small
        kind="quiet"
        label={hasPassword ? 'Set a new password' : 'Set a password'}
        onPress={() => router.replace('/set-password?after=link')}
      />
    </>
  );
  return (
    <Screen backdrop="fade" footer={footer}>
      <Masthead title="You are signed in" text={email} />
      {!hasPassword && <Notice text="This account has no password. Set one, or keep using links." />}
    </Screen>
  );
}
