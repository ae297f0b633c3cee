import { RECENT_SESSIONS } from '@/core/sync/protocol';
import { historyToFetch } from '@/db/syncState';
import { readTrainingState } from '@/db/trainingState';
import { createApi } from '@/services/api/client';
import { startSync } from '@/services/sync/engine';
import { exchange } from '@/services/sync/exchange';
import { linkTo } from '@/services/sync/link';
import { loadFirstFetchDone } from '@/services/sync/state';
import { sessionStarts } from '@/tools/demo/calendar';
import { trainAt } from '@/tools/demo/training';

import { slowLine } from '../../support/slowLine';
import { newPhone, server, startServer, token } from './support';

const SESSIONS = 60;
jest.setTimeout(60_000);
let old;
const send = () => exchange(old, createApi({ baseURL: server.url }, token), () => undefined);
const rows = (db, query) => db.read((sql) => sql.all(query));
const records = (db) => rows(db, 'SELECT * FROM records ORDER BY entity, id');
const listed = (db) => rows(db, 'SELECT session_id, set_count FROM session_totals ORDER BY started_at DESC');
const inSmallPages = (api) => ({ ...linkTo(api), bytes: () => 30_000 });

beforeAll(async () => {
  old = await trainAt(sessionStarts(SESSIONS, Date.now()));
  await startServer();
  await send();
});
afterAll(() => server.close());

test('the phone that sent the history does not fetch it back', async () => {
  const api = createApi({ baseURL: server.url }, token);
  await old.write((tx) => tx.save('note', [{ id: 'row', text: 'Pin 3' }]));
  const onPage = jest.fn();
  await exchange(old, api, onPage);
  expect(onPage.mock.calls.flat()).toEqual([{ received: 0, remaining: 0 }]);
});

test('the plan and whole recent sessions come first, then the rest, newest first', async () => {
  const phone = await newPhone();
  const link = inSmallPages(phone.api);
  await phone.sync(undefined, { link, goOn: () => false });
  const all = await listed(old);
  expect(await loadFirstFetchDone(phone.db)).toBe(true);
  expect(await listed(phone.db)).toEqual(all.slice(0, RECENT_SESSIONS));
  expect((await phone.db.read(readTrainingState)).plan).toEqual((await old.read(readTrainingState)).plan);

  while (await phone.db.read(historyToFetch.read)) {
    let pages = 3;
    await phone.sync(undefined, { link, goOn: () => pages-- > 0 });
    const soFar = await listed(phone.db);
    expect(soFar).toEqual(all.slice(0, soFar.length));
  }
  expect(await records(phone.db)).toEqual(await records(old));
  expect(await listed(phone.db)).toEqual(all);
});

test('a write goes out ahead of the older history, and an old session deleted meanwhile stays deleted', async () => {
  const phone = await newPhone();
  const { earlier } = phone.api;
  phone.api.earlier = (query) => earlier({ ...query, bytes: query.only ? undefined : 30_000 });
  const sync = startSync(phone.db, phone.api, jest.fn());
  await sync.catchUp();
  expect(sync.status.getState().upToDate).toBe(false);

  await phone.write('squat');
  await sync.catchUp();
  const dueAtPush = await phone.db.read(historyToFetch.read);
  expect([await phone.queue(), dueAtPush]).toEqual([{ pending: 0, held: 0 }, expect.anything()]);
  const oldest = (await listed(old)).at(-1).session_id;
  await old.write((tx) => tx.remove('session', [oldest]));
  await send();

  sync.refresh();
  await new Promise((resolve) => sync.status.subscribe(({ upToDate }) => upToDate && resolve(null)));
  await sync.stop();
  expect(await records(phone.db)).toEqual(await records(old));
});

test('pages are compressed to under a quarter', async () => {
  const line = await slowLine(server.url);
  const page = await createApi({ baseURL: line.url }, token).earlier({});
  line.close();
  expect(line.bytesDown).toBeLessThan(JSON.stringify(page).length / 4);
});
