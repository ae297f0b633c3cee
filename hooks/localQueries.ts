import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { DeviceDb } from '@/db/database';
import type { Topic } from '@/db/transaction';

/** Options for a query over the device database. It runs offline and is refreshed only by a commit on its topics. */
export function localQueryOptions(topics: readonly Topic[]): {
  networkMode: 'always';
  staleTime: number;
  retry: false;
  meta: { topics: readonly Topic[] };
} {
  return { networkMode: 'always', staleTime: Infinity, retry: false, meta: { topics } };
}

/** `load` must not resolve to undefined: use null for "none". */
export function localQuery<T>(
  db: DeviceDb,
  key: readonly unknown[],
  topics: readonly Topic[],
  load: (db: DeviceDb) => Promise<T>,
): UseQueryOptions<T> {
  return { queryKey: key, queryFn: () => load(db), ...localQueryOptions(topics) };
}

export function useLocalQuery<T>(
  key: readonly unknown[],
  topics: readonly Topic[],
  load: (db: DeviceDb) => Promise<T>,
): UseQueryResult<T> {
  return useQuery(localQuery(useAccount().db, key, topics, load));
}

export function useLocalMutation<Input = void, Result = void>(
  act: (db: DeviceDb, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { db } = useAccount();
  return useMutation({ mutationFn: (input: Input) => act(db, input), networkMode: 'always' });
}

export function refreshOnCommit(db: DeviceDb, client: QueryClient): () => void {
  return db.onCommit(({ topics }) => {
    const filter = {
      predicate: (query: { meta?: { topics?: unknown } }): boolean =>
        (query.meta?.topics as Topic[] | undefined)?.some((topic) => topics.has(topic)) ?? false,
    };
    // What no screen shows is dropped, so that it never flashes up out of date.
    client.removeQueries({ ...filter, type: 'inactive' });
    // A first load that began before this commit would otherwise be kept as fresh.
    void client.cancelQueries(filter);
    void client.invalidateQueries(filter);
  });
}
