import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import type { CatalogueData } from '@/core/model/exercise';

import { signInRoutes, type SignInOptions } from './auth/routes';
import { publicRoutes } from './publicRoutes';
import { Refusal, sendRefusal } from './refusal';
import { signedInRoutes } from './signedInRoutes';
import type { SyncOptions } from './sync/routes';
import { webRoutes } from './web';

export interface ServerOptions extends SignInOptions, SyncOptions {
  readonly catalogue: CatalogueData;
  /** The folder of the web build. Without one, only the API is served. */
  readonly webDir?: string;
  /** Addresses of the proxies whose X-Forwarded-For is believed. */
  readonly trustProxy?: string;
}

const MAX_BODY_BYTES = 8 * 1024;
/** A phone gives up after 20 s, so a request that takes longer to arrive has nobody waiting for it. */
const REQUEST_DEADLINE_MS = 30_000;

async function parseJson(_request: FastifyRequest, body: string): Promise<unknown> {
  try {
    return body ? JSON.parse(body) : undefined;
  } catch {
    throw new Refusal('invalid', 'The request body is not valid JSON.');
  }
}

async function apiRoutes(app: FastifyInstance, options: ServerOptions): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  await app.register(publicRoutes, options);
  await app.register(signInRoutes, options);
  await app.register(signedInRoutes, options);
}

/** The caller opens and closes the database. */
export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_DEADLINE_MS,
    connectionTimeout: 2 * REQUEST_DEADLINE_MS,
    http: { connectionsCheckingInterval: 5000, headersTimeout: REQUEST_DEADLINE_MS },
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
