import type { Pose } from './pose';
import type { Skeleton } from './skeleton';
import type { Piece } from './solids';

/** A piece of kit. It may follow the body as it is now, or be fitted to the body as it starts. */
export type Kit = (body: Skeleton, start: Skeleton) => readonly Piece[];

/** The eye goes round from the figure's right side (0) to its front (90), and up from level. */
export interface View {
  readonly roundDeg: number;
  readonly upDeg: number;
}

export const SIDE: View = { roundDeg: 16, upDeg: 6 };
/** Far enough round that a barbell's near plate does not hide the lifter. */
export const ANGLED: View = { roundDeg: 36, upDeg: 7 };
export const CORNER: View = { roundDeg: 58, upDeg: 8 };
export const FRONT: View = { roundDeg: 84, upDeg: 6 };
export const BEHIND: View = { roundDeg: -56, upDeg: 7 };
/** For arms that open to the sides of someone on the floor or a bench. */
export const ABOVE: View = { roundDeg: -54, upDeg: 22 };

export interface Tempo {
  /** From the first pose to the last. */
  readonly outSec: number;
  readonly holdSec: number;
  readonly backSec: number;
}

export const LIFT_FIRST: Tempo = { outSec: 1.2, holdSec: 0.4, backSec: 1.8 };
export const LOWER_FIRST: Tempo = { outSec: 1.8, holdSec: 0.2, backSec: 1.2 };
export const LIFT_AND_HOLD: Tempo = { outSec: 1.2, holdSec: 2, backSec: 1.8 };
export const SLOW_AND_PAUSED: Tempo = { outSec: 3, holdSec: 2, backSec: 1.2 };
export const TIMED_HOLD: Tempo = { outSec: 1.2, holdSec: 8, backSec: 1.2 };
export const STEPPING: Tempo = { outSec: 0.7, holdSec: 0.2, backSec: 0.7 };

export interface Figure {
  /** The start, any poses on the way, and the end. The figure returns the way it came. */
  readonly poses: readonly Pose[];
  readonly kit: readonly Kit[];
  readonly view: View;
  readonly tempo: Tempo;
  /** Every other rep is on the other side. */
  readonly alternates?: boolean;
  /** From the end it comes halfway back and goes to the end again. */
  readonly extraHalf?: boolean;
  /** It walks on and never comes back, so each loop begins afresh. */
  readonly travels?: boolean;
  /** The start is the pose that tells it apart in a list. Otherwise the end is. */
  readonly knownByStart?: boolean;
}

/** Figures by exercise id. */
export type Figures = Readonly<Record<string, Figure>>;

export function figure(poses: readonly Pose[], kit: readonly Kit[] = [], rest: Partial<Figure> = {}): Figure {
  return { poses, kit, view: SIDE, tempo: LIFT_FIRST, ...rest };
}

/** A figure that begins by lowering, as a squat does. */
export function lowering(
  poses: readonly Pose[],
  kit: readonly Kit[] = [],
  rest: Partial<Figure> = {},
): Figure {
  return figure(poses, kit, { tempo: LOWER_FIRST, ...rest });
}

/** One pose, varied in turn by each of the changes. */
export function moving(base: Pose, ...changes: Partial<Pose>[]): Pose[] {
  return changes.map((change) => ({ ...base, ...change }));
}
