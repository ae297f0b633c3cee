import { ROUTES } from '@/core/sync/protocol';
import { openPostgres } from '@/server/storage/connect';
import { startStandIn } from '@/tests/support/standIn';

import { describeOnPostgres, device, logIn, post, POSTGRES_URL, signUp, tokenOf } from './support/api';
import { runSql, scratchSchema } from './support/databases';
import { setLogs } from './support/records';

jest.setTimeout(60_000);

describeOnPostgres(() => {
  let schema, servers;
  beforeEach(async () => {
    schema = await scratchSchema(POSTGRES_URL);
    servers = await Promise.all(
      [0, 1, 2].map(async () => startStandIn({ db: await openPostgres(schema.url) })),
    );
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all(servers.map((server) => server.close()));
    await schema.drop();
  });

  test('instances that start together migrate once', async () => {
    expect(await servers[0].db.selectFrom('schema_versions').selectAll().execute()).toEqual([
      { version: 1 },
      { version: 2 },
    ]);
  });

  test('a reader that follows its cursor misses nothing while three instances write', async () => {
    const { token } = await signUp(servers[0].app);
    const devices = servers.map((server) => device(server.app, token));
    const batches = Array.from({ length: 90 }, (_, index) => setLogs(index % 2 ? 1 : 40));
    let writing = true;
    const writes = Promise.all(
      [0, 1, 2, 3, 4, 5, 6, 7, 8].map(async (lane) => {
        for (const batch of batches.slice(10 * lane, 10 * lane + 10)) await devices[lane % 2].push(batch);
      }),
    ).then(() => (writing = false));
    const seen = [];
    for (let cursor = '', last = false; !last;) {
      last = !writing;
      const page = await devices[2].pullAll(cursor);
      seen.push(...page.changes);
      cursor = page.cursor;
    }
    await writes;
    const ids = (changes) => changes.map((change) => change.entityId).sort();
    expect(ids(seen)).toEqual(ids(batches.flat()));
  });

  test('a link works on one instance only, and a sign-out holds on all', async () => {
    await post(servers[0].app, ROUTES.requestLink, { email: 'ada@example.com' });
    const token = tokenOf(servers[0].links[0]);
    const replies = await Promise.all(
      servers.map((server) => post(server.app, ROUTES.redeemLink, { token, answer: 'create' })),
    );
    const signedIn = replies.filter((reply) => reply.status === 200);
    expect(signedIn).toHaveLength(1);
    await device(servers[1].app, signedIn[0].body.token).logOut();
    expect((await device(servers[2].app, signedIn[0].body.token).pull()).status).toBe(401);
  });

  test('guesses are counted across instances', async () => {
    const tries = await Promise.all(Array.from({ length: 24 }, (_, n) => logIn(servers[n % 3].app)));
    expect(tries.filter((reply) => reply.status === 401)).toHaveLength(10);
  });

  test('an instance carries on after PostgreSQL closes its connections', async () => {
    const ada = await signUp(servers[0].app);
    jest.spyOn(console, 'error').mockImplementation();
    await runSql(
      POSTGRES_URL,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = '${schema.name}'`,
    );
    expect((await ada.push(setLogs(1))).status).toBe(200);
  });
});
