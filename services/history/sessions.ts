import { releasingCarried } from '@/core/adapt/known';
import { removing, saving } from '@/core/model/edits';
import type { KnownWeight } from '@/core/model/outing';
import type { SessionLog, SessionRecord } from '@/core/model/session';
import type { Totals } from '@/core/stats/totals';
import type { Sql } from '@/db/connection';
import type { DeviceDb } from '@/db/database';
import { deviceValue } from '@/db/deviceValues';
import {
  readAllTimeTotals,
  readListedSessions,
  type ListCursor,
  type ListedSession,
} from '@/db/historyTotals';
import { readRecord } from '@/db/records';
import { readSessionLog } from '@/db/sessionLogs';
import { requireTrainingState } from '@/db/trainingState';
import { readRevocable } from '@/services/session/reopening';

import { changePast } from './mending';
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

export interface EndedSession {
  readonly log: SessionLog;
  readonly revocable: boolean;
}

/** Null for a session that is deleted, open again or unknown. */
export function loadEndedSession(db: DeviceDb, sessionId: string): Promise<EndedSession | null> {
  return db.read(async (sql) => {
    const log = await readSessionLog(sql, sessionId);
    if (!log || log.session.status === 'in_progress') return null;
    return { log, revocable: (await readRevocable(sql, log)) !== undefined };
  });
}

export interface Deletion {
  readonly session: SessionRecord;
  /** The targets from format 1 that rested on the session. */
  readonly released: readonly KnownWeight[];
  readonly movedTargets: readonly string[];
}

/** Kept on disk until the user puts it away or deletes another, so that it can be undone after a restart too. */
const lastDeletion = deviceValue<Deletion>('lastDeletion');

/** Only the session's own record goes. Its lifts and sets stay, hidden, so putting that record back restores it all. */
export function deleteSession(db: DeviceDb, sessionId: string): Promise<void> {
  return db.write(async (tx) => {
    const session = await readRecord(tx, 'session', sessionId);
    const log = await readSessionLog(tx, sessionId);
    if (!session || !log) return;
    const state = await requireTrainingState(tx);
    const releasing = releasingCarried(state, sessionId);
    const released = state.records.knownWeight.filter(({ id }) => releasing.some((edit) => edit.id === id));
    const movedTargets = await changePast(tx, log, [...removing('session', [sessionId]), ...releasing]);
    await lastDeletion.write(tx, { session, released, movedTargets });
    tx.announce('device');
  });
}

/** Null when there is none, or when a later edit on another phone has brought the session back. */
export async function readDeletion(sql: Sql): Promise<Deletion | null> {
  const deletion = await lastDeletion.read(sql);
  return deletion && !(await readRecord(sql, 'session', deletion.session.id)) ? deletion : null;
}

export function undoDeletion(db: DeviceDb): Promise<void> {
  return db.write(async (tx) => {
    const deletion = await readDeletion(tx);
    if (!deletion) return;
    const givenSince = (await requireTrainingState(tx)).records.knownWeight.map(({ id }) => id);
    const released = deletion.released.filter(({ id }) => !givenSince.includes(id));
    await tx.apply([...saving('session', [deletion.session]), ...saving('knownWeight', released)]);
    await saveMilestones(tx);
    await lastDeletion.clear(tx);
  });
}

export function forgetDeletion(db: DeviceDb): Promise<void> {
  return db.write(async (tx) => {
    await lastDeletion.clear(tx);
    tx.announce('device');
  });
}
