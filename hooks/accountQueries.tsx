import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { usePresence } from '@/contexts/AccountContext';
import type { DeviceDb } from '@/db/database';

import { refreshOnCommit } from './localQueries';

// This is no `useMemo`, because React Compiler would see that a new client needs no database and keep one for all.
const clients = new WeakMap<DeviceDb, QueryClient>();
const signedOutClient = new QueryClient();

function clientFor(db: DeviceDb): QueryClient {
  if (!clients.has(db)) clients.set(db, new QueryClient());
  return clients.get(db)!;
}

/** Gives each database a query cache of its own, so that nothing read for one account is ever shown to another. */
export function AccountQueries({ children }: { readonly children: ReactNode }): ReactElement {
  const db = usePresence().account?.db;
  const client = db ? clientFor(db) : signedOutClient;
  useEffect(() => db && refreshOnCommit(db, client), [db, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
