import type { UseMutationResult } from '@tanstack/react-query';

import type { OwnExercise } from '@/core/model/ownExercise';
import type { PlanInputs } from '@/core/model/profile';
import { USUAL_PLACES, type UsualPlace } from '@/core/model/vocabulary';
import { saveOwnExercise, type OwnExerciseInput } from '@/services/plan/ownExercise';
import { editPlan, finishSetup, type Setup } from '@/services/plan/setup';

import { useLocalMutation } from './localQueries';
import { useHomeNews } from './sessionQueries';
import { useTraining } from './training';

type Save<Input> = UseMutationResult<void, Error, Input>;

/** Where the user is training. With two places it is the one that a link asks for, or else the one that Home shows. */
export function useCurrentPlace(asked?: string): UsualPlace {
  const { location } = useTraining().profile;
  const lastPlace = useHomeNews().data?.lastPlace;
  return location === 'both'
    ? (USUAL_PLACES.find((place) => place === asked) ?? lastPlace ?? 'gym')
    : location;
}

export function useFinishSetup(): Save<Setup> {
  return useLocalMutation(finishSetup);
}

export function useEditPlan(): Save<PlanInputs> {
  return useLocalMutation(editPlan);
}

export function useSaveOwnExercise(): UseMutationResult<OwnExercise, Error, OwnExerciseInput> {
  return useLocalMutation(saveOwnExercise);
}
