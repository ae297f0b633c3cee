import { FAMILIES, type Family } from '../catalogue/families';
import type { UsualPlace } from '../model/vocabulary';
import { choose, poolFor } from './choose';
import { defaultRange, SETS_BY_EXPERIENCE } from './dose';
import { generateJobs, type FilledJob } from './generate';
import { estimateMinutes } from './time';
import type { Known } from './usable';

/** A slot as generation leaves it, before the user's edits. */
export interface GeneratedSlot extends FilledJob {
  readonly key: string;
  readonly sets: number;
}

const MOST_SETS = 5;
const MOST_EXERCISES = 11;
const EXTRA_JOBS: readonly Family[] = [
  'pulldown',
  'overhead',
  'lunge',
  'curl',
  'triceps',
  'raise',
  'leg_curl',
  'rear_delt',
  'calf',
  'brace',
  'shrug',
  'hip',
  'oblique',
];

/** The job that a slot's key names. A template's second row has the key "row.2". */
export function jobOf(slotKey: string): string {
  return slotKey.split('.')[0]!;
}

/** Adds a set to each lift, then exercises for the same parts of the body, then another set, for as long as they fit. */
function filled(known: Known, place: UsualPlace, start: GeneratedSlot[], pace: number): GeneratedSlot[] {
  const { catalogue, profile, preferences } = known;
  const pool = poolFor(catalogue, profile.equipment[place], profile.experience);
  let slots = start;
  function grow(longer: GeneratedSlot[]): void {
    const lifts = longer.map(({ exercise, sets }) => {
      const restSec = preferences.defaultRestSec ?? exercise.defaultRestSec;
      const { repMin, repMax } = defaultRange(profile, exercise);
      return { exercise, sets, restSec, repMin, repMax };
    });
    if (longer.length <= MOST_EXERCISES && estimateMinutes(lifts, pace) <= profile.sessionMinutes)
      slots = longer;
  }
  function addSets(): void {
    for (const { key } of slots)
      grow(
        slots.map((slot) =>
          slot.key === key ? { ...slot, sets: Math.min(MOST_SETS, slot.sets + 1) } : slot,
        ),
      );
  }

  addSets();
  const patterns = ['core', ...start.map(({ exercise }) => exercise.pattern)];
  for (const job of EXTRA_JOBS) {
    if (!patterns.includes(FAMILIES[job].pattern) || slots.some((slot) => slot.job === job)) continue;
    const exercise = choose(
      pool,
      job,
      slots.map((slot) => slot.exercise),
    );
    grow([...slots, { job, exercise, key: job, sets: SETS_BY_EXPERIENCE[profile.experience] }]);
  }
  addSets();
  return slots;
}

/** Each template's generated slots at one place, with more work in them if the user asked to fill their time. */
export function generatedSlots(known: Known, place: UsualPlace): GeneratedSlot[][] {
  const [fill] = known.records.fillTime;
  const sets = SETS_BY_EXPERIENCE[known.profile.experience];
  return generateJobs(known.catalogue, known.profile, place).map((jobs) => {
    const slots = jobs.map(({ job, exercise }, order) => {
      const isSecond = jobs.findIndex((other) => other.job === job) < order;
      return { job, exercise, sets, key: isSecond ? `${job}.2` : job };
    });
    return fill?.on ? filled(known, place, slots, fill.pace) : slots;
  });
}
