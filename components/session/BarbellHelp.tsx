import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Preferences } from '@/core/model/preferences';
import type { Place } from '@/core/model/vocabulary';
import { platesPerSide, warmUpSets } from '@/core/weights/barbell';
import { weightText } from '@/core/weights/units';

interface BarbellHelpProps {
  readonly preferences: Preferences;
  readonly place: Place;
  readonly weightKg: number;
  /** Warm-up sets are of use only before the first working set. */
  readonly warmingUp: boolean;
}

function platesText({ preferences, place, weightKg }: BarbellHelpProps): string {
  const loading = platesPerSide(preferences, place, weightKg);
  if (!loading) return 'Your bar and plates cannot make this weight exactly.';
  const bar = `${loading.bar} ${loading.units} bar`;
  return loading.plates.length === 0
    ? `None: just the ${bar}`
    : `${loading.plates.join(' + ')} ${loading.units}, on the ${bar}`;
}

export function BarbellHelp(props: BarbellHelpProps): ReactElement {
  const { preferences, place, weightKg, warmingUp } = props;
  const warmUps = warmingUp ? warmUpSets(preferences, place, weightKg) : [];
  return (
    <RowGroup>
      <Row
        icon="disc"
        label={`Plates each side for ${weightText(weightKg, preferences.units)}`}
        helper={platesText(props)}
      />
      {warmUps.length > 0 && (
        <Row
          icon="sunrise"
          label="Warm-up, not logged"
          helper={warmUps
            .map((set) => `${weightText(set.weightKg, preferences.units)} × ${set.reps}`)
            .join(', ')}
        />
      )}
    </RowGroup>
  );
}
