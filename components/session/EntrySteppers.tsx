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
  return (
    <ButtonRow>
      <Stepper
        label="Weight"
        names={['Less weight', 'More weight']}
        step={(by) => steppedWeight(entry, ladder, by)}
        onStep={onType}
      />
      <Stepper
        label="Reps"
        names={['One rep fewer', 'One rep more']}
        step={(by) => steppedReps(entry, by)}
        onStep={onType}
      />
    </ButtonRow>
  );
}
