import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { checkBackupFile, readBackup, type Backup } from '@/core/export/backup';
import { makeBackup, restoreBackup } from '@/services/transfer/backup';
import { makeCsv } from '@/services/transfer/exportCsv';
import { shareFile } from '@/services/transfer/files';
import { pickFile } from '@/services/transfer/pickFile';
import { dateText } from '@/utils/dateText';

import { useLocalMutation } from './localQueries';

export interface RestoreFlow {
  /** The backup that was chosen, while it waits for the user's word or is being restored. */
  readonly backup?: Backup | null;
  readonly isReading: boolean;
  readonly progress?: number;
  readonly isDone: boolean;
  readonly error: Error | null;
  choose(): void;
  restore(): void;
  close(): void;
}

export function useRestore(): RestoreFlow {
  const [progress, setProgress] = useState(0);
  const reading = useLocalMutation(async () => {
    const file = await pickFile(checkBackupFile);
    return file && readBackup(file.text);
  });
  const restoring = useLocalMutation((db) => restoreBackup(db, reading.data!, setProgress));
  return {
    backup: reading.data,
    isReading: reading.isPending,
    progress: restoring.isPending ? progress : undefined,
    isDone: restoring.isSuccess,
    error: restoring.error ?? reading.error,
    choose: () => reading.mutate(),
    restore() {
      setProgress(0);
      restoring.mutate();
    },
    close() {
      reading.reset();
      restoring.reset();
    },
  };
}

const EXPORTS = {
  sets: { make: makeCsv, ending: 'csv', mimeType: 'text/csv' },
  backup: { make: makeBackup, ending: 'json', mimeType: 'application/json' },
};

export function useExport(): UseMutationResult<void, Error, keyof typeof EXPORTS> {
  return useLocalMutation(async (db, kind: keyof typeof EXPORTS) => {
    const { make, ending, mimeType } = EXPORTS[kind];
    const name = `shift-workout-${kind}-${dateText(db.now()).replaceAll(' ', '-')}.${ending}`;
    await shareFile({ name, mimeType, text: await make(db) });
  });
}
