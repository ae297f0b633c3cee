import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { QueueCounts, SyncStatus } from '@/core/sync/status';
import type { DeviceDb } from '@/db/database';
import { loadHistoryFetched, loadQueueCounts } from '@/services/sync/state';
import { afterPaint } from '@/utils/afterPaint';

import { localQuery, useLocalQuery } from './localQueries';

export function queueCountsQuery(db: DeviceDb): UseQueryOptions<QueueCounts> {
  return localQuery(db, ['queue'], ['queue'], loadQueueCounts);
}

export function useQueueCounts(): QueueCounts | undefined {
  return useQuery(queueCountsQuery(useAccount().db)).data;
}

export function useSyncStatus(): SyncStatus & { readonly retry: () => void } {
  const { sync } = useAccount();
  return { ...useStore(sync.status), retry: sync.syncNow };
}

/** Looks for other phones' changes whenever this screen is shown, and at this interval while it stays in view. */
export function usePullWhenShown(everyMs?: number): void {
  const { sync } = useAccount();
  useFocusEffect(
    useCallback(() => {
      const cancel = afterPaint(sync.refresh);
      if (!everyMs) return cancel;
      const timer = setInterval(() => AppState.currentState === 'active' && sync.refresh(), everyMs);
      return () => {
        cancel();
        clearInterval(timer);
      };
    }, [sync, everyMs]),
  );
}

/**
 * The percentage of the older history that a new phone has fetched. It is null once all is here, and only then are
 * totals, bests and milestones final. It is undefined until that has been read.
 */
export function useHistoryFetched(): number | null | undefined {
  return useLocalQuery(['history-to-fetch'], ['device'], loadHistoryFetched).data;
}
