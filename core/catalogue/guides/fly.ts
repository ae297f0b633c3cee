import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const FLY_GUIDES: Guides = {
  cable_fly: {
    cues: [
      'Stand between two pulleys, a handle in each hand, one foot forward and elbows slightly bent.',
      'Sweep your hands together in front of your chest, then open slowly.',
      'Step back before you let go.',
    ],
    mistake: MISTAKE.flyTooFar,
  },
  machine_fly: {
    cues: [
      'Sit with the handles at chest height, elbows slightly bent.',
      'Bring them together, then open until your arms are in line with your body.',
      CUE.weightDown,
    ],
    mistake: MISTAKE.flyTooFar,
  },
  dumbbell_fly: {
    cues: [
      'Lie on the bench with the dumbbells over your chest, elbows slightly bent.',
      'Open your arms until they are level, then bring them back together.',
      CUE.sitUpAfter,
    ],
    mistake: MISTAKE.flyTooFar,
  },
  dumbbell_floor_fly: {
    cues: [
      'Lie on the floor with the dumbbells over your chest, elbows slightly bent.',
      'Open until your upper arms touch the floor, then bring them back together.',
    ],
    mistake: 'Bending your elbows more as you lift. Keep the same slight bend.',
  },
  band_fly: {
    cues: [
      'Tie the band behind you at chest height and hold its ends out wide.',
      'Sweep your hands together, then open slowly.',
      CUE.firmAnchor,
    ],
    mistake: MISTAKE.flyTooFar,
  },
  door_frame_chest_squeeze: {
    cues: [
      'Put a forearm on each side of a doorway and lean through to a gentle stretch.',
      'Press into the frame to bring yourself upright.',
      CUE.firmFrame,
    ],
    mistake: MISTAKE.flyTooFar,
  },
  kneeling_sliding_fly: {
    cues: [
      'Kneel on a smooth floor with a towel under each hand.',
      'Slide your hands a little way apart, then pull them back together.',
      'If you get stuck, bend your elbows and lie down.',
    ],
    mistake: MISTAKE.flyTooFar,
  },
  incline_dumbbell_fly: {
    cues: [
      'Lie on a bench raised about 30 degrees, dumbbells over your chest and elbows slightly bent.',
      'Open your arms until they are level, then bring them back together.',
      CUE.sitUpAfter,
    ],
    mistake: MISTAKE.flyTooFar,
  },
};
