import { useSyncExternalStore } from 'react';

import { watchClock } from './today';

/** A fact about the present time, checked each minute and when the app wakes. */
export function useClockFact<T extends boolean | number | string>(fact: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => fact(Date.now()));
}
