import type { ReactElement } from 'react';

import { Breakdown } from '@/components/shell/Breakdown';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { forgetSavedSignIn, retryLaunch, UnreadableVault, wordsFor } from '@/hooks/account';

export function LaunchFailure({ error }: { readonly error: Error }): ReactElement {
  return (
    <Breakdown retry={retryLaunch}>
      <Notice tone="muted" text={wordsFor(error)}>
        {error instanceof UnreadableVault && (
          <Button small kind="tinted" label="Sign in again" onPress={() => void forgetSavedSignIn()} />
        )}
      </Notice>
    </Breakdown>
  );
}
