import type { ReactElement } from 'react';

import { ChangeMarker } from '@/components/changes/ChangeMarker';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Change } from '@/core/model/change';
import { progressId } from '@/core/model/progress';
import type { TrainingState } from '@/core/model/state';
import type { PlannedSession } from '@/core/plan/today';
import { prescriptionText } from '@/utils/liftText';

interface PlannedLiftsProps {
  readonly training: TrainingState;
  readonly planned: PlannedSession;
  readonly untried: Readonly<Record<string, Change>>;
}

export function PlannedLifts({ training, planned, untried }: PlannedLiftsProps): ReactElement {
  return (
    <Section title="Exercises">
      <RowGroup testID="planned-lifts">
        {planned.exercises.map((lift) => {
          const { name, load } = training.catalogue.get(lift.exerciseId);
          const change = untried[progressId(lift.place, lift.exerciseId)];
          return (
            <Row
              key={lift.exerciseId}
              label={name}
              helper={prescriptionText(lift, load, training.preferences.units)}
              badge={change && <ChangeMarker change={change} />}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
