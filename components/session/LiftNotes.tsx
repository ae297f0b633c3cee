import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import type { Exercise } from '@/core/model/exercise';
import { MAX_NOTE_LENGTH } from '@/core/model/extras';
import { useExerciseNote } from '@/hooks/exerciseNote';
import { useSaveNote } from '@/hooks/sessionQueries';

/** The user's own note. It is saved as it is typed. */
export function LiftNotes({ exercise }: { readonly exercise: Exercise }): ReactElement {
  const [text, setText] = useState<string>();
  const note = useExerciseNote(exercise.id).data ?? '';
  const { mutate, error } = useSaveNote();
  const close = (): void => setText(undefined);

  function write(typed: string): void {
    setText(typed);
    mutate({ id: exercise.id, text: typed });
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="edit-3"
          label={note ? 'Your note' : 'Add a note'}
          helper={note || 'Seat height, grip. It comes back next time.'}
          onPress={() => setText(note)}
        />
      </RowGroup>
      {text !== undefined && (
        <Sheet title={exercise.name} onClose={close}>
          <Field
            label="Note"
            autoFocus
            value={text}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={write}
            returnKeyType="done"
            onSubmitEditing={close}
          />
          <SaveFailure error={error} />
          <Button label={error ? 'Try again' : 'Done'} onPress={error ? () => write(text) : close} />
        </Sheet>
      )}
    </>
  );
}
