import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const RAISE_GUIDES: Guides = {
  dumbbell_lateral_raise: {
    cues: [
      'Stand with a dumbbell at each side, elbows slightly bent.',
      'Lift them out sideways to shoulder height, then lower slowly.',
    ],
    mistake: MISTAKE.swinging,
  },
  cable_lateral_raise: {
    cues: [
      'Stand side-on to the low pulley, the handle in your far hand.',
      'Lift it out sideways to shoulder height, then lower slowly.',
      CUE.eachArm,
    ],
    mistake: MISTAKE.shrugging,
  },
  machine_lateral_raise: {
    cues: [
      'Sit with the pads on your arms and your shoulders in line with the machine’s hinges.',
      'Lift your elbows to shoulder height, then lower slowly.',
    ],
    mistake: MISTAKE.shrugging,
  },
  dumbbell_front_raise: {
    cues: [
      'Stand with the dumbbells in front of your thighs.',
      'Lift them forward to shoulder height, arms almost straight, then lower slowly.',
    ],
    mistake: MISTAKE.swinging,
  },
  band_lateral_raise: {
    cues: [
      'Stand on a light band with an end in each hand.',
      'Lift your hands out sideways to shoulder height, then lower slowly.',
    ],
    mistake: MISTAKE.shrugging,
  },
  bottle_lateral_raise: {
    cues: [
      'Hold a full water bottle in each hand.',
      'Lift them out sideways, no higher than your shoulders, wait two seconds and lower.',
    ],
    mistake: MISTAKE.shrugging,
  },
  wall_angel: {
    cues: [
      'Stand with your back and forearms against a wall, elbows bent.',
      'Slide your arms up as far as is comfortable, then back down.',
    ],
    mistake: 'Arching your back to reach higher. Keep your ribs against the wall.',
  },
  seated_dumbbell_lateral_raise: {
    cues: [
      'Sit tall on a chair or bench with a dumbbell at each side.',
      'Lift them out sideways to shoulder height, then lower slowly.',
      CUE.firmSeat,
    ],
    mistake: MISTAKE.shrugging,
  },
  cable_front_raise: {
    cues: [
      'Face away from the low pulley, holding its bar with the cable between your legs.',
      'Lift it forward to shoulder height, arms almost straight, then lower slowly.',
    ],
    mistake: MISTAKE.swinging,
  },
  barbell_upright_row: {
    cues: [
      'Hold a short bar in front of your thighs, hands shoulder-width apart.',
      'Lift your elbows out and up until the bar reaches your lower chest, then lower.',
    ],
    mistake: 'Pulling up to your chin. Keep your elbows no higher than your shoulders.',
  },
};
