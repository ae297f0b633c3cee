import { openSqlite } from '@/server/storage/connect';
import { transactionsOn } from '@/server/storage/transact';

test('of tasks that share a commit, one that fails is rolled back alone', async () => {
  const db = await openSqlite(':memory:');
  const transact = transactionsOn(db);
  const outcomes = await Promise.allSettled(
    ['first', 'refused', 'last'].map((id) =>
      transact(async (tx) => {
        await tx.insertInto('erased_accounts').values({ id }).execute();
        if (id === 'refused') throw new Error(id);
        return id;
      }),
    ),
  );
  expect(outcomes.map((outcome) => outcome.value ?? outcome.reason)).toEqual([
    'first',
    new Error('refused'),
    'last',
  ]);
  expect(await db.selectFrom('erased_accounts').select('id').orderBy('id').execute()).toEqual([
    { id: 'first' },
    { id: 'last' },
  ]);
  await db.destroy();
});
