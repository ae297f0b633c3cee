import { useState } from 'react';

import type { Preferences } from '@/core/model/preferences';
import type { PlanInputs } from '@/core/model/profile';
import { USUAL_PLACES, placesOf, type UsualPlace } from '@/core/model/vocabulary';
import { addTyped, partsFor, type RackDraft, type RackPart } from '@/core/plan/rackDraft';

export type Kits = Pick<PlanInputs, 'location' | 'equipment'>;

export interface RackForm {
  /** The place on show to someone who trains at both. */
  readonly place: UsualPlace;
  readonly isChanged: boolean;
  /** The part whose text stopped the last submit, until the next edit. */
  readonly unread: RackPart | undefined;
  readonly showPlace: (place: UsualPlace) => void;
  readonly draftAt: (place: UsualPlace) => RackDraft;
  readonly change: (place: UsualPlace, draft: RackDraft) => void;
  /** Adds what is still typed and gives the racks, or turns to the text that can't be read. */
  readonly submit: (kits: Kits) => Preferences['racks'] | undefined;
}

export function useRackForm(saved: Pick<Preferences, 'units' | 'racks'>, firstPlace: UsualPlace): RackForm {
  const [drafts, setDrafts] = useState<Partial<Record<UsualPlace, RackDraft>>>({});
  const [place = firstPlace, showPlace] = useState<UsualPlace>();

  const [unread, setUnread] = useState<RackPart>();

  const draftAt = (at: UsualPlace): RackDraft =>
    drafts[at] ?? { rack: saved.racks[at] ?? { units: saved.units }, typed: {} };

  function change(at: UsualPlace, draft: RackDraft): void {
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

  return {
    place,
    isChanged: USUAL_PLACES.some((at) => drafts[at]),
    unread,
    showPlace,
    draftAt,
    change,
    submit,
  };
}
