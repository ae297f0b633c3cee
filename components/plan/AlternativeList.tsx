import { useState, type ReactElement } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { ExerciseRow } from '@/components/library/ExerciseRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Wrap } from '@/components/ui/Wrap';
import { EQUIPMENT_LABELS } from '@/constants/planWording';
import type { Exercise } from '@/core/model/exercise';

const FIRST_SHOWN = 8;

interface AlternativeListProps {
  /** The closest first. */
  readonly alternatives: readonly Exercise[];
  readonly helperFor: (exercise: Exercise) => string;
  readonly onPick: (exercise: Exercise) => void;
}

export function AlternativeList({ alternatives, helperFor, onPick }: AlternativeListProps): ReactElement {
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { show, sheet } = useExerciseSheet();
  if (alternatives.length === 0) {
    return (
      <Notice title="No alternative fits" text="Add equipment under Edit plan in Settings to see more." />
    );
  }
  return (
    <>
      <RowGroup>
        {alternatives.slice(0, shown).map((exercise) => (
          <ExerciseRow
            key={exercise.id}
            exercise={exercise}
            onShow={show}
            helper={helperFor(exercise)}
            onPress={() => onPick(exercise)}
          >
            <Wrap>
              {exercise.equipment.length === 0 && <Chip label="Bodyweight" />}
              {exercise.equipment.map((item) => (
                <Chip key={item} label={EQUIPMENT_LABELS[item]} />
              ))}
            </Wrap>
          </ExerciseRow>
        ))}
      </RowGroup>
      {alternatives.length > shown && (
        <Button kind="link" label={`Show all ${alternatives.length}`} onPress={() => setShown(Infinity)} />
      )}
      {sheet}
    </>
  );
}
