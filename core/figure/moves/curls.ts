import { ANGLED, CORNER, figure, moving, type Figure, type Figures } from '../figure';
import { barbell, ezBar, handBar, shortBar } from '../kit/barbells';
import { pad, seat, seatWithBack } from '../kit/benches';
import { dumbbells, hangingPack } from '../kit/handWeights';
import { chair } from '../kit/home';
import { bandUnderFeet, cable, rope, towelUnderFoot } from '../kit/lines';
import { levers, stack } from '../kit/machines';
import { RIGHT } from '../kit/spots';
import { foot, free, grip, type Pose } from '../pose';
import { armWork, ON_BACK, oneArmed, SEATED, STANDING } from '../stances';
import type { Vec } from '../vector';

const CURL = armWork(STANDING, free(8, 8, 6), free(14, 128, 6));
/** With both hands on one thing. */
const CLOSE_CURL = armWork(STANDING, free(14, 10, -8), free(16, 120, -4, 18));
const PALMS_UP: Partial<Figure> = { view: { roundDeg: 45, upDeg: 7 } };
const LOW_PULLEY: Vec = [62, 14, 0];
const PREACHER = armWork({ ...SEATED, lean: 14 }, free(62, 16, 0), free(62, 118, 0));
const PREACHER_BENCH = [seat, pad([27, 80, 0], 19, 42)];

const CABLE_CURL = figure(CURL, [cable(LOW_PULLEY), handBar(26)]);
const OVER_KNEES: Pose = { ...SEATED, lean: 44, nod: -10, legs: foot(44, 0, 26) };

/** Forearms along the thighs, with only the hands moving. */
const wrists = (fromDeg: number, toDeg: number): Pose[] =>
  moving({ ...SEATED, lean: 32, arms: free(20, 98, -6) }, { wrist: fromDeg }, { wrist: toDeg });
const SMALL_MOVE: Partial<Figure> = { tempo: { outSec: 0.8, holdSec: 0.4, backSec: 1.2 } };

export const CURLS: Figures = {
  dumbbell_curl: figure(CURL, [dumbbells('right')], PALMS_UP),
  hammer_curl: figure(CURL, [dumbbells()]),
  incline_dumbbell_curl: figure(
    armWork({ ...SEATED, lean: -32 }, free(-30, 8, 10), free(-26, 125, 10)),
    [seatWithBack, dumbbells('right')],
    PALMS_UP,
  ),
  concentration_curl: figure(
    oneArmed(armWork(OVER_KNEES, free(46, 8, -8), free(46, 128, -8, 25)), grip(38, 64, 24, [0, 0, 2])),
    [chair(22), dumbbells('right', RIGHT)],
    { view: { roundDeg: 50, upDeg: 8 } },
  ),
  barbell_curl: figure(CURL, [barbell(13)], PALMS_UP),
  barbell_reverse_curl: figure(CURL, [shortBar], PALMS_UP),
  ez_bar_curl: figure(CURL, [ezBar], { view: CORNER }),
  cable_curl: CABLE_CURL,
  cable_reverse_curl: CABLE_CURL,
  cable_hammer_curl: figure(CLOSE_CURL, [cable(LOW_PULLEY), rope]),
  machine_preacher_curl: figure(PREACHER, [stack(86), ...PREACHER_BENCH, levers([34, 83, 24])]),
  dumbbell_preacher_curl: figure(
    oneArmed(PREACHER, free(62, 50, 0, 80)),
    [...PREACHER_BENCH, dumbbells('right', RIGHT)],
    { view: { roundDeg: 26, upDeg: 7 } },
  ),
  barbell_preacher_curl: figure(PREACHER, [...PREACHER_BENCH, shortBar], {
    view: { roundDeg: -26, upDeg: 7 },
  }),
  machine_curl: figure(armWork({ ...SEATED, lean: -6 }, free(14, 14), free(14, 125)), [
    stack(-48),
    seatWithBack,
    levers([4, 76, 26]),
  ]),
  band_curl: figure(CURL, [bandUnderFeet], PALMS_UP),
  band_hammer_curl: figure(CURL, [bandUnderFeet]),
  backpack_curl: figure(armWork(STANDING, free(18, 14, -8), free(22, 105, -4, 18)), [hangingPack()]),
  towel_curl: figure(
    moving(
      { ...ON_BACK, lean: -6 },
      { arms: free(52, 14, -6), legs: [foot(68, 2, 11, -50), foot(58)] },
      { arms: free(30, 100, -6), legs: [foot(56, 24, 11, -50), foot(58)] },
    ),
    [towelUnderFoot],
  ),
  dumbbell_wrist_curl: figure(wrists(-65, 55), [seat, dumbbells('right')], { ...SMALL_MOVE, view: ANGLED }),
  barbell_wrist_curl: figure(wrists(-65, 55), [seat, shortBar], {
    ...SMALL_MOVE,
    view: { roundDeg: -26, upDeg: 7 },
  }),
  dumbbell_wrist_extension: figure(wrists(-65, 40), [seat, dumbbells('right')], {
    ...SMALL_MOVE,
    view: ANGLED,
  }),
  barbell_wrist_extension: figure(wrists(-65, 40), [seat, shortBar], {
    ...SMALL_MOVE,
    view: { roundDeg: -26, upDeg: 7 },
  }),
};
