import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { wordsFor } from '@/hooks/account';

interface CallProblemProps {
  readonly error: Error | null;
}

/** Shows why an action on the account failed, and nothing when none has. */
export function CallProblem({ error }: CallProblemProps): ReactElement | null {
  return error && <Notice tone="danger" text={wordsFor(error)} />;
}
