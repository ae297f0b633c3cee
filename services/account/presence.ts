import { createStore } from 'zustand/vanilla';

import type { Account } from './account';

/** Why the last account is no longer open, where the user did not simply sign out. */
export type Departure = 'expired' | 'notDeleted' | 'deleted' | 'deletedElsewhere' | 'unreadable';

export interface Presence {
  /** False until the vault has been read and its database opened. */
  readonly launched: boolean;
  readonly launchFailure?: Error;
  readonly inOtherTab?: boolean;
  /** One database has been closed, and the next is not open yet. */
  readonly opening?: boolean;
  readonly account?: Account;
  /** Training from before the sign-in has yet to join the account. */
  readonly joining?: boolean;
  /** A sign-out has left something to settle with the server. */
  readonly hasErrands?: boolean;
  /** Who was last signed in here, to fill in the form. */
  readonly lastEmail?: string;
  readonly departure?: Departure;
}

/** Whose training is open on this device. */
export const presence = createStore<Presence>(() => ({ launched: false }));
