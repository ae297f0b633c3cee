import type { Exercise } from '../model/exercise';
import type { Muscle, SoreArea } from '../model/vocabulary';

/** What sets one exercise apart from the usual in its family. */
export type Trait = Partial<
  Pick<Exercise, 'id' | 'countedIn' | 'oneSided' | 'muscles' | 'strains' | 'harderId' | 'retired'>
>;

export const TIMED: Trait = { countedIn: 'seconds' };
export const ONE_SIDED: Trait = { oneSided: true };
/** Light or short enough in its range to stay in the plan of someone with any sore area. */
export const GENTLE: Trait = { strains: [] };

/** Replaces the family's muscles. The main one comes first. */
export function works(...muscles: Muscle[]): Trait {
  return { muscles };
}

/** Replaces the family's sore areas. */
export function strains(...areas: SoreArea[]): Trait {
  return { strains: areas };
}

/** Plans and history store the id, so a renamed exercise keeps the one that it was published with. */
export function publishedAs(id: string): Trait {
  return { id };
}

/** Joins another chain part of the way up. The link is one-way, since that chain has its own easier step. */
export function leadsTo(harderId: string): Trait {
  return { harderId };
}
