import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { steppedReps, steppedWeight, type Entry, type Typing } from '@/core/session/entries';
import type { Ladder } from '@/core/weights/ladder';

import { Stepper } from './Stepper';

interface EntrySteppersProps {
  readonly entry: Entry;
  readonly ladder: Ladder;
  readonly onType: (typing: Typing) => void;
}

/** Moves the current row by one loadable weight or one rep, so that the keyboard is optional. */
export function EntrySteppers({ entry, ladder, onType }: EntrySteppersProps): ReactElement {
  const step = (typing: Typing | undefined): (() => void) | undefined => typing && (() => onType(typing));
  return (
    <ButtonRow>
      <Stepper
        label="Weight"
        lessName="Less weight"
        moreName="More weight"
        onLess={step(steppedWeight(entry, ladder, -1))}
        onMore={step(steppedWeight(entry, ladder, 1))}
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
