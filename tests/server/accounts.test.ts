import { PRIVACY_PAGE } from '@/core/account/protocol';
import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { ROUTES } from '@/core/sync/protocol';
import { ATTEMPT_LIMITS } from '@/server/auth/attempts';
import { buildServer } from '@/server/buildServer';

import {
  call,
  device,
  logIn,
  onEachDatabase,
  PASSWORD,
  post,
  signInByLink,
  signUp,
  tokenOf,
} from './support/api';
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

  test('a phone can ask whether its account was deleted, also once the address has a new one', async () => {
    const ada = await signUp(server.app);
    const wasDeleted = async ({ accountId }) =>
      (await post(server.app, ROUTES.wasDeleted, { accountId })).body.deleted;
    const old = (await logIn(server.app)).body;
    expect(await wasDeleted(old)).toBe(false);
    await ada.deleteAccount();
    await signUp(server.app);
    expect(await wasDeleted(old)).toBe(true);
    expect(await wasDeleted((await logIn(server.app)).body)).toBe(false);
  });

  test('closed sign-up makes no account by password or by link, and lets members in', async () => {
    await signUp(server.app);
    await post(server.app, ROUTES.requestLink, { email: 'bo@example.com' });
    const linkSender = { delivery: 'email', send: jest.fn() };
    const closed = await buildServer({
      db: server.db,
      catalogue: BUNDLED_CATALOGUE,
      publicUrl: server.url,
      linkSender,
      signUpClosed: true,
    });
    const replies = [
      await post(closed, ROUTES.register, { email: 'bo@example.com', password: PASSWORD }),
      await post(closed, ROUTES.requestLink, { email: 'bo@example.com' }),
      await post(closed, ROUTES.redeemLink, { token: tokenOf(server.links[0]), answer: 'create' }),
      await logIn(closed),
      await post(closed, ROUTES.requestLink, { email: 'ada@example.com' }),
    ];
    await closed.close();
    expect(replies.map(({ status, body }) => body.error ?? status)).toEqual([
      ...Array(3).fill('sign_up_closed'),
      200,
      200,
    ]);
    expect(linkSender.send).toHaveBeenCalledTimes(1);
  });

  test('a flood from a shared network address refuses no right password, link or sign-up there', async () => {
    await signUp(server.app);
    await signUp(server.app, 'bo@example.com');
    for (let n = 0; n <= ATTEMPT_LIMITS.wrongPasswordsFromNetwork; n++)
      await logIn(server.app, `x${n}@example.com`);
    for (let n = 0; n < ATTEMPT_LIMITS.linksToNewAddressesFromNetwork; n++)
      await post(server.app, ROUTES.requestLink, { email: `x${n}@example.com` });

    expect((await logIn(server.app)).status).toBe(200);
    expect((await signInByLink(server, 'ada@example.com', 'reset')).status).toBe(200);
    expect((await signUp(server.app, 'cy@example.com')).token).toBeDefined();
    expect((await post(server.app, ROUTES.requestLink, { email: 'dee@example.com' })).status).toBe(429);
    const guesses = [];
    for (let n = 0; n < 4; n++)
      guesses.push((await logIn(server.app, 'bo@example.com', 'a wrong guess')).status);
    expect(guesses).toEqual([401, 401, 401, 429]);
  });

  test('links that could not be sent use up none of the allowance', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const mailbox = jest.spyOn(server.links, 'push').mockImplementation(() => {
      throw new Error('The mail server is down.');
    });
    for (let n = 0; n < 6; n++)
      expect((await post(server.app, ROUTES.requestLink, { email: 'ada@example.com' })).status).toBe(500);
    mailbox.mockRestore();
    expect(await server.db.selectFrom('links').select('hash').execute()).toEqual([]);
    expect((await signInByLink(server)).status).toBe(200);
  });

  test('the privacy page needs no sign-in', async () => {
    const page = await fetch(server.url + PRIVACY_PAGE);
    expect(page.headers.get('content-type')).toContain('text/html');
    expect(await page.text()).toContain('<h1>Privacy and terms</h1>');
  });
});
