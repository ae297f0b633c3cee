import { RESHAPED_ENTITIES, RETIRED_ENTITIES, type Account1 } from '@/core/upgrade/format1';
import { upgraded, type Version1 } from '@/core/upgrade/records';

import type { Sql } from './connection';
import { refreshHistoryIndex } from './historyIndex';
import { writeVersions } from './records';
import { enqueue } from './syncQueue';

const AT_ONCE = 500;

type Row = Omit<Version1, 'payload'> & { readonly payload: string | null; readonly queuedAt: number | null };

async function readAccount(sql: Sql): Promise<Account1> {
  const [row] = await sql.all<{
    profile: string | null;
    preferences: string | null;
    lastStartedAt: number | null;
  }>(
    `SELECT (SELECT payload FROM records WHERE entity = 'profile') AS profile,
            (SELECT payload FROM records WHERE entity = 'preferences') AS preferences,
            (SELECT max(payload ->> 'startedAt') FROM records
             WHERE entity = 'session' AND payload ->> 'status' != 'in_progress') AS lastStartedAt`,
  );
  const parsed = <T>(json?: string | null): T | undefined => (json ? JSON.parse(json) : undefined);
  return {
    profile: parsed(row?.profile),
    preferences: parsed(row?.preferences),
    lastStartedAt: row?.lastStartedAt ?? 0,
  };
}

async function convertEntity(sql: Sql, entity: string, account: Account1): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: Row[] = await sql.all<Row>(
      `SELECT records.entity, id AS entityId, updated_at AS updatedAt, records.write_id AS writeId, payload, created_at AS queuedAt
       FROM records LEFT JOIN sync_queue ON sync_queue.entity = records.entity AND entity_id = id
       WHERE records.entity = ? AND id > ? ORDER BY id LIMIT ${AT_ONCE}`,
      [entity, after],
    );
    const converted = rows.map((row) => ({
      // The server may have converted a plan or a target from less than this phone holds, so those are sent again.
      isQueued: row.queuedAt !== null || entity === 'plan' || entity === 'progress',
      versions: upgraded(
        { ...row, payload: JSON.parse(row.payload ?? 'null') },
        account,
        row.queuedAt !== null,
      ),
    }));
    await writeVersions(
      sql,
      converted.flatMap(({ versions }) => versions),
    );
    await enqueue(
      sql,
      converted.flatMap(({ isQueued, versions }) => (isQueued ? versions : [])),
      rows[0]?.queuedAt ?? 0,
    );
    if (entity === 'session')
      await refreshHistoryIndex(
        sql,
        rows.map(({ entityId }) => entityId),
      );
    after = rows[AT_ONCE - 1]?.entityId;
  }
}

/** Converts what release 1.0 stored on this device, unsent changes and the open session included. */
export async function upgradeRecords(sql: Sql): Promise<void> {
  if ((await sql.all('SELECT 1 FROM records LIMIT 1')).length === 0) return;
  const account = await readAccount(sql);
  // Sessions come last, since History's index is built from them with their lifts.
  for (const entity of [...RETIRED_ENTITIES, ...[...RESHAPED_ENTITIES].reverse()])
    await convertEntity(sql, entity, account);
  for (const table of ['records', 'sync_queue']) {
    await sql.run(`DELETE FROM ${table} WHERE entity IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(RETIRED_ENTITIES),
    ]);
  }
  await sql.run(
    `UPDATE device_values SET key = 'resumePoint', value = json_set(json_remove(value, '$.verdict'), '$.feedback',
       iif(value ->> 'verdict' IS NULL, NULL, json_set(json_remove(value -> 'verdict', '$.routes'), '$.options', value -> '$.verdict.routes')))
     WHERE key = 'bookmark'`,
  );
  await sql.run(`DELETE FROM device_values WHERE key IN ('last-finish', 'catalogue')`);
}
