import type { Vec } from './vector';

/** Bone lengths in centimetres. The forearm runs to the middle of the grip. */
export const BONES = { thigh: 43, shin: 42, upperArm: 29, forearm: 31, belly: 22, ribs: 28 } as const;
export const HALF_WIDTH = { hips: 9, shoulders: 18 } as const;
/** From hip to ankle, and from shoulder to grip, when straight but not locked. */
export const LEG = 84.8;
export const ARM = 59.6;
export const TRUNK = BONES.belly + BONES.ribs;
/** The height of the ankle over a flat foot, and where the ball of the foot lies from it. */
export const ANKLE = 7;
export const BALL: Vec = [15, -4, 2];

/**
 * Where a hand or foot goes. A limb's z always points away from the middle, so one value serves either side.
 * `fixed` is a place in the room, `ball` is the same for the ball of the foot, `held` is measured from between
 * the shoulders, and `free` gives angles in place of a point: forward, out to the side, and turned in.
 */
export interface Limb {
  readonly kind: 'fixed' | 'ball' | 'held' | 'free';
  readonly at: Vec;
  /** Draws the elbow or knee to the body's front, up and out. */
  readonly pull: Vec;
  /** The bend of a free limb's elbow or knee. */
  readonly bendDeg: number;
  /** How far the toes point down. */
  readonly pointDeg: number;
}

/** One limb for both sides, or the right and then the left. The right is nearer in a side view. */
export type Limbs = Limb | readonly [Limb, Limb];

/** Angles are in degrees, and 0 when left out. */
export interface Pose {
  /** Where the hips are, or the pivot if there is one. */
  readonly at: Vec;
  /** The body turns about a point this far up its own line from the hips: `-LEG` is the ankles. */
  readonly pivot?: number;
  /** 90 is face down, and -90 is on the back. */
  readonly lean?: number;
  /** The whole body tips to its right. */
  readonly tilt?: number;
  /** The ribs curl forward, bend to the right and twist to the right, over the hips. */
  readonly curl?: number;
  readonly bend?: number;
  readonly twist?: number;
  readonly nod?: number;
  /** The hands tip up at the wrists. */
  readonly wrist?: number;
  /** Centimetres that the shoulders rise. */
  readonly shrug?: number;
  readonly arms: Limbs;
  readonly legs: Limbs;
}

const PLAIN = { pull: [0, 0, 0.25], bendDeg: 0, pointDeg: 0 } as const;

export function pair(limbs: Limbs): readonly [Limb, Limb] {
  return 'kind' in limbs ? [limbs, limbs] : limbs;
}

/** A hand at a place in the room. */
export function grip(x: number, y: number, out = 20, pull: Vec = PLAIN.pull): Limb {
  return { ...PLAIN, kind: 'fixed', at: [x, y, out], pull };
}

/** A hand that travels with the chest. */
export function held(front: number, up: number, out: number, pull: Vec = PLAIN.pull): Limb {
  return { ...PLAIN, kind: 'held', at: [front, up, out], pull };
}

/** A limb that touches nothing. Raised 0 it lies along the body, and raised 90 it points to the body's front. */
export function free(raiseDeg: number, bendDeg = 4, outDeg = 4, turnDeg = 0): Limb {
  return { ...PLAIN, kind: 'free', at: [raiseDeg, outDeg, turnDeg], bendDeg, pointDeg: 15 };
}

/** A foot with its ankle over `x`, on a surface at `height`. */
export function foot(x: number, height = 0, out = 11, pointDeg = 0): Limb {
  return { ...PLAIN, kind: 'fixed', at: [x, height + ANKLE, out], pointDeg };
}

/** A foot on its ball at `x`, with the heel raised. */
export function toes(x: number, pointDeg: number, height = 0, out = 12): Limb {
  return { ...PLAIN, kind: 'ball', at: [x, height + ANKLE + BALL[1], out], pointDeg };
}

/** The same pose on the other side. */
export function mirrored(pose: Pose): Pose {
  const { at, tilt = 0, bend = 0, twist = 0 } = pose;
  const swap = (limbs: Limbs): Limbs => [pair(limbs)[1], pair(limbs)[0]];
  const turned = { tilt: -tilt, bend: -bend, twist: -twist };
  return { ...pose, ...turned, at: [at[0], at[1], -at[2]], arms: swap(pose.arms), legs: swap(pose.legs) };
}
