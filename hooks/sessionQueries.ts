import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { Place } from '@/core/model/vocabulary';
import { takeOffer, type OfferChoice } from '@/services/session/reopening';
import { loadLiftMemory, saveNote, type LiftMemory } from '@/services/session/liftMemory';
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

export function useRememberPlace(): UseMutationResult<void, Error, Place> {
  return useLocalMutation(rememberPlace);
}

export function useLiftMemory(exerciseId: string, place: Place): UseQueryResult<LiftMemory> {
  return useLocalQuery(['lift-memory', exerciseId, place], ['history', 'note'], (db) =>
    loadLiftMemory(db, exerciseId, place),
  );
}

export function useSaveNote(): UseMutationResult<void, Error, { id: string; text: string }> {
  return useLocalMutation(saveNote);
}

export function useRecap(sessionId: string): UseQueryResult<Recap | null> {
  return useLocalQuery(['recap', sessionId], ['history', 'session'], (db) => loadRecap(db, sessionId));
}

export function useTakeOffer(): UseMutationResult<void, Error, OfferChoice> {
  return useLocalMutation(takeOffer);
}
