import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';
import type { OpenSession } from '@/core/session/openSession';
import { carryOn } from '@/core/session/pause';
import { doneSetsOf, slotsOf } from '@/core/session/slots';
import { useSessionActions, useSessionState } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';

interface PausedChoicesProps {
  readonly open: OpenSession;
  readonly onShowSession: () => void;
}

/** After Called away: what remains, or finishing with what was done. */
export function PausedChoices({ open, onShowSession }: PausedChoicesProps): ReactElement {
  const { catalogue } = useTraining();
  const { edit } = useSessionActions();
  const { finish, stop } = useSessionFlow();
  const saveError = useSessionState((state) => state.saveError);
  const names = slotsOf(open).flatMap(({ exercise, left }) =>
    left > 0 ? [catalogue.get(exercise.exerciseId).name] : [],
  );
  const thenShow = (saved: boolean): void => void (saved && onShowSession());
  return (
    <>
      <SaveFailure error={saveError} />
      <Button
        kind="white"
        icon="play"
        label="Resume"
        onPress={() => void edit((held, { now }) => carryOn(held, now)).then(thenShow)}
      />
      {names.length > 0 && <AppText as="caption" tone="muted">{`Still to do: ${names.join(', ')}.`}</AppText>}
      {doneSetsOf(open).length > 0 ? (
        <Button
          small
          kind="quiet"
          icon="flag"
          label="Finish with what I did"
          onPress={() => void finish().then(thenShow)}
        />
      ) : (
        <Button small kind="quiet" label="Discard" onPress={() => void stop(open.session.id)} />
      )}
    </>
  );
}
