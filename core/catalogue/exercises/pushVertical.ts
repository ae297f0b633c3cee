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
import { band, barbell, body, cable, machine, oneDumbbell, otherBar, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, strains, works } from '../traits';

export const VERTICAL_PUSHES: readonly Exercise[] = [
  ...family(
    'overhead',
    exercise('Overhead press', 3, barbell(20, 20, 32.5), SOME_AND_UP, strains('back', 'shoulder', 'wrist')),
    chain(
      exercise('Seated dumbbell shoulder press', 1, twoDumbbells(4, 8, 13), NEW),
      exercise('Dumbbell shoulder press', 2, twoDumbbells(4, 7, 12), SOME_AND_UP),
      exercise('Arnold press', 3, twoDumbbells(3, 6, 10), SPARE),
    ),
    exercise('Machine shoulder press', 1, machine(7.5, 15, 30), ANYONE),
    exercise(
      'Half-kneeling dumbbell press',
      2,
      oneDumbbell(4, 7, 12),
      SPARE,
      ONE_SIDED,
      strains('knee', 'shoulder'),
    ),
    exercise('Push press', 4, barbell(20, 25, 40), SPARE, strains('knee', 'back', 'shoulder', 'wrist')),
    exercise('Cable shoulder press', 2, cable(2.5, 7.5, 10), ANYONE),
    chain(
      exercise('Band shoulder press', 1, band(), UP_TO_SOME),
      exercise('Paused band shoulder press', 3, band(), EXPERIENCED),
    ),
    chain(
      exercise('Incline pike push-up', 1, body(), NEW, strains('shoulder', 'wrist')),
      exercise('Kneeling pike push-up', 2, body(), SOME, strains('shoulder', 'wrist')),
      exercise('Pike push-up', 3, body(), EXPERIENCED, strains('shoulder', 'wrist')),
      exercise('Feet-raised pike push-up', 4, body(), SPARE, strains('shoulder', 'wrist')),
    ),
    exercise(
      'Smith machine overhead press',
      2,
      machine(7.5, 15, 30, 'bench'),
      SPARE,
      strains('shoulder', 'wrist'),
    ),
    exercise(
      'Seated barbell press',
      3,
      barbell(20, 20, 32.5, 'bench'),
      SPARE,
      strains('back', 'shoulder', 'wrist'),
    ),
  ),
  ...family(
    'raise',
    exercise('Dumbbell lateral raise', 1, twoDumbbells(2, 4, 6), ANYONE),
    exercise('Cable lateral raise', 2, cable(2.5, 2.5, 5), SOME_AND_UP, ONE_SIDED),
    exercise('Machine lateral raise', 1, machine(5, 10, 20), ANYONE),
    exercise('Dumbbell front raise', 1, twoDumbbells(2, 4, 6), SPARE),
    exercise('Band lateral raise', 1, band(), ANYONE),
    exercise('Bottle lateral raise', 1, body(), ANYONE, GENTLE),
    exercise('Wall angel', 1, body(), SPARE, works('shoulders', 'upper_back'), GENTLE),
    exercise('Seated dumbbell lateral raise', 1, twoDumbbells(2, 3, 5), SPARE),
    exercise('Cable front raise', 2, cable(2.5, 5, 10), SPARE),
    exercise(
      'Barbell upright row',
      3,
      otherBar(10, 15, 22.5),
      SPARE,
      works('shoulders', 'upper_back'),
      strains('shoulder', 'wrist'),
    ),
  ),
];
