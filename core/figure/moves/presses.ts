import { figure, LOWER_FIRST, lowering, SLOW_AND_PAUSED, type Figure, type Figures } from '../figure';
import { barbell } from '../kit/barbells';
import { bench, pad, seatWithBack, trunkPad } from '../kit/benches';
import { dumbbells } from '../kit/handWeights';
import { anchoredBand, band, bandAcross, cable, TWO_HANDLES } from '../kit/lines';
import { beam, levers, loadedLevers, roller, smithRails, stack } from '../kit/machines';
import { free, held, type Pose } from '../pose';
import { armWork, HANGING, IN_STRIDE, ON_BACK, ON_BENCH, ON_INCLINE, SEATED, STANDING } from '../stances';
import type { Vec } from '../vector';

const ELBOWS_OUT: Vec = [-0.3, 0, 1];
/** Arms long and then at the chest, with the hands `out` from the middle. */
const press = (base: Pose, out: number, lowOut = out, lowFront = 15): Pose[] =>
  armWork(base, held(58, -2, out, ELBOWS_OUT), held(lowFront, -11, lowOut, ELBOWS_OUT));
/** The hands keep over the shoulders whatever the slope of the bench, so they rise `up` the body. */
const sloped = (base: Pose, up: number, out: number, lowOut = out): Pose[] =>
  armWork(
    base,
    held(Math.sqrt(57.5 ** 2 - up ** 2), up, out, ELBOWS_OUT),
    held(15, up > 0 ? 0 : -14, lowOut, [-0.5, -0.8, 1]),
  );

const FLAT_BENCH = bench(-86, 18);
/** Seen from the head's end, the near arm does not cover the face. */
const LYING: Partial<Figure> = { view: { roundDeg: -28, upDeg: 12 }, knownByStart: true };
const ON_DECLINE: Pose = { at: [0, 66, 0], lean: -108, arms: HANGING, legs: free(4, 85, 2) };
const DECLINE_BENCH = [trunkPad(-1), pad([22, 60, 0], 20, -18), roller(62, 52)];
const FLOOR_PRESS = lowering(press(ON_BACK, 22, 40, 24), [dumbbells('up')], LYING);
const BENCH_PRESS = lowering(press(ON_BENCH, 31), [FLAT_BENCH, barbell()], LYING);
const IN_MACHINE: Pose = { ...SEATED, lean: -8 };
const FORWARD = [held(17, -10, 28, ELBOWS_OUT), held(58, 0, 18, ELBOWS_OUT)];
const UPWARD = [held(16, -14, 27, ELBOWS_OUT), held(49, 32, 16, ELBOWS_OUT)];

export const PRESSES: Figures = {
  barbell_bench_press: BENCH_PRESS,
  close_grip_bench_press: lowering(
    armWork(ON_BENCH, held(59, -2, 15), held(16, -18, 15)),
    [FLAT_BENCH, barbell()],
    LYING,
  ),
  smith_machine_bench_press: lowering(
    armWork(ON_BENCH, held(57, -10, 31, ELBOWS_OUT), held(15, -10, 31, ELBOWS_OUT)),
    [FLAT_BENCH, smithRails(170), barbell()],
    LYING,
  ),
  barbell_floor_press: lowering(press(ON_BACK, 31, 31, 25), [barbell()], LYING),
  flat_bench_dumbbell_press: lowering(press(ON_BENCH, 22, 38), [FLAT_BENCH, dumbbells('up')], LYING),
  dumbbell_bench_press: FLOOR_PRESS,
  paused_dumbbell_floor_press: { ...FLOOR_PRESS, tempo: SLOW_AND_PAUSED },
  dumbbell_squeeze_press: lowering(press(ON_BACK, 7, 7, 24), [dumbbells('up')], {
    ...LYING,
    view: { roundDeg: -36, upDeg: 14 },
  }),
  decline_bench_press: lowering(sloped(ON_DECLINE, -18, 31), [...DECLINE_BENCH, barbell()], LYING),
  smith_machine_decline_press: lowering(
    armWork(ON_DECLINE, held(52, -24, 31, ELBOWS_OUT), held(15, -12, 31, ELBOWS_OUT)),
    [...DECLINE_BENCH, smithRails(170), barbell()],
    LYING,
  ),
  incline_dumbbell_press: lowering(sloped(ON_INCLINE, 32, 22, 38), [seatWithBack, dumbbells('up')], LYING),
  incline_barbell_press: lowering(sloped(ON_INCLINE, 30, 31), [seatWithBack, barbell()], LYING),
  smith_machine_incline_press: lowering(
    sloped(ON_INCLINE, 25, 31),
    [seatWithBack, smithRails(170), barbell()],
    LYING,
  ),
  machine_chest_press: figure(armWork(IN_MACHINE, ...FORWARD), [
    stack(-50, 'hand', 170),
    beam([-50, 168, 0], [28, 168, 0]),
    seatWithBack,
    levers([28, 168, 26]),
  ]),
  incline_machine_press: figure(
    armWork({ ...SEATED, lean: -32 }, held(16, -6, 28, ELBOWS_OUT), held(56, 12, 20, ELBOWS_OUT)),
    [stack(-80, 'hand', 165), seatWithBack, levers([-40, 30, 26])],
  ),
  cable_chest_press: figure(armWork(IN_STRIDE, ...FORWARD), [cable([-62, 128, 22], TWO_HANDLES)]),
  low_to_high_cable_press: figure(armWork(IN_STRIDE, ...UPWARD), [cable([-62, 14, 22], TWO_HANDLES)]),
  band_chest_press: figure(armWork(STANDING, ...FORWARD), [band('back'), bandAcross('back')], {
    view: { roundDeg: -34, upDeg: 14 },
  }),
  band_incline_press: figure(armWork(IN_STRIDE, ...UPWARD), [anchoredBand([-75, 14, 0])]),
  paused_bench_press: { ...BENCH_PRESS, tempo: { ...LOWER_FIRST, holdSec: 1.2 } },
  plate_loaded_chest_press: figure(armWork(IN_MACHINE, ...FORWARD), [
    beam([-40, 3, 0], [-40, 168, 0]),
    beam([-40, 168, 0], [28, 168, 0]),
    seatWithBack,
    loadedLevers([28, 168, 26], 0.45),
  ]),
};
