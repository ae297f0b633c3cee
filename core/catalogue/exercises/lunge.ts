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
} from '../authoring';

export const LUNGES: readonly Exercise[] = [
  ...family(
    'lunge',
    chain(
      exercise('Dumbbell split squat', 2, dumbbells(4, 8, 12), NEW, [
        'Stand in a long stride with a dumbbell in each hand.',
        'Lower your back knee straight down. Do the reps on each leg.',
      ]),
      exercise('Dumbbell reverse lunge', 2, dumbbells(4, 7, 12), SOME_AND_UP, [
        'Step back and lower your knee close to the floor.',
        'Come up through the front foot. Do the reps on each leg.',
      ]),
      exercise('Dumbbell Bulgarian split squat', 3, dumbbells(3, 6, 10), EXPERIENCED, [
        'Rest your back foot on a bench or a firm chair.',
        'Sink over the front foot. Do the reps on each leg.',
      ]),
    ),
    exercise('Dumbbell step-up', 2, dumbbells(3, 6, 10, 'bench'), ANYONE, [
      'Put your whole foot on the bench.',
      'Stand up without pushing off the floor. Do the reps on each leg.',
    ]),
    exercise('Dumbbell walking lunge', 3, dumbbells(3, 6, 10), SOME_AND_UP, [
      'Take long steps with your feet hip-width apart.',
      'A step with each leg is one rep.',
    ]),
    exercise('Dumbbell side lunge', 3, dumbbells(4, 8, 12), SPARE, [
      'Hold one dumbbell at your chest and step wide.',
      'Sit into that hip with the other leg straight. Do the reps on each leg.',
    ]),
    exercise('Barbell reverse lunge', 3, barbell(20, 20, 35), SOME_AND_UP, [
      'Hold the bar on your upper back and step straight back.',
      'Drive up through the front foot. Do the reps on each leg.',
    ]),
    exercise('Barbell split squat', 3, barbell(20, 25, 35), SPARE, [
      'Take a long stride inside the rack, safety bars set.',
      'Lower straight down. Do the reps on each leg.',
    ]),
    exercise('Single-leg press', 2, machine(12.5, 25, 45), ANYONE, [
      'Place one foot on the platform, in line with your hip.',
      'Keep your knee over your toes. Do the reps on each leg.',
    ]),
    exercise('Cable reverse lunge', 2, cable(5, 10, 17.5), ANYONE, [
      'Face the low pulley and hold the handle at your chest.',
      'Step back, lower and return. Do the reps on each leg.',
    ]),
    exercise('Band split squat', 2, band(), SOME_AND_UP, [
      'Put your front foot on the band, its ends at your shoulders.',
      'Lower your back knee. Do the reps on each leg.',
    ]),
    chain(
      exercise('Supported split squat', 1, body(), SPARE, [
        'Stand in a long stride with a hand on a wall.',
        'Lower as far as is comfortable. Do the reps on each leg.',
      ]),
      exercise('Split squat', 1, body(), NEW, [
        'Stand in a long stride, feet hip-width apart.',
        'Lower your back knee straight down. Do the reps on each leg.',
      ]),
      exercise('Reverse lunge', 2, body(), SOME, [
        'Step back and lower your knee close to the floor.',
        'Come up through the front foot. Do the reps on each leg.',
      ]),
      exercise('Bulgarian split squat', 3, body(), EXPERIENCED, [
        'Rest your back foot on a sofa or a firm chair.',
        'Sink over the front foot. Do the reps on each leg.',
      ]),
      exercise('Skater squat', 4, body(), SPARE, [
        'Stand on one leg and lower the other knee to a cushion behind you.',
        'Reach forward for balance. Do the reps on each leg.',
      ]),
    ),
    exercise('Step-up', 2, body('bench'), ANYONE, [
      'Put your whole foot on the bench and stand up on it.',
      'Step down slowly. Do the reps on each leg.',
    ]),
    exercise('Side lunge', 2, body(), SPARE, [
      'Step wide and sit back into that hip.',
      'Keep both feet flat. Do the reps on each leg.',
    ]),
  ),
  ...family(
    'hip',
    exercise('Machine hip abduction', 1, machine(15, 25, 40), ANYONE, [
      'Sit with the pads against the outside of your knees.',
      'Press out, pause and return slowly.',
    ]),
    exercise('Machine hip adduction', 1, machine(15, 25, 40), SPARE, [
      'Start only as wide as is comfortable.',
      'Squeeze the pads together and return slowly.',
    ]),
    exercise('Cable hip abduction', 2, cable(2.5, 5, 7.5), ANYONE, [
      'Strap the low cable to your outer ankle and hold the frame.',
      'Lift that leg sideways without leaning. Do the reps on each leg.',
    ]),
    exercise('Band side step', 1, band(), ANYONE, [
      'Loop the band above your knees and bend them a little.',
      'A wide step each way is one rep.',
    ]),
    exercise('Side-lying leg raise', 1, body(), ANYONE, [
      'Lie on your side with your hips stacked.',
      'Lift the top leg, heel leading. Do the reps on each leg.',
    ]),
  ),
];
