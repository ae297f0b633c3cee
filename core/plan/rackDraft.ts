import type { Rack } from '../model/preferences';
import type { Equipment, Units } from '../model/vocabulary';
import { parseWeights } from './weightList';

export type RackPart = Exclude<keyof Rack, 'units'>;

const MOST_LISTED = 100;

const NEEDED_BY: Readonly<Record<RackPart, readonly Equipment[]>> = {
  dumbbells: ['dumbbells'],
  bar: ['barbell'],
  plates: ['barbell'],
  machineStep: ['cable', 'machines'],
};

/** One place's weights while they are edited, with any text that has been typed but not yet added. */
export interface RackDraft {
  readonly rack: Rack;
  readonly typed: Readonly<Partial<Record<RackPart, { readonly text: string; readonly error?: string }>>>;
  /** Sizes that were taken off. They stay on the screen, so that nothing moves under a finger. */
  readonly removed?: Readonly<Partial<Record<RackPart, readonly number[]>>>;
  /** The unit was chosen, and does not just follow the user's own. */
  readonly isMarked?: boolean;
}

export function partsFor(kit: readonly Equipment[]): RackPart[] {
  return (Object.keys(NEEDED_BY) as RackPart[]).filter((part) =>
    NEEDED_BY[part].some((item) => kit.includes(item)),
  );
}

export function isSingle(part: RackPart): boolean {
  return part === 'bar' || part === 'machineStep';
}

export function weightsIn(rack: Rack, part: RackPart): number[] {
  return [rack[part] ?? []].flat();
}

export function listsWeights(rack: Rack | undefined): boolean {
  return Object.keys(rack ?? {}).some((field) => field !== 'units');
}

/** Changes the unit. The numbers stay only if the user says that the unit alone was wrong. */
export function markedIn({ rack, typed }: RackDraft, units: Units, keepsNumbers: boolean): RackDraft {
  return { rack: { ...(keepsNumbers && rack), units }, typed, isMarked: true };
}

function withWeights(rack: Rack, part: RackPart, weights: readonly number[]): Rack {
  const { [part]: _replaced, ...rest } = rack;
  if (weights.length === 0) return rest;
  if (isSingle(part)) return { ...rest, [part]: weights.at(-1) };
  // A repeated plate is another pair. A repeated dumbbell is nothing new.
  return { ...rest, [part]: [...(part === 'plates' ? weights : new Set(weights))].sort((a, b) => a - b) };
}

export function addWeights(draft: RackDraft, part: RackPart, weights: readonly number[]): RackDraft {
  const rack = withWeights(draft.rack, part, [...weightsIn(draft.rack, part), ...weights]);
  if (weightsIn(rack, part).length <= MOST_LISTED) return { ...draft, rack };
  return refuse(draft, part, `A list holds ${MOST_LISTED} weights at most.`);
}

/** Takes away one dumbbell, one pair of plates, the bar or the step. */
export function removeWeight(draft: RackDraft, part: RackPart, weight: number): RackDraft {
  const weights = weightsIn(draft.rack, part);
  const rest = weights.filter((_, index) => index !== weights.indexOf(weight));
  const removed = { ...draft.removed, [part]: [...(draft.removed?.[part] ?? []), weight] };
  return { ...draft, removed, rack: withWeights(draft.rack, part, rest) };
}

export function withTyped(draft: RackDraft, part: RackPart, text: string): RackDraft {
  return { ...draft, typed: { ...draft.typed, [part]: { text } } };
}

function refuse(draft: RackDraft, part: RackPart, error: string): RackDraft {
  return { ...draft, typed: { ...draft.typed, [part]: { text: draft.typed[part]?.text ?? '', error } } };
}

/** Moves the typed text into the rack. Text that can't be read stays, with the reason. */
export function addTyped(draft: RackDraft, part: RackPart): RackDraft {
  const parsed = parseWeights(draft.typed[part]?.text ?? '', draft.rack.units);
  if (!parsed.ok) return refuse(draft, part, parsed.message);
  if (isSingle(part) && parsed.weights.length > 1) return refuse(draft, part, 'Enter one weight here.');
  const added = addWeights(draft, part, parsed.weights);
  return added.rack === draft.rack ? added : withTyped(added, part, '');
}
