import type { Catalogue } from '@/core/model/exercise';
import { personalBestOf, type PersonalBest } from '@/core/stats/bests';
import type { Sql } from '@/db/connection';
import { readUnbeaten } from '@/db/historyBests';
import { historyToFetch } from '@/db/syncState';

/** At most one for each exercise of the session. None while older sessions are missing, as they may hold better. */
export async function personalBestsOf(
  sql: Sql,
  sessionId: string,
  catalogue: Catalogue,
): Promise<PersonalBest[]> {
  if (await historyToFetch.read(sql)) return [];
  const unbeaten = await readUnbeaten(sql, sessionId);
  return unbeaten.flatMap((bests) => personalBestOf(catalogue.get(bests.exerciseId), bests) ?? []);
}
