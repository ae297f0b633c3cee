import { device, logIn, onEachDatabase, signUp } from './support/api';
import { setLogs } from './support/records';

onEachDatabase((server) => {
  const RESET = { status: 410, body: { error: 'reset' } };

  test('a device that holds lost writes is told, even after others push past its counter', async () => {
    const phone = await signUp(server.app);
    const tablet = device(server.app, (await logIn(server.app)).body.token);
    const before = (await tablet.push(setLogs(2))).body.checkpoint;
    const backup = await server.backup();
    const { checkpoint } = (await phone.push(setLogs(3))).body;
    await server.restore(backup);

    expect(await phone.pull({ checkpoint })).toMatchObject(RESET);
    expect((await tablet.push(setLogs(3), before)).status).toBe(200);
    expect(await phone.pull({ checkpoint })).toMatchObject(RESET);
    expect((await tablet.push(setLogs(9), before)).status).toBe(200);
    expect(await phone.push(setLogs(1), checkpoint)).toMatchObject(RESET);
    expect((await phone.pullAll()).changes).toHaveLength(14);
  });

  test('a device that only pulled the lost writes is told too', async () => {
    const ada = await signUp(server.app);
    const backup = await server.backup();
    await ada.push(setLogs(2));
    const { cursor, checkpoint } = (await ada.pull()).body;
    await server.restore(backup);
    expect(await ada.pull({ since: cursor })).toMatchObject(RESET);
    await ada.push(setLogs(5));
    expect(await ada.pull({ since: cursor, checkpoint })).toMatchObject(RESET);
  });

  test('the checkpoint of an account with no records is known', async () => {
    const ada = await signUp(server.app);
    const { checkpoint } = (await ada.pull()).body;
    expect((await ada.push([], checkpoint)).status).toBe(200);
    expect((await ada.pull({ checkpoint })).status).toBe(200);
  });

  test('an account made after the backup comes back under the same user id, and asks for its records', async () => {
    const backup = await server.backup();
    const lost = await signUp(server.app);
    const { userId } = (await logIn(server.app)).body;
    const { checkpoint } = (await lost.push(setLogs(1))).body;
    await server.restore(backup);

    expect((await lost.pull({ checkpoint })).status).toBe(401);
    const again = await signUp(server.app);
    expect((await logIn(server.app)).body.userId).toBe(userId);
    expect(await again.pull({ checkpoint })).toMatchObject(RESET);
  });

  test("a deleted account's records are not taken into a new one at the same address", async () => {
    const old = await signUp(server.app);
    const { checkpoint } = (await old.push(setLogs(1))).body;
    await old.deleteAccount();
    const fresh = await signUp(server.app);
    expect(await fresh.push(setLogs(1), checkpoint)).toMatchObject({
      status: 410,
      body: { error: 'erased' },
    });
    expect((await fresh.pullAll()).changes).toEqual([]);
  });
});
