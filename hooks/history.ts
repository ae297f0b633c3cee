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
import { loadExerciseCharts, loadVolumeChart, type ExerciseChartSet } from '@/services/history/charts';
import { loadOverview, type Overview } from '@/services/history/overview';
import {
  deleteSession,
  loadEndedSession,
  loadHistoryPage,
  type HistoryPage,
  type ListCursor,
} from '@/services/history/sessions';
import type { DeviceDb } from '@/db/database';

import { localQueryOptions, useLocalMutation, useLocalQuery } from './localQueries';
import { useTraining } from './training';

/** A tab that is out of view reads again when it is next shown, and not while a session is being saved. */
function useWhileInView(): ReturnType<typeof localQueryOptions> & { subscribed: boolean } {
  return { ...localQueryOptions(['history']), subscribed: useIsFocused() };
}

export function useHistoryPages(): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { db } = useAccount();
  return useInfiniteQuery({
    queryKey: ['history', 'pages'],
    queryFn: ({ pageParam }) => loadHistoryPage(db, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (page) => page.next,
    ...useWhileInView(),
  });
}

/** What is on screen stays there while another range or exercise loads. */
function useHistoryQuery<T>(key: readonly unknown[], load: (db: DeviceDb) => Promise<T>): UseQueryResult<T> {
  const { db } = useAccount();
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: () => load(db),
    placeholderData: keepPreviousData,
    ...useWhileInView(),
  });
}

export function useEndedSession(sessionId: string): UseQueryResult<SessionLog | null> {
  return useLocalQuery(['history', 'session', sessionId], ['history'], (db) =>
    loadEndedSession(db, sessionId),
  );
}

export function useDeleteSession(): UseMutationResult<void, Error, string> {
  return useLocalMutation(deleteSession);
}

export function useOverview(today: number): UseQueryResult<Overview> {
  return useHistoryQuery(['overview', today], (db) => loadOverview(db, today));
}

export function useVolumeChart(from: number): UseQueryResult<Point[]> {
  return useHistoryQuery(['volume', from], (db) => loadVolumeChart(db, from));
}

export function useExerciseCharts(
  chosenId: string | null,
  from: number,
): UseQueryResult<ExerciseChartSet | null> {
  const { catalogue } = useTraining();
  return useHistoryQuery(['lift', catalogue.version, chosenId, from], (db) =>
    loadExerciseCharts(db, { catalogue, chosenId, from }),
  );
}
