import * as z from 'zod/mini';

import { FileRefusal, MB } from '../import/refusal';
import { ENTITY_SCHEMAS } from '../model/entities';
import { identifier, instant } from '../model/fields';
import type { RecordVersion } from '../sync/merge';

const APP = 'shift-workout-planner';
const FORMAT = 2;
/** Above the limit for a CSV file, because the app must take back whatever it wrote. */
const MAX_BACKUP_MB = 250;
const NOT_A_BACKUP = 'This is not a backup from this app. Choose the .json file that "Save a backup" made.';

/** Premium comes from the app store alone, so a backup neither holds nor grants it. */
export const NEVER_BACKED_UP = 'entitlement';

const headSchema = z.object({ app: z.literal(APP), format: z.int() });
const bodySchema = z.object({ savedAt: instant, records: z.array(z.unknown()) });
/** The entity, id, time and write id of a record, then the record itself, or null if it is deleted. */
const entrySchema = z.tuple([
  z.string().check(z.regex(/^\w{1,40}$/)),
  identifier,
  instant,
  identifier,
  z.nullable(z.object({ id: identifier })),
]);
const SCHEMAS = new Map<string, z.ZodMiniType>(Object.entries(ENTITY_SCHEMAS));

export interface Backup {
  readonly savedAt: number;
  readonly versions: readonly RecordVersion[];
}

/** `entries` are JSON already, one or more in each with commas between. */
export function backupText(savedAt: number, entries: readonly string[]): string {
  return `{"app":"${APP}","format":${FORMAT},"savedAt":${savedAt},"records":[\n${entries.join(',\n')}\n]}\n`;
}

export function checkBackupFile(name: string, sizeBytes: number): void {
  if (/\.csv$/i.test(name)) throw new FileRefusal('This is a CSV file. Choose "Import a CSV file" for it.');
  if (/\.(?!json$|txt$)[a-z]+$/i.test(name)) throw new FileRefusal(NOT_A_BACKUP);
  if (sizeBytes > MAX_BACKUP_MB * MB)
    throw new FileRefusal(`This file is over ${MAX_BACKUP_MB} MB. Choose another backup.`);
}

function damaged(where: string): FileRefusal {
  return new FileRefusal(
    `This backup is damaged (${where}), so none of it was restored. Choose another copy.`,
  );
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw text.slice(0, 100).includes(APP)
      ? damaged('it is cut short or was edited')
      : new FileRefusal(NOT_A_BACKUP);
  }
}

/** A record of an entity that only a newer version knows is kept unread, and so are unknown fields. */
function versionOf(entry: unknown, index: number): RecordVersion {
  if (!entrySchema.safeParse(entry).success) throw damaged(`record ${index + 1}`);
  const [entity, entityId, updatedAt, writeId, payload] = entry as z.infer<typeof entrySchema>;
  const isValid = payload
    ? payload.id === entityId && SCHEMAS.get(entity)?.safeParse(payload).success !== false
    : entity !== 'setLog';
  if (!isValid) throw damaged(`record ${index + 1}, ${entity}`);
  return {
    entity,
    entityId,
    op: payload ? 'upsert' : 'delete',
    payload,
    updatedAt,
    writeId,
  } as RecordVersion;
}

export function readBackup(text: string): Backup {
  const content = parsed(text);
  const head = headSchema.safeParse(content).data;
  if (!head) throw new FileRefusal(NOT_A_BACKUP);
  if (head.format > FORMAT)
    throw new FileRefusal('A newer version of the app made this backup. Update the app, then restore it.');
  const body = bodySchema.safeParse(content).data;
  if (!body) throw damaged('it lists no records');
  const versions = body.records.map(versionOf).filter(({ entity }) => entity !== NEVER_BACKED_UP);
  return { savedAt: body.savedAt, versions };
}
