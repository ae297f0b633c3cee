import { onSide, placeLimb, type PlacedLimb, type Socket } from './limb';
import { BALL, BONES, HALF_WIDTH, pair, type Pose } from './pose';
import { add, between, cross, minus, mix, offset, rotate, tip, WORLD, type Axes, type Vec } from './vector';

/** Every joint's place in the room at one moment. Limbs are given right first. */
export interface Skeleton {
  readonly hips: Vec;
  readonly waist: Vec;
  /** Between the shoulders. */
  readonly collar: Vec;
  readonly head: Vec;
  readonly pelvis: Axes;
  readonly chest: Axes;
  readonly face: Axes;
  readonly arms: readonly [PlacedLimb, PlacedLimb];
  readonly legs: readonly [PlacedLimb, PlacedLimb];
  readonly hands: readonly Vec[];
}

type Amount = Exclude<keyof Pose, 'at' | 'arms' | 'legs'>;

export const ballOf = (leg: PlacedLimb): Vec => offset(leg.end, leg.sole, onSide(BALL, leg.side));

export const wristOf = (arm: PlacedLimb): Vec => between(arm.joint, arm.end, 0.75);

function handOf(arm: PlacedLimb, wristDeg: number): Vec {
  const straight = minus(arm.end, wristOf(arm));
  return add(wristOf(arm), rotate(straight, cross(WORLD.right, straight), wristDeg)[0]);
}

/** The body in a pose, or `share` of the way from it to another. */
export function skeletonOf(from: Pose, to = from, share = 0): Skeleton {
  const amount = (name: Amount): number => mix(from[name] ?? 0, to[name] ?? 0, share);
  const pelvis = tip(WORLD, amount('lean'), amount('tilt'));
  const chest = tip(pelvis, amount('curl'), amount('bend'), amount('twist'));
  const face = tip(chest, amount('nod'));
  const hips = add(between(from.at, to.at, share), pelvis.up, -amount('pivot'));
  const waist = add(hips, pelvis.up, BONES.belly);
  const collar = add(waist, chest.up, BONES.ribs);

  function both(part: Socket['part'], centre: Vec, axes: Axes, halfWidth: number): Skeleton['arms'] {
    const [a, b] = [pair(from[`${part}s`]), pair(to[`${part}s`])];
    const socket = (side: number): Socket => {
      return { part, side, centre, axes, root: add(centre, axes.right, halfWidth * side) };
    };
    return [placeLimb(socket(1), a[0], b[0], share), placeLimb(socket(-1), a[1], b[1], share)];
  }

  const arms = both('arm', add(collar, chest.up, amount('shrug')), chest, HALF_WIDTH.shoulders);
  return {
    hips,
    waist,
    collar,
    head: offset(add(collar, chest.up, 7), face, [1.5, 16, 0]),
    pelvis,
    chest,
    face,
    arms,
    hands: arms.map((arm) => handOf(arm, amount('wrist'))),
    legs: both('leg', hips, pelvis, HALF_WIDTH.hips),
  };
}
