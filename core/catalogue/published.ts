import type { CatalogueData } from '../model/exercise';
import { BUNDLED_CATALOGUE } from './bundled';
import { guideFor } from './guideFor';

/** What the server sends. It includes the guides, because an older app has none for a new exercise. */
export const PUBLISHED_CATALOGUE: CatalogueData = {
  version: BUNDLED_CATALOGUE.version,
  exercises: BUNDLED_CATALOGUE.exercises.map((exercise) => ({ ...exercise, ...guideFor(exercise) })),
};
