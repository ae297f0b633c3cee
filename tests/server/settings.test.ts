import { readSettings } from '@/server/settings';

test('with nothing set, the server is local and embedded', () => {
  expect(readSettings({ DATABASE_URL: '', PORT: ' ' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    databaseUrl: undefined,
    isLocal: true,
  });
});

test.each([
  { HOST: '0.0.0.0' },
  { HOST: '127.example.com' },
  { PUBLIC_URL: 'https://train.example.com' },
  { TRUST_PROXY: '127.0.0.1, ::1' },
])('a server with %j is not local', (environment) => expect(readSettings(environment).isLocal).toBe(false));

test("mail comes from the site's own domain unless told otherwise", () => {
  const environment = {
    SMTP_URL: 'smtps://a:b@mail.example.com',
    PUBLIC_URL: ' https://train.example.com/ ',
  };
  expect(readSettings(environment)).toMatchObject({
    publicUrl: 'https://train.example.com',
    smtp: { from: 'no-reply@train.example.com' },
  });
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number'],
  [{ PORT: '70000' }, 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://root:secret@db/app' }, 'DATABASE_URL must be an address like postgres://'],
  [{ SMTP_URL: 'secret@mail.example.com' }, 'SMTP_URL must be an address like smtps://'],
  [{ PUBLIC_URL: 'train.example.com' }, 'PUBLIC_URL must be an address like https://'],
  [{ PUBLIC_URL: 'https://example.com/train' }, 'PUBLIC_URL must not have a path'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY must list your proxies' IP addresses"],
  [{ TRUST_PROXY: '10.0.0.0/8, 1.2.3' }, "TRUST_PROXY must list your proxies' IP addresses"],
  [{ HOST: '0.0.0.0', SMTP_URL: 'smtp://mail.example.com' }, 'Set PUBLIC_URL'],
])('%j is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
  expect(() => readSettings(environment)).not.toThrow('secret');
});
