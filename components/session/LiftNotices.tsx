import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { setSkipped } from '@/core/session/logging';
import { useSessionActions } from '@/hooks/session';

export function SkippedNotice({ liftId }: { readonly liftId: string }): ReactElement {
  const { edit } = useSessionActions();
  const takeBack = (): void => void edit((open) => setSkipped(open, liftId, false));
  return (
    <Notice tone="muted" icon="skip-forward" title="Skipped" text="Sets already ticked still count.">
      <Button small kind="quiet" label="Do it after all" onPress={takeBack} />
    </Notice>
  );
}

/** For a lift that was in the session before the user said that it, or an area that it loads, is to be avoided. */
export function AvoidedNotice({ onSwap }: { readonly onSwap: () => void }): ReactElement {
  return (
    <Notice tone="notice" icon="slash" text="Your plan now leaves this exercise out.">
      <Button small kind="quiet" label="Pick another" onPress={onSwap} />
    </Notice>
  );
}
