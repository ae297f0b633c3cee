import { sql, type SelectQueryBuilder } from 'kysely';

import type { RecordVersion } from '@/core/sync/merge';
import { MAX_PAGE_BYTES, PULL_PAGE_SIZE } from '@/core/sync/protocol';

import type { Tables } from '../storage/tables';
import { toRecordVersion, VERSION_COLUMNS } from './versions';

export type Records = SelectQueryBuilder<Tables, 'records', object>;

export interface Page {
  readonly changes: RecordVersion[];
  /** The counter of the record that filled the page. Without one, the page holds all that was asked for. */
  readonly filledAt?: number;
}

/** A record's entity, id and stamp in a reply. */
const ENVELOPE_BYTES = 160;

/** Sizes are read first, so that no more payloads are loaded than the page will hold. */
export async function readPage(
  records: Records,
  order: 'asc' | 'desc',
  bytes = MAX_PAGE_BYTES,
): Promise<Page> {
  const allowed = Math.min(bytes, MAX_PAGE_BYTES);
  const inOrder = records.orderBy('counter', order);
  const sizes = await inOrder
    .select(['counter', sql<number | null>`octet_length(payload)`.as('size')])
    .limit(Math.min(PULL_PAGE_SIZE, Math.floor(allowed / ENVELOPE_BYTES) + 1))
    .execute();
  let total = 0;
  const filledAt = sizes.find(({ size }, index) => {
    total += ENVELOPE_BYTES + (size ?? 0);
    return total >= allowed || index + 1 === PULL_PAGE_SIZE;
  })?.counter;
  const page =
    filledAt === undefined ? inOrder : inOrder.where('counter', order === 'asc' ? '<=' : '>=', filledAt);
  return { changes: (await page.select(VERSION_COLUMNS).execute()).map(toRecordVersion), filledAt };
}
