import { SESSION_SCHEMAS } from '@/core/model/session';
import type { UsualPlace } from '@/core/model/vocabulary';
import type { Typings } from '@/core/session/entries';
import { lastSetAt } from '@/core/session/lifecycle';
import { firstResumePoint, type ResumePoint, type OpenSession } from '@/core/session/openSession';
import { logEdits } from '@/core/session/records';
import { doneSetsOf } from '@/core/session/slots';

import { cachedRead } from './cachedRead';
import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import { readOpenSessionIds, readSessionLog, readSessionLogs } from './sessionLogs';
import type { Topic, Transaction } from './transaction';

export const savedResumePoint = deviceValue<ResumePoint>('resumePoint');
export const savedTypings = deviceValue<Typings>('typings');
/** The last choice on the Gym/Home switch. */
export const savedPlace = deviceValue<UsualPlace>('place');

const SESSION_TOPICS = Object.keys(SESSION_SCHEMAS) as Topic[];

async function readFromDisk(sql: Sql): Promise<OpenSession | undefined> {
  const resume = await savedResumePoint.read(sql);
  const own = resume && (await readSessionLog(sql, resume.sessionId));
  if (resume && own?.session.status === 'in_progress') return { ...own, resume };
  const [other] = (await readSessionLogs(sql, await readOpenSessionIds(sql)))
    .filter((log) => doneSetsOf(log).length > 0 && log.exercises.length > 0)
    .sort((a, b) => lastSetAt(b) - lastSetAt(a));
  // It was left on the other phone, so what it lacks was not reached.
  return (
    other && {
      ...other,
      resume: { ...firstResumePoint(other.session.id, other.session.startedAt), calledAway: true },
    }
  );
}

/** This device's own open session. Failing that, one that another phone left open with a set in it. */
export const readOpenSession = cachedRead(SESSION_TOPICS, readFromDisk);

/** Writes what differs from `held`, and keeps the result in memory, so that the next edit need read nothing. */
export async function saveOpenSession(
  tx: Transaction,
  open: OpenSession,
  held?: OpenSession,
): Promise<OpenSession> {
  const before = new Set<object>(held ? [...held.exercises, ...held.sets] : []);
  const restated = open.session !== held?.session;
  await tx.apply(
    logEdits(open).filter(({ entity, record }) =>
      entity === 'sessionExercise' || entity === 'setLog' ? !before.has(record!) : restated,
    ),
  );
  await savedResumePoint.write(tx, open.resume);
  tx.cache?.set(readFromDisk, { topics: SESSION_TOPICS, value: open });
  return open;
}

/** Forgets where this device was, once the session has ended. */
export async function leaveOpenSession(tx: Transaction): Promise<void> {
  await savedResumePoint.clear(tx);
  await savedTypings.clear(tx);
  tx.cache?.delete(readFromDisk);
}

export async function savePlace(tx: Transaction, place: UsualPlace): Promise<void> {
  await savedPlace.write(tx, place);
  tx.announce('place');
}
