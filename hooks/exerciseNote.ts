import type { UseQueryResult } from '@tanstack/react-query';

import { loadNote } from '@/services/training/note';

import { useLocalQuery } from './localQueries';

export function useExerciseNote(exerciseId: string): UseQueryResult<string> {
  return useLocalQuery(['note', exerciseId], ['note'], (db) => loadNote(db, exerciseId));
}
