import type { Catalogue, CatalogueData, Exercise } from '../model/exercise';

/** Ids are made from names, so an unknown one still reads well in History. */
function unknownExercise(id: string): Exercise {
  const words = id.replace(/[_-]+/g, ' ');
  return {
    id,
    name: words.charAt(0).toUpperCase() + words.slice(1),
    pattern: 'core',
    equipment: [],
    difficulty: 1,
    isCompound: false,
    defaultRestSec: 60,
    load: 'bodyweight',
    countedIn: 'reps',
    oneSided: false,
    muscles: [],
    strains: [],
    aliases: [],
    family: '',
    stapleFor: [],
    cues: [],
    startWeightKg: { new: 0, some: 0, experienced: 0 },
    retired: true,
  };
}

export function openCatalogue({ version, exercises }: CatalogueData): Catalogue {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  return { version, exercises, get: (id) => byId.get(id) ?? unknownExercise(id) };
}
