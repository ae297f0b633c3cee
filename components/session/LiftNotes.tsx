import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import { guideFor } from '@/core/catalogue/guideFor';
import type { Exercise } from '@/core/model/exercise';
import { MAX_NOTE_LENGTH } from '@/core/model/extras';

interface LiftNotesProps {
  readonly exercise: Exercise;
  readonly note: string;
  readonly error: Error | null;
  readonly onSave: (text: string) => void;
}

/** The user's own note and the form cues. The note is saved as it is typed. */
export function LiftNotes({ exercise, note, error, onSave }: LiftNotesProps): ReactElement {
  const [text, setText] = useState<string>();
  const { cues } = guideFor(exercise);
  const close = (): void => setText(undefined);

  function write(typed: string): void {
    setText(typed);
    onSave(typed);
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
        {cues.length > 0 && <Row icon="info" label="Form" helper={cues.join('\n')} />}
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
          <Button label={error ? 'Try again' : 'Done'} onPress={error ? () => onSave(text) : close} />
        </Sheet>
      )}
    </>
  );
}
