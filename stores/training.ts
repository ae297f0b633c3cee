import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { TrainingState } from '@/core/model/state';
import type { Store } from '@/services/store';
import { loadTrainingState } from '@/services/training/state';

import { localQueryOptions } from './localQueries';

export function trainingQuery(store: Store): UseQueryOptions<TrainingState | null> {
  return {
    queryKey: ['training'],
    queryFn: () => loadTrainingState(store),
    ...localQueryOptions(['profile', 'preferences', 'plan', 'progress', 'catalogue']),
  };
}

/** For the screens that open only after onboarding. The root layout has loaded the state by then. */
export function useTraining(): TrainingState {
  const { data } = useQuery(trainingQuery(useAccount().store));
  if (!data) throw new Error('The plan is not loaded.');
  return data;
}
