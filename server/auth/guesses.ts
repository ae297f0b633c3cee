import { verify } from '@node-rs/argon2';

import type { Credentials } from '@/core/account/credentials';

import type { Db } from '../storage/tables';
import { findAccount } from './accounts';
import { allowance, GUESSES_FROM_NOISY_NETWORK } from './attempts';

/**
 * Every check of a password goes through here, so that each counts against the same limits. Gives the stored hash
 * if the password is right. The password may change during the check, so compare that hash again under the lock.
 */
export async function tryPassword(
  db: Db,
  network: string,
  { email, password }: Credentials,
): Promise<string | undefined> {
  const passwordHash = (await findAccount(db, 'email', email))?.password_hash;
  const wrongFromNetwork = allowance(db, 'wrongPasswordsFromNetwork', network);
  const noisy = await wrongFromNetwork.isSpent();
  // A flood of made-up addresses would otherwise add rows without end.
  if (noisy && !passwordHash) return undefined;

  // The counts are kept under the hash, so a new password starts with none.
  const target = `${email} ${passwordHash}`;
  const fromHere = allowance(db, 'guessesFromNetworkAtEmail', `${network} ${target}`);
  const fromAnywhere = allowance(db, 'guessesAtEmail', target);
  // The narrow limit comes first, so that one network cannot lock the owner out everywhere.
  await fromHere.spend(noisy ? GUESSES_FROM_NOISY_NETWORK : undefined);
  await fromAnywhere.spend();

  if (!passwordHash || !(await verify(passwordHash, password))) {
    await wrongFromNetwork.count();
    return undefined;
  }
  await fromHere.clear();
  await fromAnywhere.clear();
  return passwordHash;
}
