import type { CatalogueData } from '../model/exercise';
import { CARRIES } from './exercises/carry';
import { TRUNK } from './exercises/core';
import { HINGES } from './exercises/hinge';
import { LUNGES } from './exercises/lunge';
import { PULL_ACCESSORIES } from './exercises/pullAccessories';
import { HORIZONTAL_PULLS } from './exercises/pullHorizontal';
import { VERTICAL_PULLS } from './exercises/pullVertical';
import { PUSH_ACCESSORIES } from './exercises/pushAccessories';
import { HORIZONTAL_PUSHES } from './exercises/pushHorizontal';
import { VERTICAL_PUSHES } from './exercises/pushVertical';
import { SQUATS } from './exercises/squat';

/** Raise the version with any change to the exercises: phones fetch the server's copy only when it is newer. */
export const BUNDLED_CATALOGUE: CatalogueData = {
  version: 2,
  exercises: [
    ...SQUATS,
    ...HINGES,
    ...LUNGES,
    ...HORIZONTAL_PUSHES,
    ...PUSH_ACCESSORIES,
    ...VERTICAL_PUSHES,
    ...HORIZONTAL_PULLS,
    ...VERTICAL_PULLS,
    ...PULL_ACCESSORIES,
    ...TRUNK,
    ...CARRIES,
  ],
};
