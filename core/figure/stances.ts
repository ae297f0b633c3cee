import { ARM, foot, free, grip, held, LEG, toes, TRUNK, type Limb, type Pose } from './pose';
import type { Vec } from './vector';

export const HANGING = free(0, 6, 7);
export const ON_HIPS = held(4, -40, 19, [0, 0, 4]);
export const ON_CHEST = held(17, -7, 5, [0, -0.5, 1]);
/** Both hands hold one thing in front of the chest. */
export const GOBLET = held(22, -8, 5);
export const AT_SHOULDERS = held(17, 5, 21);
export const BAR_ON_BACK = held(-9, 3, 38, [-1, -4, 0]);
export const BAR_ON_COLLAR = held(12, 2, 27, [1, -0.5, 0]);
export const OVERHEAD = free(178, 4, 6);

export const STANDING: Pose = { at: [0, 91.6, 0], arms: HANGING, legs: foot(0) };
export const IN_STRIDE: Pose = { at: [0, 87, 0], lean: 8, arms: HANGING, legs: [toes(-20, 25), foot(22)] };
export const SEATED: Pose = { at: [0, 54, 0], arms: HANGING, legs: foot(44, 0, 14) };
export const BENT_OVER: Pose = { at: [-24, 83, 0], lean: 62, nod: -15, arms: free(60), legs: foot(0) };

/** A shin that lies on the floor behind a knee at `x`. */
export const kneelingLeg = (x = 0, height = 0): Limb => foot(x - 41.8, height + 3, 9, 165);
/** The same with the foot lifted, which tells a push-up from the knees apart from one on the toes. */
export const FEET_LIFTED = foot(-32, 26, 9, 205);
export const KNEES: Vec = [0, 6.2, 0];
export const KNEELING: Pose = { at: [0, 49.2, 0], arms: HANGING, legs: kneelingLeg() };
export const ALL_FOURS: Pose = { ...KNEELING, lean: 74, arms: grip(50, 4) };

const ARMS_ON_FLOOR = grip(8, 4, 27, [1, 0, 1]);
export const ON_BACK: Pose = { at: [0, 11.4, 0], lean: -90, arms: ARMS_ON_FLOOR, legs: foot(50) };
export const ON_BENCH: Pose = { ...ON_BACK, at: [0, 54, 0], legs: foot(46, 0, 20) };
export const ON_INCLINE: Pose = { ...SEATED, lean: -58, legs: foot(48, 0, 18) };
/** A straight leg with its toes pointed. */
export const pointed = (raiseDeg: number, bendDeg = 3): Limb => ({
  ...free(raiseDeg, bendDeg, 1),
  pointDeg: 60,
});
export const FACE_DOWN: Pose = { at: [0, 11.6, 0], lean: 90, nod: -28, arms: HANGING, legs: pointed(1) };

/** The feet of a push-up, on a surface at `height`. */
export const plankFeet = (height = 0, out = 9): Limb => foot(0, height + 11.5, out, 80);

/**
 * A body that is straight from a pivot `length` below the hips, and leans until its shoulders are `reachCm`
 * from a hand. Push-ups, planks and rows under a bar all come from this.
 */
export function leaning(
  pivot: Vec,
  hand: Limb,
  reachCm: number,
  length = LEG,
): Pick<Pose, 'at' | 'pivot' | 'lean' | 'arms'> {
  const [ahead, above] = [hand.at[0] - pivot[0], hand.at[1] - pivot[1]];
  const [gap, body] = [Math.hypot(ahead, above), length + TRUNK];
  const opening = Math.acos((gap ** 2 + body ** 2 - reachCm ** 2) / (2 * gap * body));
  const lean = ((Math.atan2(ahead, above) - opening) * 180) / Math.PI;
  return { at: [pivot[0], pivot[1], 0], pivot: -length, lean, arms: hand };
}

/** How far the shoulders can be from a hand, seen from the side, when it is set `out` from the middle. */
export const armsLength = (hand: Limb): number => Math.sqrt(ARM ** 2 - (hand.at[2] - 18) ** 2);

/** Straight from the feet, first at arm's length from the hands and then `closeCm` from them. */
export function toAndFrom(feet: Limb, hand: Limb, closeCm: number): Pose[] {
  return [armsLength(hand), closeCm].map((reachCm) => ({ ...leaning(feet.at, hand, reachCm), legs: feet }));
}

/** The same poses with the arms doing something else. */
export function withArms(poses: readonly Pose[], arms: Pose['arms']): Pose[] {
  return poses.map((pose) => ({ ...pose, arms }));
}

/** The same poses with the arms hanging straight down, however far the body leans. */
export function armsHanging(poses: readonly Pose[], aheadDeg = 0, outDeg = 8): Pose[] {
  return poses.map((pose) => ({ ...pose, arms: free((pose.lean ?? 0) + aheadDeg, 4, outDeg) }));
}

/** A body that stays as it is while its arms go through their positions. */
export function armWork(base: Pose, ...positions: Pose['arms'][]): Pose[] {
  return positions.map((arms) => ({ ...base, arms }));
}

export function legWork(base: Pose, ...positions: Pose['legs'][]): Pose[] {
  return positions.map((legs) => ({ ...base, legs }));
}

/** The right arm alone does the work of these poses. */
export function oneArmed(poses: readonly Pose[], other: Limb = ON_HIPS): Pose[] {
  return poses.map((pose) => ({ ...pose, arms: ['kind' in pose.arms ? pose.arms : pose.arms[0], other] }));
}
