import { fitsKit } from '../model/exercise';
import { choiceId, type Plan, type PlanSlot } from '../model/plan';
import type { TrainingState } from '../model/state';
import { placesOf, type UsualPlace } from '../model/vocabulary';

import { defaultRange, SETS_BY_EXPERIENCE } from './dose';
import { generateTemplates } from './generate';
import { generatedTemplates } from './templates';
import { withFittedRests } from './time';

type Known = Omit<TrainingState, 'plan'>;
type Placement = Pick<PlanSlot, 'generatedId' | 'exerciseId'>;

/** The user's choice for a generated exercise, if there is one and it fits the kit. */
function chosenId(
  { catalogue, profile, records }: Known,
  place: UsualPlace,
  generatedId: string,
  key: string,
): string {
  const [own, general] = [key, null].map((templateKey) => {
    const id = choiceId({ place, generatedId, templateKey });
    return records.exerciseChoice.find((choice) => choice.id === id)?.exerciseId;
  });
  return (
    [own, general].find((id) => id && fitsKit(catalogue.get(id), profile.equipment[place])) ?? generatedId
  );
}

/** A chosen exercise that would be in the template twice gives way to the generated one. */
function withoutRepeats(template: readonly Placement[]): readonly Placement[] {
  const repeat = template.findLast(
    (slot) =>
      slot.exerciseId !== slot.generatedId &&
      template.some((other) => other !== slot && other.exerciseId === slot.exerciseId),
  );
  if (!repeat) return template;
  return withoutRepeats(
    template.map((slot) => (slot === repeat ? { ...slot, exerciseId: slot.generatedId } : slot)),
  );
}

/** The generated plan with the user's choices in it. */
export function resolvePlan(known: Known): Plan {
  const { catalogue, profile, records } = known;
  const templates = generatedTemplates(profile.daysPerWeek);
  const slots = placesOf(profile.location).flatMap((place) =>
    generateTemplates(catalogue, profile, place).flatMap((generated, templateIndex) => {
      const { key } = templates[templateIndex]!;
      const placements = generated.map(({ id }) => ({
        generatedId: id,
        exerciseId: chosenId(known, place, id, key),
      }));
      const dosed = withoutRepeats(placements).map((slot, order) => ({
        ...slot,
        ...defaultRange(profile, catalogue.get(slot.exerciseId)),
        place,
        templateIndex,
        order,
        sets: SETS_BY_EXPERIENCE[profile.experience],
      }));
      return withFittedRests(catalogue, dosed, profile.sessionMinutes);
    }),
  );
  return {
    templates,
    slots,
    nextTemplateIndex: (records.rotation[0]?.nextTemplateIndex ?? 0) % templates.length,
  };
}
