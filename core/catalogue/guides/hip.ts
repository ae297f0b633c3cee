import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const HIP_GUIDES: Guides = {
  machine_hip_abduction: {
    cues: [
      'Sit with the pads against the outside of your knees.',
      'Push your knees apart as far as is comfortable, then close slowly.',
    ],
    mistake: 'Letting the weights slam down. Take two seconds to close.',
  },
  machine_hip_adduction: {
    cues: [
      'Sit with the pads inside your knees, only as wide as is comfortable.',
      'Squeeze your knees together, then open slowly.',
      'Release the lever to close the pads before you get out.',
    ],
    mistake: 'Starting too wide. You should feel no more than a gentle stretch.',
  },
  cable_hip_abduction: {
    cues: [
      'Stand side-on to the low pulley, strap it to your far ankle and hold on.',
      'Lift that leg out to the side as far as you can stay upright, then lower.',
      CUE.eachLeg,
    ],
    mistake: 'Leaning away to lift higher. Stay upright.',
  },
  band_side_step: {
    cues: [
      'Loop the band round your legs, just above the knees, and bend them a little.',
      'Take a wide step to one side, then one back. That is one rep.',
    ],
    mistake: MISTAKE.kneesIn,
  },
  side_lying_leg_raise: {
    cues: [
      'Lie on your side, one hip above the other.',
      'Lift your top leg about halfway to upright, toes forward, then lower slowly.',
      CUE.eachLeg,
    ],
    mistake: 'Rolling backwards. Keep your top hip over the bottom one.',
  },
  cable_glute_kickback: {
    cues: [
      'Strap the low cable to one ankle, face the machine, lean in and hold on.',
      'Push that leg back until it is in line with your body, then return.',
      CUE.eachLeg,
    ],
    mistake: 'Arching your back to kick higher. Keep your belly tight.',
  },
};
