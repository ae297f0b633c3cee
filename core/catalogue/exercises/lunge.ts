import type { Exercise } from '../../model/exercise';
import { ANYONE, chain, exercise, EXPERIENCED, family, NEW, SOME, SOME_AND_UP, SPARE } from '../authoring';
import { band, barbell, body, cable, machine, oneDumbbell, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, strains, works } from '../traits';

export const LUNGES: readonly Exercise[] = [
  ...family(
    'lunge',
    chain(
      exercise('Dumbbell split squat', 2, twoDumbbells(4, 8, 12), NEW, ONE_SIDED),
      exercise('Dumbbell reverse lunge', 2, twoDumbbells(4, 7, 12), SOME_AND_UP, ONE_SIDED),
      exercise('Dumbbell Bulgarian split squat', 3, twoDumbbells(3, 6, 10), EXPERIENCED, ONE_SIDED),
    ),
    exercise('Dumbbell step-up', 2, twoDumbbells(3, 6, 10, 'bench'), ANYONE, ONE_SIDED),
    exercise('Dumbbell walking lunge', 3, twoDumbbells(3, 6, 10), SOME_AND_UP, ONE_SIDED),
    exercise(
      'Dumbbell side lunge',
      3,
      oneDumbbell(4, 8, 12),
      SPARE,
      ONE_SIDED,
      works('quads', 'glutes', 'inner_thighs'),
    ),
    exercise(
      'Barbell reverse lunge',
      3,
      barbell(20, 20, 32.5),
      SOME_AND_UP,
      ONE_SIDED,
      strains('knee', 'back'),
    ),
    exercise('Barbell split squat', 3, barbell(20, 25, 35), SPARE, ONE_SIDED, strains('knee', 'back')),
    exercise('Single-leg press', 2, machine(12.5, 25, 45), ANYONE, ONE_SIDED),
    exercise('Cable reverse lunge', 2, cable(5, 10, 17.5), ANYONE, ONE_SIDED),
    exercise('Band split squat', 2, band(), SOME_AND_UP, ONE_SIDED),
    chain(
      exercise('Supported split squat', 1, body(), SPARE, ONE_SIDED, GENTLE),
      exercise('Split squat', 1, body(), NEW, ONE_SIDED),
      exercise('Reverse lunge', 2, body(), SOME, ONE_SIDED),
      exercise('Bulgarian split squat', 3, body(), EXPERIENCED, ONE_SIDED),
      exercise('Skater squat', 4, body(), SPARE, ONE_SIDED),
    ),
    exercise('Step-up', 2, body('bench'), ANYONE, ONE_SIDED),
    exercise('Side lunge', 2, body(), SPARE, ONE_SIDED, works('quads', 'glutes', 'inner_thighs')),
    exercise('Dumbbell lunge', 3, twoDumbbells(3, 6, 10), SPARE, ONE_SIDED),
    exercise('Lunge', 2, body(), SPARE, ONE_SIDED),
    exercise('Barbell lunge', 4, barbell(20, 20, 30), SPARE, ONE_SIDED, strains('knee', 'back')),
  ),
  ...family(
    'hip',
    exercise('Machine hip abduction', 1, machine(15, 25, 40), ANYONE),
    exercise('Machine hip adduction', 1, machine(15, 25, 40), SPARE, works('inner_thighs')),
    exercise('Cable hip abduction', 2, cable(2.5, 5, 7.5), ANYONE, ONE_SIDED),
    exercise('Band side step', 1, band(), ANYONE),
    exercise('Side-lying leg raise', 1, body(), ANYONE, ONE_SIDED),
    exercise('Cable glute kickback', 2, cable(5, 7.5, 12.5), SPARE, ONE_SIDED),
  ),
];
