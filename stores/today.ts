import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls back each minute and whenever the app opens or closes. Returns the function that stops it. */
export function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  const waking = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The start of the local day. It follows midnight and a change of time zone. */
export function useToday(): number {
  return useSyncExternalStore(watchClock, () => startOfDay(Date.now()).getTime());
}
