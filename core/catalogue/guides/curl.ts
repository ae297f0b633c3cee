import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const CURL_GUIDES: Guides = {
  dumbbell_curl: {
    cues: [
      'Stand with a dumbbell at each side, palms forward.',
      'Bend your elbows to bring them to your shoulders, then lower all the way.',
    ],
    mistake: MISTAKE.swinging,
  },
  hammer_curl: {
    cues: [
      'Stand with a dumbbell at each side, palms facing your legs.',
      'Bend your elbows to bring them to your shoulders, thumbs up, then lower all the way.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  incline_dumbbell_curl: {
    cues: [
      'Lean back on a steep bench and let the dumbbells hang, palms forward.',
      'Bend your elbows to bring them to your shoulders, then lower slowly.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  concentration_curl: {
    cues: [
      'Sit with a dumbbell in one hand and that elbow against the inside of your thigh.',
      'Bring it up to your shoulder, then lower slowly.',
      CUE.firmSeat,
      CUE.eachArm,
    ],
    mistake: MISTAKE.swinging,
  },
  cable_curl: {
    cues: [
      'Face the low pulley and hold its bar, palms up.',
      'Bend your elbows to bring it to your shoulders, then lower slowly.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  machine_preacher_curl: {
    cues: [
      'Sit with your upper arms flat on the pad.',
      'Bring the handles to your shoulders, then lower until your arms are almost straight.',
      'Stand up to set the weight down.',
    ],
    mistake: MISTAKE.droppingCurl,
  },
  barbell_curl: {
    cues: [
      'Stand holding the bar at shoulder width, palms up.',
      'Bend your elbows to bring it to your shoulders, then lower all the way.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.swinging,
  },
  band_curl: {
    cues: [
      'Stand on the band and hold its ends, palms forward.',
      'Bend your elbows to bring your hands to your shoulders, then lower slowly.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  band_hammer_curl: {
    cues: [
      'Stand on the band and hold its ends, palms facing your legs.',
      'Bring your hands to your shoulders, thumbs up, then lower slowly.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  backpack_curl: {
    cues: [
      'Stand holding a filled backpack by its straps.',
      'Bend your elbows to bring it to your chest, then lower slowly.',
      'Log its weight if you know it.',
    ],
    mistake: MISTAKE.swinging,
  },
  towel_curl: {
    cues: [
      'Sit on the floor, loop a towel under one foot and hold both ends.',
      'Bend your elbows to lift that foot, pushing back with your leg so that it takes three seconds.',
    ],
    mistake: 'Letting your leg go light. Push back on the way up and on the way down.',
  },
  ez_bar_curl: {
    cues: [
      'Stand holding the zigzag bar on its slopes, palms up.',
      'Bend your elbows to bring it to your shoulders, then lower all the way.',
    ],
    mistake: MISTAKE.swinging,
  },
  machine_curl: {
    cues: [
      'Set the seat so that your elbows are in line with the machine’s hinge.',
      'Bring the handles to your shoulders, then lower slowly.',
    ],
    mistake: MISTAKE.droppingCurl,
  },
  dumbbell_preacher_curl: {
    cues: [
      'Rest the back of one upper arm on a sloping pad or raised bench, holding a dumbbell.',
      'Bring it to your shoulder, then lower until your arm is almost straight.',
      CUE.eachArm,
    ],
    mistake: MISTAKE.droppingCurl,
  },
  barbell_preacher_curl: {
    cues: [
      'Sit with your upper arms on the sloping pad, holding a short bar, palms up.',
      'Bring it to your shoulders, then lower until your arms are almost straight.',
      'Stand up to put the bar back.',
    ],
    mistake: MISTAKE.droppingCurl,
  },
  cable_hammer_curl: {
    cues: [
      'Face the low pulley and hold the rope, thumbs up.',
      'Bend your elbows to bring it to your shoulders, then lower slowly.',
    ],
    mistake: MISTAKE.elbowsForward,
  },
  barbell_reverse_curl: {
    cues: [
      'Stand holding a short bar at shoulder width, palms down.',
      'Bend your elbows to bring it to your shoulders, then lower slowly.',
    ],
    mistake: 'Letting your wrists droop. Keep them straight.',
  },
  cable_reverse_curl: {
    cues: [
      'Face the low pulley and hold its bar, palms down.',
      'Bend your elbows to bring it to your shoulders, then lower slowly.',
    ],
    mistake: 'Letting your wrists droop. Keep them straight.',
  },
};
