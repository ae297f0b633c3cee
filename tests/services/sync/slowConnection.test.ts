import { randomBytes } from 'node:crypto';

import { TimedOut } from '@/services/api/failure';
import { linkTo } from '@/services/sync/link';
import { MAX_ATTEMPTS } from '@/core/sync/status';

import { slowLine } from '../../support/slowLine';
import { newPhone, notesOnServer, server, startServer } from './support';

// 100 kbit/s with a deadline of 20 s, both made twenty times as quick. A call can carry 250 kB, as on a phone.
const SPEED_UP = 20;
const NOTES = Array.from({ length: 2000 }, (_, n) => ({
  id: `n${n}`,
  text: randomBytes(140).toString('base64'),
}));
let line, phone;

beforeEach(async () => {
  await startServer();
  line = await slowLine(server.url);
  line.bytesPerSecond = (SPEED_UP * 100_000) / 8;
  phone = await newPhone({}, { baseURL: line.url, timeout: 20_000 / SPEED_UP });
});
afterEach(async () => {
  line.close();
  await server.close();
});

/** Gives the number of timeouts that it took. */
async function syncUntilDone() {
  const link = linkTo(phone.api);
  for (let timeouts = 0; timeouts < MAX_ATTEMPTS; timeouts++) {
    const error = await phone.sync(undefined, { link }).catch((error) => error);
    if (!error) return timeouts;
    expect(error).toBeInstanceOf(TimedOut);
  }
  throw new Error('It never got through.');
}

test('a page that trickles past the deadline is asked for again in smaller ones', async () => {
  const other = await newPhone();
  await other.db.write((tx) => tx.save('note', NOTES));
  await other.sync();
  expect(await syncUntilDone()).toBeGreaterThan(0);
  expect(await phone.notes()).toEqual(await other.notes());
}, 60_000);

test('a batch that cannot be sent in time is sent again in smaller ones', async () => {
  line.bytesPerSecond /= 10;
  await phone.db.write((tx) => tx.save('note', NOTES.slice(0, 100)));
  expect(await syncUntilDone()).toBeGreaterThan(0);
  expect(await notesOnServer()).toEqual(await phone.notes());
}, 60_000);
