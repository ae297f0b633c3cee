import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePresence } from '@/contexts/AccountContext';
import { liveSession } from '@/services/session/live';
import { wakeOnDeviceEvents } from '@/services/sync/triggers';
import { afterPaint } from '@/utils/afterPaint';

import { homeNewsQuery } from './sessionQueries';
import { queueCountsQuery } from './sync';

/** Loads what Home shows while the stage is still being read, so that Home is drawn whole the first time. */
export function useHomeAhead(): void {
  const { account, joining } = usePresence();
  const client = useQueryClient();
  useEffect(() => {
    if (!account || joining) return;
    liveSession(account.db);
    void client.prefetchQuery(homeNewsQuery(account.db));
    void client.prefetchQuery(queueCountsQuery(account.db));
  }, [account, joining, client]);
}

/** Starts an account's syncing once a screen has been painted, since no first screen waits for the network. */
export function useSyncWaking(): void {
  const { account } = usePresence();
  useEffect(() => {
    if (!account?.email) return;
    let stopWaking: (() => void) | undefined;
    const cancel = afterPaint(() => (stopWaking = wakeOnDeviceEvents(account.sync)));
    return () => {
      cancel();
      stopWaking?.();
    };
  }, [account]);
}
