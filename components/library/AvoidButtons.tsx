import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import { SORE_AREA_LABELS } from '@/constants/planWording';
import type { Edit } from '@/core/model/edits';
import type { TrainingState } from '@/core/model/state';
import { SORE_AREAS } from '@/core/model/vocabulary';
import { barring, markingSore } from '@/core/plan/avoid';
import { useTraining, useTrainingEdit } from '@/hooks/training';

interface AvoidButtonsProps {
  readonly exerciseId: string;
  /** Called once it is saved. By then the plan no longer holds the exercise. */
  readonly onAvoided: () => void;
}

/** "This hurts" and "Not for me" for one exercise, each with its question. */
export function AvoidButtons({ exerciseId, onAvoided }: AvoidButtonsProps): ReactElement {
  const { name } = useTraining().catalogue.get(exerciseId);
  const edit = useTrainingEdit();
  const [asking, setAsking] = useState<'where' | 'sure'>();
  const close = (): void => setAsking(undefined);

  // The plan's change can unmount these buttons, and a mutation's own callbacks would then be dropped.
  function save(rule: (state: TrainingState) => Edit[]): void {
    edit.mutateAsync(rule).then(
      () => {
        close();
        onAvoided();
      },
      () => undefined,
    );
  }

  return (
    <>
      <ButtonRow>
        <Button small kind="quiet" label="This hurts" onPress={() => setAsking('where')} />
        <Button small kind="quiet" label="Not for me" onPress={() => setAsking('sure')} />
      </ButtonRow>
      {asking === 'where' && (
        <Sheet title="Where does it hurt?" onClose={close}>
          <AppText as="caption" tone="muted">
            Your plan and swaps will leave out {name} and other lifts that load that area, until you take it
            back in Settings. This is not medical advice.
          </AppText>
          <SaveFailure error={edit.error} />
          <RowGroup>
            {SORE_AREAS.map((area) => (
              <Row
                key={area}
                label={SORE_AREA_LABELS[area]}
                onPress={() => save((state) => markingSore(state, area, exerciseId))}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {asking === 'sure' && (
        <Dialog
          icon="slash"
          title={`Leave out ${name}?`}
          text="It won’t be planned or offered again. You can take this back in Settings."
          onClose={close}
        >
          <SaveFailure error={edit.error} />
          <ButtonRow>
            <Button small kind="quiet" label="Keep it" onPress={close} />
            <Button small label="Leave it out" onPress={() => save(() => barring(exerciseId))} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
