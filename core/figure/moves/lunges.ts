import { ANGLED, figure, FRONT, lowering, moving, type Figure, type Figures, type Kit } from '../figure';
import { barbell } from '../kit/barbells';
import { bench, BENCH_TOP } from '../kit/benches';
import { dumbbells, oneDumbbell } from '../kit/handWeights';
import { chair, CHAIR_TOP, cushion, sideWall } from '../kit/home';
import { bandUnderFoot, cable } from '../kit/lines';
import { foot, free, grip, toes, type Limb, type Pose } from '../pose';
import { armsHanging, AT_SHOULDERS, BAR_ON_BACK, GOBLET, ON_HIPS, STANDING, withArms } from '../stances';

const FRONT_FOOT = toes(50, 0);
const at = (x: number, y: number, legs: Pose['legs'], lean = 4): Pose => ({
  at: [x, y, 0],
  lean,
  arms: ON_HIPS,
  legs,
});
const BOTTOM = at(-8, 51, [FRONT_FOOT, toes(-48, 75)]);
const SPLIT = [at(-5, 81, [FRONT_FOOT, toes(-48, 55)]), BOTTOM];
const REVERSE = [at(35, 91.6, FRONT_FOOT, 0), at(16, 84, [FRONT_FOOT, toes(-22, 45, 8)], 8), BOTTOM];
const FORWARD = [at(-63, 91.6, toes(-48, 0), 0), at(-38, 87, [toes(14, -10, 14), toes(-48, 20)]), BOTTOM];
const WALKING = [
  ...FORWARD,
  at(30, 88, [FRONT_FOOT, toes(30, 40, 12)], 8),
  at(60, 87, [toes(50, 20), toes(112, -10, 14)]),
  at(90, 51, [toes(50, 75), toes(148, 0)]),
];
const REAR_FOOT = foot(-62, CHAIR_TOP + 1, 10, 160);
const BULGARIAN = [at(4, 85, [FRONT_FOOT, REAR_FOOT], 8), at(-6, 53, [FRONT_FOOT, REAR_FOOT], 18)];
const ON_TOP = toes(49, 0, BENCH_TOP);
const STEP_UP = [
  at(0, 90, [ON_TOP, toes(8, 0)], 12),
  at(24, 120, [ON_TOP, toes(8, 40, 40)], 16),
  at(34, 134.6, ON_TOP, 0),
];
const STEP_BENCH = bench(20, 62, 36);
const STEPPING_UP: Partial<Figure> = { knownByStart: true };

const sideways = (y: number, z: number, right: Limb, lean = 0): Pose => ({
  at: [-lean * 0.7, y, z],
  lean,
  nod: -lean / 2,
  arms: GOBLET,
  legs: [right, foot(0)],
});
const SIDE_LUNGE = [
  sideways(91.6, 0, foot(0)),
  sideways(85, 24, foot(0, 9, 62), 8),
  sideways(54, 62, foot(0, 0, 86), 34),
];

const loaded = (poses: readonly Pose[], ...kit: Kit[]): Figure =>
  lowering(armsHanging(poses), [...kit, dumbbells()]);
const underBar = (poses: readonly Pose[]): Figure =>
  lowering(withArms(poses, BAR_ON_BACK), [barbell()], { view: ANGLED });

export const LUNGES: Figures = {
  dumbbell_split_squat: loaded(SPLIT),
  dumbbell_reverse_lunge: loaded(REVERSE),
  dumbbell_lunge: loaded(FORWARD),
  dumbbell_bulgarian_split_squat: loaded(BULGARIAN, chair(-56)),
  dumbbell_step_up: figure(armsHanging(STEP_UP), [STEP_BENCH, dumbbells()], STEPPING_UP),
  dumbbell_walking_lunge: {
    ...loaded(WALKING),
    travels: true,
    tempo: { outSec: 4.5, holdSec: 0.5, backSec: 0 },
  },
  dumbbell_side_lunge: lowering(SIDE_LUNGE, [oneDumbbell('up')], { view: FRONT }),
  barbell_reverse_lunge: underBar(REVERSE),
  barbell_split_squat: underBar(SPLIT),
  cable_reverse_lunge: lowering(withArms(REVERSE, GOBLET), [cable([100, 12, 0])]),
  band_split_squat: lowering(withArms(SPLIT, AT_SHOULDERS), [bandUnderFoot]),
  supported_split_squat: lowering(withArms(SPLIT, [ON_HIPS, grip(22, 112, 54)]), [sideWall(-58)]),
  split_squat: lowering(SPLIT),
  reverse_lunge: lowering(REVERSE),
  lunge: lowering(FORWARD),
  bulgarian_split_squat: lowering(BULGARIAN, [chair(-56)]),
  skater_squat: lowering(
    moving(
      STANDING,
      { arms: free(20), legs: [foot(0), free(4, 70)] },
      { at: [-22, 56, 0], lean: 45, nod: -20, arms: free(130), legs: [foot(0), free(32, 105)] },
    ),
    [cushion(-32)],
  ),
  step_up: figure(STEP_UP, [STEP_BENCH], STEPPING_UP),
  side_lunge: lowering(SIDE_LUNGE, [], { view: FRONT }),
  barbell_lunge: underBar(FORWARD),
};
