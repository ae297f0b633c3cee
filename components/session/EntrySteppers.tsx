import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Units } from '@/core/model/vocabulary';
import { steppedReps, steppedWeight, type Entry, type Typing } from '@/core/session/entries';
import type { Ladder } from '@/core/weights/ladder';

import { Stepper } from './Stepper';

interface EntrySteppersProps {
  readonly entry: Entry;
  readonly ladder: Ladder;
  readonly units: Units;
  readonly onType: (typing: Typing) => void;
}

/** Moves the current row by one loadable weight or one rep, so that the keyboard is optional. */
export function EntrySteppers({ entry, ladder, units, onType }: EntrySteppersProps): ReactElement {
  return (
    <ButtonRow>
      <Stepper
        label={units}
        names={['Less weight', 'More weight']}
        step={(by) => steppedWeight(entry, ladder, by)}
        onStep={onType}
      />
      <Stepper
        label="reps"
        names={['One rep fewer', 'One rep more']}
        step={(by) => steppedReps(entry, by)}
        onStep={onType}
      />
    </ButtonRow>
  );
}
