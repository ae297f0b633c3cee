import type { ExerciseChoice, PlanSlot } from '../model/plan';
import type { UsualPlace } from '../model/vocabulary';
import { choicesOn, type Located } from './choices';
import { rankBy } from './ranking';
import { standInsFor } from './standIn';
import { isUsable, suitsDumbbells, type Known } from './usable';

/** Where an exercise would be in a session twice, the earlier of these gives way. */
const CLAIMS = ['standIn', 'added', 'chosen', 'generated'] as const;

export interface Candidate extends Pick<
  PlanSlot,
  'exerciseId' | 'generatedId' | 'choice' | 'previousId' | 'standsInForId'
> {
  readonly claim: (typeof CLAIMS)[number];
}

/** A slot with the exercises that it could hold, the preferred first. */
export interface OpenSlot {
  readonly key: string;
  readonly sets: number;
  readonly candidates: readonly Candidate[];
}

function chosen(choices: readonly ExerciseChoice[], generatedId: string): Candidate[] {
  return choices.map((choice) => {
    const { exerciseId, previousId } = choice;
    return { claim: 'chosen', exerciseId, generatedId, choice, previousId };
  });
}

/** The user's choices come first, then the generated exercise or, if that can't be done, its stand-ins. */
export function openSlots(
  known: Known,
  place: UsualPlace,
  template: readonly Located[],
  choices: ReadonlyMap<Located, readonly ExerciseChoice[]>,
): OpenSlot[] {
  const wentBack = known.records.exerciseChoice.filter(
    (choice) =>
      choice.place === place && choice.templateKey === null && choice.exerciseId === choice.generatedId,
  );
  function unchosen(claim: Candidate['claim'], exerciseId: string, generatedId: string): Candidate {
    const previousId = wentBack.find((choice) => choice.exerciseId === exerciseId)?.previousId;
    return { claim, exerciseId, generatedId, previousId };
  }
  const taken = template.map(({ exercise }) => exercise.id);
  return template.map((slot) => {
    const { key, sets, exercise, templateKey } = slot;
    const candidates = chosen(choices.get(slot) ?? [], exercise.id);
    if (isUsable(known, place, exercise) && suitsDumbbells(known, place, exercise)) {
      candidates.push(unchosen('generated', exercise.id, exercise.id));
    } else {
      const standIns = standInsFor(known, place, exercise, taken);
      const generatedId = standIns[0]?.id ?? exercise.id;
      const plain = standIns.map(({ id }) => unchosen('standIn', id, generatedId));
      const all = [...chosen(choicesOn(known, place, templateKey, generatedId), generatedId), ...plain];
      candidates.push(...all.map((candidate) => ({ ...candidate, standsInForId: exercise.id })));
      taken.push(generatedId);
    }
    return { key, sets, candidates };
  });
}

/** Leaves each slot with its first candidate that is usable and not held by another. A slot with none goes. */
export function settled(known: Known, place: UsualPlace, open: readonly OpenSlot[]): OpenSlot[] {
  const fits = ({ exerciseId }: Candidate): boolean =>
    isUsable(known, place, known.catalogue.get(exerciseId));
  let slots = open.map((slot) => ({ ...slot, candidates: slot.candidates.filter(fits) }));
  for (;;) {
    slots = slots.filter(({ candidates }) => candidates.length > 0);
    const ids = slots.map(({ candidates }) => candidates[0]!.exerciseId);
    const repeated = slots.filter((_, index) => ids.indexOf(ids[index]!) !== ids.lastIndexOf(ids[index]!));
    const [weakest] = rankBy(repeated.reverse(), ({ candidates }) => [CLAIMS.indexOf(candidates[0]!.claim)]);
    if (!weakest) return slots;
    weakest.candidates.shift();
  }
}
