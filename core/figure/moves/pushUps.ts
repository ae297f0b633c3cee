import { ANGLED, lowering, moving, type Figure, type Figures } from '../figure';
import { bench, BENCH_TOP, kneePad, sideRails } from '../kit/benches';
import { chair, CHAIR_TOP, sofa, table, TABLE_TOP, wall, worktop, WORKTOP } from '../kit/home';
import { band, bandAcross } from '../kit/lines';
import { stack } from '../kit/machines';
import { BONES, foot, free, grip, LEG, toes, type Limb, type Pose } from '../pose';
import {
  armsLength,
  FEET_LIFTED,
  kneelingLeg,
  KNEES,
  leaning,
  plankFeet,
  pointed,
  toAndFrom,
} from '../stances';
import type { Vec } from '../vector';

const FLARED: Vec = [-0.4, 0, 0.7];
const TUCKED: Vec = [0, 0, 0.05];
const pushUp = (out: number, pull: Vec, closeCm = 20): Pose[] =>
  toAndFrom(plankFeet(), grip(124, 4, out, pull), closeCm);
const PUSH_UP = pushUp(28, FLARED);
const onWorktop = (out: number, pull: Vec): Pose[] =>
  toAndFrom(foot(0, 5, 9, 24), grip(104, WORKTOP + 4, out, pull), 24);
const KNEE_HANDS = grip(80, 4, 27, FLARED);
const FROM_KNEES = [armsLength(KNEE_HANDS), 22].map((reachCm) => ({
  ...leaning(KNEES, KNEE_HANDS, reachCm, BONES.thigh),
  nod: -10,
  legs: FEET_LIFTED,
}));
const HANDS_SHOWN: Partial<Figure> = { view: { roundDeg: 44, upDeg: 10 }, knownByStart: true };
const FROM_TOP: Partial<Figure> = { knownByStart: true };
const ARCHER: Pose = {
  at: [0, 18.5, 0],
  pivot: -LEG,
  lean: 78,
  nod: -15,
  arms: grip(131, 4, 56, [-1, 0, 0.5]),
  legs: plankFeet(),
};

/** Hips high, with the head going down ahead of the hands. Each pose is the hips' place and the lean. */
function pike(legs: Limb, hand: Limb, ...stages: (readonly [x: number, y: number, lean: number])[]): Pose[] {
  return stages.map(([x, y, lean]) => ({ at: [x, y, 0], lean, arms: hand, legs }));
}

const DIP_BARS = sideRails(-26, 34, 112);
const dip = (legs: Limb): Pose[] =>
  moving({ at: [0, 125, 0], lean: 4, arms: grip(4, 116, 26), legs }, {}, { at: [-12, 98, 0], lean: 28 });

export const PUSH_UPS: Figures = {
  push_up: lowering(PUSH_UP, [], FROM_TOP),
  band_push_up: lowering(PUSH_UP, [band('back'), bandAcross('back')], FROM_TOP),
  wall_push_up: lowering(toAndFrom(foot(0), grip(76, 128, 26, FLARED), 30), [wall(80)]),
  incline_push_up: lowering(onWorktop(28, FLARED), [worktop(100)], FROM_TOP),
  knee_push_up: lowering(FROM_KNEES, [], FROM_TOP),
  decline_push_up: lowering(
    toAndFrom(plankFeet(CHAIR_TOP), grip(128, 4, 28, FLARED), 26).map((pose) => ({ ...pose, nod: -25 })),
    [chair(12)],
    FROM_TOP,
  ),
  archer_push_up: lowering(moving(ARCHER, {}, { lean: 87.5, tilt: 7.5 }), [], {
    view: { roundDeg: 76, upDeg: 10 },
    alternates: true,
  }),
  close_grip_incline_push_up: lowering(onWorktop(14, TUCKED), [worktop(100)], { ...FROM_TOP, view: ANGLED }),
  close_grip_push_up: lowering(pushUp(17, TUCKED, 22), [], HANDS_SHOWN),
  diamond_push_up: lowering(pushUp(4, [0, 0, 0.4], 22), [], HANDS_SHOWN),
  incline_pike_push_up: lowering(
    pike(foot(0), grip(100, TABLE_TOP + 4, 26, FLARED), [-6, 91, 92], [18, 89.5, 82]),
    [table(94)],
  ),
  kneeling_pike_push_up: lowering(
    pike(kneelingLeg(0, 42), grip(52, 4, 26, FLARED), [3, 91, 131], [28, 80.8, 140]),
    [sofa(6)],
    FROM_TOP,
  ),
  pike_push_up: lowering(
    pike(toes(10, 45), grip(112, 4, 26, FLARED), [43, 87.5, 133], [64, 74, 128]),
    [],
    FROM_TOP,
  ),
  feet_raised_pike_push_up: lowering(
    pike(toes(0, 85, CHAIR_TOP), grip(94, 4, 26, FLARED), [73, 108, 164], [84, 84, 152]),
    [chair(12)],
    FROM_TOP,
  ),
  dip: lowering(dip(free(8, 70, 1)), [DIP_BARS]),
  assisted_dip: lowering(
    dip(free(0)).map((pose) => ({ ...pose, legs: pointed(pose.lean! + 4, 94) })),
    [stack(66, 'knee', 190, -10), DIP_BARS, kneePad],
  ),
  bench_dip: lowering(
    moving(
      { at: [18, 54, 0], lean: -8, arms: grip(-2, BENCH_TOP + 4, 21), legs: foot(76) },
      {},
      { at: [17, 27, 0], lean: 0 },
    ),
    [bench(-34, 2, 44)],
  ),
};
