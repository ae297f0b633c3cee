import { OPTIONS, type Option, type Outing } from '../model/outing';
import { liftId } from '../model/prescription';
import type { TrainingState } from '../model/state';
import { needsWeight } from '../model/vocabulary';
import { nextSlotOf } from '../plan/templates';
import { sameWeight } from '../weights/units';

import { atCeiling, bridgeEnds } from './ceiling';
import { stallOf } from './evidence';
import { othersBeside } from './finish';
import { recallAll, withOutings, type LiftName, type Recalled } from './recall';
import { inRange } from './restate';
import { leftFor, targetFor, todayFor, type Target } from './target';
import { variationFor } from './variation';

export type Cause = 'easy' | 'hard' | 'ceiling' | 'found' | 'logged';

export interface Next extends Target {
  readonly exerciseId: string;
}

/** What an outing led to, worked out from the prescription as it is now. It is never stored. */
export interface Change {
  readonly outing: Outing;
  /** Undefined where the lift only goes on to its next rep. */
  readonly cause?: Cause;
  readonly fromKg: number;
  readonly next: Next;
  /** Every set reached the top of the range. */
  readonly addWeight: boolean;
  /** On a bridge that ends at its present top, the weight that follows. */
  readonly thenKg?: number;
  readonly doubtedKg?: number;
  readonly stalled?: 'flat' | 'short';
}

export interface Offer {
  readonly option: Option;
  readonly next: Next;
}

function nextOf(
  state: TrainingState,
  { place, exerciseId, decision }: Outing,
  movedToId = decision?.movedToId,
): Next {
  const isMoved = movedToId !== undefined && leftFor(state, { place, exerciseId: movedToId }) !== undefined;
  const lift = {
    place,
    exerciseId: isMoved && nextSlotOf(state.plan, { place, exerciseId: movedToId }) ? movedToId : exerciseId,
  };
  return { ...targetFor(state, lift), exerciseId: lift.exerciseId };
}

function causeOf({ evidence }: Recalled, outing: Outing, next: Next, isCeiling: boolean): Cause | undefined {
  if (evidence.decided !== 'hold') return evidence.decided === 'harder' ? 'easy' : 'hard';
  if (isCeiling) return 'ceiling';
  if (next.exerciseId !== outing.exerciseId) return outing.asked?.isGuess ? 'found' : 'hard';
  if (
    sameWeight(next.weightKg, outing.asked?.usual?.weightKg ?? outing.asked?.targetWeightKg ?? next.weightKg)
  )
    return undefined;
  if (evidence.option === 'deload') return 'hard';
  if (outing.asked?.isGuess) return 'found';
  // New units or a new list moved this weight, and not anything that the user did.
  return sameWeight(evidence.weightKg, outing.asked?.targetWeightKg ?? 0) ? undefined : 'logged';
}

/** Undefined once something newer is known of the lift. */
export function changeFrom(state: TrainingState, outing: Outing): Change | undefined {
  const lift = recallAll(state).get(liftId(outing));
  const latest = lift?.latest;
  if (!lift || latest?.sessionId !== outing.sessionId || !latest.asked || leftFor(state, outing))
    return undefined;
  const { evidence } = lift;
  const today = todayFor(state, outing);
  const shown = inRange(evidence, today);
  const next = nextOf(state, latest);
  const isNew = evidence.sequence === latest.sequence;
  const addWeight = isNew && evidence.decided !== 'easier' && atCeiling(shown, today);
  const cause = isNew ? causeOf(lift, latest, next, addWeight) : undefined;
  const isLast =
    next.held === 'bridge' && needsWeight(today.exercise.load) && bridgeEnds(shown, next.repMax, today);
  const isFollowed = cause === 'logged' || cause === 'found';
  return {
    outing: latest,
    cause,
    fromKg:
      isFollowed || !isNew
        ? (latest.asked.usual?.weightKg ?? latest.asked.targetWeightKg)
        : evidence.weightKg,
    next,
    addWeight,
    thenKg: isLast ? today.scale.harder(next.weightKg) : undefined,
    doubtedKg: evidence.doubtedKg,
    stalled: isNew && !addWeight ? stallOf(evidence) : undefined,
  };
}

/** The change that led to a lift's present target, unless the user has trained with it since. */
export function changeTo(state: TrainingState, lift: LiftName): Change | undefined {
  const outing = (leftFor(state, lift) ?? recallAll(state).get(liftId(lift)))?.latest;
  const change = outing && changeFrom(state, outing);
  return change?.cause && change.next.exerciseId === lift.exerciseId ? change : undefined;
}

/** The changes from the latest session that was rated. */
export function latestChanges(state: TrainingState): Change[] {
  const rated = Object.values(state.outings).flatMap(([latest]) => (latest?.rating ? [latest] : []));
  const sequence = Math.max(...rated.map((outing) => outing.sequence));
  return rated
    .filter((outing) => outing.sequence === sequence)
    .sort((a, b) => a.order - b.order)
    .flatMap((outing) => changeFrom(state, outing) ?? [])
    .filter(({ cause }) => cause);
}

function isOpen(
  option: Option,
  { cause, addWeight, doubtedKg, stalled, next, outing }: Change,
  state: TrainingState,
): boolean {
  const isRated = cause === 'easy' || cause === 'hard' || addWeight;
  if (option === 'lifted') return doubtedKg !== undefined;
  if (option === 'deload') return stalled !== undefined;
  if (option === 'variation' && stalled === 'short') return true;
  if (option === 'leap') return addWeight;
  const isPlainStep =
    cause === 'ceiling' &&
    !next.held &&
    needsWeight(state.catalogue.get(outing.exerciseId).load) &&
    !outing.decision?.option &&
    next.exerciseId === outing.exerciseId;
  return isRated && !isPlainStep;
}

/** The other ways in which a lift could change. Each leads somewhere else. */
export function offersFor(state: TrainingState, change: Change, session: readonly Outing[]): Offer[] {
  const { outing } = change;
  const seen = [change.next];
  return OPTIONS.filter((option) => isOpen(option, change, state)).flatMap((option) => {
    const decision = { ratingApplied: outing.decision?.ratingApplied ?? false, option };
    const tried = withOutings(state, [{ ...outing, decision }]);
    const lift = recallAll(tried).get(liftId(outing))!;
    const toId =
      option === 'variation' ? variationFor(tried, lift, othersBeside(outing, session)) : outing.exerciseId;
    if (toId === undefined) return [];
    const moved =
      toId === outing.exerciseId
        ? tried
        : withOutings(state, [{ ...outing, decision: { ...decision, movedToId: toId } }]);
    const next = { ...targetFor(moved, { place: outing.place, exerciseId: toId }), exerciseId: toId };
    const isSame = (other: Next): boolean =>
      other.exerciseId === toId &&
      sameWeight(other.weightKg, next.weightKg) &&
      other.targetReps === next.targetReps;
    if (seen.some(isSame)) return [];
    seen.push(next);
    return [{ option, next }];
  });
}
