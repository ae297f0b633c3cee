import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const LEG_EXTENSION_GUIDES: Guides = {
  leg_extension: {
    cues: [
      'Sit with your knees in line with the machine’s hinge and the pad above your ankles.',
      'Straighten your legs, pause, and lower slowly.',
    ],
    mistake: 'Kicking the weight up. Lift it smoothly, with your hips on the seat.',
  },
  band_leg_extension: {
    cues: [
      'Sit on a chair, with the band looped from a back leg of it to your ankle.',
      'Straighten your knee, pause, and lower slowly.',
      CUE.firmChair,
      CUE.eachLeg,
    ],
    mistake: 'Letting the band snap your foot back. Take two seconds to lower.',
  },
  wall_slide_squat: {
    cues: [
      'Lean your back on a wall, feet a long step out on a floor that grips.',
      'Slide down until your thighs are level, wait two seconds and slide up.',
    ],
    mistake: 'Standing too close to the wall. At the bottom, your knees should be over your ankles.',
  },
  kneeling_lean_back: {
    cues: [
      'Kneel on something soft, straight from knees to head.',
      'Lean back a little way, then use your thighs to come upright.',
      'If you can’t come back, sit down on your heels.',
    ],
    mistake: 'Bending at the hips. Squeeze your buttocks to stay straight.',
  },
  wall_sit: {
    cues: [
      'Lean your back on a wall, feet a long step out on a floor that grips.',
      'Slide down until your thighs are level, or as near as is comfortable, and hold.',
      'To stop, push on the wall and slide up.',
    ],
    mistake: 'Resting your hands on your thighs. Let your arms hang.',
  },
  single_leg_wall_sit: {
    cues: [
      'Slide your back down a wall until your thighs are nearly level.',
      'Lift one foot just off the floor and hold. Do the time on each leg.',
      'To stop, put the foot down and slide up.',
    ],
    mistake: MISTAKE.hipsTurn,
  },
};
