import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { SaveFailure } from '@/components/ui/SaveFailure';
import type { PastImport } from '@/db/imports';
import { dateText, timeText } from '@/utils/dateText';
import { counted } from '@/utils/format';

import { LongList } from './LongList';

interface PastImportsProps {
  readonly imports: readonly PastImport[];
  readonly busy: boolean;
  readonly error: Error | null;
  readonly onUndo: (importedAt: number) => void;
}

function contentText({ sessions, addedSets }: PastImport): string {
  const parts = [
    sessions > 0 && counted(sessions, 'session'),
    addedSets > 0 && counted(addedSets, 'added set'),
  ];
  return parts.filter(Boolean).join(' and ');
}

export function PastImports({ imports, busy, error, onUndo }: PastImportsProps): ReactElement {
  const [askedAt, setAskedAt] = useState<number>();
  // An import that has been undone leaves the list, which closes its question.
  const asked = imports.find(({ importedAt }) => importedAt === askedAt);
  const close = (): void => setAskedAt(undefined);
  return (
    <>
      <LongList
        title="Past imports"
        items={imports}
        rowOf={(past) => (
          <Row
            key={past.importedAt}
            label={contentText(past)}
            helper={`${dateText(past.importedAt)}, ${timeText(past.importedAt)}`}
            value="Undo"
            onPress={() => setAskedAt(past.importedAt)}
          />
        )}
      />
      {asked && (
        <Dialog
          icon="rotate-ccw"
          tone="danger"
          title="Undo this import?"
          text={`This takes ${contentText(asked)} out of History. You can import the file again.`}
          onClose={close}
        >
          <SaveFailure error={error} />
          <ButtonRow>
            <Button kind="quiet" label="Keep it" onPress={close} />
            <Button kind="danger" label="Undo" busy={busy} onPress={() => onUndo(asked.importedAt)} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}
