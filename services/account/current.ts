import { serialQueue } from '@/core/serialQueue';

import { cancelRestAlert } from '../rest/alert';
import { openAccount, signedOutApi, type Account } from './account';
import { prepareDb, readOwner } from './arrival';
import { eraseDb } from './files';
import { presence, type Departure } from './presence';
import { deleted, readSaved, writeSaved, type Saved } from './saved';
import { startLaunch, waitForStorage } from './start';

/** A 401 can land in the middle of any other change, so each waits for the one before. */
export const inOrder = serialQueue();

function failLaunch(launchFailure: Error): void {
  console.warn(launchFailure);
  presence.setState({ launched: false, launchFailure }, true);
}

/** Brings the device into the state that the vault describes. A launch and every change end here. */
async function carryOut({ erasing, arrival, ...saved }: Saved, departure?: Departure): Promise<void> {
  if (erasing) await eraseDb(erasing);
  if (arrival) await prepareDb({ ...saved, arrival });
  if (erasing || arrival) await writeSaved(saved);
  const { token, local, email: lastEmail } = saved;
  const account: Account | undefined =
    token || local ? await openAccount(saved, () => void lose(account!, 'expired')) : undefined;
  const joining = Boolean(token && local);
  const hasErrands = Boolean(saved.endedTokens || (!account && saved.accountId));
  presence.setState({ launched: true, account, joining, hasErrands, lastEmail, departure }, true);
}

/** Uses nothing but the device. `started` is given where its first steps are already under way. */
export function launch(started?: Promise<Saved>): Promise<void> {
  return inOrder(async () => {
    if (!presence.getState().launched) await carryOut(await (started ?? startLaunch()));
  }).catch(failLaunch);
}

/** Closes what is open and opens what `change` gives. If it gives nothing or fails, everything stays as it was. */
export function move(
  change: (saved: Saved) => Saved | undefined | Promise<Saved | undefined>,
  departure?: Departure,
): Promise<void> {
  return inOrder(async () => {
    await waitForStorage();
    const saved = await change(await readSaved());
    if (!saved) return;
    await writeSaved(saved);
    const { account } = presence.getState();
    const opening = Boolean(saved.token || saved.local);
    presence.setState({ launched: true, opening, lastEmail: saved.email, departure }, true);
    try {
      if (account) await Promise.all([cancelRestAlert(), account.close()]);
      await carryOut(saved, departure);
    } catch (error) {
      failLaunch(error as Error);
    }
  });
}

/**
 * The server no longer takes this device's token. The database stays, unless the server says that the account was
 * deleted. If it cannot be asked now, it is asked again on reconnecting.
 */
export async function lose(account: Account, departure: 'expired' | 'notDeleted'): Promise<void> {
  const accountId = await readOwner(account.db).catch(() => undefined);
  const gone =
    accountId !== undefined &&
    (await signedOutApi()
      .wasDeleted(accountId)
      .catch(() => false));
  await move(
    (saved) => {
      if (presence.getState().account !== account) return undefined;
      return gone ? deleted(saved) : { ...saved, accountId, token: undefined };
    },
    gone ? 'deletedElsewhere' : departure,
  ).catch(failLaunch);
}
