import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { useExerciseNote } from '@/hooks/exerciseNote';
import { useTraining } from '@/hooks/training';

import type * as SheetModule from './ExerciseSheet';

// A phone evaluates every import at launch, so the sheet and all its cues are required only when it is opened.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const sheetModule = (): typeof SheetModule => require('./ExerciseSheet');

interface ConnectedSheetProps {
  readonly exerciseId: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

function ConnectedSheet(props: ConnectedSheetProps): ReactElement {
  const { ExerciseSheet } = sheetModule();
  const note = useExerciseNote(props.exerciseId).data;
  return <ExerciseSheet catalogue={useTraining().catalogue} note={note} {...props} />;
}

export interface ExerciseSheetControl {
  /** The same function on every render. */
  readonly show: (exerciseId: string) => void;
  /** Render this. From a sheet, render it inside that sheet, since iOS shows one modal over another only if nested. */
  readonly sheet: ReactElement | null;
}

/** Opens an exercise's sheet from any screen. Nothing is read until it is shown. */
export function useExerciseSheet(
  actionsFor?: (exerciseId: string, close: () => void) => ReactNode,
): ExerciseSheetControl {
  const [exerciseId, show] = useState<string>();
  const close = useCallback(() => show(undefined), []);
  if (exerciseId === undefined) return { show, sheet: null };
  const sheet = (
    <ConnectedSheet key={exerciseId} exerciseId={exerciseId} onClose={close}>
      {actionsFor?.(exerciseId, close)}
    </ConnectedSheet>
  );
  return { show, sheet };
}
