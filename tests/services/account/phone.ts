import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nodeConnection } from '../../support/nodeDatabase';

const connections = new Set<{ close(): Promise<void> }>();

/** The storage under the account services: real SQLite files and a vault, in a process that can be killed. */
export const phone = {
  folder: '',
  vault: null as string | null,
  /** How many more statements, file operations and vault writes succeed. */
  stepsLeft: Infinity,
  files: () => readdirSync(phone.folder),
  everything: () =>
    phone
      .files()
      .map((name) => readFileSync(join(phone.folder, name), 'latin1'))
      .join() + phone.vault,
  /** Open transactions are lost, and the old connections never work again. */
  async kill() {
    phone.stepsLeft = 0;
    for (const connection of connections) await connection.close();
    connections.clear();
  },
  async wipe() {
    await phone.kill();
    if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
    Object.assign(phone, { folder: mkdtempSync(join(tmpdir(), 'planner-phone-')), vault: null });
  },
};

const step =
  (action) =>
  async (...args) => {
    if (phone.stepsLeft-- <= 0) throw new Error('killed');
    return action(...args);
  };

export const vault = { readVault: async () => phone.vault, writeVault: step((text) => (phone.vault = text)) };

export const files = {
  openDeviceFile: step(async (name) => {
    const connection = nodeConnection(join(phone.folder, name));
    connections.add(connection);
    await connection.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF');
    return Object.fromEntries(Object.entries(connection).map(([call, action]) => [call, step(action)]));
  }),
  deleteDeviceFile: step((name) => rmSync(join(phone.folder, name))),
};
