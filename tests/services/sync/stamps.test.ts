import { setTimeout as sleep } from 'node:timers/promises';

import { newPhone, notesOnServer, server, startServer } from './support';

const YEAR = 365 * 86_400_000;
const LARGEST = 8.64e15;
let aheadMs, wrong, right;

beforeEach(async () => {
  await startServer();
  aheadMs = YEAR;
  [wrong, right] = [await newPhone({ now: () => Date.now() + aheadMs }), await newPhone()];
});
afterEach(() => server.close());

async function expectEverywhere(text) {
  for (const phone of [wrong, right, wrong, right]) await phone.sync();
  for (const phone of [wrong, right]) {
    expect([await phone.notes(), await phone.queue()]).toEqual([{ squat: text }, { pending: 0, held: 0 }]);
  }
  expect(await notesOnServer()).toEqual({ squat: text });
}

test('a stamp a year ahead loses to a later edit that never saw it, however often it is repeated', async () => {
  const push = jest.spyOn(wrong.api, 'push');
  await wrong.write('squat', 'first');
  await wrong.sync();
  await sleep(20);
  await right.write('squat', 'second');
  await right.sync();
  for (const [request] of [...push.mock.calls]) await wrong.api.push(request);
  await expectEverywhere('second');
});

test.each([
  ['earlier', () => [wrong, right]],
  ['later', () => [right, wrong]],
])('an offline edit a year ahead counts from when it was made: %s than the other', async (_, order) => {
  for (const phone of [wrong, right]) await phone.sync();
  const [first, second] = order();
  await first.write('squat', 'first');
  await sleep(500);
  await second.write('squat', 'second');
  await right.sync();
  await expectEverywhere('second');
});

test.each([0, 2 * YEAR, -YEAR])(
  'an edit beats the version it was made from when the clock moves again to %d',
  async (later) => {
    await right.write('squat', 'first');
    for (const phone of [right, wrong]) await phone.sync();
    await wrong.write('squat', 'second');
    aheadMs = later;
    await expectEverywhere('second');
  },
);

test('an edit beats its own earlier version whose reply was lost', async () => {
  await wrong.sync();
  await wrong.write('squat', 'first');
  const { push } = wrong.api;
  const lossy = jest.spyOn(wrong.api, 'push').mockImplementation(async (request) => {
    const reply = await push(request);
    return request.changes.length > 0 ? Promise.reject(new Error('lost')) : reply;
  });
  await expect(wrong.sync()).rejects.toThrow('lost');
  lossy.mockRestore();
  await wrong.write('squat', 'second');
  aheadMs = 2 * YEAR;
  await expectEverywhere('second');
});

describe.each([Date.now() + YEAR, LARGEST])('a stamp of %d that release 1.0 synced', (updatedAt) => {
  const version = {
    entity: 'note',
    entityId: 'squat',
    op: 'upsert',
    payload: { id: 'squat', text: 'old' },
    writeId: 'old',
  };
  beforeEach(async () => {
    // The server's upgrade has brought its own copy back to the present.
    await right.api.push({ changes: [{ ...version, updatedAt: Date.now() }] });
    for (const phone of [wrong, right]) await phone.db.write((tx) => tx.receive([{ ...version, updatedAt }]));
  });

  test('can be edited, and the other phone takes the edit', async () => {
    await right.write('squat', 'new');
    await right.sync();
    await expectEverywhere('new');
  });

  test('stays when nobody edits it', () => expectEverywhere('old'));
});
