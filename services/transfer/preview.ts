import type { Addition } from '@/core/import/edits';
import { IMPORT_PREFIX } from '@/core/import/ids';
import { liftMatcher, type Matches } from '@/core/import/matching';
import { gainedSets, pairSessions } from '@/core/import/overlap';
import { countSets, previewOf, type Preview } from '@/core/import/preview';
import { readHistory, type Answers, type FileHistory } from '@/core/import/readHistory';
import type { Exercise } from '@/core/model/exercise';
import { withOwnExercises } from '@/core/plan/state';
import type { Sql } from '@/db/connection';
import type { DeviceDb } from '@/db/database';
import { readEarlierMatches, readExercisesInHistory, readHeldSessions } from '@/db/imports';
import { readSessionLogs } from '@/db/sessionLogs';
import { readCatalogue, readTrainingRecords } from '@/db/trainingState';

import type { PickedFile } from './pickFile';

/** A file that has been read, with what the user has said about it so far. */
export interface ImportDraft {
  readonly file: PickedFile;
  readonly answers: Answers;
  readonly byHand: Matches;
  readonly history: FileHistory;
}

export interface ImportPreview extends ImportDraft {
  /** Only what History does not hold yet. */
  readonly adds: Preview;
  readonly dates?: { readonly first: number; readonly last: number };
  readonly heldSets: number;
  readonly exercises: readonly Exercise[];
}

/** An exercise that an undone import left behind is as good as gone, so its name can be matched anew. */
async function readExercises(sql: Sql): Promise<Exercise[]> {
  const { exercises } = withOwnExercises(await readCatalogue(sql), await readTrainingRecords(sql));
  const inHistory = await readExercisesInHistory(sql);
  return exercises.filter(
    ({ id, retired }) => !id.startsWith(IMPORT_PREFIX) || !retired || inHistory.has(id),
  );
}

/** What the file holds and History does not. A session that was trained in this app is never added to. */
export async function readAdditions(sql: Sql, { history, byHand }: ImportDraft): Promise<Addition[]> {
  const match = liftMatcher(await readExercises(sql), await readEarlierMatches(sql), byHand);
  const candidates = pairSessions(history.sessions, await readHeldSessions(sql)).filter(
    ({ session, held }) =>
      !held || (held.id.startsWith(IMPORT_PREFIX) && countSets(session.lifts) > held.setCount),
  );
  const grown = await readSessionLogs(
    sql,
    candidates.flatMap(({ held }) => held?.id ?? []),
  );
  const logs = new Map(grown.map((log) => [log.session.id, log]));
  return candidates.flatMap(({ id, session, held }) => {
    const log = held && logs.get(held.id);
    const lifts = log ? gainedSets(session.lifts.map(match), log) : session.lifts.map(match);
    return lifts.length > 0 ? [{ ...session, id, lifts, held: log }] : [];
  });
}

export function previewDraft(db: DeviceDb, draft: ImportDraft): Promise<ImportPreview> {
  return db.read(async (sql) => {
    const additions = await readAdditions(sql, draft);
    const adds = previewOf(additions);
    return {
      ...draft,
      adds,
      dates: additions[0] && { first: additions[0].startedAt, last: additions.at(-1)!.startedAt },
      heldSets: countSets(draft.history.sessions.flatMap(({ lifts }) => lifts)) - adds.sets,
      exercises: await readExercises(sql),
    };
  });
}

export async function previewFile(
  db: DeviceDb,
  file: PickedFile,
  answers: Answers = {},
  byHand: Matches = {},
): Promise<ImportPreview> {
  return previewDraft(db, { file, answers, byHand, history: readHistory(file.text, answers, db.now()) });
}
