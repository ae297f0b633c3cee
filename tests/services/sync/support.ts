import { readAll } from '@/db/records';
import { createApi } from '@/services/api/client';
import { exchange } from '@/services/sync/exchange';
import { loadQueueCounts } from '@/services/sync/state';

import { nodeStore } from '../../support/nodeStore';
import { startStandIn, type StandIn } from '../../support/standIn';

const CREDENTIALS = { email: 'nurse@example.com', password: 'night shift 42' };
export let server: StandIn;
export let token: string;

export async function register() {
  ({ token } = await createApi({ baseURL: server.url }).register(CREDENTIALS));
}

export async function startServer(options = {}) {
  server = await startStandIn(options);
  await register();
}

/** A phone that is signed in. Notes stand for any record. */
export async function newPhone(sources = {}) {
  const phone = {
    store: await nodeStore(sources),
    api: createApi({ baseURL: server.url }, token),
    sync: (onPage = (_progress) => {}) => exchange(phone.store, phone.api, onPage),
    write: (id: string, text = 'seat at 4') => phone.store.write((tx) => tx.save('note', [{ id, text }])),
    writeMany: (count: number) =>
      phone.store.write((tx) =>
        tx.save(
          'note',
          Array.from({ length: count }, (_, n) => ({ id: `n${n}`, text: '' })),
        ),
      ),
    notes: async () =>
      Object.fromEntries(
        (await phone.store.read((sql) => readAll(sql, 'note'))).map(({ id, text }) => [id, text]),
      ),
    queue: () => loadQueueCounts(phone.store),
  };
  return phone;
}

export async function notesOnServer() {
  const phone = await newPhone();
  await phone.sync();
  return phone.notes();
}
