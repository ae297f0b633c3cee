import type { UseMutationResult } from '@tanstack/react-query';

import type { OwnExercise } from '@/core/model/ownExercise';
import type { PlanInputs } from '@/core/model/profile';
import { saveOwnExercise, type OwnExerciseInput } from '@/services/plan/ownExercise';
import { editPlan, finishSetup, type Setup } from '@/services/plan/setup';

import { useLocalMutation } from './localQueries';

type Save<Input> = UseMutationResult<void, Error, Input>;

export function useFinishSetup(): Save<Setup> {
  return useLocalMutation(finishSetup);
}

export function useEditPlan(): Save<PlanInputs> {
  return useLocalMutation(editPlan);
}

export function useSaveOwnExercise(): UseMutationResult<OwnExercise, Error, OwnExerciseInput> {
  return useLocalMutation(saveOwnExercise);
}
