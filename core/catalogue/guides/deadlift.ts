import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const DEADLIFT_GUIDES: Guides = {
  deadlift: {
    cues: [
      'Stand with the bar over the middle of your feet. Bend and grip it just outside your legs.',
      'Tighten your belly and stand up, back straight, bar against your legs.',
      'Lower it to the floor the same way.',
    ],
    mistake: 'Rounding your back as the bar leaves the floor. Lift your chest first, and don’t jerk.',
  },
  sumo_deadlift: {
    cues: [
      'Stand wide, toes out, and grip the bar between your knees.',
      'Tighten your belly and stand up, back straight, bar against your legs.',
      'Lower it to the floor the same way.',
    ],
    mistake: MISTAKE.kneesIn,
  },
  rack_pull: {
    cues: [
      'Rest the bar on the safety bars, just below your knees.',
      'Grip it, tighten your belly and stand tall with your back straight.',
      'Lower it gently onto the safety bars.',
    ],
    mistake: 'Leaning back at the top. Stop when you are upright.',
  },
  dumbbell_deadlift: {
    cues: [
      'Stand with a dumbbell at each side.',
      'Bend your hips and knees until the weights reach mid-shin, back straight, then stand.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.roundBack,
  },
  trap_bar_deadlift: {
    cues: [
      'Stand inside the six-sided bar and grip the middle of its handles.',
      'Tighten your belly and stand up with your back straight.',
      'Lower it to the floor the same way.',
    ],
    mistake: 'Lifting your hips before your chest. Raise them together.',
  },
  smith_machine_deadlift: {
    cues: [
      'Set the bar at mid-shin and stand with it over the middle of your feet.',
      'Tighten your belly and stand up with your back straight, then lower it.',
      CUE.ontoHooks,
    ],
    mistake: 'Standing too far from the bar. It should brush your legs.',
  },
};
