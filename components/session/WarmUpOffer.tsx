import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { SessionExercise } from '@/core/model/session';
import { addRow } from '@/core/session/logging';
import { warmUpSets } from '@/core/weights/barbell';
import { weightText } from '@/core/weights/units';
import { useSessionActions } from '@/hooks/session';
import { useTraining } from '@/hooks/training';

interface WarmUpOfferProps {
  readonly lift: SessionExercise;
  readonly weightKg: number;
}

/** The sets that lead up to a barbell's weight. A tap gives each a row. */
export function WarmUpOffer({ lift, weightKg }: WarmUpOfferProps): ReactElement | null {
  const { preferences } = useTraining();
  const { edit } = useSessionActions();
  const sets = warmUpSets(preferences, lift.place, weightKg);
  if (sets.length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="sunrise"
        label="Log a warm-up"
        helper={sets.map((set) => `${weightText(set.weightKg, preferences.units)} × ${set.reps}`).join(', ')}
        onPress={() => void edit((held) => sets.reduce((open) => addRow(open, lift.id, true), held))}
      />
    </RowGroup>
  );
}
