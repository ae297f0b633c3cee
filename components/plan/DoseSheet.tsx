import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { sameValue } from '@/core/model/edits';
import { MAX_SETS, type OwnDose, type PlanSlot } from '@/core/model/plan';
import { dosing } from '@/core/plan/ownDose';
import { withEdits } from '@/core/plan/state';
import { templateSlots } from '@/core/plan/templates';
import { countText } from '@/core/weights/text';
import { useTraining, useTrainingEdit } from '@/hooks/training';
import { clockText, counted } from '@/utils/format';

import { Counter } from './Counter';
import { FormSheet } from './FormSheet';
import { OnlyHere } from './OnlyHere';

const REST_SEC = { step: 15, most: 600 };
const COUNTS = { reps: { step: 1, most: 30 }, seconds: { step: 5, most: 180 } };

interface DoseSheetProps {
  readonly slot: PlanSlot;
  readonly onSaved: () => void;
  readonly onClose: () => void;
}

function stepping(
  value: number,
  { step, most }: { step: number; most: number },
  set: (value: number) => void,
): { onLess?: () => void; onMore?: () => void } {
  return {
    onLess: value > step ? () => set(value - step) : undefined,
    onMore: value < most ? () => set(value + step) : undefined,
  };
}

/** A lift's own sets, range and rest. Whatever is stepped back to the usual value follows the plan again. */
export function DoseSheet({ slot, onSaved, onClose }: DoseSheetProps): ReactElement {
  const state = useTraining();
  const edit = useTrainingEdit();
  const [dose, setDose] = useState(slot.own);
  const [isNarrowed, setNarrowed] = useState(false);
  const exercise = state.catalogue.get(slot.exerciseId);
  const plain =
    templateSlots(withEdits(state, dosing(state, slot, {}, false)).plan, slot.place, slot.templateIndex)[
      slot.order
    ] ?? slot;
  const usual = {
    sets: plain.sets,
    range: { repMin: plain.repMin, repMax: plain.repMax },
    restSec: state.preferences.defaultRestSec ?? plain.restSec,
  };
  const sets = dose.sets ?? usual.sets;
  const restSec = dose.restSec ?? usual.restSec;
  const { repMin, repMax } = dose.range ?? usual.range;
  const counts = COUNTS[exercise.countedIn];
  const isChanged = !sameValue(dose, slot.own);

  function set<Field extends keyof OwnDose>(field: Field, value: OwnDose[Field]): void {
    setDose({ ...dose, [field]: sameValue(value, usual[field]) ? undefined : value });
  }

  return (
    <FormSheet title={exercise.name} isChanged={isChanged} onClose={onClose}>
      <RowGroup>
        <Counter
          label="Sets"
          value={counted(sets, 'set')}
          isSet={!!dose.sets}
          lessName="Fewer sets"
          moreName="More sets"
          {...stepping(sets, { step: 1, most: MAX_SETS }, (value) => set('sets', value))}
        />
        <Counter
          label="From"
          value={countText(repMin, exercise)}
          isSet={!!dose.range}
          lessName="Lower the bottom of the range"
          moreName="Raise the bottom of the range"
          {...stepping(repMin, counts, (value) =>
            set('range', { repMin: value, repMax: Math.max(value, repMax) }),
          )}
        />
        <Counter
          label="Up to"
          value={countText(repMax, exercise)}
          isSet={!!dose.range}
          lessName="Lower the top of the range"
          moreName="Raise the top of the range"
          {...stepping(repMax, counts, (value) =>
            set('range', { repMin: Math.min(value, repMin), repMax: value }),
          )}
        />
        <Counter
          label="Rest"
          value={clockText(restSec)}
          isSet={!!dose.restSec}
          lessName="Shorter rest"
          moreName="Longer rest"
          {...stepping(restSec, REST_SEC, (value) => set('restSec', value))}
        />
      </RowGroup>
      <OnlyHere plan={state.plan} slot={slot} checked={isNarrowed} onChange={setNarrowed} />
      <SaveFailure error={edit.error} />
      <Button
        label="Save"
        disabled={!isChanged}
        busy={edit.isPending}
        onPress={() => edit.mutate((held) => dosing(held, slot, dose, !isNarrowed), { onSuccess: onSaved })}
      />
      {!sameValue(slot.own, {}) && (
        <Button kind="link" label="Back to the usual" onPress={() => setDose({})} />
      )}
    </FormSheet>
  );
}
