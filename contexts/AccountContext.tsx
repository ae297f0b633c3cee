import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { launch, presence, type Presence } from '@/services/account/current';
import type { Account } from '@/services/account/account';

const PresenceContext = createContext(presence.getInitialState());

interface AccountProviderProps {
  readonly children: ReactNode;
}

/** Opens the saved account, if there is one, and follows signing in and out. */
export function AccountProvider({ children }: AccountProviderProps): ReactElement {
  useEffect(() => void launch(), []);
  return <PresenceContext value={useStore(presence)}>{children}</PresenceContext>;
}

export function usePresence(): Presence {
  return use(PresenceContext);
}

/** For the screens that open only when signed in. Signing out removes them in the same render. */
export function useAccount(): Account {
  const { account } = usePresence();
  if (!account) throw new Error('Nobody is signed in.');
  return account;
}

export { launch as retryLaunch };
