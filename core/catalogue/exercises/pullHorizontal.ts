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
import { ONE_SIDED, strains } from '../traits';

export const HORIZONTAL_PULLS: readonly Exercise[] = [
  ...family(
    'row',
    exercise('Barbell row', 3, barbell(20, 30, 45), SOME_AND_UP, strains('back')),
    exercise('Seated cable row', 1, cable(15, 25, 42.5), ANYONE),
    exercise('Machine row', 1, machine(15, 25, 42.5), ANYONE),
    exercise('Chest-supported dumbbell row', 1, twoDumbbells(5, 9, 14, 'bench'), ANYONE),
    chain(
      exercise('One-arm dumbbell row', 1, oneDumbbell(7, 12, 20), ANYONE, ONE_SIDED),
      exercise('Bent-over dumbbell row', 2, twoDumbbells(5, 9, 15), ANYONE, strains('back')),
      exercise('Paused dumbbell row', 3, twoDumbbells(4, 8, 13), SPARE, strains('back')),
    ),
    exercise('Pendlay row', 4, barbell(20, 30, 42.5), SPARE, strains('back')),
    exercise('Inverted row', 2, body('barbell'), ANYONE),
    exercise('One-arm cable row', 2, cable(7.5, 12.5, 20), ANYONE, ONE_SIDED),
    chain(
      exercise('Seated band row', 1, band(), NEW),
      exercise('Bent-over band row', 2, band(), ANYONE, strains('back')),
      exercise('One-arm band row', 3, band(), SOME_AND_UP, ONE_SIDED),
    ),
    chain(
      exercise('Door-frame row', 1, body(), NEW),
      exercise('One-arm door-frame row', 2, body(), SOME, ONE_SIDED),
      exercise('Table row', 3, body(), EXPERIENCED, strains('wrist')),
      exercise('Feet-raised table row', 4, body(), SPARE, strains('wrist')),
    ),
    exercise('Backpack row', 1, body(), ANYONE, strains('back')),
    exercise('T-bar row', 3, machine(10, 20, 35), SPARE, strains('back')),
    exercise('Wide-grip cable row', 1, cable(12.5, 22.5, 35), SPARE),
    exercise('Underhand barbell row', 3, barbell(20, 30, 45), SPARE, strains('back', 'elbow')),
    exercise('Plate-loaded row', 1, machine(15, 30, 50), SPARE),
  ),
  ...family(
    'rear_delt',
    exercise('Face pull', 1, cable(7.5, 12.5, 17.5), ANYONE),
    exercise('Machine reverse fly', 1, machine(7.5, 15, 25), ANYONE),
    exercise('Dumbbell reverse fly', 1, twoDumbbells(2, 3, 5), ANYONE, strains('back')),
    exercise('Band pull-apart', 1, band(), ANYONE),
    exercise('Band face pull', 1, band(), ANYONE),
    chain(
      exercise('Prone T raise', 1, body(), UP_TO_SOME),
      exercise('Reverse snow angel', 2, body(), EXPERIENCED, strains('shoulder')),
    ),
    exercise('Cable reverse fly', 2, cable(2.5, 2.5, 5), SPARE),
  ),
];
