import type { Session, SessionLog } from '../model/session';

import { doneSetsOf } from './slots';

const MINUTE_MS = 60_000;
/** No set and its rest take this long, so the user was doing something else. */
const IDLE_MS = 30 * MINUTE_MS;
/** What the set that ends an idle gap is taken to have lasted. */
const SET_MS = MINUTE_MS;
const LONGEST_SEC = 86_400;

export interface Pause {
  readonly from: number;
  readonly until: number;
}

function setTimes(log: SessionLog): number[] {
  return doneSetsOf(log)
    .map((set) => set.loggedAt)
    .sort((a, b) => a - b);
}

/** The time trained from the start to `until`, without the pauses and the idle gaps. */
export function trainedSec(log: SessionLog, until: number, pauses: readonly Pause[] = []): number {
  const { startedAt, firstStartedAt = startedAt } = log.session;
  const marks = [firstStartedAt, ...setTimes(log), until];
  const spans = marks.slice(1).map((to, index) => {
    const from = marks[index]!;
    const paused = pauses.map((pause) => Math.max(0, Math.min(to, pause.until) - Math.max(from, pause.from)));
    const ms = Math.max(0, to - from - paused.reduce((sum, part) => sum + part, 0));
    const endsInSet = index < marks.length - 2;
    return ms <= IDLE_MS ? ms : endsInSet ? SET_MS : 0;
  });
  return Math.min(LONGEST_SEC, Math.floor(spans.reduce((sum, ms) => sum + ms, 0) / 1000));
}

/** How long an ended session took, or null when that is not known. */
export function durationSec(log: SessionLog): number | null {
  const { correctedSec, activeSec, source, startedAt, firstStartedAt = startedAt, endedAt } = log.session;
  const stored = correctedSec ?? activeSec;
  if (stored !== undefined) return stored;
  if (endedAt === null || endedAt <= firstStartedAt) return null;
  // Only a session that was logged live has true times on its sets.
  return source === 'plan' ? trainedSec(log, endedAt) : Math.round((endedAt - firstStartedAt) / 1000);
}

/** When the stretch of training with the most sets began. Idle gaps divide one stretch from the next. */
export function trainedAt(log: SessionLog): number {
  const stretches = [{ from: log.session.startedAt, last: log.session.startedAt, sets: 0 }];
  for (const at of setTimes(log)) {
    if (at - stretches.at(-1)!.last > IDLE_MS) stretches.push({ from: at - SET_MS, last: at, sets: 0 });
    const stretch = stretches.at(-1)!;
    stretch.last = at;
    stretch.sets++;
  }
  return stretches.reduce((most, stretch) => (stretch.sets > most.sets ? stretch : most)).from;
}

/** The session under another date. Only its own record changes, and its length stays as it was. */
export function redated(session: Session, startedAt: number): Session {
  if (startedAt === session.startedAt) return session;
  return {
    ...session,
    startedAt,
    sequence: startedAt,
    firstStartedAt: session.firstStartedAt ?? session.startedAt,
  };
}

/** The session as begun later than it was opened. It never goes back in the order of sessions. */
export function startedLater(session: Session, startedAt: number): Session {
  return { ...session, startedAt, sequence: Math.max(session.sequence, startedAt) };
}

/** When the set ticked at `now` began, if the session lay idle since `since`. */
export function afterIdleGap(since: number, now: number): number | undefined {
  return now - since > IDLE_MS ? now - SET_MS : undefined;
}
