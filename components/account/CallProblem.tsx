import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';

interface CallProblemProps {
  readonly error: Error | null;
}

/** Shows why a call to the server failed, and nothing when none has. */
export function CallProblem({ error }: CallProblemProps): ReactElement | null {
  return error && <Notice tone="danger" text={error.message} />;
}
