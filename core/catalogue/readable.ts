import * as z from 'zod/mini';

import { exerciseSchema, type CatalogueData, type Exercise } from '../model/exercise';

const downloadSchema = z.object({ version: z.int(), exercises: z.array(z.unknown()) });

/**
 * The part of a downloaded catalogue that this app can read, or undefined if that is nothing. An exercise that it
 * can't read, such as one with a new kind of equipment, is left out along with the links to it. If that exercise is
 * among the `known` ones, it keeps its known form, so that no plan loses it.
 */
export function readableCatalogue(download: unknown, known: readonly Exercise[]): CatalogueData | undefined {
  const { data } = downloadSchema.safeParse(download);
  const read = data?.exercises.flatMap((entry) => exerciseSchema.safeParse(entry).data ?? []) ?? [];
  if (!data || read.length === 0) return undefined;
  const byId = new Map<string, Exercise>(read.map((exercise) => [exercise.id, exercise]));
  // Plans prefer the earlier of two exercises, so a known one goes back behind the one that it followed.
  const ordered = [...byId.values()];
  known.forEach((exercise, index) => {
    if (byId.has(exercise.id)) return;
    byId.set(exercise.id, exercise);
    ordered.splice(ordered.findIndex(({ id }) => id === known[index - 1]?.id) + 1, 0, exercise);
  });
  const exercises = ordered.map(({ easierId, harderId, ...rest }) => ({
    ...rest,
    ...(easierId && byId.has(easierId) && { easierId }),
    ...(harderId && byId.has(harderId) && { harderId }),
  }));
  return { version: data.version, exercises };
}
