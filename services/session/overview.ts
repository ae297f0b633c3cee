import type { SessionLog } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import type { UsualPlace } from '@/core/model/vocabulary';
import type { PersonalBest } from '@/core/stats/bests';
import { savedPlace, savePlace } from '@/db/openSession';
import { readAhead } from '@/db/readAhead';
import { readRecentSessions } from '@/db/recentSessions';
import { readSessionLog } from '@/db/sessionLogs';
import { sideBySide } from '@/db/sideBySide';
import type { DeviceDb } from '@/db/database';
import { requireTrainingState } from '@/db/trainingState';
import { personalBestsOf } from '@/services/history/bests';
import { milestonesReachedBy } from '@/services/history/milestones';

import { readRevocable } from './reopening';

export interface HomeNews {
  readonly lastStartedAt: number | null;
  readonly lastPlace: UsualPlace | null;
}

export function loadHomeNews(db: DeviceDb): Promise<HomeNews> {
  return db.read(async (sql) => {
    // A session dated in the future came from a wrong clock, and says nothing about the time since.
    const past = (await readRecentSessions(sql))
      .map(({ startedAt }) => startedAt)
      .filter((at) => at <= db.now());
    return {
      lastStartedAt: past.length > 0 ? Math.max(...past) : null,
      lastPlace: (await savedPlace.read(sql)) ?? null,
    };
  });
}

export function rememberPlace(db: DeviceDb, place: UsualPlace): Promise<void> {
  return db.write((tx) => savePlace(tx, place));
}

export interface Recap {
  readonly log: SessionLog;
  /** Read together with the session, so that the changes shown are never those of the state before it. */
  readonly training: TrainingState;
  readonly milestonesKg: readonly number[];
  readonly bests: readonly PersonalBest[];
  readonly revocable: boolean;
}

export function loadRecap(db: DeviceDb, sessionId: string): Promise<Recap | null> {
  return db.read(async (sql) => {
    const state = readAhead(sql).then(() => requireTrainingState(sql));
    const [log, training, bests, milestonesKg] = await sideBySide([
      readSessionLog(sql, sessionId),
      state,
      state.then(({ catalogue }) => personalBestsOf(sql, sessionId, catalogue)),
      milestonesReachedBy(sql, sessionId),
    ]);
    if (!log) return null;
    return { log, training, bests, milestonesKg, revocable: (await readRevocable(sql, log)) !== undefined };
  });
}
