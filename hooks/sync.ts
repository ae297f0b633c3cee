import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { QueueCounts } from '@/db/syncQueue';
import { MAX_ATTEMPTS, type SyncStatus } from '@/services/sync/engine';
import { loadQueueCounts } from '@/services/sync/state';

import { useLocalQuery } from './localQueries';

export function useQueueCounts(): QueueCounts | undefined {
  return useLocalQuery(['queue'], ['queue'], loadQueueCounts).data;
}

export function useSyncStatus(): SyncStatus & { readonly gaveUp: boolean; readonly retry: () => void } {
  const { sync } = useAccount();
  const status = useStore(sync.status);
  return { ...status, gaveUp: status.failures >= MAX_ATTEMPTS, retry: sync.syncNow };
}
