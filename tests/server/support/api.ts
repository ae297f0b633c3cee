import type { FastifyInstance, InjectOptions } from 'fastify';

import { FORMAT, FORMAT_HEADER, ROUTES } from '@/core/sync/protocol';
import { openPostgres, openSqlite } from '@/server/storage/connect';
import { startStandIn, type StandIn } from '@/tests/support/standIn';

import { scratchSchema } from './databases';

export const PASSWORD = 'night shift 7';
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function call(app: FastifyInstance, request: InjectOptions) {
  const response = await app.inject(request);
  return { status: response.statusCode, body: response.body ? response.json() : undefined };
}

export function post(app: FastifyInstance, url: string, payload: unknown, extra: InjectOptions = {}) {
  return call(app, { method: 'POST', url, payload: JSON.stringify(payload), ...extra });
}

/** The calls of one signed-in device. */
export function device(app: FastifyInstance, token: string) {
  const headers = { authorization: `Bearer ${token}`, [FORMAT_HEADER]: `${FORMAT}` };
  const pull = (query = {}) => call(app, { url: ROUTES.pull, query, headers });
  return {
    token,
    headers,
    pull,
    earlier: (query = {}) => call(app, { url: ROUTES.earlier, query, headers }),
    push: (changes: unknown[], checkpoint?: string) =>
      post(app, ROUTES.push, { changes, checkpoint }, { headers }),
    setPassword: (password: string, currentPassword?: string) =>
      post(app, ROUTES.setPassword, { password, currentPassword }, { headers }),
    logOut: () => call(app, { method: 'POST', url: ROUTES.logout, headers }),
    deleteAccount: () => call(app, { method: 'DELETE', url: ROUTES.account, headers }),
    async pullAll(since = '') {
      const changes = [];
      for (let hasMore = true; hasMore;) {
        const { body } = await pull({ since });
        changes.push(...body.changes);
        ({ hasMore, cursor: since } = body);
      }
      return { changes, cursor: since };
    },
  };
}

export async function signUp(app: FastifyInstance, email = 'ada@example.com') {
  return device(app, (await post(app, ROUTES.register, { email, password: PASSWORD })).body.token);
}

export function logIn(
  app: FastifyInstance,
  email = 'ada@example.com',
  password = PASSWORD,
  extra: InjectOptions = {},
) {
  return post(app, ROUTES.login, { email, password }, extra);
}

export const tokenOf = (link: string) => link.split('#token=')[1];

export async function signInByLink(server: StandIn, email = 'ada@example.com', answer = 'create') {
  await post(server.app, ROUTES.requestLink, { email });
  return post(server.app, ROUTES.redeemLink, { token: tokenOf(server.links.at(-1)), answer });
}

export function passMinutes(minutes: number) {
  const now = Date.now();
  jest.spyOn(Date, 'now').mockReturnValue(now + minutes * 60_000);
}

export function describeOnPostgres(suite: () => void) {
  if (POSTGRES_URL) describe('on PostgreSQL', suite);
  else describe.skip('on PostgreSQL (not tried: TEST_DATABASE_URL is not set)', suite);
}

/** Runs a suite on each database. Before every test, the object that the suite holds becomes a new server. */
export function onEachDatabase(suite: (server: StandIn) => void, options = {}) {
  const run = (onPostgres: boolean) => () => {
    const server = {} as StandIn;
    let schema;
    beforeEach(async () => {
      schema = onPostgres ? await scratchSchema(POSTGRES_URL) : undefined;
      Object.assign(
        server,
        await startStandIn({
          ...options,
          db: await (schema ? openPostgres(schema.url) : openSqlite(':memory:')),
        }),
      );
    });
    afterEach(async () => {
      jest.restoreAllMocks();
      await server.close();
      await schema?.drop();
    });
    suite(server);
  };
  jest.setTimeout(60_000);
  describe('on SQLite', run(false));
  describeOnPostgres(run(true));
}
