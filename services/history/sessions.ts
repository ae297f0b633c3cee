import type { SessionLog } from '@/core/model/session';
import type { Totals } from '@/core/stats/week';
import {
  readAllTimeTotals,
  readListedSessions,
  type ListCursor,
  type ListedSession,
} from '@/db/historyTotals';
import { readSessionLog } from '@/db/sessionLogs';
import type { DeviceDb } from '@/db/database';

import { saveMilestones } from './milestones';

export type { ListCursor, ListedSession };

const PAGE_SIZE = 30;

export interface HistoryPage {
  readonly allTime: Totals;
  readonly sessions: readonly ListedSession[];
  /** Null on the last page. */
  readonly next: ListCursor | null;
}

export function loadHistoryPage(db: DeviceDb, after: ListCursor | null): Promise<HistoryPage> {
  return db.read(async (sql) => {
    const sessions = await readListedSessions(sql, after, PAGE_SIZE);
    return { allTime: await readAllTimeTotals(sql), sessions, next: sessions[PAGE_SIZE - 1] ?? null };
  });
}

/** Null for a session that is deleted, open again or unknown. */
export async function loadEndedSession(db: DeviceDb, sessionId: string): Promise<SessionLog | null> {
  const log = await db.read((sql) => readSessionLog(sql, sessionId));
  return log && log.session.status !== 'in_progress' ? log : null;
}

/** The plan stays as it is, and so do the set logs, hidden behind the session's tombstone. */
export function deleteSession(db: DeviceDb, sessionId: string): Promise<void> {
  return db.write(async (tx) => {
    await tx.remove('session', [sessionId]);
    await saveMilestones(tx);
  });
}
