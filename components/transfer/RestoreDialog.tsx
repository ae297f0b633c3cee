import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import type { Backup } from '@/core/export/backup';
import { dateText } from '@/utils/dateText';
import { counted } from '@/utils/format';

import { FileProblem } from './FileProblem';
import { SavingProgress } from './SavingProgress';

interface RestoreDialogProps {
  readonly backup: Backup;
  readonly progress?: number;
  readonly error: Error | null;
  readonly onRestore: () => void;
  readonly onClose: () => void;
}

export function RestoreDialog({
  backup,
  progress,
  error,
  onRestore,
  onClose,
}: RestoreDialogProps): ReactElement {
  const sessions = backup.versions.filter(({ entity, payload }) => entity === 'session' && payload).length;
  return (
    <Dialog
      icon="rotate-ccw"
      title="Restore this backup?"
      text={`It is from ${dateText(backup.savedAt)} and holds ${counted(sessions, 'session')}. Anything newer on this phone stays.`}
      onClose={() => progress === undefined && onClose()}
    >
      <FileProblem error={error} />
      {progress === undefined ? (
        <ButtonRow>
          <Button kind="quiet" label="Not now" onPress={onClose} />
          <Button label="Restore" onPress={onRestore} />
        </ButtonRow>
      ) : (
        <SavingProgress name="Restoring" share={progress} />
      )}
    </Dialog>
  );
}
