import {
  ANGLED,
  figure,
  FRONT,
  LIFT_FIRST,
  lowering,
  moving,
  TIMED_HOLD,
  type Figure,
  type Figures,
} from '../figure';
import { pad, seatWithBack, sideRails, trunkPad } from '../kit/benches';
import { dumbbells, oneDumbbell } from '../kit/handWeights';
import { anchoredBand, cable, rope } from '../kit/lines';
import { levers, roller, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, free, grip, held, type Pose } from '../pose';
import {
  armWork,
  KNEELING,
  legWork,
  ON_BACK,
  ON_CHEST,
  ON_HIPS,
  pointed,
  SEATED,
  STANDING,
  withArms,
} from '../stances';

const CURLED: Partial<Pose> = { lean: -84, curl: 34, nod: 14 };
const CRUNCH = moving({ ...ON_BACK, arms: ON_CHEST }, {}, CURLED);
const BESIDE_HEAD = held(13, 17, 11);
const KNEELING_CRUNCH = moving(
  { ...KNEELING, at: [-6, 48.8, 0], arms: BESIDE_HEAD },
  { lean: 22 },
  { lean: 48, curl: 52, nod: 10 },
);
const ON_DECLINE: Pose = { at: [0, 62, 0], lean: -110, arms: ON_CHEST, legs: free(8, 88, 2) };
const PROPPED: Pose = { at: [0, 108, 0], arms: free(0, 90, 8), legs: free(4, 8, 1) };
const CAPTAINS_CHAIR = [trunkPad(-1), sideRails(-14, 32, 123, 24)];

const onForearm = (handZ: number): Pose['arms'] => [grip(31, 4.4, handZ, [-7, -1, 7]), ON_HIPS];
const SIDE_PLANK = figure(
  moving(
    { at: [0, 19, 79.4], tilt: 52, arms: onForearm(134), legs: [foot(0, 0, 2), foot(0, 15, 2)] },
    {},
    { at: [0, 37, 81.4], tilt: 74 },
  ),
  [],
  { view: FRONT },
);
const FROM_KNEES = figure(
  moving(
    { at: [0, 19, 76], tilt: 52, arms: onForearm(129), legs: [free(0, 90, -31), free(0, 90, 29)] },
    {},
    { at: [0, 31.5, 77], tilt: 67.5, legs: [free(0, 90, -5), free(0, 90, 0)] },
  ),
  [],
  { view: { roundDeg: 116, upDeg: 14 } },
);

const SQUARE: Pose = { ...STANDING, at: [-3, 89, 0], lean: 4, legs: foot(0, 0, 20) };
const PALLOF = armWork(SQUARE, held(20, -14, 4), held(57, -8, 4));
const SIDE_ON: Partial<Figure> = {
  view: { roundDeg: 48, upDeg: 10 },
  tempo: { ...LIFT_FIRST, holdSec: 1.2 },
};
const LEANING_BACK: Pose = {
  at: [0, 11.4, 0],
  lean: -38,
  curl: 10,
  arms: held(34, -20, 4),
  legs: foot(64, 0, 10, -30),
};

export const CRUNCHES: Figures = {
  crunch: figure(CRUNCH),
  dumbbell_crunch: figure(withArms(CRUNCH, held(19, -10, 12, [0, -0.5, 1])), [oneDumbbell('right')], {
    view: ANGLED,
  }),
  sit_up: figure(moving(CRUNCH[0]!, {}, CURLED, { lean: -16, curl: 22, nod: 5 })),
  decline_crunch: figure(moving(ON_DECLINE, {}, { lean: -98, curl: 40, nod: 14 }), [
    trunkPad(-1),
    pad([22, 58, 0], 20, -26),
    roller(62, 54),
  ]),
  reverse_crunch: figure(
    moving(
      { ...ON_BACK, legs: free(90, 95, 1) },
      {},
      { at: [-4, 26, 0], lean: -130, curl: 40, legs: free(100, 105, 1) },
    ),
  ),
  lying_leg_raise: lowering(legWork(ON_BACK, pointed(88), pointed(12)), [], { knownByStart: true }),
  v_up: figure(
    moving(
      ON_BACK,
      { arms: free(176), legs: pointed(0) },
      { lean: -46, curl: 16, arms: free(100), legs: pointed(100) },
    ),
  ),
  cable_crunch: figure(KNEELING_CRUNCH, [cable([84, 186, 0]), rope]),
  band_kneeling_crunch: figure(KNEELING_CRUNCH, [anchoredBand([96, 180, 0])]),
  machine_crunch: figure(
    moving({ ...SEATED, arms: held(20, -2, 14) }, { lean: -6 }, { lean: 14, curl: 42 }),
    [stack(-50), seatWithBack, levers([0, 66, 22], 'chest', RIGHT)],
  ),
  captains_chair_knee_raise: figure(legWork(PROPPED, PROPPED.legs, free(102, 102, 1)), CAPTAINS_CHAIR),
  captains_chair_leg_raise: figure(legWork(PROPPED, PROPPED.legs, free(90, 4, 1)), CAPTAINS_CHAIR),
  pallof_press: figure(PALLOF, [cable([26, 126, 92])], SIDE_ON),
  band_pallof_press: figure(PALLOF, [anchoredBand([26, 126, 104], 'hands', RIGHT)], SIDE_ON),
  cable_woodchop: figure(
    moving(
      SQUARE,
      { twist: -50, arms: held(44, 32, 4) },
      { arms: held(54, -10, 4) },
      { at: [-12, 82, 0], lean: 20, twist: 50, arms: held(40, -38, 4) },
    ),
    [cable([20, 190, -82])],
    { view: FRONT },
  ),
  dumbbell_side_bend: lowering(
    moving(
      STANDING,
      { arms: [free(0, 4, 8), ON_HIPS] },
      { tilt: 6, bend: 26, at: [0, 90.6, -3], arms: [free(0, 4, 34), ON_HIPS] },
    ),
    [dumbbells('front', RIGHT)],
    { view: { roundDeg: 64, upDeg: 6 } },
  ),
  side_plank_lift: SIDE_PLANK,
  side_plank: { ...SIDE_PLANK, tempo: TIMED_HOLD },
  kneeling_side_plank_lift: FROM_KNEES,
  kneeling_side_plank: { ...FROM_KNEES, tempo: TIMED_HOLD },
  russian_twist: figure(moving(LEANING_BACK, { twist: -55 }, { twist: 55 }), [], {
    view: { roundDeg: 50, upDeg: 16 },
    tempo: { outSec: 1.2, holdSec: 0.4, backSec: 1.2 },
  }),
};
