import {
  figure,
  LIFT_FIRST,
  lowering,
  moving,
  STEPPING,
  TIMED_HOLD,
  type Figure,
  type Figures,
  type View,
} from '../figure';
import { abWheel, barbell, BIG_PLATE } from '../kit/barbells';
import { dumbbells } from '../kit/handWeights';
import { towel } from '../kit/home';
import { RIGHT } from '../kit/spots';
import { BONES, free, grip, held, LEG, type Limb, type Pose } from '../pose';
import {
  ALL_FOURS,
  armsLength,
  armWork,
  FEET_LIFTED,
  kneelingLeg,
  KNEES,
  leaning,
  ON_BACK,
  plankFeet,
  pointed,
  withArms,
} from '../stances';
import type { Vec } from '../vector';

const HELD: Partial<Figure> = { tempo: TIMED_HOLD };
const IN_TURN: Partial<Figure> = { alternates: true };
const TABLETOP = free(90, 90, 1);
const UP = free(90);
const DEAD_BUG = moving(
  ON_BACK,
  { arms: UP, legs: TABLETOP },
  { arms: [free(168), UP], legs: [TABLETOP, free(12, 6, 1)] },
);

const HAND = grip(124, 4, 19);
const HIGH_PLANK: Pose = { ...leaning(plankFeet().at, HAND, armsLength(HAND)), legs: plankFeet(0, 14) };
const FACING: View = { roundDeg: 40, upDeg: 10 };

/** On the forearms, with the elbows at `elbowX`. The hips lift from the floor into a straight line. */
function forearmPlank(elbowX: number, pivot: Vec, length: number, legs: Limb, restingHipsX: number): Pose[] {
  const plank = {
    ...leaning(pivot, grip(elbowX, 4.6), BONES.upperArm, length),
    arms: grip(elbowX + 31, 4.4, 16, [0, 0, 0.05]),
    legs,
  };
  return [{ ...plank, at: [restingHipsX, 13, 0], pivot: 0, lean: elbowX > 140 ? 73 : 66, nod: 10 }, plank];
}

/** Hands that walk or roll away from under the shoulders, while the body stays straight from the knees. */
function rollout(height: number, out: number): Pose[] {
  const from: Pose = {
    ...ALL_FOURS,
    at: KNEES,
    pivot: -BONES.thigh,
    lean: 48,
    curl: 22,
    arms: grip(62, height, out),
  };
  return [from, { ...from, lean: 70 - height / 3, curl: 4, arms: grip(134 - height / 4, height, out) }];
}

/** The hands take turns to step forward from a high plank. */
const WALKOUT = [
  [124, 4, 124, 4, 0],
  [138, 10, 124, 4, 0],
  [150, 4, 124, 4, 2],
  [150, 4, 146, 10, 3],
  [150, 4, 168, 4, 6],
  [160, 10, 168, 4, 6],
  [168, 4, 168, 4, 6],
].map(([rightX, rightY, leftX, leftY, sink]): Pose => ({
  ...HIGH_PLANK,
  lean: HIGH_PLANK.lean! + sink!,
  arms: [grip(rightX!, rightY!), grip(leftX!, leftY!)],
}));

export const BRACES: Figures = {
  dead_bug: figure(DEAD_BUG, [], IN_TURN),
  dumbbell_dead_bug: figure(withArms(DEAD_BUG, UP), [dumbbells()], IN_TURN),
  bird_dog: figure(
    moving(ALL_FOURS, {}, { arms: [free(168), grip(50, 4)], legs: [kneelingLeg(), pointed(-14)] }),
    [],
    { ...IN_TURN, tempo: { ...LIFT_FIRST, holdSec: 1 } },
  ),
  plank_shoulder_tap: figure(armWork(HIGH_PLANK, HAND, [held(11, -2, -12, [1, -0.5, 0.5]), HAND]), [], {
    ...IN_TURN,
    view: FACING,
    tempo: STEPPING,
  }),
  plank_walkout: figure(WALKOUT, [], { tempo: { outSec: 2.8, holdSec: 0.4, backSec: 2.8 } }),
  dumbbell_plank_drag: figure(
    armWork(
      { ...HIGH_PLANK, lean: HIGH_PLANK.lean! + 6 },
      [grip(118, 10.5, -18), HAND],
      [grip(116, 10.5, 40), HAND],
    ),
    [dumbbells('up', RIGHT)],
    { view: FACING },
  ),
  sliding_rollout: lowering(rollout(4, 14), [towel('hand')]),
  barbell_rollout: lowering(rollout(BIG_PLATE, 20), [barbell(BIG_PLATE)], {
    view: { roundDeg: -26, upDeg: 10 },
  }),
  ab_wheel_rollout: lowering(rollout(11, 11), [abWheel]),
  plank: figure(forearmPlank(134, plankFeet().at, LEG, plankFeet(), 84), [], HELD),
  long_plank: figure(forearmPlank(152, plankFeet().at, LEG, plankFeet(), 84), [], HELD),
  knee_plank: figure(forearmPlank(89, KNEES, BONES.thigh, FEET_LIFTED, 42.4), [], HELD),
  hollow_hold: figure(
    moving(
      ON_BACK,
      { arms: free(176), legs: pointed(-1) },
      { lean: -84, curl: 18, nod: 12, arms: free(168), legs: pointed(24) },
    ),
    [],
    HELD,
  ),
};
