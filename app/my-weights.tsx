import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EditScreen } from '@/components/plan/EditScreen';
import { PlaceSwitch } from '@/components/plan/PlaceSwitch';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { RackEditor } from '@/components/weights/RackEditor';
import { UnreadNote } from '@/components/weights/UnreadNote';
import { useRackForm } from '@/components/weights/useRackForm';
import { AT_PLACE } from '@/constants/planWording';
import type { Preferences } from '@/core/model/preferences';
import { USUAL_PLACES, type UsualPlace } from '@/core/model/vocabulary';
import { addWeights, listsWeights } from '@/core/plan/rackDraft';
import { unlistedDumbbells } from '@/core/plan/unlisted';
import { useCurrentPlace } from '@/hooks/plan';
import { useChangePreferences, useTraining } from '@/hooks/training';

interface Question {
  readonly racks: Preferences['racks'];
  readonly place: UsualPlace;
  readonly weights: readonly number[];
}

export default function MyWeights(): ReactElement {
  const params = useLocalSearchParams<{ place?: string }>();
  const state = useTraining();
  const { profile, preferences } = state;
  const form = useRackForm(preferences, profile.location, useCurrentPlace(params.place));
  const saving = useChangePreferences();
  const [question, setQuestion] = useState<Question>();

  /** Asks about each of `places` whose list lacks a dumbbell that was lifted there, then saves. */
  function save(racks: Preferences['racks'] | undefined, places: readonly UsualPlace[]): void {
    if (!racks) return;
    const next = places
      .map((place) => ({
        racks,
        place,
        weights: racks[place] ? unlistedDumbbells(state, place, racks[place]) : [],
      }))
      .find(({ weights }) => weights.length > 0);
    setQuestion(next);
    if (next) return;
    // An empty list is kept only for a unit of its own.
    const kept = Object.entries(racks).map(([place, rack]) => [
      place,
      listsWeights(rack) || rack.units !== preferences.units ? rack : null,
    ]);
    saving.mutate({ racks: Object.fromEntries(kept) });
  }

  function answer({ racks, place }: Question, added: readonly number[]): void {
    const { rack } = addWeights({ rack: racks[place]!, typed: {} }, 'dumbbells', added);
    save({ ...racks, [place]: rack }, USUAL_PLACES.slice(USUAL_PLACES.indexOf(place) + 1));
  }

  return (
    <EditScreen
      title="My weights"
      pinned={<PlaceSwitch location={profile.location} place={form.place} onChange={form.showPlace} />}
      isChanged={form.isChanged}
      saving={saving}
      onSave={() => save(form.submit(profile), USUAL_PLACES)}
      problem={<UnreadNote part={form.unread} />}
    >
      <RackEditor form={form} inputs={profile} />
      {question && (
        <Dialog
          icon="disc"
          title={`Add ${question.weights.join(', ')} ${question.racks[question.place]?.units}?`}
          text={`You lifted that ${AT_PLACE[question.place]} lately, and only what you list will be asked for.`}
          onClose={() => setQuestion(undefined)}
        >
          <ButtonRow>
            <Button small kind="quiet" label="Leave out" onPress={() => answer(question, [])} />
            <Button small label="Add" onPress={() => answer(question, question.weights)} />
          </ButtonRow>
        </Dialog>
      )}
    </EditScreen>
  );
}
