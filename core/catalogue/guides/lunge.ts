import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const LUNGE_GUIDES: Guides = {
  dumbbell_split_squat: {
    cues: [
      'Stand in a long stride with a dumbbell in each hand.',
      'Lower your back knee almost to the floor, then rise. Your feet stay put.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  dumbbell_reverse_lunge: {
    cues: [
      'Stand with a dumbbell in each hand.',
      'Step back, lower that knee almost to the floor, then push through your front foot to stand.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  dumbbell_bulgarian_split_squat: {
    cues: [
      'Hold two dumbbells and rest one foot on a chair or bench behind you.',
      'Lower until your front thigh is about level, then rise.',
      CUE.firmSeat,
      CUE.eachLeg,
    ],
    mistake: 'Standing too close, so that your front heel lifts. Move that foot further out.',
  },
  dumbbell_step_up: {
    cues: [
      'Hold two dumbbells and put one whole foot on the bench.',
      'Stand up on it, then step down slowly.',
      CUE.firmBench,
      CUE.eachLeg,
    ],
    mistake: 'Springing off the lower foot. Let the top leg lift you.',
  },
  dumbbell_walking_lunge: {
    cues: [
      'Hold two dumbbells and take a long step forward.',
      'Lower your back knee almost to the floor, then rise into the next step.',
      'A step with each leg is one rep.',
    ],
    mistake: MISTAKE.narrowStride,
  },
  dumbbell_side_lunge: {
    cues: [
      'Hold one dumbbell at your chest and step wide to one side.',
      'Sit back over that foot with the other leg straight, then push back to standing.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.heelsUp,
  },
  barbell_reverse_lunge: {
    cues: [
      'Set the safety bars below hip height and rest the bar on your upper back.',
      'Step back, lower that knee almost to the floor, then stand.',
      CUE.ontoSafetyBars,
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  barbell_split_squat: {
    cues: [
      'Set the safety bars below hip height. Stand in a long stride, the bar on your upper back.',
      'Lower your back knee almost to the floor, then rise.',
      CUE.ontoSafetyBars,
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  single_leg_press: {
    cues: [
      'Sit right back with one foot on the platform, in line with your hip.',
      'Bend that knee to a right angle, then press until it is almost straight.',
      'Put any safety catch back on before you change legs.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.kneeIn,
  },
  cable_reverse_lunge: {
    cues: [
      'Face the low pulley and hold the handle at your chest.',
      'Step back, lower that knee almost to the floor, then stand.',
      CUE.eachLeg,
    ],
    mistake: 'Letting the cable pull you forward. Keep your chest up.',
  },
  band_split_squat: {
    cues: [
      'Stand in a long stride, front foot on the band and its ends at your shoulders.',
      'Lower your back knee almost to the floor, then rise.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  supported_split_squat: {
    cues: [
      'Stand in a long stride with one hand on a wall.',
      'Lower your back knee as far as is comfortable, then rise.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  split_squat: {
    cues: [
      'Stand in a long stride, back heel lifted.',
      'Lower your back knee almost to the floor, then rise. Your feet stay put.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  reverse_lunge: {
    cues: [
      'Stand tall, then take a long step back.',
      'Lower that knee almost to the floor, then push through your front foot to stand.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
  bulgarian_split_squat: {
    cues: [
      'Stand in a long stride with your back foot on a sofa or chair.',
      'Lower until your front thigh is about level, then rise.',
      CUE.firmSeat,
      CUE.eachLeg,
    ],
    mistake: 'Standing too close, so that your front heel lifts. Move that foot further out.',
  },
  skater_squat: {
    cues: [
      'Stand on one leg with a cushion behind you, arms out ahead.',
      'Lower your other knee to touch it, then stand.',
      'If you wobble, put your back foot down.',
      CUE.eachLeg,
    ],
    mistake: 'Dropping onto your knee. Add a cushion until you can lower slowly.',
  },
  step_up: {
    cues: [
      'Put one whole foot on the bench.',
      'Stand up on it, then step down slowly.',
      CUE.firmBench,
      CUE.eachLeg,
    ],
    mistake: 'Springing off the lower foot. Let the top leg lift you.',
  },
  side_lunge: {
    cues: [
      'Step wide to one side, toes forward.',
      'Sit back over that foot with the other leg straight, then push back to standing.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.heelsUp,
  },
  dumbbell_lunge: {
    cues: [
      'Hold two dumbbells and take a long step forward.',
      'Lower your back knee almost to the floor, then push back to where you started.',
      CUE.eachLeg,
    ],
    mistake: 'Taking too short a step, so that your front heel lifts. Step further.',
  },
  lunge: {
    cues: [
      'Stand tall, then take a long step forward.',
      'Lower your back knee almost to the floor, then push back to where you started.',
      CUE.eachLeg,
    ],
    mistake: 'Taking too short a step, so that your front heel lifts. Step further.',
  },
  barbell_lunge: {
    cues: [
      'With the bar on your upper back, take a long step forward.',
      'Lower your back knee almost to the floor, then push back. If you get stuck, drop the bar behind you.',
      CUE.eachLeg,
    ],
    mistake: MISTAKE.narrowStride,
  },
};
