import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const CALF_GUIDES: Guides = {
  machine_calf_raise: {
    cues: [
      'Stand under the pads with the balls of your feet on the step.',
      'Let your heels sink, then rise as high as you can, knees straight.',
      'Bend your knees to set the weight down.',
    ],
    mistake: MISTAKE.bouncingHeels,
  },
  seated_calf_raise: {
    cues: [
      'Sit with the pad just above your knees and the balls of your feet on the step.',
      'Let your heels sink, then lift them as high as you can.',
      'Put the catch back on before you get out.',
    ],
    mistake: MISTAKE.bouncingHeels,
  },
  dumbbell_calf_raise: {
    cues: [
      'Stand tall with a dumbbell in each hand.',
      'Rise onto your toes as high as you can, then lower slowly.',
    ],
    mistake: 'Rolling onto your little toes. Push through your big toes.',
  },
  single_leg_dumbbell_calf_raise: {
    cues: [
      'Stand on one foot, a dumbbell in one hand and the other hand on a wall.',
      'Rise as high as you can, then lower slowly.',
      CUE.eachLeg,
    ],
    mistake: 'Bending your knee to spring up. Keep that leg straight.',
  },
  calf_raise: {
    cues: [
      'Stand with the balls of your feet on the bottom stair and hold the rail, or stand on the floor.',
      'Lower your heels, then rise as high as you can.',
    ],
    mistake: MISTAKE.bouncingHeels,
  },
  single_leg_calf_raise: {
    cues: [
      'Stand with the ball of one foot on the bottom stair and hold the rail.',
      'Lower your heel, then rise as high as you can.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.bouncingHeels,
  },
  calf_press: {
    cues: [
      'Sit in the leg press with the balls of your feet on the platform’s lower edge.',
      'With your legs almost straight, push with your toes, then let them come back.',
      'Leave any safety catch on, in case a foot slips.',
    ],
    mistake: 'Bending your knees to help. Move only your ankles.',
  },
  barbell_calf_raise: {
    cues: [
      'Stand in the rack, safety bars set, with the bar on your upper back.',
      'Rise onto your toes as high as you can, then lower slowly.',
      'To finish, walk the bar back onto its hooks.',
    ],
    mistake: 'Bending your knees to spring up. Keep your legs straight.',
  },
  smith_machine_calf_raise: {
    cues: [
      'Set the stops, and stand with the bar on your upper back.',
      'Rise onto your toes as high as you can, then lower slowly.',
      CUE.ontoHooks,
    ],
    mistake: 'Bending your knees to spring up. Keep your legs straight.',
  },
};
