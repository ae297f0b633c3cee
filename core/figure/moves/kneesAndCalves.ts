import { ANGLED, figure, type Figures } from '../figure';
import { barbell } from '../kit/barbells';
import { pad, seat, seatWithBack } from '../kit/benches';
import { dumbbells, oneDumbbell } from '../kit/handWeights';
import { chair, step, wall } from '../kit/home';
import { anchoredBand, band, cable } from '../kit/lines';
import { ankleRoller, kneeLoad, levers, roller, smithRails, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { BALL, foot, free, grip, held, LEG, toes, type Limb, type Pose } from '../pose';
import { BAR_ON_BACK, FACE_DOWN, HANGING, legWork, pointed, SEATED, STANDING } from '../stances';
import { offset, scale, tip, WORLD } from '../vector';

const HIGH_SEAT: Pose = { at: [0, 66, 0], lean: -10, arms: grip(4, 58, 26), legs: free(80, 95, 1) };
const [BENT, STRAIGHT] = [free(80, 100, 1), free(80, 5, 1)];
const LEG_MACHINE = [stack(-48, 'ankle'), seatWithBack];
const ON_PAD: Pose = { ...FACE_DOWN, at: [0, 70, 0], nod: -10, arms: grip(72, 44, 20) };
const FLOOR_CURL = legWork(
  { ...FACE_DOWN, arms: grip(78, 4, 8, [-1, 0, 3]) },
  pointed(2, 18),
  free(2, 95, -2),
);
const HOLDING_ON: Pose = { ...STANDING, lean: 8, arms: grip(48, 122, 14) };
const STANDING_CURL = legWork(
  HOLDING_ON,
  [{ ...free(12, 24, 1), pointDeg: -12 }, foot(0)],
  [free(10, 110, 1), foot(0)],
);

/** Heels down and then up, with the balls of the feet at `height`. */
function calfRaise(height: number, arms: Pose['arms'], other?: Limb): Pose[] {
  const at = (pointDeg: number): Pose => {
    const leg = toes(15, pointDeg, height, 11);
    const [x, y] = offset(leg.at, tip(WORLD, pointDeg), scale(BALL, -1));
    return { at: [x, y + LEG - 0.1, 0], arms, legs: [leg, other ?? leg] };
  };
  return [at(height > 0 ? -20 : 0), at(44)];
}

const TUCKED = free(6, 75);
const ON_STEP = [wall(56), step(11, 16)];
const RAIL = grip(52, 140);

export const KNEES_AND_CALVES: Figures = {
  leg_extension: figure(legWork(HIGH_SEAT, BENT, STRAIGHT), [...LEG_MACHINE, ankleRoller(1)]),
  band_leg_extension: figure(
    legWork(
      { ...SEATED, arms: grip(4, 48, 22) },
      [{ ...free(87, 92, 1), pointDeg: -6 }, foot(44)],
      [free(87, 5, 1), foot(44)],
    ),
    [chair(26), band([-14, 8, 16], 'ankle', RIGHT)],
  ),
  seated_leg_curl: figure(
    legWork(HIGH_SEAT, STRAIGHT, BENT),
    [...LEG_MACHINE, ankleRoller(-1), roller(33, 79)],
    { knownByStart: true },
  ),
  lying_leg_curl: figure(legWork(ON_PAD, free(6, 8, 1), free(6, 115, 1)), [
    stack(98, 'ankle', 110),
    pad([8, 55, 0], 50),
    ankleRoller(-1),
  ]),
  standing_leg_curl: figure(STANDING_CURL, [
    stack(62, 'ankle', 150, 0),
    pad([17, 72, 0], 14, 90),
    ankleRoller(-1, RIGHT),
  ]),
  cable_leg_curl: figure(STANDING_CURL, [cable([45, 12, 0], { to: 'ankle' })]),
  band_leg_curl: figure(FLOOR_CURL, [anchoredBand([-135, 14, 0], 'ankle')]),
  dumbbell_leg_curl: figure(FLOOR_CURL, [oneDumbbell('front', 'ankles', [0, -3, 10])]),
  machine_calf_raise: figure(calfRaise(14, held(22, 6, 22)), [
    stack(66, 'ankle', 190, 0),
    step(11, 14),
    levers([62, 165, 12], 'shoulder'),
  ]),
  seated_calf_raise: figure(
    legWork({ ...SEATED, at: [0, 60, 0], arms: grip(40, 80, 12) }, toes(58, -18, 10), toes(58, 42, 10)),
    [seat, step(54, 10), kneeLoad],
  ),
  dumbbell_calf_raise: figure(calfRaise(0, HANGING), [dumbbells()]),
  single_leg_dumbbell_calf_raise: figure(calfRaise(0, [HANGING, grip(52, 132)], TUCKED), [
    wall(56),
    dumbbells('thumbs', RIGHT),
  ]),
  calf_raise: figure(calfRaise(16, RAIL), ON_STEP),
  single_leg_calf_raise: figure(calfRaise(16, RAIL, TUCKED), ON_STEP),
  barbell_calf_raise: figure(calfRaise(0, BAR_ON_BACK), [barbell()], { view: ANGLED }),
  smith_machine_calf_raise: figure(calfRaise(0, BAR_ON_BACK), [smithRails(205), barbell()], { view: ANGLED }),
};
