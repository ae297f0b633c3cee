import { signUp } from '../support/native/account';
import { act, fireEvent, launchApp, phone, screen, waitFor } from '../support/native/app';

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const pending = () => [...phone.notifications.values()];
const buzzes = () => phone.vibrations.filter(Array.isArray);
const isAndroid = () => require('react-native').Platform.OS === 'android';
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const setAppState = (state) => act(() => phone.setAppState(state));

/** The clock moves on while no timer runs, as when the system suspends the app. */
async function suspendFor(seconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

async function tick(set) {
  await press(`Set ${set} done`, 'checkbox');
  await pass(0);
  expect(screen.getByRole('checkbox', { name: `Set ${set} done` })).toBeChecked();
  // The rest of the screen follows two frames later. The wall clock is kept still meanwhile.
  const now = Date.now();
  await pass(0.04);
  jest.setSystemTime(now);
}

/** Ends on the first exercise with a fixed rest of 90 s, offline, and with the clock in the test's hands. */
async function startSession(inSettings = async () => {}) {
  await launchApp();
  await signUp();
  for (const answer of ['Build muscle', 'Some experience', '3 days', '45 min', 'Home'])
    await press(new RegExp(`^${answer}`), 'radio');
  await press('Dumbbells', 'checkbox');
  await press('Finish');
  await press('Settings', 'tab');
  await press(/^Default rest/);
  await press(/^(90 s|1:30)/, 'radio');
  await inSettings();
  await press('Home', 'tab');
  await act(() => phone.setOnline(false));
  await press('Start');
  await screen.findByRole('button', { name: 'Swap' });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] });
}

afterEach(() => jest.useRealTimers());

test('check 7: a 90 s rest vibrates at zero in the foreground, and is a notification in the background', async () => {
  await startSession();
  expect(phone.notificationPermission).toBe('undetermined');
  await tick(1);
  expect(phone.notificationPermission).toBe('granted');
  expect(screen.getByText('1:30')).toBeOnTheScreen();
  await pass(89);
  expect([screen.getByLabelText('Rest, 0:01 left'), buzzes()]).toEqual([expect.anything(), []]);
  await pass(1);
  expect([phone.vibrations.at(-1), pending()]).toEqual([[0, 400, 200, 400], []]);
  expect([phone.soundsPlayed, phone.audioMode.interruptionMode]).toEqual([1, 'mixWithOthers']);
  expect(phone.announcements).toEqual(['Rest is over']);
  expect(screen.getByText('Rest is over')).toBeOnTheScreen();
  const [[{ handleNotification }]] = require('expo-notifications').setNotificationHandler.mock.calls;
  expect(Object.values(await handleNotification())).not.toContain(true);

  await tick(2);
  const endsAt = Date.now() + 90_000;
  await setAppState('background');
  await pass(180);
  const [{ content, trigger }] = pending();
  expect([content.title, trigger.type, trigger.date]).toEqual(['Rest is over', 'date', endsAt]);
  expect(content.interruptionLevel).toBe('timeSensitive');
  if (isAndroid()) expect(phone.channels.get(trigger.channelId).enableVibrate).toBe(true);
  await setAppState('active');
  await pass(5);
  expect([buzzes().length, phone.soundsPlayed, phone.tray.size]).toEqual([1, 1, 0]);

  await tick(3);
  await pass(90);
  expect(phone.soundsPlayed).toBe(2);
});

test('a suspended app shows the true time left, replaces the alert on +15 s, and never buzzes late', async () => {
  await startSession();
  await tick(1);
  await suspendFor(60);
  expect(screen.getByText('0:30')).toBeOnTheScreen();
  await press('15 seconds more');
  await pass(0);
  expect(screen.getByText('0:45')).toBeOnTheScreen();
  expect(pending().map(({ trigger }) => trigger.date)).toEqual([Date.now() + 45_000]);

  await suspendFor(180);
  await pass(120);
  expect(screen.getByText('Rest is over')).toBeOnTheScreen();
  expect([buzzes(), pending()]).toEqual([[], []]);
});

test('skip, untick, Finish and signing out leave no alert pending, and only a session keeps the screen on', async () => {
  await startSession();
  expect(phone.awakeTags.size).toBe(1);
  async function ends(set, ...steps) {
    await tick(set);
    expect(pending()).toHaveLength(1);
    for (const step of steps) await press(...step);
    await waitFor(() => expect(pending()).toEqual([]));
  }
  await ends(1, ['Skip rest']);
  await ends(2, ['Set 2 done', 'checkbox']);
  await ends(2, ['Finish']);
  await waitFor(() => expect(phone.awakeTags.size).toBe(0));
  await press('Back to the session');
  await ends(3, ['Back'], ['Settings', 'tab'], [/^Sign out/], ['Sign out']);
  await pass(120);
  expect([buzzes(), phone.awakeTags.size]).toEqual([[], 0]);
});

test('with notifications denied it still vibrates, and Settings says why there is no alert', async () => {
  phone.notificationAnswer = 'denied';
  await startSession();
  await tick(1);
  expect(pending()).toEqual([]);
  await pass(90);
  expect(buzzes()).toHaveLength(1);
  await press('Back');
  await press('Settings', 'tab');
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a new phone in Expo Go gets its first alert, without the sound if that is off, and one offer of exact alarms', async () => {
  phone.inExpoGo = true;
  await startSession(async () => {
    jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(34);
    await press(/^Timer sound/, 'switch');
    await waitFor(() => expect(screen.getByRole('switch', { name: /^Timer sound/ })).not.toBeChecked());
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
  const offers = () => screen.queryAllByRole('button', { name: 'No thanks' });
  await tick(1);
  expect(pending()).toHaveLength(1);
  await pass(90);
  expect([buzzes().length, phone.soundsPlayed]).toEqual([1, 0]);
  expect(offers()).toHaveLength(isAndroid() ? 1 : 0);

  await tick(2);
  await press('Skip rest');
  await pass(0);
  await tick(3);
  await pass(1);
  expect(offers().length).toBe(0);
});

test('a failed write leaves the row unticked, and a force-quit keeps the rest running', async () => {
  await startSession();
  phone.storage.full = true;
  await press('Set 1 done', 'checkbox');
  await screen.findByText('That was not saved');
  expect(phone.announcements).toEqual([expect.stringMatching(/^That was not saved\. Nothing else/)]);
  expect(screen.getByRole('checkbox', { name: 'Set 1 done' })).not.toBeChecked();
  expect([pending(), phone.haptics.includes('medium')]).toEqual([[], false]);

  phone.storage.full = false;
  await tick(1);
  expect(screen.queryByText('That was not saved')).toBeNull();
  const alerts = pending();
  jest.useRealTimers();
  await launchApp();
  expect(await screen.findByRole('checkbox', { name: 'Set 1 done' })).toBeChecked();
  expect(screen.getByLabelText(/^Rest, 1:\d\d left/)).toBeOnTheScreen();
  expect(pending()).toEqual(alerts);
  await press('Skip rest');
  await waitFor(() => expect(pending()).toEqual([]));
});

test('with the keyboard up the footer makes way, and one tap ticks the row and closes the keyboard', async () => {
  await startSession();
  const { DeviceEventEmitter, Keyboard, ScrollView, TextInput } = require('react-native');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_within, found) => found(0, 400) });
  await press('Add a set');
  fireEvent.changeText(await screen.findByLabelText('Set 4 weight in kg'), '12,5');
  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 300 } }),
  );
  expect(screen.queryByRole('button', { name: 'All exercises' })).toBeNull();
  const scrolls = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  expect(scrolls.props.keyboardShouldPersistTaps).toBe('handled');
  expect(scrolls.instance.scrollTo).toHaveBeenCalledWith({ y: 328 });

  await tick(4);
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByLabelText('Set 4 weight in kg')).toHaveDisplayValue('12.5');
});
