import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { FileRefusal } from '@/core/import/refusal';

interface FileProblemProps {
  readonly error: Error | null;
}

export function FileProblem({ error }: FileProblemProps): ReactElement | null {
  if (!error) return null;
  return error instanceof FileRefusal ? (
    <Notice tone="danger" title="That file can’t be used" text={error.message} />
  ) : (
    <Notice
      tone="danger"
      title="That did not work"
      text={`Nothing has changed. Check that the phone has free space, then try again. (${error.message})`}
    />
  );
}
