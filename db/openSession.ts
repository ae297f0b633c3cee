import type { Typings } from '@/core/session/entries';
import { lastSetAt } from '@/core/session/lifecycle';
import { firstResumePoint, type ResumePoint, type OpenSession } from '@/core/session/openSession';
import { doneSetsOf } from '@/core/session/slots';
import type { SessionLog } from '@/core/model/session';
import type { Place } from '@/core/model/vocabulary';

import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import { readOpenSessionIds, readSessionLog, readSessionLogs } from './sessionLogs';
import type { Transaction } from './transaction';

export const savedResumePoint = deviceValue<ResumePoint>('bookmark');
export const savedTypings = deviceValue<Typings>('typings');
/** The last choice on the Gym/Home switch. */
export const savedPlace = deviceValue<Place>('place');

/** This device's own open session. Failing that, one that another phone left open with a set in it. */
export async function readOpenSession(sql: Sql): Promise<OpenSession | undefined> {
  const resume = await savedResumePoint.read(sql);
  const own = resume && (await readSessionLog(sql, resume.sessionId));
  if (resume && own?.session.status === 'in_progress') return { ...own, resume };
  const [other] = (await readSessionLogs(sql, await readOpenSessionIds(sql)))
    .filter((log) => doneSetsOf(log).length > 0 && log.exercises.length > 0)
    .sort((a, b) => lastSetAt(b) - lastSetAt(a));
  return other && { ...other, resume: firstResumePoint(other.session.id, other.session.startedAt) };
}

/** Saves only the records that an edit replaced. */
export async function saveSessionLog(
  tx: Transaction,
  before: SessionLog | undefined,
  after: SessionLog,
): Promise<void> {
  await tx.save(
    'sessionExercise',
    after.exercises.filter((exercise) => !before?.exercises.includes(exercise)),
  );
  await tx.save(
    'setLog',
    after.sets.filter((set) => !before?.sets.includes(set)),
  );
  // Last, so that a session that is ending enters History once and whole.
  if (after.session !== before?.session) await tx.save('session', [after.session]);
}

export async function saveOpenSession(
  tx: Transaction,
  before: SessionLog | undefined,
  after: OpenSession,
): Promise<OpenSession> {
  await saveSessionLog(tx, before, after);
  await savedResumePoint.write(tx, after.resume);
  return after;
}

export async function savePlace(tx: Transaction, place: Place): Promise<void> {
  await savedPlace.write(tx, place);
  tx.announce('place');
}
