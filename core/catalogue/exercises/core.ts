import type { Exercise } from '../../model/exercise';
import {
  ANYONE,
  band,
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
} from '../authoring';

export const TRUNK: readonly Exercise[] = [
  ...family(
    'brace',
    chain(
      exercise('Dead bug', 1, body(), NEW, [
        'Lie on your back with your arms and knees up, lower back pressed down.',
        'Reach one arm and the opposite leg away. Both sides make one rep.',
      ]),
      exercise('Plank shoulder tap', 2, body(), SOME, [
        'Hold a high plank with your feet wide.',
        'Tap each shoulder with your hips still: that is one rep.',
      ]),
      exercise('Plank walkout', 3, body(), EXPERIENCED, [
        'From a high plank, walk your hands forward.',
        'Walk back before your lower back sags.',
      ]),
      exercise('Sliding rollout', 4, body(), SPARE, [
        'Kneel on a smooth floor with your hands on a towel.',
        'Slide out with your hips tucked and pull back.',
      ]),
    ),
    exercise('Bird dog', 1, body(), ANYONE, [
      'From hands and knees, reach one arm and the opposite leg.',
      'Pause with your hips level. Both sides make one rep.',
    ]),
    exercise('Dumbbell dead bug', 2, dumbbells(2, 4, 6), SPARE, [
      'Lie on your back and hold the dumbbells over your chest.',
      'Lower one leg at a time, back flat. Both sides make one rep.',
    ]),
    exercise('Dumbbell plank drag', 3, dumbbells(3, 6, 10), SPARE, [
      'Hold a high plank with one dumbbell beside your chest.',
      'Drag it across under you and back: that is one rep.',
    ]),
    exercise('Barbell rollout', 4, body('barbell'), SPARE, [
      'Kneel behind a bar with a round plate on each end.',
      'Roll out with your hips tucked and pull back.',
    ]),
  ),
  ...family(
    'crunch',
    exercise('Cable crunch', 2, cable(10, 20, 30), ANYONE, [
      'Kneel with the rope beside your head.',
      'Curl your ribs towards your hips, hips still.',
    ]),
    exercise('Machine crunch', 1, machine(10, 20, 30), ANYONE, [
      'Set the pad at your chest.',
      'Curl forward as you breathe out.',
    ]),
    chain(
      exercise('Hanging knee raise', 3, body('pullup_bar'), SOME_AND_UP, [
        'Hang still with your shoulders drawn down.',
        'Lift your knees above your hips and lower without swinging.',
      ]),
      exercise('Hanging leg raise', 4, body('pullup_bar'), SPARE, [
        'Hang still with your legs straight.',
        'Lift them at least level and lower slowly.',
      ]),
    ),
    exercise('Dumbbell crunch', 2, dumbbells(3, 5, 8), SOME_AND_UP, [
      'Lie with your knees bent and one dumbbell on your chest.',
      'Curl your shoulder blades off the floor.',
    ]),
    exercise('Band kneeling crunch', 2, band(), SOME_AND_UP, [
      'Anchor the band high and hold it beside your head.',
      'Curl your ribs towards your hips.',
    ]),
    chain(
      exercise('Crunch', 1, body(), NEW, [
        'Lie with your knees bent and your hands on your chest.',
        'Breathe out and lift your shoulder blades.',
      ]),
      exercise('Reverse crunch', 2, body(), SOME, [
        'Lie with your knees over your hips.',
        'Curl your hips off the floor and lower slowly.',
      ]),
      exercise('Lying leg raise', 3, body(), EXPERIENCED, [
        'Press your lower back into the floor.',
        'Lower your straight legs only as far as it stays there.',
      ]),
      exercise('V-up', 4, body(), SPARE, [
        'Lie long with your arms overhead.',
        'Lift arms and legs to meet, then lower with control.',
      ]),
    ),
  ),
  ...family(
    'oblique',
    exercise('Pallof press', 1, cable(5, 7.5, 12.5), ANYONE, [
      'Stand side-on to the pulley with the handle at your chest.',
      'Press out without turning. Do the reps on each side.',
    ]),
    exercise('Cable woodchop', 2, cable(5, 10, 15), SOME_AND_UP, [
      'Pull the high handle down across your body.',
      'Turn your hips with it. Do the reps on each side.',
    ]),
    exercise('Band Pallof press', 1, band(), ANYONE, [
      'Stand side-on to the anchor with the band at your chest.',
      'Press out without turning. Do the reps on each side.',
    ]),
    exercise('Dumbbell side bend', 1, dumbbells(6, 10, 16), SPARE, [
      'Hold one dumbbell at your side.',
      'Lean straight towards it and come back. Do the reps on each side.',
    ]),
    chain(
      exercise('Kneeling side plank lift', 1, body(), NEW, [
        'Lie on your side on your forearm, knees bent.',
        'Lift your hips and pause. Do the reps on each side.',
      ]),
      exercise('Side plank lift', 2, body(), SOME_AND_UP, [
        'Hold a side plank on your forearm, legs straight.',
        'Dip your hip and lift it. Do the reps on each side.',
      ]),
    ),
  ),
];
