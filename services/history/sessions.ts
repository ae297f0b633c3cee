import type { SessionLog } from '@/core/model/session';
import type { Totals } from '@/core/stats/week';
import {
  readAllTimeTotals,
  readListedSessions,
  type ListCursor,
  type ListedSession,
} from '@/db/historyTotals';
import { readSessionLog } from '@/db/sessionLogs';
import type { Store } from '@/db/store';

import { saveMilestones } from './milestones';

export type { ListCursor, ListedSession };

const PAGE_SIZE = 30;

export interface HistoryPage {
  readonly allTime: Totals;
  readonly sessions: readonly ListedSession[];
  /** Null on the last page. */
  readonly next: ListCursor | null;
}

export function loadHistoryPage(store: Store, after: ListCursor | null): Promise<HistoryPage> {
  return store.read(async (sql) => {
    const sessions = await readListedSessions(sql, after, PAGE_SIZE);
    return { allTime: await readAllTimeTotals(sql), sessions, next: sessions[PAGE_SIZE - 1] ?? null };
  });
}

/** Null for a session that is deleted, open again or unknown. */
export async function loadEndedSession(store: Store, sessionId: string): Promise<SessionLog | null> {
  const log = await store.read((sql) => readSessionLog(sql, sessionId));
  return log && log.session.status !== 'in_progress' ? log : null;
}

/** The plan stays as it is, and so do the set logs, hidden behind the session's tombstone. */
export function deleteSession(store: Store, sessionId: string): Promise<void> {
  return store.write(async (tx) => {
    await tx.remove('session', [sessionId]);
    await saveMilestones(tx);
  });
}
