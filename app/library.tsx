import { useState, type ReactElement, type ReactNode } from 'react';

import { useExerciseSheet } from '@/components/exercise/useExerciseSheet';
import { AvoidButtons } from '@/components/library/AvoidButtons';
import { LibrarySearch } from '@/components/library/LibrarySearch';
import { OwnExerciseSheet } from '@/components/library/OwnExerciseSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TopBar } from '@/components/ui/TopBar';
import { newDraft, type OwnDraft } from '@/core/library/ownDraft';
import { isAvoided } from '@/core/plan/usable';
import { useSaveOwnExercise } from '@/hooks/plan';
import { useTraining } from '@/hooks/training';
import { goBack } from '@/utils/goBack';

export default function Library(): ReactElement {
  const state = useTraining();
  const saving = useSaveOwnExercise();
  const [editing, setEditing] = useState<OwnDraft>();
  const [showsHidden, setShowsHidden] = useState(false);
  const { catalogue, records } = state;
  const hidden = records.ownExercise.filter((own) => own.hidden);

  function actionsFor(exerciseId: string, close: () => void): ReactNode {
    const own = records.ownExercise.find(({ id }) => id === exerciseId);
    if (!own && !isAvoided(state, catalogue.get(exerciseId)))
      return <AvoidButtons exerciseId={exerciseId} onAvoided={close} />;
    return (
      <>
        <AppText as="caption" tone="muted">
          {own
            ? 'Hiding takes it out of your plan and the library. History keeps it.'
            : 'Left out of your plan. See What to avoid in Settings.'}
        </AppText>
        <SaveFailure error={saving.error} />
        {own && (
          <ButtonRow>
            <Button
              small
              kind="quiet"
              label="Edit"
              onPress={() => {
                close();
                setEditing(own);
              }}
            />
            <Button
              small
              kind="quiet"
              label="Hide"
              onPress={() => saving.mutate({ ...own, hidden: true }, { onSuccess: close })}
            />
          </ButtonRow>
        )}
      </>
    );
  }
  const { show, sheet } = useExerciseSheet(actionsFor);

  return (
    <Screen header={<TopBar title="Exercise library" onBack={goBack} />}>
      <LibrarySearch
        exercises={catalogue.exercises}
        onPress={({ id }) => show(id)}
        onShow={show}
        onMake={(name) => setEditing(newDraft(name))}
      >
        {hidden.length > 0 && (
          <Button kind="link" label={`${hidden.length} hidden`} onPress={() => setShowsHidden(true)} />
        )}
      </LibrarySearch>
      {sheet}
      {editing && (
        <OwnExerciseSheet
          start={editing}
          onSaved={({ id }) => {
            setEditing(undefined);
            show(id);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
      {showsHidden && (
        <Sheet title="Hidden exercises" onClose={() => setShowsHidden(false)}>
          <SaveFailure error={saving.error} />
          <RowGroup>
            {hidden.map((own) => (
              <Row
                key={own.id}
                label={own.name}
                helper="Show again"
                onPress={() =>
                  saving.mutate({ ...own, hidden: undefined }, { onSuccess: () => setShowsHidden(false) })
                }
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
