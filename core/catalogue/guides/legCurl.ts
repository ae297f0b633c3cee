import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const LEG_CURL_GUIDES: Guides = {
  seated_leg_curl: {
    cues: [
      'Sit with your knees in line with the machine’s hinge, and lower the pad onto your thighs.',
      'Pull your heels down and under you, then let them rise slowly.',
    ],
    mistake: 'Sliding forward in the seat. Hold the handles and keep your hips back.',
  },
  lying_leg_curl: {
    cues: [
      'Lie face down, knees just off the bench and the pad above your heels.',
      'Pull your heels towards your buttocks, then lower slowly.',
    ],
    mistake: 'Lifting your hips. Keep them pressed into the bench.',
  },
  cable_leg_curl: {
    cues: [
      'Strap the low cable to one ankle, face the machine and hold on.',
      'Pull your heel towards your buttock, then lower slowly.',
      CUE.eachLeg,
    ],
    mistake: 'Swinging your thigh. Keep your knees side by side.',
  },
  band_leg_curl: {
    cues: [
      'Tie the band low, loop it round your ankles and lie face down, feet towards the knot.',
      'Pull your heels towards your buttocks, then lower slowly.',
      CUE.firmAnchor,
    ],
    mistake: 'Lifting your hips. Keep them pressed into the floor.',
  },
  dumbbell_leg_curl: {
    cues: [
      'Lie face down and squeeze one dumbbell firmly between your feet.',
      'Bend your knees until your shins are nearly upright, then lower slowly.',
      'Rest it on the floor before you relax your feet.',
    ],
    mistake: 'Bringing the dumbbell over your body, where it could fall on you. Stop short of upright.',
  },
  hamstring_walkout: {
    cues: [
      'Lie on your back, knees bent, and lift your hips.',
      'Walk your heels out in small steps until your legs are almost straight, then back. That is one rep.',
    ],
    mistake: 'Letting your hips sink. Walk out only as far as you can keep them up.',
  },
  sliding_leg_curl: {
    cues: [
      'Lie on your back on a smooth floor, heels on a towel, and lift your hips.',
      'Slide out until your legs are almost straight, then pull back in.',
      'If you cramp, lower your hips.',
    ],
    mistake: 'Letting your hips sink. Slide out only as far as you can keep them up.',
  },
  single_leg_sliding_leg_curl: {
    cues: [
      'Lie on your back on a smooth floor, one heel on a towel, and lift your hips and other leg.',
      'Slide out until your leg is almost straight, then pull back in.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  standing_leg_curl: {
    cues: [
      'Stand with your thigh against the pad and the roller just above that heel.',
      'Pull your heel towards your buttock, then lower slowly.',
      CUE.eachLeg,
    ],
    mistake: 'Arching your back. Keep your hips still.',
  },
  nordic_curl: {
    cues: [
      'Kneel on something soft, with your ankles under pads that will bear your full weight.',
      'Tip forward as slowly as you can, straight from knees to head.',
      'Catch yourself on your hands and push back up.',
    ],
    mistake: 'Bending at the hips. Squeeze your buttocks to stay straight.',
  },
};
