import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import type { Catalogue, CatalogueData } from '@/core/model/exercise';
import { DEFAULT_PREFERENCES, SINGLE_ID } from '@/core/model/profile';
import type { TrainingState } from '@/core/model/state';
import { applyPlanInputs } from '@/core/plan/setup';

import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import { readAll, readRecord } from './records';
import type { Transaction } from './transaction';

/** The latest catalogue from the server. */
export const downloadedCatalogue = deviceValue<CatalogueData>('catalogue');

export async function readCatalogue(sql: Sql): Promise<Catalogue> {
  const downloaded = await downloadedCatalogue.read(sql);
  return openCatalogue(
    downloaded && downloaded.version > BUNDLED_CATALOGUE.version ? downloaded : BUNDLED_CATALOGUE,
  );
}

/** The part of the state that exists before onboarding too. */
export async function readTrainingBase(sql: Sql): Promise<Omit<TrainingState, 'profile' | 'plan'>> {
  return {
    catalogue: await readCatalogue(sql),
    preferences: (await readRecord(sql, 'preferences', SINGLE_ID)) ?? DEFAULT_PREFERENCES,
    progress: Object.fromEntries((await readAll(sql, 'progress')).map((lift) => [lift.id, lift])),
  };
}

/** Undefined until the account has a profile. */
export async function readTrainingState(sql: Sql): Promise<TrainingState | undefined> {
  const profile = await readRecord(sql, 'profile', SINGLE_ID);
  if (!profile) return undefined;
  const base = await readTrainingBase(sql);
  // A profile can arrive a page before its plan. Generation is repeatable, so it fills the gap.
  const plan =
    (await readRecord(sql, 'plan', profile.planId)) ??
    applyPlanInputs(base, profile, { planId: profile.planId, now: profile.createdAt }).plan;
  return { ...base, profile, plan };
}

export async function requireTrainingState(sql: Sql): Promise<TrainingState> {
  const state = await readTrainingState(sql);
  if (!state) throw new Error('There is no plan yet.');
  return state;
}

/** Saves only the records that the rules replaced, so that this phone never overwrites what it did not change. */
export async function saveTrainingState(
  tx: Transaction,
  before: Partial<TrainingState>,
  after: TrainingState,
): Promise<void> {
  const known = before.progress ?? {};
  await tx.save(
    'progress',
    Object.values(after.progress).filter((lift) => lift !== known[lift.id]),
  );
  await tx.remove(
    'progress',
    Object.keys(known).filter((id) => !after.progress[id]),
  );
  if (after.plan !== before.plan) await tx.save('plan', [after.plan]);
  if (after.preferences !== before.preferences) await tx.save('preferences', [after.preferences]);
  if (after.profile !== before.profile) await tx.save('profile', [after.profile]);
}
