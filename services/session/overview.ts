import type { Change } from '@/core/model/change';
import type { SessionLog } from '@/core/model/session';
import type { Place } from '@/core/model/vocabulary';
import { untriedChanges } from '@/core/session/news';
import { savedPlace, savePlace } from '@/db/openSession';
import { LOOK_BACK_SESSIONS, readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import type { DeviceDb } from '@/db/database';
import { milestonesReachedBy } from '@/services/history/milestones';

import { readRevocable } from './reopening';

export interface HomeNews {
  readonly lastStartedAt: number | null;
  /** From the last session that was rated. */
  readonly changes: readonly Change[];
  readonly untried: Readonly<Record<string, Change>>;
  readonly lastPlace: Place | null;
}

export function loadHomeNews(db: DeviceDb): Promise<HomeNews> {
  return db.read(async (sql) => {
    const recent = await readRecentSessions(sql, LOOK_BACK_SESSIONS);
    return {
      lastStartedAt: recent[0]?.session.startedAt ?? null,
      changes: recent.find(({ session }) => session.status === 'completed')?.session.changes ?? [],
      untried: untriedChanges(recent),
      lastPlace: (await savedPlace.read(sql)) ?? null,
    };
  });
}

export function rememberPlace(db: DeviceDb, place: Place): Promise<void> {
  return db.write((tx) => savePlace(tx, place));
}

export interface Recap {
  readonly log: SessionLog;
  readonly milestonesKg: readonly number[];
  readonly revocable: boolean;
}

export function loadRecap(db: DeviceDb, sessionId: string): Promise<Recap | null> {
  return db.read(async (sql) => {
    const log = await readSessionLog(sql, sessionId);
    if (!log) return null;
    const revocable = (await readRevocable(sql, sessionId)) !== undefined;
    return { log, milestonesKg: await milestonesReachedBy(sql, sessionId), revocable };
  });
}
