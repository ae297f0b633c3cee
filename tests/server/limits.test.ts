import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';

import { MAX_PAYLOAD_BYTES, MAX_PUSH_BYTES, MAX_PUSH_CHANGES, ROUTES } from '@/core/sync/protocol';
import { ATTEMPT_LIMITS } from '@/server/auth/attempts';

import {
  call,
  logIn,
  onEachDatabase,
  PASSWORD,
  passMinutes,
  post,
  signInByLink,
  signUp,
} from './support/api';
import { setLog, setLogs } from './support/records';

function recordOfSize(id, bytes) {
  const bare = JSON.stringify(setLog(id, {}, { extra: '' }).payload).length;
  return setLog(id, { writeId: id }, { extra: 'x'.repeat(bytes - bare) });
}

onEachDatabase((server) => {
  const guess = (remoteAddress, headers = {}) =>
    logIn(server.app, 'ada@example.com', 'a wrong guess', { remoteAddress, headers });

  test('the largest record and the longest batch fit, and one byte or one change more does not', async () => {
    const ada = await signUp(server.app);
    const largest = [recordOfSize('x'.repeat(100), MAX_PAYLOAD_BYTES), ...setLogs(MAX_PUSH_CHANGES - 1)];
    expect(
      (await ada.push(largest)).body.results.filter((result) => result.status === 'applied'),
    ).toHaveLength(MAX_PUSH_CHANGES);
    expect((await ada.push([recordOfSize('over', MAX_PAYLOAD_BYTES + 1)])).body.results[0].status).toBe(
      'rejected',
    );
    expect(await ada.push(setLogs(MAX_PUSH_CHANGES + 1))).toMatchObject({
      status: 413,
      body: { error: 'too_large' },
    });
  });

  test('a record is measured before its schema reads it', async () => {
    const ada = await signUp(server.app);
    const deep = JSON.parse('['.repeat(20) + ']'.repeat(20));
    const { body } = await ada.push([
      setLog('wide', {}, { slots: Array(80_000).fill({}) }),
      setLog('deep', {}, { deep }),
    ]);
    expect(body.results.map((result) => result.message)).toEqual(
      Array(2).fill('A record may hold 2000 values, 16 deep.'),
    );
  });

  test('very large records are pulled in shorter pages', async () => {
    const ada = await signUp(server.app);
    const large = Array.from({ length: 20 }, (_, index) => recordOfSize(`set${index}`, MAX_PAYLOAD_BYTES));
    for (const record of large) await ada.push([record]);
    expect((await ada.pull()).body.changes).toHaveLength(16);
    expect((await ada.pull({ bytes: 1 })).body.changes).toHaveLength(1);
    expect((await ada.pullAll()).changes).toEqual(large);
  });

  test.each([
    [ROUTES.push, MAX_PUSH_BYTES + 1],
    [ROUTES.login, 10_000],
  ])('%s answers 413 before a body that is too large is sent', async (path, length) => {
    const { headers } = await signUp(server.app);
    const sending = request(server.url + path, {
      method: 'POST',
      headers: { ...headers, 'content-length': length },
    });
    sending.flushHeaders();
    const [response] = await once(sending, 'response');
    sending.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('unreadable requests are refused with a message', async () => {
    const ada = await signUp(server.app);
    const replies = [
      await call(server.app, { method: 'POST', url: ROUTES.login, payload: '{"email":' }),
      await call(server.app, { method: 'POST', url: ROUTES.login }),
      await post(server.app, ROUTES.push, { changes: 'all' }, { headers: ada.headers }),
      await ada.pull({ since: '2026-01-01' }),
    ];
    expect(replies.map(({ status, body }) => `${status} ${body.message}`)).toEqual([
      '400 The request body is not valid JSON.',
      '400 The server could not read that request.',
      '400 "changes" is missing or not valid.',
      '400 "since" is missing or not valid.',
    ]);
  });

  test('a database fault is logged, shows no internals and moves no counter', async () => {
    const ada = await signUp(server.app);
    const log = jest.spyOn(console, 'error').mockImplementation();
    await sql`drop table records`.execute(server.db);
    expect(await ada.push(setLogs(1))).toEqual({
      status: 500,
      body: { error: 'internal', message: 'Something went wrong on the server. Try again in a moment.' },
    });
    expect(log).toHaveBeenCalledTimes(1);
    expect(await server.db.selectFrom('accounts').select('counter').execute()).toEqual([{ counter: 0 }]);
  });

  test('guessing stops after ten tries, without locking out the owner or a colleague', async () => {
    await signUp(server.app);
    await signUp(server.app, 'bo@example.com');
    const tries = await Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        guess(`2001:db8::${n + 1}`, { 'x-forwarded-for': `192.0.2.${n}` }),
      ),
    );
    expect(tries.filter((reply) => reply.status === 401)).toHaveLength(10);
    expect((await guess('2001:db8::1')).body).toEqual({
      error: 'rate_limited',
      message: 'Too many tries. Try again in 15 min.',
    });
    expect((await logIn(server.app)).status).toBe(200);
    expect(
      (await logIn(server.app, 'bo@example.com', PASSWORD, { remoteAddress: '2001:db8::1' })).status,
    ).toBe(200);
    passMinutes(15);
    expect((await guess('2001:db8::1')).status).toBe(401);
  });

  test('guessing from many networks stops too, and a link still works', async () => {
    for (let n = 0; n < ATTEMPT_LIMITS.guessesAtEmail; n++)
      expect((await guess(`192.0.2.${n}`)).status).toBe(401);
    expect((await guess('192.0.2.200')).status).toBe(429);
    expect((await signInByLink(server)).status).toBe(200);
  });

  test('successful sign-ins do not count as guesses', async () => {
    await signUp(server.app);
    for (let n = 0; n < 12; n++) expect((await logIn(server.app)).status).toBe(200);
  });

  test('a ward of 100 behind one address signs in at once, but one inbox gets five links', async () => {
    for (let n = 0; n < 100; n++)
      expect((await signInByLink(server, `nurse${n}@example.com`)).status).toBe(200);
    for (let n = 0; n < 9; n++) await post(server.app, ROUTES.requestLink, { email: 'ada@example.com' });
    expect(server.links).toHaveLength(105);
  });
});
