import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

import { useAccount } from '@/contexts/AccountContext';
import type { Period } from '@/core/stats/week';
import type { DeviceDb } from '@/db/database';
import {
  loadExerciseCharts,
  loadWorkCharts,
  type Chart,
  type ExerciseChartSet,
  type WorkMeasure,
} from '@/services/history/charts';
import { loadOverview, type Overview } from '@/services/history/overview';
import {
  loadEndedSession,
  loadHistoryPage,
  type EndedSession,
  type HistoryPage,
  type ListCursor,
} from '@/services/history/sessions';

import { localQueryOptions, useLocalQuery } from './localQueries';
import { useTraining } from './training';

/**
 * The pages stay loaded and up to date while History is the chosen tab, also under a session's detail, so that the
 * list keeps its place. On another tab they are not read again while a session is being saved.
 */
export function useHistoryPages(): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const { db } = useAccount();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'history');
  return useInfiniteQuery({
    queryKey: ['history', 'pages'],
    queryFn: ({ pageParam }) => loadHistoryPage(db, pageParam),
    initialPageParam: null as ListCursor | null,
    getNextPageParam: (page) => page.next,
    ...localQueryOptions(['history']),
    subscribed: isChosenTab,
    gcTime: Infinity,
  });
}

/** It reads only while its screen is in view. What is shown stays there while another range or exercise loads. */
function useProgressQuery<T>(key: readonly unknown[], load: (db: DeviceDb) => Promise<T>): UseQueryResult<T> {
  const { db } = useAccount();
  return useQuery({
    queryKey: ['history', ...key],
    queryFn: () => load(db),
    placeholderData: keepPreviousData,
    // The end of a first fetch is a change on the device alone.
    ...localQueryOptions(['history', 'device']),
    subscribed: useIsFocused(),
  });
}

export function useEndedSession(sessionId: string): UseQueryResult<EndedSession | null> {
  return useLocalQuery(['history', 'session', sessionId], ['history', 'session'], (db) =>
    loadEndedSession(db, sessionId),
  );
}

export function useOverview(today: number): UseQueryResult<Overview> {
  return useProgressQuery(['overview', today], (db) => loadOverview(db, today));
}

export function useWorkCharts(range: Period): UseQueryResult<Chart<WorkMeasure>[]> {
  return useProgressQuery(['work', range], (db) => loadWorkCharts(db, range));
}

export function useExerciseCharts(
  chosenId: string | null,
  range: Period,
): UseQueryResult<ExerciseChartSet | null> {
  const { catalogue } = useTraining();
  return useProgressQuery(['exercise', catalogue.version, chosenId, range], (db) =>
    loadExerciseCharts(db, { catalogue, chosenId, range }),
  );
}
