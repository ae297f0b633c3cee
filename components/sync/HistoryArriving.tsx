import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Track } from '@/components/ui/Track';
import { useHistoryFetched, useSyncStatus } from '@/hooks/sync';

/** Shows nothing once the whole history is on this phone. */
export function HistoryArriving(): ReactElement | null {
  const percent = useHistoryFetched();
  const { online, failures } = useSyncStatus();
  if (percent === null || percent === undefined) return null;
  const stalled = !online || failures > 0;
  return (
    <Notice
      tone="notice"
      icon={stalled ? 'wifi-off' : 'download-cloud'}
      title={`Fetching older sessions: ${percent}%`}
      text={`Totals and milestones are not final yet. ${stalled ? 'It carries on once you are connected.' : 'You can train meanwhile.'}`}
    >
      <Track name="Older sessions fetched" value={percent} max={100} />
    </Notice>
  );
}
