import { useQuery, type UseMutationResult, type UseQueryOptions } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { Edit } from '@/core/model/edits';
import { TRAINING_TOPICS } from '@/core/model/entities';
import type { PreferenceChange } from '@/core/model/preferences';
import type { TrainingState } from '@/core/model/state';
import type { DeviceDb } from '@/db/database';
import { changePreferences, editTraining, loadTrainingState } from '@/services/training/state';

import { localQueryOptions, useLocalMutation } from './localQueries';

export function trainingQuery(db: DeviceDb): UseQueryOptions<TrainingState | null> {
  return {
    queryKey: ['training'],
    queryFn: () => loadTrainingState(db),
    // The rules keep what they work out beside the state that the database gave, so it must stay that object.
    structuralSharing: false,
    ...localQueryOptions(TRAINING_TOPICS),
  };
}

/** For the screens that open only after onboarding. The root layout has loaded the state by then. */
export function useTraining(): TrainingState {
  const { data } = useQuery(trainingQuery(useAccount().db));
  if (!data) throw new Error('The plan is not loaded.');
  return data;
}

/** Saves the edits that a rule makes of the training as it is on disk. */
export function useTrainingEdit(): UseMutationResult<
  void,
  Error,
  (state: TrainingState, now: number) => readonly Edit[]
> {
  return useLocalMutation(editTraining);
}

export function useChangePreferences(): UseMutationResult<void, Error, PreferenceChange> {
  return useLocalMutation(changePreferences);
}
