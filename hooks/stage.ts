import {
  notifyManager,
  QueriesObserver,
  useQueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { usePresence } from '@/contexts/AccountContext';
import type { DeviceDb } from '@/db/database';
import { loadFirstFetchDone } from '@/services/sync/state';

import { localQueryOptions } from './localQueries';
import { trainingQuery } from './training';

/** Which screens are open to the user. `opening` is the moment between signing in and the first read. */
export type Stage = 'signedOut' | 'opening' | 'fetching' | 'onboarding' | 'training';

export const FIRST_SCREEN: Record<Stage, Href> = {
  signedOut: '/welcome',
  opening: '/welcome',
  fetching: '/fetching',
  onboarding: '/onboarding',
  training: '/',
};

// Reads run in turn, so in this order a restored plan is loaded before the restore counts as finished.
function stageQueries(db: DeviceDb): QueryObserverOptions[] {
  return [
    trainingQuery(db) as QueryObserverOptions,
    { queryKey: ['first-fetch'], queryFn: () => loadFirstFetchDone(db), ...localQueryOptions(['device']) },
  ];
}

function stageOf(observer: QueriesObserver): Stage | Error {
  const [training, firstFetchDone] = observer.getCurrentResult();
  if (!training || !firstFetchDone) return 'signedOut';
  if (training.data === undefined || firstFetchDone.data === undefined) {
    return training.error ?? firstFetchDone.error ?? 'opening';
  }
  if (!firstFetchDone.data) return 'fetching';
  return training.data ? 'training' : 'onboarding';
}

/** `useQuery` keeps the first cache it saw, and the root layout outlives each account's. */
export function useStage(): Stage {
  const { account } = usePresence();
  const client = useQueryClient();
  const observer = useMemo(
    () => new QueriesObserver(client, account ? stageQueries(account.db) : []),
    [client, account],
  );
  const subscribe = useCallback(
    (onChange: () => void) => observer.subscribe(notifyManager.batchCalls(onChange)),
    [observer],
  );
  const stage = useSyncExternalStore(subscribe, () => stageOf(observer));
  if (stage instanceof Error) throw stage;
  return stage;
}
