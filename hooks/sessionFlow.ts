import type { Feedback } from '@/core/model/outing';
import type { UsualPlace } from '@/core/model/vocabulary';
import type { SwapChoice } from '@/core/session/swap';
import { completeSession, requestRating, stopSession } from '@/services/session/ending';
import { reopenSession } from '@/services/session/reopening';
import { moveSession, startSession, swapInSession, type StartOptions } from '@/services/session/logging';

import { useSessionActions } from './session';
import { useRecapAhead } from './sessionQueries';

/** Each resolves to whether it was saved. */
export interface SessionFlow {
  start(options: StartOptions): Promise<boolean>;
  reopen(sessionId: string): Promise<boolean>;
  swap(choice: SwapChoice): Promise<boolean>;
  move(place: UsualPlace): Promise<boolean>;
  finish(): Promise<boolean>;
  complete(sessionId: string, feedback: Feedback): Promise<boolean>;
  stop(sessionId: string): Promise<boolean>;
}

export function useSessionFlow(): SessionFlow {
  const { commit, pointAt } = useSessionActions();
  const withRecap = useRecapAhead();
  return {
    start: (options) => commit((db) => startSession(db, options)),
    reopen: (sessionId) => commit((db) => reopenSession(db, sessionId)),
    swap: (choice) => commit((db) => swapInSession(db, choice)),
    move: (place) => commit((db) => moveSession(db, place)),
    finish: () => commit((db) => requestRating(db, pointAt)),
    complete: (sessionId, feedback) =>
      commit((db) => withRecap(sessionId, completeSession(db, sessionId, feedback))),
    stop: (sessionId) => commit((db) => stopSession(db, sessionId)),
  };
}
