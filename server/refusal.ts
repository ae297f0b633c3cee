import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@/core/sync/protocol';

import { ACCOUNT_MESSAGES } from './auth/messages';

const MESSAGES: Record<ErrorCode, string> = {
  ...ACCOUNT_MESSAGES,
  invalid: 'The server could not read that request.',
  signed_out: 'You were signed out. Sign in again to keep syncing.',
  not_found: 'There is nothing at this address.',
  reset: 'The server was restored from a backup, so this device needs to send its records again.',
  erased: 'The records on this device belong to an account that was deleted.',
  too_large: 'That request is too large.',
  update_required: 'Update the app to keep syncing. Your training is safe on this phone until you do.',
  unavailable: 'The server cannot reach its database. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a minute and try again.',
  internal: 'Something went wrong on the server. Try again in a moment.',
};

/** An error whose message is meant for the user. No other error's text leaves the server. */
export class Refusal extends Error {
  readonly reason: ErrorCode;

  constructor(reason: ErrorCode, message = MESSAGES[reason]) {
    super(message);
    this.reason = reason;
  }
}

/** Refuses with the broken rule's own message, or else with the name of the field. */
export function readInput<T>(schema: z.ZodMiniType<T>, input: unknown): T {
  const parsed = z.safeParse(schema, input, {
    error: ({ path }) => (path?.length ? `"${path.join('.')}" is missing or not valid.` : MESSAGES.invalid),
  });
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid', parsed.error.issues[0]?.message);
}

/** A whole number in a query string. Absent or empty is undefined. */
export const queryNumber = z.optional(
  z.pipe(
    z.string().check(z.regex(/^\d{0,15}$/)),
    z.transform((text) => (text ? Number(text) : undefined)),
  ),
);

function asRefusal(error: Error & { statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid');
  console.error(error.stack);
  return new Refusal('internal');
}

export function sendRefusal(error: Error, _request: FastifyRequest, reply: FastifyReply): void {
  const { reason, message } = asRefusal(error);
  void reply.code(ERROR_STATUS[reason]).send({ error: reason, message } satisfies ErrorReply);
}
