import { launch } from '@/services/account/current';
import { presence } from '@/services/account/presence';

// Opening the database is a chain of short steps on this thread, and setting up the screens would hold up each
// one. So the screens start once there is something to show: the outcome, or that another tab has the data.
const stopWaiting = presence.subscribe(({ launched, launchFailure, inOtherTab }) => {
  if (!launched && !launchFailure && !inOtherTab) return;
  stopWaiting();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle
  require('expo-router/entry');
});
void launch();
