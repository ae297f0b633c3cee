import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import { FORMAT, FORMAT_HEADER, MAX_PUSH_BYTES, MAX_PUSH_CHANGES, ROUTES } from '@/core/sync/protocol';

import { compressReplies } from '../compression';
import { queryNumber, readInput, Refusal } from '../refusal';
import type { Db } from '../storage/tables';
import { transactionsOn } from '../storage/transact';
import { readHead } from './checkpoints';
import { pullEarlier, pullRecent, pullSince } from './pull';
import { push } from './push';
import { readChange } from './readChange';

export interface SyncOptions {
  readonly db: Db;
  /** What one account may store. */
  readonly accountLimitBytes?: number;
}

/** About 100,000 sessions. */
const ACCOUNT_LIMIT_BYTES = 1e9;

const checkpoint = z.pipe(
  z.nullish(z.string()),
  z.transform((text) => text || undefined),
);
const pushSchema = z.object({ changes: z.custom<unknown[]>(Array.isArray), checkpoint });
const pullSchema = z.object({ since: queryNumber, bytes: queryNumber, checkpoint });
const earlierSchema = z.object({
  until: queryNumber,
  only: z.optional(z.literal('recent')),
  bytes: queryNumber,
  checkpoint,
});

async function pullRoutes(app: FastifyInstance, { db }: SyncOptions): Promise<void> {
  await compressReplies(app);
  app.get(ROUTES.pull, async (request) => {
    const query = readInput(pullSchema, request.query);
    const head = await readHead(db, request.caller.account_id, query.checkpoint);
    return pullSince(db, head, query.since, query.bytes);
  });
  app.get(ROUTES.earlier, async (request) => {
    const query = readInput(earlierSchema, request.query);
    const head = await readHead(db, request.caller.account_id, query.checkpoint);
    return (query.only ? pullRecent : pullEarlier)(db, head, query.until, query.bytes);
  });
}

export async function syncRoutes(app: FastifyInstance, options: SyncOptions): Promise<void> {
  const transact = transactionsOn(options.db);
  const limitBytes = options.accountLimitBytes ?? ACCOUNT_LIMIT_BYTES;

  // Release 1.0 names no format. A newer app is served, and what it adds passes through.
  app.addHook('onRequest', async (request) => {
    if (!(Number(request.headers[FORMAT_HEADER]) >= FORMAT)) throw new Refusal('update_required');
  });
  app.post(ROUTES.push, { bodyLimit: MAX_PUSH_BYTES }, async (request) => {
    const body = readInput(pushSchema, request.body);
    if (body.changes.length > MAX_PUSH_CHANGES) {
      throw new Refusal('too_large', `Send at most ${MAX_PUSH_CHANGES} changes at a time.`);
    }
    const items = body.changes.map(readChange);
    return transact((tx) =>
      push(tx, { caller: request.caller, items, checkpoint: body.checkpoint, limitBytes }),
    );
  });
  await app.register(pullRoutes, options);
}
