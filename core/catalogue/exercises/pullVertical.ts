import type { Exercise } from '../../model/exercise';
import {
  ANYONE,
  band,
  barbell,
  body,
  cable,
  dumbbells,
  EXPERIENCED,
  family,
  chain,
  exercise,
  machine,
  NEW,
  SOME,
  SOME_AND_UP,
  SPARE,
  UP_TO_SOME,
} from '../authoring';

const PULL_UPS = chain(
  exercise('Foot-assisted pull-up', 1, body('pullup_bar'), NEW, [
    'Hold the bar with both feet on a firm chair under it.',
    'Pull your chin over the bar, helping with your legs only as needed.',
  ]),
  exercise('One-foot-assisted pull-up', 2, body('pullup_bar'), SOME, [
    'Hold the bar with the toes of one foot on a firm chair.',
    'Help yourself up, then lower with your arms alone.',
  ]),
  exercise('Chin-up', 3, body('pullup_bar'), EXPERIENCED, [
    'Hang with your palms facing you.',
    'Pull your chin over the bar and lower all the way.',
  ]),
  exercise('Pull-up', 4, body('pullup_bar'), EXPERIENCED, [
    'Hang with your palms forward, a little wider than your shoulders.',
    'Drive your elbows down until your chin clears the bar.',
  ]),
  exercise('Chest-to-bar pull-up', 5, body('pullup_bar'), SPARE, [
    'Lean back a little as you pull.',
    'Touch your chest to the bar without kicking.',
  ]),
);

export const VERTICAL_PULLS: readonly Exercise[] = [
  ...family(
    'pulldown',
    // Full pull-ups come before the pulldown machines, and assisted ones after them.
    PULL_UPS.slice(2),
    exercise('Lat pulldown', 1, cable(15, 27.5, 42.5), ANYONE, [
      'Grip a little wider than your shoulders.',
      'Pull the bar to your collarbones, chest up.',
    ]),
    exercise('Close-grip pulldown', 1, cable(15, 27.5, 42.5), UP_TO_SOME, [
      'Use the narrow handle and reach all the way up.',
      'Pull your elbows down to your ribs.',
    ]),
    exercise('Machine pulldown', 1, machine(15, 27.5, 42.5), ANYONE, [
      'Fix your thighs under the pads.',
      'Pull your elbows down and let them rise slowly.',
    ]),
    PULL_UPS.slice(0, 2),
    chain(
      exercise('Band pulldown', 1, band(), UP_TO_SOME, [
        'Anchor the band high and kneel under it.',
        'Pull your elbows down to your ribs.',
      ]),
      exercise('One-arm band pulldown', 3, band(), EXPERIENCED, [
        'Anchor the band high and hold both ends in one hand.',
        'Pull your elbow to your hip. Do the reps on each arm.',
      ]),
    ),
    exercise('Dumbbell pullover', 2, dumbbells(5, 8, 14), ANYONE, [
      'Lie down and hold one dumbbell over your chest in both hands.',
      'Lower it behind your head with your ribs down, and pull it back.',
    ]),
    chain(
      exercise('Prone towel pulldown', 1, body(), UP_TO_SOME, [
        'Lie face down and pull a towel tight between your hands, overhead.',
        'Keep it taut as you draw it to your chest.',
      ]),
      exercise('Sliding floor pulldown', 3, body(), EXPERIENCED, [
        'Lie face down on a towel on a smooth floor, arms overhead.',
        'Press your palms down and pull your body up to them.',
      ]),
    ),
  ),
  ...family(
    'curl',
    exercise('Dumbbell curl', 1, dumbbells(4, 7, 10), ANYONE, [
      'Keep your elbows at your sides, palms up.',
      'Curl without swinging and lower all the way.',
    ]),
    exercise('Hammer curl', 1, dumbbells(4, 7, 11), ANYONE, [
      'Hold the dumbbells with your thumbs up.',
      'Curl with your upper arms still.',
    ]),
    exercise('Incline dumbbell curl', 2, dumbbells(3, 5, 8, 'bench'), SOME_AND_UP, [
      'Lean back on the bench and let your arms hang.',
      'Curl without bringing your elbows forward.',
    ]),
    exercise('Concentration curl', 1, dumbbells(3, 6, 9), SPARE, [
      'Sit and brace your elbow inside your thigh.',
      'Curl slowly. Do the reps on each arm.',
    ]),
    exercise('Cable curl', 1, cable(7.5, 12.5, 20), ANYONE, [
      'Face the low pulley with your elbows at your sides.',
      'Curl up and resist on the way down.',
    ]),
    exercise('Machine preacher curl', 1, machine(7.5, 12.5, 20), ANYONE, [
      'Rest your upper arms flat on the pad.',
      'Lower slowly, stopping just short of straight.',
    ]),
    exercise('Barbell curl', 3, barbell(20, 20, 25), EXPERIENCED, [
      'Grip at shoulder width, palms up.',
      'Curl without leaning back.',
    ]),
    exercise('Band curl', 1, band(), ANYONE, [
      'Stand on the band with your palms up.',
      'Curl to your shoulders and lower slowly.',
    ]),
    exercise('Band hammer curl', 1, band(), ANYONE, [
      'Stand on the band with your thumbs up.',
      'Keep your elbows at your sides.',
    ]),
    exercise('Backpack curl', 1, body(), ANYONE, [
      'Hold a filled backpack by its straps.',
      'Curl it slowly. Log its weight if you know it.',
    ]),
    exercise('Towel curl', 1, body(), ANYONE, [
      'Sit, loop a towel under one foot and hold both ends.',
      'Curl while your leg pushes back enough to make it slow.',
    ]),
  ),
  ...family(
    'straight_arm',
    exercise('Straight-arm cable pulldown', 2, cable(7.5, 12.5, 20), ANYONE, [
      'Lean forward a little with your arms long.',
      'Sweep the bar down to your thighs.',
    ]),
    exercise('Straight-arm band pulldown', 1, band(), ANYONE, [
      'Anchor the band high and step back.',
      'Sweep your hands to your hips with your arms long.',
    ]),
    exercise('Scapular pull-up', 2, body('pullup_bar'), ANYONE, [
      'Hang from the bar with straight arms.',
      'Draw your shoulders down, hold, and let them rise.',
    ]),
    exercise('Prone Y raise', 1, body(), ANYONE, [
      'Lie face down with your arms overhead in a Y.',
      'Lift them with your thumbs up and hold for two seconds.',
    ]),
  ),
  ...family(
    'shrug',
    exercise('Dumbbell shrug', 1, dumbbells(8, 14, 22), ANYONE, [
      'Let the dumbbells hang at your sides.',
      'Lift your shoulders straight up and pause.',
    ]),
    exercise('Barbell shrug', 2, barbell(20, 35, 55), ANYONE, [
      'Hold the bar in front of your thighs.',
      'Shrug straight up, without rolling your shoulders.',
    ]),
    exercise('Band shrug', 1, band(), ANYONE, [
      'Stand on the band and grip it low.',
      'Lift your shoulders and hold for a second.',
    ]),
    exercise('Backpack shrug', 1, body(), ANYONE, [
      'Hold a filled backpack or a bag in each hand.',
      'Lift your shoulders straight up and hold for two seconds.',
    ]),
  ),
];
