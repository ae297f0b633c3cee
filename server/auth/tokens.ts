import type { FastifyRequest } from 'fastify';

import type { SignInReply } from '@/core/account/protocol';

import type { Db, Tables } from '../storage/tables';
import { Refusal } from '../refusal';
import { digest, newSecret } from '../secrets';
import type { AccountRow } from './tables';

export type Caller = Readonly<Tables['tokens']>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    caller: Caller;
  }
}

export async function issueToken(tx: Db, account: AccountRow, maySetPasswordUntil = 0): Promise<SignInReply> {
  const token = newSecret();
  await tx
    .insertInto('tokens')
    .values({ hash: digest(token), account_id: account.id, may_set_password_until: maySetPasswordUntil })
    .execute();
  return {
    token,
    userId: digest(`user ${account.email}`).slice(0, 32),
    accountId: account.id,
    email: account.email,
    hasPassword: account.password_hash !== null,
  };
}

export function findCaller(db: Db, token: string): Promise<Caller | undefined> {
  return db.selectFrom('tokens').selectAll().where('hash', '=', digest(token)).executeTakeFirst();
}

export async function identifyCaller(db: Db, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token && (await findCaller(db, token));
  if (!caller) throw new Refusal('signed_out');
  return caller;
}

export async function revokeToken(db: Db, caller: Caller): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', caller.hash).execute();
}
