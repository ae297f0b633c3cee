import type { PlanInputs } from '@/core/model/profile';
import type { Sql } from '@/db/connection';
import { copyTraining, hasRecords, haveSamePlan } from '@/db/join';
import { readTrainingState } from '@/db/trainingState';
import type { Transaction } from '@/db/transaction';

import type { Account } from './account';
import { inOrder, move } from './current';
import { withDb } from './files';
import { LOCAL } from './saved';
import { presence } from './presence';

export type PlanSide = 'phone' | 'account';
export type PlanQuestion = Readonly<Record<PlanSide, PlanInputs>>;

async function copyOrAsk(from: Sql, tx: Transaction, chosen?: PlanSide): Promise<PlanQuestion | undefined> {
  const phone = (await readTrainingState(from))?.profile;
  const account = (await readTrainingState(tx))?.profile;
  if (phone && account && !chosen && !(await haveSamePlan(from, tx))) return { phone, account };
  await copyTraining(from, tx, phone !== undefined && (!account || chosen === 'phone'));
  return undefined;
}

/**
 * Moves the training from before the sign-in into the account. If each has a plan and none was chosen, it changes
 * nothing and gives both. The copy is one transaction, and the phone's own database is erased only after it.
 */
export async function joinAccount(account: Account, chosen?: PlanSide): Promise<PlanQuestion | undefined> {
  const isWaiting = (): boolean =>
    presence.getState().account === account && presence.getState().joining === true;
  const hasTraining = await inOrder(async () => isWaiting() && withDb(LOCAL, (db) => db.read(hasRecords)));
  if (hasTraining) await account.sync.catchUp();
  let question: PlanQuestion | undefined;
  await move(async (saved) => {
    if (!isWaiting()) return undefined;
    if (hasTraining) {
      question = await withDb(LOCAL, (db) =>
        db.read((from) => account.db.write((tx) => copyOrAsk(from, tx, chosen))),
      );
    }
    return question ? undefined : { ...saved, local: undefined, erasing: LOCAL };
  });
  return question;
}
