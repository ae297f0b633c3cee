import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { TrainingState } from '@/core/model/state';
import type { DeviceDb } from '@/db/database';
import { loadTrainingState } from '@/services/training/state';

import { localQueryOptions } from './localQueries';

export function trainingQuery(db: DeviceDb): UseQueryOptions<TrainingState | null> {
  return {
    queryKey: ['training'],
    queryFn: () => loadTrainingState(db),
    ...localQueryOptions(['profile', 'preferences', 'plan', 'progress', 'catalogue']),
  };
}

/** For the screens that open only after onboarding. The root layout has loaded the state by then. */
export function useTraining(): TrainingState {
  const { data } = useQuery(trainingQuery(useAccount().db));
  if (!data) throw new Error('The plan is not loaded.');
  return data;
}
