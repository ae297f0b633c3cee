import { sql } from 'kysely';

import { ROUTES } from '@/core/sync/protocol';
import { openPostgres } from '@/server/storage/connect';
import { slowLine } from '@/tests/support/slowLine';
import { startStandIn } from '@/tests/support/standIn';

import { call, describeOnPostgres, logIn, onEachDatabase, POSTGRES_URL, signUp } from './support/api';
import { scratchSchema } from './support/databases';
import { setLogs } from './support/records';

onEachDatabase((server) => {
  test('/health fails when the database does', async () => {
    expect((await call(server.app, { url: ROUTES.health })).status).toBe(204);
    await sql`drop table schema_versions`.execute(server.db);
    expect(await call(server.app, { url: ROUTES.health })).toMatchObject({
      status: 503,
      body: { error: 'unavailable' },
    });
  });
});

describeOnPostgres(() => {
  test('with the database frozen every call ends, and all works again once it thaws', async () => {
    const schema = await scratchSchema(POSTGRES_URL);
    const line = await slowLine(schema.url);
    const server = await startStandIn({ db: await openPostgres(line.url, 2000) });
    jest.spyOn(console, 'error').mockImplementation();
    try {
      const ada = await signUp(server.app);
      const sets = setLogs(2);
      line.frozen = true;
      const replies = await Promise.all([
        call(server.app, { url: ROUTES.health }),
        logIn(server.app),
        ...Array.from({ length: 12 }, () => ada.push(sets)),
      ]);
      expect(replies.map((reply) => reply.status)).toEqual([503, ...Array(13).fill(500)]);

      line.frozen = false;
      expect((await ada.push(sets)).status).toBe(200);
      expect((await ada.pullAll()).changes).toEqual(sets);
    } finally {
      jest.restoreAllMocks();
      await server.close();
      line.close();
      await schema.drop();
    }
  });
});
