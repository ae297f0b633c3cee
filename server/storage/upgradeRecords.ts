import { sql } from 'kysely';

import { RESHAPED_ENTITIES, RETIRED_ENTITIES, type Account1, type Format1 } from '@/core/upgrade/format1';
import { upgraded } from '@/core/upgrade/records';

import type { Db } from './tables';

const ROWS_AT_ONCE = 500;

interface Row {
  readonly counter: number;
  readonly entity: string;
  readonly entity_id: string;
  readonly updated_at: number;
  readonly write_id: string;
  readonly payload: string | null;
}

function accountOf(records: readonly { entity: string; payload: object | null }[]): Account1 {
  const all = <E extends keyof Format1>(entity: E): Format1[E][] =>
    records.flatMap((record) =>
      record.entity === entity && record.payload ? [record.payload as Format1[E]] : [],
    );
  const ended = all('session').filter(({ status }) => status !== 'in_progress');
  return {
    profile: all('profile')[0],
    preferences: all('preferences')[0],
    lastStartedAt: ended.reduce((latest, { startedAt }) => Math.max(latest, startedAt), 0),
  };
}

async function upgradeAccount(tx: Db, head: { id: string; counter: number; mark: string }): Promise<void> {
  const affected = sql`account_id = ${head.id} and entity in (${sql.join([...RETIRED_ENTITIES, ...RESHAPED_ENTITIES])})
    and (payload is not null or entity in (${sql.join([...RETIRED_ENTITIES])}))`;
  const { rows } = await sql<Row>`select * from records where ${affected} order by counter`.execute(tx);
  await sql`delete from records where ${affected}`.execute(tx);
  const held = rows.map((row) => ({
    ...row,
    entityId: row.entity_id,
    updatedAt: row.updated_at,
    writeId: row.write_id,
    payload: JSON.parse(row.payload ?? 'null'),
  }));
  const account = accountOf(held);

  // A record that keeps its entity keeps its place, since a phone that has it converts its own copy.
  let counter = head.counter;
  const values = held.flatMap((old) =>
    upgraded(old, account).map(({ entity, entityId, updatedAt, writeId, payload }) => {
      const place = entity === old.entity ? old.counter : ++counter;
      const json = payload && JSON.stringify(payload);
      return sql`(${sql.join([`${head.id} ${entity} ${entityId}`, head.id, place, entity, entityId, updatedAt, writeId, json])})`;
    }),
  );
  for (let from = 0; from < values.length; from += ROWS_AT_ONCE) {
    await sql`insert into records (key, account_id, counter, entity, entity_id, updated_at, write_id, payload)
      values ${sql.join(values.slice(from, from + ROWS_AT_ONCE))}`.execute(tx);
  }
  if (counter === head.counter) return;
  await sql`update accounts set counter = ${counter} where id = ${head.id}`.execute(tx);
  await sql`insert into checkpoints (account_id, counter, mark) values (${head.id}, ${counter}, ${head.mark})`.execute(
    tx,
  );
}

/** Converts what release 1.0 stored, one account at a time. It runs on format 1's table. */
export async function upgradeRecords(tx: Db): Promise<void> {
  for (const head of await tx.selectFrom('accounts').select(['id', 'counter', 'mark']).execute())
    await upgradeAccount(tx, head);
}
