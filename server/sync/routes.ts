import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import { MAX_PAYLOAD_BYTES, MAX_PUSH_CHANGES, ROUTES } from '@/core/sync/protocol';

import type { Db } from '../storage/tables';
import { transactionsOn } from '../storage/transact';
import { readInput, Refusal } from '../refusal';
import { pull } from './pull';
import { push } from './push';

const ENVELOPE_BYTES = 1024;
export const MAX_PUSH_BYTES = MAX_PUSH_CHANGES * (MAX_PAYLOAD_BYTES + ENVELOPE_BYTES);

/** A whole number in a query string. Absent or empty is 0. */
export const queryNumber = z.pipe(
  z._default(z.string().check(z.regex(/^\d{0,15}$/)), ''),
  z.transform(Number),
);

const checkpoint = z.pipe(
  z.nullish(z.string()),
  z.transform((text) => text || undefined),
);
const pushSchema = z.object({ changes: z.array(z.unknown()), checkpoint });
const pullSchema = z.object({ since: queryNumber, checkpoint });

export function syncRoutes(app: FastifyInstance, db: Db): void {
  const transact = transactionsOn(db);
  app.post(ROUTES.push, { bodyLimit: MAX_PUSH_BYTES }, async (request) => {
    const body = readInput(pushSchema, request.body);
    if (body.changes.length > MAX_PUSH_CHANGES) {
      throw new Refusal('too_large', `Send at most ${MAX_PUSH_CHANGES} changes at a time.`);
    }
    return push(transact, request.caller.account_id, body.changes, body.checkpoint);
  });

  app.get(ROUTES.pull, async (request) => {
    const query = readInput(pullSchema, request.query);
    return pull(db, request.caller.account_id, query.since, query.checkpoint);
  });
}
