import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROUTES } from '@/core/sync/protocol';
import { sweepExpired } from '@/server/storage/sweep';

import {
  call,
  device,
  logIn,
  onEachDatabase,
  passMinutes,
  post,
  signInByLink,
  signUp,
  tokenOf,
} from './support/api';
import { note } from './support/records';

onEachDatabase((server) => {
  const ask = (extra = {}) => post(server.app, ROUTES.requestLink, { email: 'Ada@example.com' }, extra);
  const redeem = (link = server.links[0]) => post(server.app, ROUTES.redeemLink, { token: tokenOf(link) });

  test('a link makes an account for a new address, and works once', async () => {
    expect(await ask()).toEqual({ status: 200, body: { delivery: 'email' } });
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

  test('the first link sign-in ends the password and tokens set up before it, and keeps the records', async () => {
    const earlier = await signUp(server.app);
    const record = note('squat', 'Pin 7');
    await earlier.push([record]);
    const { body } = await signInByLink(server);
    expect(body.hasPassword).toBe(false);
    expect((await earlier.pull()).status).toBe(401);
    expect((await logIn(server.app)).status).toBe(401);
    expect((await device(server.app, body.token).pullAll()).changes).toEqual([record]);
  });

  test('a password sign-in that overlaps the first link sign-in keeps no access', async () => {
    await signUp(server.app);
    await ask();
    const [login] = await Promise.all([logIn(server.app), redeem()]);
    expect((await device(server.app, login.body.token).pull()).status).toBe(401);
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
    const owner = device(server.app, (await signInByLink(server)).body.token);
    payload.end(JSON.stringify({ changes: [note('squat', 'Late')] }));
    expect((await slow).status).toBe(401);
    expect(await owner.pull()).toMatchObject({ status: 200, body: { changes: [] } });
  });

  test('later link sign-ins leave the password and other devices alone', async () => {
    const phone = device(server.app, (await signInByLink(server)).body.token);
    await phone.setPassword('a new password');
    expect((await signInByLink(server)).body.hasPassword).toBe(true);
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

  test('only a link sign-in within the last hour may set a password', async () => {
    const byPassword = await signUp(server.app, 'bo@example.com');
    expect((await byPassword.setPassword('a new password')).body.error).toBe('link_required');
    const byLink = device(server.app, (await signInByLink(server)).body.token);
    passMinutes(61);
    expect((await byLink.setPassword('a new password')).body.error).toBe('link_required');
  });
});
