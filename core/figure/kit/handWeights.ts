import type { Kit } from '../figure';
import type { Skeleton } from '../skeleton';
import { block, disc, onTop, rod, type Ball, type Ink, type Piece } from '../solids';
import { add, cross, minus, offset, unit, type Axes, type Vec } from '../vector';
import { BOTH, locate, type Side, type Spot } from './spots';

/** The way a handle lies: along one of the chest's axes, or with the thumb leading as in a hammer curl. */
export type Handle = keyof Axes | 'thumbs' | 'forearm';

function handleAxis(handle: Handle, body: Skeleton, side: Side): Vec {
  const forearm = unit(minus(body.arms[side].end, body.arms[side].joint));
  if (handle === 'forearm') return unit([forearm[0], forearm[1], 0]);
  return handle === 'thumbs' ? unit(cross(body.chest.right, forearm)) : body.chest[handle];
}

function dumbbellAt(centre: Vec, axis: Vec, nearerCm: number, ink: Ink = 'weightFace'): Piece[] {
  const heads = [1, -1].map((way) => {
    const balls = [9.5, 12.5].flatMap((out) => disc(ink, add(centre, axis, out * way), axis, 6.8, 2).balls);
    const rim = balls.map(([at, radius]): Ball => [at, radius + 0.9]);
    return onTop(nearerCm, add(centre, axis, 4 * way), { ink: 'edge', balls: rim }, { ink, balls });
  });
  return [onTop(nearerCm, centre, rod(ink, add(centre, axis, -9), add(centre, axis, 9), 1.9)), ...heads];
}

export function dumbbells(handle: Handle = 'thumbs', sides = BOTH): Kit {
  return (body) =>
    sides.flatMap((side) =>
      dumbbellAt(
        locate('hand', body, side),
        handleAxis(handle, body, side),
        14,
        side ? 'weight' : 'weightFace',
      ),
    );
}

/** One dumbbell in both hands, or at some other spot. */
export function oneDumbbell(handle: Handle, spot: Spot = 'hands', shift: Vec = [0, 0, 0]): Kit {
  return (body) => dumbbellAt(offset(locate(spot, body), body.chest, shift), handleAxis(handle, body, 0), 30);
}

function packAt(centre: Vec): Piece {
  return onTop(
    6,
    centre,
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
    onTop(
      12,
      hand,
      rod('weightFace', add(hand, [0, -9, 0]), add(hand, [0, 7, 0]), 4.2),
      rod('steel', add(hand, [0, 11, 0]), add(hand, [0, 14, 0]), 1.9),
    ),
  );
