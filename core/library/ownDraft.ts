import type { Catalogue } from '../model/exercise';
import type { OwnExercise } from '../model/ownExercise';
import { EQUIPMENT, type Equipment, type Load } from '../model/vocabulary';

/** An own exercise while its form is filled in. */
export type OwnDraft = Omit<OwnExercise, 'id' | 'pattern'> & Partial<Pick<OwnExercise, 'id' | 'pattern'>>;

export interface DraftProblems {
  readonly name?: string;
  readonly movement?: string;
}

const USUAL_KIT: Readonly<Record<Load, Equipment | undefined>> = {
  barbell: 'barbell',
  dumbbell: 'dumbbells',
  machine: 'machines',
  band: 'bands',
  bodyweight: undefined,
  assisted: 'machines',
};

export function tidyName(typed: string): string {
  return typed.replace(/\s+/g, ' ').trim();
}

export function newDraft(name: string): OwnDraft {
  return { name, equipment: [], load: 'bodyweight', countedIn: 'reps' };
}

/** The kit follows the kind of load, and whatever else was ticked stays. */
export function withLoad(draft: OwnDraft, load: Load): OwnDraft {
  const equipment = EQUIPMENT.filter(
    (item) => item === USUAL_KIT[load] || (item !== USUAL_KIT[draft.load] && draft.equipment.includes(item)),
  );
  return { ...draft, load, equipment, dumbbells: load === 'dumbbell' ? (draft.dumbbells ?? 2) : undefined };
}

function nameProblem({ exercises, get }: Catalogue, draft: OwnDraft): string | undefined {
  const name = tidyName(draft.name);
  if (!name) return 'Give it a name.';
  if (draft.id && get(draft.id).name === name) return undefined;
  const same = exercises.find(
    (other) =>
      other.id !== draft.id &&
      (other.own || !other.retired) &&
      other.name.toLowerCase() === name.toLowerCase(),
  );
  if (!same) return undefined;
  return same.retired
    ? `You have a hidden exercise called ${same.name}. Show it again from the library in Settings.`
    : `${same.name} is in the library already. Use that one, or pick another name.`;
}

export function problemsOf(catalogue: Catalogue, draft: OwnDraft): DraftProblems {
  return {
    name: nameProblem(catalogue, draft),
    movement: draft.pattern ? undefined : 'Pick the closest movement.',
  };
}
