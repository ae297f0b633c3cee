import type { TrainingState } from '@/core/model/state';
import { copyDeviceValues, copyHistory, copyPlan, hasRecords, haveSamePlan } from '@/db/join';
import { readTrainingState } from '@/db/trainingState';

import type { Account } from './account';
import { move } from './current';
import { LOCAL, withDb } from './files';
import { presence } from './presence';

export type PlanSide = 'phone' | 'account';
export type PlanQuestion = Readonly<Record<PlanSide, TrainingState>>;

/**
 * Moves the training from before the sign-in into the account. If each has a plan and none was chosen, it changes
 * nothing and gives both. The copy is one transaction, and the phone's own database is erased only after it.
 */
export async function joinAccount(account: Account, chosen?: PlanSide): Promise<PlanQuestion | undefined> {
  if (await withDb(LOCAL, (db) => db.read(hasRecords))) await account.sync.catchUp();
  let question: PlanQuestion | undefined;
  await move(async (saved) => {
    if (presence.getState().account !== account || !saved.local) return undefined;
    question = await withDb(LOCAL, (db) =>
      db.read((from) =>
        account.db.write(async (tx) => {
          const [phone, theirs] = [await readTrainingState(from), await readTrainingState(tx)];
          if (phone && theirs && !chosen && !(await haveSamePlan(from, tx)))
            return { phone, account: theirs };
          await copyHistory(from, tx);
          if (phone && (!theirs || chosen === 'phone')) await copyPlan(from, tx);
          await copyDeviceValues(from, tx);
          return undefined;
        }),
      ),
    );
    return question ? undefined : { ...saved, local: undefined, erasing: LOCAL };
  });
  return question;
}
