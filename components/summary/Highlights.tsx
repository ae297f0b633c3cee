import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Recap } from '@/services/session/overview';
import { milestoneText } from '@/utils/milestoneText';

interface HighlightsProps {
  readonly recap: Recap;
}

export function Highlights({ recap: { training, milestonesKg } }: HighlightsProps): ReactElement | null {
  if (milestonesKg.length === 0) return null;
  return (
    <Section title="Highlights">
      <RowGroup>
        {milestonesKg.map((kg) => (
          <Row
            key={kg}
            icon="award"
            tone="notice"
            label={milestoneText(kg, training.preferences.units)}
            helper="A milestone, counting every session so far"
          />
        ))}
      </RowGroup>
    </Section>
  );
}
