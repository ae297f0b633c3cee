import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const OBLIQUE_GUIDES: Guides = {
  pallof_press: {
    cues: [
      'Stand side-on to a chest-high pulley, holding the handle at your chest in both hands.',
      'Push it straight out without letting it turn you, pause and bring it back.',
      CUE.eachSide,
    ],
    mistake: 'Turning towards the pulley. Keep your hands in front of your breastbone.',
  },
  cable_woodchop: {
    cues: [
      'Stand side-on to the high pulley, holding the handle in both hands.',
      'Pull it down across your body to the far hip, turning with it, then return slowly.',
      CUE.eachSide,
    ],
    mistake: 'Twisting only your lower back. Let your hips and back foot turn too.',
  },
  band_pallof_press: {
    cues: [
      'Tie the band at chest height and stand side-on, holding it at your chest.',
      'Push it straight out without letting it turn you, then bring it back.',
      CUE.firmAnchor,
      CUE.eachSide,
    ],
    mistake: 'Turning towards the knot. Keep your hands in front of your breastbone.',
  },
  dumbbell_side_bend: {
    cues: [
      'Stand with one dumbbell at your side.',
      'Lean sideways to slide it towards your knee, then come upright.',
      CUE.eachSide,
    ],
    mistake: 'Tipping forward. Move straight to the side.',
  },
  kneeling_side_plank_lift: {
    cues: [
      'Lie on your side, knees bent, propped on your forearm with the elbow under your shoulder.',
      'Lift your hips in line with your knees and shoulders, then lower.',
      CUE.eachSide,
    ],
    mistake: MISTAKE.hipsBehind,
  },
  side_plank_lift: {
    cues: [
      'Lie on your side, legs straight, propped on your forearm with the elbow under your shoulder.',
      'Lift your hips until your body is straight, then lower.',
      CUE.eachSide,
    ],
    mistake: MISTAKE.hipsBehind,
  },
  kneeling_side_plank: {
    cues: [
      'Lie on your side, knees bent, propped on your forearm with the elbow under your shoulder.',
      'Lift your hips in line with your knees and shoulders, and hold.',
      'Do the time on each side.',
    ],
    mistake: MISTAKE.hipsBehind,
  },
  side_plank: {
    cues: [
      'Lie on your side, legs straight, propped on your forearm with the elbow under your shoulder.',
      'Lift your hips until your body is straight, and hold.',
      'Do the time on each side.',
    ],
    mistake: MISTAKE.hipsSag,
  },
  russian_twist: {
    cues: [
      'Sit on the floor, knees bent, and lean back a little with your back straight.',
      'Turn your chest to one side, then the other.',
      CUE.bothSides,
    ],
    mistake: 'Moving only your arms. Turn your shoulders with them.',
  },
};
