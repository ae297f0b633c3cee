import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { usePresence } from '@/contexts/AccountContext';

import { refreshOnCommit } from './localQueries';

interface AccountQueriesProps {
  readonly children: ReactNode;
}

/** Gives each account a query cache of its own, so that nothing read for one is ever shown to another. */
export function AccountQueries({ children }: AccountQueriesProps): ReactElement {
  const { account } = usePresence();
  const { client, store } = useMemo(() => ({ client: new QueryClient(), store: account?.store }), [account]);
  useEffect(() => store && refreshOnCommit(store, client), [store, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
