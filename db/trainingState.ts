import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { openCatalogue } from '@/core/catalogue/lookup';
import {
  ENTITY_SCHEMAS,
  TRAINING_ENTITIES,
  TRAINING_TOPICS,
  type TrainingRecords,
} from '@/core/model/entities';
import type { CatalogueData } from '@/core/model/exercise';
import type { TrainingState } from '@/core/model/state';
import { trainingStateOf } from '@/core/plan/state';

import { cachedRead } from './cachedRead';
import type { Sql } from './connection';
import { deviceValue } from './deviceValues';
import { readLatestOutings } from './outings';

/** The latest catalogue from the server. */
export const downloadedCatalogue = deviceValue<CatalogueData>('catalogue');

/** Without the user's own exercises. */
export const readCatalogue = cachedRead(['catalogue'], async (sql) => {
  const downloaded = await downloadedCatalogue.read(sql);
  return openCatalogue(
    downloaded && downloaded.version > BUNDLED_CATALOGUE.version ? downloaded : BUNDLED_CATALOGUE,
  );
});

/** A record from a newer version that this one cannot read is passed over, and stays as it is on disk. */
export const readTrainingRecords = cachedRead(TRAINING_ENTITIES, async (sql): Promise<TrainingRecords> => {
  const rows = await sql.all<{ entity: keyof TrainingRecords; payload: string }>(
    `SELECT entity, payload FROM json_each(?) CROSS JOIN records ON entity = value
     WHERE payload IS NOT NULL ORDER BY records.id`,
    [JSON.stringify(TRAINING_ENTITIES)],
  );
  const records = TRAINING_ENTITIES.map((entity) => [
    entity,
    rows
      .filter((row) => row.entity === entity)
      .flatMap(({ payload }) => ENTITY_SCHEMAS[entity].safeParse(JSON.parse(payload)).data ?? []),
  ]);
  return Object.fromEntries(records);
});

/** Undefined until the plan's questions are answered. */
export const readTrainingState = cachedRead(TRAINING_TOPICS, async (sql) =>
  trainingStateOf(await readCatalogue(sql), await readTrainingRecords(sql), await readLatestOutings(sql)),
);

export async function requireTrainingState(sql: Sql): Promise<TrainingState> {
  const state = await readTrainingState(sql);
  if (!state) throw new Error('There is no plan yet.');
  return state;
}
