import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const REAR_DELT_GUIDES: Guides = {
  face_pull: {
    cues: [
      'Set the rope at eye level, hold both ends and step back.',
      'Pull them apart towards your ears, elbows high, then return slowly.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  machine_reverse_fly: {
    cues: [
      'Sit facing the pad, with the handles at shoulder height.',
      'Sweep your arms out until they are in line with your body, then return slowly.',
    ],
    mistake: MISTAKE.shrugging,
  },
  dumbbell_reverse_fly: {
    cues: [
      'Hold two light dumbbells and lean well forward, back straight and elbows slightly bent.',
      'Lift them out sideways to shoulder height, then lower slowly.',
    ],
    mistake: MISTAKE.swinging,
  },
  band_pull_apart: {
    cues: [
      'Hold the band out in front of your shoulders, arms straight.',
      'Pull your hands apart until it touches your chest, then return slowly.',
    ],
    mistake: MISTAKE.shrugging,
  },
  band_face_pull: {
    cues: [
      'Tie the band at eye level, hold both ends and step back.',
      'Pull your hands to your ears, elbows high, then return slowly.',
      CUE.firmAnchor,
    ],
    mistake: MISTAKE.shrugging,
  },
  prone_t_raise: {
    cues: [
      'Lie face down with your arms out to the sides, thumbs up.',
      'Lift your arms off the floor, wait two seconds and lower.',
    ],
    mistake: 'Lifting your head. Keep looking at the floor.',
  },
  reverse_snow_angel: {
    cues: [
      'Lie face down with your hands by your hips, just off the floor.',
      'Sweep them out and overhead as far as is comfortable, then back.',
    ],
    mistake: 'Lifting your head. Keep looking at the floor.',
  },
  cable_reverse_fly: {
    cues: [
      'Face two shoulder-high pulleys and take each cable in the opposite hand.',
      'Sweep your arms out until they are in line with your body, then return slowly.',
    ],
    mistake: MISTAKE.shrugging,
  },
};
