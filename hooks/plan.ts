import type { UseMutationResult } from '@tanstack/react-query';

import type { PlanInputs, Preferences } from '@/core/model/profile';
import type { Replacement } from '@/core/plan/replace';
import { replaceExercise } from '@/services/plan/replace';
import { editPlan, finishSetup, type Setup } from '@/services/plan/setup';
import { changePreferences } from '@/services/training/preferences';

import { useLocalMutation } from './localQueries';

type Save<Input> = UseMutationResult<void, Error, Input>;

export function useFinishSetup(): Save<Setup> {
  return useLocalMutation(finishSetup);
}

export function useEditPlan(): Save<PlanInputs> {
  return useLocalMutation(editPlan);
}

export function useReplaceExercise(): Save<Replacement> {
  return useLocalMutation(replaceExercise);
}

export function useSaveRacks(): Save<Preferences['racks']> {
  return useLocalMutation((db, racks: Preferences['racks']) => changePreferences(db, { racks }));
}
