import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import type { UsualPlace } from '@/core/model/vocabulary';
import { filledMinutes, fillingTime } from '@/core/session/fillOffer';
import { useTraining, useTrainingEdit } from '@/hooks/training';

interface FillOfferProps {
  readonly place: UsualPlace;
  readonly estimatedMinutes: number;
}

/** It is made until it is answered. After that, the rotation has the switch. */
export function FillOffer({ place, estimatedMinutes }: FillOfferProps): ReactElement | null {
  const training = useTraining();
  const edit = useTrainingEdit();
  const filled = training.records.fillTime.length === 0 && filledMinutes(training, place, estimatedMinutes);
  if (!filled) return null;
  const answer = (on: boolean): void => edit.mutate((state) => fillingTime(state, on));
  return (
    <Notice
      icon="clock"
      tone="muted"
      title="Time to spare"
      text={`This takes about ${estimatedMinutes} of your ${training.profile.sessionMinutes} minutes. With more work in each session it would take about ${filled}.`}
    >
      <SaveFailure error={edit.error} />
      <ButtonRow>
        <Button small kind="quiet" label="Fill my time" onPress={() => answer(true)} />
        <Button kind="link" label="Keep it short" onPress={() => answer(false)} />
      </ButtonRow>
    </Notice>
  );
}
