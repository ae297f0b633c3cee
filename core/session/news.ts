import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Change } from '../model/change';
import { progressId } from '../model/progress';
import type { Session } from '../model/session';

export const WELCOME_BACK_DAYS = 21;

export interface RecentSession {
  readonly session: Session;
  readonly exerciseIds: readonly string[];
}

/** In the device's time zone. A clock set back never gives a negative count. */
export function daysSince(startedAt: number, now: number): number {
  return Math.max(0, differenceInCalendarDays(now, startedAt));
}

/** The changes that the user has not trained with yet, by `progressId`. `recent` is newest first. */
export function untriedChanges(recent: readonly RecentSession[]): Record<string, Change> {
  const untried: Record<string, Change> = {};
  for (const { session, exerciseIds } of [...recent].reverse()) {
    for (const exerciseId of exerciseIds) delete untried[progressId(session.place, exerciseId)];
    for (const change of session.changes.filter(({ route }) => route))
      untried[progressId(change.place, change.to.exerciseId)] = change;
  }
  return untried;
}
