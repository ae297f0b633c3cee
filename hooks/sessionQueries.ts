import {
  useQuery,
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

import { localQuery, useLocalMutation, useLocalQuery } from './localQueries';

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

export function useRecap(sessionId: string): UseQueryResult<Recap | null> {
  return useLocalQuery(['recap', sessionId], [...TRAINING_TOPICS, 'session', 'device'], (db) =>
    loadRecap(db, sessionId),
  );
}

export function useTakeOffer(): UseMutationResult<void, Error, OfferChoice> {
  return useLocalMutation(takeOffer);
}
