// These two install what `import()` and reloading need in development.
import '@expo/metro-runtime';
import 'expo';

import { openSavedAhead, startLaunch } from '@/services/account/start';

// This small script starts the database worker while the browser is still loading the large one with the screens.
const started = startLaunch();
started.then(openSavedAhead, () => undefined);

// The built page names both scripts, and this event follows the second.
addEventListener('DOMContentLoaded', async () => (await import('./entry.screens')).showScreens(started));
