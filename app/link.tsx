import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CallProblem } from '@/components/account/CallProblem';
import { Masthead } from '@/components/account/Masthead';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { usePresence } from '@/contexts/AccountContext';
import { useLinkEntry } from '@/hooks/account';
import { FIRST_SCREEN, useStage } from '@/hooks/stage';

/** The link is used only on a press, because a mail scanner may open it and run its scripts. */
export default function SignInLink(): ReactElement {
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? /token=([\w-]+)/.exec(params['#'] ?? '')?.[1];
  const { account } = usePresence();
  const stage = useStage();
  const entry = useLinkEntry();
  const goOn = (): void => router.dismissTo(FIRST_SCREEN[stage]);

  if (entry.isSuccess && entry.variables === token && account && stage !== 'opening') {
    const { email, hasPassword } = entry.data;
    return (
      <Screen
        backdrop="fade"
        footer={
          <>
            <Button label="Continue" onPress={goOn} />
            <Button
              small
              kind="quiet"
              label="Set a password"
              onPress={() => router.replace('/set-password')}
            />
          </>
        }
      >
        <Masthead title="You are signed in" text={email} />
        {!hasPassword && (
          <Notice text="This account has no password now, as a first link ends any that was set before it. Set one, or keep using links." />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      backdrop="fade"
      footer={
        <>
          {token && (
            <Button label="Sign in here" busy={entry.isPending} onPress={() => entry.mutate(token)} />
          )}
          <Button small kind="quiet" label={account ? 'Back to the app' : 'Back to sign-in'} onPress={goOn} />
        </>
      }
    >
      <Masthead title="Your sign-in link" text="Use it on the device that you want to train with." />
      {!token && (
        <Notice
          tone="danger"
          text="This link is incomplete. Open it again from the e-mail, or ask for a new one."
        />
      )}
      {token && account && !entry.isPending && (
        <Notice
          tone="notice"
          text={`${account.email} is signed in here. The link’s account will take its place.`}
        />
      )}
      <CallProblem error={entry.error} />
    </Screen>
  );
}
