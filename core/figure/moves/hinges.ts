import { ANGLED, CORNER, figure, lowering, moving, type Figure, type Figures } from '../figure';
import { barbell, BIG_PLATE, trapBar } from '../kit/barbells';
import { pad, seat, sideRails } from '../kit/benches';
import { dumbbells } from '../kit/handWeights';
import { wall } from '../kit/home';
import { bandUnderFeet, bandUnderFoot, cable } from '../kit/lines';
import { beam, levers, roller, smithRails, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, free, held, toes, type Limb, type Pose } from '../pose';
import { BAR_ON_BACK, ON_CHEST, SEATED, STANDING, withArms } from '../stances';

const hinged = (x: number, y: number, lean: number, aheadDeg = -4): Pose => ({
  ...STANDING,
  at: [x, y, 0],
  lean,
  nod: -lean / 4,
  arms: free(lean + aheadDeg),
});
const LOCKED_OUT = hinged(0, 91.6, 0, 12);
const AT_KNEES = hinged(-24, 80, 50, -2);
const OFF_FLOOR = hinged(-31, 58, 62);
const DEADLIFT = [OFF_FLOOR, AT_KNEES, LOCKED_OUT];
const FROM_SQUAT = [hinged(-30, 51, 52, 0), hinged(0, 91.6, 0, 0)].map((pose) => ({
  ...pose,
  arms: free(pose.lean!, 4, 10),
}));
const ROMANIAN = [LOCKED_OUT, hinged(-25, 85, 72, -10)];
const FROM_FLOOR: Partial<Figure> = { view: ANGLED, knownByStart: true };

const SUMO_FEET: Limb = { ...foot(0, 0, 38), pull: [0, 0, 1] };
const SUMO = [hinged(-24, 49, 49), hinged(0, 86.5, 0, 12)].map((pose) => ({ ...pose, legs: SUMO_FEET }));
const STAGGERED = [hinged(-5, 90.5, 0, 12), ROMANIAN[1]!].map((pose): Pose => ({
  ...pose,
  legs: [foot(0), toes(-22, 45)],
}));
const ONE_LEG = moving(
  STANDING,
  { arms: free(6), legs: [foot(0), free(-2, 38)] },
  { ...hinged(-12, 89.5, 80, 0), legs: [foot(0), free(0, 6)] },
);

/** The bar comes off the floor, is thrown up by the hips, and is caught on the shoulders at `catchY`. */
function clean(catchX: number, catchY: number): Figure {
  const caught: Pose = { ...hinged(catchX, catchY, 16), arms: held(12, 3, 27, [2, 0.6, 0]) };
  const thrown: Pose = { ...hinged(0, 91.6, -4), shrug: 4, arms: held(17, -26, 27, [0, 0, 1]) };
  const turning: Pose = { ...hinged(catchX / 2, (catchY + 91) / 2, 8), arms: held(21, -8, 27, [0, -0.3, 1]) };
  const poses = [OFF_FLOOR, AT_KNEES, LOCKED_OUT, thrown, turning, caught];
  return figure(poses, [barbell(BIG_PLATE)], {
    view: ANGLED,
    tempo: { outSec: 2.2, holdSec: 0.8, backSec: 2.8 },
  });
}

const ON_ROMAN_CHAIR: Pose = { at: [0, 80, 0], arms: ON_CHEST, legs: foot(-60, 14, 10, 45) };

export const HINGES: Figures = {
  deadlift: figure(DEADLIFT, [barbell(BIG_PLATE)], FROM_FLOOR),
  sumo_deadlift: figure(SUMO, [barbell(BIG_PLATE)], { ...FROM_FLOOR, view: CORNER }),
  rack_pull: figure(
    [hinged(-26, 77, 56), LOCKED_OUT],
    [sideRails(-28, 46, 41, 44), barbell(BIG_PLATE)],
    FROM_FLOOR,
  ),
  dumbbell_deadlift: lowering([FROM_SQUAT[1]!, { ...FROM_SQUAT[0]!, at: [-29, 59, 0] }], [dumbbells()]),
  trap_bar_deadlift: figure(FROM_SQUAT, [trapBar], { ...FROM_FLOOR, view: { roundDeg: 44, upDeg: 18 } }),
  smith_machine_deadlift: figure(
    [hinged(-30, 66, 60, -2), AT_KNEES, LOCKED_OUT],
    [smithRails(200), barbell()],
    FROM_FLOOR,
  ),
  romanian_deadlift: lowering(ROMANIAN, [barbell()], { view: ANGLED }),
  dumbbell_romanian_deadlift: lowering(ROMANIAN, [dumbbells()]),
  staggered_dumbbell_romanian_deadlift: lowering(STAGGERED, [dumbbells()]),
  single_leg_dumbbell_romanian_deadlift: lowering(ONE_LEG, [dumbbells()]),
  cable_pull_through: lowering(
    moving(STANDING, { arms: held(15, -54, 4) }, { ...hinged(-25, 83, 68), arms: held(38, -42, 4) }),
    [cable([-85, 12, 0])],
  ),
  barbell_good_morning: lowering(withArms(ROMANIAN, BAR_ON_BACK), [barbell()], { view: ANGLED }),
  band_romanian_deadlift: lowering(ROMANIAN, [bandUnderFeet]),
  staggered_band_romanian_deadlift: lowering(STAGGERED, [bandUnderFoot]),
  hip_hinge: lowering(withArms(ROMANIAN, ON_CHEST), [wall(-37, -1)]),
  single_leg_hip_hinge: lowering(ONE_LEG),
  back_extension: lowering(moving(ON_ROMAN_CHAIR, { lean: 45 }, { lean: 125 }), [
    beam([-62, 4, 0], [4, 62, 0]),
    pad([2, 64, 0], 13, -45),
    pad([-61, 9, 0], 11, 45),
    roller(-60, 38),
  ]),
  machine_back_extension: figure(moving({ ...SEATED, arms: ON_CHEST }, { lean: 38 }, { lean: -24 }), [
    stack(70, 'back'),
    seat,
    roller(24, 67),
    levers([0, 54, 22], 'back', RIGHT),
  ]),
  power_clean: clean(-13, 76),
  clean: clean(-17, 42),
};
