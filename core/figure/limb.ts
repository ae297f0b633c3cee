import { BALL, BONES, type Limb } from './pose';
import {
  add,
  between,
  cos,
  cross,
  distance,
  minus,
  mix,
  offset,
  rotate,
  scale,
  sin,
  squareTo,
  tip,
  unit,
  WORLD,
  type Axes,
  type Vec,
} from './vector';

/** Where a limb joins the trunk. */
export interface Socket {
  readonly part: 'arm' | 'leg';
  /** 1 on the right and -1 on the left. */
  readonly side: number;
  readonly root: Vec;
  /** Between the shoulders, or between the hips. */
  readonly centre: Vec;
  readonly axes: Axes;
}

interface Aim {
  readonly target: Vec;
  /** The way that the elbow or knee points. */
  readonly apex: Vec;
}

export interface PlacedLimb extends Aim {
  readonly side: number;
  readonly root: Vec;
  readonly joint: Vec;
  /** The grip or the ankle. It is at the target unless that is out of reach. */
  readonly end: Vec;
  /** The axes of the foot. */
  readonly sole: Axes;
}

const LENGTHS = { arm: [BONES.upperArm, BONES.forearm], leg: [BONES.thigh, BONES.shin] } as const;
/** Knees fold backwards, and elbows forwards. */
const FOLD = { arm: 1, leg: -1 } as const;

export const onSide = ([x, y, out]: Vec, side: number): Vec => [x, y, out * side];

function aimFree({ part, side, root, axes }: Socket, { at, bendDeg }: Limb): Aim {
  const [upper, lower] = LENGTHS[part];
  const [raised, ahead] = rotate(scale(axes.up, -1), axes.front, at[0]);
  const [along, outward] = rotate(raised, scale(axes.right, side), at[1]);
  const fold = scale(rotate(ahead, outward, -at[2])[0], FOLD[part]);
  return {
    target: add(add(root, along, upper + lower * cos(bendDeg)), fold, lower * sin(bendDeg)),
    apex: add(scale(along, sin(bendDeg / 2)), fold, -cos(bendDeg / 2)),
  };
}

function aim(socket: Socket, limb: Limb): Aim {
  if (limb.kind === 'free') return aimFree(socket, limb);
  const { part, side, root, centre, axes } = socket;
  let target = onSide(limb.at, side);
  if (limb.kind === 'held') target = offset(centre, axes, target);
  if (limb.kind === 'ball') target = offset(target, tip(WORLD, limb.pointDeg), scale(onSide(BALL, side), -1));
  const natural = scale(cross(axes.right, unit(minus(target, root))), -FOLD[part]);
  return { target, apex: offset(natural, axes, onSide(limb.pull, side)) };
}

function aimBetween(socket: Socket, from: Limb, to: Limb, share: number): Aim {
  // Blending like with like keeps a free limb on its arc, and the ball of a foot in its place.
  if (from.kind === to.kind) {
    return aim(socket, {
      kind: from.kind,
      at: between(from.at, to.at, share),
      pull: between(from.pull, to.pull, share),
      bendDeg: mix(from.bendDeg, to.bendDeg, share),
      pointDeg: mix(from.pointDeg, to.pointDeg, share),
    });
  }
  const [a, b] = [aim(socket, from), aim(socket, to)];
  return { target: between(a.target, b.target, share), apex: between(unit(a.apex), unit(b.apex), share) };
}

/** Bends a limb of two bones so that its end meets a target that is `share` of the way between two. */
export function placeLimb(socket: Socket, from: Limb, to: Limb, share: number): PlacedLimb {
  const { root, side } = socket;
  const [upper, lower] = LENGTHS[socket.part];
  const { target, apex: wanted } = aimBetween(socket, from, to, share);
  const line = unit(minus(target, root));
  const apex = squareTo(line, wanted);
  const span = Math.min(distance(target, root), upper + lower);
  const along = (span ** 2 + upper ** 2 - lower ** 2) / (2 * span);
  const joint = add(add(root, line, along), apex, Math.sqrt(Math.max(0, upper ** 2 - along ** 2)));
  const end = add(root, line, span);

  const shin = unit(minus(joint, end));
  const instep = squareTo(shin, apex);
  const hanging: Axes = { front: instep, up: shin, right: cross(instep, shin) };
  const soleOf = (limb: Limb): Axes =>
    tip(limb.kind === 'free' ? hanging : WORLD, mix(from.pointDeg, to.pointDeg, share));
  const [a, b] = [soleOf(from), soleOf(to)];
  const up = unit(between(a.up, b.up, share));
  const front = squareTo(up, between(a.front, b.front, share));
  return { side, root, joint, end, target, apex, sole: { front, up, right: cross(front, up) } };
}
