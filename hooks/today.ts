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

/** A fact about the present time, checked each minute and when the app wakes. */
export function useClockFact<T extends boolean | number | string>(fact: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => fact(Date.now()));
}

/** The start of the local day. It follows midnight and a change of time zone. */
export function useToday(): number {
  return useClockFact((now) => startOfDay(now).getTime());
}
