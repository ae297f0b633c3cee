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
  const { client, db } = useMemo(() => ({ client: new QueryClient(), db: account?.db }), [account]);
  useEffect(() => db && refreshOnCommit(db, client), [db, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
