import * as z from 'zod/mini';

import { instant, seconds } from './fields';
import { kitSchema } from './profile';
import { settingSchema, settingsOf, valuesOf, type Setting } from './setting';
import { PLACES, UNITS, type Place } from './vocabulary';

const listedWeight = z.number().check(z.positive(), z.lte(1200));
const listedWeights = z.array(listedWeight).check(z.maxLength(100));

/** The weights at one place, in the unit they are marked in. Whatever is left out takes the default steps. */
export const rackSchema = z.object({
  units: z.enum(UNITS),
  dumbbells: z.optional(listedWeights),
  bar: z.optional(listedWeight),
  /** One entry for each pair of plates. */
  plates: z.optional(listedWeights),
  machineStep: z.optional(listedWeight),
});
export type Rack = Readonly<z.infer<typeof rackSchema>>;

const CHOICES = {
  units: z.enum(UNITS),
  /** With null, each exercise has its own rest. */
  defaultRestSec: z.nullable(seconds),
  restTimer: z.boolean(),
  /** The user has turned down the offer to list their weights. */
  rackOfferDeclined: z.boolean(),
  /** What was ticked last for "Somewhere else today". */
  kitElsewhere: kitSchema,
  /** A weight last shown before this `sequence` is a guess again. */
  findAgainFrom: instant,
};
const VALUES = {
  ...CHOICES,
  'rack:gym': z.nullable(rackSchema),
  'rack:home': z.nullable(rackSchema),
  'rack:elsewhere': z.nullable(rackSchema),
};
export const preferenceSchema = settingSchema(VALUES);
export type Preference = Setting<typeof VALUES>;

type Choices = { readonly [Id in keyof typeof CHOICES]: z.infer<(typeof CHOICES)[Id]> };
export type Preferences = Choices & { readonly racks: Readonly<Partial<Record<Place, Rack>>> };
/** Only what is named changes. A null rack removes that place's list. */
export type PreferenceChange = Partial<Choices> & { readonly racks?: Partial<Record<Place, Rack | null>> };

export const DEFAULT_PREFERENCES: Preferences = {
  units: 'kg',
  defaultRestSec: null,
  restTimer: true,
  rackOfferDeclined: false,
  kitElsewhere: [],
  findAgainFrom: 0,
  racks: {},
};

export function preferencesOf(records: readonly Preference[]): Preferences {
  const values = valuesOf<typeof VALUES>(records);
  const racks = PLACES.flatMap((place) =>
    values[`rack:${place}`] ? [[place, values[`rack:${place}`]]] : [],
  );
  const choices = valuesOf(records.filter(({ id }) => id in CHOICES));
  return { ...DEFAULT_PREFERENCES, ...choices, racks: Object.fromEntries(racks) };
}

export function preferenceRecords({ racks = {}, ...choices }: PreferenceChange): Preference[] {
  const byPlace = Object.entries(racks).map(([place, rack]) => [`rack:${place}`, rack]);
  return settingsOf<typeof VALUES>({ ...choices, ...Object.fromEntries(byPlace) });
}
