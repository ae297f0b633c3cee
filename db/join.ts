import type { Edit } from '@/core/model/edits';
import { PLAN_ENTITIES, type Entity } from '@/core/model/entities';
import type { Entitlement } from '@/core/model/extras';

import type { Sql } from './connection';
import { keyOf, readHeld, type Held } from './records';
import type { Transaction } from './transaction';

const SESSIONS_AT_ONCE = 100;
const IS_PLAN = `entity IN (${PLAN_ENTITIES.map((entity) => `'${entity}'`).join()})`;

interface Row {
  readonly entity: Entity;
  readonly entityId: string;
  readonly updatedAt: number;
  readonly payload: string;
}

function readRows(sql: Sql, condition: string, params?: readonly string[]): Promise<Row[]> {
  return sql.all(
    `SELECT entity, id AS entityId, updated_at AS updatedAt, payload FROM records
     WHERE payload IS NOT NULL AND ${condition} ORDER BY +entity, id`,
    params,
  );
}

function editOf({ entity, entityId, payload }: Row): Edit {
  return { entity, id: entityId, record: JSON.parse(payload) };
}

const expiryOf = (payload: string): number => (JSON.parse(payload) as Entitlement).expiresAt ?? 0;

/** Settles a record that both hold. Units and listed weights go with the plan, and the longer Premium stays. */
function replaces(row: Row, held: Held | undefined, withPlan: boolean): boolean {
  // An account that keeps its plan keeps its units too, also when they are the default and so have no record.
  if (!held?.payload) return withPlan || keyOf(row) !== 'preference/units';
  if (row.entity === 'preference') return withPlan;
  if (row.entity === 'entitlement') return expiryOf(row.payload) > expiryOf(held.payload);
  return row.updatedAt > held.updatedAt;
}

export async function hasRecords(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM records WHERE payload IS NOT NULL LIMIT 1')).length > 0;
}

export async function haveSamePlan(one: Sql, other: Sql): Promise<boolean> {
  const textOf = async (sql: Sql): Promise<string> =>
    (await readRows(sql, IS_PLAN)).map((row) => row.payload).join();
  return (await textOf(one)) === (await textOf(other));
}

/**
 * Copies one database into another. Records keep their ids, so copying again adds nothing, and what was deleted
 * on one side deletes nothing on the other. A plan is taken whole or not at all, since a mix would be neither.
 */
export async function copyTraining(from: Sql, tx: Transaction, withPlan: boolean): Promise<void> {
  async function copy(rows: readonly Row[]): Promise<void> {
    const held = await readHeld(tx, rows);
    await tx.apply(rows.filter((row) => replaces(row, held.get(keyOf(row)), withPlan)).map(editOf));
  }

  if (withPlan) {
    const removals = (await readRows(tx, IS_PLAN)).map((row) => ({ ...editOf(row), record: null }));
    // Of two edits to one record, the later counts.
    await tx.apply([...removals, ...(await readRows(from, IS_PLAN)).map(editOf)]);
  }
  await copy(await readRows(from, `session_id IS NULL AND NOT ${IS_PLAN}`));

  // Whole sessions go oldest first, so that History's index is worked out once for each.
  const sessions = await from.all<{ id: string }>(
    `SELECT id FROM records WHERE entity = 'session' AND payload IS NOT NULL ORDER BY payload ->> 'startedAt'`,
  );
  for (let start = 0; start < sessions.length; start += SESSIONS_AT_ONCE) {
    const ids = JSON.stringify(sessions.slice(start, start + SESSIONS_AT_ONCE).map(({ id }) => id));
    await copy(await readRows(from, 'session_id IN (SELECT value FROM json_each(?))', [ids]));
  }

  // These are the resume point, the alert's settings and the like.
  for (const { key, value } of await from.all<{ key: string; value: string }>(
    'SELECT * FROM device_values',
  )) {
    await tx.run('INSERT OR REPLACE INTO device_values VALUES (?, ?)', [key, value]);
  }
  tx.announce('device');
}
