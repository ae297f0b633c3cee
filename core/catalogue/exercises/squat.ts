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
import { band, barbell, body, cable, machine, oneDumbbell, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, publishedAs, strains, TIMED } from '../traits';

export const SQUATS: readonly Exercise[] = [
  ...family(
    'squat',
    exercise('Back squat', 2, barbell(20, 40, 60), ANYONE, strains('knee', 'back')),
    exercise('Front squat', 4, barbell(20, 30, 47.5), EXPERIENCED, strains('knee', 'back', 'wrist')),
    exercise('Leg press', 1, machine(30, 60, 100), ANYONE),
    exercise('Hack squat', 3, machine(10, 25, 50), SPARE),
    exercise('Smith machine squat', 2, machine(15, 30, 55), SPARE, strains('knee', 'back')),
    chain(
      exercise('Dumbbell box squat', 1, oneDumbbell(6, 10, 18), SPARE, GENTLE),
      exercise('Goblet squat', 2, oneDumbbell(8, 12, 18), UP_TO_SOME),
      exercise('Dumbbell front squat', 3, twoDumbbells(5, 8, 12), EXPERIENCED),
      exercise('Paused dumbbell front squat', 4, twoDumbbells(4, 7, 11), SPARE),
    ),
    exercise('Cable squat', 2, cable(10, 20, 30), ANYONE),
    chain(
      exercise('Band squat', 2, band(), UP_TO_SOME),
      exercise('Band one-and-a-half squat', 3, band(), EXPERIENCED),
    ),
    chain(
      exercise('Chair squat', 1, body(), SPARE, GENTLE),
      exercise('Bodyweight squat', 1, body(), NEW),
      exercise('Paused bodyweight squat', 2, body(), SOME, publishedAs('paused_squat')),
      exercise('Single-leg chair squat', 3, body(), EXPERIENCED, ONE_SIDED),
      exercise('Assisted pistol squat', 4, body(), SPARE, ONE_SIDED),
      exercise('Pistol squat', 5, body(), SPARE, ONE_SIDED),
    ),
  ),
  ...family(
    'leg_extension',
    exercise('Leg extension', 1, machine(10, 20, 35), ANYONE),
    exercise('Band leg extension', 1, band(), ANYONE, ONE_SIDED),
    chain(
      exercise('Wall slide squat', 1, body(), UP_TO_SOME),
      exercise('Kneeling lean-back', 3, body(), EXPERIENCED),
    ),
    chain(
      exercise('Wall sit', 1, body(), SPARE, TIMED),
      exercise('Single-leg wall sit', 4, body(), SPARE, TIMED, ONE_SIDED),
    ),
  ),
  ...family(
    'calf',
    exercise('Machine calf raise', 1, machine(15, 30, 50), ANYONE),
    exercise('Seated calf raise', 1, machine(10, 20, 30), ANYONE),
    chain(
      exercise('Dumbbell calf raise', 1, twoDumbbells(6, 12, 16), UP_TO_SOME),
      exercise('Single-leg dumbbell calf raise', 3, oneDumbbell(3, 6, 8), EXPERIENCED, ONE_SIDED),
    ),
    chain(
      exercise('Calf raise', 1, body(), NEW),
      exercise('Single-leg calf raise', 2, body(), SOME_AND_UP, ONE_SIDED),
    ),
    exercise('Calf press', 1, machine(25, 45, 75), SPARE),
    exercise('Barbell calf raise', 2, barbell(20, 35, 55), SPARE, strains('back')),
    exercise('Smith machine calf raise', 1, machine(15, 30, 50), SPARE, strains('back')),
  ),
];
