import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { nextSequence } from '@/core/adapt/known';
import { saving } from '@/core/model/edits';
import { preferenceRecords } from '@/core/model/preferences';
import { FIND_AGAIN_DAYS } from '@/core/session/gap';
import { useTraining, useTrainingEdit } from '@/hooks/training';

interface WelcomeNoteProps {
  readonly lastStartedAt: number;
  readonly daysSinceLast: number;
  /** Left out once today is lighter. */
  readonly onLighter?: () => void;
}

/** A gap changes nothing by itself, so these are only offers. */
export function WelcomeNote({ lastStartedAt, daysSinceLast, onLighter }: WelcomeNoteProps): ReactElement {
  const isFinding = useTraining().preferences.findAgainFrom > lastStartedAt;
  const edit = useTrainingEdit();
  const findAgain = (): void =>
    edit.mutate((state, now) =>
      saving('preference', preferenceRecords({ findAgainFrom: nextSequence(state, now) })),
    );
  return (
    <Notice
      icon="sunrise"
      title="Welcome back"
      text={
        isFinding
          ? 'Each lift will ask how a set felt, and move to the weight that fits you now.'
          : 'Your plan is where you left it.'
      }
    >
      {onLighter && <Button small kind="quiet" label="Make today lighter" onPress={onLighter} />}
      {daysSinceLast >= FIND_AGAIN_DAYS && !isFinding && (
        <Button small kind="quiet" label="Find my weights again" onPress={findAgain} />
      )}
      <SaveFailure error={edit.error} />
    </Notice>
  );
}
