import type { ReactElement, ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { UnitsSwitch } from '@/components/weights/UnitsSwitch';
import type { Units } from '@/core/model/vocabulary';

interface SetupExtrasProps {
  readonly units: Units;
  readonly hasListedWeights: boolean;
  readonly onUnits: (units: Units) => void;
  readonly onOpenWeights: () => void;
  /** More rows. */
  readonly children: ReactNode;
}

export function SetupExtras({
  units,
  hasListedWeights,
  onUnits,
  onOpenWeights,
  children,
}: SetupExtrasProps): ReactElement {
  return (
    <Section title="Weights">
      <UnitsSwitch name="Units" units={units} onChange={onUnits} />
      <RowGroup>
        <Row
          icon="sliders"
          label="My weights"
          helper="The dumbbells and plates you have"
          value={hasListedWeights ? 'Listed' : 'Optional'}
          onPress={onOpenWeights}
        />
        {children}
      </RowGroup>
    </Section>
  );
}
