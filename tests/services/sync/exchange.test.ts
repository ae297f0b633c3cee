import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { MAX_PUSH_CHANGES, PULL_PAGE_SIZE } from '@/core/sync/protocol';
import { readCatalogue } from '@/db/trainingState';
import { createApi } from '@/services/api/client';
import { updateCatalogue } from '@/services/sync/catalogue';
import { loadFirstFetchDone } from '@/services/sync/state';

import { newPhone, notesOnServer, register, server, startServer, token } from './support';

const EMPTY = { pending: 0, held: 0 };

beforeEach(() => startServer());
afterEach(() => server.close());

test('a long queue goes in bounded batches, and comes down in pages with progress', async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  await first.writeMany(PULL_PAGE_SIZE + 50);
  const push = jest.spyOn(first.api, 'push');
  await first.sync();
  expect(Math.max(...push.mock.calls.map(([request]) => request.changes.length))).toBe(MAX_PUSH_CHANGES);
  expect(await first.queue()).toEqual(EMPTY);

  const onPage = jest.fn();
  await second.sync(onPage);
  expect(onPage.mock.calls.flat().slice(0, 2)).toEqual([
    { received: PULL_PAGE_SIZE, remaining: 50 },
    { received: PULL_PAGE_SIZE + 50, remaining: 0 },
  ]);
  expect(await second.notes()).toEqual(await first.notes());
});

test('a first pull that is cut off is not taken for finished, and goes on from its page', async () => {
  const [first, second] = [await newPhone(), await newPhone()];
  await first.writeMany(PULL_PAGE_SIZE + 50);
  await first.sync();

  await expect(second.sync(() => (server.switches.offline = true))).rejects.toThrow('could not be reached');
  expect(await loadFirstFetchDone(second.db)).toBe(false);

  server.switches.offline = false;
  const onPage = jest.fn();
  await second.sync(onPage);
  expect(onPage.mock.calls[0]).toEqual([{ received: 50, remaining: 0 }]);
  expect(await loadFirstFetchDone(second.db)).toBe(true);
});

test('an edit made while the last version is on its way is sent too', async () => {
  const phone = await newPhone();
  await phone.write('squat', 'first');
  const { push } = phone.api;
  jest.spyOn(phone.api, 'push').mockImplementationOnce(async (request) => {
    await phone.write('squat', 'second');
    return push(request);
  });
  await phone.sync();
  expect(await notesOnServer()).toEqual({ squat: 'second' });
});

test('on a 409 the later write wins, on the phone that lost as well', async () => {
  const [early, late] = [await newPhone({ now: () => 1000 }), await newPhone({ now: () => 2000 })];
  await early.write('squat', 'early');
  await late.write('squat', 'late');
  await late.sync();
  await early.sync();
  expect(await early.notes()).toEqual({ squat: 'late' });
  expect(await early.queue()).toEqual(EMPTY);
});

test('a refused record is held, blocks no other, and goes once it is put right', async () => {
  const phone = await newPhone();
  await phone.writeFaulty('squat');
  await phone.write('row');
  await phone.sync();
  expect(await phone.queue()).toEqual({
    pending: 1,
    held: 1,
    rejection: 'note.text is missing or not valid.',
  });
  expect(Object.keys(await notesOnServer())).toEqual(['row']);

  await phone.write('squat', 'short');
  await phone.sync();
  expect(await phone.queue()).toEqual(EMPTY);
});

test('a held record leaves the queue when another phone replaces it', async () => {
  const [first, second] = [await newPhone({ now: () => 1000 }), await newPhone()];
  await first.writeFaulty('squat');
  await second.write('squat', 'short');
  for (const phone of [first, second, first]) await phone.sync();
  expect(await first.queue()).toEqual(EMPTY);
});

test('what a restored server lost is sent again, even by a phone that only pulled it', async () => {
  const [writer, reader] = [await newPhone(), await newPhone()];
  const backup = await server.backup();
  await writer.write('squat');
  await writer.sync();
  await reader.sync();
  await server.restore(backup);

  await reader.sync();
  expect(await notesOnServer()).toEqual({ squat: 'seat at 4' });
});

test('records of a deleted account never reach a new one under the same address', async () => {
  const phone = await newPhone();
  await phone.write('sent');
  await phone.sync();
  await phone.write('unsent');
  await phone.api.deleteAccount();
  await register();

  phone.api = createApi({ baseURL: server.url }, token);
  await phone.sync();
  expect(await phone.notes()).toEqual({});
  expect(await notesOnServer()).toEqual({});
});

test('a Wi-Fi sign-in page passes for neither a save nor a deletion', async () => {
  const phone = await newPhone();
  await phone.write('squat');
  const adapter = async (config) => ({ status: 200, data: '<html>Guest Wi-Fi</html>', headers: {}, config });
  phone.api = createApi({ baseURL: server.url, adapter }, token);

  await expect(phone.sync()).rejects.toThrow('could not be reached');
  await expect(phone.api.deleteAccount()).rejects.toThrow('could not be reached');
  expect(await phone.queue()).toEqual({ pending: 1, held: 0 });
});

test('a build with no server address says which setting is missing', async () => {
  await expect(createApi({}).requestLink('nurse@example.com')).rejects.toThrow('EXPO_PUBLIC_API_URL');
});

describe('the catalogue', () => {
  const [first, ...rest] = BUNDLED_CATALOGUE.exercises;
  const version = BUNDLED_CATALOGUE.version + 1;

  async function afterUpdateTo(exercises) {
    await server.close();
    await startServer({ catalogue: { version, exercises } });
    const phone = await newPhone();
    await updateCatalogue(phone.db, phone.api);
    return { phone, catalogue: await phone.db.read(readCatalogue) };
  }

  test('arrives once for each version', async () => {
    const { phone, catalogue } = await afterUpdateTo([{ ...first, retired: true }, ...rest]);
    expect(catalogue.version).toBe(version);
    expect(catalogue.get(first.id)).toMatchObject({ name: first.name, retired: true });

    const onCommit = jest.fn();
    phone.db.onCommit(onCommit);
    await updateCatalogue(phone.db, phone.api);
    expect(onCommit).not.toHaveBeenCalled();
  });

  test('stays as it is when the new one cannot be read', async () => {
    const { catalogue } = await afterUpdateTo([{ ...first, pattern: 'cartwheel' }]);
    expect(catalogue.version).toBe(BUNDLED_CATALOGUE.version);
  });
});
