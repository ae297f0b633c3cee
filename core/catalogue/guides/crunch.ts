import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const CRUNCH_GUIDES: Guides = {
  cable_crunch: {
    cues: [
      'Kneel facing the high pulley, holding the rope beside your head.',
      'Curl your ribs down towards your hips, then uncurl slowly.',
      CUE.weightDown,
    ],
    mistake: 'Sitting back onto your heels. Keep your hips still and round your back.',
  },
  machine_crunch: {
    cues: [
      'Sit with the pad at your chest, or hold the handles by your head.',
      'Breathe out and curl your ribs towards your hips, then uncurl slowly.',
    ],
    mistake: 'Pulling with your arms. Let your belly do it.',
  },
  hanging_knee_raise: {
    cues: [
      'Hang still from the bar.',
      'Lift your knees above your hips, then lower slowly. Put your feet down before you let go.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.swingingLegs,
  },
  hanging_leg_raise: {
    cues: [
      'Hang still from the bar, legs straight.',
      'Lift them until they are level, then lower slowly. Put your feet down before you let go.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.swingingLegs,
  },
  dumbbell_crunch: {
    cues: [
      'Lie on your back, knees bent, holding one dumbbell on your chest.',
      'Curl up until your shoulder blades leave the floor, then lower.',
    ],
    mistake: MISTAKE.pullingNeck,
  },
  band_kneeling_crunch: {
    cues: [
      'Tie the band above head height and kneel, holding it beside your head.',
      'Curl your ribs down towards your hips, then uncurl slowly.',
      CUE.firmAnchor,
    ],
    mistake: 'Sitting back onto your heels. Keep your hips still and round your back.',
  },
  crunch: {
    cues: [
      'Lie on your back, knees bent and hands on your chest.',
      'Breathe out and curl up until your shoulder blades leave the floor, then lower.',
    ],
    mistake: MISTAKE.pullingNeck,
  },
  reverse_crunch: {
    cues: [
      'Lie on your back, arms at your sides and knees bent over your hips.',
      'Curl your knees towards your chest until your hips lift, then lower slowly.',
    ],
    mistake: MISTAKE.swingingLegs,
  },
  lying_leg_raise: {
    cues: [
      'Lie on your back with your legs pointing up.',
      'Lower them as far as your lower back stays on the floor, then lift them again.',
      'To stop, bend your knees.',
    ],
    mistake: MISTAKE.backLifts,
  },
  v_up: {
    cues: [
      'Lie on your back, legs straight and arms overhead.',
      'Lift your chest and legs together to reach for your feet, then lower slowly.',
    ],
    mistake: 'Throwing your arms to get up. Bend your knees until you can do it smoothly.',
  },
  sit_up: {
    cues: [
      'Lie on your back, knees bent and hands on your chest.',
      'Curl all the way up to sitting, then roll down slowly.',
    ],
    mistake: MISTAKE.pullingNeck,
  },
  decline_crunch: {
    cues: [
      'Hook your legs in and lie back on the downward bench, hands on your chest.',
      'Curl up until your shoulder blades leave it, then lower.',
      'Sit up before you unhook your legs.',
    ],
    mistake: MISTAKE.pullingNeck,
  },
  captains_chair_knee_raise: {
    cues: [
      'Step into the tall frame, forearms on its pads and back against the rest.',
      'Lift your knees above your hips, then lower slowly.',
      'Put your feet on the steps to finish.',
    ],
    mistake: MISTAKE.swingingLegs,
  },
  captains_chair_leg_raise: {
    cues: [
      'Step into the tall frame, forearms on its pads and back against the rest.',
      'Lift your straight legs until they are level, then lower slowly.',
      'Put your feet on the steps to finish.',
    ],
    mistake: MISTAKE.swingingLegs,
  },
};
