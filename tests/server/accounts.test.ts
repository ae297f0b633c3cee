import { ROUTES } from '@/core/sync/protocol';

import { call, device, logIn, onEachDatabase, PASSWORD, post, signUp } from './support/api';
import { note, setLogs } from './support/records';

onEachDatabase((server) => {
  test('an address signs in however it is typed', async () => {
    const made = await post(server.app, ROUTES.register, { email: ' Ada@Example.com ', password: PASSWORD });
    expect(made).toMatchObject({ status: 201, body: { email: 'ada@example.com', hasPassword: true } });
    const again = await logIn(server.app, 'ADA@example.COM\n');
    expect(again).toMatchObject({ status: 200, body: { userId: made.body.userId } });
    expect(again.body.token).not.toBe(made.body.token);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    await signUp(server.app);
    const wrong = await logIn(server.app, 'ada@example.com', 'not the password');
    expect(wrong).toMatchObject({ status: 401, body: { error: 'wrong_credentials' } });
    expect(await logIn(server.app, 'bo@example.com')).toEqual(wrong);
  });

  test('of several registrations of one address at once, one succeeds', async () => {
    const replies = await Promise.all(
      ['ada', 'Ada', 'ADA'].map((name) =>
        post(server.app, ROUTES.register, { email: `${name}@example.com`, password: PASSWORD }),
      ),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409, 409]);
  });

  test('a refusal carries the message of the rule that was broken', async () => {
    expect(await post(server.app, ROUTES.register, { email: 'ada@example.com', password: 'short' })).toEqual({
      status: 400,
      body: { error: 'invalid', message: 'Use at least 8 characters.' },
    });
  });

  test('the database holds no password, token or link as it was given', async () => {
    const ada = await signUp(server.app);
    await post(server.app, ROUTES.requestLink, { email: 'ada@example.com' });
    const everything = JSON.stringify(await server.backup());
    expect(everything).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    for (const secret of [PASSWORD, ada.token, server.links[0].split('=')[1]])
      expect(everything).not.toContain(secret);
  });

  test('signing out ends that token alone', async () => {
    const phone = await signUp(server.app);
    const tablet = device(server.app, (await logIn(server.app)).body.token);
    expect((await phone.logOut()).status).toBe(204);
    expect(await phone.pull()).toMatchObject({ status: 401, body: { error: 'signed_out' } });
    expect((await tablet.pull()).status).toBe(200);
  });

  test.each([
    ['POST', ROUTES.push],
    ['GET', ROUTES.pull],
    ['POST', ROUTES.logout],
    ['POST', ROUTES.setPassword],
    ['DELETE', ROUTES.account],
  ] as const)('%s %s needs a token', async (method, url) => {
    for (const headers of [{}, { authorization: 'Bearer made-up' }]) {
      expect(await call(server.app, { method, url, headers })).toMatchObject({
        status: 401,
        body: { error: 'signed_out' },
      });
    }
  });

  test('deleting an account leaves nothing of it but a random id', async () => {
    const ada = await signUp(server.app);
    await ada.push([...setLogs(3), note('squat', 'Pin 7')]);
    await post(server.app, ROUTES.requestLink, { email: 'ada@example.com' });
    expect((await ada.deleteAccount()).status).toBe(204);

    for (const table of ['accounts', 'tokens', 'links', 'records', 'checkpoints'] as const) {
      expect(await server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
    expect(JSON.stringify(await server.backup())).not.toContain('ada@');
    expect((await ada.pull()).status).toBe(401);
    expect((await logIn(server.app)).status).toBe(401);
    expect((await (await signUp(server.app)).pullAll()).changes).toEqual([]);
  });
});
