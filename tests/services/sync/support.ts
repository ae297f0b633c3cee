import { readAll } from '@/db/records';
import { createApi } from '@/services/api/client';
import { exchange } from '@/services/sync/exchange';
import { loadQueueCounts } from '@/services/sync/state';

import { nodeDatabase } from '../../support/nodeDatabase';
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
export async function newPhone(sources = {}, config = {}) {
  const phone = {
    db: await nodeDatabase(sources),
    api: createApi({ baseURL: server.url, ...config }, token),
    sync: (onPage = (_progress) => {}, pacing = {}) => exchange(phone.db, phone.api, onPage, pacing),
    write: (id: string, text = 'seat at 4') => phone.db.write((tx) => tx.save('note', [{ id, text }])),
    /** The phone would not write this, and the server refuses it. */
    writeFaulty: (id: string) =>
      phone.db.write(async (tx) => {
        await tx.save('note', [{ id, text: '' }]);
        await tx.run(`UPDATE records SET payload = json_set(payload, '$.text', 7) WHERE id = ?`, [id]);
      }),
    writeMany: (count: number) =>
      phone.db.write((tx) =>
        tx.save(
          'note',
          Array.from({ length: count }, (_, n) => ({ id: `n${n}`, text: '' })),
        ),
      ),
    notes: async () =>
      Object.fromEntries(
        (await phone.db.read((sql) => readAll(sql, 'note'))).map(({ id, text }) => [id, text]),
      ),
    queue: () => loadQueueCounts(phone.db),
  };
  return phone;
}

export async function notesOnServer() {
  const phone = await newPhone();
  await phone.sync();
  return phone.notes();
}
