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

export const SQUATS: readonly Exercise[] = [
  ...family(
    'squat',
    exercise('Back squat', 2, barbell(20, 40, 60), ANYONE, [
      'Set the safety bars, then rest the bar on your upper back.',
      'Sit down between your heels, knees following your toes.',
      'Stand up with your whole foot on the floor.',
    ]),
    exercise('Front squat', 4, barbell(20, 30, 45), EXPERIENCED, [
      'Rest the bar on the front of your shoulders, elbows high.',
      'Stay tall on the way down and lead with your elbows on the way up.',
    ]),
    exercise('Leg press', 1, machine(30, 60, 100), ANYONE, [
      'Feet shoulder-width apart, hips against the seat.',
      'Lower until your hips are about to lift, then press without snapping your knees straight.',
    ]),
    exercise('Hack squat', 3, machine(10, 25, 45), SPARE, [
      'Keep your back flat on the pad.',
      'Sink as deep as your heels stay down, then push the platform away.',
    ]),
    exercise('Smith machine squat', 2, machine(15, 30, 50), SPARE, [
      'Set the stops and stand with your feet just ahead of the bar.',
      'Lower until your thighs are about level.',
    ]),
    chain(
      exercise('Dumbbell box squat', 1, dumbbells(6, 10, 16), SPARE, [
        'Hold one dumbbell at your chest, with a firm chair behind you.',
        'Touch the seat lightly and stand without rocking.',
      ]),
      exercise('Goblet squat', 2, dumbbells(8, 12, 18), UP_TO_SOME, [
        'Hold one dumbbell upright against your chest.',
        'Sit down until your elbows pass inside your knees, heels down.',
      ]),
      exercise('Dumbbell front squat', 3, dumbbells(5, 8, 12), EXPERIENCED, [
        'Rest a dumbbell on each shoulder, elbows forward.',
        'Keep your chest up and squat as deep as you can control.',
      ]),
      exercise('Paused dumbbell front squat', 4, dumbbells(4, 7, 10), SPARE, [
        'Squat with a dumbbell on each shoulder.',
        'Hold the bottom for two seconds, still braced, then stand.',
      ]),
    ),
    exercise('Cable squat', 2, cable(10, 20, 30), ANYONE, [
      'Hold the low handle at your chest and step back.',
      'Sit straight down, letting the cable balance you.',
    ]),
    chain(
      exercise('Band squat', 2, band(), UP_TO_SOME, [
        'Stand on the band and hold its ends at your shoulders.',
        'Squat with your heels down and stand up fully.',
      ]),
      exercise('Band one-and-a-half squat', 3, band(), EXPERIENCED, [
        'Stand on the band with its ends at your shoulders.',
        'Go down, rise halfway, go down again and stand: that is one rep.',
      ]),
    ),
    chain(
      exercise('Chair squat', 1, body(), SPARE, [
        'Stand in front of a firm chair, arms forward.',
        'Sit lightly, then stand without using your hands.',
      ]),
      exercise('Bodyweight squat', 1, body(), NEW, [
        'Feet shoulder-width apart, toes turned slightly out.',
        'Sit as low as your heels stay down, then stand tall.',
      ]),
      exercise('Paused squat', 2, body(), SOME, [
        'Take three seconds to lower.',
        'Hold the bottom for two seconds, then stand.',
      ]),
      exercise('Single-leg chair squat', 3, body(), EXPERIENCED, [
        'Lower to a firm chair on one leg, the other held out in front.',
        'Stand without rocking. Do the reps on each leg.',
      ]),
      exercise('Assisted pistol squat', 4, body(), SPARE, [
        'Hold a door frame and squat deep on one leg.',
        'Pull with your hands as little as you can. Do the reps on each leg.',
      ]),
      exercise('Pistol squat', 5, body(), SPARE, [
        'Reach your arms and one leg forward.',
        'Lower slowly with your heel down. Do the reps on each leg.',
      ]),
    ),
  ),
  ...family(
    'leg_extension',
    exercise('Leg extension', 1, machine(10, 20, 35), ANYONE, [
      'Line your knees up with the pivot of the machine.',
      'Straighten fully, pause, and lower slowly.',
    ]),
    exercise('Band leg extension', 1, band(), ANYONE, [
      'Sit with the band looped from a back chair leg to your ankle.',
      'Straighten your knee and pause. Do the reps on each leg.',
    ]),
    chain(
      exercise('Wall slide squat', 1, body(), UP_TO_SOME, [
        'Lean your back on a wall, feet a long step out.',
        'Slide down to level thighs, hold two seconds and slide up.',
      ]),
      exercise('Kneeling lean-back', 3, body(), EXPERIENCED, [
        'Kneel on something soft, straight from knees to head.',
        'Lean back only as far as your thighs can bring you up again.',
      ]),
    ),
  ),
  ...family(
    'calf',
    exercise('Machine calf raise', 1, machine(15, 30, 50), ANYONE, [
      'Let your heels sink below the step, knees straight.',
      'Rise as high as you can without bouncing.',
    ]),
    exercise('Seated calf raise', 1, machine(10, 20, 30), ANYONE, [
      'Set the pad just above your knees.',
      'Pause in the stretch and again at the top.',
    ]),
    chain(
      exercise('Dumbbell calf raise', 1, dumbbells(6, 12, 16), UP_TO_SOME, [
        'Stand tall with a dumbbell in each hand.',
        'Rise over your big toes and lower slowly.',
      ]),
      exercise('Single-leg dumbbell calf raise', 3, dumbbells(3, 6, 8), EXPERIENCED, [
        'Hold one dumbbell and steady yourself with the other hand.',
        'Use the full range. Do the reps on each leg.',
      ]),
    ),
    chain(
      exercise('Calf raise', 1, body(), NEW, [
        'Stand on the edge of a step and hold the rail.',
        'Lower your heels, then rise as high as you can.',
      ]),
      exercise('Single-leg calf raise', 2, body(), SOME_AND_UP, [
        'Stand on one foot on a step and hold the rail.',
        'Pause at the top. Do the reps on each leg.',
      ]),
    ),
  ),
];
