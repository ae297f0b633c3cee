import type { ReactElement } from 'react';

import { CallProblem } from '@/components/account/CallProblem';
import { Masthead } from '@/components/account/Masthead';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Track } from '@/components/ui/Track';
import { useSignOut } from '@/hooks/account';
import { useSyncStatus } from '@/hooks/sync';

export default function FirstFetch(): ReactElement {
  const { online, problem, progress, retry } = useSyncStatus();
  const signOut = useSignOut();
  const { received = 0, remaining = 1 } = progress ?? {};
  const percent = remaining === 0 ? 100 : Math.floor((100 * received) / (received + remaining));

  return (
    <Screen
      backdrop="fade"
      footer={<Button small kind="quiet" label="Sign out" onPress={() => signOut.mutate()} />}
    >
      <Masthead
        title="Fetching your training"
        text="Your plan and recent sessions come first. After that, the app works with no signal."
      />
      <Track name="Fetched so far" value={percent} max={100} />
      <AppText as="row" tone="accent" center>{`${percent}%`}</AppText>
      {!online && (
        <Notice
          tone="notice"
          icon="wifi-off"
          title="You are offline"
          text="It carries on from here once you are connected."
        />
      )}
      {online && problem !== undefined && (
        <Notice tone="danger" text={problem}>
          <Button small kind="quiet" label="Try again" onPress={retry} />
        </Notice>
      )}
      <CallProblem error={signOut.error} />
    </Screen>
  );
}
