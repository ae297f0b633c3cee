import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const OVERHEAD_GUIDES: Guides = {
  overhead_press: {
    cues: [
      'Stand with the bar at your collarbones, hands just wider than your shoulders.',
      'Move your chin back and press up until your arms are straight, then lower.',
      'To finish, walk the bar back onto its hooks.',
    ],
    mistake: MISTAKE.leaningPress,
  },
  seated_dumbbell_shoulder_press: {
    cues: [
      'Sit tall on a chair or bench, dumbbells at your shoulders.',
      'Press up until your arms are straight, then lower. Finish with them on your thighs.',
      CUE.firmSeat,
    ],
    mistake: MISTAKE.leaningPress,
  },
  dumbbell_shoulder_press: {
    cues: [
      'Stand with the dumbbells at your shoulders and your belly tight.',
      'Press up until your arms are beside your ears, then lower.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.leaningPress,
  },
  arnold_press: {
    cues: [
      'Hold the dumbbells at chin height, palms facing you.',
      'Turn your palms forward as you press overhead, and back as you lower.',
    ],
    mistake: 'Rushing the turn. Spread it over the whole press.',
  },
  machine_shoulder_press: {
    cues: [
      'Set the seat so that the handles start level with your shoulders.',
      'Press until your arms are almost straight, then lower slowly.',
    ],
    mistake: 'Arching away from the pad. Keep your back against it.',
  },
  half_kneeling_dumbbell_press: {
    cues: [
      'Kneel on one knee, on something soft, with a dumbbell at the shoulder on that side.',
      'Press up until your arm is straight, then lower.',
      CUE.eachArm,
    ],
    mistake: 'Leaning to one side. Keep your shoulders level.',
  },
  push_press: {
    cues: [
      'Stand with the bar at your collarbones and bend your knees a little.',
      'Straighten them fast and press the bar overhead.',
      'Lower it to your shoulders, bending your knees as it lands.',
    ],
    mistake: 'Tipping forward as your knees bend. Go straight down and up.',
  },
  cable_shoulder_press: {
    cues: [
      'Stand between two low pulleys with the handles at your shoulders.',
      'Press up until your arms are straight, then lower.',
      CUE.weightDown,
    ],
    mistake: MISTAKE.leaningPress,
  },
  band_shoulder_press: {
    cues: [
      'Stand on the band and hold its ends at your shoulders.',
      'Press up until your arms are straight, then lower.',
      'Let it go slack before you step off.',
    ],
    mistake: MISTAKE.leaningPress,
  },
  paused_band_shoulder_press: {
    cues: [
      'Stand on the band and hold its ends at your shoulders.',
      'Press overhead, wait two seconds, then take three to lower.',
      'Let it go slack before you step off.',
    ],
    mistake: MISTAKE.leaningPress,
  },
  incline_pike_push_up: {
    cues: [
      'Put your hands on a table’s edge and push your hips back until your arms are by your ears.',
      'Bend your elbows to bring your head near the edge, then press away.',
      CUE.firmSurface,
    ],
    mistake: MISTAKE.hipsDropPike,
  },
  kneeling_pike_push_up: {
    cues: [
      'Kneel on the edge of a sofa and put your hands on the floor, hips high.',
      'Bend your elbows until your head is just above the floor, then press up.',
      CUE.firmSeat,
    ],
    mistake: MISTAKE.hipsDropPike,
  },
  pike_push_up: {
    cues: [
      'Start on your hands and toes, then walk your feet in to make an upside-down V.',
      'Bend your elbows until your head is just above the floor, then press up.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.hipsDropPike,
  },
  feet_raised_pike_push_up: {
    cues: [
      'Put your feet on a chair and your hands on the floor, hips over your shoulders.',
      'Lower until your head is just above the floor, then press up. Step down to finish.',
      CUE.firmChair,
    ],
    mistake: 'Resting on your head. Stop above the floor.',
  },
  smith_machine_overhead_press: {
    cues: [
      'Sit on an upright bench, the bar just in front of your face and the stops at shoulder height.',
      'Press up until your arms are straight, then lower to your chin.',
      CUE.ontoHooks,
    ],
    mistake: 'Sitting too far back. The bar should pass close to your face.',
  },
  seated_barbell_press: {
    cues: [
      'Sit on an upright bench in the rack, safety bars at shoulder height and the bar at your collarbones.',
      'Press up until your arms are straight, then lower.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Arching away from the bench. Keep your back against it.',
  },
};
