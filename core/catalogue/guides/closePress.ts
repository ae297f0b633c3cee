import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const CLOSE_PRESS_GUIDES: Guides = {
  close_grip_bench_press: {
    cues: [
      'Set the safety bars just below chest height. Lie back and grip the bar at shoulder width.',
      'Lower it to your lower chest, elbows by your ribs, then press up.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Gripping so narrow that your wrists bend. Keep your hands over your shoulders.',
  },
  assisted_dip: {
    cues: [
      'Hold the bars and kneel on the pad. More weight gives more help.',
      'Lower until your upper arms are level, then press up.',
      CUE.stepOffPad,
    ],
    mistake: MISTAKE.shrugging,
  },
  dip: {
    cues: [
      'Hold yourself up on the dip bars, arms straight.',
      'Lean forward a little, lower until your upper arms are level, then press up.',
      'Put your feet on the step to finish.',
    ],
    mistake: 'Sinking too deep. Stop when your shoulders are level with your elbows.',
  },
  dumbbell_squeeze_press: {
    cues: [
      'Lie on your back and press two dumbbells against each other over your chest.',
      'Keep squeezing as you lower them to your chest and push up.',
    ],
    mistake: 'Letting the dumbbells part. Keep them touching throughout.',
  },
  close_grip_incline_push_up: {
    cues: [
      'Put your hands on the edge of a worktop, shoulder-width apart, and step back.',
      'Lower your chest to the edge, elbows by your ribs, and press up.',
      CUE.firmSurface,
    ],
    mistake: MISTAKE.elbowsWide,
  },
  close_grip_push_up: {
    cues: [
      'Start on your hands and toes, hands right under your shoulders.',
      'Lower your chest almost to the floor, elbows by your ribs, and press up.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.elbowsWide,
  },
  diamond_push_up: {
    cues: [
      'Start on your hands and toes, thumbs and first fingers touching under your chest.',
      'Lower your chest to your hands, then press up.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.elbowsWide,
  },
  bench_dip: {
    cues: [
      'Sit on the bench, hands on its edge, and slide your hips off the front.',
      'Bend your elbows no further than a right angle, then press up. Sit back to finish.',
      CUE.firmBench,
    ],
    mistake: 'Drifting away from the bench. Keep your back close to it.',
  },
};
