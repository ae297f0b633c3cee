import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const ROMANIAN_GUIDES: Guides = {
  romanian_deadlift: {
    cues: [
      'Stand holding the bar against your thighs, knees slightly bent.',
      'Push your hips back and slide it down until the backs of your thighs feel tight, then stand.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.roundBack,
  },
  dumbbell_romanian_deadlift: {
    cues: [
      'Stand with the dumbbells against your thighs, knees slightly bent.',
      'Push your hips back and slide them down until the backs of your thighs feel tight, then stand.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.roundBack,
  },
  staggered_dumbbell_romanian_deadlift: {
    cues: [
      'Hold two dumbbells and set one foot half a step back, on its toes.',
      'Push your hips back until the back of your front thigh feels tight, then stand.',
      CUE.eachLeg,
    ],
    mistake: 'Leaning on the back foot. It is only there for balance.',
  },
  single_leg_dumbbell_romanian_deadlift: {
    cues: [
      'Stand on one leg with a dumbbell in each hand.',
      'Tip forward as the other leg reaches back, until the back of your thigh feels tight. Stand up.',
      'If you wobble, put your foot down.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  cable_pull_through: {
    cues: [
      'Face away from the low pulley, holding the rope between your legs.',
      'Push your hips back until the backs of your thighs feel tight, then stand tall.',
      CUE.weightDown,
    ],
    mistake: 'Pulling with your arms. Keep them straight and move your hips.',
  },
  back_extension: {
    cues: [
      'Lock your ankles in, with the pad just below your hip bones.',
      'Fold forward at the hips, then rise until your body is straight.',
      'Hold the handles to get off.',
    ],
    mistake: 'Swinging up past straight. Stop when your back is in line with your legs.',
  },
  barbell_good_morning: {
    cues: [
      'Set the safety bars at waist height and rest the bar on your upper back, knees slightly bent.',
      'Push your hips back until the backs of your thighs feel tight, then stand.',
      CUE.ontoSafetyBars,
    ],
    mistake: MISTAKE.roundBack,
  },
  band_romanian_deadlift: {
    cues: [
      'Stand on the band and grip it low enough to feel it pull.',
      'Push your hips back until the backs of your thighs feel tight, then stand tall.',
      'Let it go slack before you step off.',
    ],
    mistake: MISTAKE.roundBack,
  },
  staggered_band_romanian_deadlift: {
    cues: [
      'Stand on the band with your front foot, the other on its toes behind.',
      'Push your hips back until the back of your front thigh feels tight, then stand.',
      CUE.eachLeg,
    ],
    mistake: 'Leaning on the back foot. It is only there for balance.',
  },
  hip_hinge: {
    cues: [
      'Stand with your back to a wall, a short step from it, hands on your chest.',
      'Push your hips back to touch it, back straight, then stand tall.',
    ],
    mistake: 'Squatting down. Bend your knees only a little and send your hips back.',
  },
  single_leg_hip_hinge: {
    cues: [
      'Stand on one leg, near a wall for balance.',
      'Tip forward as the other leg reaches back, until the back of your thigh feels tight. Stand up.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.hipsTurn,
  },
  machine_back_extension: {
    cues: [
      'Sit with the pad across your shoulder blades and your feet planted.',
      'Push back until your body is straight, then come forward slowly.',
    ],
    mistake: 'Throwing yourself back. Move slowly and stop at straight.',
  },
};
