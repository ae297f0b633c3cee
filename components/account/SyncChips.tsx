import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { useAccount } from '@/contexts/AccountContext';
import { standingOf } from '@/core/sync/status';
import { usePullWhenShown, useQueueCounts, useSyncStatus } from '@/hooks/sync';

/** Home may stay open for hours, and would otherwise go on offering a session that another phone has finished. */
const LOOK_AGAIN_MS = 60_000;

/** Subscribes by itself, so that syncing re-renders nothing around it. */
export function SyncChips(): ReactElement | null {
  usePullWhenShown(LOOK_AGAIN_MS);
  const status = useSyncStatus();
  const counts = useQueueCounts();
  const { email } = useAccount();
  if (!counts || !email) return null;
  const standing = standingOf(status, counts);
  const reason = status.problem ?? counts.rejection;
  return (
    <Wrap style={styles.fit}>
      <Wrap style={styles.fit}>
        {standing === 'offline' && <Chip icon="wifi-off" label="Offline" />}
        {counts.pending > 0 && <Chip icon="upload-cloud" label={`${counts.pending} to sync`} />}
        {standing === 'checking' && <Chip icon="refresh-cw" label="Syncing" />}
        {standing === 'retrying' && <Chip icon="refresh-cw" label="Trying to sync" />}
        {standing === 'synced' && <Chip icon="check" label="Synced" />}
        {standing === 'issue' && <Chip icon="alert-circle" tone="notice" label="Sync issue" />}
      </Wrap>
      {standing === 'issue' && <Button kind="link" label="Retry" name="Retry sync" onPress={status.retry} />}
      {standing === 'issue' && reason !== undefined && (
        <AppText as="caption" style={styles.fit}>
          {reason}
        </AppText>
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  fit: { flexShrink: 1 },
});
