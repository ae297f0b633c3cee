import type { ReactElement } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { markedText } from '@/core/plan/marked';
import type { Entry } from '@/core/session/entries';
import { HOLD_STEP_SEC, steppedCount, steppedWeight } from '@/core/session/steppers';
import { loadableFor } from '@/core/weights/loadable';
import { countText } from '@/core/weights/text';
import { weightText } from '@/core/weights/units';
import type { Table } from '@/hooks/logger';
import { useSessionActions } from '@/hooks/session';
import { useTraining } from '@/hooks/training';
import { useSteadyHandler } from '@/utils/steadyHandler';

import { Stepper } from './Stepper';

interface EntrySteppersProps {
  readonly entry: Entry;
  readonly table: Table;
}

/** Moves the current row by one loadable weight or one rep, so that the keyboard is optional. */
export function EntrySteppers({ entry, table: { lift, exercise } }: EntrySteppersProps): ReactElement {
  const { preferences } = useTraining();
  const { units, racks } = preferences;
  const { type } = useSessionActions();
  const { weightKg, reps } = entry.set;
  const loadable = loadableFor(preferences, lift.place, exercise.load);
  const stepWeight = useSteadyHandler((by: 1 | -1) => type(entry, steppedWeight(entry, loadable, by) ?? {}));
  const stepCount = useSteadyHandler((by: 1 | -1) => type(entry, steppedCount(entry, exercise, by) ?? {}));
  const weight = exercise.load === 'assisted' ? 'help' : 'weight';
  const timed = exercise.countedIn === 'seconds';
  return (
    <ButtonRow>
      <Stepper
        label={markedText(weightKg, exercise, racks[lift.place], units) ?? weightText(weightKg, units)}
        lessName={`Less ${weight}`}
        moreName={`More ${weight}`}
        atLeast={!steppedWeight(entry, loadable, -1)}
        atMost={!steppedWeight(entry, loadable, 1)}
        onStep={stepWeight}
      />
      <Stepper
        label={countText(reps, exercise)}
        lessName={timed ? `Hold ${HOLD_STEP_SEC} seconds less` : 'One rep fewer'}
        moreName={timed ? `Hold ${HOLD_STEP_SEC} seconds longer` : 'One rep more'}
        atLeast={!steppedCount(entry, exercise, -1)}
        atMost={!steppedCount(entry, exercise, 1)}
        onStep={stepCount}
      />
    </ButtonRow>
  );
}
