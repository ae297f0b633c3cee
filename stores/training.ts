import type { UseQueryResult } from '@tanstack/react-query';

import type { TrainingState } from '@/core/model/state';
import { loadTrainingState } from '@/services/training/state';

import { useLocalQuery } from './localQueries';

export function useTrainingQuery(): UseQueryResult<TrainingState | null> {
  return useLocalQuery(
    ['training'],
    ['profile', 'preferences', 'plan', 'progress', 'catalogue'],
    loadTrainingState,
  );
}

/** For the screens that open only after onboarding. The root layout has loaded the state by then. */
export function useTraining(): TrainingState {
  const { data } = useTrainingQuery();
  if (!data) throw new Error('The plan is not loaded.');
  return data;
}
