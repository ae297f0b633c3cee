import type { Verdict } from '../model/change';
import type { SessionLog } from '../model/session';

export interface Rest {
  readonly endsAt: number;
  readonly totalSec: number;
}

/** Where this device is in the open session. It never syncs. */
export interface Bookmark {
  readonly sessionId: string;
  /** The `order` of the exercise on the screen. */
  readonly order: number;
  readonly rest: Rest | null;
  /** When Finish was tapped. Set while the session waits for its rating. */
  readonly finishedAt: number | null;
  /** Set at Finish when a later session has been completed, so that this one's rating changes nothing. */
  readonly overtaken?: boolean;
  /** The answer so far on Rate Session. */
  readonly verdict: Verdict | null;
  /** When the user started, reopened or chose to continue. */
  readonly resumedAt: number;
}

export interface OpenSession extends SessionLog {
  readonly bookmark: Bookmark;
}

export interface Moment {
  readonly now: number;
  readonly newId: () => string;
}

export function freshBookmark(sessionId: string, resumedAt: number): Bookmark {
  return { sessionId, order: 0, rest: null, finishedAt: null, verdict: null, resumedAt };
}

export function marked(open: OpenSession, change: Partial<Bookmark>): OpenSession {
  return { ...open, bookmark: { ...open.bookmark, ...change } };
}

/** Puts a record in the place of the one with its id, or at the end. */
export function withRecord<T extends { readonly id: string }>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((held) => (held.id === record.id ? record : held))
    : [...records, record];
}
