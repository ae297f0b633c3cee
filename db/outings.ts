import { isEvidence, type Outing } from '@/core/model/outing';
import { liftId } from '@/core/model/prescription';
import type { SessionLog } from '@/core/model/session';
import { OUTINGS_READ, type TrainingState } from '@/core/model/state';
import { outingsOf } from '@/core/session/outings';

import { cachedRead } from './cachedRead';
import type { Sql } from './connection';

/** What was lifted longer than this before an import says little about today. */
const RECENT_IMPORT_MS = 183 * 86_400_000;

/** Puts the outings of `logs` in the place of those that these sessions had. */
export async function saveOutings(
  sql: Sql,
  sessionIds: readonly string[],
  logs: readonly SessionLog[],
): Promise<void> {
  const rows = logs
    .filter(({ session: { importedAt = 0, startedAt } }) => importedAt - startedAt < RECENT_IMPORT_MS)
    .flatMap(outingsOf)
    .filter(isEvidence)
    .map((outing) => [outing.sessionId, liftId(outing), outing.sequence, outing]);
  await sql.run('DELETE FROM outings WHERE session_id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(sessionIds),
  ]);
  await sql.run(
    'INSERT INTO outings SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}

/** Each lift's latest outings. It hops through the index one lift at a time, so the history's length costs nothing. */
export const readLatestOutings = cachedRead(['history'], async (sql): Promise<TrainingState['outings']> => {
  const rows = await sql.all<{ id: string; latest: string }>(
    `WITH RECURSIVE lifts (id) AS (
       SELECT min(lift_id) FROM outings
       UNION ALL
       SELECT (SELECT min(lift_id) FROM outings WHERE lift_id > id) FROM lifts WHERE id IS NOT NULL
     )
     SELECT id, (
       SELECT group_concat(outing) FROM (
         SELECT outing FROM outings WHERE lift_id = id ORDER BY sequence DESC, session_id DESC LIMIT ${OUTINGS_READ}
       )
     ) AS latest
     FROM lifts WHERE id IS NOT NULL`,
  );
  return Object.fromEntries(rows.map(({ id, latest }) => [id, JSON.parse(`[${latest}]`) as Outing[]]));
});
