import { request } from 'node:http';
import * as fc from 'fast-check';

import { ENTITY_SCHEMAS } from '@/core/model/entities';
import { FORMAT, FORMAT_HEADER, MAX_PUSH_BYTES, ROUTES } from '@/core/sync/protocol';
import { createApi } from '@/services/api/client';
import { launchServer } from '@/tests/e2e/support/server';

import { describeOnPostgres, PASSWORD, POSTGRES_URL } from './support/api';
import { scratchSchema } from './support/databases';
import { setLog, setLogs } from './support/records';

const CALLS = Number(process.env.FUZZ_CALLS ?? 600);
const AT_ONCE = 6;
const FIELDS = ['email', 'password', 'currentPassword', 'token', 'answer', 'signedInWith', 'accountId'];
const QUERIES = ['since', 'until', 'only', 'bytes', 'checkpoint', 'version'];

// Bodies are built as text, since some are too deep for JSON.stringify.
const size = fc.constantFrom(10, 1000, 1900, 20_000, 80_000, 400_000);
const odd = [
  '\0',
  'a\0@example.com',
  '\ud83d',
  '',
  '-1',
  '9'.repeat(15),
  '9'.repeat(30),
  '__proto__',
  'recent',
  'clean',
  `${'a'.repeat(16)}.${'9'.repeat(15)}.${'a'.repeat(16)}`,
];
const value = fc.oneof(
  fc.json({ maxDepth: 3 }),
  fc
    .constantFrom(...odd, 'eve@example.com', PASSWORD, 8.64e15, 1e308, -1, 0.5, null, [], {})
    .map((one) => JSON.stringify(one)),
  fc.constant('1e999'),
  size.map((count) => '['.repeat(count) + ']'.repeat(count)),
  size.map((count) => `${'{"a":'.repeat(count)}0${'}'.repeat(count)}`),
  size.map((count) => `[${Array(count).fill('{}')}]`),
  size.map((count) => `"${'é'.repeat(count)}"`),
);
const objectOf = (names, start = {}) =>
  fc.array(fc.tuple(fc.constantFrom(...names), value), { maxLength: 2 }).map((fields) => {
    const given = Object.entries(start).map(([name, one]) => [name, JSON.stringify(one)]);
    return `{${[...given, ...fields].map(([name, text]) => `"${name}":${text}`)}}`;
  });

const { payload: set, ...envelope } = setLog('fuzzed');
const change = fc.constantFrom(...Object.keys(ENTITY_SCHEMAS), 'unheardOf').chain((entity) => {
  const fields = [...Object.keys(ENTITY_SCHEMAS[entity]?.shape ?? set), 'sessionId', 'startedAt', 'extra'];
  return fc.oneof(
    objectOf(fields, set).map((payload) =>
      JSON.stringify({ ...envelope, entity }).replace(/}$/, () => `,"payload":${payload}}`),
    ),
    objectOf(Object.keys(envelope), { ...envelope, entity, payload: set }),
  );
});
const batch = fc.tuple(change, fc.constantFrom(1, 100)).map(([one, most]) => {
  const copies = Math.min(most, Math.floor(MAX_PUSH_BYTES / (one.length + 1)) || 1);
  return `{"changes":[${Array(copies).fill(one)}]}`;
});
const anyCall = fc.record({
  path: fc.constantFrom(...Object.values(ROUTES), '/%', '/sync/../nothing'),
  method: fc.constantFrom('GET', 'POST', 'POST', 'DELETE'),
  query: fc.dictionary(fc.constantFrom(...QUERIES), fc.constantFrom(...odd, '0', '1'), { maxKeys: 2 }),
  body: fc.oneof(
    value,
    objectOf([...FIELDS, 'changes', 'checkpoint'], { email: 'eve@example.com', password: PASSWORD }),
    fc.string(),
  ),
});
const pushCall = fc.record({
  path: fc.constant(ROUTES.push),
  method: fc.constant('POST'),
  query: fc.constant({}),
  body: batch,
});

/** Gives the status, or 413 if the server refused the body and hung up before it was all sent. */
function send(origin, token, { path, method, query, body }): Promise<number> {
  const headers = { authorization: `Bearer ${token}`, [FORMAT_HEADER]: FORMAT };
  const sent = method === 'POST' ? body : '';
  return new Promise((resolve, reject) => {
    request(`${origin}${path}?${new URLSearchParams(query)}`, { method, headers, agent: false }, (reply) =>
      resolve(reply.resume().statusCode),
    )
      .on('error', (error) => (sent.length > 8192 ? resolve(413) : reject(error)))
      .end(sent);
  });
}

async function fuzz(settings = {}) {
  const server = await launchServer({ NODE_OPTIONS: '--max-old-space-size=256', ...settings });
  const config = { baseURL: server.url, proxy: false } as const;
  let accounts = 0;
  const newToken = async () =>
    (await createApi(config).register({ email: `user${accounts++}@example.com`, password: PASSWORD })).token;
  const faults = [];
  async function timed(what, call) {
    const start = performance.now();
    const result = await call();
    if (performance.now() - start > 1000 || result >= 500)
      faults.push(`${what}: ${result} in ${performance.now() - start} ms`);
    return result;
  }

  try {
    const neighbour = createApi(config, await newToken());
    let token = await newToken();
    const statuses = new Set();
    for (let round = 0; round < CALLS / AT_ONCE; round++) {
      const calls = fc.sample(fc.oneof(anyCall, anyCall, pushCall), {
        seed: 17_000 + round,
        numRuns: AT_ONCE,
      });
      const [, ...answers] = await Promise.all([
        timed('neighbour', () => neighbour.push({ changes: setLogs(5) })),
        ...calls.map((call) =>
          timed(`round ${round}: ${call.method} ${call.path}`, () => send(server.url, token, call)),
        ),
      ]);
      for (const status of answers) statuses.add(status);
      if ((await send(server.url, token, { path: ROUTES.pull, method: 'GET', query: {} })) === 401)
        token = await newToken();
    }
    expect(faults).toEqual([]);
    expect([...statuses]).toEqual(expect.arrayContaining([200, 204, 400, 404, 413]));
    const page = await neighbour.pull({});
    expect(page.changes.length + page.remaining).toBe(5 * Math.ceil(CALLS / AT_ONCE));
  } finally {
    await server.dispose();
  }
}

const TITLE = 'in a 256 MB heap no odd call gets a 5xx or takes a second, while another account syncs';
jest.setTimeout(200 * CALLS);
test(TITLE, () => fuzz());
describeOnPostgres(() => {
  test(TITLE, async () => {
    const schema = await scratchSchema(POSTGRES_URL);
    await fuzz({ DATABASE_URL: schema.url }).finally(schema.drop);
  });
});
