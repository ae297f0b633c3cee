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
  SPARE,
  UP_TO_SOME,
} from '../authoring';

export const CARRIES: readonly Exercise[] = [
  ...family(
    'march',
    chain(
      exercise('Farmer march', 1, dumbbells(8, 14, 22), UP_TO_SOME, [
        'Stand tall with a dumbbell in each hand.',
        'March slowly on the spot. Both knees make one rep.',
      ]),
      exercise('Suitcase march', 2, dumbbells(8, 14, 22), EXPERIENCED, [
        'Hold one dumbbell and march without leaning.',
        'Both knees make one rep. Do the reps on each side.',
      ]),
      exercise('Front-rack march', 3, dumbbells(5, 8, 14), SPARE, [
        'Rest a dumbbell on each shoulder, ribs down.',
        'March slowly. Both knees make one rep.',
      ]),
      exercise('Overhead march', 4, dumbbells(3, 5, 9), SPARE, [
        'Hold the dumbbells overhead with straight arms.',
        'March without arching. Both knees make one rep.',
      ]),
    ),
    exercise('Cable suitcase march', 2, cable(7.5, 12.5, 20), SPARE, [
      'Stand side-on to the low pulley and march without leaning.',
      'Both knees make one rep. Do the reps on each side.',
    ]),
    exercise('Barbell march', 3, barbell(20, 25, 40), SPARE, [
      'Stand in the rack with the bar on your upper back.',
      'March slowly. Both knees make one rep.',
    ]),
    exercise('Band-resisted march', 1, band(), ANYONE, [
      'Loop a short band around both feet and stand tall.',
      'Lift each knee to hip height. Both knees make one rep.',
    ]),
    chain(
      exercise('Standing march', 1, body(), SPARE, [
        'Stand tall and lift each knee to hip height.',
        'Pause at the top. Both knees make one rep.',
      ]),
      exercise('Backpack march', 1, body(), UP_TO_SOME, [
        'Hug a filled backpack to your chest.',
        'March slowly. Both knees make one rep.',
      ]),
      exercise('Bear crawl march', 3, body(), EXPERIENCED, [
        'From all fours, lift your knees just off the floor.',
        'Lift one hand and the opposite foot. Both sides make one rep.',
      ]),
    ),
  ),
];
