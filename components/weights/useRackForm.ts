import { useState } from 'react';

import { sameValue } from '@/core/model/edits';
import type { Preferences } from '@/core/model/preferences';
import type { PlanInputs } from '@/core/model/profile';
import { placesOf, type Location, type UsualPlace } from '@/core/model/vocabulary';
import { addTyped, listsWeights, partsFor, type RackDraft, type RackPart } from '@/core/plan/rackDraft';

export type Kits = Pick<PlanInputs, 'equipment'>;
type Racks = Preferences['racks'];

export interface RackForm {
  /** The place on show. */
  readonly place: UsualPlace;
  /** The racks that differ from the saved ones, without what is still typed. */
  readonly racks: Racks;
  readonly isChanged: boolean;
  readonly isListed: boolean;
  /** The part whose text stopped the last submit, until the next edit. */
  readonly unread: RackPart | undefined;
  readonly showPlace: (place: UsualPlace) => void;
  readonly draftAt: (place: UsualPlace) => RackDraft;
  readonly change: (place: UsualPlace, draft: RackDraft) => void;
  /** For someone who goes from two places to this one: their only list comes with them. */
  readonly keepFor: (place: UsualPlace) => void;
  /** Adds what is still typed and gives the racks that changed, or turns to the text that can't be read. */
  readonly submit: (kits: Kits) => Racks | undefined;
}

export function useRackForm(
  saved: Pick<Preferences, 'units' | 'racks'>,
  location: Location,
  firstPlace: UsualPlace,
): RackForm {
  const [drafts, setDrafts] = useState<Partial<Record<UsualPlace, RackDraft>>>({});
  const [shown, showPlace] = useState<UsualPlace>();
  const [unread, setUnread] = useState<RackPart>();
  const places = placesOf(location);
  const unlisted = { units: saved.units };

  function draftAt(at: UsualPlace): RackDraft {
    const draft = drafts[at] ?? { rack: saved.racks[at] ?? unlisted, typed: {}, isMarked: at in saved.racks };
    return draft.isMarked || listsWeights(draft.rack) ? draft : { ...draft, rack: unlisted };
  }

  function changedOf(draftOf: (at: UsualPlace) => RackDraft): Racks {
    const changed = places.filter((at) => !sameValue(draftOf(at).rack, saved.racks[at] ?? unlisted));
    return Object.fromEntries(changed.map((at) => [at, draftOf(at).rack]));
  }

  function change(at: UsualPlace, draft: RackDraft): void {
    setDrafts((all) => ({ ...all, [at]: draft }));
    setUnread(undefined);
  }

  function keepFor(at: UsualPlace): void {
    const other = draftAt(at === 'gym' ? 'home' : 'gym');
    if (listsWeights(other.rack) && !listsWeights(draftAt(at).rack)) setDrafts({ [at]: other });
  }

  function submit({ equipment }: Kits): Racks | undefined {
    const withTyped = (at: UsualPlace): RackDraft => partsFor(equipment[at]).reduce(addTyped, draftAt(at));
    for (const at of places.filter((edited) => drafts[edited])) {
      const draft = withTyped(at);
      change(at, draft);
      const faulty = partsFor(equipment[at]).find((part) => draft.typed[part]?.error);
      if (faulty) {
        setUnread(faulty);
        showPlace(at);
        return undefined;
      }
    }
    return changedOf(withTyped);
  }

  const racks = changedOf(draftAt);
  return {
    place: location === 'both' ? (shown ?? firstPlace) : location,
    racks,
    isChanged: places.some((at) => racks[at] || Object.values(draftAt(at).typed).some(({ text }) => text)),
    isListed: places.some((at) => listsWeights(draftAt(at).rack)),
    unread,
    showPlace,
    draftAt,
    change,
    keepFor,
    submit,
  };
}
