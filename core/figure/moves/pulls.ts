import {
  ANGLED,
  BEHIND,
  CORNER,
  figure,
  LIFT_AND_HOLD,
  lowering,
  moving,
  TIMED_HOLD,
  type Figure,
  type Figures,
} from '../figure';
import { handBar } from '../kit/barbells';
import { highBar, kneePad, seat, seatWithBack } from '../kit/benches';
import { oneDumbbell } from '../kit/handWeights';
import { chair, CHAIR_TOP, towel } from '../kit/home';
import { anchoredBand, cable, ONE_HANDLE, towelAcross } from '../kit/lines';
import { levers, roller, stack } from '../kit/machines';
import { BOTH, RIGHT } from '../kit/spots';
import { free, grip, held, toes, TRUNK, type Pose } from '../pose';
import {
  armsLength,
  armWork,
  FACE_DOWN,
  KNEELING,
  legWork,
  ON_BACK,
  oneArmed,
  pointed,
  SEATED,
  STANDING,
} from '../stances';
import type { Vec } from '../vector';

const BAR_Y = 208;
const BAR = highBar(8, BAR_Y);
const FEET_UP = free(8, 65, 1);
const WIDE_ELBOWS: Vec = [0, -1.5, 1.5];

/** From a full hang to chin over the bar. */
function pullUp(out: number, pull: Vec, legs: Pose['legs'] = FEET_UP, top: Partial<Pose> = {}): Pose[] {
  const hand = grip(8, BAR_Y, out, pull);
  const hang: Pose = { at: [4, BAR_Y - TRUNK - armsLength(hand) + 0.3, 0], arms: hand, legs };
  return moving(hang, {}, { at: [0, BAR_Y - 56, 0], lean: -10, ...top });
}

const chinUp = (legs?: Pose['legs']): Pose[] => pullUp(16, [0.5, -0.3, 0.1], legs);
const wide = (legs?: Pose['legs']): Pose[] => pullUp(32, WIDE_ELBOWS, legs);
const HANG = wide()[0]!;
const legRaise = (raiseDeg: number, bendDeg: number): Pose[] =>
  legWork(
    { ...chinUp()[0]!, arms: grip(8, BAR_Y, 20, [0, 0, 1]) },
    free(6, 20, 1),
    free(raiseDeg, bendDeg, 1),
  );
const FROM_BEHIND: Partial<Figure> = { view: BEHIND };
const FROM_SIDE: Partial<Figure> = { view: ANGLED };
const ON_CHAIR = toes(44, 12, CHAIR_TOP);
const LOW_BAR = [highBar(8, 190), chair(24, 1)];
const footAssisted = (legs: Pose['legs']): Pose[] =>
  moving({ at: [2, 82, 0], arms: grip(8, 190, 28, WIDE_ELBOWS), legs }, {}, { at: [2, 132, 0], lean: -10 });
const ASSISTING = [stack(66, 'knee', 215, -10), BAR, kneePad];
const ON_PAD = pointed(-2, 88);

const pulldown = (base: Pose, out: number, pull: Vec): Pose[] =>
  moving(base, { lean: -4, arms: held(14, 55, out, pull) }, { lean: -14, arms: held(16, -2, out, pull) });
const TOWER = { towerX: 78 };
const THIGH_PADS = [seat, roller(30, 67)];
const OVERHEAD_PULLEY: Vec = [14, 196, 0];
const UNDER_ANCHOR = moving(
  KNEELING,
  { lean: 8, arms: held(36, 46, 18) },
  { lean: 2, arms: held(16, -8, 24) },
);
const SWEEP = armWork({ ...STANDING, at: [-12, 89, 0], lean: 24 }, free(138, 6, 0), free(26, 6, 0));
const ON_FLOOR: Partial<Figure> = { view: { roundDeg: 50, upDeg: 34 } };
const PALMS = grip(107, 4, 26, [-0.6, 0, 2]);

export const PULLS: Figures = {
  chin_up: figure(chinUp(), [BAR], FROM_SIDE),
  negative_chin_up: figure(chinUp().reverse(), [BAR, chair(-50)], {
    ...FROM_SIDE,
    knownByStart: true,
    travels: true,
    tempo: { outSec: 3, holdSec: 0.6, backSec: 0 },
  }),
  pull_up: figure(wide(), [BAR], FROM_BEHIND),
  wide_grip_pull_up: figure(pullUp(46, WIDE_ELBOWS), [BAR], FROM_BEHIND),
  chest_to_bar_pull_up: figure(
    pullUp(32, [-1, -1.5, 1], FEET_UP, { at: [12, BAR_Y - 42, 0], lean: -22 }),
    [BAR],
    FROM_SIDE,
  ),
  foot_assisted_pull_up: figure(footAssisted(ON_CHAIR), LOW_BAR, FROM_SIDE),
  one_foot_assisted_pull_up: figure(footAssisted([ON_CHAIR, free(4, 80, 1)]), LOW_BAR, FROM_SIDE),
  assisted_pull_up: figure(wide(ON_PAD), ASSISTING, { view: { roundDeg: -52, upDeg: 7 } }),
  assisted_chin_up: figure(chinUp(ON_PAD), ASSISTING),
  scapular_pull_up: figure(
    moving(HANG, { at: [4, HANG.at[1] - 8, 0], shrug: 8 }, { at: [4, HANG.at[1] + 2, 0], shrug: -2 }),
    [BAR],
    { ...FROM_BEHIND, tempo: LIFT_AND_HOLD },
  ),
  dead_hang: figure(legWork(HANG, free(2, 30, 1), FEET_UP), [BAR], { view: CORNER, tempo: TIMED_HOLD }),
  hanging_knee_raise: figure(legRaise(105, 105), [BAR], FROM_SIDE),
  hanging_leg_raise: figure(legRaise(92, 4), [BAR], { view: { roundDeg: 26, upDeg: 7 } }),
  lat_pulldown: figure(
    pulldown(SEATED, 36, WIDE_ELBOWS),
    [cable(OVERHEAD_PULLEY, TOWER), ...THIGH_PADS, handBar(54)],
    { view: { roundDeg: -48, upDeg: 7 } },
  ),
  close_grip_pulldown: figure(
    pulldown(SEATED, 6, [0, -0.3, 0.3]),
    [cable(OVERHEAD_PULLEY, TOWER), ...THIGH_PADS, handBar(22)],
    { view: { roundDeg: 26, upDeg: 7 } },
  ),
  one_arm_cable_pulldown: figure(
    oneArmed(pulldown(SEATED, 22, [0, -0.3, 0.3]), grip(24, 72, 16)),
    [cable(OVERHEAD_PULLEY, { ...TOWER, ...ONE_HANDLE }), ...THIGH_PADS],
    { view: { roundDeg: 28, upDeg: 7 } },
  ),
  machine_pulldown: figure(
    pulldown(SEATED, 30, WIDE_ELBOWS),
    [stack(84, 'hand', 170), ...THIGH_PADS, levers([80, 156, 20])],
    { view: { roundDeg: -24, upDeg: 7 } },
  ),
  band_pulldown: figure(UNDER_ANCHOR, [anchoredBand([80, 186, 0])]),
  one_arm_band_pulldown: figure(
    oneArmed(UNDER_ANCHOR),
    [anchoredBand([80, 186, 0], 'hand', RIGHT)],
    FROM_SIDE,
  ),
  dumbbell_pullover: lowering(armWork(ON_BACK, free(90, 10, -13), free(152, 12, -13)), [
    oneDumbbell('forearm'),
  ]),
  machine_pullover: figure(
    armWork({ ...SEATED, lean: -10 }, free(160, 60, 2), free(20, 60, 2)),
    [stack(-52, 'hand', 160), seatWithBack, levers([-9, 103, 27], 'elbow'), handBar(24)],
    { knownByStart: true },
  ),
  prone_towel_pulldown: figure(
    armWork({ ...FACE_DOWN, curl: -14 }, held(0, 57, 32, [0, 0, 2]), held(12, 4, 36, [-1, -3, 2])),
    [towelAcross],
    { view: { roundDeg: 10, upDeg: 48 } },
  ),
  sliding_floor_pulldown: figure(
    moving({ ...FACE_DOWN, arms: PALMS }, {}, { at: [44, 11.6, 0], curl: -24 }),
    [towel('lap', BOTH, 30)],
    ON_FLOOR,
  ),
  straight_arm_cable_pulldown: figure(SWEEP, [cable([92, 190, 0]), handBar(24)], { knownByStart: true }),
  straight_arm_band_pulldown: figure(SWEEP, [anchoredBand([104, 188, 0])], { knownByStart: true }),
};
