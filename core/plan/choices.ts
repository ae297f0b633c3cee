import type { ExerciseChoice } from '../model/plan';
import type { UsualPlace } from '../model/vocabulary';
import { jobOf, type GeneratedSlot } from './fill';
import { rankBy } from './ranking';
import { gearLevel, isUsable, type Known } from './usable';

export interface Located extends GeneratedSlot {
  readonly templateKey: string;
}

export function jobChosenFor({ catalogue }: Known, { madeIn, generatedId }: ExerciseChoice): string {
  return madeIn ? jobOf(madeIn.slotKey) : catalogue.get(generatedId).family;
}

/** Without a real deadlift, both hinges are one job. */
function jobDone(job: string, family: string): string {
  return job === 'deadlift' && family !== job ? 'romanian' : job;
}

function covers(choice: ExerciseChoice, templateKey: string): boolean {
  return (choice.templateKey ?? templateKey) === templateKey;
}

/** The choices made for this very exercise, a template's own first. Going back everywhere leaves no choice. */
export function choicesOn(
  { records }: Known,
  place: UsualPlace,
  templateKey: string,
  generatedId: string,
): ExerciseChoice[] {
  return records.exerciseChoice
    .filter(
      (choice) => choice.generatedId === generatedId && choice.place === place && covers(choice, templateKey),
    )
    .filter((choice) => choice.templateKey !== null || choice.exerciseId !== generatedId)
    .sort((a, b) => Number(a.templateKey === null) - Number(b.templateKey === null));
}

/** Someone who gets better kit for a job expects to use it, and not the variation that they reached without it. */
function isOutgrown({ catalogue }: Known, choice: ExerciseChoice, { exercise }: Located): boolean {
  return [choice.generatedId, choice.exerciseId].every(
    (id) => gearLevel(catalogue.get(id)) < gearLevel(exercise),
  );
}

/**
 * Each slot's choices, the strongest first. A choice whose exercise is no longer generated passes to the one that
 * now does the same job, if that has no choice yet.
 */
export function choicesBySlot(
  known: Known,
  place: UsualPlace,
  slots: readonly Located[],
): Map<Located, ExerciseChoice[]> {
  const bySlot = new Map(
    slots.map((slot) => [slot, choicesOn(known, place, slot.templateKey, slot.exercise.id)]),
  );
  const fits = ({ exerciseId }: ExerciseChoice): boolean =>
    isUsable(known, place, known.catalogue.get(exerciseId));
  const attached = new Set([...bySlot.values()].flat());
  const loose = known.records.exerciseChoice.filter(
    (choice) =>
      choice.place === place &&
      !attached.has(choice) &&
      !choice.forStandIn &&
      choice.exerciseId !== choice.generatedId &&
      fits(choice),
  );
  // The order of the records differs between phones, and the plan must not.
  for (const choice of loose.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const isForAll = choice.templateKey === null;
    const job = jobChosenFor(known, choice);
    const { family } = known.catalogue.get(choice.generatedId);
    const free = slots.filter(
      (slot) =>
        (slot.job === job ||
          slot.exercise.family === family ||
          jobDone(slot.job, slot.exercise.family) === jobDone(job, family)) &&
        covers(choice, slot.templateKey) &&
        !isOutgrown(known, choice, slot) &&
        !bySlot.get(slot)!.some((held) => (held.templateKey === null) === isForAll && fits(held)),
    );
    const [heir] = rankBy(free, (slot) => [
      slot.job !== job,
      slot.templateKey !== choice.madeIn?.templateKey,
      slot.key !== choice.madeIn?.slotKey,
    ]);
    for (const slot of free.filter(({ exercise }) => exercise === heir?.exercise)) {
      const held = bySlot.get(slot)!;
      bySlot.set(slot, isForAll ? [...held, choice] : [choice, ...held]);
    }
  }
  return bySlot;
}
