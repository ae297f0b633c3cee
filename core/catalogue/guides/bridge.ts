import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const BRIDGE_GUIDES: Guides = {
  barbell_hip_thrust: {
    cues: [
      'Sit with your shoulder blades on the bench and a padded bar across your hips.',
      'Lift your hips until your body is level, then lower. Sit down to finish.',
      CUE.firmBench,
    ],
    mistake: MISTAKE.archedBridge,
  },
  machine_hip_thrust: {
    cues: [
      'Fasten the pad across your hips and plant your feet.',
      'Lift your hips until your body is level, then lower.',
      'Set the weight down before you undo the pad.',
    ],
    mistake: MISTAKE.archedBridge,
  },
  dumbbell_glute_bridge: {
    cues: [
      'Lie on your back, knees bent, holding one dumbbell across your hips.',
      'Lift your hips until they are in line with your knees and shoulders, then lower.',
    ],
    mistake: MISTAKE.archedBridge,
  },
  dumbbell_hip_thrust: {
    cues: [
      'Sit on the floor, shoulder blades on a sofa or bench, one dumbbell on your hips.',
      'Lift your hips until your body is level, then lower.',
      CUE.firmSeat,
    ],
    mistake: MISTAKE.archedBridge,
  },
  single_leg_dumbbell_hip_thrust: {
    cues: [
      'Lean your shoulder blades on a sofa or bench, one foot down and a dumbbell on that hip.',
      'Lift your hips until your body is level, then lower.',
      CUE.firmSeat,
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  barbell_glute_bridge: {
    cues: [
      'Lie on your back, knees bent, holding a padded bar across your hips.',
      'Lift your hips until they are in line with your knees and shoulders.',
      'To finish, lower them and roll the bar towards your feet.',
    ],
    mistake: MISTAKE.archedBridge,
  },
  band_glute_bridge: {
    cues: [
      'Lie on your back, knees bent. Lay the band over your hips and pin its ends to the floor.',
      'Lift your hips until they are in line with your knees and shoulders, then lower.',
    ],
    mistake: MISTAKE.archedBridge,
  },
  glute_bridge: {
    cues: [
      'Lie on your back, knees bent, feet flat and close to your hips.',
      'Squeeze your buttocks to lift your hips in line with your knees and shoulders, then lower.',
    ],
    mistake: MISTAKE.archedBridge,
  },
  single_leg_glute_bridge: {
    cues: [
      'Lie on your back with one foot flat, hugging the other knee.',
      'Lift your hips in line with your knee and shoulders, then lower.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  single_leg_hip_thrust: {
    cues: [
      'Lean your shoulder blades on a sofa, with one foot on the floor.',
      'Lift your hips until your body is level, then lower.',
      CUE.firmSeat,
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
};
