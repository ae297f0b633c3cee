import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { useQueueCounts, useSyncStatus } from '@/hooks/sync';

/** Subscribes by itself, so that syncing re-renders nothing around it. */
export function SyncChips(): ReactElement | null {
  const { online, gaveUp, retry } = useSyncStatus();
  const counts = useQueueCounts();
  if (!counts) return null;
  const issue = online && (gaveUp || counts.held > 0);
  return (
    <Wrap style={styles.fit}>
      <Wrap style={styles.fit}>
        {!online && <Chip icon="wifi-off" label="Offline" />}
        {counts.pending > 0 && <Chip icon="upload-cloud" label={`${counts.pending} to sync`} />}
        {online && !issue && counts.pending === 0 && <Chip icon="check" label="Synced" />}
        {issue && <Chip icon="alert-circle" tone="notice" label="Sync issue" />}
      </Wrap>
      {issue && <Button kind="link" label="Retry" name="Retry sync" onPress={retry} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  fit: { flexShrink: 1 },
});
