import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const GRIP_GUIDES: Guides = {
  dumbbell_wrist_curl: {
    cues: [
      'Sit with your forearms on your thighs, palms up and hands past your knees.',
      'Let the dumbbells sink, then bend your wrists up.',
    ],
    mistake: MISTAKE.forearmsLift,
  },
  barbell_wrist_curl: {
    cues: [
      'Sit holding a short bar, forearms on your thighs, palms up and hands past your knees.',
      'Let it sink, then bend your wrists up.',
    ],
    mistake: MISTAKE.forearmsLift,
  },
  dumbbell_wrist_extension: {
    cues: [
      'Sit with your forearms on your thighs, palms down and hands past your knees.',
      'Let the dumbbells sink, then lift your knuckles as high as is comfortable.',
    ],
    mistake: MISTAKE.forearmsLift,
  },
  barbell_wrist_extension: {
    cues: [
      'Sit holding a short bar, forearms on your thighs, palms down and hands past your knees.',
      'Let it sink, then lift your knuckles as high as is comfortable.',
    ],
    mistake: MISTAKE.forearmsLift,
  },
  dead_hang: {
    cues: [
      'Grip the bar at shoulder width and lift your feet.',
      'Hang still with straight arms. Put your feet down before your grip gives out.',
      CUE.firmBar,
    ],
    mistake: 'Holding your breath. Breathe slowly throughout.',
  },
};
