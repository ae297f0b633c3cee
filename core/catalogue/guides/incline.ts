import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const INCLINE_GUIDES: Guides = {
  incline_dumbbell_press: {
    cues: [
      'Raise the bench to about 30 degrees and lie back with the dumbbells at your shoulders.',
      'Press until your arms are straight, then lower them beside your upper chest.',
      CUE.sitUpAfter,
    ],
    mistake: 'Setting the bench so steep that your shoulders take over. Two or three notches are enough.',
  },
  incline_barbell_press: {
    cues: [
      'Raise the bench to about 30 degrees. Set the safety bars or ask someone to stand by.',
      'Lower the bar to just below your collarbones, then press up.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Lifting your hips off the bench. Keep them down and your feet flat.',
  },
  incline_machine_press: {
    cues: [
      'Set the seat so that the handles are level with your upper chest.',
      'Press until your arms are almost straight, then return slowly.',
    ],
    mistake: MISTAKE.shouldersForward,
  },
  low_to_high_cable_press: {
    cues: [
      'Face away from two low pulleys, handles by your chest and one foot forward.',
      'Press up and forward to eye level, then return slowly.',
      'Step back before you let go.',
    ],
    mistake: MISTAKE.leaningPress,
  },
  band_incline_press: {
    cues: [
      'Tie the band low behind you and hold its ends by your chest, one foot forward.',
      'Press up and forward to eye level, then return slowly.',
      CUE.firmAnchor,
    ],
    mistake: MISTAKE.shouldersForward,
  },
  smith_machine_incline_press: {
    cues: [
      'Raise the bench to about 30 degrees and set the stops just above your chest.',
      'Lower the bar to just below your collarbones, then press up.',
      CUE.ontoHooks,
    ],
    mistake: MISTAKE.elbowsOut,
  },
};
