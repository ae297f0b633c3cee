import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { countQueue, type QueueCounts } from '@/db/syncQueue';
import { historyToFetch, lastRejection } from '@/db/syncState';
import type { SyncStatus } from '@/services/sync/status';

import { useLocalQuery } from './localQueries';

/** `rejection` is the server's reason for the held items. */
export function useQueueCounts(): (QueueCounts & { readonly rejection?: string }) | undefined {
  return useLocalQuery(['queue'], ['queue'], (db) =>
    db.read(async (sql) => {
      const counts = await countQueue(sql);
      return counts.held > 0 ? { ...counts, rejection: await lastRejection.read(sql) } : counts;
    }),
  ).data;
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
      sync.refresh();
      if (!everyMs) return;
      const timer = setInterval(() => AppState.currentState === 'active' && sync.refresh(), everyMs);
      return () => clearInterval(timer);
    }, [sync, everyMs]),
  );
}

/**
 * The percentage of the older history that a new phone has fetched. It is null once all is here, and only then are
 * totals, bests and milestones final. It is undefined until that has been read.
 */
export function useHistoryFetched(): number | null | undefined {
  return useLocalQuery(['history-to-fetch'], ['device'], async (db) => {
    const due = await db.read(historyToFetch.read);
    return due ? Math.floor(100 - (100 * due.remaining) / due.total) : null;
  }).data;
}
