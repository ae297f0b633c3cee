import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { serverAddress } from '../api/address';
import { createApi } from '../api/client';
import { failedWith } from '../api/failure';
import { signedOutApi } from './account';
import { inOrder, move } from './current';
import { deleted, readSaved, writeSaved } from './saved';

async function endToken(token: string): Promise<void> {
  try {
    await createApi({ baseURL: serverAddress() }, token).logout();
  } catch (error) {
    if (!failedWith(error, 'signed_out')) throw error;
  }
  await inOrder(async () => {
    const saved = await readSaved();
    const left = saved.endedTokens?.filter((other) => other !== token);
    await writeSaved({ ...saved, endedTokens: left?.length ? left : undefined });
  });
}

async function runErrands(): Promise<void> {
  const { endedTokens = [], accountId, token, local } = await readSaved();
  for (const ended of endedTokens) await endToken(ended);
  if (token || local || !accountId || !(await signedOutApi().wasDeleted(accountId))) return;
  // Someone may have signed in meanwhile, and a new account with the same address uses the same file.
  await move((saved) => (saved.accountId === accountId ? deleted(saved) : undefined), 'deletedElsewhere');
}

/**
 * After a sign-out, ends its token on the server, and erases the training left here if its account has been deleted.
 * It tries now, on reconnecting and on returning to the app. Gives the function that stops it.
 */
export function watchErrands(): () => void {
  const attempt = (): void => void runErrands().catch(() => undefined);
  const stopListening = NetInfo.addEventListener(({ isConnected }) => isConnected !== false && attempt());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && attempt());
  return () => {
    stopListening();
    foreground.remove();
  };
}
