import { saving, type Edit } from '../model/edits';
import type { Session, SessionEnd, SessionLength, SessionLog, SessionRecord } from '../model/session';

export const UNDER_WAY = {
  status: 'in_progress',
  endedAt: null,
  reopened: false,
  rating: null,
  decisions: {},
} as const;

/** A finish or a reopening counts for more than a stop, whichever was written later. */
export function sessionOf(
  record: SessionRecord,
  ends: readonly SessionEnd[],
  [length]: readonly SessionLength[] = [],
): Session {
  const end = ends.find(({ id }) => id === record.id) ?? ends[0];
  const { status, endedAt, reopened, rating, decisions } = end ?? UNDER_WAY;
  return {
    ...record,
    status,
    endedAt,
    reopened,
    rating,
    decisions,
    ...(end?.activeSec !== undefined && { activeSec: end.activeSec }),
    ...(end?.cutShort && { cutShort: true }),
    ...(length && { correctedSec: length.correctedSec }),
  };
}

/** Every record of a session. A transaction writes only those that differ from what it holds. */
export function logEdits({ session, exercises, sets }: SessionLog): Edit[] {
  const { status, endedAt, activeSec, cutShort, reopened, rating, decisions, correctedSec, ...record } =
    session;
  const sessionId = record.id;
  const id = status === 'abandoned' && !reopened ? `${sessionId}:stop` : sessionId;
  const end = { id, sessionId, status, activeSec, cutShort, reopened, rating, decisions };
  return [
    ...saving('sessionExercise', exercises),
    ...saving('setLog', sets),
    ...saving('sessionEnd', endedAt === null ? [] : [{ ...end, endedAt }]),
    ...saving(
      'sessionLength',
      correctedSec === undefined ? [] : [{ id: sessionId, sessionId, correctedSec }],
    ),
    ...saving('session', [record]),
  ];
}
