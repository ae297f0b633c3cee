/**
 * The tables of History's index in device format 2. They start empty, and `refreshHistoryIndex` fills them.
 * This is part of a migration, so it never changes once released.
 */
export const HISTORY_INDEX_FORMAT_2 = `
  DROP TABLE session_totals;
  DROP TABLE lift_results;

  CREATE TABLE session_totals (
    session_id TEXT NOT NULL UNIQUE,
    started_at INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    place TEXT NOT NULL,
    set_count INTEGER NOT NULL,
    volume_kg REAL NOT NULL,
    bodyweight_sets INTEGER NOT NULL,
    bodyweight_reps INTEGER NOT NULL,
    held_sec INTEGER NOT NULL,
    PRIMARY KEY (started_at, session_id)
  ) WITHOUT ROWID;
  CREATE INDEX session_totals_by_sequence ON session_totals (sequence, session_id);

  CREATE TABLE block_totals (
    opens_at INTEGER PRIMARY KEY,
    sessions INTEGER NOT NULL,
    set_count INTEGER NOT NULL,
    volume_kg REAL NOT NULL,
    bodyweight_sets INTEGER NOT NULL,
    bodyweight_reps INTEGER NOT NULL,
    held_sec INTEGER NOT NULL
  );

  CREATE TABLE exercise_results (
    session_id TEXT NOT NULL,
    exercise_id TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    position INTEGER NOT NULL,
    place TEXT NOT NULL,
    -- Each best is NULL where the exercise has no such measure.
    best_weight_kg REAL,
    best_max_kg REAL,
    best_reps INTEGER,
    best_sec INTEGER,
    least_assist_kg REAL,
    PRIMARY KEY (exercise_id, started_at, session_id)
  ) WITHOUT ROWID;
  CREATE INDEX exercise_results_by_session ON exercise_results (session_id);`;
