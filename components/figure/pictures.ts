import { startTransition, useEffect, useState } from 'react';

import type * as Library from '@/core/figure/library';
import type { Film, Picture } from '@/core/figure/picture';
import type { Exercise } from '@/core/model/exercise';

import { isTapUnderWay } from './taps';

/** Long enough for a screen to have painted and taken its data. */
const AFTER_PAINT_MS = 120;
const RETRY_MS = 50;

// A phone evaluates every import at launch, so the poses are required only when the first figure is drawn.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof Library => require('@/core/figure/library');

const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Draws one picture at a time, so that a tap never waits behind a whole list of them. */
function drawNext(): void {
  if (isTapUnderWay()) {
    timer = setTimeout(drawNext, RETRY_MS);
    return;
  }
  const [next] = waiting;
  timer = next && setTimeout(drawNext);
  if (!next) return;
  waiting.delete(next);
  next();
}

/** Undefined until the screen has painted, and null if the exercise has no figure. */
function useDrawn<T>(exercise: Exercise, draw: (exercise: Exercise) => T | null): T | null | undefined {
  const [drawn, setDrawn] = useState<{ id: string; value: T | null }>();
  const done = exercise.own || drawn?.id === exercise.id;
  useEffect(() => {
    if (done) return;
    const job = (): void => startTransition(() => setDrawn({ id: exercise.id, value: draw(exercise) }));
    waiting.add(job);
    timer ??= setTimeout(drawNext, AFTER_PAINT_MS);
    return () => {
      waiting.delete(job);
      if (waiting.size > 0) return;
      clearTimeout(timer);
      timer = undefined;
    };
  }, [exercise, draw, done]);
  if (exercise.own) return null;
  return done ? drawn?.value : undefined;
}

const stills = new Map<string, Picture | null>();

function drawStill(exercise: Exercise): Picture | null {
  if (!stills.has(exercise.id)) stills.set(exercise.id, library().stillFor(exercise));
  return stills.get(exercise.id) ?? null;
}

const drawFilm = (exercise: Exercise): Film | null => library().filmFor(exercise);

export const useStill = (exercise: Exercise): Picture | null | undefined => useDrawn(exercise, drawStill);
export const useFilm = (exercise: Exercise): Film | null | undefined => useDrawn(exercise, drawFilm);
