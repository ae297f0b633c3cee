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

export function inputsText(inputs: PlanInputs): string {
  const [goal, experience, days, minutes] = QUICK_QUESTIONS.map(
    ({ field, options }) => options.find(({ value }) => value === inputs[field])?.label,
  );
  const places = placesOf(inputs.location).map((place) => PLACE_LABELS[place]);
  return `${goal} · ${experience}\n${days} · ${minutes} · ${places.join(' + ')}`;
}

export function PlanSection({ inputs, onEditPlan, onEditWeights }: PlanSectionProps): ReactElement {
  return (
    <Section title="Plan">
      <RowGroup>
        <Row icon="sliders" label="Edit plan" helper={inputsText(inputs)} onPress={onEditPlan} />
        <Row icon="disc" label="My weights" helper="Your dumbbells and plates" onPress={onEditWeights} />
      </RowGroup>
    </Section>
  );
}
