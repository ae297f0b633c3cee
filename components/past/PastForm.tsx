import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { EditScreen } from '@/components/plan/EditScreen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { SessionLog } from '@/core/model/session';
import { draftOf, type Draft } from '@/core/past/draft';
import type { Mend } from '@/core/past/mend';
import { readDraft } from '@/core/past/readDraft';
import { placeDone } from '@/core/session/slots';
import type { DeviceDb } from '@/db/database';
import { useLocalMutation } from '@/hooks/localQueries';
import { useTraining } from '@/hooks/training';

import { DraftFields } from './DraftFields';

interface PastFormProps {
  readonly title: string;
  /** The session as it was when the form opened. */
  readonly log: SessionLog;
  readonly draft: Draft;
  readonly onChange: (draft: Draft) => void;
  /** Gives a line for each target that moved, or null when the session is no longer in History. */
  readonly save: (db: DeviceDb, mend: Mend) => Promise<readonly string[] | null>;
  /** Goes under the exercises. */
  readonly children?: ReactNode;
}

const GONE = 'This session was deleted or reopened on another phone, so the changes were not saved.';

/** Mends a session or logs a new one. Where a target follows, it says so before it closes. */
export function PastForm({ title, log, draft, onChange, save, children }: PastFormProps): ReactElement {
  const { catalogue, preferences } = useTraining();
  const saving = useLocalMutation(save);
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
    if (problem === undefined) saving.mutate(mend);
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
        draft={draft}
        place={placeDone(log)}
        minutesFault={tried || draft.minutesText !== '' ? minutesFault : undefined}
        onChange={onChange}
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
