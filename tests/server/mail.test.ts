import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { ROUTES } from '@/core/sync/protocol';
import { smtpSender } from '@/server/mail';
import { startStandIn } from '@/tests/support/standIn';

import { post } from './support/api';

let smtp, server, inbox;
beforeEach(async () => {
  inbox = [];
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) => done(null, { user: password === 'p@ss' && username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone@') ? new Error('Mailbox 7 is gone') : null),
    onData: async (stream, { envelope }, done) => {
      const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.push({ from: envelope.mailFrom.address, to: envelope.rcptTo.map((to) => to.address), body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startStandIn({
    linkSender: smtpSender(url, 'gym@example.com'),
    publicUrl: 'https://train.example.com',
  });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
  await new Promise((closed) => smtp.close(closed));
});

const ask = (email) => post(server.app, ROUTES.requestLink, { email });

test('the mail holds a link for the web and one for the app, and it signs in', async () => {
  expect((await ask("O'Neil+gym@example.com")).body).toEqual({ delivery: 'email' });
  expect(inbox).toMatchObject([{ from: 'gym@example.com', to: ["o'neil+gym@example.com"] }]);
  const [, token] = /https:\/\/train\.example\.com\/link#token=(\S+)/.exec(inbox[0].body);
  expect(inbox[0].body).toContain(`shiftworkout://link#token=${token}`);
  expect((await post(server.app, ROUTES.redeemLink, { token, answer: 'create' })).body.email).toBe(
    "o'neil+gym@example.com",
  );
});

test.each(['ada@example.com\r\nBcc: bo@example.com', 'ada@example.com, bo@example.com'])(
  '%j gets no mail',
  async (email) => {
    expect((await ask(email)).status).toBe(400);
    expect(inbox).toEqual([]);
  },
);

test("a mail server's refusal is logged, and the user is told that nothing was sent", async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  expect(await ask('gone@example.com')).toEqual({
    status: 503,
    body: {
      error: 'mail_unavailable',
      message: 'The e-mail could not be sent. Check the address, or try again later.',
    },
  });
  expect(log.mock.calls[0][0]).toContain('Mailbox 7 is gone');
});

test('a server with no way to send says so', async () => {
  const mute = await startStandIn({ linkSender: undefined });
  const reply = await post(mute.app, ROUTES.requestLink, { email: 'ada@example.com' });
  await mute.close();
  expect(reply).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('cannot send e-mail') },
  });
});

test('a mail server that trickles is given up on at the deadline, and its connection is closed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let closed;
  const slow = createServer((socket) => {
    socket
      .on('error', () => undefined)
      .resume()
      .write('220 ready\r\n');
    const drip = setInterval(() => socket.write('250-still here\r\n'), 20);
    closed = new Promise((resolve) => socket.on('close', resolve)).then(() => clearInterval(drip));
  });
  await once(slow.listen(0, '127.0.0.1'), 'listening');
  const sender = smtpSender(`smtp://127.0.0.1:${slow.address().port}`, 'gym@example.com', 1000);
  await expect(sender.send('ada@example.com', { web: '', app: '' })).rejects.toThrow('could not be sent');
  expect(console.error).toHaveBeenCalledWith(expect.stringContaining('took too long'));
  await closed;
  slow.close();
});
