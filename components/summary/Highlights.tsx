import type { ReactElement } from 'react';

import { BodyweightRow } from '@/components/history/BodyweightRow';
import { exerciseQuantity } from '@/components/progress/quantities';
import { HistoryArriving } from '@/components/sync/HistoryArriving';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { doneSetsOf } from '@/core/session/slots';
import { workOf } from '@/core/stats/totals';
import type { Recap } from '@/services/session/overview';
import { milestoneText } from '@/utils/milestoneText';

interface HighlightsProps {
  readonly recap: Recap;
}

/** What the summary's tiles cannot show: bodyweight work, milestones and personal bests. It never names a decline. */
export function Highlights({ recap: { log, training, milestonesKg, bests } }: HighlightsProps): ReactElement {
  const { units } = training.preferences;
  return (
    <>
      <BodyweightRow work={workOf(doneSetsOf(log))} />
      <HistoryArriving />
      {milestonesKg.length + bests.length > 0 && (
        <Section title="Highlights">
          <RowGroup>
            {milestonesKg.map((kg) => (
              <Row
                key={kg}
                icon="award"
                tone="notice"
                label={milestoneText(kg, units)}
                helper="A milestone, counting every session so far"
              />
            ))}
            {bests.map(({ exerciseId, measure, value }) => {
              const exercise = training.catalogue.get(exerciseId);
              const { title, text } = exerciseQuantity(measure, exercise, units);
              return (
                <Row
                  key={exerciseId}
                  icon="star"
                  tone="accent"
                  label={`Personal best: ${exercise.name}`}
                  helper={`${title}: ${text(value)}`}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
