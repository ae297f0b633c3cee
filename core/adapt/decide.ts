import type { Change, Offer, Feedback } from '../model/change';
import { sameWeight, TOLERANCE_KG } from '../weights/units';

import { hardMoves } from './easier';
import { ceilingMoves, easyMoves } from './harder';
import { targetOf } from './recall';
import { asDone, type Move, type Moves, type Situation } from './situation';

/** What becomes of one lift. */
export interface Decision {
  /** What the user is told. One more rep is not worth telling. */
  readonly change?: Change;
  /** Whether anything is to be remembered. */
  readonly stores: boolean;
}

function changeOf(at: Situation, cause: Change['cause'], moves: Moves, feedback: Feedback): Change {
  const asked = feedback.routes[at.lift.id];
  const taken = moves.find((move) => move.route === asked) ?? moves[0];
  const isOffer = (move: Move): move is Move & Offer => move !== taken && move.route !== undefined;
  return {
    sessionExerciseId: at.lift.id,
    place: at.lift.place,
    cause,
    ...(taken.route && { route: taken.route }),
    from: cause === 'logged' ? targetOf(at.lift) : at.from,
    to: taken.to,
    addWeight: taken.addWeight ?? false,
    ...(taken.obstacle && { obstacle: taken.obstacle }),
    offers: moves.filter(isOffer).map(({ route, to }) => ({ route, to })),
  };
}

function withoutRating(at: Situation, feedback: Feedback): Decision {
  const { lift } = at;
  const moves: Moves = at.atCeiling ? ceilingMoves(at) : [{ route: 'weight', to: asDone(at) }];
  const { weightKg } = moves[0].to;
  // The user said that this lift was not the hard one, so a lighter set does not ease it.
  const isLower = weightKg < lift.targetWeightKg - TOLERANCE_KG;
  if (feedback.rating === 'hard' && isLower && !lift.isGuess && !at.staysUnweighted) return { stores: false };

  if (at.atCeiling) return { stores: true, change: changeOf(at, 'ceiling', moves, feedback) };
  if (sameWeight(weightKg, lift.targetWeightKg)) return { stores: true };
  return { stores: true, change: changeOf(at, 'logged', moves, feedback) };
}

/** A ticked lift takes the rating's change. Any other takes the ceiling if it earned it. */
export function decide(at: Situation, feedback: Feedback, lighterDay: boolean): Decision {
  const rating = feedback.ticked.includes(at.lift.id) ? feedback.rating : 'right';
  if (rating === 'hard') return { stores: true, change: changeOf(at, 'hard', hardMoves(at), feedback) };

  const obstacle = lighterDay ? 'lighter_day' : at.lift.doneSets.length === 0 ? 'no_sets' : undefined;
  if (rating === 'right') return obstacle ? { stores: false } : withoutRating(at, feedback);
  const moves: Moves = obstacle ? [{ to: at.from, obstacle }] : easyMoves(at);
  return { stores: !obstacle, change: changeOf(at, 'easy', moves, feedback) };
}
