import type { Guides } from '../../model/exercise';
import { CUE } from './phrases';

export const STRAIGHT_ARM_GUIDES: Guides = {
  straight_arm_cable_pulldown: {
    cues: [
      'Face the high pulley, hold its bar and lean forward a little.',
      'Sweep it down to your thighs with straight arms, then let it rise to eye level.',
    ],
    mistake: 'Bending your elbows. Go lighter and keep your arms long.',
  },
  straight_arm_band_pulldown: {
    cues: [
      'Tie the band above head height, hold its ends and step back.',
      'Sweep your hands down to your hips with straight arms, then return slowly.',
      CUE.firmAnchor,
    ],
    mistake: 'Bending your elbows. Step closer and keep your arms long.',
  },
  scapular_pull_up: {
    cues: [
      'Hang from the bar with straight arms.',
      'Pull your shoulders down from your ears so that you rise a little, pause, then sink back.',
      CUE.firmBar,
    ],
    mistake: 'Bending your elbows. Only your shoulders move.',
  },
  prone_y_raise: {
    cues: [
      'Lie face down with your arms overhead in a Y, thumbs up.',
      'Lift them as far as is comfortable, wait two seconds and lower.',
    ],
    mistake: 'Arching your back to lift higher. Keep your chest on the floor.',
  },
  machine_pullover: {
    cues: [
      'Sit with your shoulders in line with the machine’s hinge and your elbows on the pads.',
      'Pull the bar over and down to your belly, then let it rise to a gentle stretch.',
      'Use the foot pedal, if there is one, to get in and out.',
    ],
    mistake: 'Pulling with your hands. Push with your elbows.',
  },
};
