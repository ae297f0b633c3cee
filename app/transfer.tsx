import type { ReactElement } from 'react';

import { HistoryArriving } from '@/components/sync/HistoryArriving';
import { DoneScreen } from '@/components/transfer/DoneScreen';
import { FileActions, type FileAction } from '@/components/transfer/FileActions';
import { FileProblem } from '@/components/transfer/FileProblem';
import { PastImports } from '@/components/transfer/PastImports';
import { PreviewScreen } from '@/components/transfer/PreviewScreen';
import { RestoreDialog } from '@/components/transfer/RestoreDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { SaveFailure } from '@/components/ui/SaveFailure';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useExport, useRestore } from '@/hooks/backups';
import { useImport, usePastImports, useUndoImport } from '@/hooks/importing';
import { useGoBack, useGoOn, useStage } from '@/hooks/stage';
import { useHistoryFetched } from '@/hooks/sync';
import { counted } from '@/utils/format';

export default function Transfer(): ReactElement {
  const importing = useImport();
  const restoring = useRestore();
  const exporting = useExport();
  // With older sessions missing, a backup would lack them and an import could add them twice.
  const arriving = typeof useHistoryFetched() === 'number';
  const pastImports = usePastImports();
  const undo = useUndoImport();
  const stage = useStage();
  const goBack = useGoBack();
  const goOn = useGoOn();

  function begin(action: FileAction): void {
    // Only the latest attempt's failure is shown.
    importing.close();
    restoring.close();
    exporting.reset();
    if (action === 'import') importing.choose();
    else if (action === 'restore') restoring.choose();
    else exporting.mutate(action);
  }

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

  const busy = importing.isReading
    ? 'import'
    : restoring.isReading
      ? 'restore'
      : exporting.isPending && exporting.variables;
  return (
    <Screen header={<TopBar title="Import and export" onBack={goBack} />}>
      <FileProblem
        error={importing.error ?? exporting.error ?? (restoring.backup ? null : restoring.error)}
      />
      <HistoryArriving />
      {arriving && <AppText as="caption">Import and export open once all your sessions are here.</AppText>}
      {!arriving && <FileActions canExport={stage === 'training'} busy={busy} onPress={begin} />}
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
