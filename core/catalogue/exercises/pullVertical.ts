import type { Exercise } from '../../model/exercise';
import { ANYONE, chain, exercise, EXPERIENCED, family, NEW, SOME, SPARE, UP_TO_SOME } from '../authoring';
import { assisted, band, body, cable, machine, oneDumbbell } from '../gear';
import { GENTLE, leadsTo, ONE_SIDED, strains, works } from '../traits';

const PULL_UPS = chain(
  exercise('Foot-assisted pull-up', 1, body('pullup_bar'), NEW),
  exercise('One-foot-assisted pull-up', 2, body('pullup_bar'), SOME),
  exercise('Negative chin-up', 3, body('pullup_bar'), SPARE, strains('shoulder', 'elbow')),
  exercise(
    'Chin-up',
    3,
    body('pullup_bar'),
    EXPERIENCED,
    works('lats', 'biceps', 'upper_back'),
    strains('shoulder', 'elbow'),
  ),
  exercise('Pull-up', 4, body('pullup_bar'), EXPERIENCED, strains('shoulder', 'elbow')),
  exercise('Chest-to-bar pull-up', 5, body('pullup_bar'), SPARE, strains('shoulder', 'elbow')),
);

export const VERTICAL_PULLS: readonly Exercise[] = [
  ...family(
    'pulldown',
    // Full pull-ups come before the pulldown machines, and helped ones after them.
    PULL_UPS.slice(3),
    exercise('Lat pulldown', 1, cable(15, 27.5, 42.5), ANYONE),
    exercise('Close-grip pulldown', 1, cable(15, 27.5, 42.5), UP_TO_SOME, GENTLE),
    exercise('Machine pulldown', 1, machine(15, 27.5, 42.5), ANYONE),
    PULL_UPS.slice(0, 3),
    chain(
      exercise('Band pulldown', 1, band(), UP_TO_SOME, GENTLE),
      exercise('One-arm band pulldown', 3, band(), EXPERIENCED, ONE_SIDED, GENTLE),
    ),
    exercise('Dumbbell pullover', 2, oneDumbbell(5, 8, 14), ANYONE, works('lats', 'chest')),
    chain(
      exercise('Prone towel pulldown', 1, body(), UP_TO_SOME, GENTLE),
      exercise('Sliding floor pulldown', 3, body(), EXPERIENCED),
    ),
    exercise('Assisted pull-up', 2, assisted(45, 30, 20), SPARE, leadsTo('pull_up')),
    exercise(
      'Assisted chin-up',
      2,
      assisted(40, 27.5, 15),
      SPARE,
      leadsTo('chin_up'),
      works('lats', 'biceps', 'upper_back'),
      strains('shoulder', 'elbow'),
    ),
    exercise('Wide-grip pull-up', 5, body('pullup_bar'), SPARE, strains('shoulder', 'elbow')),
    exercise('One-arm cable pulldown', 2, cable(7.5, 12.5, 20), SPARE, ONE_SIDED, GENTLE),
  ),
];
