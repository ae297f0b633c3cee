import type { Entitlement } from '@/core/model/extras';
import type { Entity, RecordOf } from '@/core/model/entities';

import type { Sql } from './connection';
import type { Transaction } from './transaction';

const PLAN_ENTITIES: readonly string[] = ['profile', 'plan', 'progress'];
const PAGE_SIZE = 2000;

interface Row {
  readonly entity: Entity;
  readonly id: string;
  readonly updatedAt: number;
  readonly payload: string;
}
const COLUMNS = 'entity, records.id, updated_at AS updatedAt, payload';

function readPlanRows(sql: Sql): Promise<Row[]> {
  return sql.all(
    `SELECT ${COLUMNS} FROM records
     WHERE entity IN (SELECT value FROM json_each(?)) AND payload IS NOT NULL ORDER BY entity, id`,
    [JSON.stringify(PLAN_ENTITIES)],
  );
}

async function saveRows(tx: Transaction, rows: readonly Row[]): Promise<void> {
  for (const entity of new Set(rows.map((row) => row.entity))) {
    const records = rows.filter((row) => row.entity === entity).map((row) => JSON.parse(row.payload));
    await tx.save(entity, records as RecordOf<Entity>[]);
  }
}

const keyOf = ({ entity, id }: Row): string => `${entity}/${id}`;
const expiryOf = ({ payload }: Row): number => (JSON.parse(payload) as Entitlement).expiresAt ?? 0;

/** Where both hold a record, the later one stays, as between two phones. Of two entitlements, the longer stays. */
function replaces(row: Row, held: Row | undefined): boolean {
  if (!held) return true;
  if (row.entity === 'entitlement') return expiryOf(row) > expiryOf(held);
  return row.updatedAt > held.updatedAt && row.payload !== held.payload;
}

export async function hasRecords(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM records WHERE payload IS NOT NULL LIMIT 1')).length > 0;
}

export async function haveSamePlan(one: Sql, other: Sql): Promise<boolean> {
  const textOf = async (sql: Sql): Promise<string> =>
    (await readPlanRows(sql)).map((row) => row.payload).join();
  return (await textOf(one)) === (await textOf(other));
}

/** The plan is taken whole, since a mix of two would be neither. */
export async function copyPlan(from: Sql, tx: Transaction): Promise<void> {
  const rows = await readPlanRows(from);
  const kept = new Set(rows.map(keyOf));
  for (const row of await readPlanRows(tx)) if (!kept.has(keyOf(row))) await tx.remove(row.entity, [row.id]);
  await saveRows(tx, rows);
}

/**
 * Copies everything but the plan. Records keep their ids, so copying again adds nothing. What was deleted on one
 * side deletes nothing on the other.
 */
export async function copyHistory(from: Sql, tx: Transaction): Promise<void> {
  for (let last: Row | undefined, more = true; more;) {
    const page: Row[] = await from.all(
      `SELECT ${COLUMNS} FROM records
       WHERE (entity, id) > (?, ?) AND payload IS NOT NULL ORDER BY entity, id LIMIT ${PAGE_SIZE}`,
      [last?.entity ?? '', last?.id ?? ''],
    );
    const held = await tx.all<Row>(
      `SELECT ${COLUMNS} FROM json_each(?)
       CROSS JOIN records ON entity = value ->> 0 AND records.id = value ->> 1 WHERE payload IS NOT NULL`,
      [JSON.stringify(page.map((row) => [row.entity, row.id]))],
    );
    const heldByKey = new Map(held.map((row) => [keyOf(row), row]));
    await saveRows(
      tx,
      page.filter((row) => !PLAN_ENTITIES.includes(row.entity) && replaces(row, heldByKey.get(keyOf(row)))),
    );
    last = page.at(-1);
    more = page.length === PAGE_SIZE;
  }
}

/** Brings along the resume point and the like. What the account's database knows of its sync stays as it is. */
export async function copyDeviceValues(from: Sql, tx: Transaction): Promise<void> {
  for (const { key, value } of await from.all<{ key: string; value: string }>(
    'SELECT * FROM device_values',
  )) {
    await tx.run('INSERT OR IGNORE INTO device_values VALUES (?, ?)', [key, value]);
  }
}
