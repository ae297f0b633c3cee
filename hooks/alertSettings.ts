import type { UseMutationResult } from '@tanstack/react-query';

import { changeAlertSettings, readAlertSettings, type AlertSettings } from '@/services/rest/settings';

import { useLocalMutation, useLocalQuery } from './localQueries';

interface LiveAlertSettings {
  /** Undefined until they have been read. */
  readonly settings: AlertSettings | undefined;
  readonly change: UseMutationResult<void, Error, Partial<AlertSettings>>;
}

export function useAlertSettings(): LiveAlertSettings {
  return {
    settings: useLocalQuery(['alertSettings'], ['device'], readAlertSettings).data,
    change: useLocalMutation(changeAlertSettings),
  };
}
