import { figure, LIFT_FIRST, lowering, moving, type Figure, type Figures } from '../figure';
import { barbell } from '../kit/barbells';
import { bench, pad } from '../kit/benches';
import { oneDumbbell } from '../kit/handWeights';
import { sofa, towel } from '../kit/home';
import { band, bandAcross } from '../kit/lines';
import { levers, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, free, held, pair, TRUNK, type Limb, type Pose } from '../pose';
import { ON_BACK, ON_CHEST, withArms } from '../stances';

const SHOULDERS_DOWN: Pose = { ...ON_BACK, at: [-50, 12, 0], pivot: TRUNK, legs: foot(36) };
const UP: Partial<Pose> = { lean: -118, nod: 34 };
const BRIDGE = moving(SHOULDERS_DOWN, {}, UP);
const THRUST = moving(
  { ...SHOULDERS_DOWN, at: [-48, 54, 0], arms: ON_CHEST, legs: foot(44) },
  { lean: -48, nod: 5 },
  { lean: -90, nod: 30 },
);
const ON_LAP = held(16, -48, 24, [0, 0, 1]);
const LAP_DUMBBELL = oneDumbbell('right', 'lap', [7, 4, -10]);
const SQUEEZED: Partial<Figure> = { tempo: { ...LIFT_FIRST, holdSec: 1 } };

const leftLegUp = (poses: readonly Pose[], leg = free(80, 85)): Pose[] =>
  poses.map((pose) => ({ ...pose, legs: [pair(pose.legs)[0], leg] }));

const heel = (x: number, height = 0): Limb => foot(x, height, 11, -40);
const HEELS_OUT: Partial<Pose> = { lean: -102, nod: 16, legs: heel(80) };
const SLIDE = moving(SHOULDERS_DOWN, { ...UP, legs: heel(36) }, HEELS_OUT);

/** The heels take turns to step out from a bridge. */
const WALKOUT = [
  [36, 0, 36, 0],
  [47, 6, 36, 0],
  [58, 0, 36, 0],
  [58, 0, 58, 6],
  [58, 0, 79, 0],
  [69, 6, 79, 0],
  [79, 0, 79, 0],
].map(([right, rightLift, left, leftLift], index): Pose => ({
  ...SHOULDERS_DOWN,
  lean: -118 + Math.min(index, 4) * 4,
  nod: 34 - Math.min(index, 4) * 4.5,
  legs: [heel(right!, rightLift), heel(left!, leftLift)],
}));

export const BRIDGES: Figures = {
  barbell_hip_thrust: figure(withArms(THRUST, ON_LAP), [bench(-82, -46, 44), barbell(19, 'lap')], {
    ...SQUEEZED,
    view: { roundDeg: -30, upDeg: 12 },
  }),
  machine_hip_thrust: figure(
    withArms(THRUST, ON_LAP),
    [stack(-105, 'lap', 110), pad([-62, 39, 0], 18), levers([-62, 42, 20], 'lap')],
    SQUEEZED,
  ),
  dumbbell_glute_bridge: figure(withArms(BRIDGE, ON_LAP), [LAP_DUMBBELL], {
    ...SQUEEZED,
    view: { roundDeg: 28, upDeg: 10 },
  }),
  dumbbell_hip_thrust: figure(withArms(THRUST, ON_LAP), [sofa(-46), LAP_DUMBBELL], {
    ...SQUEEZED,
    view: { roundDeg: 28, upDeg: 10 },
  }),
  single_leg_dumbbell_hip_thrust: figure(
    leftLegUp(withArms(THRUST, ON_LAP), free(78, 70)),
    [sofa(-46), LAP_DUMBBELL],
    { ...SQUEEZED, view: { roundDeg: 28, upDeg: 10 } },
  ),
  barbell_glute_bridge: figure(withArms(BRIDGE, ON_LAP), [barbell(19, 'lap')], {
    ...SQUEEZED,
    view: { roundDeg: -30, upDeg: 12 },
  }),
  band_glute_bridge: figure(BRIDGE, [band('lap'), bandAcross('lap')], SQUEEZED),
  glute_bridge: figure(BRIDGE, [], SQUEEZED),
  single_leg_glute_bridge: figure(
    withArms(leftLegUp(BRIDGE, free(118, 115)), held(40, -26, 15)),
    [],
    SQUEEZED,
  ),
  single_leg_hip_thrust: figure(leftLegUp(THRUST, free(78, 70)), [sofa(-46)], SQUEEZED),
  hamstring_walkout: figure(WALKOUT, [], { tempo: { outSec: 3, holdSec: 0.3, backSec: 3 } }),
  sliding_leg_curl: lowering(SLIDE, [towel('ankle')], { knownByStart: true }),
  single_leg_sliding_leg_curl: lowering(leftLegUp(SLIDE), [towel('ankle', RIGHT)], { knownByStart: true }),
};
