import {
  ANGLED,
  BEHIND,
  CORNER,
  figure,
  FRONT,
  LIFT_AND_HOLD,
  LIFT_FIRST,
  moving,
  type Figure,
  type Figures,
} from '../figure';
import { barbell, handBar, shortBar } from '../kit/barbells';
import { seat, seatWithBack } from '../kit/benches';
import { bottles, dumbbells, hangingPack } from '../kit/handWeights';
import { chair, wall } from '../kit/home';
import { bandUnderFeet, cable, ONE_HANDLE, TWO_HANDLES } from '../kit/lines';
import { levers, smithRails, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, free, held, type Limb, type Pose } from '../pose';
import {
  armWork,
  BAR_ON_COLLAR,
  HANGING,
  KNEELING,
  kneelingLeg,
  oneArmed,
  SEATED,
  STANDING,
} from '../stances';

const BESIDE_EARS = held(6, 14, 42, [0, -2, 1]);
const LOCKED_OUT = held(3, 58.5, 24, [0, 0, 1]);
const PRESS = [BESIDE_EARS, LOCKED_OUT];
/** A bar passes in front of the face on its way up. */
const BAR_PRESS = [BAR_ON_COLLAR, held(15, 30, 27, [0.5, 0, 0.6]), held(1, 58.5, 27, [0, 0, 1])];
const FACING: Partial<Figure> = { view: CORNER };
const SQUARE_ON: Partial<Figure> = { view: FRONT };
const BAND_PRESS = figure(
  armWork(STANDING, held(8, 10, 34, [0, -2, 1]), LOCKED_OUT),
  [bandUnderFeet],
  FACING,
);
const DIPPED: Pose = { ...STANDING, at: [-8, 77, 0], lean: 4, arms: BAR_ON_COLLAR };
const LATERAL = [free(6, 10, 9), free(10, 10, 88)];
const FRONT_RAISE = armWork(STANDING, free(10, 6, 2), free(90, 6, 2));
const HALF_KNEELING: Pose = { ...KNEELING, legs: [kneelingLeg(), foot(44)] };
const shrug = (arms: Limb): Pose[] => moving({ ...STANDING, arms }, { shrug: -2 }, { shrug: 9 });
const SHRUGGING: Partial<Figure> = { view: BEHIND, tempo: { outSec: 0.8, holdSec: 1, backSec: 1.2 } };

export const SHOULDERS: Figures = {
  overhead_press: figure(armWork(STANDING, ...BAR_PRESS), [barbell()], { view: ANGLED }),
  push_press: figure([DIPPED, ...armWork(STANDING, ...BAR_PRESS.slice(1))], [barbell()], {
    view: ANGLED,
    tempo: { outSec: 0.8, holdSec: 0.6, backSec: 1.8 },
  }),
  smith_machine_overhead_press: figure(
    armWork({ ...SEATED, lean: -6 }, held(15, 8, 30, [0.5, -1, 0.5]), held(20, 54, 30, [0, 0, 1])),
    [seatWithBack, smithRails(200), barbell()],
    { view: ANGLED },
  ),
  seated_dumbbell_shoulder_press: figure(armWork(SEATED, ...PRESS), [chair(26), dumbbells('right')], FACING),
  dumbbell_shoulder_press: figure(armWork(STANDING, ...PRESS), [dumbbells('right')], FACING),
  arnold_press: figure(
    armWork(STANDING, held(24, 6, 14), held(10, 24, 42, [0, -2, 1]), LOCKED_OUT),
    [dumbbells('right')],
    { ...FACING, tempo: { ...LIFT_FIRST, outSec: 1.8 } },
  ),
  machine_shoulder_press: figure(
    armWork({ ...SEATED, lean: -6 }, held(14, 10, 32, [0, -1, 0.6]), held(12, 57, 26, [0, 0, 1])),
    [stack(-62, 'hand', 160), seatWithBack, levers([-56, 138, 26])],
    { view: ANGLED },
  ),
  half_kneeling_dumbbell_press: figure(oneArmed(armWork(HALF_KNEELING, held(16, 8, 24), LOCKED_OUT)), [
    dumbbells('thumbs', RIGHT),
  ]),
  cable_shoulder_press: figure(armWork(STANDING, ...PRESS), [cable([0, 14, 62], TWO_HANDLES)], SQUARE_ON),
  band_shoulder_press: BAND_PRESS,
  paused_band_shoulder_press: { ...BAND_PRESS, tempo: { outSec: 1.2, holdSec: 2, backSec: 3 } },
  dumbbell_lateral_raise: figure(armWork(STANDING, ...LATERAL), [dumbbells('front')], {
    view: CORNER,
  }),
  seated_dumbbell_lateral_raise: figure(armWork(SEATED, ...LATERAL), [seat, dumbbells('front')], {
    view: { roundDeg: 62, upDeg: 8 },
  }),
  cable_lateral_raise: figure(
    oneArmed(armWork(STANDING, free(18, 10, -10), LATERAL[1]!)),
    [cable([18, 14, -52], ONE_HANDLE)],
    SQUARE_ON,
  ),
  machine_lateral_raise: figure(
    armWork(SEATED, free(4, 88, 12), free(4, 88, 86)),
    [stack(-36, 'elbow', 150, -70), seatWithBack, levers([-12, 104, 16], 'elbow')],
    { view: { roundDeg: 70, upDeg: 8 } },
  ),
  band_lateral_raise: figure(armWork(STANDING, ...LATERAL), [bandUnderFeet], SQUARE_ON),
  bottle_lateral_raise: figure(armWork(STANDING, ...LATERAL), [bottles], {
    ...SQUARE_ON,
    tempo: LIFT_AND_HOLD,
  }),
  dumbbell_front_raise: figure(FRONT_RAISE, [dumbbells()]),
  cable_front_raise: figure(FRONT_RAISE, [cable([-48, 14, 0]), handBar(24)]),
  barbell_upright_row: figure(
    armWork(STANDING, held(14, -57, 16, [0, 0, 2]), held(16, -15, 16, [0, 3, 4])),
    [shortBar],
    FACING,
  ),
  wall_angel: figure(armWork(STANDING, free(-6, 100, 70, -90), free(6, 14, 156, -90)), [wall(-12, -1, 70)], {
    view: { roundDeg: 72, upDeg: 6 },
    knownByStart: true,
    tempo: { outSec: 2, holdSec: 0.3, backSec: 2 },
  }),
  dumbbell_shrug: figure(shrug(free(0, 4, 9)), [dumbbells()], SHRUGGING),
  barbell_shrug: figure(shrug(free(13)), [barbell()], SHRUGGING),
  band_shrug: figure(shrug(HANGING), [bandUnderFeet], SHRUGGING),
  backpack_shrug: figure(shrug(free(0, 4, 14)), [hangingPack('hand')], {
    ...SHRUGGING,
    tempo: LIFT_AND_HOLD,
  }),
  seated_barbell_press: figure(armWork({ ...SEATED, lean: -4 }, ...BAR_PRESS), [seatWithBack, barbell()], {
    view: ANGLED,
  }),
};
