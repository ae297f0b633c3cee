import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Track } from '@/components/ui/Track';

interface SavingProgressProps {
  readonly name: string;
  /** From 0 to 1. */
  readonly share: number;
}

export function SavingProgress({ name, share }: SavingProgressProps): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <>
      <Track name={name} value={percent} max={100} />
      <AppText as="row" tone="muted" center>
        {name}: {percent}%
      </AppText>
    </>
  );
}
