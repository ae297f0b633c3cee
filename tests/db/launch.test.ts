import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openDeviceDb } from '@/db/database';
import { deviceValue } from '@/db/deviceValues';
import { checkpointWhenIdle } from '@/db/idleCheckpoint';
import { readAhead } from '@/db/readAhead';
import { finishSetup } from '@/services/plan/setup';
import { loadOpenSession } from '@/services/session/logging';
import { loadHomeNews } from '@/services/session/overview';
import { loadFirstFetchDone, loadQueueCounts } from '@/services/sync/state';
import { loadTrainingState } from '@/services/training/state';

import { nodeConnection } from '../support/nodeDatabase';
import { inputsFor } from '../support/plans';

const SOURCES = { now: Date.now, newId: randomUUID };
const text = deviceValue<string>('text');

test('after reading ahead, nothing that Home shows goes to the database', async () => {
  const connection = nodeConnection();
  await finishSetup(await openDeviceDb(connection, SOURCES), { inputs: inputsFor(), units: 'kg', racks: {} });
  const all = jest.fn(connection.all);
  const db = await openDeviceDb({ ...connection, all }, SOURCES);
  await db.read(readAhead);
  const statements = all.mock.calls.map(([statement]) => statement);
  expect(new Set(statements).size).toBe(statements.length);

  all.mockClear();
  for (const load of [loadFirstFetchDone, loadOpenSession, loadHomeNews, loadQueueCounts]) await load(db);
  expect((await loadTrainingState(db)).plan.templates).not.toHaveLength(0);
  expect(all).not.toHaveBeenCalled();
});

test('a device value that was written or cleared in a failed transaction is as it was', async () => {
  const db = await openDeviceDb(nodeConnection(), SOURCES);
  await db.write((tx) => text.write(tx, 'kept'));
  for (const change of [(tx) => text.write(tx, 'lost'), text.clear]) {
    await expect(
      db.write((tx) => change(tx).then(() => Promise.reject(new Error('full')))),
    ).rejects.toThrow();
    expect(await db.read(text.read)).toBe('kept');
  }
});

test('a long write-ahead log is emptied once the writes pause', async () => {
  jest.useFakeTimers();
  const folder = mkdtempSync(join(tmpdir(), 'planner-log-'));
  const connection = nodeConnection(join(folder, 'phone.db'));
  await connection.exec('PRAGMA journal_mode = WAL');
  const db = await openDeviceDb(connection, SOURCES);
  const logBytes = () => statSync(join(folder, 'phone.db-wal')).size;
  try {
    checkpointWhenIdle(db);
    await db.write((tx) => text.write(tx, 'x'.repeat(500_000)));
    expect(logBytes()).toBeGreaterThan(500_000);
    await jest.runAllTimersAsync();
    expect(logBytes()).toBe(0);
  } finally {
    jest.useRealTimers();
    await db.close();
    rmSync(folder, { recursive: true });
  }
});
