import { onEachDatabase, signInByLink, signUp, device } from './support/api';
import { note, tombstone } from './support/records';

onEachDatabase((server) => {
  const secret = note('squat', "Ada's note", 100, 'write');
  let ada, bo;
  beforeEach(async () => {
    ada = await signUp(server.app);
    bo = await signUp(server.app, 'bo@example.com');
    await ada.push([secret]);
  });
  const expectAdaUntouched = async () => expect((await ada.pullAll()).changes).toEqual([secret]);

  test("a user cannot pull another's records, even with their checkpoint", async () => {
    expect((await bo.pullAll()).changes).toEqual([]);
    const { checkpoint } = (await ada.pull()).body;
    expect((await bo.pull({ checkpoint })).body).toEqual({ error: 'reset', message: expect.any(String) });
  });

  test("an older write to the same id does not reveal another's record as the winner", async () => {
    const own = note('squat', "Bo's note", 1, 'write');
    expect((await bo.push([own])).body.results).toEqual([{ writeId: 'write', status: 'applied' }]);
    expect((await bo.pullAll()).changes).toEqual([own]);
  });

  test("a newer write or a delete of the same id leaves another's record alone", async () => {
    const { id } = await server.db
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', 'ada@example.com')
      .executeTakeFirst();
    const newer = { ...note('squat', "Bo's note", 200), account_id: id, userId: id };
    await bo.push([newer]);
    await expectAdaUntouched();
    await bo.push([tombstone(newer)]);
    await expectAdaUntouched();
  });

  test('a link sign-in, a new password and a deletion touch only their own account', async () => {
    const linked = device(server.app, (await signInByLink(server, 'bo@example.com', 'reset')).body.token);
    await linked.push([secret]);
    expect((await linked.setPassword('a new password')).status).toBe(204);
    expect((await linked.deleteAccount()).status).toBe(204);
    await expectAdaUntouched();
  });
});
