import type { Guides } from '../../model/exercise';

export const CLEAN_GUIDES: Guides = {
  power_clean: {
    cues: [
      'Learn this from a coach, with a light bar.',
      'Lift it from the floor, then jump it up and catch it on the front of your shoulders, knees bent.',
      'Lower it to your thighs, then the floor. If you miss, push it away and step back.',
    ],
    mistake: 'Curling the bar with your arms. Keep them straight until your legs have finished.',
  },
  clean: {
    cues: [
      'Learn this from a coach, with a light bar.',
      'Lift it from the floor, jump it up and catch it on the front of your shoulders in a deep squat. Stand.',
      'If you miss, push it away and step back.',
    ],
    mistake: 'Letting the bar swing away from you. Keep it close all the way up.',
  },
};
