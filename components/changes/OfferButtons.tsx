import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { describeOffer } from '@/core/adapt/describe';
import type { Change, Route } from '@/core/model/change';
import type { TrainingState } from '@/core/model/state';

interface OfferButtonsProps {
  readonly training: TrainingState;
  readonly change: Change;
  readonly onTake: (route: Route) => void;
}

/** The other ways in which a lift could change. */
export function OfferButtons({
  training: { catalogue, preferences },
  change,
  onTake,
}: OfferButtonsProps): ReactElement {
  return (
    <>
      {change.offers.map((offer) => {
        const label = describeOffer(change, offer, catalogue, preferences.units);
        const name = `${catalogue.get(change.from.exerciseId).name}: ${label}`;
        return (
          <Button
            key={offer.route}
            small
            kind="quiet"
            label={label}
            name={name}
            onPress={() => onTake(offer.route)}
          />
        );
      })}
    </>
  );
}
