import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'session';

/** Keeps the screen on while the caller is mounted. A browser may refuse, and the session goes on. */
export function useStayAwake(): void {
  useEffect(() => {
    const held = activateKeepAwakeAsync(TAG);
    held.catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, []);
}
