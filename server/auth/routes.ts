import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';

import {
  linkRequestSchema,
  loginSchema,
  newPasswordSchema,
  registerSchema,
} from '@/core/account/credentials';
import { ACCOUNT_ROUTES, type LinkRequestReply } from '@/core/account/protocol';

import type { Db } from '../storage/tables';
import type { LinkSender } from '../mail';
import { readInput, Refusal } from '../refusal';
import { deleteAccount } from './accounts';
import { countAttempt, forgetAttempts } from './attempts';
import { createLinkToken, redeemLink } from './links';
import { logIn, register, setPassword } from './passwords';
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

const redeemSchema = z.object({ token: z.string() });

/** An IPv6 customer holds a whole /64, which counts as one address. */
function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

export async function signInRoutes(
  app: FastifyInstance,
  { db, linkSender, publicUrl }: SignInOptions,
): Promise<void> {
  app.addHook('onRequest', (request) => countAttempt(db, 'callsFromNetwork', networkOf(request)));

  app.post(ACCOUNT_ROUTES.register, async (request, reply) =>
    reply.code(201).send(await register(db, readInput(registerSchema, request.body))),
  );

  app.post(ACCOUNT_ROUTES.login, async (request) => {
    const credentials = readInput(loginSchema, request.body);
    const guesser = `${networkOf(request)} ${credentials.email}`;
    // The narrow limit comes first, so that one network cannot lock the owner out everywhere.
    await countAttempt(db, 'guessesFromNetworkAtEmail', guesser);
    await countAttempt(db, 'guessesAtEmail', credentials.email);
    const signedIn = await logIn(db, credentials);
    await forgetAttempts(db, 'guessesFromNetworkAtEmail', guesser);
    await forgetAttempts(db, 'guessesAtEmail', credentials.email);
    return signedIn;
  });

  app.post(ACCOUNT_ROUTES.requestLink, async (request): Promise<LinkRequestReply> => {
    const { email } = readInput(linkRequestSchema, request.body);
    if (!linkSender) throw new Refusal('mail_unavailable');
    await countAttempt(db, 'linksFromNetwork', networkOf(request));
    await countAttempt(db, 'linksToEmail', email);
    // Browsers keep a fragment to themselves, so the token reaches no log and a GET cannot use it up.
    const path = `link#token=${await createLinkToken(db, email)}`;
    await linkSender.send(email, {
      web: `${publicUrl ?? app.listeningOrigin}/${path}`,
      app: `shiftworkout://${path}`,
    });
    return { delivery: linkSender.delivery };
  });

  app.post(ACCOUNT_ROUTES.redeemLink, (request) =>
    redeemLink(db, readInput(redeemSchema, request.body).token),
  );
}

export function accountRoutes(app: FastifyInstance, db: Db): void {
  app.post(ACCOUNT_ROUTES.setPassword, async (request, reply) => {
    const { password } = readInput(newPasswordSchema, request.body);
    await countAttempt(db, 'callsFromNetwork', networkOf(request));
    await setPassword(db, request.caller, password);
    return reply.code(204).send();
  });

  app.post(ACCOUNT_ROUTES.logout, async (request, reply) => {
    await revokeToken(db, request.caller);
    return reply.code(204).send();
  });

  app.delete(ACCOUNT_ROUTES.account, async (request, reply) => {
    await deleteAccount(db, request.caller.account_id);
    return reply.code(204).send();
  });
}
