import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { givingWeight } from '@/core/adapt/known';
import type { LiftName } from '@/core/adapt/recall';
import { targetFor } from '@/core/adapt/target';
import { aimText } from '@/core/adapt/wording';
import { BUNDLED_CATALOGUE } from '@/core/catalogue/bundled';
import { saving } from '@/core/model/edits';
import { NO_RECORDS } from '@/core/model/entities';
import { preferenceRecords } from '@/core/model/preferences';
import { liftId } from '@/core/model/prescription';
import { answersOf } from '@/core/model/profile';
import type { TrainingState } from '@/core/model/state';
import { needsWeight } from '@/core/model/vocabulary';
import { recordsAfter, trainingStateOf, withEdits } from '@/core/plan/state';
import type { Setup } from '@/services/plan/setup';
import { placeSuffix } from '@/utils/liftText';

import { KnownWeightForm } from './KnownWeightForm';

interface KnownWeightsRowProps {
  readonly setup: Setup;
  readonly onChange: (knownWeights: Setup['knownWeights']) => void;
}

/** The training as it will be once setup is finished. */
function preview({ inputs, units, racks, knownWeights = [] }: Setup): TrainingState {
  const answers = [
    ...saving('planAnswer', answersOf(inputs)),
    ...saving('preference', preferenceRecords({ units, racks })),
  ];
  const state = trainingStateOf(BUNDLED_CATALOGUE, recordsAfter(NO_RECORDS, answers), {})!;
  return withEdits(
    state,
    knownWeights.flatMap((known) => givingWeight(state, known, known, 0)),
  );
}

function KnownWeightsSheet({
  setup,
  onChange,
  onClose,
}: KnownWeightsRowProps & { readonly onClose: () => void }): ReactElement {
  const [asking, setAsking] = useState<LiftName>();
  const training = preview(setup);
  const { catalogue, plan } = training;
  const given = setup.knownWeights ?? [];
  if (asking) {
    return (
      <Sheet title={catalogue.get(asking.exerciseId).name} onClose={() => setAsking(undefined)}>
        <KnownWeightForm
          training={training}
          lift={asking}
          onSave={(known) => {
            onChange([...given.filter((other) => liftId(other) !== liftId(asking)), { ...asking, ...known }]);
            setAsking(undefined);
          }}
        />
      </Sheet>
    );
  }
  const weighted = plan.slots.filter(({ exerciseId }) => needsWeight(catalogue.get(exerciseId).load));
  const lifts = new Map(
    weighted.map(({ place, exerciseId }) => [liftId({ place, exerciseId }), { place, exerciseId }]),
  );
  return (
    <Sheet title="I know my weights" onClose={onClose}>
      {lifts.size > 0 && (
        <AppText tone="muted">
          One or two lifts are enough. The other guesses follow them, and your first session finds the rest.
        </AppText>
      )}
      <RowGroup>
        {[...lifts].map(([id, lift]) => {
          const exercise = catalogue.get(lift.exerciseId);
          const target = targetFor(training, lift);
          const helper = `${aimText(target, exercise, setup.units)}${target.isGuess ? ' · a guess' : ''}`;
          return (
            <Row
              key={id}
              label={exercise.name + placeSuffix(lift.place, weighted)}
              helper={helper}
              onPress={() => setAsking(lift)}
            />
          );
        })}
        {lifts.size === 0 && (
          <Row label="This plan needs no weights" helper="Your first session finds the right reps." />
        )}
      </RowGroup>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

/** For onboarding's last step. One or two lifts are enough, since the other guesses follow them. */
export function KnownWeightsRow(props: KnownWeightsRowProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const count = props.setup.knownWeights?.length ?? 0;
  return (
    <>
      <Row
        icon="crosshair"
        label="I know my weights"
        helper="Start from what you lift now"
        value={count > 0 ? `${count} given` : 'Optional'}
        onPress={() => setOpen(true)}
      />
      {isOpen && <KnownWeightsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
