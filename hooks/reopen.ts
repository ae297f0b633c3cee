import { router } from 'expo-router';

import { useSessionState } from './session';
import { useSessionFlow } from './sessionFlow';
import { useRecap } from './sessionQueries';

/** `onReopen` is given only while this session can be reopened. */
export function useReopen(sessionId: string): { onReopen?: () => void; error: Error | null } {
  const { reopen } = useSessionFlow();
  const error = useSessionState((state) => state.saveError);
  const revocable = useRecap(sessionId).data?.revocable;
  const onReopen = (): void => void reopen(sessionId).then((saved) => saved && router.replace('/session'));
  return { error, onReopen: revocable ? onReopen : undefined };
}
