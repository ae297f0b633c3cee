import type { Feedback } from '../model/outing';
import type { SessionLog } from '../model/session';

export interface Rest {
  readonly endsAt: number;
  readonly totalSec: number;
}

/** Where this device is in the open session. It never syncs. */
export interface ResumePoint {
  readonly sessionId: string;
  /** The `order` of the exercise on the screen. */
  readonly order: number;
  readonly rest: Rest | null;
  /** When Finish was tapped. Set while the session waits for its rating. */
  readonly finishedAt: number | null;
  /** Set at Finish when a later session has been completed, so that this one's rating changes nothing. */
  readonly overtaken?: boolean;
  /** The answer so far on Rate Session. */
  readonly feedback: Feedback | null;
  /** When the user started, reopened or chose to continue. */
  readonly resumedAt: number;
}

export interface OpenSession extends SessionLog {
  readonly resume: ResumePoint;
}

export interface Moment {
  readonly now: number;
  readonly newId: () => string;
}

export function firstResumePoint(sessionId: string, resumedAt: number): ResumePoint {
  return { sessionId, order: 0, rest: null, finishedAt: null, feedback: null, resumedAt };
}

export function withResumePoint(open: OpenSession, change: Partial<ResumePoint>): OpenSession {
  return { ...open, resume: { ...open.resume, ...change } };
}

/** Puts a record in the place of the one with its id, or at the end. */
export function withRecord<T extends { readonly id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((held) => (held.id === record.id ? record : held))
    : [...records, record];
}
