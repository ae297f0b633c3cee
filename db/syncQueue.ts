import type { RecordVersion } from '@/core/sync/merge';

import type { Sql } from './connection';

/** One item for each record: a later write takes the earlier one's place. The payload is the record's own. */
export function enqueue(sql: Sql, versions: readonly RecordVersion[], now: number): Promise<void> {
  return sql.run(
    `INSERT OR REPLACE INTO sync_queue (entity, entity_id, write_id, created_at)
     SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM json_each(?)`,
    [now, JSON.stringify(versions.map((version) => [version.entity, version.entityId, version.writeId]))],
  );
}
