import type { ReactElement } from 'react';

import { Notice } from './Notice';

interface SaveFailureProps {
  readonly error: Error | null | undefined;
}

/** Shows a failed write to the device database, and nothing when there is none. */
export function SaveFailure({ error }: SaveFailureProps): ReactElement | null {
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      title="That was not saved"
      text={`Nothing else is lost. Check that the phone has free space, then try again. (${error.message})`}
    />
  );
}
