import { undoImport } from '@/services/transfer/saveImport';

import { strongFile } from '../../core/import/exports';
import { newPhone, server, startServer } from '../sync/support';
import { importText, setsOf } from './support';

beforeAll(() => startServer());
afterAll(() => server.close());

test('two phones that import overlapping files hold each set once, through an undo and a new import', async () => {
  let clock = Date.now() - 60_000;
  const now = () => clock++;
  const [one, other] = [await newPhone({ now }), await newPhone({ now })];
  const rows = [
    ['2025-03-17 07:00:00', 'Squat (Barbell)', 60, 8],
    ['2025-03-21 07:00:00', 'Deadlift', 90, 5],
  ];
  async function expectOnBoth(sets) {
    for (const phone of [one, other, one]) await phone.sync();
    expect([await setsOf(one.db), await setsOf(other.db)]).toEqual([sets, sets]);
    expect(await one.queue()).toMatchObject({ pending: 0 });
  }

  await importText(one.db, strongFile(rows.slice(0, 1)));
  const { importedAt } = await importText(other.db, strongFile(rows));
  await expectOnBoth(['back_squat 60×8', 'deadlift 90×5']);
  await undoImport(one.db, importedAt);
  await expectOnBoth([]);
  await importText(one.db, strongFile(rows.slice(1)));
  await expectOnBoth(['deadlift 90×5']);
});
