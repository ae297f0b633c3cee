import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import {
  linkRequestSchema,
  linkUseSchema,
  loginSchema,
  newPasswordSchema,
  registerSchema,
} from '@/core/account/credentials';
import { ACCOUNT_ROUTES } from '@/core/account/protocol';

import { scrubDeleted } from '../storage/scrub';
import type { Db } from '../storage/tables';
import type { LinkSender } from '../mail';
import { readInput, Refusal } from '../refusal';
import { deleteAccount, wasDeleted } from './accounts';
import { logIn, register, setPassword } from './passwords';
import { privacyRoute } from './privacy';
import { redeemLink } from './redeemLink';
import { sendLink } from './sendLink';
import { revokeToken } from './tokens';

export interface SignInOptions {
  readonly db: Db;
  /** Without one, link requests are refused. */
  readonly linkSender?: LinkSender;
  /** Where links lead; by default the address the server listens on. A request's Host header is never used. */
  readonly publicUrl?: string;
  /** No new accounts are made, by password or by link. */
  readonly signUpClosed?: boolean;
}

const accountIdSchema = z.object({ accountId: z.string().check(z.regex(/^[\w-]+$/)) });

/** An IPv6 customer holds a whole /64, which counts as one address. */
function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export async function signInRoutes(app: FastifyInstance, options: SignInOptions): Promise<void> {
  const { db } = options;
  privacyRoute(app);

  app.post(ACCOUNT_ROUTES.register, async (request, reply) => {
    if (options.signUpClosed) throw new Refusal('sign_up_closed');
    const credentials = readInput(registerSchema, request.body);
    return reply.code(201).send(await register(db, networkOf(request), credentials));
  });

  app.post(ACCOUNT_ROUTES.login, (request) =>
    logIn(db, networkOf(request), readInput(loginSchema, request.body)),
  );

  app.post(ACCOUNT_ROUTES.requestLink, (request) => {
    const { email } = readInput(linkRequestSchema, request.body);
    const publicUrl = options.publicUrl ?? app.listeningOrigin;
    return sendLink({ ...options, publicUrl }, networkOf(request), email);
  });

  app.post(ACCOUNT_ROUTES.redeemLink, async (request) => {
    const use = readInput(linkUseSchema, request.body);
    const signedIn = await redeemLink(options, networkOf(request), use);
    if (use.answer === 'clean') await scrubDeleted(db);
    return signedIn;
  });

  app.post(ACCOUNT_ROUTES.wasDeleted, async (request) => ({
    deleted: await wasDeleted(db, readInput(accountIdSchema, request.body).accountId),
  }));
}

export function accountRoutes(app: FastifyInstance, db: Db): void {
  app.post(ACCOUNT_ROUTES.setPassword, async (request, reply) => {
    await setPassword(db, networkOf(request), request.caller, readInput(newPasswordSchema, request.body));
    return reply.code(204).send();
  });

  app.post(ACCOUNT_ROUTES.logout, async (request, reply) => {
    await revokeToken(db, request.caller);
    return reply.code(204).send();
  });

  app.delete(ACCOUNT_ROUTES.account, async (request, reply) => {
    await db.transaction().execute((tx) => deleteAccount(tx, request.caller.account_id));
    await scrubDeleted(db);
    return reply.code(204).send();
  });
}
