import { openSavedAhead, startLaunch } from '@/services/account/start';

// In development the screens are fetched on demand, by a loader that this installs.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (__DEV__) require('expo');

// This small script starts the database worker while the browser is still loading the large one with the screens.
const started = startLaunch();
started.then(openSavedAhead, () => undefined);

async function showScreens(): Promise<void> {
  (await import('./entry.screens')).showScreens(started);
}

// The built page names both scripts, and this event follows the second. The worker needs a turn on this thread
// before it can run, so the screens' long first task joins the queue behind it.
addEventListener('DOMContentLoaded', () => setTimeout(showScreens));
