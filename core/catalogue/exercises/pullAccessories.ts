import type { Exercise } from '../../model/exercise';
import { ANYONE, exercise, EXPERIENCED, family, SOME_AND_UP, SPARE } from '../authoring';
import { band, barbell, body, cable, machine, oneDumbbell, otherBar, twoDumbbells } from '../gear';
import { GENTLE, ONE_SIDED, strains, TIMED, works } from '../traits';

export const PULL_ACCESSORIES: readonly Exercise[] = [
  ...family(
    'curl',
    exercise('Dumbbell curl', 1, twoDumbbells(4, 7, 10), ANYONE),
    exercise('Hammer curl', 1, twoDumbbells(4, 7, 11), ANYONE, works('biceps', 'forearms')),
    exercise(
      'Incline dumbbell curl',
      2,
      twoDumbbells(3, 5, 8, 'bench'),
      SOME_AND_UP,
      strains('shoulder', 'elbow'),
    ),
    exercise('Concentration curl', 1, oneDumbbell(3, 6, 9), SPARE, ONE_SIDED),
    exercise('Cable curl', 1, cable(7.5, 12.5, 20), ANYONE),
    exercise('Machine preacher curl', 1, machine(7.5, 12.5, 20), ANYONE),
    exercise('Barbell curl', 3, barbell(20, 20, 25), EXPERIENCED, strains('wrist', 'elbow')),
    exercise('Band curl', 1, band(), ANYONE),
    exercise('Band hammer curl', 1, band(), ANYONE, works('biceps', 'forearms')),
    exercise('Backpack curl', 1, body(), ANYONE),
    exercise('Towel curl', 1, body(), ANYONE, GENTLE),
    exercise('EZ-bar curl', 2, otherBar(10, 15, 25), SPARE),
    exercise('Machine curl', 1, machine(7.5, 12.5, 20), SPARE),
    exercise('Dumbbell preacher curl', 2, oneDumbbell(3, 5, 8, 'bench'), SPARE, ONE_SIDED),
    exercise('Barbell preacher curl', 2, otherBar(7.5, 12.5, 20), SPARE, strains('wrist', 'elbow')),
    exercise('Cable hammer curl', 1, cable(7.5, 12.5, 20), SPARE, works('biceps', 'forearms')),
    exercise(
      'Barbell reverse curl',
      2,
      otherBar(7.5, 10, 17.5),
      SPARE,
      works('forearms', 'biceps'),
      strains('wrist', 'elbow'),
    ),
    exercise(
      'Cable reverse curl',
      2,
      cable(5, 7.5, 15),
      SPARE,
      works('forearms', 'biceps'),
      strains('wrist', 'elbow'),
    ),
  ),
  ...family(
    'straight_arm',
    exercise('Straight-arm cable pulldown', 2, cable(7.5, 12.5, 20), ANYONE),
    exercise('Straight-arm band pulldown', 1, band(), ANYONE, GENTLE),
    exercise('Scapular pull-up', 2, body('pullup_bar'), ANYONE, works('upper_back', 'lats')),
    exercise('Prone Y raise', 1, body(), ANYONE, works('upper_back', 'shoulders'), GENTLE),
    exercise('Machine pullover', 2, machine(12.5, 20, 32.5), SPARE),
  ),
  ...family(
    'shrug',
    exercise('Dumbbell shrug', 1, twoDumbbells(8, 14, 22), ANYONE),
    exercise('Barbell shrug', 2, barbell(20, 35, 55), ANYONE, strains('back')),
    exercise('Band shrug', 1, band(), ANYONE),
    exercise('Backpack shrug', 1, body(), ANYONE),
  ),
  ...family(
    'grip',
    exercise('Dumbbell wrist curl', 1, twoDumbbells(3, 5, 8), SPARE),
    exercise('Barbell wrist curl', 1, otherBar(7.5, 12.5, 20), SPARE),
    exercise('Dumbbell wrist extension', 1, twoDumbbells(1, 2, 4), SPARE),
    exercise('Barbell wrist extension', 2, otherBar(5, 7.5, 10), SPARE),
    exercise(
      'Dead hang',
      1,
      body('pullup_bar'),
      SPARE,
      TIMED,
      works('forearms', 'lats'),
      strains('shoulder', 'wrist', 'elbow'),
    ),
  ),
];
