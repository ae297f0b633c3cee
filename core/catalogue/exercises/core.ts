import type { Exercise } from '../../model/exercise';
import { ANYONE, chain, exercise, EXPERIENCED, family, NEW, SOME, SOME_AND_UP, SPARE } from '../authoring';
import { band, body, cable, machine, oneDumbbell, twoDumbbells } from '../gear';
import { ONE_SIDED, publishedAs, strains, TIMED, works } from '../traits';

export const TRUNK: readonly Exercise[] = [
  ...family(
    'brace',
    chain(
      exercise('Dead bug', 1, body(), NEW),
      exercise(
        'Plank shoulder tap',
        2,
        body(),
        SOME,
        works('abs', 'shoulders'),
        strains('shoulder', 'wrist'),
      ),
      exercise(
        'Plank walkout',
        3,
        body(),
        EXPERIENCED,
        works('abs', 'shoulders'),
        strains('back', 'shoulder', 'wrist'),
      ),
      exercise(
        'Sliding rollout',
        4,
        body(),
        SPARE,
        works('abs', 'lats'),
        strains('back', 'shoulder', 'wrist'),
      ),
    ),
    exercise('Bird dog', 1, body(), ANYONE, works('lower_back', 'abs', 'glutes'), strains('wrist')),
    exercise('Dumbbell dead bug', 2, twoDumbbells(2, 4, 6), SPARE),
    exercise(
      'Dumbbell plank drag',
      3,
      oneDumbbell(3, 6, 10),
      SPARE,
      works('abs', 'obliques'),
      strains('shoulder', 'wrist'),
    ),
    exercise(
      'Barbell rollout',
      4,
      body('barbell'),
      SPARE,
      works('abs', 'lats'),
      strains('back', 'shoulder', 'wrist'),
    ),
    chain(
      exercise('Knee plank', 1, body(), SPARE, TIMED),
      exercise('Plank', 2, body(), SPARE, TIMED),
      exercise('Long plank', 4, body(), SPARE, TIMED, strains('back', 'shoulder')),
    ),
    exercise('Hollow hold', 3, body(), SPARE, TIMED, strains('back')),
    exercise(
      'Ab wheel rollout',
      4,
      body('machines'),
      SPARE,
      works('abs', 'lats'),
      strains('back', 'shoulder', 'wrist'),
    ),
  ),
  ...family(
    'crunch',
    exercise('Cable crunch', 2, cable(10, 20, 30), ANYONE),
    exercise('Machine crunch', 1, machine(10, 20, 30), ANYONE),
    chain(
      exercise('Hanging knee raise', 3, body('pullup_bar'), SOME_AND_UP, strains('shoulder')),
      exercise('Hanging leg raise', 4, body('pullup_bar'), SPARE, strains('back', 'shoulder')),
    ),
    exercise('Dumbbell crunch', 2, oneDumbbell(3, 5, 8), SOME_AND_UP),
    exercise('Band kneeling crunch', 2, band(), SOME_AND_UP),
    chain(
      exercise('Crunch', 1, body(), NEW),
      exercise('Reverse crunch', 2, body(), SOME),
      exercise('Lying leg raise', 3, body(), EXPERIENCED),
      exercise('V-up', 4, body(), SPARE),
    ),
    exercise('Sit-up', 2, body(), SPARE),
    exercise('Decline crunch', 3, body('machines'), SPARE),
    chain(
      exercise(
        "Captain's chair knee raise",
        2,
        body('machines'),
        SPARE,
        publishedAs('captains_chair_knee_raise'),
        strains('shoulder'),
      ),
      exercise(
        "Captain's chair leg raise",
        3,
        body('machines'),
        SPARE,
        publishedAs('captains_chair_leg_raise'),
        strains('back', 'shoulder'),
      ),
    ),
  ),
  ...family(
    'oblique',
    exercise('Pallof press', 1, cable(5, 7.5, 12.5), ANYONE, ONE_SIDED),
    exercise('Cable woodchop', 2, cable(5, 10, 15), SOME_AND_UP, ONE_SIDED, strains('back')),
    exercise('Band Pallof press', 1, band(), ANYONE, ONE_SIDED),
    exercise('Dumbbell side bend', 1, oneDumbbell(6, 10, 16), SPARE, ONE_SIDED, strains('back')),
    chain(
      exercise('Kneeling side plank lift', 1, body(), NEW, ONE_SIDED),
      exercise('Side plank lift', 2, body(), SOME_AND_UP, ONE_SIDED, strains('shoulder')),
    ),
    chain(
      exercise('Kneeling side plank', 1, body(), SPARE, TIMED, ONE_SIDED),
      exercise('Side plank', 2, body(), SPARE, TIMED, ONE_SIDED, strains('shoulder')),
    ),
    exercise('Russian twist', 2, body(), SPARE, strains('back')),
  ),
];
