import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { QUICK_QUESTIONS } from '@/components/plan/questions';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { PLACE_LABELS, SORE_AREA_LABELS } from '@/constants/planWording';
import type { PlanInputs } from '@/core/model/profile';
import type { TrainingState } from '@/core/model/state';
import { placesOf } from '@/core/model/vocabulary';
import { counted } from '@/utils/format';

interface PlanSectionProps {
  readonly training: TrainingState;
}

export function inputsText(inputs: PlanInputs): string {
  const [goal, experience, days, minutes] = QUICK_QUESTIONS.map(
    ({ field, options }) => options.find(({ value }) => value === inputs[field])?.label,
  );
  const places = placesOf(inputs.location).map((place) => PLACE_LABELS[place]);
  return `${goal} · ${experience}\n${days} · ${minutes} · ${places.join(' + ')}`;
}

function avoidedText({ soreArea, barredExercise }: TrainingState['records']): string {
  const barred = barredExercise.length > 0 ? [counted(barredExercise.length, 'exercise')] : [];
  return [...soreArea.map(({ id }) => SORE_AREA_LABELS[id]), ...barred].join(', ') || 'Nothing is left out';
}

export function PlanSection({ training: { profile, records } }: PlanSectionProps): ReactElement {
  return (
    <Section title="Plan">
      <RowGroup>
        <Row
          icon="sliders"
          label="Edit plan"
          helper={inputsText(profile)}
          onPress={() => router.navigate('/edit-plan')}
        />
        <Row
          icon="refresh-cw"
          label="Your rotation"
          helper="Each session’s exercises, sets and order"
          onPress={() => router.navigate('/rotation')}
        />
        <Row
          icon="disc"
          label="My weights"
          helper="Your dumbbells and plates"
          onPress={() => router.navigate('/my-weights')}
        />
        <Row
          icon="book-open"
          label="Exercise library"
          helper="Search, or make your own"
          onPress={() => router.navigate('/library')}
        />
        <Row
          icon="slash"
          label="What to avoid"
          helper={avoidedText(records)}
          onPress={() => router.navigate('/avoid')}
        />
      </RowGroup>
    </Section>
  );
}
