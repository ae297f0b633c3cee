import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Matches } from '@/core/import/matching';
import type { Answers } from '@/core/import/readHistory';
import { checkCsvFile } from '@/core/import/refusal';
import type { PastImport } from '@/db/imports';
import { pickFile } from '@/services/transfer/pickFile';
import { previewDraft, previewFile, type ImportPreview } from '@/services/transfer/preview';
import { loadPastImports, saveImport, undoImport, type Imported } from '@/services/transfer/saveImport';

import { useLocalMutation, useLocalQuery } from './localQueries';

export interface ImportFlow {
  readonly preview?: ImportPreview;
  readonly imported?: Imported;
  readonly isReading: boolean;
  /** From 0 to 1 while it is being saved. */
  readonly progress?: number;
  readonly error: Error | null;
  choose(): void;
  answer(answers: Answers): void;
  match(byHand: Matches): void;
  save(): void;
  close(): void;
}

export function useImport(): ImportFlow {
  const [preview, setPreview] = useState<ImportPreview>();
  const [progress, setProgress] = useState(0);
  const reading = useLocalMutation(async (db, change: { answers?: Answers; byHand?: Matches }) => {
    if (!preview) {
      const file = await pickFile(checkCsvFile);
      if (file) setPreview(await previewFile(db, file));
    } else if (change.byHand) {
      setPreview(await previewDraft(db, { ...preview, byHand: change.byHand }));
    } else {
      setPreview(
        await previewFile(db, preview.file, { ...preview.answers, ...change.answers }, preview.byHand),
      );
    }
  });
  const saving = useLocalMutation((db) => saveImport(db, preview!, setProgress));
  return {
    preview,
    imported: saving.data,
    isReading: reading.isPending,
    progress: saving.isPending ? progress : undefined,
    error: saving.error ?? reading.error,
    choose: () => reading.mutate({}),
    answer: (answers) => reading.mutate({ answers }),
    match: (byHand) => reading.mutate({ byHand }),
    save() {
      setProgress(0);
      saving.mutate();
    },
    close() {
      setPreview(undefined);
      reading.reset();
      saving.reset();
    },
  };
}

export function usePastImports(): UseQueryResult<PastImport[]> {
  return useLocalQuery(['imports'], ['history'], loadPastImports);
}

export function useUndoImport(): UseMutationResult<void, Error, number> {
  return useLocalMutation(undoImport);
}
