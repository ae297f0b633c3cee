import { additionEdits, clearingRemains, takingBack, type Addition } from '@/core/import/edits';
import { IMPORT_PREFIX } from '@/core/import/ids';
import { countSets, previewOf, type Preview } from '@/core/import/preview';
import { isSettled } from '@/core/import/readHistory';
import { removing, saving } from '@/core/model/edits';
import type { DeviceDb } from '@/db/database';
import {
  readExercisesInHistory,
  readImport,
  readParts,
  readPastImports,
  type PastImport,
} from '@/db/imports';
import { readTrainingRecords, readTrainingState } from '@/db/trainingState';
import { saveMilestones } from '@/services/history/milestones';

import { readAdditions, type ImportDraft } from './preview';

/** From 0 to 1. */
export type OnProgress = (share: number) => void;

/** Bounds the memory that one write takes, and lets the screen draw between writes. */
const BATCH_SETS = 2000;

function batchesOf(additions: readonly Addition[]): Addition[][] {
  const batches: Addition[][] = [];
  let room = 0;
  for (const addition of additions) {
    if (room <= 0) {
      batches.push([]);
      room = BATCH_SETS;
    }
    batches.at(-1)!.push(addition);
    room -= countSets(addition.lifts);
  }
  return batches;
}

export interface Imported {
  readonly importedAt: number;
  readonly added: Preview;
}

/** One transaction, which works out again what is new, since sync may have brought some of it after the preview. */
export function saveImport(db: DeviceDb, draft: ImportDraft, onProgress?: OnProgress): Promise<Imported> {
  return db.write(async (tx) => {
    if (!isSettled(draft.history, draft.answers))
      throw new Error('The unit or the date order is not chosen.');
    const importedAt = db.now();
    const place = (await readTrainingState(tx))?.profile.location === 'home' ? 'home' : 'gym';
    const additions = await readAdditions(tx, draft);
    const added = previewOf(additions);
    await tx.save(
      'ownExercise',
      added.unknown.flatMap(({ asOwn, matchedByHand }) => (matchedByHand ? [] : asOwn)),
    );

    const batches = batchesOf(additions);
    for (const [index, batch] of batches.entries()) {
      const newIds = batch.flatMap(({ id, held }) => (held ? [] : id));
      // The later of two edits to one record is the one applied.
      await tx.apply([
        ...clearingRemains(await readParts(tx, newIds), importedAt),
        ...batch.flatMap((addition) => additionEdits(addition, { importedAt, place })),
      ]);
      onProgress?.((index + 1) / batches.length);
    }
    await saveMilestones(tx);
    return { importedAt, added };
  });
}

export function loadPastImports(db: DeviceDb): Promise<PastImport[]> {
  return db.read(readPastImports);
}

/** Exercises that only this import used are hidden, since an exercise is never deleted. */
export function undoImport(db: DeviceDb, importedAt: number): Promise<void> {
  return db.write(async (tx) => {
    const { sessionIds, addedSets } = await readImport(tx, importedAt);
    const usedBefore = await readExercisesInHistory(tx);
    await tx.apply([...removing('session', sessionIds), ...takingBack(addedSets, importedAt)]);

    const used = await readExercisesInHistory(tx);
    for (const slot of (await readTrainingState(tx))?.plan.slots ?? []) used.add(slot.exerciseId);
    const unused = (await readTrainingRecords(tx)).ownExercise.filter(
      ({ id }) => id.startsWith(IMPORT_PREFIX) && usedBefore.has(id) && !used.has(id),
    );
    await tx.apply(
      saving(
        'ownExercise',
        unused.map((own) => ({ ...own, hidden: true })),
      ),
    );
    await saveMilestones(tx);
  });
}
