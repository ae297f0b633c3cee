import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROUTES } from '@/core/sync/protocol';
import { ACCOUNT_CALLS_AT_ONCE } from '@/server/signedInRoutes';
import { REMEMBERED_WRITES } from '@/server/sync/checkpoints';

import { onEachDatabase, signUp } from './support/api';
import { note, setLogs, tombstone } from './support/records';

const statuses = (reply) => reply.body.results.map((result) => result.status);

onEachDatabase(
  (server) => {
    test('a full account is told so, can still read and delete, and holds up no other', async () => {
      const [ada, bo] = [await signUp(server.app), await signUp(server.app, 'bo@example.com')];
      const notes = ['a', 'b', 'c', 'd'].map((id) => note(id, 'x'.repeat(150)));
      const reply = await ada.push(notes);
      expect(statuses(reply)).toEqual(['applied', 'applied', 'applied', 'rejected']);
      expect(reply.body.results[3].message).toContain('New training is safe on this phone.');
      expect((await ada.pullAll()).changes).toEqual(notes.slice(0, 3));
      expect(statuses(await bo.push(notes.slice(3)))).toEqual(['applied']);
      expect(
        statuses(await ada.push([notes[0], tombstone(notes[1]), tombstone(notes[2]), notes[3]])),
      ).toEqual(Array(4).fill('applied'));
    });

    test('checkpoints do not pile up: a repeat leaves none, and the oldest go', async () => {
      const ada = await signUp(server.app);
      const checkpoints = () => server.db.selectFrom('checkpoints').selectAll().execute();
      const sets = setLogs(1);
      const { checkpoint } = (await ada.push(sets)).body;
      for (const changes of [sets, [], [null]]) await ada.push(changes);
      expect(await checkpoints()).toHaveLength(2);

      await server.db
        .updateTable('accounts')
        .set({ counter: REMEMBERED_WRITES + 1 })
        .execute();
      await ada.push(setLogs(1));
      expect(await checkpoints()).toHaveLength(1);
      expect((await ada.pull({ checkpoint })).body.error).toBe('reset');
    });

    test('an account has only so many calls under way, and gets them back when they are cut', async () => {
      const [ada, bo] = [await signUp(server.app), await signUp(server.app, 'bo@example.com')];
      const stalled = Array.from({ length: ACCOUNT_CALLS_AT_ONCE }, () =>
        request(server.url + ROUTES.push, {
          method: 'POST',
          headers: { ...ada.headers, 'content-length': 100 },
        }),
      );
      const cut = stalled.map((call) => once(call, 'error'));
      for (const call of stalled) call.flushHeaders();
      await sleep(200);
      while ((await ada.pull()).status !== 429) await sleep(20);
      expect((await bo.pull()).status).toBe(200);

      for (const call of stalled) call.destroy();
      await Promise.all(cut);
      while ((await ada.pull()).status !== 200) await sleep(20);
    });
  },
  { accountLimitBytes: 1700 },
);
