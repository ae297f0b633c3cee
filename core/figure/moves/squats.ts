import {
  ANGLED,
  figure,
  LOWER_FIRST,
  lowering,
  moving,
  SLOW_AND_PAUSED,
  TIMED_HOLD,
  type Figures,
} from '../figure';
import { barbell } from '../kit/barbells';
import { pad, seatWithBack } from '../kit/benches';
import { dumbbells, oneDumbbell } from '../kit/handWeights';
import { chair, doorFrame, wall } from '../kit/home';
import { bandUnderFeet, cable } from '../kit/lines';
import { beam, roller, sled, smithRails, trunkSled } from '../kit/machines';
import { ANKLE, BONES, foot, free, grip, held, type Limb, type Pose } from '../pose';
import {
  AT_SHOULDERS,
  BAR_ON_BACK,
  GOBLET,
  kneelingLeg,
  KNEES,
  legWork,
  ON_CHEST,
  STANDING,
  withArms,
} from '../stances';

const WIDE: Limb = { ...foot(0, 0, 17), pull: [0, 0, 0.35] };
const TOP: Pose = { ...STANDING, at: [0, 91.2, 0], legs: WIDE };
const squat = (x: number, y: number, lean: number): Pose[] =>
  moving(TOP, {}, { at: [x, y, 0], lean, nod: -lean / 2 });
const LEANING = squat(-24, 45, 40);
const UPRIGHT = squat(-20, 42, 24);
const TO_SEAT = squat(-30, 55, 32);

/** The arms come up in front as the hips go down. */
const reaching = (poses: Pose[]): Pose[] =>
  poses.map((pose, index) => ({ ...pose, arms: free(index ? 88 + (pose.lean ?? 0) : 10) }));

function oneLegged(x: number, y: number, lean: number, legDeg: number): Pose[] {
  const arms = free(85 + lean);
  return moving(
    STANDING,
    { arms: free(80), legs: [foot(0), free(28)] },
    { at: [x, y, 0], lean, nod: -lean / 2, arms, legs: [foot(0), free(legDeg + lean)] },
  );
}

const FRONT_LOADED = lowering(withArms(UPRIGHT, AT_SHOULDERS), [dumbbells()], { view: ANGLED });
const WITH_BAND = lowering(withArms(UPRIGHT, AT_SHOULDERS), [bandUnderFeet], { view: ANGLED });
const BODYWEIGHT = lowering(reaching(LEANING));
const SMITH = moving(
  { ...TOP, arms: BAR_ON_BACK, legs: { ...WIDE, at: [14, 7, 17] } },
  { at: [0, 90, 0] },
  { at: [-20, 48, 0], lean: 22 },
);

const AGAINST_WALL: Pose = { at: [0, 81, 0], arms: ON_CHEST, legs: foot(41) };
const WALL_SLIDE = moving(AGAINST_WALL, {}, { at: [0, 50, 0] });
const WALL_BEHIND = wall(-12, -1);

const sledFeet = (x: number, y: number, pointDeg = -135): Limb => foot(x, y - ANKLE, 13, pointDeg);
const IN_LEG_PRESS: Pose = {
  at: [0, 42, 0],
  lean: -58,
  nod: 20,
  arms: grip(4, 36, 26),
  legs: sledFeet(58, 101),
};
const LEG_PRESS_KIT = [beam([24, 3, 0], [135, 114, 0]), beam([120, 3, 0], [120, 98, 0]), seatWithBack, sled];

export const SQUATS: Figures = {
  back_squat: lowering(withArms(LEANING, BAR_ON_BACK), [barbell()], { view: ANGLED }),
  front_squat: lowering(withArms(UPRIGHT, held(12, 3, 27, [2, 0.6, 0])), [barbell()], { view: ANGLED }),
  smith_machine_squat: lowering(SMITH, [smithRails(200), barbell()], { view: ANGLED }),
  leg_press: lowering(legWork(IN_LEG_PRESS, sledFeet(58, 101), sledFeet(31, 74)), LEG_PRESS_KIT),
  single_leg_press: lowering(
    legWork(IN_LEG_PRESS, [sledFeet(58, 101), foot(52, 0, 20)], [sledFeet(31, 74), foot(52, 0, 20)]),
    LEG_PRESS_KIT,
  ),
  calf_press: figure(legWork(IN_LEG_PRESS, sledFeet(58, 101, -155), sledFeet(58, 101, -95)), LEG_PRESS_KIT),
  hack_squat: lowering(
    moving(
      { at: [0, 86, 0], lean: -30, arms: held(16, 8, 24), legs: foot(48, 10, 14, -20) },
      {},
      { at: [18, 55, 0] },
    ),
    [
      beam([22, 3, 0], [-66, 156, 0]),
      beam([-60, 3, 0], [-60, 145, 0]),
      pad([54, 8.5, 0], 20, -20),
      trunkSled,
    ],
  ),
  dumbbell_box_squat: lowering(withArms(TO_SEAT, GOBLET), [chair(-18), oneDumbbell('up')]),
  goblet_squat: lowering(withArms(UPRIGHT, GOBLET), [oneDumbbell('up')]),
  dumbbell_front_squat: FRONT_LOADED,
  paused_dumbbell_front_squat: { ...FRONT_LOADED, tempo: SLOW_AND_PAUSED },
  cable_squat: lowering(withArms(UPRIGHT, GOBLET), [cable([75, 12, 0])]),
  band_squat: WITH_BAND,
  band_one_and_a_half_squat: { ...WITH_BAND, extraHalf: true },
  chair_squat: lowering(reaching(TO_SEAT), [chair(-18)]),
  bodyweight_squat: BODYWEIGHT,
  paused_squat: { ...BODYWEIGHT, tempo: SLOW_AND_PAUSED },
  single_leg_chair_squat: lowering(oneLegged(-30, 55, 34, 68), [chair(-18)]),
  assisted_pistol_squat: lowering(withArms(oneLegged(-22, 32, 26, 84), grip(42, 104, 30)), [
    doorFrame(44, 32),
  ]),
  pistol_squat: lowering(oneLegged(-20, 28, 42, 86)),
  wall_slide_squat: lowering(WALL_SLIDE, [WALL_BEHIND], { tempo: { ...LOWER_FIRST, holdSec: 2 } }),
  wall_sit: figure(WALL_SLIDE, [WALL_BEHIND], { tempo: TIMED_HOLD }),
  single_leg_wall_sit: figure(
    legWork(WALL_SLIDE[1]!, foot(41), [foot(66, 16, 11, -20), foot(41)]),
    [WALL_BEHIND],
    { tempo: TIMED_HOLD },
  ),
  kneeling_lean_back: lowering(
    moving({ at: KNEES, pivot: -BONES.thigh, arms: ON_CHEST, legs: kneelingLeg() }, {}, { lean: -36 }),
  ),
  nordic_curl: lowering(
    moving(
      { at: KNEES, pivot: -BONES.thigh, arms: AT_SHOULDERS, legs: kneelingLeg() },
      {},
      { lean: 62, arms: free(72, 50) },
    ),
    [roller(-37, 20), beam([-37, 3, -16], [-37, 20, -16])],
    { tempo: { ...LOWER_FIRST, outSec: 3 } },
  ),
};
