import { CSV_HEADINGS, csvRows, type CsvContext } from '@/core/export/csv';
import { preferencesOf } from '@/core/model/preferences';
import { withOwnExercises } from '@/core/plan/state';
import type { DeviceDb } from '@/db/database';
import { readHeldSessions } from '@/db/imports';
import { readAll } from '@/db/records';
import { readSessionLogs } from '@/db/sessionLogs';
import { readCatalogue, readTrainingRecords } from '@/db/trainingState';

const PAGE_SESSIONS = 200;

/** Every set in History, oldest first and in the user's unit. */
export function makeCsv(db: DeviceDb): Promise<string> {
  return db.read(async (sql) => {
    const records = await readTrainingRecords(sql);
    const context: CsvContext = {
      catalogue: withOwnExercises(await readCatalogue(sql), records),
      units: preferencesOf(records.preference).units,
      notes: new Map((await readAll(sql, 'note')).map(({ id, text }) => [id, text])),
    };
    const ids = (await readHeldSessions(sql)).map(({ id }) => id);
    const sessions: string[] = [];
    for (let start = 0; start < ids.length; start += PAGE_SESSIONS) {
      for (const log of await readSessionLogs(sql, ids.slice(start, start + PAGE_SESSIONS))) {
        sessions.push(csvRows(log, sessions.length + 1, context));
      }
    }
    return CSV_HEADINGS + sessions.join('');
  });
}
