import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { markedText } from '@/core/plan/marked';
import type { Entry, Typing } from '@/core/session/entries';
import { HOLD_STEP_SEC, steppedCount, steppedWeight } from '@/core/session/steppers';
import { loadableFor } from '@/core/weights/loadable';
import { countText } from '@/core/weights/text';
import { weightText } from '@/core/weights/units';
import type { Table } from '@/hooks/logger';
import { useSessionActions } from '@/hooks/session';
import { useTraining } from '@/hooks/training';

import { Stepper } from './Stepper';

interface EntrySteppersProps {
  readonly entry: Entry;
  readonly table: Table;
}

/** Moves the current row by one loadable weight or one rep, so that the keyboard is optional. */
export function EntrySteppers({ entry, table: { lift, exercise } }: EntrySteppersProps): ReactElement {
  const { preferences } = useTraining();
  const { type } = useSessionActions();
  const loadable = loadableFor(preferences, lift.place, exercise.load);
  const step = (typing: Typing | undefined): (() => void) | undefined =>
    typing && (() => type(entry, typing));
  const weight = exercise.load === 'assisted' ? 'help' : 'weight';
  const { units, racks } = preferences;
  const { weightKg } = entry.set;
  const marked = markedText(weightKg, exercise, racks[lift.place], units);
  const timed = exercise.countedIn === 'seconds';
  return (
    <ButtonRow>
      <Stepper
        label={marked ?? weightText(weightKg, units)}
        lessName={`Less ${weight}`}
        moreName={`More ${weight}`}
        onLess={step(steppedWeight(entry, loadable, -1))}
        onMore={step(steppedWeight(entry, loadable, 1))}
      />
      <Stepper
        label={countText(entry.set.reps, exercise)}
        lessName={timed ? `Hold ${HOLD_STEP_SEC} seconds less` : 'One rep fewer'}
        moreName={timed ? `Hold ${HOLD_STEP_SEC} seconds longer` : 'One rep more'}
        onLess={step(steppedCount(entry, exercise, -1))}
        onMore={step(steppedCount(entry, exercise, 1))}
      />
    </ButtonRow>
  );
}
