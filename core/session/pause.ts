import type { SessionLog } from '../model/session';

import { startedLater, type Pause } from './length';
import { withResumePoint, type OpenSession, type ResumePoint } from './openSession';
import { isDone, liftsOf, openRows, slotsOf } from './slots';

/** Called away: stops the session's clock and its countdown. */
export function pauseSession(open: OpenSession, at: number): OpenSession {
  return withResumePoint(open, { pausedAt: open.resume.pausedAt ?? at, calledAway: true, rest: null });
}

/** Every pause so far, with the one that is still running. */
export function pausesOf({ pauses = [], pausedAt }: ResumePoint, now: number): readonly Pause[] {
  return pausedAt === undefined ? pauses : [...pauses, { from: pausedAt, until: now }];
}

/** A session with nothing ticked yet starts afresh. */
export function carryOn(open: OpenSession, now: number): OpenSession {
  const { session, resume, sets } = open;
  if (resume.pausedAt === undefined) return open;
  const resumed = withResumePoint(open, {
    pausedAt: undefined,
    pauses: pausesOf(resume, now),
    resumedAt: now,
  });
  return sets.length === 0 ? { ...resumed, session: startedLater(session, now) } : resumed;
}

/** Whether it ends because the user was called away. What they did not reach is then not held against a lift. */
export function isCutShort(log: SessionLog | OpenSession): boolean {
  return log.session.cutShort === true || ('resume' in log && log.resume.calledAway === true);
}

export interface Tally {
  readonly done: number;
  readonly leftOut: number;
  readonly notReached: number;
}

/** What became of the session's work sets. */
export function tallyOf(log: SessionLog): Tally {
  const slots = slotsOf(log);
  const undone = slots.reduce((sum, slot) => sum + openRows(slot), 0);
  const notReached = isCutShort(log) ? slots.reduce((sum, slot) => sum + slot.left, 0) : 0;
  const done = liftsOf(slots).flatMap(({ rows }) => rows.filter(isDone)).length;
  return { done, leftOut: undone - notReached, notReached };
}
