import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import type { CatalogueData } from '@/core/model/exercise';
import { ROUTES } from '@/core/sync/protocol';

import { accountRoutes, signInRoutes, type SignInOptions } from './auth/routes';
import { identifyCaller } from './auth/tokens';
import { readInput, Refusal, sendRefusal } from './refusal';
import { queryNumber, syncRoutes } from './sync/routes';
import { webRoutes } from './web';

export interface ServerOptions extends SignInOptions {
  readonly catalogue: CatalogueData;
  /** The folder of the web build. Without one, only the API is served. */
  readonly webDir?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  readonly trustProxy?: string;
}

const MAX_BODY_BYTES = 8 * 1024;
const ACCOUNT_CALLS_PER_MINUTE = 6000;
const catalogueQuery = z.object({ version: queryNumber });

async function parseJson(_request: FastifyRequest, body: string): Promise<unknown> {
  try {
    return body ? JSON.parse(body) : undefined;
  } catch {
    throw new Refusal('invalid', 'The request body is not valid JSON.');
  }
}

async function signedInRoutes(app: FastifyInstance, { db }: ServerOptions): Promise<void> {
  app.decorateRequest('caller');
  // Before the body is read, so that only a signed-in user can send a large one.
  app.addHook('onRequest', async (request) => {
    request.caller = await identifyCaller(db, request);
  });
  // And after it, since the token may have ended while a slow body was on its way.
  app.addHook('preHandler', async (request) => {
    if (request.method !== 'GET') await identifyCaller(db, request);
  });
  await app.register(rateLimit, {
    max: ACCOUNT_CALLS_PER_MINUTE,
    keyGenerator: (request) => request.caller.account_id,
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  accountRoutes(app, db);
  syncRoutes(app, db);
}

async function apiRoutes(app: FastifyInstance, options: ServerOptions): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  app.get(ROUTES.health, (_request, reply) => reply.code(204).send());
  app.get(ROUTES.catalogue, (request, reply) => {
    const { version } = readInput(catalogueQuery, request.query);
    return version < options.catalogue.version ? reply.send(options.catalogue) : reply.code(204).send();
  });
  await app.register(signInRoutes, options);
  await app.register(signedInRoutes, options);
}

/** The caller opens and closes the database. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: options.trustProxy,
    frameworkErrors: sendRefusal,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendRefusal);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, parseJson);
  // Any origin may call: there are no cookies, so a page can use only a token that it already holds.
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['Date'], maxAge: 7200 });
  await app.register(apiRoutes, options);
  if (options.webDir) {
    await app.register(webRoutes, { root: options.webDir });
  } else {
    app.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  }
  return app;
}
