import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const PRESS_GUIDES: Guides = {
  barbell_bench_press: {
    cues: [
      'Set the safety bars just below chest height, or ask someone to stand by. Lie with your eyes under the bar.',
      'Lower it to your lower chest, then press until your arms are straight.',
      CUE.ontoSafetyBars,
    ],
    mistake: MISTAKE.elbowsOut,
  },
  flat_bench_dumbbell_press: {
    cues: [
      'Sit with the dumbbells on your thighs, then lie back and hold them over your chest.',
      'Lower them beside your chest, then press until your arms are straight.',
      CUE.sitUpAfter,
    ],
    mistake: MISTAKE.elbowsOut,
  },
  machine_chest_press: {
    cues: [
      'Set the seat so that the handles are level with the middle of your chest.',
      'Press until your arms are almost straight, then return slowly.',
    ],
    mistake: MISTAKE.shouldersForward,
  },
  dumbbell_bench_press: {
    cues: [
      'Lie on the floor, knees bent, with the dumbbells over your chest.',
      'Lower until your upper arms touch the floor, then press back up.',
      'To finish, rest your elbows and set the weights down beside you.',
    ],
    mistake: MISTAKE.elbowsOut,
  },
  paused_dumbbell_floor_press: {
    cues: [
      'Lie on the floor, knees bent, with the dumbbells over your chest.',
      'Take three seconds to lower, wait two with your arms just touching the floor, then press.',
      'To finish, set the weights down beside you.',
    ],
    mistake: 'Resting on the floor in the pause. Keep holding the weight up.',
  },
  barbell_floor_press: {
    cues: [
      'Lie on the floor under a bar on low hooks, with the safety bars just above your chest.',
      'Lower until your upper arms touch the floor, then press back up.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Banging your elbows on the floor. Touch it gently.',
  },
  smith_machine_bench_press: {
    cues: [
      'Set the stops just above your chest, and the bench so that the bar comes to your lower chest.',
      'Lower the bar, then press until your arms are straight.',
      CUE.ontoHooks,
    ],
    mistake: MISTAKE.elbowsOut,
  },
  cable_chest_press: {
    cues: [
      'Face away from two chest-high pulleys, a handle in each hand and one foot forward.',
      'Press until your arms are straight, then return slowly.',
      'Step back before you let go.',
    ],
    mistake: MISTAKE.shouldersForward,
  },
  band_chest_press: {
    cues: [
      'Pass the band behind your upper back and hold its ends by your chest.',
      'Press forward until your arms are straight, then return slowly.',
    ],
    mistake: 'Letting the band ride up to your neck. Run it under your armpits.',
  },
  band_push_up: {
    cues: [
      'Stretch the band across your upper back and pin its ends under your hands.',
      'With your body straight, lower your chest almost to the floor and press up.',
      'Kneel before you lift your hands.',
    ],
    mistake: MISTAKE.hipsSag,
  },
  wall_push_up: {
    cues: [
      'Stand a long step from a wall, with your hands on it at chest height.',
      'Bend your elbows until your face is near the wall, then push away.',
    ],
    mistake: MISTAKE.hipsSag,
  },
  incline_push_up: {
    cues: [
      'Put your hands on the edge of a worktop or table, and step back.',
      'With your body straight, lower your chest to the edge and press up.',
      CUE.firmSurface,
    ],
    mistake: MISTAKE.hipsSag,
  },
  knee_push_up: {
    cues: [
      'Kneel with your hands under your shoulders, straight from knees to head.',
      'Lower your chest almost to the floor, then press up.',
    ],
    mistake: 'Leaving your hips in the air. Bring them down with your chest.',
  },
  push_up: {
    cues: [
      'Start on your hands and toes, hands just wider than your shoulders.',
      'With your body straight, lower your chest almost to the floor and press up.',
      CUE.kneesDown,
    ],
    mistake: MISTAKE.hipsSag,
  },
  decline_push_up: {
    cues: [
      'Put your hands on the floor and your feet on a sofa or chair.',
      'With your body straight, lower your face almost to the floor and press up.',
      CUE.firmSeat,
    ],
    mistake: MISTAKE.hipsSag,
  },
  archer_push_up: {
    cues: [
      'Start on your hands and toes, hands very wide.',
      'Lower your chest towards one hand, keeping the other arm straight, then press up.',
      'Change sides each rep.',
    ],
    mistake: MISTAKE.twisting,
  },
  decline_bench_press: {
    cues: [
      'Hook your legs in and lie back on the downward bench. Ask someone to stand by, to take the bar if you get stuck.',
      'Lower it to your lower chest, then press up.',
      'Put it back on its hooks and sit up slowly.',
    ],
    mistake: 'Letting the bar drift towards your neck. Bring it to your lower chest.',
  },
  smith_machine_decline_press: {
    cues: [
      'Lie on a downward bench with your legs hooked in and the stops just above your chest.',
      'Lower the bar to your lower chest, then press up.',
      CUE.ontoHooks,
    ],
    mistake: MISTAKE.elbowsOut,
  },
  paused_bench_press: {
    cues: [
      'Set the safety bars just below chest height, or ask someone to stand by.',
      'Lower the bar to your lower chest, wait a second, then press up.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Resting the bar on your chest. Keep holding it up in the pause.',
  },
  plate_loaded_chest_press: {
    cues: [
      'Load both sides alike, and set the seat so that the handles are at the middle of your chest.',
      'Press until your arms are almost straight, then return slowly.',
    ],
    mistake: MISTAKE.shouldersForward,
  },
};
