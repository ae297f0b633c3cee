import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/AccountContext';
import type { DeviceDb } from '@/db/database';
import type { UsualPlace } from '@/core/model/vocabulary';
import { takeOffer, type OfferChoice } from '@/services/session/reopening';
import { TRAINING_TOPICS } from '@/core/model/entities';
import { saveNote } from '@/services/training/note';
import {
  loadHomeNews,
  loadRecap,
  rememberPlace,
  type HomeNews,
  type Recap,
} from '@/services/session/overview';

import { localQuery, useLocalMutation } from './localQueries';

export function homeNewsQuery(db: DeviceDb): UseQueryOptions<HomeNews> {
  return localQuery(db, ['home-news'], ['history', 'place'], loadHomeNews);
}

export function useHomeNews(): UseQueryResult<HomeNews> {
  return useQuery(homeNewsQuery(useAccount().db));
}

export function useRememberPlace(): UseMutationResult<void, Error, UsualPlace> {
  return useLocalMutation(rememberPlace);
}

export function useSaveNote(): UseMutationResult<void, Error, { id: string; text: string }> {
  return useLocalMutation(saveNote);
}

function recapQuery(db: DeviceDb, sessionId: string): UseQueryOptions<Recap | null> {
  return localQuery(db, ['recap', sessionId], [...TRAINING_TOPICS, 'session', 'device'], () =>
    loadRecap(db, sessionId),
  );
}

export function useRecap(sessionId: string): UseQueryResult<Recap | null> {
  return useQuery(recapQuery(useAccount().db, sessionId));
}

/**
 * Gives a function to pass the write that ends a session to, as soon as it is queued. The summary's read then comes
 * next, ahead of those of the screens underneath, and the summary is drawn whole the first time.
 */
export function useRecapAhead(): <T>(sessionId: string, ending: Promise<T>) => Promise<T> {
  const { db } = useAccount();
  const client = useQueryClient();
  return async (sessionId, ending) => {
    // The summary reads again by itself if this fails, and shows that failure.
    const [ended, recap] = await Promise.all([ending, loadRecap(db, sessionId).catch(() => null)]);
    if (recap) await client.prefetchQuery<Recap | null>({ ...recapQuery(db, sessionId), initialData: recap });
    return ended;
  };
}

export function useTakeOffer(): UseMutationResult<void, Error, OfferChoice> {
  return useLocalMutation(takeOffer);
}
