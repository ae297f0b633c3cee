/** The tables of History's index in device format 2. This is part of a migration, so it never changes once released. */
export const HISTORY_INDEX_FORMAT_2 = `
  ALTER TABLE lift_results RENAME TO exercise_results;
  ALTER TABLE session_totals ADD COLUMN sequence INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX session_totals_by_sequence ON session_totals (sequence);`;
