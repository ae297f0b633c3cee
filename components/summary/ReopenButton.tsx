import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SaveFailure } from '@/components/ui/SaveFailure';

interface ReopenButtonProps {
  readonly onReopen: () => void;
  readonly error: Error | null;
}

export function ReopenButton({ onReopen, error }: ReopenButtonProps): ReactElement {
  return (
    <>
      <SaveFailure error={error} />
      <Button
        small
        kind="quiet"
        icon="rotate-ccw"
        label="Reopen to fix a set or the rating"
        onPress={onReopen}
      />
    </>
  );
}
