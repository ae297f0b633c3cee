import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod/mini';

import type { CatalogueData } from '@/core/model/exercise';
import { ROUTES } from '@/core/sync/protocol';

import { compressReplies } from './compression';
import { queryNumber, readInput, Refusal } from './refusal';
import type { Db } from './storage/tables';

const HEALTH_DEADLINE_MS = 3000;
const catalogueQuery = z.object({ version: queryNumber });

function databaseAnswers(db: Db): Promise<boolean> {
  const answer = db.selectFrom('schema_versions').select('version').execute();
  return Promise.race([answer.then(Boolean, () => false), sleep(HEALTH_DEADLINE_MS, false, { ref: false })]);
}

export async function publicRoutes(
  app: FastifyInstance,
  { db, catalogue }: { db: Db; catalogue: CatalogueData },
): Promise<void> {
  await compressReplies(app);
  app.get(ROUTES.health, async (_request, reply) => {
    if (!(await databaseAnswers(db))) throw new Refusal('unavailable');
    return reply.code(204).send();
  });
  app.get(ROUTES.catalogue, (request, reply) => {
    const { version = 0 } = readInput(catalogueQuery, request.query);
    return version < catalogue.version ? reply.send(catalogue) : reply.code(204).send();
  });
}
