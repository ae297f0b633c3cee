import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import type { Outing } from '@/core/model/outing';
import type { TrainingState } from '@/core/model/state';
import { needsWeight, type Place } from '@/core/model/vocabulary';
import { sameWeight } from '@/core/weights/units';

interface RackOfferProps {
  readonly training: TrainingState;
  readonly outings: readonly Outing[];
  readonly onList: (place: Place) => void;
  readonly onDecline: () => void;
}

/** Shown to someone who began a lift with another weight than the suggested one, until they list theirs or decline. */
export function RackOffer({
  training: { catalogue, preferences },
  outings,
  onList,
  onDecline,
}: RackOfferProps): ReactElement | null {
  const place = outings.find(({ exerciseId, place: at, sets: [first], asked }) => {
    const { load } = catalogue.get(exerciseId);
    const differs = first && asked && !sameWeight(first.weightKg, asked.rampKg?.[0] ?? asked.targetWeightKg);
    return differs && at !== 'elsewhere' && needsWeight(load) && !preferences.racks[at];
  })?.place;
  if (!place || preferences.rackOfferDeclined) return null;
  return (
    <Notice
      icon="sliders"
      title="Only weights you have"
      text="You lifted another weight than the one suggested. List yours, and only those are suggested."
    >
      <ButtonRow>
        <Button small kind="quiet" label="List my weights" onPress={() => onList(place)} />
        <Button kind="link" label="No thanks" onPress={onDecline} />
      </ButtonRow>
    </Notice>
  );
}
