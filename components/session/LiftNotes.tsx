import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Sheet } from '@/components/ui/Sheet';
import type { Exercise } from '@/core/model/exercise';
import { MAX_NOTE_LENGTH } from '@/core/model/extras';

interface LiftNotesProps {
  readonly exercise: Exercise;
  readonly note: string;
  readonly onSave: (text: string) => Promise<unknown>;
}

/** The user's own note and the form cues. The note is saved however its sheet is closed. */
export function LiftNotes({ exercise, note, onSave }: LiftNotesProps): ReactElement {
  const [text, setText] = useState<string>();
  const [error, setError] = useState<Error>();

  function close(): void {
    setText(undefined);
    setError(undefined);
  }

  function save(): void {
    if (text === undefined || text === note) close();
    else onSave(text).then(close, setError);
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
        {exercise.cues.length > 0 && <Row icon="info" label="Form" helper={exercise.cues.join('\n')} />}
      </RowGroup>
      {text !== undefined && (
        <Sheet title={exercise.name} onClose={error ? close : save}>
          <Field
            label="Note"
            autoFocus
            value={text}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={setText}
            returnKeyType="done"
            onSubmitEditing={save}
          />
          <SaveFailure error={error} />
          <Button label="Save note" onPress={save} />
        </Sheet>
      )}
    </>
  );
}
