import type { Prescription } from '../model/prescription';
import { sameWeight } from '../weights/units';

type Lifts = readonly Prescription[];

function some(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** What "Lighter today" did, from the same lifts with and without it. */
export function lighterNote(usual: Lifts, lighter: Lifts): string {
  const pairs = lighter.flatMap((lift) =>
    usual.filter(({ exerciseId }) => exerciseId === lift.exerciseId).map((before) => ({ before, lift })),
  );
  const kept = pairs.filter(({ before, lift }) => sameWeight(before.targetWeightKg, lift.targetWeightKg));
  const eased = pairs.length - kept.length;
  const fewer = kept.filter(({ before, lift }) => lift.targetReps < before.targetReps).length;
  if (eased + fewer === 0) return 'These lifts are already as light as they go.';
  if (eased === 0) return `Fewer reps on ${some(fewer, 'lift')}, for this session only.`;
  const reps = fewer > 0 ? ` and fewer reps on ${fewer}` : '';
  return `A lighter load on ${some(eased, 'lift')}${reps}, for this session only.`;
}

/** What "Short on time" cut, from the same session with and without it. It only drops lifts from the end. */
export function shortNote(usual: Lifts, short: Lifts): string {
  const dropped = usual.length - short.length;
  const sets = short.reduce((sum, lift, order) => sum + usual[order]!.sets - lift.sets, 0);
  const rests = short
    .filter((lift, order) => lift.restSec < usual[order]!.restSec)
    .map(({ restSec }) => restSec);
  const cuts = [dropped > 0 && some(dropped, 'exercise'), sets > 0 && some(sets, 'set')].filter(Boolean);
  const restsSec = [...new Set([Math.min(...rests), Math.max(...rests)])].join('–');
  const notes = [
    cuts.length > 0 && `Leaves out ${cuts.join(' and ')}.`,
    rests.length > 0 && `Shortens rests to ${restsSec} s.`,
  ];
  return notes.filter(Boolean).join(' ') || 'The whole session fits.';
}
