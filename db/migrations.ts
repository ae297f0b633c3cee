import { inTransaction } from './batch';
import type { Connection, Sql } from './connection';
import { StorageProblem } from './storageProblem';
import { HISTORY_INDEX_FORMAT_2 } from './historySchema';
import { upgradeRecords } from './upgradeRecords';

/** Append only. A file's `user_version` is the number of entries applied to it. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     session_id TEXT,
     updated_at INTEGER NOT NULL,
     write_id TEXT NOT NULL,
     payload TEXT, -- JSON, or NULL once deleted
     PRIMARY KEY (entity, id)
   );
   CREATE INDEX records_by_session ON records (session_id) WHERE session_id IS NOT NULL;
   CREATE INDEX open_sessions ON records (id) WHERE entity = 'session' AND payload ->> 'status' = 'in_progress';

   CREATE TABLE sync_queue (
     entity TEXT NOT NULL,
     entity_id TEXT NOT NULL,
     write_id TEXT NOT NULL,
     attempts INTEGER NOT NULL DEFAULT 0,
     created_at INTEGER NOT NULL,
     PRIMARY KEY (entity, entity_id)
   );

   CREATE TABLE device_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);

   CREATE TABLE session_totals (
     session_id TEXT PRIMARY KEY,
     started_at INTEGER NOT NULL,
     set_count INTEGER NOT NULL,
     volume_kg REAL NOT NULL,
     -- All-time totals up to and including this session
     sessions_so_far INTEGER NOT NULL DEFAULT 0,
     sets_so_far INTEGER NOT NULL DEFAULT 0,
     volume_so_far_kg REAL NOT NULL DEFAULT 0
   );
   CREATE INDEX session_totals_by_time ON session_totals (started_at, session_id, set_count, volume_kg);
   CREATE INDEX session_totals_by_volume ON session_totals (volume_so_far_kg, sessions_so_far);

   CREATE TABLE lift_results (
     session_id TEXT NOT NULL,
     exercise_id TEXT NOT NULL,
     started_at INTEGER NOT NULL,
     position INTEGER NOT NULL,
     best_weight_kg REAL NOT NULL,
     best_max_kg REAL NOT NULL,
     best_reps INTEGER NOT NULL,
     PRIMARY KEY (session_id, exercise_id)
   );
   CREATE INDEX lift_results_by_exercise
     ON lift_results (exercise_id, started_at, best_weight_kg, best_max_kg, best_reps);`,

  `DROP INDEX open_sessions;
   CREATE TABLE open_sessions (session_id TEXT PRIMARY KEY);
   ${HISTORY_INDEX_FORMAT_2}

   CREATE TABLE outings (
     session_id TEXT NOT NULL,
     lift_id TEXT NOT NULL,
     sequence INTEGER NOT NULL,
     outing TEXT NOT NULL, -- JSON
     PRIMARY KEY (session_id, lift_id)
   );
   CREATE INDEX outings_by_lift ON outings (lift_id, sequence, session_id);`,
];

/** What SQL alone cannot do, by the version that it leads to. */
const CONVERSIONS: Readonly<Partial<Record<number, (sql: Sql) => Promise<void>>>> = {
  2: (sql) => upgradeRecords(sql),
};

/** Each step is one transaction, so a kill leaves the file whole in one format or the next. */
export async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) {
    throw new StorageProblem(
      'Your training was saved by a newer version of the app. Update the app to open it.',
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, async (sql) => {
      await sql.run(`${script}; PRAGMA user_version = ${index + 1}`);
      await CONVERSIONS[index + 1]?.(sql);
    });
  }
}
