import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { firstFetchDone } from '@/db/syncState';
import { readTrainingState } from '@/db/trainingState';
import {
  createAccount,
  signInWithPassword,
  signOutHere,
  startWithoutAccount,
} from '@/services/account/actions';
import { launch } from '@/services/account/current';
import { deleteAccount } from '@/services/account/deletion';
import { joinAccount } from '@/services/account/join';
import { presence } from '@/services/account/presence';
import { createApi } from '@/services/api/client';
import { finishSetup } from '@/services/plan/setup';
import { exchange } from '@/services/sync/exchange';

import { logOf, phoneWith, saveLogs } from '../../support/history';
import { nodeDatabase } from '../../support/nodeDatabase';
import { inputsFor } from '../../support/plans';
import { startStandIn } from '../../support/standIn';
import { phone } from './phone';

jest.mock('@/db/expoConnection', () => jest.requireActual('./phone').files);
jest.mock('@/services/account/vault', () => jest.requireActual('./phone').vault);
jest.mock('@/services/rest/alert', () => ({ cancelRestAlert() {} }));
// Its timer would outlive a killed phone.
jest.mock('@/db/idleCheckpoint', () => ({ checkpointWhenIdle: () => () => undefined }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/api/address', () => ({ serverAddress: () => mockAddress }));
jest.setTimeout(120_000);

let server, mockAddress;
const open = () => presence.getState().account;
const newAddress = () => ({ email: `${randomUUID()}@example.com`, password: 'night shift 42' });
const session = (id, day = 1) =>
  logOf(
    new Date(2026, 0, day),
    {
      goblet_squat: [
        [20, 8],
        [20, 7],
      ],
    },
    { id },
  );
const apiWith = (token?: string) => createApi({ baseURL: server.url }, token);

async function relaunch() {
  await phone.kill();
  await open()?.sync.stop();
  phone.stepsLeft = Infinity;
  presence.setState({ launched: false }, true);
  await launch();
}

async function trainWithoutAccount() {
  await startWithoutAccount();
  await finishSetup(open().db, { inputs: inputsFor({ daysPerWeek: 4 }), units: 'lb', racks: {} });
  await saveLogs(open().db, [session('phone', 2)]);
}

/** It trains 3 days a week in kg. */
async function accountWithTraining() {
  const address = newAddress();
  const api = apiWith((await apiWith().register(address)).token);
  await exchange(await phoneWith([session('account')]), api, () => undefined);
  return { address, api };
}

function summaryOf(db) {
  return db.read(async (sql) => {
    const state = await readTrainingState(sql);
    const totals = await sql.all('SELECT session_id, set_count FROM session_totals ORDER BY 1');
    return [
      state?.profile.daysPerWeek,
      state?.preferences.units,
      ...totals.map((row) => `${row.session_id} ${row.set_count}`),
    ];
  });
}

async function onSecondPhone() {
  await open().sync.catchUp();
  const db = await nodeDatabase();
  await exchange(db, open().api, () => undefined);
  return summaryOf(db);
}

beforeAll(async () => {
  server = await startStandIn();
  mockAddress = server.url;
  jest.spyOn(console, 'warn').mockImplementation();
});
beforeEach(() => phone.wipe().then(relaunch));
afterAll(async () => {
  await phone.kill();
  await open()?.sync.stop();
  rmSync(phone.folder, { recursive: true });
  await server.close();
});

/** Runs `act` again and again on a new phone, killed one step later each time, until it gets to its end. */
async function killAtEveryStep(prepare, act, check) {
  for (let steps = 0, killed = true; killed; steps++) {
    await phone.wipe().then(relaunch);
    const prepared = await prepare();
    phone.stepsLeft = steps;
    await act(prepared).catch((error) => expect(error.message).toBe('killed'));
    killed = phone.stepsLeft < 0;
    await relaunch();
    await check(prepared);
    expect(killed || steps > 3).toBe(true);
  }
}

describe('training from before a sign-in', () => {
  test.each([
    ['a new account', undefined, [4, 'lb', 'phone 2']],
    ['an account, with the phone’s plan', 'phone', [4, 'lb', 'account 2', 'phone 2']],
  ] as const)('joins %s whole and once, wherever the app is killed', (_name, chosen, expected) =>
    killAtEveryStep(
      () =>
        trainWithoutAccount().then(async () =>
          chosen ? (await accountWithTraining()).address : newAddress(),
        ),
      async (address) => {
        await (chosen ? signInWithPassword : createAccount)(address);
        if (open()) await joinAccount(open(), chosen);
      },
      async (address) => {
        if (!open().email) {
          expect(await summaryOf(open().db)).toEqual([4, 'lb', 'phone 2']);
          await signInWithPassword(address);
        }
        if (presence.getState().joining) expect(await joinAccount(open(), chosen)).toBeUndefined();
        expect(await summaryOf(open().db)).toEqual(expected);
        expect(await onSecondPhone()).toEqual(expected);
        expect(phone.files().join()).not.toContain('local');
      },
    ),
  );

  test('changes nothing until a plan is chosen, and the account’s plan keeps its units', async () => {
    await trainWithoutAccount();
    const { address } = await accountWithTraining();
    await signInWithPassword(address);
    expect(await joinAccount(open())).toMatchObject({
      phone: { daysPerWeek: 4 },
      account: { daysPerWeek: 3 },
    });
    expect(await onSecondPhone()).toEqual([3, 'kg', 'account 2']);
    await signOutHere();
    expect(await summaryOf(open().db)).toEqual([4, 'lb', 'phone 2']);

    await signInWithPassword(address);
    await joinAccount(open(), 'account');
    expect(await onSecondPhone()).toEqual([3, 'kg', 'account 2', 'phone 2']);
  });

  test('that is empty leaves the account’s first fetch still to come', async () => {
    await startWithoutAccount();
    await signInWithPassword((await accountWithTraining()).address);
    await joinAccount(open());
    expect(await open().db.read(firstFetchDone.read)).toBeUndefined();
  });
});

describe('a deleted account', () => {
  test('is erased from the phone that deleted it, wherever the app is killed', () =>
    killAtEveryStep(
      async () => {
        const address = newAddress();
        await createAccount(address);
        await saveLogs(open().db, [session('old-session')]);
        return address;
      },
      () => deleteAccount(open()),
      async ({ email }) => {
        await open()
          ?.sync.catchUp()
          .catch(() => undefined);
        while (open() || phone.vault) await setImmediate();
        expect(phone.everything()).not.toMatch(new RegExp(`old-session|${email}`));
      },
    ));

  test('never reaches a new account with its address, even from a phone that never synced', async () => {
    const address = newAddress();
    await createAccount(address);
    open().sync.setOnline(false);
    await saveLogs(open().db, [session('old-session')]);
    await signOutHere();
    await apiWith((await apiWith().login(address)).token).deleteAccount();

    await createAccount(address);
    expect(phone.everything()).not.toContain('old-session');
    await saveLogs(open().db, [session('new')]);
    expect((await onSecondPhone()).slice(2)).toEqual(['new 2']);
  });

  test('is not confused with one that a restore lost, whose training is sent again', async () => {
    const [address, backup] = [newAddress(), await server.backup()];
    await createAccount(address);
    await saveLogs(open().db, [session('kept')]);
    await open().sync.catchUp();
    await server.restore(backup);
    await open()
      .sync.catchUp()
      .catch(() => undefined);
    while (open()) await setImmediate();
    expect(presence.getState().departure).toBe('expired');

    await createAccount(address);
    expect((await onSecondPhone()).slice(2)).toEqual(['kept 2']);
  });
});
