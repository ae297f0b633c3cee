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

export const HINGES: readonly Exercise[] = [
  ...family(
    'deadlift',
    exercise('Deadlift', 3, barbell(30, 50, 80), SOME_AND_UP),
    exercise('Sumo deadlift', 3, barbell(30, 50, 80), SPARE),
    exercise('Rack pull', 3, barbell(30, 55, 90), SPARE),
    exercise('Dumbbell deadlift', 1, twoDumbbells(8, 14, 24), SPARE),
    exercise('Trap bar deadlift', 3, otherBar(30, 50, 85), SPARE, works('glutes', 'quads', 'lower_back')),
    exercise('Smith machine deadlift', 3, machine(20, 40, 70), SPARE),
  ),
  ...family(
    'romanian',
    exercise('Romanian deadlift', 2, barbell(20, 35, 55), ANYONE),
    chain(
      exercise('Dumbbell Romanian deadlift', 2, twoDumbbells(6, 10, 18), ANYONE),
      exercise('Staggered dumbbell Romanian deadlift', 3, twoDumbbells(4, 7, 14), SPARE, ONE_SIDED),
      exercise('Single-leg dumbbell Romanian deadlift', 4, twoDumbbells(3, 5, 10), SPARE, ONE_SIDED),
    ),
    exercise('Cable pull-through', 1, cable(10, 17.5, 25), ANYONE, works('glutes', 'hamstrings')),
    exercise('Back extension', 2, body('machines'), ANYONE, works('lower_back', 'glutes', 'hamstrings')),
    exercise('Barbell good morning', 4, barbell(20, 20, 35), SPARE),
    chain(
      exercise('Band Romanian deadlift', 1, band(), UP_TO_SOME),
      exercise('Staggered band Romanian deadlift', 3, band(), EXPERIENCED, ONE_SIDED),
    ),
    chain(
      exercise('Hip hinge', 1, body(), SPARE, GENTLE),
      exercise('Single-leg hip hinge', 2, body(), SPARE, ONE_SIDED, GENTLE),
    ),
    exercise('Machine back extension', 1, machine(15, 25, 40), SPARE, works('lower_back', 'glutes')),
  ),
  ...family(
    'bridge',
    exercise('Barbell hip thrust', 3, barbell(20, 40, 60, 'bench'), SOME_AND_UP, strains('back')),
    exercise('Machine hip thrust', 1, machine(15, 30, 55), ANYONE),
    chain(
      exercise('Dumbbell glute bridge', 1, oneDumbbell(8, 14, 22), UP_TO_SOME),
      exercise('Dumbbell hip thrust', 2, oneDumbbell(8, 14, 22), EXPERIENCED),
      exercise('Single-leg dumbbell hip thrust', 4, oneDumbbell(3, 6, 10), SPARE, ONE_SIDED),
    ),
    exercise('Barbell glute bridge', 2, barbell(20, 35, 55), ANYONE, strains('back')),
    exercise('Band glute bridge', 1, band(), UP_TO_SOME),
    chain(
      exercise('Glute bridge', 1, body(), NEW),
      exercise('Single-leg glute bridge', 2, body(), SOME, ONE_SIDED),
      exercise('Single-leg hip thrust', 3, body(), EXPERIENCED, ONE_SIDED),
    ),
  ),
  ...family(
    'clean',
    exercise('Power clean', 5, barbell(20, 25, 35), SPARE),
    exercise('Clean', 5, barbell(20, 25, 40), SPARE),
  ),
  ...family(
    'leg_curl',
    exercise('Seated leg curl', 1, machine(10, 20, 35), ANYONE),
    exercise('Lying leg curl', 1, machine(10, 17.5, 27.5), ANYONE),
    exercise('Cable leg curl', 2, cable(5, 7.5, 10), ANYONE, ONE_SIDED),
    exercise('Band leg curl', 1, band(), ANYONE),
    exercise('Dumbbell leg curl', 3, oneDumbbell(3, 5, 10), SPARE),
    chain(
      exercise('Hamstring walkout', 1, body(), NEW),
      exercise('Sliding leg curl', 3, body(), SOME_AND_UP),
      exercise('Single-leg sliding leg curl', 4, body(), SPARE, ONE_SIDED, strains('knee')),
    ),
    exercise('Standing leg curl', 1, machine(5, 7.5, 12.5), SPARE, ONE_SIDED),
    exercise('Nordic curl', 5, body('machines'), SPARE, strains('knee')),
  ),
];
