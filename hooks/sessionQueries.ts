import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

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

import { useLocalMutation, useLocalQuery } from './localQueries';

export function useHomeNews(): UseQueryResult<HomeNews> {
  return useLocalQuery(['home-news'], ['history', 'place'], loadHomeNews);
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
