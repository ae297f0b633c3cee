import type { Muscle } from '../model/vocabulary';
import type { PlacedLimb } from './limb';
import { glutePatch, limbPatches, trunkPatches } from './muscles';
import { ballOf, wristOf, type Skeleton } from './skeleton';
import { piece, rod, type Ball, type Piece } from './solids';
import { add, between, offset, scale, type Axes, type Vec } from './vector';

/** A dark rim sets a limb off from whatever it passes in front of. */
const EDGE = 1.1;

function arm(limb: PlacedLimb, hand: Vec, worked: readonly Muscle[], far: boolean): Piece {
  const { root, joint } = limb;
  const [skin, muscle] = far ? (['farLimb', 'farMuscle'] as const) : (['limb', 'muscle'] as const);
  return piece(
    between(joint, between(root, hand)),
    rod('edge', between(root, joint, 0.2), joint, 5.8, 4.3 + EDGE),
    rod('edge', joint, hand, 4.3 + EDGE, 3.4 + EDGE),
    rod(skin, root, joint, 6, 4.3),
    rod(skin, joint, wristOf(limb), 4.4, 2.9),
    rod(skin, wristOf(limb), hand, 2.9, 4),
    ...limbPatches(worked, 'upperArm', limb, muscle),
    ...limbPatches(worked, 'forearm', limb, muscle),
  );
}

function leg(limb: PlacedLimb, body: Skeleton, worked: readonly Muscle[], far: boolean): Piece {
  const { root, joint, end, sole } = limb;
  const [skin, muscle] = far ? (['farLimb', 'farMuscle'] as const) : (['leg', 'muscle'] as const);
  const calf = between(joint, end, 0.3);
  const shoe: Ball[] = [
    [end, 3.7],
    [offset(end, sole, [-2.5, -3.5, 0]), 3.5],
    [ballOf(limb), 3],
  ];
  return piece(
    between(root, joint, 0.3),
    rod('edge', between(root, joint, 0.4), joint, 7.6, 5.8 + EDGE),
    rod('edge', joint, end, 5.8 + EDGE, 3.6 + EDGE),
    rod(skin, root, joint, 8.8, 5.8),
    rod(skin, joint, calf, 5.8, 5.9),
    rod(skin, calf, end, 5.9, 3.4),
    { ink: skin, balls: shoe },
    ...(worked.includes('glutes') && !far ? [glutePatch(body, limb.side)] : []),
    ...limbPatches(worked, 'thigh', limb, muscle),
    ...limbPatches(worked, 'shin', limb, muscle),
  );
}

function trunk(body: Skeleton, worked: readonly Muscle[]): Piece {
  const { hips, waist, collar, head, pelvis, chest, face, arms } = body;
  const across = (centre: Vec, axes: Axes, half: number, radius: number): Ball[] =>
    [half, -half].map((out) => [add(centre, axes.right, out), radius]);
  const middle = across(waist, pelvis, 4, 9.6);
  const shoulders = arms.map(({ root }): Ball => [between(root, collar, 0.1), 5.8]);
  const ribs = across(add(collar, chest.up, -9), chest, 6, 11.6);
  const cheeks: Ball[] = [
    [offset(head, face, [1.4, -0.8, 0]), 9.2],
    [offset(head, face, [4.2, -7, 0]), 4.8],
  ];
  return piece(
    between(hips, collar),
    // The sides of the hips show from in front, where the buttocks can't.
    ...(worked.includes('glutes')
      ? [1, -1].map((side) =>
          rod(
            'muscle',
            offset(hips, pelvis, [-2, 4, 12 * side]),
            offset(hips, pelvis, [-2, -3, 14 * side]),
            6.6,
          ),
        )
      : []),
    { ink: 'trunk', balls: [...across(add(hips, pelvis.up, 1), pelvis, 6, 10.8), ...middle] },
    { ink: 'trunk', balls: [...middle, ...ribs, ...shoulders, [add(collar, chest.up, 3), 6]] },
    rod('trunk', collar, head, 4.6),
    ...trunkPatches(worked, body),
    // The cheeks go under the hair too, so that the chin shows from behind.
    { ink: 'limb', balls: cheeks },
    { ink: 'hair', balls: [[offset(head, face, [-0.8, 1, 0]), 10.6]] },
    { ink: 'limb', balls: cheeks, facing: scale(face.front, 0.72) },
    {
      ...rod('limb', offset(head, face, [9, 0, 0]), offset(head, face, [11, -3, 0]), 1.2, 1.5),
      facing: face.front,
    },
  );
}

/** The figure's flesh, with the worked muscles marked. Seen from the side, its left limbs are dimmer. */
export function bodyPieces(body: Skeleton, worked: readonly Muscle[], sideOn: boolean): Piece[] {
  const far = (limb: PlacedLimb): boolean => sideOn && limb.side < 0;
  return [
    trunk(body, worked),
    ...body.legs.map((limb) => leg(limb, body, worked, far(limb))),
    ...body.arms.map((limb, index) => arm(limb, body.hands[index]!, worked, far(limb))),
  ];
}
