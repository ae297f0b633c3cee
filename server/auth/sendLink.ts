import { LINK_LIFETIME_MINUTES, type LinkRequestReply } from '@/core/account/protocol';

import { Refusal } from '../refusal';
import { digest, newSecret } from '../secrets';
import { findAccount } from './accounts';
import { allowance } from './attempts';
import type { SignInOptions } from './routes';

export async function sendLink(
  { db, linkSender, publicUrl, signUpClosed }: SignInOptions,
  network: string,
  email: string,
): Promise<LinkRequestReply> {
  if (!linkSender) throw new Refusal('mail_unavailable');
  const allowances = [allowance(db, 'linksToEmail', email)];
  if (!(await findAccount(db, 'email', email))) {
    if (signUpClosed) throw new Refusal('sign_up_closed');
    allowances.unshift(allowance(db, 'linksToNewAddressesFromNetwork', network));
  }
  for (const one of allowances) await one.spend();

  const token = newSecret();
  const link = { hash: digest(token), email, expires_at: Date.now() + LINK_LIFETIME_MINUTES * 60_000 };
  await db.insertInto('links').values(link).execute();
  // Browsers keep a fragment to themselves, so the token reaches no log and a GET cannot use it up.
  const path = `link#token=${token}`;
  try {
    await linkSender.send(email, { web: `${publicUrl}/${path}`, app: `shiftworkout://${path}` });
  } catch (error) {
    await db.deleteFrom('links').where('hash', '=', link.hash).execute();
    for (const one of allowances) await one.refund();
    throw error;
  }
  return { delivery: linkSender.delivery };
}
