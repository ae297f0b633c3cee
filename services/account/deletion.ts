import { failedWith } from '../api/failure';
import { signedOutApi, type Account } from './account';
import { readOwner } from './arrival';
import { lose, move } from './current';
import { deleted, readSaved, type Saved } from './saved';

/** `unconfirmed`: no answer came, so the account may or may not be gone. */
export type DeletionResult = 'settled' | 'unconfirmed';

/** A sync may meet its 401 and close the account first, so this goes by the vault and not by what is open. */
function eraseHere({ userId, token }: Saved): Promise<void> {
  return move((saved) => {
    const isSame = (saved.userId ?? userId) === userId && (saved.token ?? token) === token;
    return isSame ? deleted(saved) : undefined;
  }, 'deleted');
}

/** Nothing is removed from the device until the server has confirmed. Rejects if the server refused. */
export async function deleteAccount(account: Account): Promise<DeletionResult> {
  const signIn = await readSaved();
  try {
    await account.api.deleteAccount();
  } catch (error) {
    if (failedWith(error, 'rate_limited')) throw error;
    if (!failedWith(error, 'signed_out')) return 'unconfirmed';
    await lose(account, 'notDeleted');
    return 'settled';
  }
  await eraseHere(signIn);
  return 'settled';
}

/** Asks the server what became of an unconfirmed deletion, and finishes it here if it went through. */
export async function confirmDeletion(account: Account): Promise<boolean> {
  const signIn = await readSaved();
  const accountId = await readOwner(account.db);
  if (!accountId) throw new Error('This phone has never synced, so it cannot name the account.');
  const gone = await signedOutApi().wasDeleted(accountId);
  if (gone) await eraseHere(signIn);
  return gone;
}
