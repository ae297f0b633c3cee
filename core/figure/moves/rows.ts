import { ANGLED, figure, LIFT_AND_HOLD, moving, type Figures } from '../figure';
import { barbell, BIG_PLATE, handBar, landmine } from '../kit/barbells';
import { highBar, pad, seat, trunkPad } from '../kit/benches';
import { dumbbells, hangingPack } from '../kit/handWeights';
import { chair, CHAIR_TOP, doorFrame, table, TABLE_TOP } from '../kit/home';
import { anchoredBand, bandUnderFeet, cable, ONE_HANDLE } from '../kit/lines';
import { levers, loadedLevers, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, grip, held, toes, type Limb, type Pose } from '../pose';
import { armWork, BENT_OVER, HANGING, IN_STRIDE, oneArmed, SEATED, toAndFrom } from '../stances';
import { cos, sin } from '../vector';

const AT_RIBS = held(13, -25, 22);
const bentRow = (base: Pose, out = 22): Pose[] =>
  armWork(base, held(59 * sin(base.lean! - 4), -59 * cos(base.lean! - 4), out), held(14, -25, out));
const BENT_ROW = bentRow(BENT_OVER);
const WITH_DUMBBELLS = figure(BENT_ROW, [dumbbells()]);
const WITH_BAR = figure(BENT_ROW, [barbell()], { view: ANGLED });
const CHEST_ON_PAD = armWork({ ...SEATED, lean: 8 }, held(58, -4, 22), held(14, -18, 25));
const LEVEL: Pose = { ...BENT_OVER, at: [-32, 72, 0], lean: 80 };
const BRACED: Pose = { ...BENT_OVER, at: [-22, 86, 0], lean: 72, legs: [foot(-36), foot(0)] };
const STANDING_ROW = oneArmed(armWork(IN_STRIDE, held(58, -8, 14), AT_RIBS));

const seatedRow = (base: Pose, out: number, end: Limb): Pose[] =>
  moving(base, { lean: 12, arms: held(58, -6, out) }, { lean: -4, arms: end });
const AT_LOW_ROW: Pose = { ...SEATED, at: [0, 44, 0], legs: foot(78, 22, 12, -65) };
const LOW_ROW = [cable([104, 66, 0]), pad([4, 30, 0], 36), pad([90, 30, 0], 17, -65)];
const ON_FLOOR: Pose = { at: [0, 11, 0], arms: HANGING, legs: foot(83, 1, 10, -70) };

const DOOR_ROW = toAndFrom(foot(0), grip(14, 124, 30), 24);
const underneath = (feet: Limb, x: number, y: number): Pose[] =>
  toAndFrom(feet, grip(x, y, 27, [-0.3, 0, 0.6]), 22);
const HEELS = foot(0, 0, 9, -55);

export const ROWS: Figures = {
  barbell_row: WITH_BAR,
  pendlay_row: figure(bentRow(LEVEL, 26), [barbell(BIG_PLATE)], {
    view: ANGLED,
    tempo: { outSec: 0.7, holdSec: 0.2, backSec: 1.2 },
  }),
  t_bar_row: figure(armWork({ ...BENT_OVER, lean: 55 }, held(48, -31, 5), held(25, -24, 5)), [
    landmine(-120),
  ]),
  bent_over_dumbbell_row: WITH_DUMBBELLS,
  paused_dumbbell_row: { ...WITH_DUMBBELLS, tempo: LIFT_AND_HOLD },
  bent_over_band_row: figure(BENT_ROW, [bandUnderFeet]),
  backpack_row: figure(bentRow(BENT_OVER, 12), [hangingPack()]),
  one_arm_dumbbell_row: figure(oneArmed(bentRow(BRACED), grip(40, CHAIR_TOP + 4, 14)), [
    chair(30, 1),
    dumbbells('thumbs', RIGHT),
  ]),
  chest_supported_dumbbell_row: figure(
    bentRow({ at: [0, 74, 0], lean: 55, arms: HANGING, legs: toes(-52, 55) }, 25),
    [trunkPad(1), dumbbells()],
  ),
  seated_cable_row: figure(seatedRow(AT_LOW_ROW, 7, held(16, -28, 9)), LOW_ROW),
  wide_grip_cable_row: figure(
    seatedRow(AT_LOW_ROW, 28, held(15, -16, 34, [0, 0, 2])),
    [...LOW_ROW, handBar(48)],
    { view: { roundDeg: -34, upDeg: 12 } },
  ),
  machine_row: figure(CHEST_ON_PAD, [stack(96), trunkPad(1), seat, levers([62, 8, 24])]),
  seated_band_row: figure(seatedRow(ON_FLOOR, 14, AT_RIBS), [bandUnderFeet]),
  one_arm_cable_row: figure(STANDING_ROW, [cable([98, 112, 0], ONE_HANDLE)], { view: ANGLED }),
  one_arm_band_row: figure(STANDING_ROW, [anchoredBand([108, 108, 0], 'hand', RIGHT)], { view: ANGLED }),
  door_frame_row: figure(DOOR_ROW, [doorFrame(17, 32)], { knownByStart: true }),
  one_arm_door_frame_row: figure(oneArmed(DOOR_ROW), [doorFrame(17, 32)], {
    view: ANGLED,
    knownByStart: true,
  }),
  inverted_row: figure(underneath(HEELS, -112, 92), [highBar(-112, 92, 140)], {
    view: { roundDeg: 24, upDeg: 8 },
  }),
  table_row: figure(underneath(HEELS, -120, TABLE_TOP + 2), [table(-120)]),
  feet_raised_table_row: figure(underneath(foot(0, CHAIR_TOP, 9, -85), -122, TABLE_TOP + 2), [
    table(-122),
    chair(-14, 1),
  ]),
  underhand_barbell_row: WITH_BAR,
  plate_loaded_row: figure(CHEST_ON_PAD, [trunkPad(1), seat, loadedLevers([62, 8, 24], 0.55)]),
};
