import type { UseMutationResult } from '@tanstack/react-query';

import type { PlanInputs } from '@/core/model/profile';
import { editPlan, finishSetup, type Setup } from '@/services/plan/setup';

import { useLocalMutation } from './localQueries';

type Save<Input> = UseMutationResult<void, Error, Input>;

export function useFinishSetup(): Save<Setup> {
  return useLocalMutation(finishSetup);
}

export function useEditPlan(): Save<PlanInputs> {
  return useLocalMutation(editPlan);
}
