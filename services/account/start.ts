import { openAhead } from '@/db/expoConnection';

import { presence } from './presence';
import { LOCAL, readSaved, type Saved } from './saved';
import { claimStorage } from './storage';

// The web runs this file while the rest of the app is still loading, so it imports as little as it can.

/** Says whether another tab had the databases first. */
export async function waitForStorage(): Promise<boolean> {
  const waited = await claimStorage(() => presence.setState({ inOtherTab: true }));
  if (waited) presence.setState({ inOtherTab: false });
  return waited;
}

/** The first steps of a launch. Gives what the vault holds, once its databases are this tab's to open. */
export async function startLaunch(): Promise<Saved> {
  const saved = await readSaved();
  const waited = (saved.token || saved.local || saved.erasing) && (await waitForStorage());
  // The tab that was waited for may have signed out.
  return waited ? readSaved() : saved;
}

/** Starts opening the database that the launch will ask for, unless there is unfinished work to do before that. */
export function openSavedAhead({ token, userId, local, arrival, erasing }: Saved): void {
  if ((token || local) && !arrival && !erasing) openAhead(`${token ? userId : LOCAL}.db`);
}
