import type { Figure } from './figure';
import { mirrored } from './pose';
import { skeletonOf, type Skeleton } from './skeleton';
import { cos, mix } from './vector';

const BETWEEN_REPS_SEC = 0.4;

/** One rep, as the progress (0 at the start, 1 at the end) to reach and the seconds to take over it. */
function beats({ tempo, extraHalf, travels }: Figure): (readonly [progress: number, sec: number])[] {
  const half = [[0.5, tempo.backSec * 0.6] as const, [1, tempo.outSec * 0.6] as const];
  return [
    [0, BETWEEN_REPS_SEC],
    [1, tempo.outSec],
    [1, tempo.holdSec],
    ...(extraHalf ? half : []),
    ...(travels ? [] : [[0, tempo.backSec] as const]),
  ];
}

const repSec = (figure: Figure): number => beats(figure).reduce((sum, [, sec]) => sum + sec, 0);

/** The time until the figure repeats itself. */
export function loopSec(figure: Figure): number {
  return repSec(figure) * (figure.alternates ? 2 : 1);
}

export interface Moment {
  /** 0 at the first pose and 1 at the last. */
  readonly progress: number;
  readonly otherSide?: boolean;
}

export function momentAt(figure: Figure, timeSec: number): Moment {
  const otherSide = timeSec % loopSec(figure) >= repSec(figure);
  let leftSec = timeSec % repSec(figure);
  let from = 0;
  for (const [to, sec] of beats(figure)) {
    if (leftSec < sec) return { progress: mix(from, to, (1 - cos((180 * leftSec) / sec)) / 2), otherSide };
    leftSec -= sec;
    from = to;
  }
  return { progress: 0, otherSide };
}

export function skeletonAt({ poses }: Figure, { progress, otherSide }: Moment): Skeleton {
  const place = progress * (poses.length - 1);
  const index = Math.min(Math.floor(place), poses.length - 2);
  const [from, to] = [poses[index]!, poses[index + 1]!];
  return otherSide
    ? skeletonOf(mirrored(from), mirrored(to), place - index)
    : skeletonOf(from, to, place - index);
}
