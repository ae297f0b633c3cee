import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const SHRUG_GUIDES: Guides = {
  dumbbell_shrug: {
    cues: [
      'Stand with a dumbbell at each side, arms straight.',
      'Lift your shoulders towards your ears, pause and lower.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.rollingShoulders,
  },
  barbell_shrug: {
    cues: [
      'Stand holding the bar in front of your thighs, arms straight.',
      'Lift your shoulders towards your ears, pause and lower.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.rollingShoulders,
  },
  band_shrug: {
    cues: [
      'Stand on the band and grip it low enough to feel it pull.',
      'Lift your shoulders towards your ears, pause and lower.',
    ],
    mistake: MISTAKE.rollingShoulders,
  },
  backpack_shrug: {
    cues: [
      'Hold a filled backpack in both hands, or a bag in each.',
      'Lift your shoulders towards your ears, wait two seconds and lower.',
    ],
    mistake: MISTAKE.rollingShoulders,
  },
};
