import * as z from 'zod/mini';

import { rackSchema } from '@/core/model/preferences';
import { kitSchema, planInputsSchema } from '@/core/model/profile';
import { UNITS, USUAL_PLACES } from '@/core/model/vocabulary';
import type { Setup } from '@/services/plan/setup';

/** All that onboarding asks, in one object. */
export const profileSchema = z.strictObject({
  ...z.omit(planInputsSchema, { location: true, equipment: true }).shape,
  units: z.enum(UNITS),
  places: z
    .partialRecord(
      z.enum(USUAL_PLACES),
      z.strictObject({ equipment: kitSchema, dumbbells: rackSchema.shape.dumbbells }),
    )
    .check(z.refine((places) => Object.keys(places).length > 0, 'name "home", "gym" or both')),
});
export type Profile = z.infer<typeof profileSchema>;

export function setupOf({ units, places, ...answers }: Profile): Setup {
  const racks = USUAL_PLACES.flatMap((place) => {
    const dumbbells = places[place]?.dumbbells;
    return dumbbells?.length ? [[place, { units, dumbbells }]] : [];
  });
  return {
    units,
    racks: Object.fromEntries(racks),
    inputs: {
      ...answers,
      location: places.gym ? (places.home ? 'both' : 'gym') : 'home',
      equipment: { gym: places.gym?.equipment ?? [], home: places.home?.equipment ?? [] },
    },
  };
}
