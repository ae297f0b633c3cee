import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { describeChange } from '@/core/adapt/describe';
import type { Change } from '@/core/model/change';
import type { TrainingState } from '@/core/model/state';
import { placeSuffix } from '@/utils/liftText';
import { milestoneText } from '@/utils/milestoneText';

interface HighlightsProps {
  readonly training: TrainingState;
  readonly changes: readonly Change[];
  readonly milestonesKg: readonly number[];
}

/** Milestones reached and lifts that are due more weight. */
export function Highlights({
  training: { catalogue, preferences },
  changes,
  milestonesKg,
}: HighlightsProps): ReactElement | null {
  const due = changes.filter((change) => change.addWeight);
  if (due.length + milestonesKg.length === 0) return null;
  return (
    <Section title="Highlights">
      <RowGroup>
        {milestonesKg.map((kg) => (
          <Row
            key={kg}
            icon="award"
            tone="notice"
            label={milestoneText(kg, preferences.units)}
            helper="A milestone, counting every session so far"
          />
        ))}
        {due.map((change) => {
          const { name, notice } = describeChange(change, catalogue, preferences.units);
          return (
            <Row
              key={change.sessionExerciseId}
              icon="trending-up"
              tone="notice"
              label={name + placeSuffix(change.place, changes)}
              helper={notice}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
