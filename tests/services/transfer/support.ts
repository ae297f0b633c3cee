import { readHeldSessions } from '@/db/imports';
import { readSessionLogs } from '@/db/sessionLogs';
import { previewFile } from '@/services/transfer/preview';
import { saveImport } from '@/services/transfer/saveImport';

import { NOW } from '../../core/import/exports';
import { nodeDatabase } from '../../support/nodeDatabase';

/** Its clock moves on at each reading, so that two imports never share an instant. */
export function emptyPhone(startsAt = NOW) {
  let now = startsAt;
  return nodeDatabase({ now: () => now++ });
}

export const preview = (db, text, { units = 'kg', byHand = {} } = {}) =>
  previewFile(db, { name: 'export.csv', text }, { units }, byHand);

export const importText = async (db, text, choices = {}) => saveImport(db, await preview(db, text, choices));

export const historyOf = (db) =>
  db.read(async (sql) =>
    readSessionLogs(
      sql,
      (await readHeldSessions(sql)).map(({ id }) => id),
    ),
  );

/** Each ticked set of History as "exercise weight×reps". */
export async function setsOf(db) {
  return (await historyOf(db)).flatMap(({ exercises, sets }) =>
    exercises.flatMap(({ id, exerciseId }) =>
      sets
        .filter((set) => set.done && set.sessionExerciseId === id)
        .map((set) => `${exerciseId} ${set.weightKg}×${set.reps}`),
    ),
  );
}

export const recordsOf = (db) => db.read((sql) => sql.all('SELECT * FROM records ORDER BY entity, id'));
