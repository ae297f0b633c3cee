import { router } from 'expo-router';

import { useSessionState } from './session';
import { useSessionFlow } from './sessionFlow';

export function useReopen(sessionId: string): { onReopen: () => void; error: Error | null } {
  const { reopen } = useSessionFlow();
  const error = useSessionState((state) => state.saveError);
  return {
    error,
    onReopen: () => void reopen(sessionId).then((saved) => saved && router.replace('/session')),
  };
}
