import { randomUUID } from 'node:crypto';

import { openDeviceDb } from '@/db/database';
import { nodeConnection } from '@/tools/trainee/connection';

export { nodeConnection };

export function nodeDatabase({ file = ':memory:', now = Date.now, newId = randomUUID } = {}) {
  return openDeviceDb(nodeConnection(file), { now, newId });
}
