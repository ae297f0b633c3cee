import type { Verdict } from '@/core/model/change';
import type { Place } from '@/core/model/vocabulary';
import type { SwapChoice } from '@/core/session/handOver';
import { completeSession, requestRating, stopSession } from '@/services/session/ending';
import { reopenSession } from '@/services/session/reopening';
import { moveSession, startSession, swapInSession, type StartOptions } from '@/services/session/open';

import { useSessionActions } from './session';

/** Each resolves to whether it was saved. */
export interface SessionFlow {
  start(options: StartOptions): Promise<boolean>;
  reopen(sessionId: string): Promise<boolean>;
  swap(choice: SwapChoice): Promise<boolean>;
  move(place: Place): Promise<boolean>;
  finish(): Promise<boolean>;
  complete(sessionId: string, verdict: Verdict): Promise<boolean>;
  stop(sessionId: string): Promise<boolean>;
}

export function useSessionFlow(): SessionFlow {
  const { commit } = useSessionActions();
  return {
    start: (options) => commit((store) => startSession(store, options)),
    reopen: (sessionId) => commit((store) => reopenSession(store, sessionId)),
    swap: (choice) => commit((store) => swapInSession(store, choice)),
    move: (place) => commit((store) => moveSession(store, place)),
    finish: () => commit(requestRating),
    complete: (sessionId, verdict) => commit((store) => completeSession(store, sessionId, verdict)),
    stop: (sessionId) => commit((store) => stopSession(store, sessionId)),
  };
}
