import type { Exercise } from '../model/exercise';

/** The jobs that an exercise can do in a session. Trunk work and marches count as accessories, and so come last. */
export const FAMILIES = {
  squat: { pattern: 'squat', isCompound: true },
  leg_extension: { pattern: 'squat', isCompound: false },
  calf: { pattern: 'squat', isCompound: false },
  deadlift: { pattern: 'hinge', isCompound: true },
  romanian: { pattern: 'hinge', isCompound: true },
  bridge: { pattern: 'hinge', isCompound: true },
  leg_curl: { pattern: 'hinge', isCompound: false },
  lunge: { pattern: 'lunge', isCompound: true },
  hip: { pattern: 'lunge', isCompound: false },
  press: { pattern: 'push_h', isCompound: true },
  incline: { pattern: 'push_h', isCompound: true },
  close_press: { pattern: 'push_h', isCompound: true },
  triceps: { pattern: 'push_h', isCompound: false },
  fly: { pattern: 'push_h', isCompound: false },
  overhead: { pattern: 'push_v', isCompound: true },
  raise: { pattern: 'push_v', isCompound: false },
  row: { pattern: 'pull_h', isCompound: true },
  rear_delt: { pattern: 'pull_h', isCompound: false },
  pulldown: { pattern: 'pull_v', isCompound: true },
  curl: { pattern: 'pull_v', isCompound: false },
  straight_arm: { pattern: 'pull_v', isCompound: false },
  shrug: { pattern: 'pull_v', isCompound: false },
  brace: { pattern: 'core', isCompound: false },
  crunch: { pattern: 'core', isCompound: false },
  oblique: { pattern: 'core', isCompound: false },
  march: { pattern: 'carry', isCompound: false },
} as const satisfies Record<string, Pick<Exercise, 'pattern' | 'isCompound'>>;

export type Family = keyof typeof FAMILIES;
