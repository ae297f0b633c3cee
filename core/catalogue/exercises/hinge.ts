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

export const HINGES: readonly Exercise[] = [
  ...family(
    'deadlift',
    exercise('Deadlift', 3, barbell(30, 50, 80), SOME_AND_UP, [
      'Start with the bar over the middle of your feet.',
      'Brace, keep your back long and push the floor away.',
      'Set the bar down and brace again for each rep.',
    ]),
    exercise('Sumo deadlift', 3, barbell(30, 50, 80), SPARE, [
      'Stand wide with your toes out and grip inside your knees.',
      'Push your knees out and keep the bar against your legs.',
    ]),
    exercise('Rack pull', 3, barbell(30, 55, 85), SPARE, [
      'Set the bar on the safety bars just below your knees.',
      'Drive your hips through and finish tall, without leaning back.',
    ]),
    exercise('Dumbbell deadlift', 1, dumbbells(8, 14, 20), SPARE, [
      'Hold the dumbbells at your sides.',
      'Bend hips and knees until they reach mid-shin, back long, and stand.',
    ]),
  ),
  ...family(
    'romanian',
    exercise('Romanian deadlift', 2, barbell(20, 35, 55), ANYONE, [
      'Start standing, knees soft, the bar against your thighs.',
      'Push your hips back until your hamstrings are tight.',
      'Keep your back long and the bar close.',
    ]),
    chain(
      exercise('Dumbbell Romanian deadlift', 2, dumbbells(6, 10, 16), ANYONE, [
        'Soften your knees and push your hips back.',
        'Slide the dumbbells down your legs until your hamstrings are tight, then stand.',
      ]),
      exercise('Staggered dumbbell Romanian deadlift', 3, dumbbells(4, 7, 12), SPARE, [
        'Set one foot half a step back, on its toes.',
        'Hinge over the front leg. Do the reps on each leg.',
      ]),
      exercise('Single-leg dumbbell Romanian deadlift', 4, dumbbells(3, 5, 9), SPARE, [
        'Reach one leg behind you as the dumbbells go down.',
        'Keep your hips level. Do the reps on each leg.',
      ]),
    ),
    exercise('Cable pull-through', 1, cable(10, 17.5, 25), ANYONE, [
      'Face away from the low pulley with the rope between your legs.',
      'Let your hips travel back, then squeeze them forward.',
    ]),
    exercise('Back extension', 2, body('machines'), ANYONE, [
      'Set the pad just below your hip bones.',
      'Fold at the hips and rise until your body is straight, no further.',
    ]),
    exercise('Barbell good morning', 4, barbell(20, 20, 35), SPARE, [
      'Hold the bar on your upper back, knees soft.',
      'Push your hips back and stop well before your back rounds.',
    ]),
    chain(
      exercise('Band Romanian deadlift', 1, band(), UP_TO_SOME, [
        'Stand on the band and grip it low enough to feel it pull.',
        'Push your hips back, then stand tall against it.',
      ]),
      exercise('Staggered band Romanian deadlift', 3, band(), EXPERIENCED, [
        'Stand on the band with your front foot, the other on its toes behind.',
        'Hinge over the front leg. Do the reps on each leg.',
      ]),
    ),
    chain(
      exercise('Hip hinge', 1, body(), SPARE, [
        'Stand a short step in front of a wall, hands on your chest.',
        'Push your hips back to touch it, back long, and stand.',
      ]),
      exercise('Single-leg hip hinge', 2, body(), SPARE, [
        'Tip forward on one leg as the other reaches back.',
        'Keep your hips level. Do the reps on each leg.',
      ]),
    ),
  ),
  ...family(
    'bridge',
    exercise('Barbell hip thrust', 3, barbell(20, 40, 60, 'bench'), SOME_AND_UP, [
      'Rest your shoulder blades on the bench and pad the bar.',
      'Lift your hips until your shins are upright, chin tucked.',
    ]),
    exercise('Machine hip thrust', 1, machine(15, 30, 50), ANYONE, [
      'Fasten the pad across your hips.',
      'Push through your heels and pause at the top, ribs down.',
    ]),
    chain(
      exercise('Dumbbell glute bridge', 1, dumbbells(8, 14, 22), UP_TO_SOME, [
        'Lie on the floor and hold one dumbbell across your hips.',
        'Lift until knees, hips and shoulders are in line.',
      ]),
      exercise('Dumbbell hip thrust', 2, dumbbells(8, 14, 22), EXPERIENCED, [
        'Lean your upper back on a sofa or bench, one dumbbell on your hips.',
        'Drive up through your heels and pause.',
      ]),
      exercise('Single-leg dumbbell hip thrust', 4, dumbbells(3, 6, 10), SPARE, [
        'Lean on a sofa or bench with one dumbbell over the working hip.',
        'Keep your hips level. Do the reps on each leg.',
      ]),
    ),
    exercise('Barbell glute bridge', 2, barbell(20, 35, 55), ANYONE, [
      'Lie on the floor with the padded bar across your hips.',
      'Push through your heels without arching your lower back.',
    ]),
    exercise('Band glute bridge', 1, band(), UP_TO_SOME, [
      'Lay the band over your hips and pin its ends to the floor.',
      'Lift your hips into it and pause.',
    ]),
    chain(
      exercise('Glute bridge', 1, body(), NEW, [
        'Lie on your back with your heels close to your hips.',
        'Squeeze your glutes to lift, and pause at the top.',
      ]),
      exercise('Single-leg glute bridge', 2, body(), SOME, [
        'Hold one knee to your chest and bridge on the other leg.',
        'Keep your hips level. Do the reps on each leg.',
      ]),
      exercise('Single-leg hip thrust', 3, body(), EXPERIENCED, [
        'Rest your upper back on a sofa, one foot on the floor.',
        'Lift until your body is level. Do the reps on each leg.',
      ]),
    ),
  ),
  ...family(
    'leg_curl',
    exercise('Seated leg curl', 1, machine(10, 20, 35), ANYONE, [
      'Line your knees up with the pivot and lower the thigh pad.',
      'Pull your heels under you and return slowly.',
    ]),
    exercise('Lying leg curl', 1, machine(10, 17.5, 27.5), ANYONE, [
      'Keep your hips pressed into the pad.',
      'Curl your heels up and take two seconds to lower.',
    ]),
    exercise('Cable leg curl', 2, cable(5, 7.5, 10), ANYONE, [
      'Strap the low cable to your ankle and hold the frame.',
      'Curl your heel up with your thigh still. Do the reps on each leg.',
    ]),
    exercise('Band leg curl', 1, band(), ANYONE, [
      'Lie face down with the band anchored low behind your feet.',
      'Pull your heels in with your hips on the floor.',
    ]),
    exercise('Dumbbell leg curl', 3, dumbbells(3, 5, 8), SPARE, [
      'Lie face down and squeeze one dumbbell between your feet.',
      'Curl until your shins are nearly upright and lower slowly.',
    ]),
    chain(
      exercise('Hamstring walkout', 1, body(), NEW, [
        'Lift your hips into a bridge.',
        'Walk your heels out and back in small steps: that is one rep.',
      ]),
      exercise('Sliding leg curl', 3, body(), SOME_AND_UP, [
        'Bridge with your heels on a towel on a smooth floor.',
        'Slide out and pull back in with your hips up.',
      ]),
      exercise('Single-leg sliding leg curl', 4, body(), SPARE, [
        'Bridge with one heel on a towel and the other leg lifted.',
        'Slide out slowly and pull back. Do the reps on each leg.',
      ]),
    ),
  ),
];
