import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const MARCH_GUIDES: Guides = {
  farmer_march: {
    cues: [
      'Stand tall with a dumbbell at each side.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
      CUE.setThemDown,
    ],
    mistake: 'Swaying from side to side. Slow down and stay tall.',
  },
  front_rack_march: {
    cues: [
      'Rest a dumbbell on each shoulder, elbows forward.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
      CUE.setThemDown,
    ],
    mistake: MISTAKE.leaningBack,
  },
  overhead_march: {
    cues: [
      'Hold two dumbbells overhead with straight arms.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
      'Bring the weights to your shoulders before your arms tire.',
    ],
    mistake: MISTAKE.leaningBack,
  },
  suitcase_march: {
    cues: [
      'Stand tall with one dumbbell at your side.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
      CUE.eachSide,
    ],
    mistake: MISTAKE.leaningToWeight,
  },
  cable_suitcase_march: {
    cues: [
      'Stand side-on to the low pulley, the handle in your near hand.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
      CUE.eachSide,
    ],
    mistake: MISTAKE.leaningToWeight,
  },
  barbell_march: {
    cues: [
      'Stand in the rack, safety bars set, with the bar on your upper back.',
      'March slowly on the spot.',
      CUE.bothKnees,
      'To finish, walk the bar back onto its hooks.',
    ],
    mistake: 'Swaying from side to side. Lift your knees less high.',
  },
  band_resisted_march: {
    cues: [
      'Loop a short band round both feet and stand tall, near a wall for balance.',
      'Lift one knee towards hip height, then lower it slowly.',
      CUE.bothKnees,
    ],
    mistake: MISTAKE.leaningBack,
  },
  standing_march: {
    cues: [
      'Stand tall, near a wall for balance.',
      'Lift one knee to hip height, pause and lower it.',
      CUE.bothKnees,
    ],
    mistake: MISTAKE.leaningBack,
  },
  backpack_march: {
    cues: [
      'Hug a filled backpack to your chest.',
      'March slowly on the spot, knees to hip height.',
      CUE.bothKnees,
    ],
    mistake: MISTAKE.leaningBack,
  },
  bear_crawl_march: {
    cues: [
      'Start on your hands and knees, then raise your knees just off the floor.',
      'Lift one hand and the opposite foot a little, then put them back.',
      CUE.bothSides,
      CUE.kneesDown,
    ],
    mistake: 'Lifting your hips high. Keep your back level.',
  },
};
