import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import { refitted } from '@/core/session/refit';
import { liveSession, type SessionActions, type SessionState } from '@/services/session/live';

import { useTraining } from './training';

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(liveSession(useAccount().db).shown, select);
}

export function useSessionActions(): SessionActions {
  return liveSession(useAccount().db).actions;
}

/** For the screens that show the open session. After a failed read it is null, and Home shows the failure. */
export function useShownSession(): SessionState['open'] {
  const { markShown } = useSessionActions();
  const open = useSessionState((state) => (state.loadError ? (state.open ?? null) : state.open));
  const loaded = open !== undefined;
  useEffect(() => void (loaded && markShown()), [loaded, markShown]);
  const training = useTraining();
  return open && refitted(training, open);
}
