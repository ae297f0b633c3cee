import type { Figures } from './figure';
import { BRACES } from './moves/braces';
import { BRIDGES } from './moves/bridges';
import { CRUNCHES } from './moves/crunches';
import { CURLS } from './moves/curls';
import { FLIES } from './moves/flies';
import { HINGES } from './moves/hinges';
import { HIPS } from './moves/hips';
import { KNEES_AND_CALVES } from './moves/kneesAndCalves';
import { LUNGES } from './moves/lunges';
import { MARCHES } from './moves/marches';
import { PRESSES } from './moves/presses';
import { PULLS } from './moves/pulls';
import { PUSH_UPS } from './moves/pushUps';
import { ROWS } from './moves/rows';
import { SHOULDERS } from './moves/shoulders';
import { SQUATS } from './moves/squats';
import { TRICEPS } from './moves/triceps';

export const FIGURES: Figures = {
  ...BRACES,
  ...BRIDGES,
  ...CRUNCHES,
  ...CURLS,
  ...FLIES,
  ...HINGES,
  ...HIPS,
  ...KNEES_AND_CALVES,
  ...LUNGES,
  ...MARCHES,
  ...PRESSES,
  ...PULLS,
  ...PUSH_UPS,
  ...ROWS,
  ...SHOULDERS,
  ...SQUATS,
  ...TRICEPS,
};
