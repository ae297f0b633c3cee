import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const TRICEPS_GUIDES: Guides = {
  cable_triceps_pushdown: {
    cues: [
      'Face the high pulley and hold the bar or rope, elbows at your sides.',
      'Push down until your arms are straight, then let your hands rise to chest height.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  overhead_cable_triceps_extension: {
    cues: [
      'Face away from the pulley, with the rope behind your head and your elbows up.',
      'Straighten your arms, then bend them slowly.',
      'Turn to face the pulley before you let go.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  lying_dumbbell_triceps_extension: {
    cues: [
      'Lie on your back with the dumbbells over your shoulders.',
      'Bend your elbows to lower them beside your ears, clear of your face, then straighten.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  overhead_dumbbell_triceps_extension: {
    cues: [
      'Hold one dumbbell overhead, with both hands under its top end.',
      'Lower it behind your head to a gentle stretch, then straighten your arms.',
      'To finish, bring it down onto one shoulder.',
    ],
    mistake: 'Arching your back. Tighten your belly, or sit down.',
  },
  dumbbell_kickback: {
    cues: [
      'Lean forward with two dumbbells, back straight and upper arms along your sides.',
      'Straighten your arms behind you, pause, then bend them.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  machine_triceps_extension: {
    cues: [
      'Set the seat so that your elbows are in line with the machine’s hinge.',
      'Push until your arms are straight, then return slowly.',
    ],
    mistake: 'Lifting your elbows off the pad. Keep them down.',
  },
  barbell_skull_crusher: {
    cues: [
      'Lie on the bench with the bar over your shoulders, thumbs round it.',
      'Bend your elbows to lower it just behind your head, then straighten.',
      'To finish, bring it to your chest, then your thighs, and sit up.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  band_triceps_pushdown: {
    cues: [
      'Tie the band above head height and hold its ends, elbows at your sides.',
      'Push down until your arms are straight, then return slowly.',
      CUE.firmAnchor,
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  band_overhead_triceps_extension: {
    cues: [
      'Stand on one end of the band and hold the other behind your head, elbows up.',
      'Straighten your arms, then bend them slowly.',
      'Lower your hands before you step off.',
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  wall_triceps_extension: {
    cues: [
      'Stand a step from a wall and lean on it with your forearms, hands at eye level.',
      'Press through your palms until your arms are straight, then lower slowly.',
    ],
    mistake: 'Letting your elbows spread. Keep them shoulder-width apart.',
  },
  worktop_triceps_extension: {
    cues: [
      'Hold the edge of a worktop and step back until your body is straight.',
      'Bend your elbows to bring your forehead near your hands, then press out.',
      CUE.firmSurface,
    ],
    mistake: MISTAKE.hipsSag,
  },
  cable_skull_crusher: {
    cues: [
      'Lie on a bench with your head towards the low pulley and its bar over your shoulders.',
      'Bend your elbows to lower it just behind your head, then straighten.',
      CUE.weightDown,
    ],
    mistake: MISTAKE.upperArmsMove,
  },
  one_arm_cable_pushdown: {
    cues: [
      'Face the high pulley with the handle in one hand, elbow at your side.',
      'Push down until your arm is straight, then return slowly.',
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  cable_triceps_kickback: {
    cues: [
      'Face the low pulley and lean forward, handle in one hand and that upper arm along your side.',
      'Straighten your arm behind you, then bend it slowly.',
      CUE.eachArm,
    ],
    mistake: 'Letting your elbow drop. Keep it level with your back.',
  },
};
