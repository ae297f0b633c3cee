import type { Typings } from '@/core/session/entries';
import { lastSetAt } from '@/core/session/lifecycle';
import { firstResumePoint, type ResumePoint, type OpenSession } from '@/core/session/openSession';
import { doneSetsOf } from '@/core/session/slots';
import { logEdits } from '@/core/session/records';
import type { UsualPlace } from '@/core/model/vocabulary';

import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import { readOpenSessionIds, readSessionLog, readSessionLogs } from './sessionLogs';
import type { Transaction } from './transaction';

export const savedResumePoint = deviceValue<ResumePoint>('resumePoint');
export const savedTypings = deviceValue<Typings>('typings');
/** The last choice on the Gym/Home switch. */
export const savedPlace = deviceValue<UsualPlace>('place');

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

export async function saveOpenSession(tx: Transaction, open: OpenSession): Promise<OpenSession> {
  await tx.apply(logEdits(open));
  await savedResumePoint.write(tx, open.resume);
  return open;
}

export async function savePlace(tx: Transaction, place: UsualPlace): Promise<void> {
  await savedPlace.write(tx, place);
  tx.announce('place');
}
