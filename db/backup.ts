import { NEVER_BACKED_UP } from '@/core/export/backup';

import type { Sql } from './connection';

/** Every record as a backup's entry, in the order they were written, and many to a string. */
export async function readBackupEntries(sql: Sql): Promise<string[]> {
  const pages: string[] = [];
  for (let after = 0; ;) {
    const [page] = await sql.all<{ entries: string | null; last: number }>(
      `SELECT group_concat(json_array(entity, id, updated_at, write_id, json(payload)), ',' || char(10)) AS entries,
              max(position) AS last
       FROM (SELECT rowid AS position, * FROM records WHERE rowid > ? AND entity != ? ORDER BY rowid LIMIT 2000)`,
      [after, NEVER_BACKED_UP],
    );
    if (!page?.entries) return pages;
    pages.push(page.entries);
    after = page.last;
  }
}
