import type { ReactElement } from 'react';

import { ChoiceCard } from '@/components/ui/ChoiceCard';
import type { Plan, PlanSlot } from '@/core/model/plan';
import { slotsHolding } from '@/core/plan/templates';

interface OnlyHereProps {
  readonly plan: Plan;
  readonly slot: PlanSlot;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
}

/** Keeps an edit to one session. It is shown only for a lift that other sessions have too. */
export function OnlyHere({ plan, slot, checked, onChange }: OnlyHereProps): ReactElement | null {
  const holders = slotsHolding(plan, slot);
  if (holders.length < 2) return null;
  return (
    <ChoiceCard
      role="checkbox"
      label={`Only in ${plan.templates[slot.templateIndex]?.name}`}
      helper={`Otherwise in all ${holders.length} sessions that have it`}
      checked={checked}
      onPress={() => onChange(!checked)}
    />
  );
}
