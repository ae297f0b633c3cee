import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'session';

/** Keeps the screen on while the caller is mounted. A browser may refuse, and the session goes on. */
export function useStayAwake(): void {
  useEffect(() => {
    const hold = (): Promise<void> => activateKeepAwakeAsync(TAG).catch(() => undefined);
    let held = hold();
    // A browser drops the lock whenever the page is hidden.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = hold();
    });
    return () => {
      returning.remove();
      held.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
    };
  }, []);
}
