import type { UseMutationResult } from '@tanstack/react-query';

import type { Preferences } from '@/core/model/profile';
import { changePreferences } from '@/services/training/preferences';

import { useLocalMutation } from './localQueries';

export function useChangePreferences(): UseMutationResult<void, Error, Partial<Omit<Preferences, 'id'>>> {
  return useLocalMutation(changePreferences);
}
