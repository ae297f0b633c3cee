import {
  ANGLED,
  CORNER,
  figure,
  moving,
  SIDE,
  STEPPING,
  type Figure,
  type Figures,
  type Kit,
} from '../figure';
import { barbell } from '../kit/barbells';
import { dumbbells, huggedPack } from '../kit/handWeights';
import { bandAcross, cable, ONE_HANDLE } from '../kit/lines';
import { RIGHT } from '../kit/spots';
import { foot, free, grip, held, toes, type Limb, type Pose } from '../pose';
import {
  AT_SHOULDERS,
  BAR_ON_BACK,
  HANGING,
  legWork,
  ON_HIPS,
  OVERHEAD,
  STANDING,
  withArms,
} from '../stances';

const MARCH = legWork(STANDING, foot(0), [foot(36, 42, 11, 15), foot(0)]);
const MARCHING: Partial<Figure> = { alternates: true, tempo: { ...STEPPING, holdSec: 0.4 } };
const march = (arms: Pose['arms'], kit: Kit[], view = SIDE): Figure =>
  figure(withArms(MARCH, arms), kit, { ...MARCHING, view });

const STRIDE = 50;

/** Two steps. Each has a pose with both feet down, and one as the back foot passes the other. */
const WALK = [0, 1, 2].flatMap((count): Pose[] => {
  const x = count * STRIDE;
  const order = (front: Limb, back: Limb): Pose['legs'] => (count % 2 ? [front, back] : [back, front]);
  const planted = toes(x + 39, 0);
  const striding: Pose = { ...STANDING, at: [x, 87, 0], legs: order(planted, toes(x - 11, 28)) };
  const passing: Pose = { ...STANDING, at: [x + 25, 91, 0], legs: order(planted, toes(x + 36, 20, 7)) };
  return count < 2 ? [striding, passing] : [striding];
});

const carry = (arms: Pose['arms'], kit: Kit, view = SIDE): Figure =>
  figure(withArms(WALK, arms), [kit], {
    view,
    travels: true,
    tempo: { outSec: 2.2, holdSec: 0.2, backSec: 0 },
  });

const SUITCASE: Pose['arms'] = [HANGING, ON_HIPS];
const HUGGING = held(29, -22, 9, [0, 0, 1]);
const BEAR: Pose = { at: [0, 58, 0], lean: 84, arms: grip(52, 4), legs: toes(-40, 75) };

export const MARCHES: Figures = {
  farmer_march: march(HANGING, [dumbbells()]),
  suitcase_march: march(SUITCASE, [dumbbells('thumbs', RIGHT)], ANGLED),
  front_rack_march: march(AT_SHOULDERS, [dumbbells()]),
  overhead_march: march(OVERHEAD, [dumbbells()]),
  cable_suitcase_march: march([free(0, 4, 12), ON_HIPS], [cable([0, 14, 70], ONE_HANDLE)], CORNER),
  barbell_march: march(BAR_ON_BACK, [barbell()], ANGLED),
  band_resisted_march: march(ON_HIPS, [bandAcross('ball')]),
  standing_march: march(ON_HIPS, []),
  backpack_march: march(HUGGING, [huggedPack]),
  bear_crawl_march: figure(
    moving(BEAR, {}, { arms: [grip(58, 20), grip(52, 4)], legs: [toes(-40, 75), toes(-40, 75, 14)] }),
    [],
    MARCHING,
  ),
  farmer_carry: carry(HANGING, dumbbells()),
  suitcase_carry: carry(SUITCASE, dumbbells('thumbs', RIGHT), ANGLED),
  front_rack_carry: carry(AT_SHOULDERS, dumbbells()),
  overhead_carry: carry(OVERHEAD, dumbbells()),
  backpack_carry: carry(HUGGING, huggedPack),
};
