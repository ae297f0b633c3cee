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
  ladder,
  lift,
  machine,
  NEW,
  SOME,
  SOME_AND_UP,
  SPARE,
  UP_TO_SOME,
} from '../authoring';

export const VERTICAL_PUSHES: readonly Exercise[] = [
  ...family(
    'overhead',
    lift('Overhead press', 3, barbell(20, 20, 32.5), SOME_AND_UP, [
      'Start with the bar on your collarbones, glutes tight.',
      'Press straight up and bring your head under the bar.',
    ]),
    ladder(
      lift('Seated dumbbell shoulder press', 1, dumbbells(4, 8, 13), NEW, [
        'Sit tall on a chair or bench, dumbbells at your shoulders.',
        'Press overhead without arching your back.',
      ]),
      lift('Dumbbell shoulder press', 2, dumbbells(4, 7, 12), SOME_AND_UP, [
        'Stand with your glutes tight and your ribs down.',
        'Press until your arms are beside your ears.',
      ]),
      lift('Arnold press', 3, dumbbells(3, 6, 10), SPARE, [
        'Start with your palms facing you at chin height.',
        'Turn them forward as you press, and back as you lower.',
      ]),
    ),
    lift('Machine shoulder press', 1, machine(7.5, 15, 27.5), ANYONE, [
      'Set the seat so that the handles start at your shoulders.',
      'Press up with your back on the pad.',
    ]),
    lift('Half-kneeling dumbbell press', 2, dumbbells(4, 7, 12), SPARE, [
      'Kneel on one knee with a dumbbell on that side.',
      'Press without leaning. Do the reps on each arm.',
    ]),
    lift('Push press', 4, barbell(20, 25, 40), SPARE, [
      'Dip a few inches with your chest upright.',
      'Drive with your legs and finish with your arms.',
    ]),
    lift('Cable shoulder press', 2, cable(2.5, 7.5, 12.5), ANYONE, [
      'Start with the low handles at your shoulders.',
      'Press overhead with your ribs down.',
    ]),
    ladder(
      lift('Band shoulder press', 1, band(), UP_TO_SOME, [
        'Stand on the band with its ends at your shoulders.',
        'Press overhead without leaning back.',
      ]),
      lift('Paused band shoulder press', 3, band(), EXPERIENCED, [
        'Stand on the band and press overhead.',
        'Hold for two seconds, then take three to lower.',
      ]),
    ),
    ladder(
      lift('Incline pike push-up', 1, body(), NEW, [
        'Put your hands on a sturdy table and push your hips back.',
        'Bend your elbows to bring your head towards the edge.',
      ]),
      lift('Kneeling pike push-up', 2, body(), SOME, [
        'Kneel on the edge of a sofa with your hands on the floor, hips high.',
        'Lower your head gently ahead of your hands.',
      ]),
      lift('Pike push-up', 3, body(), EXPERIENCED, [
        'From a push-up, walk your feet in and lift your hips.',
        'Lower your head gently ahead of your hands and press back.',
      ]),
      lift('Feet-raised pike push-up', 4, body(), SPARE, [
        'Put your feet on a firm chair, hips over your shoulders.',
        'Lower slowly and keep your weight off your head.',
      ]),
    ),
  ),
  ...family(
    'raise',
    lift('Dumbbell lateral raise', 1, dumbbells(2, 4, 6), ANYONE, [
      'Lift out to the sides with soft elbows.',
      'Stop at shoulder height and lower slowly.',
    ]),
    lift('Cable lateral raise', 2, cable(2.5, 2.5, 5), SOME_AND_UP, [
      'Stand side-on to the low pulley, the handle in your far hand.',
      'Lift to shoulder height. Do the reps on each arm.',
    ]),
    lift('Machine lateral raise', 1, machine(5, 10, 20), ANYONE, [
      'Line your shoulders up with the pivots.',
      'Lead with your elbows, without shrugging.',
    ]),
    lift('Dumbbell front raise', 1, dumbbells(2, 4, 6), SPARE, [
      'Lift forward to eye level, thumbs up.',
      'Keep your body still.',
    ]),
    lift('Band lateral raise', 1, band(), ANYONE, [
      'Stand on a light band with an end in each hand.',
      'Lift out to shoulder height.',
    ]),
    lift('Bottle lateral raise', 1, body(), ANYONE, [
      'Hold a full water bottle or a shopping bag in each hand.',
      'Lift out to shoulder height and hold for two seconds.',
    ]),
    lift('Wall angel', 1, body(), SPARE, [
      'Stand with your back and forearms against a wall.',
      'Slide your arms overhead without arching.',
    ]),
  ),
];
