import type { Feedback } from '../model/outing';
import type { SessionLog } from '../model/session';
import type { Place } from '../model/vocabulary';

import type { Pause } from './length';

export interface RowAddress {
  readonly sessionExerciseId: string;
  readonly number: number;
  readonly warmUp?: boolean;
}

export function rowKey({ sessionExerciseId, number, warmUp }: RowAddress): string {
  return `${sessionExerciseId}:${warmUp ? 'w' : ''}${number}`;
}

/** The one countdown that can run: the rest after a set, or a hold that is being timed. */
export interface Rest {
  readonly endsAt: number;
  readonly totalSec: number;
  /** The row whose tick began the rest, or whose hold is timed. */
  readonly row?: RowAddress;
  /** The length of the hold. The rest of `totalSec` is time to get into position. */
  readonly holdSec?: number;
}

/** A swap that the user kept in the plan. */
export interface KeptSwap {
  readonly fromId: string;
  readonly toId: string;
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
  /** Set while the session is paused. */
  readonly pausedAt?: number;
  readonly pauses?: readonly Pause[];
  /** The user was called away, and has ticked no set on this phone since. */
  readonly calledAway?: boolean;
  /** The last choice on the Gym/Home switch. */
  readonly place?: Place;
  readonly kept?: readonly KeptSwap[];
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
