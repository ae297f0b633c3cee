import type { ReactElement } from 'react';

import { Segments } from '@/components/ui/Segments';
import { PLACE_LABELS } from '@/constants/planWording';
import { USUAL_PLACES, type Location, type UsualPlace } from '@/core/model/vocabulary';

const OPTIONS = USUAL_PLACES.map((value) => ({ value, label: PLACE_LABELS[value] }));

interface PlaceSwitchProps {
  readonly location: Location;
  readonly place: UsualPlace;
  readonly onChange: (place: UsualPlace) => void;
}

/** Shown only to someone who trains at both places. */
export function PlaceSwitch({ location, place, onChange }: PlaceSwitchProps): ReactElement | null {
  return location === 'both' ? (
    <Segments name="Place" options={OPTIONS} value={place} onChange={onChange} />
  ) : null;
}
