import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const ROW_GUIDES: Guides = {
  barbell_row: {
    cues: [
      'Hold the bar and lean well forward from the hips, back straight and knees slightly bent.',
      'Pull it to your lower ribs, then lower until your arms are straight.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.risingRow,
  },
  seated_cable_row: {
    cues: [
      'Sit tall with your feet on the plates and your knees slightly bent.',
      'Pull the handle to your belly, then let your arms straighten slowly.',
      'Bend your knees to set the weight down.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  machine_row: {
    cues: [
      'Set the chest pad so that you can just reach the handles.',
      'Pull your elbows back past your ribs, then let your arms straighten slowly.',
    ],
    mistake: 'Lifting your chest off the pad. Keep it there, and go lighter if you need to.',
  },
  chest_supported_dumbbell_row: {
    cues: [
      'Raise the bench about 30 degrees and lie face down, a dumbbell hanging from each hand.',
      'Pull your elbows up past your ribs, then lower.',
      'Put the weights down before you get up.',
    ],
    mistake: MISTAKE.shrugging,
  },
  one_arm_dumbbell_row: {
    cues: [
      'Lean one hand on a chair or bench, back flat, a dumbbell hanging from the other.',
      'Pull it to your hip, then lower until your arm is straight.',
      CUE.firmSeat,
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  bent_over_dumbbell_row: {
    cues: [
      'Hold two dumbbells and lean well forward from the hips, back straight.',
      'Pull them to your lower ribs, then lower until your arms are straight.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.risingRow,
  },
  paused_dumbbell_row: {
    cues: [
      'Hold two dumbbells and lean well forward from the hips, back straight.',
      'Pull them to your lower ribs, wait two seconds, then lower slowly.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.risingRow,
  },
  pendlay_row: {
    cues: [
      'With the bar on the floor, bend until your back is straight and nearly level.',
      'Pull it quickly to your lower chest.',
      'Put it back on the floor after every rep.',
    ],
    mistake: MISTAKE.risingRow,
  },
  inverted_row: {
    cues: [
      'Set the bar at waist height, pressed into its hooks so that it can’t roll out, and hang under it.',
      'With your body straight, pull your chest to it, then lower.',
      'Bend your knees to make it easier, and sit down to finish.',
    ],
    mistake: MISTAKE.hipsSag,
  },
  one_arm_cable_row: {
    cues: [
      'Face a chest-high pulley, one foot forward and the handle in one hand.',
      'Pull it to your ribs, then let your arm straighten slowly.',
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  seated_band_row: {
    cues: [
      'Sit on the floor, legs out, with the band wrapped round the middle of your feet so that it can’t slip.',
      'Pull its ends to your lower ribs, then return slowly.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  bent_over_band_row: {
    cues: [
      'Stand on the band and lean well forward from the hips, back straight.',
      'Pull your elbows up past your ribs, then lower.',
      'Let it go slack before you step off.',
    ],
    mistake: MISTAKE.risingRow,
  },
  one_arm_band_row: {
    cues: [
      'Tie the band at waist height, hold both ends in one hand and step back.',
      'Pull to your ribs, then return slowly.',
      CUE.firmAnchor,
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  door_frame_row: {
    cues: [
      'Grip both sides of a door frame, toes close to it, and lean back on straight arms.',
      'Pull your chest up to the frame, then lower. Step back if your grip slips.',
      CUE.firmFrame,
    ],
    mistake: MISTAKE.hipsSag,
  },
  one_arm_door_frame_row: {
    cues: [
      'Grip a door frame with one hand, toes close to it, and lean back.',
      'Pull yourself upright, then lower. Step back if your grip slips.',
      CUE.firmFrame,
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  table_row: {
    cues: [
      'Lie under a heavy table and grip its edge.',
      'With your body straight, pull your chest to it, then lower yourself to the floor.',
      CUE.firmTable,
    ],
    mistake: MISTAKE.hipsSag,
  },
  feet_raised_table_row: {
    cues: [
      'Lie under a heavy table and grip its edge, heels on a chair.',
      'With your body straight, pull your chest to it, then lower.',
      'The table and the chair must each bear your full weight without tipping.',
    ],
    mistake: MISTAKE.hipsSag,
  },
  backpack_row: {
    cues: [
      'Fill a backpack with books, hold it and lean forward from the hips, back straight.',
      'Pull it to your belly, then lower.',
      'Log its weight if you know it.',
    ],
    mistake: MISTAKE.risingRow,
  },
  t_bar_row: {
    cues: [
      'Stand over the bar, grip the handles and lean forward from the hips, back straight.',
      'Pull them to your lower chest, then lower.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.risingRow,
  },
  wide_grip_cable_row: {
    cues: [
      'Sit tall and hold the long bar wider than your shoulders.',
      'Pull it to your lower chest, elbows out, then return slowly.',
      'Bend your knees to set the weight down.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  underhand_barbell_row: {
    cues: [
      'Hold the bar palms up and lean forward from the hips, back straight.',
      'Pull it to your belly, then lower until your arms are straight.',
      CUE.setThemDown,
    ],
    mistake: MISTAKE.risingRow,
  },
  plate_loaded_row: {
    cues: [
      'Load both sides alike, and set the chest pad so that you can just reach the handles.',
      'Pull your elbows back past your ribs, then let your arms straighten slowly.',
    ],
    mistake: 'Lifting your chest off the pad. Keep it there, and go lighter if you need to.',
  },
};
