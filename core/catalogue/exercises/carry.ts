import type { Exercise } from '../../model/exercise';
import { ANYONE, chain, exercise, EXPERIENCED, family, SPARE, UP_TO_SOME } from '../authoring';
import { band, barbell, body, cable, oneDumbbell, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, strains, TIMED, works } from '../traits';

export const CARRIES: readonly Exercise[] = [
  ...family(
    'march',
    chain(
      exercise(
        'Farmer march',
        1,
        twoDumbbells(8, 14, 22),
        UP_TO_SOME,
        works('forearms', 'upper_back', 'abs'),
      ),
      exercise(
        'Front-rack march',
        3,
        twoDumbbells(5, 8, 14),
        SPARE,
        works('abs', 'upper_back'),
        strains('back'),
      ),
      exercise(
        'Overhead march',
        4,
        twoDumbbells(3, 5, 9),
        SPARE,
        works('shoulders', 'abs'),
        strains('back', 'shoulder'),
      ),
    ),
    exercise(
      'Suitcase march',
      2,
      oneDumbbell(8, 14, 22),
      EXPERIENCED,
      ONE_SIDED,
      works('obliques', 'forearms'),
    ),
    exercise(
      'Cable suitcase march',
      2,
      cable(7.5, 12.5, 20),
      SPARE,
      ONE_SIDED,
      works('obliques', 'forearms'),
    ),
    exercise('Barbell march', 3, barbell(20, 25, 40), SPARE, strains('back')),
    exercise('Band-resisted march', 1, band(), ANYONE, works('abs', 'quads')),
    chain(
      exercise('Standing march', 1, body(), SPARE),
      exercise('Backpack march', 1, body(), UP_TO_SOME),
      exercise(
        'Bear crawl march',
        3,
        body(),
        EXPERIENCED,
        works('abs', 'shoulders', 'quads'),
        strains('shoulder', 'wrist'),
      ),
    ),
  ),
  ...family(
    'carry',
    chain(
      exercise('Farmer carry', 1, twoDumbbells(8, 14, 22), SPARE, TIMED),
      exercise('Front-rack carry', 3, twoDumbbells(5, 8, 14), SPARE, TIMED, works('abs', 'upper_back')),
      exercise(
        'Overhead carry',
        4,
        twoDumbbells(3, 5, 9),
        SPARE,
        TIMED,
        works('shoulders', 'abs'),
        strains('back', 'shoulder'),
      ),
    ),
    exercise(
      'Suitcase carry',
      2,
      oneDumbbell(8, 14, 22),
      SPARE,
      TIMED,
      ONE_SIDED,
      works('obliques', 'forearms'),
    ),
    exercise('Backpack carry', 1, body(), SPARE, TIMED, works('abs', 'upper_back'), GENTLE),
  ),
];
