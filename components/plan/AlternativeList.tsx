import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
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
  if (alternatives.length === 0) {
    return (
      <Notice title="No alternative fits" text="Add equipment under Edit plan in Settings to see more." />
    );
  }
  return (
    <>
      <RowGroup>
        {alternatives.slice(0, shown).map((exercise) => (
          <Row
            key={exercise.id}
            label={exercise.name}
            helper={helperFor(exercise)}
            onPress={() => onPick(exercise)}
          >
            <Wrap>
              {exercise.equipment.length === 0 && <Chip label="Bodyweight" />}
              {exercise.equipment.map((item) => (
                <Chip key={item} label={EQUIPMENT_LABELS[item]} />
              ))}
            </Wrap>
          </Row>
        ))}
      </RowGroup>
      {alternatives.length > shown && (
        <Button kind="link" label={`Show all ${alternatives.length}`} onPress={() => setShown(Infinity)} />
      )}
    </>
  );
}
