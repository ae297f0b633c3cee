import type { Units } from '@/core/model/vocabulary';
import type { RackPart } from '@/core/plan/rackDraft';

interface PartWording {
  readonly title: string;
  readonly note: string;
  readonly fieldLabel: string;
  /** Offered for a tap. Any other is typed. */
  readonly usual: Readonly<Record<Units, readonly number[]>>;
}

export const RACK_PARTS: Readonly<Record<RackPart, PartWording>> = {
  dumbbells: {
    title: 'Dumbbells',
    note: 'The weight for one hand. Tick all that you have.',
    fieldLabel: 'Other dumbbells',
    usual: {
      kg: [2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 30],
      lb: [3, 5, 8, 10, 12, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70],
    },
  },
  bar: {
    title: 'Bar',
    note: 'The empty bar. Leave it blank for a standard one.',
    fieldLabel: 'Other bar',
    usual: { kg: [7, 10, 15, 20], lb: [15, 25, 35, 45] },
  },
  plates: {
    title: 'Plates',
    note: 'Count them in pairs: one for each end of the bar.',
    fieldLabel: 'Other plates',
    usual: { kg: [1.25, 2.5, 5, 10, 15, 20, 25], lb: [2.5, 5, 10, 25, 35, 45] },
  },
  machineStep: {
    title: 'Machine step',
    note: 'The jump from one pin to the next on machines and cables.',
    fieldLabel: 'Other step',
    usual: { kg: [1.25, 2.5, 5, 7], lb: [2.5, 5, 10, 15] },
  },
};
