import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { steppedReps, steppedWeight, type Entry, type Typing } from '@/core/session/entries';
import type { Loadable } from '@/core/weights/loadable';

import { Stepper } from './Stepper';

interface EntrySteppersProps {
  readonly entry: Entry;
  readonly loadable: Loadable;
  readonly onType: (typing: Typing) => void;
}

/** Moves the current row by one loadable weight or one rep, so that the keyboard is optional. */
export function EntrySteppers({ entry, loadable, onType }: EntrySteppersProps): ReactElement {
  const step = (typing: Typing | undefined): (() => void) | undefined => typing && (() => onType(typing));
  return (
    <ButtonRow>
      <Stepper
        label="Weight"
        lessName="Less weight"
        moreName="More weight"
        onLess={step(steppedWeight(entry, loadable, -1))}
        onMore={step(steppedWeight(entry, loadable, 1))}
      />
      <Stepper
        label="Reps"
        lessName="One rep fewer"
        moreName="One rep more"
        onLess={step(steppedReps(entry, -1))}
        onMore={step(steppedReps(entry, 1))}
      />
    </ButtonRow>
  );
}
