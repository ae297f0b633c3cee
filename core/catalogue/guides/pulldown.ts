import type { Guides } from '../../model/exercise';
import { CUE, MISTAKE } from './phrases';

export const PULLDOWN_GUIDES: Guides = {
  chin_up: {
    cues: [
      'Hang from the bar, palms facing you, shoulder-width apart.',
      'Pull until your chin is over it, then lower all the way. Put your feet down before you let go.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.halfPullUp,
  },
  pull_up: {
    cues: [
      'Hang from the bar, palms forward, a little wider than your shoulders.',
      'Pull until your chin is over it, then lower all the way. Put your feet down before you let go.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.kicking,
  },
  chest_to_bar_pull_up: {
    cues: [
      'Hang from the bar, palms forward.',
      'Lean back a little and pull until your upper chest touches it, then lower all the way.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.kicking,
  },
  lat_pulldown: {
    cues: [
      'Grip the bar a little wider than your shoulders and sit with your thighs under the pads.',
      'Pull it to your collarbones, then let your arms straighten slowly.',
      'Stand up to set the weight down.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  close_grip_pulldown: {
    cues: [
      'Hold the narrow handle and sit with your thighs under the pads.',
      'Pull it to your upper chest, then let your arms straighten slowly.',
      'Stand up to set the weight down.',
    ],
    mistake: MISTAKE.leaningPull,
  },
  machine_pulldown: {
    cues: [
      'Hold the handles and sit with your thighs under the pads.',
      'Pull them down to your shoulders, then let them rise slowly.',
      CUE.weightDown,
    ],
    mistake: MISTAKE.shrugging,
  },
  foot_assisted_pull_up: {
    cues: [
      'Hold the bar with both feet on a chair under it.',
      'Pull your chin over the bar, helping with your legs only as needed, then lower.',
      CUE.firmBarAndChair,
    ],
    mistake: 'Standing up instead of pulling. Let your arms do as much as they can.',
  },
  one_foot_assisted_pull_up: {
    cues: [
      'Hold the bar with the toes of one foot on a chair under it.',
      'Help yourself up until your chin is over the bar, then lower with your arms alone.',
      CUE.firmBarAndChair,
    ],
    mistake: 'Dropping quickly. Take three seconds to come down.',
  },
  negative_chin_up: {
    cues: [
      'Step up from a chair until your chin is over the bar, palms facing you.',
      'Lift your feet and take three seconds to lower to straight arms. Step up again.',
      CUE.firmBarAndChair,
    ],
    mistake: 'Dropping through the last part. Stay slow until your arms are straight.',
  },
  band_pulldown: {
    cues: [
      'Tie the band above head height, hold its ends and kneel under it.',
      'Pull your elbows down to your ribs, then let them rise slowly.',
      CUE.firmAnchor,
    ],
    mistake: MISTAKE.shrugging,
  },
  one_arm_band_pulldown: {
    cues: [
      'Tie the band above head height and kneel under it, both ends in one hand.',
      'Pull your elbow down to your ribs, then let it rise slowly.',
      CUE.firmAnchor,
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
  dumbbell_pullover: {
    cues: [
      'Lie on your back, holding one dumbbell over your chest with both hands under its top end.',
      'Lower it behind your head to a gentle stretch, arms almost straight, then pull it back.',
    ],
    mistake: 'Arching your back to reach further. Stop where your ribs start to lift.',
  },
  prone_towel_pulldown: {
    cues: [
      'Lie face down, arms overhead, pulling a towel tight between your hands.',
      'Lift your chest a little and draw the towel to it, then reach out again.',
    ],
    mistake: 'Letting the towel go slack. Keep trying to pull it apart.',
  },
  sliding_floor_pulldown: {
    cues: [
      'Lie face down on a towel on a smooth floor, arms overhead.',
      'Press your palms down and slide your body forward until they are by your shoulders. Push back.',
    ],
    mistake: 'Pushing with your feet. Let your legs drag.',
  },
  assisted_pull_up: {
    cues: [
      'Hold the high handles, palms forward, and kneel on the pad. More weight gives more help.',
      'Pull until your chin is level with your hands, then lower all the way.',
      CUE.stepOffPad,
    ],
    mistake: MISTAKE.halfPullUp,
  },
  assisted_chin_up: {
    cues: [
      'Hold the high handles, palms facing you, and kneel on the pad. More weight gives more help.',
      'Pull until your chin is level with your hands, then lower all the way.',
      CUE.stepOffPad,
    ],
    mistake: MISTAKE.halfPullUp,
  },
  wide_grip_pull_up: {
    cues: [
      'Hang from the bar, palms forward, hands well outside your shoulders.',
      'Pull until your chin is over it, then lower all the way.',
      CUE.firmBar,
    ],
    mistake: MISTAKE.halfPullUp,
  },
  one_arm_cable_pulldown: {
    cues: [
      'Sit or kneel under the high pulley with the handle in one hand.',
      'Pull your elbow down to your ribs, then let your arm straighten slowly.',
      CUE.eachArm,
    ],
    mistake: MISTAKE.twisting,
  },
};
