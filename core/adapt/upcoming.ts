import type { Change } from '../model/change';
import type { Plan } from '../model/plan';

/** The template in which a changed lift next comes up at its place. Undefined when the plan does not hold it. */
export function nextTemplateWith(plan: Plan, { place, to }: Change): number | undefined {
  const { templateCount, nextTemplateIndex, slots } = plan;
  const inTurn = Array.from(
    { length: templateCount },
    (_, step) => (nextTemplateIndex + step) % templateCount,
  );
  const holding = slots.filter((slot) => slot.place === place && slot.exerciseId === to.exerciseId);
  return inTurn.find((index) => holding.some((slot) => slot.templateIndex === index));
}
