import { useState, type ReactElement } from 'react';

import { Choices } from '@/components/plan/Choices';
import { EditScreen } from '@/components/plan/EditScreen';
import { KitPicker } from '@/components/plan/KitPicker';
import { LOCATION_QUESTION, QUICK_QUESTIONS, type Answers, type Question } from '@/components/plan/questions';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { saving } from '@/core/model/edits';
import { answersOf, sameInputs } from '@/core/model/profile';
import { withEdits } from '@/core/plan/state';
import { positionOf } from '@/core/plan/templates';
import { useEditPlan } from '@/hooks/plan';
import { useSessionState } from '@/hooks/session';
import { useTraining } from '@/hooks/training';

export default function EditPlan(): ReactElement {
  const state = useTraining();
  const { profile } = state;
  const [changes, setChanges] = useState<Answers>({});
  const [asking, setAsking] = useState<Question>();
  const editing = useEditPlan();

  const inputs = { ...profile, ...changes };
  const underWay = useSessionState(({ open }) => open?.session.templateIndex);
  const position = typeof underWay === 'number' ? underWay + 1 : positionOf(state).nextTemplateIndex;
  const next = withEdits(state, saving('planAnswer', answersOf(inputs))).plan.templates[
    position % inputs.daysPerWeek
  ]!;

  function answer(change: Answers): void {
    setChanges({ ...changes, ...change });
    setAsking(undefined);
  }

  return (
    <EditScreen
      title="Edit plan"
      isChanged={!sameInputs(inputs, profile)}
      saving={editing}
      onSave={() => editing.mutate(inputs)}
    >
      <Notice
        title={`Next up: ${next.name} · ${next.focus}`}
        text="Changes start with your next session. Your history, your weights and your own edits all stay, and come back if you change back."
      />
      <RowGroup>
        {[...QUICK_QUESTIONS, LOCATION_QUESTION].map((question) => (
          <Row
            key={question.field}
            icon={question.icon}
            label={question.topic}
            helper={question.options.find(({ value }) => value === inputs[question.field])?.label}
            onPress={() => setAsking(question)}
          />
        ))}
      </RowGroup>
      <KitPicker {...inputs} onChange={(equipment) => answer({ equipment })} />
      {asking && (
        <Sheet title={asking.title} onClose={() => setAsking(undefined)}>
          <Choices question={asking} answers={inputs} onAnswer={answer} />
        </Sheet>
      )}
    </EditScreen>
  );
}
