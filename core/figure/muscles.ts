import type { Muscle } from '../model/vocabulary';
import { onSide, type PlacedLimb } from './limb';
import type { Skeleton } from './skeleton';
import { rod, type Ink, type Solid } from './solids';
import { add, between, minus, offset, scale, squareTo, unit, type Vec } from './vector';

export type Bone = 'upperArm' | 'forearm' | 'thigh' | 'shin';

/** From and to are shares of the bone. `lift` is centimetres towards the side that the elbow or knee points to. */
type LimbPatch = readonly [
  bone: Bone,
  from: number,
  to: number,
  lift: number,
  radius: number,
  endRadius: number,
];

const ON_LIMBS: Partial<Record<Muscle, LimbPatch>> = {
  shoulders: ['upperArm', 0, 0.24, 0, 5.9, 4.2],
  biceps: ['upperArm', 0.34, 0.76, -1.5, 3.8, 3.1],
  triceps: ['upperArm', 0.3, 0.78, 1.5, 3.8, 3],
  forearms: ['forearm', 0.14, 0.6, 0, 3.8, 2.6],
  quads: ['thigh', 0.26, 0.82, 2, 5.8, 4.2],
  hamstrings: ['thigh', 0.3, 0.82, -2.4, 5.2, 3.7],
  inner_thighs: ['thigh', 0.2, 0.66, 0, 5, 3.4],
  calves: ['shin', 0.24, 0.62, -1.3, 4.8, 3],
};

/** Points are to the front, up and out from the hips or the collar. */
type TrunkPatch = readonly [origin: 'hips' | 'collar', from: Vec, to: Vec, radius: number, facing: Vec];

const ON_TRUNK: Partial<Record<Muscle, TrunkPatch>> = {
  chest: ['collar', [6, -9, 6], [5, -8, 9], 6.4, [1, 0, 0.3]],
  upper_back: ['collar', [-4, 2, 5], [-6.5, -12, 6], 5, [-1, 0.3, 0.3]],
  lats: ['collar', [-5.5, -12, 10], [-4, -25, 6], 5.2, [-1, 0, 0.8]],
  lower_back: ['hips', [-5.6, 10, 3.5], [-5.4, 23, 3.5], 3.9, [-1, 0, 0.3]],
  abs: ['hips', [6, 9, 1.5], [6, 26, 2], 3.9, [1, 0, 0.3]],
  obliques: ['hips', [0, 14, 10], [0, 25, 10.4], 3.5, [0.3, 0, 1]],
};

export function limbPatches(worked: readonly Muscle[], bone: Bone, limb: PlacedLimb, ink: Ink): Solid[] {
  const [top, bottom] =
    bone === 'upperArm' || bone === 'thigh' ? [limb.root, limb.joint] : [limb.joint, limb.end];
  const outer = squareTo(unit(minus(bottom, top)), limb.apex);
  return worked.flatMap((muscle) => {
    const patch = ON_LIMBS[muscle];
    if (patch?.[0] !== bone) return [];
    const [, from, to, lift, radius, endRadius] = patch;
    const at = (share: number): Vec => add(between(top, bottom, share), outer, lift);
    const solid = rod(ink, at(from), at(to), radius, endRadius);
    return [lift === 0 ? solid : { ...solid, facing: scale(outer, 0.56 * Math.sign(lift)) }];
  });
}

/** It is painted with the leg, whose thigh would otherwise cover it. */
export function glutePatch({ hips, pelvis }: Skeleton, side: number): Solid {
  const at = (point: Vec): Vec => offset(hips, pelvis, onSide(point, side));
  return {
    ...rod('muscle', at([-3.6, 2.5, 8]), at([-3.8, -1, 8.5]), 7.2),
    facing: scale(pelvis.front, -0.6),
  };
}

export function trunkPatches(worked: readonly Muscle[], body: Skeleton): Solid[] {
  return worked.flatMap((muscle) => {
    const patch = ON_TRUNK[muscle];
    if (!patch) return [];
    const [origin, from, to, radius, facing] = patch;
    const axes = origin === 'hips' ? body.pelvis : body.chest;
    return [1, -1].map((side) => {
      const at = (point: Vec): Vec => offset(body[origin], axes, onSide(point, side));
      return {
        ...rod('muscle', at(from), at(to), radius),
        facing: unit(offset([0, 0, 0], axes, onSide(facing, side))),
      };
    });
  });
}
