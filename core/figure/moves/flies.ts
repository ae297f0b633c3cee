import { ABOVE, ANGLED, figure, LIFT_AND_HOLD, lowering, moving, type Figure, type Figures } from '../figure';
import { bench, seat, seatWithBack, trunkPad } from '../kit/benches';
import { dumbbells } from '../kit/handWeights';
import { doorFrame, towel } from '../kit/home';
import { anchoredBand, bandAcross, cable, rope, TWO_HANDLES } from '../kit/lines';
import { beam, levers, stack } from '../kit/machines';
import { ANKLE, BONES, foot, free, grip, held, LEG, type Limb, type Pose } from '../pose';
import {
  armWork,
  BENT_OVER,
  FACE_DOWN,
  IN_STRIDE,
  kneelingLeg,
  KNEES,
  leaning,
  ON_BACK,
  ON_BENCH,
  ON_INCLINE,
  SEATED,
  STANDING,
} from '../stances';

/** Arms out in front with soft elbows, opened by `outDeg`. */
const wings = (outDeg: number, raiseDeg = 88): Limb => free(raiseDeg, 22, outDeg, 90);
const CLOSING = [wings(88), wings(-2)];
const OPENING = [wings(8), wings(96)];
const FROM_FRONT: Partial<Figure> = { view: { roundDeg: 68, upDeg: 14 }, knownByStart: true };
const FROM_BEHIND: Partial<Figure> = { view: { roundDeg: -62, upDeg: 16 } };
const FLY_FRAME = beam([0, 168, -14], [0, 168, 14]);
const ON_FLOOR: Partial<Figure> = { view: { roundDeg: 74, upDeg: 30 }, tempo: LIFT_AND_HOLD };
const IN_DOORWAY = grip(26, 160, 38, [0, -2, 1]);
const FACE_PULL = armWork(
  { ...IN_STRIDE, lean: -3 },
  held(57, 10, 8, [0, 0, 2]),
  held(10, 22, 30, [-2, 0.5, 5]),
);
const slide = (out: number, reachCm: number): Pose => ({
  ...leaning(KNEES, grip(80, 4, out, [-0.3, 0.6, 1]), reachCm, BONES.thigh),
  nod: -15,
  legs: kneelingLeg(),
});

export const FLIES: Figures = {
  cable_fly: figure(armWork(IN_STRIDE, ...CLOSING), [cable([-24, 160, 92], TWO_HANDLES)], {
    ...FROM_FRONT,
    view: { roundDeg: 78, upDeg: 10 },
  }),
  machine_fly: figure(
    armWork(SEATED, ...CLOSING),
    [stack(-36, 'hand', 172, 0), FLY_FRAME, seatWithBack, levers([0, 168, 14])],
    FROM_FRONT,
  ),
  dumbbell_fly: lowering(armWork(ON_BENCH, wings(4), wings(92)), [bench(-86, 18), dumbbells('up')], {
    view: ABOVE,
  }),
  dumbbell_floor_fly: lowering(armWork(ON_BACK, wings(4), wings(90)), [dumbbells('up')], { view: ABOVE }),
  band_fly: figure(armWork(IN_STRIDE, ...CLOSING), [anchoredBand([-70, 130, 0])], {
    ...FROM_FRONT,
    view: { roundDeg: 52, upDeg: 16 },
  }),
  door_frame_chest_squeeze: lowering(
    moving(
      { at: [0, ANKLE, 0], pivot: -LEG + 0.2, arms: IN_DOORWAY, legs: foot(0) },
      { lean: 2 },
      { lean: 15 },
    ),
    [doorFrame(32, 42)],
    { view: ANGLED },
  ),
  kneeling_sliding_fly: lowering([slide(18, 58), slide(62, 32)], [towel('hand')], {
    view: { roundDeg: 62, upDeg: 20 },
  }),
  face_pull: figure(FACE_PULL, [cable([112, 158, 0]), rope], { view: { roundDeg: -48, upDeg: 8 } }),
  band_face_pull: figure(FACE_PULL, [anchoredBand([124, 158, 0])], { view: { roundDeg: -48, upDeg: 8 } }),
  machine_reverse_fly: figure(
    armWork(SEATED, ...OPENING),
    [stack(50, 'hand', 172, 0), trunkPad(1), seat, levers([30, 168, 10])],
    FROM_BEHIND,
  ),
  cable_reverse_fly: figure(armWork(STANDING, ...OPENING), [cable([66, 150, -84], TWO_HANDLES)], {
    view: { roundDeg: -82, upDeg: 10 },
  }),
  dumbbell_reverse_fly: figure(
    armWork({ ...BENT_OVER, lean: 70 }, wings(10, 70), wings(92, 70)),
    [dumbbells('up')],
    { view: { roundDeg: 56, upDeg: 14 } },
  ),
  band_pull_apart: figure(armWork(STANDING, free(88, 4, 2), free(88, 4, 76)), [bandAcross('hand')], {
    view: { roundDeg: 68, upDeg: 12 },
  }),
  prone_t_raise: figure(
    armWork(FACE_DOWN, grip(50, 4, 77, [-1, 0, 0]), grip(50, 32, 73.5, [-1, 0, 0])),
    [],
    ON_FLOOR,
  ),
  prone_y_raise: figure(armWork(FACE_DOWN, free(172, 4, 34), free(202, 4, 34)), [], {
    ...ON_FLOOR,
    view: { roundDeg: 8, upDeg: 40 },
  }),
  reverse_snow_angel: figure(armWork(FACE_DOWN, free(-8, 0, 12), free(8, 0, 160)), [], {
    view: { roundDeg: 50, upDeg: 62 },
    tempo: { outSec: 2, holdSec: 0.3, backSec: 2 },
  }),
  incline_dumbbell_fly: lowering(
    armWork(ON_INCLINE, wings(4, 118), wings(92, 118)),
    [seatWithBack, dumbbells('up')],
    { view: { roundDeg: 52, upDeg: 12 } },
  ),
};
