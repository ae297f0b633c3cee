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

export const VERTICAL_PUSHES: readonly Exercise[] = [
  ...family(
    'overhead',
    exercise('Overhead press', 3, barbell(20, 20, 32.5), SOME_AND_UP, [
      'Start with the bar on your collarbones, glutes tight.',
      'Press straight up and bring your head under the bar.',
    ]),
    chain(
      exercise('Seated dumbbell shoulder press', 1, dumbbells(4, 8, 13), NEW, [
        'Sit tall on a chair or bench, dumbbells at your shoulders.',
        'Press overhead without arching your back.',
      ]),
      exercise('Dumbbell shoulder press', 2, dumbbells(4, 7, 12), SOME_AND_UP, [
        'Stand with your glutes tight and your ribs down.',
        'Press until your arms are beside your ears.',
      ]),
      exercise('Arnold press', 3, dumbbells(3, 6, 10), SPARE, [
        'Start with your palms facing you at chin height.',
        'Turn them forward as you press, and back as you lower.',
      ]),
    ),
    exercise('Machine shoulder press', 1, machine(7.5, 15, 27.5), ANYONE, [
      'Set the seat so that the handles start at your shoulders.',
      'Press up with your back on the pad.',
    ]),
    exercise('Half-kneeling dumbbell press', 2, dumbbells(4, 7, 12), SPARE, [
      'Kneel on one knee with a dumbbell on that side.',
      'Press without leaning. Do the reps on each arm.',
    ]),
    exercise('Push press', 4, barbell(20, 25, 40), SPARE, [
      'Dip a few inches with your chest upright.',
      'Drive with your legs and finish with your arms.',
    ]),
    exercise('Cable shoulder press', 2, cable(2.5, 7.5, 12.5), ANYONE, [
      'Start with the low handles at your shoulders.',
      'Press overhead with your ribs down.',
    ]),
    chain(
      exercise('Band shoulder press', 1, band(), UP_TO_SOME, [
        'Stand on the band with its ends at your shoulders.',
        'Press overhead without leaning back.',
      ]),
      exercise('Paused band shoulder press', 3, band(), EXPERIENCED, [
        'Stand on the band and press overhead.',
        'Hold for two seconds, then take three to lower.',
      ]),
    ),
    chain(
      exercise('Incline pike push-up', 1, body(), NEW, [
        'Put your hands on a sturdy table and push your hips back.',
        'Bend your elbows to bring your head towards the edge.',
      ]),
      exercise('Kneeling pike push-up', 2, body(), SOME, [
        'Kneel on the edge of a sofa with your hands on the floor, hips high.',
        'Lower your head gently ahead of your hands.',
      ]),
      exercise('Pike push-up', 3, body(), EXPERIENCED, [
        'From a push-up, walk your feet in and lift your hips.',
        'Lower your head gently ahead of your hands and press back.',
      ]),
      exercise('Feet-raised pike push-up', 4, body(), SPARE, [
        'Put your feet on a firm chair, hips over your shoulders.',
        'Lower slowly and keep your weight off your head.',
      ]),
    ),
  ),
  ...family(
    'raise',
    exercise('Dumbbell lateral raise', 1, dumbbells(2, 4, 6), ANYONE, [
      'Lift out to the sides with soft elbows.',
      'Stop at shoulder height and lower slowly.',
    ]),
    exercise('Cable lateral raise', 2, cable(2.5, 2.5, 5), SOME_AND_UP, [
      'Stand side-on to the low pulley, the handle in your far hand.',
      'Lift to shoulder height. Do the reps on each arm.',
    ]),
    exercise('Machine lateral raise', 1, machine(5, 10, 20), ANYONE, [
      'Line your shoulders up with the pivots.',
      'Lead with your elbows, without shrugging.',
    ]),
    exercise('Dumbbell front raise', 1, dumbbells(2, 4, 6), SPARE, [
      'Lift forward to eye level, thumbs up.',
      'Keep your body still.',
    ]),
    exercise('Band lateral raise', 1, band(), ANYONE, [
      'Stand on a light band with an end in each hand.',
      'Lift out to shoulder height.',
    ]),
    exercise('Bottle lateral raise', 1, body(), ANYONE, [
      'Hold a full water bottle or a shopping bag in each hand.',
      'Lift out to shoulder height and hold for two seconds.',
    ]),
    exercise('Wall angel', 1, body(), SPARE, [
      'Stand with your back and forearms against a wall.',
      'Slide your arms overhead without arching.',
    ]),
  ),
];
