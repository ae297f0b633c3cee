import { figure, lowering, type Figures } from '../figure';
import { handBar, shortBar } from '../kit/barbells';
import { bench, pad, seatWithBack } from '../kit/benches';
import { dumbbells, oneDumbbell } from '../kit/handWeights';
import { wall, worktop, WORKTOP } from '../kit/home';
import { anchoredBand, bandUnderFoot, cable, ONE_HANDLE, rope } from '../kit/lines';
import { levers, stack } from '../kit/machines';
import { foot, free, grip, type Limb, type Pose } from '../pose';
import {
  armWork,
  BENT_OVER,
  IN_STRIDE,
  ON_BACK,
  ON_BENCH,
  oneArmed,
  SEATED,
  STANDING,
  toAndFrom,
} from '../stances';
import type { Vec } from '../vector';

const AT_PULLEY: Pose = { ...STANDING, at: [-5, 90.5, 0], lean: 10 };
const PUSHDOWN = armWork(AT_PULLEY, free(14, 105, -3, 12), free(20, 6, -5));
const HIGH_PULLEY: Vec = [50, 190, 0];
const OVERHEAD_ARMS = [free(156, 128, -4, 28), free(166, 8, -13)];
const SKULL_CRUSHER = [free(100, 5, 0), free(112, 105, 0)];
const KICKBACK = armWork({ ...BENT_OVER, lean: 68 }, free(-22, 90), free(-24, 4));
const FLAT_BENCH = bench(-86, 18);

/** The hands stay put while the elbows fold and the head goes towards them. */
const bodyweight = (feet: Limb, hand: Limb, closeCm: number): Pose[] =>
  toAndFrom(feet, { ...hand, pull: [0, 0, 0] }, closeCm);

export const TRICEPS: Figures = {
  cable_triceps_pushdown: figure(PUSHDOWN, [cable(HIGH_PULLEY), handBar(24)]),
  one_arm_cable_pushdown: figure(
    oneArmed(armWork(AT_PULLEY, free(14, 105, 2), free(18, 6, 2))),
    [cable([52, 190, 12], ONE_HANDLE)],
    { view: { roundDeg: 26, upDeg: 6 } },
  ),
  band_triceps_pushdown: figure(PUSHDOWN, [anchoredBand([52, 188, 0])]),
  overhead_cable_triceps_extension: figure(
    armWork({ ...IN_STRIDE, lean: 26 }, ...OVERHEAD_ARMS),
    [cable([-56, 150, 0]), rope],
    { knownByStart: true },
  ),
  overhead_dumbbell_triceps_extension: lowering(armWork(STANDING, ...OVERHEAD_ARMS).reverse(), [
    oneDumbbell('forearm'),
  ]),
  band_overhead_triceps_extension: figure(
    armWork({ ...IN_STRIDE, lean: 4 }, ...OVERHEAD_ARMS),
    [bandUnderFoot],
    { knownByStart: true },
  ),
  lying_dumbbell_triceps_extension: lowering(armWork(ON_BACK, ...SKULL_CRUSHER), [dumbbells()]),
  barbell_skull_crusher: lowering(armWork(ON_BENCH, ...SKULL_CRUSHER), [FLAT_BENCH, shortBar], {
    view: { roundDeg: -28, upDeg: 10 },
  }),
  cable_skull_crusher: lowering(armWork(ON_BENCH, ...SKULL_CRUSHER), [
    FLAT_BENCH,
    cable([-125, 30, 0]),
    handBar(24),
  ]),
  dumbbell_kickback: figure(KICKBACK, [dumbbells()]),
  cable_triceps_kickback: figure(oneArmed(KICKBACK, grip(62, 96, 12)), [cable([66, 14, 0], ONE_HANDLE)]),
  machine_triceps_extension: figure(armWork({ ...SEATED, lean: 6 }, free(62, 110, 0), free(62, 8, 0)), [
    stack(84),
    seatWithBack,
    pad([24, 81, 0], 13, 32),
    levers([29, 88, 24]),
  ]),
  wall_triceps_extension: lowering(bodyweight(foot(0), grip(76, 150, 15), 36), [wall(80)]),
  worktop_triceps_extension: lowering(bodyweight(foot(0, 7, 9, 35), grip(136, WORKTOP + 4, 15), 30), [
    worktop(132),
  ]),
};
