import { useState, type ReactElement } from 'react';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Catalogue } from '@/core/model/exercise';
import type { ChartedExercise } from '@/services/history/charts';
import { dateText } from '@/utils/dateText';

interface ChartedExercisesProps {
  readonly catalogue: Catalogue;
  readonly exercises: readonly ChartedExercise[];
  readonly chosenId: string;
  readonly onChoose: (exerciseId: string) => void;
}

export function ChartedExercises({
  catalogue,
  exercises,
  chosenId,
  onChoose,
}: ChartedExercisesProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="activity"
          label={catalogue.get(chosenId).name}
          helper="Choose an exercise"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && (
        <Sheet title="Choose an exercise" onClose={() => setOpen(false)}>
          {exercises.map(({ exerciseId, lastAt }) => (
            <ChoiceCard
              key={exerciseId}
              role="radio"
              label={catalogue.get(exerciseId).name}
              helper={`Last logged ${dateText(lastAt)}`}
              checked={exerciseId === chosenId}
              onPress={() => {
                onChoose(exerciseId);
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
