import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Entry } from '@/core/session/entries';
import type { Rest } from '@/core/session/openSession';
import { isTiming, startHold } from '@/core/session/rest';
import { useSessionActions } from '@/hooks/session';
import { useNow } from '@/utils/now';

interface TimeHoldProps {
  readonly entry: Entry;
  readonly rest: Rest | null;
}

/** Starts a hold's countdown, and makes room for it while it runs. */
export function TimeHold({ entry, rest }: TimeHoldProps): ReactElement | null {
  const { edit } = useSessionActions();
  const start = (): void => void edit((open, { now }) => startHold(open, entry, entry.set.reps, now));
  if (isTiming(rest, entry, useNow(rest?.endsAt ?? 0))) return null;
  return (
    <Button
      small
      kind="tinted"
      label="Time it"
      disabled={!entry.reps.ok || entry.set.reps === 0}
      onPress={start}
    />
  );
}
