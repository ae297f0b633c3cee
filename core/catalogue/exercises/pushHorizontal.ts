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

export const HORIZONTAL_PUSHES: readonly Exercise[] = [
  ...family(
    'press',
    exercise('Barbell bench press', 2, barbell(20, 30, 50, 'bench'), ANYONE, [
      'Set the safety bars or ask someone to spot you.',
      'Pull your shoulder blades together and plant your feet.',
      'Touch your lower chest, then press up over your shoulders.',
    ]),
    exercise('Flat-bench dumbbell press', 2, dumbbells(6, 10, 18, 'bench'), ANYONE, [
      'Lie back on the bench with the dumbbells over your chest.',
      'Lower them beside your chest, forearms upright, and press.',
    ]),
    exercise('Machine chest press', 1, machine(10, 25, 40), ANYONE, [
      'Set the seat so that the handles are at mid-chest.',
      'Press without letting your shoulders roll forward.',
    ]),
    chain(
      exercise('Dumbbell bench press', 1, dumbbells(6, 10, 18), ANYONE, [
        'No bench needed: lie on the floor with your knees bent.',
        'Lower until your upper arms touch down, then press over your chest.',
      ]),
      exercise('Paused dumbbell floor press', 3, dumbbells(5, 9, 16), SPARE, [
        'Lie on the floor and take three seconds to lower.',
        'Wait two seconds with your arms just touching, then press.',
      ]),
    ),
    exercise('Barbell floor press', 2, barbell(20, 27.5, 45), ANYONE, [
      'Lie on the floor with the bar on low hooks above you.',
      'Let your upper arms touch down gently, then press.',
    ]),
    exercise('Smith machine bench press', 2, machine(10, 25, 40, 'bench'), SPARE, [
      'Set the stops just above your chest.',
      'Place the bench so that the bar meets your lower chest.',
    ]),
    exercise('Cable chest press', 2, cable(5, 10, 15), ANYONE, [
      'Stand in a stride with the handles at chest height.',
      'Press forward with your ribs down.',
    ]),
    chain(
      exercise('Band chest press', 1, band(), UP_TO_SOME, [
        'Pass the band behind your upper back and hold its ends.',
        'Press straight out and return slowly.',
      ]),
      exercise('Band push-up', 3, band(), EXPERIENCED, [
        'Stretch the band over your back and pin it under your hands.',
        'Stay straight from head to heels and press all the way up.',
      ]),
    ),
    chain(
      exercise('Wall push-up', 1, body(), SPARE, [
        'Stand a long step from a wall, hands at chest height.',
        'Lean in with your body straight and press away.',
      ]),
      exercise('Incline push-up', 1, body(), NEW, [
        'Put your hands on a worktop or a sturdy table.',
        'Bring your chest to the edge with your body straight.',
      ]),
      exercise('Knee push-up', 2, body(), SPARE, [
        'Make a straight line from knees to head.',
        'Lower your chest to the floor, elbows angled back.',
      ]),
      exercise('Push-up', 2, body(), SOME, [
        'Hands just wider than your shoulders, glutes tight.',
        'Lower your chest to a fist above the floor and press.',
      ]),
      exercise('Decline push-up', 3, body(), EXPERIENCED, [
        'Put your feet on a sofa or a firm chair.',
        'Keep your hips from sagging as you lower.',
      ]),
      exercise('Archer push-up', 4, body(), SPARE, [
        'Set your hands very wide.',
        'Lower towards one hand with the other arm straight. Each side is one rep.',
      ]),
    ),
  ),
  ...family(
    'incline',
    exercise('Incline dumbbell press', 2, dumbbells(5, 8, 16, 'bench'), ANYONE, [
      'Set the bench to about 30 degrees.',
      'Lower the dumbbells beside your upper chest and press.',
    ]),
    exercise('Incline barbell press', 3, barbell(20, 25, 40, 'bench'), SOME_AND_UP, [
      'Set the bench to about 30 degrees, with safety bars or a spotter.',
      'Touch just below your collarbones and press.',
    ]),
    exercise('Incline machine press', 1, machine(10, 20, 35), ANYONE, [
      'Set the seat so that the handles are at your upper chest.',
      'Keep your shoulder blades on the pad.',
    ]),
    exercise('Low-to-high cable press', 2, cable(5, 7.5, 12.5), ANYONE, [
      'Stand in a stride with the pulleys low behind you.',
      'Press up and forward to eye level.',
    ]),
    exercise('Band incline press', 1, band(), ANYONE, [
      'Anchor the band low behind you and stand in a stride.',
      'Press up and forward to eye level.',
    ]),
  ),
  ...family(
    'close_press',
    exercise('Close-grip bench press', 3, barbell(20, 25, 40, 'bench'), SOME_AND_UP, [
      'Set the safety bars and grip at shoulder width.',
      'Keep your elbows near your ribs.',
    ]),
    exercise('Dip', 4, body('machines'), SPARE, [
      'Hold yourself tall on the dip bars, shoulders down.',
      'Lean forward a little and lower until your upper arms are level.',
    ]),
    exercise('Dumbbell squeeze press', 2, dumbbells(4, 8, 14), ANYONE, [
      'Lie down and press the dumbbells against each other.',
      'Keep squeezing as you lower them to your chest and push up.',
    ]),
    chain(
      exercise('Close-grip incline push-up', 1, body(), NEW, [
        'Put your hands on a worktop, no wider than your shoulders.',
        'Brush your ribs with your elbows as you lower.',
      ]),
      exercise('Close-grip push-up', 3, body(), SOME_AND_UP, [
        'Put your hands right under your shoulders.',
        'Keep your elbows in and your body straight.',
      ]),
      exercise('Diamond push-up', 4, body(), SPARE, [
        'Bring your hands together under your chest.',
        'Lower to your hands with your elbows pointing back.',
      ]),
    ),
  ),
  ...family(
    'triceps',
    exercise('Cable triceps pushdown', 1, cable(7.5, 15, 22.5), ANYONE, [
      'Pin your elbows to your sides.',
      'Straighten your arms fully and return slowly.',
    ]),
    exercise('Overhead cable triceps extension', 2, cable(5, 10, 17.5), ANYONE, [
      'Face away from the pulley with the rope behind your head.',
      'Straighten your arms with your elbows still.',
    ]),
    exercise('Lying dumbbell triceps extension', 1, dumbbells(3, 5, 8), ANYONE, [
      'Lie down with the dumbbells over your shoulders.',
      'Bend only your elbows, lowering the weights beside your ears.',
    ]),
    exercise('Overhead dumbbell triceps extension', 2, dumbbells(5, 8, 14), ANYONE, [
      'Hold one dumbbell overhead in both hands.',
      'Lower it behind your head with your ribs down.',
    ]),
    exercise('Dumbbell kickback', 1, dumbbells(2, 4, 6), SPARE, [
      'Lean forward with your upper arms along your sides.',
      'Straighten your elbows and pause.',
    ]),
    exercise('Machine triceps extension', 1, machine(7.5, 15, 25), ANYONE, [
      'Line your elbows up with the pivot.',
      'Press until your arms are straight.',
    ]),
    exercise('Barbell skull crusher', 3, barbell(20, 20, 25, 'bench'), EXPERIENCED, [
      'Lie back with the bar over your shoulders.',
      'Bend your elbows to lower it slowly behind your head.',
    ]),
    exercise('Band triceps pushdown', 1, band(), ANYONE, [
      'Anchor the band high and pin your elbows to your sides.',
      'Straighten your arms and pause.',
    ]),
    exercise('Band overhead triceps extension', 2, band(), ANYONE, [
      'Stand on one end and hold the other behind your head.',
      'Reach up with your elbows pointing forward.',
    ]),
    chain(
      exercise('Wall triceps extension', 1, body(), NEW, [
        'Lean on a wall on your forearms.',
        'Press through your palms until your arms are straight.',
      ]),
      exercise('Worktop triceps extension', 3, body(), SOME_AND_UP, [
        'Hold the edge of a worktop and step back.',
        'Bend your elbows to bring your head to your hands, then press out.',
      ]),
    ),
  ),
  ...family(
    'fly',
    exercise('Cable fly', 2, cable(5, 7.5, 12.5), ANYONE, [
      'Stand in a stride with your elbows slightly bent.',
      'Sweep your hands together in front of your chest.',
    ]),
    exercise('Machine fly', 1, machine(10, 20, 35), ANYONE, [
      'Set the handles at chest height.',
      'Bring them together and open only to a gentle stretch.',
    ]),
    exercise('Dumbbell fly', 3, dumbbells(3, 6, 10, 'bench'), SOME_AND_UP, [
      'Lie on the bench with your elbows slightly bent.',
      'Open until your arms are level, then bring them back together.',
    ]),
    exercise('Dumbbell floor fly', 1, dumbbells(3, 6, 10), ANYONE, [
      'Lie on the floor with your elbows slightly bent.',
      'Open until your upper arms touch down.',
    ]),
    exercise('Band fly', 1, band(), ANYONE, [
      'Anchor the band behind you at chest height.',
      'Sweep your hands together and pause.',
    ]),
    exercise('Door-frame chest squeeze', 1, body(), UP_TO_SOME, [
      'Put your forearms on each side of a doorway and lean through.',
      'Press them into the frame to bring yourself upright.',
    ]),
    exercise('Kneeling sliding fly', 3, body(), EXPERIENCED, [
      'Kneel on a smooth floor with a towel under each hand.',
      'Slide your hands apart a little way and pull them back.',
    ]),
  ),
];
