import {
  notifyManager,
  QueriesObserver,
  useQueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { usePresence } from '@/contexts/AccountContext';
import type { Store } from '@/services/store';
import { loadRestored } from '@/services/sync/state';

import { localQueryOptions } from './localQueries';
import { trainingQuery } from './training';

/** Which screens are open to the user. `opening` is the moment between signing in and the first read. */
export type Stage = 'signedOut' | 'opening' | 'restoring' | 'onboarding' | 'training';

export const FIRST_SCREEN: Record<Stage, Href> = {
  signedOut: '/welcome',
  opening: '/welcome',
  restoring: '/restoring',
  onboarding: '/onboarding',
  training: '/',
};

// Reads run in turn, so in this order a restored plan is loaded before the restore counts as finished.
function stageQueries(store: Store): QueryObserverOptions[] {
  return [
    trainingQuery(store) as QueryObserverOptions,
    { queryKey: ['restored'], queryFn: () => loadRestored(store), ...localQueryOptions(['device']) },
  ];
}

function stageOf(observer: QueriesObserver): Stage | Error {
  const [training, restored] = observer.getCurrentResult();
  if (!training || !restored) return 'signedOut';
  if (training.data === undefined || restored.data === undefined) {
    return training.error ?? restored.error ?? 'opening';
  }
  if (!restored.data) return 'restoring';
  return training.data ? 'training' : 'onboarding';
}

/** `useQuery` keeps the first cache it saw, and the root layout outlives each account's. */
export function useStage(): Stage {
  const { account } = usePresence();
  const client = useQueryClient();
  const observer = useMemo(
    () => new QueriesObserver(client, account ? stageQueries(account.store) : []),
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
