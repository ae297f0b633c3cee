import { saving, type Edit } from '../model/edits';
import type { Session, SessionEnd, SessionLog, SessionRecord } from '../model/session';

export const UNDER_WAY = {
  status: 'in_progress',
  endedAt: null,
  reopened: false,
  rating: null,
  decisions: {},
} as const;

/** A finish or a reopening counts for more than a stop, whichever was written later. */
export function sessionOf(record: SessionRecord, ends: readonly SessionEnd[]): Session {
  const { status, endedAt, reopened, rating, decisions } =
    ends.find(({ id }) => id === record.id) ?? ends[0] ?? UNDER_WAY;
  return { ...record, status, endedAt, reopened, rating, decisions };
}

/** Every record of a session. A transaction writes only those that differ from what it holds. */
export function logEdits({ session, exercises, sets }: SessionLog): Edit[] {
  const { status, endedAt, reopened, rating, decisions, ...record } = session;
  const id = status === 'abandoned' && !reopened ? `${record.id}:stop` : record.id;
  return [
    ...saving('sessionExercise', exercises),
    ...saving('setLog', sets),
    ...saving(
      'sessionEnd',
      endedAt === null ? [] : [{ id, sessionId: record.id, status, endedAt, reopened, rating, decisions }],
    ),
    ...saving('session', [record]),
  ];
}
