import type { Exercise } from '../../model/exercise';
import {
  ANYONE,
  chain,
  exercise,
  EXPERIENCED,
  family,
  NEW,
  SOME_AND_UP,
  SPARE,
  UP_TO_SOME,
} from '../authoring';
import { band, barbell, body, cable, machine, oneDumbbell, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, strains } from '../traits';

export const PUSH_ACCESSORIES: readonly Exercise[] = [
  ...family(
    'triceps',
    exercise('Cable triceps pushdown', 1, cable(7.5, 15, 22.5), ANYONE),
    exercise('Overhead cable triceps extension', 2, cable(5, 10, 17.5), ANYONE, strains('shoulder', 'elbow')),
    exercise('Lying dumbbell triceps extension', 1, twoDumbbells(3, 5, 8), ANYONE),
    exercise(
      'Overhead dumbbell triceps extension',
      2,
      oneDumbbell(5, 8, 14),
      ANYONE,
      strains('shoulder', 'elbow'),
    ),
    exercise('Dumbbell kickback', 1, twoDumbbells(2, 4, 6), SPARE),
    exercise('Machine triceps extension', 1, machine(7.5, 15, 25), ANYONE),
    exercise(
      'Barbell skull crusher',
      3,
      barbell(20, 20, 22.5, 'bench'),
      EXPERIENCED,
      strains('wrist', 'elbow'),
    ),
    exercise('Band triceps pushdown', 1, band(), ANYONE),
    exercise('Band overhead triceps extension', 2, band(), ANYONE, strains('shoulder', 'elbow')),
    chain(
      exercise('Wall triceps extension', 1, body(), NEW, GENTLE),
      exercise('Worktop triceps extension', 3, body(), SOME_AND_UP, strains('shoulder', 'wrist', 'elbow')),
    ),
    exercise('Cable skull crusher', 2, cable(5, 10, 17.5, 'bench'), SPARE),
    exercise('One-arm cable pushdown', 1, cable(2.5, 5, 10), SPARE, ONE_SIDED),
    exercise('Cable triceps kickback', 2, cable(2.5, 2.5, 5), SPARE, ONE_SIDED),
  ),
  ...family(
    'fly',
    exercise('Cable fly', 2, cable(5, 7.5, 12.5), ANYONE),
    exercise('Machine fly', 1, machine(10, 20, 35), ANYONE),
    exercise('Dumbbell fly', 3, twoDumbbells(3, 6, 10, 'bench'), SOME_AND_UP),
    exercise('Dumbbell floor fly', 1, twoDumbbells(3, 6, 10), ANYONE),
    exercise('Band fly', 1, band(), ANYONE),
    exercise('Door-frame chest squeeze', 1, body(), UP_TO_SOME),
    exercise('Kneeling sliding fly', 3, body(), EXPERIENCED, strains('shoulder', 'wrist')),
    exercise('Incline dumbbell fly', 3, twoDumbbells(3, 5, 9, 'bench'), SPARE),
  ),
];
