import { finished } from 'node:stream';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './auth/routes';
import { identifyCaller } from './auth/tokens';
import { Refusal } from './refusal';
import { syncRoutes, type SyncOptions } from './sync/routes';

const ACCOUNT_CALLS_PER_MINUTE = 6000;
/** A phone makes one call at a time. This is fewer than PostgreSQL's pool, so one account cannot fill it. */
export const ACCOUNT_CALLS_AT_ONCE = 8;

export async function signedInRoutes(app: FastifyInstance, options: SyncOptions): Promise<void> {
  const { db } = options;
  const underWay = new Map<string, number>();
  function count(accountId: string, step: number): number {
    const calls = (underWay.get(accountId) ?? 0) + step;
    if (calls > 0) underWay.set(accountId, calls);
    else underWay.delete(accountId);
    return calls;
  }

  app.decorateRequest('caller');
  // This runs before the body is read, so that only a signed-in user can send a large one.
  app.addHook('onRequest', async (request, reply) => {
    request.caller = await identifyCaller(db, request);
    const accountId = request.caller.account_id;
    finished(reply.raw, () => count(accountId, -1));
    if (count(accountId, 1) > ACCOUNT_CALLS_AT_ONCE) throw new Refusal('rate_limited');
  });
  await app.register(rateLimit, {
    max: ACCOUNT_CALLS_PER_MINUTE,
    keyGenerator: (request) => request.caller.account_id,
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  await app.register(syncRoutes, options);
  await app.register(async (scope) => {
    // The token may have ended while a slow body was on its way. A push checks that as it commits.
    scope.addHook('preHandler', async (request) => void (await identifyCaller(db, request)));
    accountRoutes(scope, db);
  });
}
