import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { EditScreen } from '@/components/plan/EditScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { SessionLog } from '@/core/model/session';
import { draftOf } from '@/core/past/draft';
import type { Mend } from '@/core/past/mend';
import { readDraft } from '@/core/past/readDraft';
import { placeDone } from '@/core/session/slots';

import { DraftFields, type DraftFieldsProps } from './DraftFields';

interface PastFormProps extends Omit<DraftFieldsProps, 'place' | 'minutesFault'> {
  readonly title: string;
  /** The session as it was when the form opened. */
  readonly log: SessionLog;
  readonly saving: {
    readonly isPending: boolean;
    readonly error: Error | null;
    /** Once saved, a line for each target that moved. Null when the session is no longer in History. */
    readonly data: readonly string[] | null | undefined;
  };
  readonly onSave: (mend: Mend) => void;
  /** Goes under the exercises. */
  readonly children?: ReactNode;
}

const GONE = 'This session was deleted or reopened on another phone, so the changes were not saved.';

/** Mends a session or logs a new one. Where a target follows, it says so before it closes. */
export function PastForm({ title, log, saving, onSave, children, ...fields }: PastFormProps): ReactElement {
  const { draft, state } = fields;
  const { catalogue, preferences } = state;
  const [tried, setTried] = useState(false);
  const [told, setTold] = useState(false);
  const { mend, isChanged, minutesFault, problem } = readDraft(
    draft,
    draftOf(log),
    catalogue,
    preferences.units,
  );
  const moved = saving.data;
  const telling = moved?.length ? !told : false;
  const refusal = moved === null ? GONE : tried && problem;

  function submit(): void {
    Keyboard.dismiss();
    setTried(true);
    if (problem === undefined) onSave(mend);
  }

  return (
    <EditScreen
      title={title}
      isChanged={isChanged && !moved}
      saving={{ isPending: saving.isPending, error: saving.error, isSuccess: Boolean(moved) && !telling }}
      onSave={submit}
      problem={
        refusal && (
          <AppText as="caption" tone="danger" role="alert">
            {refusal}
          </AppText>
        )
      }
    >
      <DraftFields
        {...fields}
        place={placeDone(log)}
        minutesFault={tried || draft.minutesText !== '' ? minutesFault : undefined}
      />
      {children}
      {telling && (
        <Dialog
          icon="target"
          title="Saved"
          text="This changes what you lift next time."
          onClose={() => setTold(true)}
        >
          {moved?.map((line) => (
            <AppText key={line}>{line}</AppText>
          ))}
          <Button label="OK" onPress={() => setTold(true)} />
        </Dialog>
      )}
    </EditScreen>
  );
}
