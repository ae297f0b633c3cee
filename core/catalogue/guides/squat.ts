import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const SQUAT_GUIDES: Guides = {
  back_squat: {
    cues: [
      'Set the safety bars at hip height and rest the bar on your upper back, not your neck.',
      'Sit down until your thighs are about level, then stand.',
      CUE.ontoSafetyBars,
    ],
    mistake: MISTAKE.kneesIn,
  },
  front_squat: {
    cues: [
      'Set the safety bars at hip height. Rest the bar on the front of your shoulders, elbows high.',
      'Sit down until your thighs are level, chest up, then stand.',
      CUE.ontoSafetyBars,
    ],
    mistake: 'Letting your elbows drop, which tips you forward. Keep them pointing ahead.',
  },
  leg_press: {
    cues: [
      'Sit right back, feet shoulder-width apart on the platform.',
      'Bend your knees to about a right angle, then press until they are almost straight.',
      'Put any safety catch back on before you take your feet off.',
    ],
    mistake: 'Going so deep that your hips lift off the seat. Stop just before they do.',
  },
  hack_squat: {
    cues: [
      'Stand with your back and shoulders against the pads, and release the catch.',
      'Lower until your thighs are level with the platform, then push up.',
      'Put the catch back on before you step out.',
    ],
    mistake: MISTAKE.heelsUp,
  },
  smith_machine_squat: {
    cues: [
      'Set the stops at hip height. Rest the bar on your upper back, feet just ahead of it.',
      'Sit down until your thighs are about level, then stand.',
      CUE.ontoHooks,
    ],
    mistake: MISTAKE.heelsUp,
  },
  dumbbell_box_squat: {
    cues: [
      'Hold one dumbbell at your chest, with a chair just behind you.',
      'Sit back until you touch the seat, then stand.',
      CUE.firmChair,
    ],
    mistake: 'Dropping onto the seat and rocking to get up. Touch it lightly.',
  },
  goblet_squat: {
    cues: [
      'Hold one dumbbell upright against your chest, feet shoulder-width apart.',
      'Sit down until your elbows reach your knees, then stand.',
      CUE.setThemDown,
    ],
    mistake: 'Letting the dumbbell pull you forward. Keep it touching your chest.',
  },
  dumbbell_front_squat: {
    cues: [
      'Rest a dumbbell on each shoulder, elbows forward.',
      'Sit down until your thighs are about level, then stand.',
      CUE.setThemDown,
    ],
    mistake: 'Letting your elbows drop, which tips you forward. Keep them pointing ahead.',
  },
  paused_dumbbell_front_squat: {
    cues: [
      'Rest a dumbbell on each shoulder, elbows forward.',
      'Sit down until your thighs are level, wait two seconds, then stand.',
      CUE.setThemDown,
    ],
    mistake: 'Going slack in the pause. Keep your belly tight and your chest up.',
  },
  cable_squat: {
    cues: [
      'Face the low pulley, hold the handle at your chest and step back.',
      'Sit down until your thighs are about level, then stand.',
      CUE.weightDown,
    ],
    mistake: 'Letting the cable pull you onto your toes. Keep your heels down.',
  },
  band_squat: {
    cues: [
      'Stand on the band with both feet and hold its ends at your shoulders.',
      'Sit down until your thighs are about level, then stand.',
      'Lower your hands before you step off.',
    ],
    mistake: MISTAKE.kneesIn,
  },
  band_one_and_a_half_squat: {
    cues: [
      'Stand on the band and hold its ends at your shoulders.',
      'Sit down until your thighs are level, rise halfway, go down again and stand. That is one rep.',
      'Lower your hands before you step off.',
    ],
    mistake: 'Bouncing through the half rep. Move at one steady speed.',
  },
  chair_squat: {
    cues: [
      'Stand just in front of a chair, arms out ahead.',
      'Sit back until you touch the seat, then stand without using your hands.',
      CUE.firmChair,
    ],
    mistake: 'Dropping onto the seat. Lower slowly all the way.',
  },
  bodyweight_squat: {
    cues: [
      'Stand with your feet shoulder-width apart, toes turned out a little.',
      'Sit down as low as you can with your heels on the floor, then stand.',
    ],
    mistake: MISTAKE.kneesIn,
  },
  paused_squat: {
    cues: [
      'Stand with your feet shoulder-width apart.',
      'Take three seconds to sit down until your thighs are level.',
      'Wait two seconds, then stand.',
    ],
    mistake: 'Going slack in the pause. Keep your belly tight and your chest up.',
  },
  single_leg_chair_squat: {
    cues: [
      'Stand on one leg in front of a chair, the other leg out ahead.',
      'Sit back until you touch the seat, then stand.',
      CUE.firmChair,
      CUE.eachLeg,
    ],
    mistake: MISTAKE.kneeIn,
  },
  assisted_pistol_squat: {
    cues: [
      'Hold a door frame and lift one leg out ahead.',
      'Sit as low as you can on the other, then stand, pulling only as needed.',
      CUE.firmFrame,
      CUE.eachLeg,
    ],
    mistake: 'Pulling yourself up with your arms. Let your leg do most of it.',
  },
  pistol_squat: {
    cues: [
      'Stand on one leg, with the other and both arms out ahead.',
      'Sit as low as you can with your heel down, then stand.',
      'If you wobble, put your other foot down.',
      CUE.eachLeg,
    ],
    mistake: 'Dropping into the bottom. Go only as low as you can go slowly.',
  },
};
