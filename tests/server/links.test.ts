import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROUTES } from '@/core/sync/protocol';
import { sweepExpired } from '@/server/storage/sweep';

import {
  call,
  device,
  logIn,
  onEachDatabase,
  PASSWORD,
  passMinutes,
  post,
  signInByLink,
  signUp,
  tokenOf,
} from './support/api';
import { note } from './support/records';

onEachDatabase((server) => {
  const ask = (extra = {}) => post(server.app, ROUTES.requestLink, { email: 'Ada@example.com' }, extra);
  const redeem = (link = server.links[0], answer: object = { answer: 'create' }) =>
    post(server.app, ROUTES.redeemLink, { token: tokenOf(link), ...answer });

  test('a link for a new address asks before it makes an account, and works once', async () => {
    expect(await ask()).toEqual({ status: 200, body: { delivery: 'email' } });
    expect((await redeem(server.links[0], {})).body).toEqual({
      error: 'no_account',
      message: 'ada@example.com has no account yet.',
    });
    expect(await server.db.selectFrom('accounts').select('id').execute()).toEqual([]);
    const replies = await Promise.all([redeem(), redeem(), redeem()]);
    expect(replies.map((reply) => reply.body.error ?? reply.body.email).sort()).toEqual([
      'ada@example.com',
      'link_expired',
      'link_expired',
    ]);
  });

  test('a link lasts 15 minutes, and is then swept away', async () => {
    await ask();
    await ask();
    passMinutes(14);
    await sweepExpired(server.db);
    expect((await redeem(server.links[0])).status).toBe(200);
    passMinutes(1);
    expect((await redeem(server.links[1])).body.error).toBe('link_expired');
    await sweepExpired(server.db);
    expect(await server.db.selectFrom('links').selectAll().execute()).toEqual([]);
  });

  test("a mail scanner's GET does not use a link up", async () => {
    await ask();
    await fetch(server.links[0]);
    await fetch(`${server.url}${ROUTES.redeemLink}?token=${tokenOf(server.links[0])}`);
    expect((await redeem()).status).toBe(200);
  });

  test('a link leads to the configured address, whatever the request says', async () => {
    await ask({ headers: { host: 'other.example', 'x-forwarded-host': 'other.example' } });
    expect(server.links[0].split('=')[0]).toBe(`${server.url}/link#token`);
  });

  describe('the first link to an account that was made with a password', () => {
    const record = note('squat', 'Pin 7');
    const answer = (use) => redeem(server.links[0], use);
    let earlier;
    beforeEach(async () => {
      earlier = await signUp(server.app);
      await earlier.push([record]);
      await ask();
    });
    async function expectUnchanged() {
      expect((await earlier.pullAll()).changes).toEqual([record]);
      expect((await logIn(server.app)).status).toBe(200);
    }

    test('changes nothing until it is answered with proof, and is not used up by asking', async () => {
      const other = await signUp(server.app, 'bo@example.com');
      for (const use of [{}, { answer: 'create' }, { answer: 'keep' }, { signedInWith: other.token }])
        expect((await answer(use)).body.error).toBe('first_link');
      expect((await answer({ answer: 'keep', password: 'a wrong guess' })).body.error).toBe('wrong_password');
      await expectUnchanged();
      expect((await answer({ answer: 'keep', password: PASSWORD })).body.hasPassword).toBe(true);
      await expectUnchanged();
      expect((await signInByLink(server)).status).toBe(200);
    });

    test('asks nothing on a phone that is signed in to it', async () => {
      expect((await answer({ signedInWith: earlier.token })).body.hasPassword).toBe(true);
      await expectUnchanged();
    });

    test('can reset the password, which ends the earlier tokens and keeps the records', async () => {
      const { body } = await answer({ answer: 'reset' });
      expect(body.hasPassword).toBe(false);
      expect((await earlier.pull()).status).toBe(401);
      expect((await logIn(server.app)).status).toBe(401);
      expect((await device(server.app, body.token).pullAll()).changes).toEqual([record]);
    });

    test('can start clean, which hands over no record and counts as a deletion', async () => {
      const { accountId } = (await logIn(server.app)).body;
      const { body } = await answer({ answer: 'clean' });
      expect((await device(server.app, body.token).pullAll()).changes).toEqual([]);
      expect((await logIn(server.app)).status).toBe(401);
      expect((await post(server.app, ROUTES.wasDeleted, { accountId })).body).toEqual({ deleted: true });
      expect(JSON.stringify(await server.backup())).not.toContain('Pin 7');
    });

    test('leaves no access to a sign-in or a password change that overlaps a reset', async () => {
      const [login] = await Promise.all([
        logIn(server.app),
        earlier.setPassword('mine for good', PASSWORD),
        answer({ answer: 'reset' }),
      ]);
      expect((await device(server.app, login.body.token).pull()).status).toBe(401);
      expect((await logIn(server.app, 'ada@example.com', 'mine for good')).status).toBe(401);
    });
  });

  test.each([
    ['POST', ROUTES.push],
    ['DELETE', ROUTES.account],
  ] as const)('a slow %s %s does nothing if its token ends on the way', async (method, url) => {
    const earlier = await signUp(server.app);
    const payload = new PassThrough();
    const slow = call(server.app, {
      method,
      url,
      payload,
      headers: { ...earlier.headers, 'content-type': 'application/json', 'transfer-encoding': 'chunked' },
    });
    await sleep(50);
    const owner = device(server.app, (await signInByLink(server, 'ada@example.com', 'reset')).body.token);
    payload.end(JSON.stringify({ changes: [note('squat', 'Late')] }));
    expect((await slow).status).toBe(401);
    expect(await owner.pull()).toMatchObject({ status: 200, body: { changes: [] } });
  });

  test('later link sign-ins leave the password and other devices alone', async () => {
    const phone = device(server.app, (await signInByLink(server)).body.token);
    await phone.setPassword('a new password');
    expect((await signInByLink(server, 'ada@example.com', 'clean')).body.hasPassword).toBe(true);
    expect((await phone.pull()).status).toBe(200);
    expect((await logIn(server.app, 'ada@example.com', 'a new password')).status).toBe(200);
  });

  test('a new password signs out the other devices', async () => {
    const tablet = device(server.app, (await signInByLink(server)).body.token);
    const phone = device(server.app, (await signInByLink(server)).body.token);
    expect((await phone.setPassword('short')).body.error).toBe('invalid');
    expect((await phone.setPassword('a new password')).status).toBe(204);
    expect((await phone.pull()).status).toBe(200);
    expect((await tablet.pull()).status).toBe(401);
  });

  test('without the current password, only a link sign-in within the last hour may set one', async () => {
    const byPassword = await signUp(server.app, 'bo@example.com');
    expect((await byPassword.setPassword('a new password')).body.error).toBe('link_required');
    const byLink = device(server.app, (await signInByLink(server)).body.token);
    passMinutes(61);
    expect((await byLink.setPassword('a new password')).body.error).toBe('link_required');
  });

  test('the current password changes it, which clears the wrong tries and ends older links', async () => {
    const phone = await signUp(server.app);
    await ask();
    const elsewhere = { remoteAddress: '192.0.2.1' };
    for (let n = 0; n < 10; n++) await logIn(server.app, 'ada@example.com', 'a wrong guess', elsewhere);
    expect((await logIn(server.app, 'ada@example.com', PASSWORD, elsewhere)).status).toBe(429);

    expect(await phone.setPassword('a new password', 'a wrong guess')).toMatchObject({
      status: 403,
      body: { error: 'wrong_password' },
    });
    expect((await phone.setPassword('a new password', PASSWORD)).status).toBe(204);
    expect((await logIn(server.app, 'ada@example.com', 'a new password', elsewhere)).status).toBe(200);
    expect((await redeem()).body.error).toBe('link_expired');
  });
});
