import type { Muscle, Pattern, SoreArea } from '../model/vocabulary';

interface FamilyTraits {
  readonly pattern: Pattern;
  readonly isCompound: boolean;
  /** These two hold for each exercise of the family that does not give its own. */
  readonly muscles: readonly Muscle[];
  readonly strains: readonly SoreArea[];
}

function compound(pattern: Pattern, muscles: Muscle[], ...strains: SoreArea[]): FamilyTraits {
  return { pattern, isCompound: true, muscles, strains };
}

function accessory(pattern: Pattern, muscles: Muscle[], ...strains: SoreArea[]): FamilyTraits {
  return { pattern, isCompound: false, muscles, strains };
}

/** The jobs that an exercise can do in a session. Trunk work and carries count as accessories, and so come last. */
export const FAMILIES = {
  squat: compound('squat', ['quads', 'glutes'], 'knee'),
  leg_extension: accessory('squat', ['quads'], 'knee'),
  calf: accessory('squat', ['calves']),
  deadlift: compound('hinge', ['glutes', 'hamstrings', 'lower_back'], 'back'),
  romanian: compound('hinge', ['hamstrings', 'glutes', 'lower_back'], 'back'),
  bridge: compound('hinge', ['glutes', 'hamstrings']),
  clean: compound('hinge', ['glutes', 'quads', 'upper_back'], 'knee', 'back', 'shoulder', 'wrist', 'elbow'),
  leg_curl: accessory('hinge', ['hamstrings']),
  lunge: compound('lunge', ['quads', 'glutes'], 'knee'),
  hip: accessory('lunge', ['glutes']),
  press: compound('push_h', ['chest', 'triceps', 'shoulders']),
  incline: compound('push_h', ['chest', 'shoulders', 'triceps'], 'shoulder'),
  close_press: compound('push_h', ['triceps', 'chest'], 'wrist', 'elbow'),
  triceps: accessory('push_h', ['triceps'], 'elbow'),
  fly: accessory('push_h', ['chest'], 'shoulder'),
  overhead: compound('push_v', ['shoulders', 'triceps'], 'shoulder'),
  raise: accessory('push_v', ['shoulders'], 'shoulder'),
  row: compound('pull_h', ['upper_back', 'lats', 'biceps']),
  rear_delt: accessory('pull_h', ['shoulders', 'upper_back']),
  pulldown: compound('pull_v', ['lats', 'upper_back', 'biceps'], 'shoulder'),
  curl: accessory('pull_v', ['biceps'], 'elbow'),
  straight_arm: accessory('pull_v', ['lats'], 'shoulder'),
  shrug: accessory('pull_v', ['upper_back']),
  grip: accessory('pull_v', ['forearms'], 'wrist', 'elbow'),
  brace: accessory('core', ['abs']),
  crunch: accessory('core', ['abs'], 'back'),
  oblique: accessory('core', ['obliques', 'abs']),
  march: accessory('carry', ['abs', 'glutes']),
  carry: accessory('carry', ['forearms', 'upper_back', 'abs'], 'back'),
} as const;

export type Family = keyof typeof FAMILIES;
