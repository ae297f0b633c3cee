import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/services/account/account';
import { launch } from '@/services/account/current';
import { watchErrands } from '@/services/account/errands';
import { presence, type Presence } from '@/services/account/presence';

const PresenceContext = createContext(presence.getInitialState());

interface AccountProviderProps {
  readonly children: ReactNode;
}

/** Opens the saved account, if there is one, and follows signing in and out. */
export function AccountProvider({ children }: AccountProviderProps): ReactElement {
  useEffect(() => void launch(), []);
  const current = useStore(presence);
  useEffect(() => (current.hasErrands ? watchErrands() : undefined), [current]);
  return <PresenceContext value={current}>{children}</PresenceContext>;
}

export function usePresence(): Presence {
  return use(PresenceContext);
}

/** For the screens that need a database, with an account or without. Closing it removes them in the same render. */
export function useAccount(): Account {
  const { account } = usePresence();
  if (!account) throw new Error('Nobody is signed in.');
  return account;
}
