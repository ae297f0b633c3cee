import type { Catalogue } from '../model/exercise';
import { liftId, type Prescription } from '../model/prescription';
import type { KnownWeight, Outing } from '../model/outing';
import { OUTINGS_READ, type TrainingState } from '../model/state';
import { PLACES, type Place } from '../model/vocabulary';
import { remembered } from '../remembered';

import { afterOuting } from './believe';
import type { Evidence } from './evidence';

export type LiftName = Pick<Prescription, 'place' | 'exerciseId'>;

/** What is known of one lift. */
export interface Recalled extends LiftName {
  readonly evidence: Evidence;
  /** Its latest outing, unless the user has given a weight since. */
  readonly latest?: Outing;
}

function fromKnownWeight({ sequence, weightKg, reps, weightsKey, carried }: KnownWeight): Evidence {
  const given = { sequence, weightKg, reps, weightsKey, decided: 'hold' } as const;
  if (!carried) return { ...given, kind: 'best' };
  return {
    ...given,
    kind: 'carried',
    isGuess: carried.isGuess,
    tooHardKg: carried.tooHardKg,
    asked: { ...carried.asked, reps, usual: carried.usual },
  };
}

function recall(
  catalogue: Catalogue,
  outings: readonly Outing[],
  known: KnownWeight | undefined,
): Recalled[] {
  const since = outings.filter(({ sequence }) => sequence > (known?.sequence ?? -1));
  const [latest] = since;
  const { place, exerciseId } = (latest ?? known)!;
  const evidence = since.reduceRight(
    (before, outing) => afterOuting(before, outing, catalogue.get(exerciseId)),
    known && since.length < OUTINGS_READ ? fromKnownWeight(known) : undefined,
  );
  return evidence ? [{ place, exerciseId, evidence, latest }] : [];
}

const recalled = new WeakMap<TrainingState, ReadonlyMap<string, Recalled>>();
// Each option that is tried makes a state which differs in one lift.
const rememberLift = remembered<Recalled[]>();

/** Every lift that the user has done or given a weight for, by `liftId`. */
export function recallAll(state: TrainingState): ReadonlyMap<string, Recalled> {
  let lifts = recalled.get(state);
  if (!lifts) {
    const known = new Map(state.records.knownWeight.map((weight) => [weight.id, weight]));
    const ids = new Set([...Object.keys(state.outings), ...known.keys()]);
    const each = [...ids].flatMap((id) => {
      const [outings, given] = [state.outings[id] ?? [], known.get(id)];
      return rememberLift(outings, [state.catalogue, given], () => recall(state.catalogue, outings, given));
    });
    lifts = new Map(each.map((lift) => [liftId(lift), lift]));
    recalled.set(state, lifts);
  }
  return lifts;
}

export function newest(lifts: readonly Recalled[]): Recalled | undefined {
  return lifts.reduce<Recalled | undefined>(
    (best, lift) => (best && best.evidence.sequence >= lift.evidence.sequence ? best : lift),
    undefined,
  );
}

/** The state with these outings in it. Each takes the place of the same lift's in the same session. */
export function withOutings(state: TrainingState, added: readonly Outing[]): TrainingState {
  if (added.length === 0) return state;
  const outings = { ...state.outings };
  for (const outing of added) {
    const others = (outings[liftId(outing)] ?? []).filter(({ sessionId }) => sessionId !== outing.sessionId);
    outings[liftId(outing)] = [outing, ...others]
      .sort((a, b) => b.sequence - a.sequence)
      .slice(0, OUTINGS_READ);
  }
  return { ...state, outings };
}

/** The last time that the exercise was done at this place, or else anywhere. */
export function lastOuting({ outings }: TrainingState, { place, exerciseId }: LiftName): Outing | undefined {
  const done = (at: Place): Outing[] =>
    (outings[liftId({ place: at, exerciseId })] ?? []).filter(({ sets }) => sets.length > 0);
  return done(place)[0] ?? PLACES.flatMap(done).sort((a, b) => b.sequence - a.sequence)[0];
}
