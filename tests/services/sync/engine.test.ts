import { setTimeout as realSleep } from 'node:timers/promises';

import { CallFailure } from '@/services/api/failure';
import { startSync } from '@/services/sync/engine';
import { MAX_ATTEMPTS } from '@/core/sync/status';

import { newPhone, notesOnServer, server, startServer } from './support';

let phone, sync, onSignedOut;
/** When each call to the server began, by the fake clock. */
let calls: number[];
let underWay: number;

/** Moves the fake clock on, standing still for each real call to the server. */
async function pass(seconds: number) {
  for (let tenth = 0; tenth < seconds * 10; tenth++) {
    await jest.advanceTimersByTimeAsync(100);
    while (underWay > 0) await realSleep(2);
  }
}

beforeEach(async () => {
  await startServer();
  phone = await newPhone();
  [calls, underWay, onSignedOut] = [[], 0, jest.fn()];
  for (const name of ['push', 'pull', 'earlier', 'catalogue']) {
    const call = phone.api[name];
    phone.api[name] = (input) => {
      calls.push(Date.now());
      underWay++;
      return call(input).finally(() => underWay--);
    };
  }
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  sync = startSync(phone.db, phone.api, onSignedOut);
});

afterEach(async () => {
  await sync.stop();
  jest.useRealTimers();
  await server.close();
});

test('a write is sent soon after it, not with it, and then all is quiet', async () => {
  await sync.catchUp();
  calls.length = 0;
  await phone.write('squat');
  await pass(0.5);
  expect(calls).toEqual([]);

  await pass(60);
  expect(await phone.queue()).toEqual({ pending: 0, held: 0 });
  expect(calls).toHaveLength(2);
});

test('failures back off through 8 attempts, drop nothing, and a retry starts again', async () => {
  server.switches.offline = true;
  await phone.write('squat');
  await pass(10);
  await phone.write('row');
  await pass(290);

  expect(calls.slice(1).map((at, index) => Math.round((at - calls[index]) / 1000))).toEqual([
    1, 2, 4, 8, 16, 32, 64,
  ]);
  expect(sync.status.getState().failures).toBe(MAX_ATTEMPTS);
  expect(await phone.queue()).toEqual({ pending: 2, held: 0 });

  server.switches.offline = false;
  sync.syncNow();
  await pass(1);
  expect(sync.status.getState()).toMatchObject({ failures: 0, problem: undefined });
  expect(Object.keys(await notesOnServer())).toHaveLength(2);
}, 60_000);

test('offline it makes no attempts, and reconnecting sends at once', async () => {
  sync.setOnline(false);
  await phone.write('squat');
  sync.syncNow();
  await expect(sync.catchUp()).rejects.toThrow('could not be reached');
  await pass(20);
  expect(calls).toEqual([]);

  sync.setOnline(true);
  await pass(0.1);
  expect(await phone.queue()).toEqual({ pending: 0, held: 0 });
});

test('a 401 ends syncing and keeps all 12 queued writes', async () => {
  server.switches.unauthorized = true;
  await phone.writeMany(12);
  await pass(5);
  sync.syncNow();
  await pass(5);

  expect(onSignedOut).toHaveBeenCalledTimes(1);
  expect(calls).toHaveLength(1);
  expect(await phone.queue()).toEqual({ pending: 12, held: 0 });
});

test('a refused record is offered again only on a retry', async () => {
  await sync.catchUp();
  await phone.writeFaulty('squat');
  const push = jest.spyOn(phone.api, 'push');
  await pass(20);
  expect(push).toHaveBeenCalledTimes(1);

  sync.syncNow();
  await pass(20);
  expect(push).toHaveBeenCalledTimes(2);
  expect(await phone.queue()).toEqual({
    pending: 1,
    held: 1,
    rejection: 'note.text is missing or not valid.',
  });
});

test('an app that is out of date says so at once, and keeps its queue', async () => {
  phone.api.push = () => Promise.reject(new CallFailure('update_required', 'Update the app.'));
  await phone.write('squat');
  await pass(1);
  expect(sync.status.getState()).toMatchObject({ failures: MAX_ATTEMPTS, problem: 'Update the app.' });
  expect(await phone.queue()).toEqual({ pending: 1, held: 0 });
});

test('nothing is sent to a server of release 1.0', async () => {
  const push = (phone.api.push = jest.fn(async () => ({ results: [], checkpoint: '' })));
  await phone.write('squat');
  await pass(1);
  expect(push.mock.calls).toEqual([[{ changes: [] }]]);
  expect(sync.status.getState().problem).toContain('The server needs an update.');
});

test('attempts never overlap, and catching up brings what another phone wrote', async () => {
  const other = await newPhone();
  await other.write('row');
  await other.sync();

  const both = Promise.all([sync.catchUp(), sync.catchUp()]);
  await realSleep(0);
  expect(underWay).toBeLessThanOrEqual(1);
  await both;
  expect(await phone.notes()).toEqual({ row: 'seat at 4' });
});
