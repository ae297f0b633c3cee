import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Place } from '@/core/model/vocabulary';
import { platesPerSide, type BarLoading } from '@/core/weights/barbell';
import { useTraining } from '@/hooks/training';

interface PlatesLineProps {
  readonly place: Place;
  readonly weightKg: number;
}

function platesText(loading: BarLoading | undefined): string {
  if (!loading) return 'Your bar and plates cannot make this weight exactly.';
  const bar = `${loading.bar} ${loading.units} bar`;
  return loading.plates.length === 0
    ? `No plates: just the ${bar}`
    : `Each side: ${loading.plates.join(' + ')} ${loading.units}, on the ${bar}`;
}

export function PlatesLine({ place, weightKg }: PlatesLineProps): ReactElement {
  return (
    <AppText as="caption" center>
      {platesText(platesPerSide(useTraining().preferences, place, weightKg))}
    </AppText>
  );
}
