import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { givingWeight } from '@/core/adapt/known';
import type { LiftName } from '@/core/adapt/recall';
import { targetFor } from '@/core/adapt/target';
import { aimText } from '@/core/adapt/wording';
import { refused } from '@/core/input/number';
import { parseReps, parseWeightKg } from '@/core/input/set';
import type { DoneSet } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { withEdits } from '@/core/plan/state';
import { weightNumber } from '@/core/weights/units';
import { weightHeading } from '@/utils/liftText';

interface KnownWeightFormProps {
  readonly training: TrainingState;
  readonly lift: LiftName;
  readonly busy?: boolean;
  readonly onSave: (known: DoneSet) => void;
}

/** Takes any set that the user knows they can do, and shows what the lift will then ask. */
export function KnownWeightForm({ training, lift, busy, onSave }: KnownWeightFormProps): ReactElement {
  const { units } = training.preferences;
  const exercise = training.catalogue.get(lift.exerciseId);
  const [now] = useState(() => targetFor(training, lift));
  const [weightTyped, setWeightTyped] = useState(weightNumber(now.weightKg, units));
  const [repsTyped, setRepsTyped] = useState(String(now.targetReps));
  const weight = parseWeightKg(weightTyped, units, exercise.load);
  const read = parseReps(repsTyped);
  const reps = read.ok && read.value === 0 ? refused('Enter 1 or more.') : read;
  const known = weight.ok && reps.ok ? { weightKg: weight.value, reps: reps.value } : undefined;
  const next = known && targetFor(withEdits(training, givingWeight(training, lift, known, 0)), lift);
  return (
    <>
      <AppText tone="muted">Give a set that you know you can do.</AppText>
      <ButtonRow>
        <Field
          label={`Weight (${weightHeading(exercise, units)})`}
          inputMode="decimal"
          selectTextOnFocus
          value={weightTyped}
          error={weight.ok ? undefined : weight.message}
          onChangeText={setWeightTyped}
        />
        <Field
          label={exercise.countedIn === 'seconds' ? 'Seconds' : 'Reps'}
          inputMode="numeric"
          selectTextOnFocus
          value={repsTyped}
          error={reps.ok ? undefined : reps.message}
          onChangeText={setRepsTyped}
        />
      </ButtonRow>
      {next && <AppText as="row" tone="accent">{`Next time: ${aimText(next, exercise, units)}`}</AppText>}
      <Button label="Save" disabled={!known} busy={busy} onPress={() => known && onSave(known)} />
    </>
  );
}
