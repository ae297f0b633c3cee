import { useState } from 'react';

import type { PlanInputs, Preferences } from '@/core/model/profile';
import { PLACES, placesOf, type Place } from '@/core/model/vocabulary';
import { addTyped, partsFor, type RackDraft, type RackPart } from '@/core/plan/rackDraft';

export type Kits = Pick<PlanInputs, 'location' | 'equipment'>;

export interface RackForm {
  /** The place on show to someone who trains at both. */
  readonly place: Place;
  readonly isChanged: boolean;
  /** The part whose text stopped the last submit, until the next edit. */
  readonly unread: RackPart | undefined;
  readonly showPlace: (place: Place) => void;
  readonly draftAt: (place: Place) => RackDraft;
  readonly change: (place: Place, draft: RackDraft) => void;
  /** Adds what is still typed and gives the racks, or turns to the text that can't be read. */
  readonly submit: (kits: Kits) => Preferences['racks'] | undefined;
}

export function useRackForm(saved: Pick<Preferences, 'units' | 'racks'>, firstPlace: Place): RackForm {
  const [drafts, setDrafts] = useState<Partial<Record<Place, RackDraft>>>({});
  const [place = firstPlace, showPlace] = useState<Place>();

  const [unread, setUnread] = useState<RackPart>();

  const draftAt = (at: Place): RackDraft =>
    drafts[at] ?? { rack: saved.racks[at] ?? { units: saved.units }, typed: {} };

  function change(at: Place, draft: RackDraft): void {
    setDrafts((all) => ({ ...all, [at]: draft }));
    setUnread(undefined);
  }

  function submit({ location, equipment }: Kits): Preferences['racks'] | undefined {
    const racks = { ...saved.racks };
    for (const at of placesOf(location).filter((edited) => drafts[edited])) {
      const parts = partsFor(equipment[at]);
      const draft = parts.reduce(addTyped, draftAt(at));
      change(at, draft);
      const faulty = parts.find((part) => draft.typed[part]?.error);
      if (faulty) {
        setUnread(faulty);
        showPlace(at);
        return undefined;
      }
      const { units: _units, ...listed } = draft.rack;
      if (Object.keys(listed).length > 0) racks[at] = draft.rack;
      else delete racks[at];
    }
    return racks;
  }

  return { place, isChanged: PLACES.some((at) => drafts[at]), unread, showPlace, draftAt, change, submit };
}
