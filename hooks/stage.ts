import {
  notifyManager,
  QueriesObserver,
  useQueryClient,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { createContext, use, useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { usePresence } from '@/contexts/AccountContext';
import type { DeviceDb } from '@/db/database';
import { loadFirstFetchDone } from '@/services/sync/state';

import { localQueryOptions } from './localQueries';
import { trainingQuery } from './training';

/** Which screens are open to the user. `opening` is the moment between signing in and the first read. */
export type Stage = 'signedOut' | 'opening' | 'joining' | 'fetching' | 'onboarding' | 'training';

const FIRST_SCREEN: Record<Stage, Href> = {
  signedOut: '/welcome',
  opening: '/welcome',
  joining: '/join',
  fetching: '/fetching',
  onboarding: '/onboarding',
  training: '/',
};

// Reads run in turn, so in this order a fetched plan is loaded before the first fetch counts as finished.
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
export function useStageWatch(): Stage {
  const { account, opening, joining } = usePresence();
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
  if (opening) return 'opening';
  return joining ? 'joining' : stage;
}

/** The stage that the guards were drawn with. A screen that watched for itself could run a render ahead of them. */
export const StageContext = createContext<Stage>('opening');

export function useStage(): Stage {
  return use(StageContext);
}

/**
 * Gives a function that leaves for the first screen of whichever stage the app is in. The router drops a move to a
 * screen that a guard has just closed, so the wish is kept, and acted on again when the stage changes.
 */
export function useGoOn(): () => void {
  const stage = useStage();
  const [leaving, setLeaving] = useState(false);
  useEffect(() => {
    if (leaving && stage !== 'opening') router.dismissTo(FIRST_SCREEN[stage]);
  }, [leaving, stage]);
  return useCallback(() => setLeaving(true), []);
}

/** For a screen that is open in several stages, where Home may be closed. */
export function useGoBack(): () => void {
  const goOn = useGoOn();
  return () => (router.canGoBack() ? router.back() : goOn());
}
