import { readRecord } from '@/db/records';
import { openDeviceDb } from '@/db/database';
import { readQueued } from '@/db/syncQueue';

import { nodeConnection, nodeDatabase } from '../support/nodeDatabase';

const note = (text) => ({ id: 'back_squat', text });
const held = (db) => db.read((sql) => readRecord(sql, 'note', 'back_squat'));
const queued = (db) => db.read((sql) => readQueued(sql, 10));

test('a record has one queue item, stamped after the last even when the clock goes back', async () => {
  const times = [5000, 100];
  const db = await nodeDatabase({ now: () => times.shift() });
  for (const text of ['first', `"it's" 💪 \\ {}`]) await db.write((tx) => tx.save('note', [note(text)]));
  expect(await queued(db)).toMatchObject([{ updatedAt: 5001, payload: note(`"it's" 💪 \\ {}`) }]);
});

test('a failed write keeps nothing, tells no listener and holds up no later write', async () => {
  const db = await nodeDatabase();
  const listener = jest.fn();
  db.onCommit(listener);
  const failing = db.write(async (tx) => {
    await tx.save('note', [note('lost')]);
    throw new Error('disk full');
  });
  const after = Promise.all([held(db), queued(db)]);
  await expect(failing).rejects.toThrow('disk full');
  expect([await after, listener.mock.calls]).toEqual([[undefined, []], []]);
});

test('a received version is stored only if it wins, and is not queued', async () => {
  const db = await nodeDatabase();
  const version = (text, updatedAt, writeId) => ({
    entity: 'note',
    entityId: 'back_squat',
    op: 'upsert',
    payload: note(text),
    updatedAt,
    writeId,
  });
  await db.write((tx) =>
    tx.receive([version('tie winner', 9, 'b'), version('tie loser', 9, 'a'), version('old', 8, 'z')]),
  );
  expect([await held(db), await queued(db)]).toEqual([note('tie winner'), []]);
});

test('a database from a newer release is refused, not rewritten', async () => {
  const connection = nodeConnection();
  await connection.exec('PRAGMA user_version = 999');
  await expect(openDeviceDb(connection, {})).rejects.toThrow('newer version');
  expect(await connection.all('SELECT name FROM sqlite_schema')).toEqual([]);
});
