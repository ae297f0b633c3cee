import { ceilingProgress } from '@/core/adapt/ceiling';
import { finishSession } from '@/core/adapt/finish';
import type { Feedback } from '@/core/model/change';
import { fitsKit } from '@/core/model/exercise';
import { progressId } from '@/core/model/progress';
import type { PerformedExercise, PerformedSession } from '@/core/model/session';
import type { TrainingState } from '@/core/model/state';
import type { Place } from '@/core/model/vocabulary';
import { canReplace, replaceInPlan } from '@/core/plan/replace';
import { planSession } from '@/core/plan/today';

import { begun } from '../replay/answer';

/** One lifter's plan under one set of rules. */
export interface Rulebook {
  readonly next: (place: Place) => PerformedSession;
  readonly finish: (performed: PerformedSession, feedback: Feedback) => void;
}

export function appRules(start: TrainingState): Rulebook {
  let state = start;
  return {
    next: (place) => begun(state, planSession(state, { place })),
    finish: (performed, feedback) => {
      state = finishSession(state, performed, feedback).state;
    },
  };
}

/**
 * The bare percentages: the variation, else +5% or −10% of the target rounded to 2.5 kg (1 kg for dumbbells), and
 * a step more at the ceiling. They get the app's plan and starting guesses, and never repeat an exercise.
 */
export function bareRules(start: TrainingState): Rulebook {
  const { catalogue, profile } = start;
  const targets = new Map<string, number>();
  let { plan } = start;

  function adjust(lift: PerformedExercise, { rating, ticked }: Feedback): void {
    const { place, exerciseId: fromId } = lift;
    const { load, harderId, easierId } = catalogue.get(fromId);
    const stepKg = load === 'dumbbell' ? 1 : 2.5;
    let weightKg = lift.targetWeightKg;
    if (ticked.includes(lift.id)) {
      const toId = rating === 'easy' ? harderId : easierId;
      const fits = toId && fitsKit(catalogue.get(toId), profile.equipment[place]);
      if (fits && canReplace(plan, { place, fromId, toId }))
        plan = replaceInPlan({ ...start, plan }, { place, fromId, toId });
      else weightKg = Math.round((weightKg * (rating === 'easy' ? 1.05 : 0.9)) / stepKg) * stepKg;
    }
    targets.set(progressId(place, fromId), weightKg + (ceilingProgress(lift).reached ? stepKg : 0));
  }

  return {
    next: (place) => {
      const session = begun(start, planSession({ ...start, plan }, { place }));
      const exercises = session.exercises.map((lift) => ({
        ...lift,
        targetWeightKg: targets.get(progressId(place, lift.exerciseId)) ?? lift.targetWeightKg,
      }));
      return { ...session, exercises };
    },
    finish: (performed, feedback) => {
      performed.exercises.forEach((lift) => adjust(lift, feedback));
      plan = { ...plan, nextTemplateIndex: (performed.templateIndex + 1) % plan.templateCount };
    },
  };
}
