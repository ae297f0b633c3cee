import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/contexts/AccountContext';
import type { SessionLog } from '@/core/model/session';
import type { Point } from '@/core/stats/series';
import { loadLiftCharts, loadVolumeChart, type LiftCharts } from '@/services/history/charts';
import { loadOverview, type Overview } from '@/services/history/overview';
import {
  deleteSession,
  loadEndedSession,
  loadHistoryPage,
  type HistoryPage,
  type ListCursor,
} from '@/services/history/sessions';
import type { Store } from '@/services/store';

import { localQueryOptions, useLocalMutation, useLocalQuery } from './localQueries';
import { useTraining } from './training';

/** A tab that is out of view reads again when it is next shown, and not while a session is being saved. */
function useWhileInView(): ReturnType<typeof localQueryOptions> & { subscribed: boolean } {
  return { ...localQueryOptions(['history']), subscribed: useIsFocused() };
}

export function useHistoryPages(): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { store } = useAccount();
  return useInfiniteQuery({
    queryKey: ['history', 'pages'],
    queryFn: ({ pageParam }) => loadHistoryPage(store, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (page) => page.next,
    ...useWhileInView(),
  });
}

/** What is on screen stays there while another range or exercise loads. */
function useHistoryQuery<T>(key: readonly unknown[], load: (store: Store) => Promise<T>): UseQueryResult<T> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: () => load(store),
    placeholderData: keepPreviousData,
    ...useWhileInView(),
  });
}

export function useEndedSession(sessionId: string): UseQueryResult<SessionLog | null> {
  return useLocalQuery(['history', 'session', sessionId], ['history'], (store) =>
    loadEndedSession(store, sessionId),
  );
}

export function useDeleteSession(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteSession);
}

export function useOverview(today: number): UseQueryResult<Overview> {
  return useHistoryQuery(['overview', today], (store) => loadOverview(store, today));
}

export function useVolumeChart(from: number): UseQueryResult<Point[]> {
  return useHistoryQuery(['volume', from], (store) => loadVolumeChart(store, from));
}

export function useLiftCharts(chosenId: string | null, from: number): UseQueryResult<LiftCharts | null> {
  const { catalogue } = useTraining();
  return useHistoryQuery(['lift', catalogue.version, chosenId, from], (store) =>
    loadLiftCharts(store, { catalogue, chosenId, from }),
  );
}
