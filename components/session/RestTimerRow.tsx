import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { endRest } from '@/core/session/rest';
import { useSessionActions } from '@/hooks/session';
import { useChangePreferences, useTraining } from '@/hooks/training';

/** Turning the timer off also ends a rest that is running. */
export function RestTimerRow(): ReactElement {
  const { restTimer } = useTraining().preferences;
  const change = useChangePreferences();
  const { edit } = useSessionActions();

  function toggle(): void {
    change.mutate({ restTimer: !restTimer });
    if (restTimer) void edit(endRest);
  }

  return (
    <>
      <Row icon="watch" label="Rest timer" checked={restTimer} onPress={toggle} />
      <SaveFailure error={change.error} />
    </>
  );
}
