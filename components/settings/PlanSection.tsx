import type { ReactElement } from 'react';

import { QUICK_QUESTIONS } from '@/components/plan/questions';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { PLACE_LABELS } from '@/constants/planWording';
import type { PlanInputs } from '@/core/model/profile';
import { placesOf } from '@/core/model/vocabulary';

interface PlanSectionProps {
  readonly inputs: PlanInputs;
  readonly onEditPlan: () => void;
  readonly onEditWeights: () => void;
}

function inputsText(inputs: PlanInputs): string {
  const answers = QUICK_QUESTIONS.map(
    ({ field, options }) => options.find(({ value }) => value === inputs[field])?.label,
  );
  const places = placesOf(inputs.location).map((place) => PLACE_LABELS[place]);
  return [...answers, places.join(' + ')].join(' · ');
}

export function PlanSection({ inputs, onEditPlan, onEditWeights }: PlanSectionProps): ReactElement {
  return (
    <Section title="Plan">
      <RowGroup>
        <Row icon="sliders" label="Edit plan" helper={inputsText(inputs)} onPress={onEditPlan} />
        <Row
          icon="disc"
          label="My weights"
          helper="The dumbbells and plates you can load"
          onPress={onEditWeights}
        />
      </RowGroup>
    </Section>
  );
}
