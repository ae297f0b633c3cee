import type { Kit } from '../figure';
import type { Skeleton } from '../skeleton';
import { block, disc, piece, rod, type Piece } from '../solids';
import { add, cross, minus, offset, unit, type Axes, type Vec } from '../vector';
import { BOTH, locate, type Side, type Spot } from './spots';

/** The way a handle lies: along one of the chest's axes, or with the thumb leading as in a hammer curl. */
export type Handle = keyof Axes | 'thumbs' | 'forearm';

function handleAxis(handle: Handle, body: Skeleton, side: Side): Vec {
  const forearm = unit(minus(body.arms[side].end, body.arms[side].joint));
  if (handle === 'forearm') return unit([forearm[0], forearm[1], 0]);
  return handle === 'thumbs' ? unit(cross(body.chest.right, forearm)) : body.chest[handle];
}

function dumbbellAt(centre: Vec, axis: Vec): Piece[] {
  const ends = [add(centre, axis, -10), add(centre, axis, 10)] as const;
  // The heads are painted a little nearer than they are, so that they show over the hand's own arm and leg.
  const heads = ends.map((end) =>
    piece(add(end, [3, 0, 3]), disc('weight', end, axis, 7.5, 3.4), disc('weightFace', end, axis, 4.6, 1.6)),
  );
  return [piece(add(centre, [0, 0, 1]), rod('steel', ...ends, 1.7)), ...heads];
}

export function dumbbells(handle: Handle = 'thumbs', sides = BOTH): Kit {
  return (body) =>
    sides.flatMap((side) => dumbbellAt(locate('hand', body, side), handleAxis(handle, body, side)));
}

/** One dumbbell in both hands, or at some other spot. */
export function oneDumbbell(handle: Handle, spot: Spot = 'hands', shift: Vec = [0, 0, 0]): Kit {
  return (body) => dumbbellAt(offset(locate(spot, body), body.chest, shift), handleAxis(handle, body, 0));
}

function packAt(centre: Vec): Piece {
  return piece(
    add(centre, [0, 0, 6]),
    rod('steel', add(centre, [0, 14, 0]), add(centre, [0, 20, 0]), 1.8),
    block('weight', centre, [10, 17, 13], undefined, 8),
    block('weightFace', add(centre, [5, -6, 3]), [6, 7, 8], undefined, 3),
  );
}

export const huggedPack: Kit = (body) => [packAt(offset(body.collar, body.chest, [20, -18, 0]))];

/** A backpack that hangs from both hands, or a bag from each. */
export function hangingPack(spot: 'hand' | 'hands' = 'hands'): Kit {
  return (body) =>
    BOTH.slice(0, spot === 'hand' ? 2 : 1).map((side) => packAt(add(locate(spot, body, side), [2, -21, 0])));
}

export const bottles: Kit = (body) =>
  body.hands.map((hand) =>
    piece(
      add(hand, [4, 0, 0]),
      rod('weightFace', add(hand, [0, -9, 0]), add(hand, [0, 7, 0]), 4.2),
      rod('steel', add(hand, [0, 11, 0]), add(hand, [0, 14, 0]), 1.9),
    ),
  );
