import type { Exercise } from '../../model/exercise';
import {
  ANYONE,
  chain,
  exercise,
  EXPERIENCED,
  family,
  NEW,
  SOME,
  SOME_AND_UP,
  SPARE,
  UP_TO_SOME,
} from '../authoring';
import { assisted, band, barbell, body, cable, machine, twoDumbbells } from '../gear';
import { GENTLE, publishedAs, strains, works } from '../traits';

export const HORIZONTAL_PUSHES: readonly Exercise[] = [
  ...family(
    'press',
    exercise('Barbell bench press', 2, barbell(20, 30, 50, 'bench'), ANYONE, strains('shoulder', 'wrist')),
    exercise(
      'Dumbbell bench press',
      2,
      twoDumbbells(6, 10, 18, 'bench'),
      ANYONE,
      publishedAs('flat_bench_dumbbell_press'),
      strains('shoulder'),
    ),
    exercise('Machine chest press', 1, machine(10, 25, 45), ANYONE, strains('shoulder')),
    chain(
      exercise(
        'Dumbbell floor press',
        1,
        twoDumbbells(6, 10, 18),
        ANYONE,
        publishedAs('dumbbell_bench_press'),
      ),
      exercise('Paused dumbbell floor press', 3, twoDumbbells(5, 9, 16), SPARE),
    ),
    exercise('Barbell floor press', 2, barbell(20, 27.5, 45), ANYONE, strains('wrist')),
    exercise(
      'Smith machine bench press',
      2,
      machine(10, 25, 45, 'bench'),
      SPARE,
      strains('shoulder', 'wrist'),
    ),
    exercise('Cable chest press', 2, cable(5, 10, 15), ANYONE),
    chain(
      exercise('Band chest press', 1, band(), UP_TO_SOME),
      exercise('Band push-up', 3, band(), EXPERIENCED, strains('shoulder', 'wrist')),
    ),
    chain(
      exercise('Wall push-up', 1, body(), SPARE),
      exercise('Incline push-up', 1, body(), NEW),
      exercise('Knee push-up', 2, body(), SPARE, strains('wrist')),
      exercise('Push-up', 2, body(), SOME, strains('shoulder', 'wrist')),
      exercise('Decline push-up', 3, body(), EXPERIENCED, strains('shoulder', 'wrist')),
      exercise('Archer push-up', 4, body(), SPARE, strains('shoulder', 'wrist', 'elbow')),
    ),
    exercise(
      'Decline bench press',
      3,
      barbell(20, 30, 50, 'bench', 'machines'),
      SPARE,
      strains('shoulder', 'wrist'),
    ),
    exercise(
      'Smith machine decline press',
      3,
      machine(10, 25, 45, 'bench'),
      SPARE,
      strains('shoulder', 'wrist'),
    ),
    exercise('Paused bench press', 3, barbell(20, 27.5, 45, 'bench'), SPARE, strains('shoulder', 'wrist')),
    exercise('Plate-loaded chest press', 1, machine(10, 25, 45), SPARE, strains('shoulder')),
  ),
  ...family(
    'incline',
    exercise('Incline dumbbell press', 2, twoDumbbells(5, 8, 16, 'bench'), ANYONE),
    exercise(
      'Incline barbell press',
      3,
      barbell(20, 25, 40, 'bench'),
      SOME_AND_UP,
      strains('shoulder', 'wrist'),
    ),
    exercise('Incline machine press', 1, machine(10, 20, 35), ANYONE),
    exercise('Low-to-high cable press', 2, cable(5, 7.5, 12.5), ANYONE),
    exercise('Band incline press', 1, band(), ANYONE),
    exercise(
      'Smith machine incline press',
      2,
      machine(10, 20, 37.5, 'bench'),
      SPARE,
      strains('shoulder', 'wrist'),
    ),
  ),
  ...family(
    'close_press',
    exercise(
      'Close-grip bench press',
      3,
      barbell(20, 25, 42.5, 'bench'),
      SOME_AND_UP,
      strains('shoulder', 'wrist', 'elbow'),
    ),
    chain(
      exercise('Assisted dip', 2, assisted(40, 25, 15), SPARE, strains('shoulder', 'wrist', 'elbow')),
      exercise('Dip', 4, body('machines'), SPARE, strains('shoulder', 'wrist', 'elbow')),
    ),
    exercise('Dumbbell squeeze press', 2, twoDumbbells(4, 8, 14), ANYONE, works('chest', 'triceps'), GENTLE),
    chain(
      exercise('Close-grip incline push-up', 1, body(), NEW),
      exercise('Close-grip push-up', 3, body(), SOME_AND_UP, strains('shoulder', 'wrist', 'elbow')),
      exercise('Diamond push-up', 4, body(), SPARE, strains('shoulder', 'wrist', 'elbow')),
    ),
    exercise('Bench dip', 3, body('bench'), SPARE, strains('shoulder', 'wrist', 'elbow')),
  ),
];
