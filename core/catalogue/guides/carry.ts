import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const CARRY_GUIDES: Guides = {
  farmer_carry: {
    cues: [
      'Clear a path, then bend your knees to pick up a dumbbell in each hand.',
      'Walk tall with short steps until the time is up.',
      CUE.setThemDown,
    ],
    mistake: 'Letting your shoulders slump forward. Keep your chest up and look ahead.',
  },
  front_rack_carry: {
    cues: [
      'Clear a path and rest a dumbbell on each shoulder, elbows forward.',
      'Walk tall with short steps until the time is up.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.leaningBack,
  },
  overhead_carry: {
    cues: [
      'Clear a path, check the ceiling and hold two dumbbells overhead, arms straight.',
      'Walk with short steps until the time is up.',
      'Bring the weights to your shoulders before your arms tire.',
    ],
    mistake: MISTAKE.leaningBack,
  },
  suitcase_carry: {
    cues: [
      'Clear a path, then bend your knees to pick up one dumbbell.',
      'Walk tall with it at your side. Do the time with each hand.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.leaningToWeight,
  },
  backpack_carry: {
    cues: [
      'Clear a path and hug a filled backpack to your chest.',
      'Walk tall with short steps until the time is up.',
      'Log its weight if you know it.',
    ],
    mistake: MISTAKE.leaningBack,
  },
};
