import type { UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { SessionLog } from '@/core/model/session';
import type { Mend } from '@/core/past/mend';
import { logPastSession, mendSession } from '@/services/history/mending';
import {
  deleteSession,
  forgetDeletion,
  readDeletion,
  undoDeletion,
  type Deletion,
} from '@/services/history/sessions';

import { useLocalMutation, useLocalQuery } from './localQueries';
import { useClockFact } from './today';

/** The present minute, and ids for new sets. */
export function useFormMoment(): { readonly now: number; readonly newId: () => string } {
  return { now: useClockFact((instant) => instant - (instant % 60_000)), newId: useAccount().db.newId };
}

export function useMendSession(sessionId: string): UseMutationResult<string[] | null, Error, Mend> {
  return useLocalMutation((db, mend: Mend) => mendSession(db, sessionId, mend));
}

interface PastSession {
  readonly blank: SessionLog;
  readonly mend: Mend;
  readonly movesPlanOn: boolean;
}

export function useLogPastSession(): UseMutationResult<string[], Error, PastSession> {
  return useLocalMutation((db, { blank, mend, movesPlanOn }: PastSession) =>
    logPastSession(db, blank, mend, movesPlanOn),
  );
}

export function useDeleteSession(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteSession);
}

interface UndoOffer {
  readonly deletion: Deletion;
  readonly error: Error | null;
  readonly onUndo: () => void;
  readonly onClose: () => void;
}

/** The last deletion, for as long as it can be undone. */
export function useUndoOffer(): UndoOffer | undefined {
  const { data: deletion } = useLocalQuery(['history', 'deletion'], ['history', 'device'], (db) =>
    db.read(readDeletion),
  );
  const undo = useLocalMutation(undoDeletion);
  const forget = useLocalMutation(forgetDeletion);
  if (!deletion) return undefined;
  return {
    deletion,
    error: undo.error ?? forget.error,
    onUndo: () => undo.mutate(),
    onClose: () => forget.mutate(),
  };
}
