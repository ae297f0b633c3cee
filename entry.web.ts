import { launch } from '@/services/account/current';

/** About how long it takes to read the saved sign-in and start the database's worker. */
const HEAD_START_MS = 40;

// The worker then loads SQLite on its own thread while this one sets up the screens.
void Promise.race([launch(), new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))]).then(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle
  require('expo-router/entry'),
);
