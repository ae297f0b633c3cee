import type { ReactElement } from 'react';

import { Tap } from '@/components/ui/Tap';
import type { Exercise } from '@/core/model/exercise';

import { ExerciseStill } from './ExerciseStill';

interface StillButtonProps {
  readonly exercise: Exercise;
  readonly onPress: (exerciseId: string) => void;
}

/** A still that opens the exercise's sheet, for a row whose own tap does something else. */
export function StillButton({ exercise, onPress }: StillButtonProps): ReactElement {
  return (
    <Tap aria-label={`How to do ${exercise.name}`} onPress={() => onPress(exercise.id)}>
      <ExerciseStill exercise={exercise} />
    </Tap>
  );
}
