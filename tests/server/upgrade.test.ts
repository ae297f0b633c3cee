import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

import { ENTITY_SCHEMAS } from '@/core/model/entities';
import { openSqlite } from '@/server/storage/connect';
import { bytesOf } from '@/server/sync/versions';
import { startStandIn } from '@/tests/support/standIn';

import { device, logIn } from './support/api';

/** Written by release 1.0, with what a device held at the time. Later releases must keep opening it. */
const FIXTURE = join(__dirname, '../fixtures/server-1.0');
const held = JSON.parse(readFileSync(`${FIXTURE}.json`, 'utf8'));

let folder, file;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'upgrade-'));
  file = join(folder, 'server.db');
  copyFileSync(`${FIXTURE}.db`, file);
});
afterEach(() => rmSync(folder, { recursive: true }));

test('a database from release 1.0 keeps its password, token, checkpoint and records', async () => {
  const server = await startStandIn({ db: await openSqlite(file) });
  try {
    const { body } = await logIn(server.app, held.email, held.password);
    expect(body.userId).toBe(held.userId);
    const { changes } = await device(server.app, body.token).pullAll();
    const named = (versions) =>
      versions
        .filter(({ entity }) => /^(session|sessionExercise|setLog|note)$/.test(entity))
        .map(({ entity, entityId, writeId }) => [entity, entityId, writeId]);
    expect(named(changes)).toEqual(named(held.changes));
    expect(
      changes.filter(({ entity, payload }) => payload && !ENTITY_SCHEMAS[entity].safeParse(payload).success),
    ).toEqual([]);

    const oldPhone = await device(server.app, held.token).pull({
      since: held.cursor,
      checkpoint: held.checkpoint,
    });
    expect([oldPhone.status, named(oldPhone.body.changes)]).toEqual([200, []]);
  } finally {
    await server.close();
  }
});

test('upgraded records count against the limit and reach a first fetch, and their future stamps can be beaten', async () => {
  new Sqlite(file).exec('update records set updated_at = 8640000000000000').close();
  const server = await startStandIn({ db: await openSqlite(file) });
  try {
    const phone = device(server.app, held.token);
    const { changes } = await phone.pullAll();
    expect(Math.max(...changes.map((change) => change.updatedAt))).toBeLessThanOrEqual(Date.now());
    const live = changes.filter((change) => change.payload);
    expect((await phone.earlier({ only: 'recent' })).body.changes).toEqual(live.reverse());
    const { stored_bytes } = await server.db.selectFrom('accounts').select('stored_bytes').executeTakeFirst();
    const rows = await server.db.selectFrom('records').selectAll().execute();
    expect(stored_bytes).toBe(rows.reduce((sum, row) => sum + bytesOf(row), 0));
  } finally {
    await server.close();
  }
});

test('a database from a newer release is refused', async () => {
  const db = await openSqlite(file);
  const applied = await db.selectFrom('schema_versions').selectAll().execute();
  await db
    .insertInto('schema_versions')
    .values({ version: applied.length + 1 })
    .execute();
  await db.destroy();
  await expect(openSqlite(file)).rejects.toThrow('newer release');
});
