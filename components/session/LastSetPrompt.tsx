import type { ReactElement } from 'react';

import { FindingPrompt } from '@/components/finding/FindingPrompt';
import type { Entry } from '@/core/session/entries';
import { answerSpare } from '@/core/session/logging';
import type { OpenSession } from '@/core/session/openSession';
import type { Slot } from '@/core/session/slots';
import { useSessionActions } from '@/hooks/session';
import { useSessionFlow } from '@/hooks/sessionFlow';
import { useTraining } from '@/hooks/training';

interface LastSetPromptProps {
  readonly open: OpenSession;
  readonly slot: Slot;
  readonly due: Entry | undefined;
}

/** Saves the answer to what the last set asks or offers. It shows with or without a rest. */
export function LastSetPrompt({ open, slot, due }: LastSetPromptProps): ReactElement {
  const { edit, type } = useSessionActions();
  const { swap } = useSessionFlow();
  return (
    <FindingPrompt
      training={useTraining()}
      open={open}
      slot={slot}
      onSpare={(setId, spare) => void edit((held) => answerSpare(held, setId, spare))}
      onWeight={(kg) => due && type(due, { weight: { kg } })}
      onSwap={(exerciseId) =>
        void swap({ sessionExerciseId: slot.exercise.id, exerciseId, keepInPlan: true })
      }
    />
  );
}
