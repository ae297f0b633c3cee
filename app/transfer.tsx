import type { ReactElement } from 'react';

import { DoneScreen } from '@/components/transfer/DoneScreen';
import { FileProblem } from '@/components/transfer/FileProblem';
import { FileRow } from '@/components/transfer/FileRow';
import { PastImports } from '@/components/transfer/PastImports';
import { PreviewScreen } from '@/components/transfer/PreviewScreen';
import { RestoreDialog } from '@/components/transfer/RestoreDialog';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { RowGroup } from '@/components/ui/RowGroup';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { TopBar } from '@/components/ui/TopBar';
import { useExport, useRestore } from '@/hooks/backups';
import { useImport, usePastImports, useUndoImport } from '@/hooks/importing';
import { useGoBack, useGoOn, useStage } from '@/hooks/stage';
import { counted } from '@/utils/format';

export default function Transfer(): ReactElement {
  const importing = useImport();
  const restoring = useRestore();
  const exporting = useExport();
  const pastImports = usePastImports();
  const undo = useUndoImport();
  const stage = useStage();
  const goBack = useGoBack();
  const goOn = useGoOn();

  /** Only the latest attempt's failure is shown. */
  const afresh = (act: () => void) => (): void => {
    importing.close();
    restoring.close();
    exporting.reset();
    act();
  };

  if (restoring.isDone)
    return <DoneScreen title="Restored" text="Your training is back on this phone." onDone={goOn} />;
  if (importing.imported) {
    const { added, importedAt } = importing.imported;
    const text = `Added ${counted(added.sets, 'set')} from ${counted(added.sessions, 'session')}. Sets from the last six months decide your starting weights.`;
    return (
      <DoneScreen title="Imported" text={text} onDone={goBack}>
        <SaveFailure error={undo.error} />
        <Button
          kind="link"
          label="Undo this import"
          busy={undo.isPending}
          onPress={() => undo.mutate(importedAt, { onSuccess: importing.close })}
        />
      </DoneScreen>
    );
  }
  if (importing.preview) {
    const { preview, answer, match, save, close } = importing;
    return (
      <PreviewScreen
        {...importing}
        preview={preview}
        onAnswer={answer}
        onMatch={match}
        onSave={save}
        onClose={close}
      />
    );
  }

  const exportingKind = exporting.isPending && exporting.variables;
  return (
    <Screen header={<TopBar title="Import and export" onBack={goBack} />}>
      <FileProblem
        error={importing.error ?? exporting.error ?? (restoring.backup ? null : restoring.error)}
      />
      <Section title="Bring in">
        <RowGroup>
          <FileRow
            icon="download"
            label="Import a CSV file"
            helper="From Strong, Hevy, FitNotes or this app"
            busy={importing.isReading}
            onPress={afresh(importing.choose)}
          />
          <FileRow
            icon="rotate-ccw"
            label="Restore a backup"
            helper="One that this app saved"
            busy={restoring.isReading}
            onPress={afresh(restoring.choose)}
          />
        </RowGroup>
      </Section>
      {stage === 'training' && (
        <Section title="Take out">
          <RowGroup>
            <FileRow
              icon="share"
              label="Export sets"
              helper="A CSV file, for a spreadsheet"
              busy={exportingKind === 'sets'}
              onPress={afresh(() => exporting.mutate('sets'))}
            />
            <FileRow
              icon="save"
              label="Save a backup"
              helper="Your plan, settings and history"
              busy={exportingKind === 'backup'}
              onPress={afresh(() => exporting.mutate('backup'))}
            />
          </RowGroup>
        </Section>
      )}
      <Loaded query={pastImports}>
        {(imports) => (
          <PastImports imports={imports} busy={undo.isPending} error={undo.error} onUndo={undo.mutate} />
        )}
      </Loaded>
      {restoring.backup && (
        <RestoreDialog
          {...restoring}
          backup={restoring.backup}
          onRestore={restoring.restore}
          onClose={restoring.close}
        />
      )}
    </Screen>
  );
}
