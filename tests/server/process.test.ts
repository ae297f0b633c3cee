import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FORMAT, FORMAT_HEADER, ROUTES } from '@/core/sync/protocol';

import { PASSWORD } from './support/api';
import { setLogs } from './support/records';

jest.setTimeout(60_000);

let dataDir;
const children = [];
beforeEach(() => {
  dataDir = mkdtempSync(join(tmpdir(), 'server-'));
});
afterEach(() => {
  for (const child of children.splice(0)) child.kill('SIGKILL');
  rmSync(dataDir, { recursive: true });
});

function run(settings = {}) {
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  async function printed(pattern) {
    while (!pattern.test(output)) await once(child.stdout, 'data');
    return pattern.exec(output)[1];
  }
  const url = () => printed(/Listening on (\S+)\n/);
  async function send(path, body, token = '') {
    const headers = { authorization: `Bearer ${token}`, [FORMAT_HEADER]: `${FORMAT}` };
    return (
      await fetch((await url()) + path, {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
      })
    ).json();
  }
  return { child, ended, printed, url, send };
}

test('an acknowledged push survives a kill, and a stop signal ends the server cleanly', async () => {
  const records = setLogs(20);
  const first = run();
  const { token } = await first.send(ROUTES.register, { email: 'ada@example.com', password: PASSWORD });
  const { checkpoint } = await first.send(ROUTES.push, { changes: records }, token);
  first.child.kill('SIGKILL');
  await first.ended;

  const second = run();
  expect((await second.send(`${ROUTES.pull}?checkpoint=${checkpoint}`, undefined, token)).changes).toEqual(
    records,
  );
  second.child.kill('SIGTERM');
  expect((await second.ended).code).toBe(0);
  expect(statSync(join(dataDir, 'server.db')).mode & 0o077).toBe(0);
});

test('a local server with no mail service prints the link, and a second one names the busy port', async () => {
  const server = run();
  expect(await server.send(ROUTES.requestLink, { email: 'ada@example.com' })).toEqual({
    delivery: 'terminal',
  });
  const link = new URL(await server.printed(/Sign-in link for ada@example.com: (\S+)\n/));
  expect(link.origin).toBe(await server.url());
  expect(
    (await server.send(ROUTES.redeemLink, { token: link.hash.split('=')[1], answer: 'create' })).email,
  ).toBe('ada@example.com');
  expect(await run({ PORT: link.port }).ended).toEqual({
    code: 1,
    output: expect.stringContaining('Set PORT to a free port.'),
  });
});

test('a public server with no mail service refuses links', async () => {
  const server = run({ PUBLIC_URL: 'https://train.example.com' });
  expect((await server.send(ROUTES.requestLink, { email: 'ada@example.com' })).error).toBe(
    'mail_unavailable',
  );
});
